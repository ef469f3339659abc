export { readClassGuard, requireClass, requireEnrolment, requireQuestion } from './access';
export { courseIdOf } from './ids';
export type * from './prepared-course';
export { presentQuestion, readClassContent, readOutline } from './queries';
export { contentHandlers } from './routes';
export { storeCourses } from './store-courses';
