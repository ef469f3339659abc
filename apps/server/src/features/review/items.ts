import {
  lastChangeOf,
  mergeReviewItem,
  type Review,
  type ReviewChange,
  type ReviewItem,
  type ReviewTarget,
} from '@lectern/domain';
import type { Tables } from '../../database';
import { ApiError } from '../../http/errors';
import { requireClass, requireQuestion } from '../content';
import { StampClamp, type StudentWrite } from '../records';

/** A review a day for 27 years. */
const REVIEWS_PER_ITEM = 10_000;

type Row = Tables['reviewItems'];
export type ItemKey = Omit<ReviewTarget, 'classId'>;

export function presentReviewItem(row: Row): ReviewItem {
  const { id, studentId, kind, refId, classId, positionSec, note } = row;
  const { addedAt, listedAt, removedAt, reviewedAt, notedAt } = row;
  return {
    id,
    studentId,
    kind,
    refId,
    classId,
    positionSec,
    addedAt,
    listedAt,
    removedAt,
    reviewedAt,
    reviews: JSON.parse(row.reviews) as Review[],
    note,
    notedAt,
  };
}

export function findItem({ tx }: StudentWrite, key: ItemKey): Promise<Row | undefined> {
  return tx
    .selectFrom('reviewItems')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

/** What the item points at, which must belong to the student's course. */
export async function requireTarget(
  { tx, student }: StudentWrite,
  key: ItemKey,
): Promise<ReviewTarget> {
  if (key.kind === 'question') {
    return { ...key, classId: (await requireQuestion(tx, student, key.refId)).classId };
  }
  await requireClass(tx, student, key.refId);
  return { ...key, classId: key.refId };
}

function clampChange(change: ReviewChange, stamps: StampClamp, held: Review[]): ReviewChange {
  const { addedAt, restoredAt, removedAt, note } = change;
  const heldIds = new Set(held.map(({ id }) => id));
  const reviews = (change.reviews ?? []).filter(({ id }) => !heldIds.has(id));
  // Earliest first, so that the stamps keep their order among themselves.
  const sent = [addedAt, restoredAt, removedAt, note?.at, ...reviews.map(({ at }) => at)];
  for (const stamp of sent.filter((at) => at !== undefined).sort()) stamps.clamp(stamp);
  return {
    positionSec: change.positionSec,
    addedAt: addedAt && stamps.clamp(addedAt),
    restoredAt: restoredAt && stamps.clamp(restoredAt),
    removedAt: removedAt && stamps.clamp(removedAt),
    note: note && { text: note.text.toWellFormed(), at: stamps.clamp(note.at) },
    reviews: reviews.map((review) => ({ ...review, at: stamps.clamp(review.at) })),
  };
}

export async function changeItem(
  { nowMs, save }: StudentWrite,
  target: ReviewTarget,
  held: Row | undefined,
  change: ReviewChange,
): Promise<ReviewItem> {
  const current = held && presentReviewItem(held);
  const stamps = new StampClamp(nowMs, current && lastChangeOf(current), held?.clamped);
  const item = mergeReviewItem(
    current,
    clampChange(change, stamps, current?.reviews ?? []),
    target,
  );
  if (item.reviews.length > REVIEWS_PER_ITEM) {
    throw new ApiError('too_large', `An item keeps at most ${REVIEWS_PER_ITEM} reviews.`);
  }
  await save(
    'reviewItems',
    { ...item, reviews: JSON.stringify(item.reviews), clamped: stamps.memory },
    held,
  );
  return item;
}
