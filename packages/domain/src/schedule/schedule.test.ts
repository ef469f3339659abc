import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { dueDayOf, isReviewed, localDayOf, startOfLocalDay } from '.';
import { DAY, HOUR, MINUTE, toTime } from '../rules/time';

const START = Date.parse('2027-03-01T12:00:00Z');

/** An item added at START, with reviews given as [days after it, recalled]. */
function itemWith(reviews: [number, boolean][], addedDay = 0) {
  return {
    addedAt: toTime(START + addedDay * DAY),
    reviews: reviews.map(([day, recalled], index) => ({
      at: toTime(START + day * DAY + index + 1),
      recalled,
    })),
  };
}

const dueAfter = (...args: Parameters<typeof itemWith>) =>
  dueDayOf(itemWith(...args)) - localDayOf(START);

const LEARNED: [number, boolean][] = [0, 2, 13, 59].map((day) => [day, true]);

afterEach(() => vi.unstubAllEnvs());

describe('due days', () => {
  test('a new item is due on the day it was added', () => {
    expect(dueAfter([])).toBe(0);
    expect(isReviewed(itemWith([]))).toBe(false);
  });

  test('each recall on time pushes it further out', () => {
    expect([1, 2, 3, 4].map((count) => dueAfter(LEARNED.slice(0, count)))).toEqual([
      2, 13, 59, 222,
    ]);
  });

  test('a miss brings even a well-known item back the next day', () => {
    expect(dueAfter([...LEARNED, [222, false]])).toBe(223);
  });

  test('marking it a hundred times in a day is worth one marking', () => {
    const again = (day: number) =>
      Array.from({ length: 100 }, (): [number, boolean] => [day, true]);
    expect(dueAfter(again(0))).toBe(2);
    expect(dueAfter([...LEARNED, ...again(59)])).toBe(222);
    expect(dueAfter([[0, false], ...again(0)])).toBeLessThanOrEqual(2);
  });

  test('an item added again is due that day, and is then treated as once forgotten', () => {
    expect(dueAfter(LEARNED, 100)).toBe(100);
    expect(isReviewed(itemWith(LEARNED, 100))).toBe(false);
    expect(dueAfter([...LEARNED, [100, true]], 100)).toBeLessThan(110);
    expect(dueAfter([...LEARNED, [100, true]])).toBeGreaterThan(250);
  });

  test('after any history, a recall leaves it no sooner due and a miss makes it due next day', async () => {
    const steps = fc.array(fc.tuple(fc.nat(400), fc.boolean()), { maxLength: 30 });
    await fc.assert(
      fc.property(steps, fc.nat(400), (gaps, lastGap) => {
        let day = 0;
        const history = gaps.map(([gap, recalled]): [number, boolean] => [(day += gap), recalled]);
        day += lastGap;
        const recalled = dueAfter([...history, [day, true]]);
        expect(recalled).toBeGreaterThan(day);
        expect(recalled).toBeGreaterThanOrEqual(dueAfter(history));
        expect(dueAfter([...history, [day, false]])).toBe(day + 1);
      }),
      { seed: 6 },
    );
  });
});

describe('the local day', () => {
  test('a miss late in the evening is due after the next local midnight', () => {
    vi.stubEnv('TZ', 'America/Sao_Paulo');
    const reviews = [{ at: '2027-03-02T02:50:00.000Z', recalled: false }];
    const due = dueDayOf({ addedAt: '2027-03-01T12:00:00.000Z', reviews });
    expect(toTime(startOfLocalDay(due))).toBe('2027-03-02T03:00:00.000Z');
  });

  test.each([
    ['forward', '2027-03-14T04:30:00.000Z', '2027-03-15T04:00:00.000Z'],
    ['back', '2027-11-06T04:30:00.000Z', '2027-11-08T05:00:00.000Z'],
  ])('two days are two dates when the clocks go %s', (_, at, dueAt) => {
    vi.stubEnv('TZ', 'America/New_York');
    const due = dueDayOf({
      addedAt: '2027-01-01T00:00:00.000Z',
      reviews: [{ at, recalled: true }],
    });
    expect(toTime(startOfLocalDay(due))).toBe(dueAt);
  });

  // Santiago and Havana change their clocks at midnight; Lord Howe by half an hour.
  test.each(['America/Santiago', 'America/Havana', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
    'every moment of a year in %s lies within its own day',
    (zone) => {
      vi.stubEnv('TZ', zone);
      const strays = [];
      for (let ms = START; ms < START + 366 * DAY; ms += HOUR - MINUTE) {
        const day = localDayOf(ms);
        if (ms < startOfLocalDay(day) || ms >= startOfLocalDay(day + 1)) strays.push(toTime(ms));
      }
      expect(new Date(START).getTimezoneOffset()).not.toBe(0);
      expect(strays).toEqual([]);
    },
  );
});
