import { DAY, MINUTE } from '../rules/time';

/** A date on the device's calendar, counted from 1 January 1970. The next date is always + 1. */
export type LocalDay = number;

export function localDayOf(moment: string | number): LocalDay {
  const date = new Date(moment);
  return Math.floor((date.getTime() - date.getTimezoneOffset() * MINUTE) / DAY);
}

/** The day's first moment in milliseconds, which is 01:00 where a clock change skips midnight. */
export function startOfLocalDay(day: LocalDay): number {
  return new Date(1970, 0, 1 + day).getTime();
}
