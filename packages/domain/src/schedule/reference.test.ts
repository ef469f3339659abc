import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DefaultScheduler, Rating } from 'ts-fsrs';
import { FSRS6_DEFAULT_WEIGHTS } from 'ts-fsrs/models/fsrs-6';
import { describe, expect, test } from 'vitest';
import { dueDayOf, localDayOf, memoryAfter } from '.';
import { DAY, toTime } from '../rules/time';

const { SAMPLES_DIR } = process.env;
const reference = SAMPLES_DIR
  ? JSON.parse(readFileSync(join(SAMPLES_DIR, 'fsrs-reference.json'), 'utf8')).scheduler
  : undefined;

/** Runs the interval case through the library's own scheduler, with the reference's settings. */
async function libraryRun() {
  const { defaults, intervalCase } = reference;
  const steps = (minutes: number[]) => minutes.map((count) => `${count}m` as const);
  const scheduler = await DefaultScheduler({
    version: 'FSRS-6',
    weights: defaults.parameters,
    desiredRetention: defaults.desiredRetention,
    learningSteps: steps(defaults.learningStepsMinutes),
    relearningSteps: steps(defaults.relearningStepsMinutes),
    maximumInterval: defaults.maximumIntervalDays,
    enableFuzz: intervalCase.fuzzing,
  });
  let now = new Date(intervalCase.firstReview);
  let card = scheduler.newCard({ now });
  return intervalCase.ratings.map((rating: 'Good' | 'Again') => {
    card = scheduler.review({ card, grade: Rating[rating], now }).card;
    const step = { at: now.toISOString(), recalled: rating === 'Good' };
    const days = Math.floor((card.dueAt.getTime() - now.getTime()) / DAY);
    now = card.dueAt;
    return { ...step, days };
  });
}

describe.skipIf(!reference)('against the figures of py-fsrs', () => {
  test('the weights are the same', () => {
    expect(FSRS6_DEFAULT_WEIGHTS).toEqual(reference.defaults.parameters);
  });

  test('the memory state is the same', () => {
    const { ratings, daysBeforeEachReview, tolerance, ...expected } = reference.memoryStateCase;
    let ms = Date.parse(reference.intervalCase.firstReview);
    const memory = memoryAfter(
      ratings.map((rating: string, index: number) => ({
        at: toTime((ms += daysBeforeEachReview[index] * DAY)),
        recalled: rating === 'Good',
      })),
    );
    expect(Math.abs(memory!.stability - expected.stability)).toBeLessThan(tolerance);
    expect(Math.abs(memory!.difficulty - expected.difficulty)).toBeLessThan(tolerance);
  });

  test('the library gives the same intervals', async () => {
    expect((await libraryRun()).map(({ days }) => days)).toEqual(
      reference.intervalCase.intervalsDays,
    );
  });

  test('our intervals are the same, except that none is shorter than a day', () => {
    const { ratings, intervalsDays, firstReview } = reference.intervalCase;
    let ms = Date.parse(firstReview);
    const item = { addedAt: toTime(ms - 1), reviews: [] as { at: string; recalled: boolean }[] };
    const ours = ratings.map((rating: string, index: number) => {
      item.reviews.push({ at: toTime(ms), recalled: rating === 'Good' });
      const days = dueDayOf(item) - localDayOf(ms);
      ms += intervalsDays[index] * DAY + 1;
      return days;
    });
    // In place of the steps of a few minutes: a first recall earns two days, and a miss one.
    const expected = intervalsDays.map(
      (days: number, index: number) => days || (ratings[index] === 'Good' ? 2 : 1),
    );
    expect(ours).toEqual(expected);
  });
});
