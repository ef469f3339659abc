import type { LocalDay } from '../schedule/local-day';

/** The moment at which the device's clock shows `HH:mm` on that day, whatever the day's length. */
export function momentOn(day: LocalDay, time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(1970, 0, 1 + day, hours, minutes).getTime();
}

/** What the device's clock shows at a moment, as `HH:mm`, which sorts as text. */
export function timeOfDayAt(moment: number): string {
  const date = new Date(moment);
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
