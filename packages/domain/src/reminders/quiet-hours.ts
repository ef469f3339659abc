import type { NotificationPrefs } from '../contract/records';
import { HOUR } from '../rules/time';
import { localDayOf } from '../schedule/local-day';
import { momentOn, timeOfDayAt } from './time-of-day';

type QuietHours = Pick<NotificationPrefs, 'quietStart' | 'quietEnd'>;

/** Quiet hours hold their start but not their end, so equal times mean that there are none. */
export function isQuietTime(time: string, { quietStart, quietEnd }: QuietHours): boolean {
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

export function isQuiet(moment: number, hours: QuietHours): boolean {
  return isQuietTime(timeOfDayAt(moment), hours);
}

/** The first moment from `moment` on at which the device's clock shows `time`. */
function nextMoment(time: string, moment: number): number {
  const day = localDayOf(moment) + (timeOfDayAt(moment) < time ? 0 : 1);
  const next = momentOn(day, time);
  // In the hour that a clock change repeats, `Date` picks the first pass.
  return next > moment ? next : next + HOUR;
}

export interface Timing {
  now: number;
  prefs: QuietHours;
  /** How late the system may show a notification. */
  lateByMs: number;
}

/**
 * When to show what is wanted at a moment. Inside quiet hours it waits for their end. Just
 * before them it comes a little early, so that a late delivery does not land inside.
 */
export function deliveryTime(wanted: number, { now, prefs, lateByMs }: Timing): number {
  if (isQuiet(wanted, prefs)) return nextMoment(prefs.quietEnd, wanted);
  if (!isQuiet(wanted + lateByMs, prefs)) return wanted;
  const early = nextMoment(prefs.quietStart, wanted) - lateByMs;
  return early > now && early < wanted && !isQuiet(early, prefs) ? early : wanted;
}
