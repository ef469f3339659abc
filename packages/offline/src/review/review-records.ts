import {
  idSchema,
  mergeReviewItem,
  reviewKindSchema,
  reviewWriteSchema,
  timeSchema,
  type ReviewItem,
} from '@lectern/domain';
import { z } from 'zod';
import type { Api } from '../api/client';
import type { CourseStore } from '../course/course-store';
import type { RecordKind } from '../sync/record-set';

export const REVIEW_TABLE = 'review-items';

/** Names an item. A whole `ReviewItem` will do. */
export type ReviewRef = Pick<ReviewItem, 'kind' | 'refId'>;

export function reviewKey({ kind, refId }: ReviewRef): string {
  return `${kind}/${refId}`;
}

const writeSchema = z.object({
  kind: reviewKindSchema,
  refId: idSchema,
  classId: idSchema,
  change: z.union([z.strictObject({ removedAt: timeSchema }), reviewWriteSchema]),
});
export type QueuedReviewChange = z.infer<typeof writeSchema>;

export function reviewRecords(
  studentId: string,
  api: Api,
  course: CourseStore,
): RecordKind<ReviewItem, QueuedReviewChange> {
  return {
    table: REVIEW_TABLE,
    writeSchema,
    keyOf: reviewKey,
    pulled: (changes) => changes.reviewItems,
    apply: (row, { change, ...target }) => mergeReviewItem(row, change, { studentId, ...target }),
    send: ({ kind, refId, change }) =>
      'removedAt' in change
        ? api.call('removeReviewItem', { params: { kind, refId }, query: change })
        : api.call('saveReviewItem', { params: { kind, refId }, body: change }),
    describe: ({ kind, classId }) => {
      const title = course.classById(classId)?.title ?? 'a class';
      return `${kind === 'class' ? 'Your review of' : 'A review question from'} ${title}`;
    },
  };
}
