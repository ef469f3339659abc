import type { Review, ReviewItem } from '../contract/records';
import type { ReviewWrite } from '../contract/writes';
import { stableId } from './ids';
import { compareText, toTime } from './time';

export type ReviewChange = ReviewWrite & { removedAt?: string };
export type ReviewTarget = Pick<ReviewItem, 'studentId' | 'kind' | 'refId' | 'classId'>;

const NEVER = toTime(0);

function latest(...stamps: (string | null | undefined)[]): string {
  return stamps.reduce<string>((max, stamp) => (stamp && stamp > max ? stamp : max), NEVER);
}

function blankItem({ studentId, kind, refId, classId }: ReviewTarget): ReviewItem {
  return {
    id: stableId('review-item', studentId, kind, refId),
    studentId,
    kind,
    refId,
    classId,
    positionSec: 0,
    addedAt: NEVER,
    listedAt: NEVER,
    removedAt: NEVER,
    reviewedAt: null,
    reviews: [],
    note: '',
    notedAt: null,
  };
}

function uniteReviews(held: Review[], incoming: Review[]): Review[] {
  const byId = new Map([...incoming, ...held].map((review) => [review.id, review]));
  return [...byId.values()].sort((a, b) => compareText(a.at, b.at) || compareText(a.id, b.id));
}

/** The latest stamp anywhere in the item: a further change must come after it. */
export function lastChangeOf(item: ReviewItem): string {
  return latest(item.listedAt, item.removedAt, item.reviewedAt, item.notedAt);
}

/**
 * Merges a change into an item. Order and repetition do not change the result: the latest
 * addition, removal and note win, and reviews only ever accumulate.
 */
export function mergeReviewItem(
  current: ReviewItem | undefined,
  change: ReviewChange,
  target: ReviewTarget,
): ReviewItem {
  const item = { ...(current ?? blankItem(target)) };

  if (change.addedAt) {
    const positionSec = Math.floor(change.positionSec ?? 0);
    const order = compareText(change.addedAt, item.addedAt) || positionSec - item.positionSec;
    if (order > 0) Object.assign(item, { addedAt: change.addedAt, positionSec });
  }

  item.listedAt = latest(item.listedAt, change.addedAt, change.restoredAt);
  const removedAt = latest(item.removedAt, change.removedAt);
  item.removedAt = removedAt >= item.listedAt ? removedAt : null;

  if (change.note) {
    const { text, at } = change.note;
    const order = compareText(at, item.notedAt ?? '') || compareText(text, item.note);
    if (order > 0) Object.assign(item, { note: text, notedAt: at });
  }

  item.reviews = uniteReviews(item.reviews, change.reviews ?? []);
  item.reviewedAt = item.reviews.at(-1)?.at ?? null;
  return item;
}
