import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeReviewItem } from './review-items';
import { toTime } from './time';

const target = { studentId: 's', kind: 'class', refId: 'c', classId: 'c' };
const mergeAll = (changes) =>
  changes.reduce((item, change) => mergeReviewItem(item, change, target), undefined);
const review = (at, recalled = true) => ({
  reviews: [{ id: `${at}-${recalled}`, at: toTime(at), recalled }],
});

test('removing and adding again makes the item new, with its history', () => {
  const item = mergeAll([
    { addedAt: toTime(1) },
    review(2),
    { removedAt: toTime(3) },
    { addedAt: toTime(4) },
  ]);
  expect(item).toMatchObject({ addedAt: toTime(4), removedAt: null, reviewedAt: toTime(2) });
});

test('undoing a removal does not make the item new', () => {
  const item = mergeAll([
    { addedAt: toTime(1) },
    { removedAt: toTime(3) },
    { restoredAt: toTime(4) },
  ]);
  expect(item).toMatchObject({ addedAt: toTime(1), removedAt: null });
});

test('a review from a device that missed the removal does not bring the item back', () => {
  expect(mergeAll([{ addedAt: toTime(1) }, { removedAt: toTime(2) }, review(3)]).removedAt).toBe(
    toTime(2),
  );
});

test('order and repetition change nothing', async () => {
  const moment = fc.integer({ min: 1, max: 6 });
  const stamp = moment.map(toTime);
  const change = fc.oneof(
    fc.record({ addedAt: stamp, positionSec: fc.nat(3) }),
    fc.record({ removedAt: stamp }),
    fc.record({ restoredAt: stamp }),
    fc.record({ note: fc.record({ text: fc.constantFrom('', 'a', 'b'), at: stamp }) }),
    fc.tuple(moment, fc.boolean()).map((parts) => review(...parts)),
  );
  const twoOrders = fc
    .array(change, { minLength: 1, maxLength: 10 })
    .chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
  await fc.assert(
    fc.property(twoOrders, ([list, shuffled]) => {
      expect(mergeAll([...shuffled, ...shuffled])).toEqual(mergeAll(list));
    }),
    { seed: 20270106, numRuns: 500 },
  );
});
