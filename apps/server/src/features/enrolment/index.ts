export { registerUnenrol, requireStudentId } from './commands';
export { enrolStudents, type RosterEntry } from './enrol';
