export { StampClamp } from './stamp-clamp';
export {
  writeForStudent,
  writeForStudents,
  type Columns,
  type StudentWrite,
} from './student-writes';
export { presentStudent, readStudent } from './students';
