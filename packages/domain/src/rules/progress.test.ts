import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  combineProgressWrites,
  isAtEnd,
  mergeProgress,
  percentOf,
  resumePosition,
} from './progress';
import { toTime } from './time';

const tenMinutes = { studentId: 's', classId: 'c', durationSec: 600 };
const write = (positionSec, playedRanges, atMs = 0) => ({
  positionSec,
  playedRanges,
  updatedAt: toTime(atMs),
});
const mergeAll = (writes) =>
  writes.reduce((row, next) => mergeProgress(row, next, tenMinutes), undefined);

const second = fc.integer({ min: 0, max: 650 });
const range = fc.tuple(second, fc.nat(90)).map(([from, length]) => [from, from + length]);
const writes = fc.array(
  fc.tuple(second, fc.array(range, { maxLength: 4 }), fc.nat(5)).map((parts) => write(...parts)),
  { minLength: 1, maxLength: 8 },
);
const seeded = { seed: 20270106 };

describe('merging progress', () => {
  test('completes at exactly 90% and not a second before', () => {
    expect(mergeAll([write(539, [[0, 539]])]).completed).toBe(false);
    expect(mergeAll([write(540, [[0, 540]])]).completed).toBe(true);
  });

  test('playing the first half twice is half', () => {
    const row = mergeAll([write(300, [[0, 300]]), write(300, [[0, 300]], 1)]);
    expect(row).toMatchObject({ maxWatchedSec: 300, completed: false });
  });

  test('seeking to the end adds nothing', () => {
    expect(mergeAll([write(600, [[0, 20]])])).toMatchObject({
      positionSec: 600,
      maxWatchedSec: 20,
    });
  });

  test('a stretch cut by pauses between whole seconds joins up', () => {
    const row = mergeAll([write(4, [[0, 4.4]]), write(9, [[4.4, 9.6]]), write(12, [[9.6, 12]])]);
    expect(row.playedRanges).toEqual([[0, 12]]);
  });

  test('a completed class stays completed when a longer video replaces it', () => {
    const done = mergeAll([write(600, [[0, 600]])]);
    const longer = mergeProgress(done, write(5, [], 1), { ...tenMinutes, durationSec: 3_000 });
    expect(longer.completed).toBe(true);
  });

  test('counts each second played once', async () => {
    await fc.assert(
      fc.property(writes, (list) => {
        const ranges = list.flatMap((each) => each.playedRanges);
        const played = Array.from({ length: 600 }, (_, at) =>
          ranges.some(([from, to]) => from <= at && at < to),
        );
        expect(mergeAll(list).maxWatchedSec).toBe(played.filter(Boolean).length);
      }),
      seeded,
    );
  });

  test('order, repetition and combining beforehand change nothing', async () => {
    await fc.assert(
      fc.property(writes, (list) => {
        const expected = mergeAll(list);
        expect(mergeAll([...list.toReversed(), ...list])).toEqual(expected);
        expect(mergeAll([list.reduce(combineProgressWrites)])).toEqual(expected);
      }),
      seeded,
    );
  });
});

test('percentages round down, and nothing is 0%', () => {
  expect([percentOf(2, 3), percentOf(199, 200), percentOf(29, 100), percentOf(0, 0)]).toEqual([
    66, 99, 29, 0,
  ]);
});

test('a class reopens where it was left, and from the start once watched to the end', () => {
  const reopen = (positionSec) => resumePosition(mergeAll([write(positionSec, [])]), 600);
  expect([reopen(252), reopen(545), reopen(595), reopen(600)]).toEqual([252, 545, 0, 0]);
  expect([isAtEnd(0, 1), isAtEnd(6, 8), isAtEnd(7, 8)]).toEqual([false, false, true]);
});
