export { studySessionAfter, type StudySession } from './calendar';
export {
  isAnswered,
  isDue,
  noticeTextSchema,
  snoozed,
  type Notice,
  type NoticeText,
} from './notice';
export { replan, type PlanInputs } from './plan';
export { isQuiet, isQuietTime } from './quiet-hours';
export { timeOfDayAt } from './time-of-day';
