export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toTime(ms: number): string {
  return new Date(ms).toISOString();
}

/** The time for a record's next change: now, unless that would not be after its earlier ones. */
export function nextStamp(nowMs: number, ...earlier: (string | null | undefined)[]): string {
  return toTime(Math.max(nowMs, ...earlier.map((stamp) => (stamp ? Date.parse(stamp) + 1 : 0))));
}

/** Orders by code unit, which is the same on every device, unlike `localeCompare`. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
