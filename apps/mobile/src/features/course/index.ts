export { ClassRow, openClass } from './class-row';
export { CoursePending } from './course-pending';
export { CourseScreen } from './course-screen';
export { DisciplineScreen } from './discipline-screen';
export { describeCount } from './completion';
export { SyncNotices } from './sync-notices';
export { NoClasses } from './no-classes';
export { DisciplineRow } from './discipline-row';
