import { HOUR } from '../rules/time';
import { localDayOf } from '../schedule/local-day';
import { momentOn } from './time-of-day';

export interface StudySession {
  start: number;
  end: number;
}

/** The hour that "Add to calendar" books: the next day, at the reminder time. */
export function studySessionAfter(now: number, reminderTime: string): StudySession {
  const start = momentOn(localDayOf(now) + 1, reminderTime);
  return { start, end: start + HOUR };
}
