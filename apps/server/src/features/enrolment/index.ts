export { registerUnenrol, requireStudentId } from './commands';
export { enrolStudents, type EnrolOutcome, type RosterEntry } from './enrol';
