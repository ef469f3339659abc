import { DAY, type Level } from '@lectern/domain';

// Hermes lacks parts of Intl, so these are written out.
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

type Moment = string | number | Date;

/** Keeps a number and its unit on one line. */
const unbroken = (amount: number | string, unit: string | undefined): string =>
  `${amount}\u00A0${unit}`;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `4:12`, or `1:04:12` from an hour on. */
export function formatClock(seconds: number): string {
  const whole = Number.isFinite(seconds) ? Math.max(0, Math.floor(seconds)) : 0;
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

/** `12 min`, `2 h` or `1 h 5 min`. Anything shorter than a minute is `1 min`. */
export function formatMinutes(seconds: number): string {
  const total = seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
  if (total < 60) return unbroken(total, 'min');
  const hours = unbroken(formatCount(Math.floor(total / 60)), 'h');
  return total % 60 === 0 ? hours : `${hours} ${unbroken(total % 60, 'min')}`;
}

/** `820 KB`, `4.2 MB`, `148 MB` or `1.3 GB`, in the decimal units of a phone's storage screen. */
export function formatBytes(bytes: number): string {
  if (bytes <= 0) return unbroken(0, 'MB');
  if (bytes < 999_500) return unbroken(Math.max(1, Math.round(bytes / 1e3)), 'KB');
  const [amount, unit] = bytes < 999_500_000 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  return unbroken(Number(amount.toFixed(amount < 10 ? 1 : 0)), unit);
}

/** A whole number, as `5,012`. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 class`, `6 classes`, `3 exercises`. Pass `many` where adding -s or -es is wrong. */
export function plural(count: number, one: string, many?: string): string {
  const word = count === 1 ? one : (many ?? `${one}${one.endsWith('s') ? 'es' : 's'}`);
  return `${formatCount(count)} ${word}`;
}

/** `5 Feb`, with the year when it is not this one. */
export function formatDate(moment: Moment, now: Moment = Date.now()): string {
  const date = new Date(moment);
  const year = date.getFullYear() === new Date(now).getFullYear() ? '' : ` ${date.getFullYear()}`;
  return unbroken(date.getDate(), MONTHS[date.getMonth()]) + year;
}

/** `yesterday`, `today`, `tomorrow` or the date, by the phone's calendar. */
export function formatDay(moment: Moment, now: Moment = Date.now()): string {
  const midnight = (of: Moment): number => new Date(of).setHours(0, 0, 0, 0);
  // Rounded, because a day on which the clocks change is not 24 hours long.
  return NEAR_DAYS[Math.round((midnight(moment) - midnight(now)) / DAY)] ?? formatDate(moment, now);
}

/** `19:00`, in the phone's time zone. */
export function formatTime(moment: Moment): string {
  const date = new Date(moment);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

const SHORT_NAME = 20;

/** `Algebra · 4:12 of 10:00`. After a long name the fact gets its own line, and so stays whole. */
export function withFact(name: string, fact: string): string {
  return `${name}${name.length > SHORT_NAME ? '\n' : ' · '}${fact}`;
}

export function formatLevel(level: Level): string {
  return level === 'undergraduate' ? 'Undergraduate' : 'Postgraduate';
}
