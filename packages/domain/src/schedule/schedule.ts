import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';
import type { Review, ReviewItem } from '../contract/records';
import { localDayOf, type LocalDay } from './local-day';

const DESIRED_RETENTION = 0.9;
const LONGEST_INTERVAL_DAYS = 36_500;
// The model's ratings. The enum lives in the library's root module, which is far larger.
const AGAIN = 1;
const GOOD = 3;

const model = FSRS6Model.create({
  config: { weights: [...FSRS6_DEFAULT_WEIGHTS], enableShortTerm: true, numRelearningSteps: 1 },
});

export interface Memory {
  stability: number;
  difficulty: number;
}

type Recall = Pick<Review, 'at' | 'recalled'>;
type History = Pick<ReviewItem, 'addedAt'> & { reviews: readonly Recall[] };

/** The FSRS-6 memory state after the reviews, oldest first. Null if there are none. */
export function memoryAfter(reviews: readonly Recall[]): Memory | null {
  let memoryState: Memory | null = null;
  let lastDay: LocalDay | undefined;
  for (const { at, recalled } of reviews) {
    const day = localDayOf(at);
    const elapsedDays = Math.max(0, day - (lastDay ?? day));
    memoryState = model.step({ memoryState, elapsedDays, rating: recalled ? GOOD : AGAIN });
    lastDay = day;
  }
  return memoryState;
}

/** Whether the item was reviewed since it was last added. */
export function isReviewed({ addedAt, reviews }: History): boolean {
  return (reviews.at(-1)?.at ?? '') > addedAt;
}

/** Adding an item again says that it was forgotten, so that counts as a miss. */
function recallsOf({ addedAt, reviews }: History): readonly Recall[] {
  const earlier = reviews.findIndex(({ at }) => at > addedAt);
  if (earlier <= 0) return reviews;
  return [
    ...reviews.slice(0, earlier),
    { at: addedAt, recalled: false },
    ...reviews.slice(earlier),
  ];
}

/**
 * The day on which an item is next due. It follows from the history alone, so devices that hold
 * the same history agree. A new item is due on the day it was added, a missed one the day after.
 */
export function dueDayOf(item: History): LocalDay {
  const last = item.reviews.at(-1);
  if (!last || !isReviewed(item)) return localDayOf(item.addedAt);

  const memory = last.recalled ? memoryAfter(recallsOf(item)) : null;
  const intervalDays = memory ? model.nextInterval(memory, DESIRED_RETENTION) : 1;
  return localDayOf(last.at) + Math.min(intervalDays, LONGEST_INTERVAL_DAYS);
}
