export { ENROLMENT_ENDED, EnrolmentEnded } from './enrolment-ended';
export { WhileEnrolled } from './while-enrolled';
