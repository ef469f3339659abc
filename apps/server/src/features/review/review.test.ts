import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@lectern/domain';
import { expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../../test/fixture';

const { clock, enter } = await collegeForFile();

async function reviser() {
  const entered = await enter();
  const { api, lesson } = entered;
  const path = `/review-items/question/${lesson.questions[0].id}`;
  return {
    ...entered,
    put: (body) => api('PUT', path, body),
    remove: (at?: string) => ok(api('DELETE', at ? `${path}?removedAt=${at}` : path)),
    items: async () => (await ok(api('GET', '/sync'))).reviewItems,
    questions: async () => (await ok(api('GET', '/review-items/questions'))).questions,
  };
}

test('an item is listed once however often it is added', async () => {
  const { put, items, questions, lesson } = await reviser();
  await Promise.all([1, 2, 3].map(() => ok(put({ addedAt: clock.at() }))));
  expect(await items()).toMatchObject([{ kind: 'question', classId: lesson.id, removedAt: null }]);
  expect(await questions()).toEqual([lesson.questions[0]]);
});

test('a class keeps the moment at which it was added', async () => {
  const { api, lesson } = await reviser();
  const item = await ok(
    api('PUT', `/review-items/class/${lesson.id}`, { addedAt: clock.at(), positionSec: 252 }),
  );
  expect(item).toMatchObject({ refId: lesson.id, classId: lesson.id, positionSec: 252 });
});

test('an item that was never added cannot be reviewed or restored', async () => {
  const { put, remove } = await reviser();
  expect(await outcome(put({ note: { text: 'x', at: clock.at() } }))).toBe('404 not_found');
  await remove(clock.at(-MINUTE));
  expect(await outcome(put({ restoredAt: clock.at() }))).toBe('404 not_found');
});

test('a removal outlasts an older addition that arrives later, and syncs', async () => {
  const { put, remove, items, questions } = await reviser();
  await remove(clock.at(-MINUTE));
  await ok(put({ addedAt: clock.at(-HOUR) }));
  expect(await items()).toMatchObject([{ removedAt: clock.at(-MINUTE) }]);
  expect(await questions()).toEqual([]);
  expect((await ok(put({ restoredAt: clock.at() }))).removedAt).toBeNull();
});

test('a removal with no time can be repeated without effect', async () => {
  const { put, remove } = await reviser();
  await ok(put({ addedAt: clock.at() }));
  const removed = await remove();
  clock.advance(HOUR);
  expect(removed.removedAt).not.toBeNull();
  expect(await remove()).toEqual(removed);
});

test('a withdrawn question is no longer sent, and can still be removed', async () => {
  const { put, remove, questions, publish } = await reviser();
  await ok(put({ addedAt: clock.at() }));
  await publish({ everyClass: {} });
  expect(await questions()).toEqual([]);
  expect((await remove()).removedAt).not.toBeNull();
});

test('changes from a fast clock keep their order, and repeat without effect', async () => {
  const { put, remove } = await reviser();
  const first = {
    addedAt: clock.at(HOUR),
    note: { text: 'Mind the base case 🌱', at: clock.at(HOUR + 3) },
    reviews: [2, 1].map((ms) => ({
      id: randomUUID(),
      at: clock.at(HOUR + ms),
      recalled: ms === 2,
    })),
  };
  const added = await ok(put(first));
  expect(added.reviews).toMatchObject([
    { at: clock.at(1), recalled: false },
    { at: clock.at(2), recalled: true },
  ]);
  const removed = await remove(clock.at(HOUR + 4));
  expect(removed).toMatchObject({ removedAt: clock.at(4), note: first.note.text });

  clock.advance(DAY);
  expect(await ok(put(first))).toEqual(removed);
});
