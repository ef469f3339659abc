/** Seconds `from` (included) up to `to` (excluded). */
export type PlayedRange = [from: number, to: number];

/**
 * The union of the ranges in whole seconds: sorted, apart and within `limitSec`.
 * Both ends round to the nearest second, so a stretch cut by a pause joins up again.
 */
export function uniteRanges(ranges: readonly PlayedRange[], limitSec = Infinity): PlayedRange[] {
  const sorted = ranges
    .map(([from, to]): PlayedRange => [Math.round(from), Math.min(Math.round(to), limitSec)])
    .filter(([from, to]) => from < to)
    .sort((a, b) => a[0] - b[0]);

  const united: PlayedRange[] = [];
  for (const range of sorted) {
    const last = united.at(-1);
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else united.push(range);
  }
  return united;
}

export function countSeconds(united: readonly PlayedRange[]): number {
  return united.reduce((sum, [from, to]) => sum + to - from, 0);
}
