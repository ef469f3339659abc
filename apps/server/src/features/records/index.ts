export { StampClamp } from './stamp-clamp';
export { writeForStudent, type StudentWrite } from './student-writes';
export { presentStudent, readStudent } from './students';
