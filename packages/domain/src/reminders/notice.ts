import { z } from 'zod';
import { HOUR } from '../rules/time';
import { localDayOf } from '../schedule/local-day';
import { deliveryTime, type Timing } from './quiet-hours';

const SNOOZE_MS = HOUR;

/** What a notification says and leads to. Its kind is the preference that allows it. */
export const noticeTextSchema = z.object({
  id: z.string(),
  kind: z.enum(['studyReminders', 'newContent', 'feedback']),
  title: z.string(),
  body: z.string(),
  classId: z.string(),
  className: z.string(),
  /** Set when it leads to an essay. */
  exerciseId: z.string().nullable(),
});
export type NoticeText = z.infer<typeof noticeTextSchema>;

/** One notification as this phone remembers it. Times are by the phone's own clock. */
export interface Notice {
  text: NoticeText;
  /** When it shows, quiet hours allowed for. */
  at: number;
  /** When a snooze or an announcement was wanted. Null for a reminder of the daily plan. */
  wantedAt: number | null;
  /** `unsent` is to be shown at once; `closed` was acted on, answered or switched off. */
  state: 'unsent' | 'open' | 'closed';
}

export function snoozed(text: NoticeText, timing: Timing): Notice {
  const wantedAt = timing.now + SNOOZE_MS;
  return { text, at: deliveryTime(wantedAt, timing), wantedAt, state: 'open' };
}

/** Watching answers that day's reminder and all before it, and a snooze asked for earlier. */
export function isAnswered({ text, at, wantedAt }: Notice, watchedAt: number | null): boolean {
  if (text.kind !== 'studyReminders' || watchedAt === null) return false;
  if (wantedAt === null) return localDayOf(watchedAt) >= localDayOf(at);
  return watchedAt > wantedAt - SNOOZE_MS;
}

/** Whether it is a study reminder whose time has come, and that is still open. */
export function isDue({ text, at, state }: Notice, now: number): boolean {
  return text.kind === 'studyReminders' && state !== 'closed' && at <= now;
}
