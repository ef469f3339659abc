import assert from 'node:assert/strict';
import { compareText, type Changes } from '@lectern/domain';
import { videoFileName } from '../../src/downloads/records';
import { secondsOf } from './study';
import type { Traveller } from './traveller';
import { CLASS_SECONDS, type World } from './world';

const NO_FAULTS = { lost: [], invented: [], doubled: 0 };

const byId = <Row extends { id: string }>(rows: Row[]): Row[] =>
  rows.toSorted((a, b) => compareText(a.id, b.id));

/** Holds after every step. */
export function checkPhone(world: World, phone: Traveller): void {
  const unexpected = phone.errors.filter((error) => !/disk is full/.test(String(error)));
  assert.deepEqual(unexpected, [], 'the engine reported a fault');
  const metered = phone.downloadFakes.transfers.filter(({ network }) =>
    ['cellular', 'unknown'].includes(network),
  );
  assert.deepEqual(metered, [], 'a transfer began off Wi-Fi');

  const engine = phone.usable;
  if (!engine) return;
  assert.deepEqual(engine.queue.refusals, [], 'a valid write was refused');
  for (const { id } of world.classes) {
    const copy = engine.downloads.of(id)?.copy;
    if (!copy) continue;
    const file = phone.downloadFakes.files.get(
      `${engine.storageKey}/${videoFileName(id, copy.sha256)}`,
    );
    assert.ok(
      file?.equals(world.sources.get(copy.sha256)!),
      'a file marked done differs from its source',
    );
  }
}

function checkNothingLost({ ledger, phones }: World, stored: Changes): void {
  const stepOf = (id: string) => phones.map(({ stepOfId }) => stepOfId.get(id)).find(Boolean);
  const seconds = stored.progress.flatMap((row) =>
    row.playedRanges.flatMap((range) => secondsOf(row.classId, range)),
  );
  const answers = stored.answers.map(
    (row) => `${row.questionId}:${row.chosenIndex}@${stepOf(row.id)}`,
  );
  const reviews = stored.reviewItems.flatMap((item) =>
    item.reviews.map(({ id }) => `${item.refId}@${stepOf(id)}`),
  );
  assert.deepEqual(ledger.seconds.faultsIn(seconds), NO_FAULTS, 'played seconds');
  assert.deepEqual(ledger.answers.faultsIn(answers), NO_FAULTS, 'answers');
  assert.deepEqual(ledger.reviews.faultsIn(reviews), NO_FAULTS, 'reviews');

  for (const row of stored.progress) {
    const watched = seconds.filter((second) => second.startsWith(row.classId)).length;
    assert.deepEqual(
      [row.maxWatchedSec, row.completed],
      [watched, watched >= CLASS_SECONDS * 0.9],
      'completion',
    );
  }
  for (const row of stored.answers) assert.equal(row.correct, row.chosenIndex === 0, 'grading');
}

function checkLastChangeWon({ ledger, classes }: World, stored: Changes): void {
  for (const { id, questions } of classes) {
    const position = stored.progress.find(({ classId }) => classId === id)?.positionSec;
    assert.ok(ledger.positions.valuesOf(id).includes(position), 'the position watched last');
    for (const refId of [id, questions[0]!.id]) {
      const item = stored.reviewItems.find((row) => row.refId === refId);
      assert.ok(
        ledger.listed.valuesOf(refId).includes(item && item.removedAt === null),
        'the last addition or removal',
      );
      assert.ok(ledger.notes.valuesOf(refId).includes(item?.note || undefined), 'the last note');
    }
  }
}

function checkConverged(world: World, phone: Traveller, stored: Changes): void {
  const { answers, downloads, progress, queue, review } = phone.engine;
  assert.deepEqual(queue.unsent, [], 'the queue emptied');
  assert.deepEqual(byId(answers.all), byId(stored.answers), 'answers converged');
  const listed = stored.reviewItems.filter(({ removedAt }) => removedAt === null);
  assert.deepEqual(byId(review.items), byId(listed), 'review items converged');
  for (const { id } of world.classes) {
    const row = stored.progress.find(({ classId }) => classId === id);
    assert.deepEqual(progress.of(id), row, 'progress converged');
    const wanted = phone.wanted.valuesOf(id).map(Boolean);
    assert.ok(
      wanted.includes(downloads.playsOffline(id)),
      `a download vanished or never ended: ${JSON.stringify(downloads.of(id))}`,
    );
  }
  assert.deepEqual(downloads.queuedIds, [], 'the downloads finished');
  assert.equal(downloads.totalBytes, phone.downloadFakes.usedBytes, 'the total and the disk agree');
}

/** Holds once the faults have ended and both phones have synced. */
export async function checkOutcome(world: World): Promise<void> {
  const recordsOf = async (student: World['student']): Promise<Changes> =>
    (await (await world.server.signIn(student))('GET', '/sync')).body;
  const stored = await recordsOf(world.student);
  checkNothingLost(world, stored);
  if (!world.clocksJumped) checkLastChangeWon(world, stored);
  for (const phone of world.phones) {
    checkPhone(world, phone);
    checkConverged(world, phone, stored);
  }
  const { progress, answers, reviewItems } = await recordsOf(world.bystander);
  assert.deepEqual([progress, answers, reviewItems], [[], [], []], 'accounts mixed');
}
