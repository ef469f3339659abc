import { randomUUID } from 'node:crypto';
import { DAY, HOUR, limits, MINUTE, SECOND } from '@lectern/domain';
import { expect, test } from 'vitest';
import { progressHandlers } from '.';
import { ok, outcome, collegeForFile } from '../../../test/fixture';

const { server, clock, enter } = await collegeForFile();

async function viewer(spec = {}) {
  const entered = await enter(spec);
  const put = (body) => entered.api('PUT', `/progress/${entered.lesson.id}`, body);
  const watch = (from: number, to: number, updatedAt = clock.at()) =>
    ok(put({ positionSec: to, playedRanges: [[from, to]], updatedAt }));
  return { ...entered, put, watch };
}

test('the position is the latest watched, not the latest to arrive', async () => {
  const { watch } = await viewer();
  await watch(0, 180, clock.at(-DAY));
  expect(await watch(0, 480, clock.at(-2 * DAY))).toMatchObject({
    positionSec: 180,
    maxWatchedSec: 480,
  });
});

test('only distinct seconds count towards completion', async () => {
  const { watch } = await viewer();
  await watch(0, 300);
  expect(await watch(0, 300)).toMatchObject({ maxWatchedSec: 300, completed: false });
  expect(await watch(360, 9_000)).toMatchObject({
    maxWatchedSec: 540,
    positionSec: 600,
    completed: true,
  });
});

test('writes that arrive together all count', async () => {
  const { api, watch } = await viewer();
  await Promise.all(Array.from({ length: 40 }, (_, index) => watch(index * 10, index * 10 + 10)));
  expect((await ok(api('GET', '/sync'))).progress[0].playedRanges).toEqual([[0, 400]]);
});

test('in one batch, each write merges in turn, and a refused or failing one harms no other', async () => {
  const [ana, ben] = [await viewer(), await viewer()];
  await ben.watch(0, 5);
  const { cursor } = await ok(ben.api('GET', '/sync'));
  const { saveProgress } = progressHandlers(server.college);
  const send = (studentId: string, classId: string, from: number) => {
    const body = { positionSec: from, playedRanges: [[from, from + 10]], updatedAt: clock.at() };
    return saveProgress({ studentId, params: { classId }, body }).then(
      ({ maxWatchedSec }) => maxWatchedSec,
      ({ code }) => code ?? 'failed',
    );
  };

  expect(
    await Promise.all([
      send(ana.student.id, ana.lesson.id, 0),
      send(ana.student.id, ben.lesson.id, 0),
      send(ben.student.id, ben.lesson.id, 20),
      send(ben.student.id, randomUUID(), 0),
      send(randomUUID(), ana.lesson.id, 0),
      send(ana.student.id, ana.lesson.id, 50),
    ]),
  ).toEqual([10, 'not_enrolled', 15, 'not_found', 'signed_out', 20]);
  expect((await ok(ben.api('GET', `/sync?since=${cursor}`))).progress).toMatchObject([
    { maxWatchedSec: 15 },
  ]);

  await server.college.store.write((tx) =>
    tx
      .updateTable('progress')
      .set({ clamped: '{' })
      .where('studentId', '=', ben.student.id)
      .execute(),
  );
  expect(
    await Promise.all([
      send(ben.student.id, ben.lesson.id, 90),
      send(ana.student.id, ana.lesson.id, 90),
    ]),
  ).toEqual(['failed', 30]);
  expect((await ok(ana.api('GET', '/sync'))).progress).toMatchObject([{ maxWatchedSec: 30 }]);
});

test('stamps from the future are brought back, in the order sent', async () => {
  const { watch } = await viewer();
  expect((await watch(0, 400, clock.at(DAY))).updatedAt).toBe(clock.at());
  expect(await watch(0, 100, clock.at(DAY + SECOND))).toMatchObject({
    positionSec: 100,
    updatedAt: clock.at(1),
  });
});

test('repeating a write from the future changes nothing, however late', async () => {
  const { api, watch } = await viewer();
  const future = clock.at(HOUR);
  await watch(0, 400, future);
  clock.advance(MINUTE);
  const otherPhone = await watch(0, 50);
  const { cursor } = await ok(api('GET', '/sync'));

  for (const wait of [MINUTE, DAY]) {
    clock.advance(wait);
    expect(await watch(0, 400, future)).toEqual(otherPhone);
  }
  expect(await ok(api('GET', `/sync?since=${cursor}`))).toMatchObject({ cursor, progress: [] });
});

test('progress made offline on a class since hidden is kept', async () => {
  const { watch, publish } = await viewer();
  await publish({ classes: [{ key: 'another' }] });
  expect((await watch(0, 60)).maxWatchedSec).toBe(60);
});

test('the most ranges allowed are stored, and one more is refused', async () => {
  const { put } = await viewer({ classes: [{ durationSec: limits.classSeconds }] });
  const ranges = (length: number) => ({
    positionSec: 0,
    playedRanges: Array.from({ length }, (_, index) => [index * 8, index * 8 + 1]),
    updatedAt: clock.at(),
  });
  expect((await ok(put(ranges(limits.playedRanges)))).maxWatchedSec).toBe(limits.playedRanges);
  expect(await outcome(put(ranges(limits.playedRanges + 1)))).toBe('400 invalid_request');
});
