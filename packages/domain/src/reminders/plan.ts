import type { NotificationPrefs } from '../contract/records';
import { DAY } from '../rules/time';
import { localDayOf } from '../schedule/local-day';
import { isAnswered, type Notice, type NoticeText } from './notice';
import { deliveryTime, type Timing } from './quiet-hours';
import { momentOn } from './time-of-day';

const DAYS_AHEAD = 14;
const REMEMBERED_MS = 30 * DAY;

export interface PlanInputs extends Timing {
  prefs: NotificationPrefs;
  /** When a class was last watched, on any device. */
  watchedAt: number | null;
  /** What the daily reminder says. Null when there is no class to watch. */
  daily: Omit<NoticeText, 'id'> | null;
}

/**
 * Brings the phone's notices up to date, soonest first. A reminder exists only if it was planned
 * before its time, so signing in or switching reminders on makes nothing overdue.
 */
export function replan(notices: Notice[], inputs: PlanInputs): Notice[] {
  const { now } = inputs;
  const kept = notices
    .filter(({ at, wantedAt }) => at > now - REMEMBERED_MS && (at <= now || wantedAt !== null))
    .map((notice) => revised(notice, inputs));
  const takenBy = (planned: Notice) => (notice: Notice) =>
    notice.text.id === planned.text.id ||
    // A snooze that waited for the same end of quiet hours already says it.
    (notice.state === 'open' && notice.text.kind === planned.text.kind && notice.at === planned.at);
  const planned = dailyReminders(inputs).filter((reminder) => !kept.some(takenBy(reminder)));
  return [...kept, ...planned].sort((a, b) => a.at - b.at);
}

function revised(notice: Notice, inputs: PlanInputs): Notice {
  const { now, prefs, watchedAt, daily } = inputs;
  const { kind } = notice.text;
  if (notice.state === 'closed') return notice;
  const pointless = kind === 'studyReminders' && !daily;
  if (!prefs[kind] || pointless || isAnswered(notice, watchedAt)) {
    return { ...notice, state: 'closed' };
  }
  if (notice.wantedAt === null || (notice.state === 'open' && notice.at <= now)) return notice;
  const at = deliveryTime(Math.max(notice.wantedAt, now), inputs);
  return { ...notice, at, state: at > now ? 'open' : 'unsent' };
}

function dailyReminders(inputs: PlanInputs): Notice[] {
  const { now, prefs, watchedAt, daily } = inputs;
  if (!prefs.studyReminders || !daily) return [];
  // Yesterday's may still be waiting for quiet hours to end.
  const firstDay = localDayOf(now) - 1;
  return Array.from({ length: DAYS_AHEAD + 2 }, (_, offset): Notice => {
    const day = firstDay + offset;
    return {
      // With the time in its id, a reminder that the student moves later shows again that day.
      text: { ...daily, id: `study-${day}-${prefs.reminderTime}` },
      at: deliveryTime(momentOn(day, prefs.reminderTime), inputs),
      wantedAt: null,
      state: 'open',
    };
  })
    .filter((reminder) => reminder.at > now && !isAnswered(reminder, watchedAt))
    .slice(0, DAYS_AHEAD);
}
