import {
  combineProgressWrites,
  countSchema,
  idSchema,
  mergeProgress,
  progressWriteSchema,
  type ClassProgress,
} from '@lectern/domain';
import type { z } from 'zod';
import type { Api } from '../api/client';
import type { RecordKind } from '../sync/record-set';
import type { CourseStore } from './course-store';

const writeSchema = progressWriteSchema.extend({ classId: idSchema, durationSec: countSchema });
export type QueuedProgress = z.infer<typeof writeSchema>;

export function progressRecords(
  studentId: string,
  api: Api,
  course: CourseStore,
): RecordKind<ClassProgress, QueuedProgress> {
  return {
    table: 'progress',
    writeSchema,
    keyOf: (row) => row.classId,
    pulled: (changes) => changes.progress,
    apply: (row, { classId, durationSec, ...write }) =>
      mergeProgress(row, write, { studentId, classId, durationSec }),
    send: ({ classId, positionSec, playedRanges, updatedAt }) =>
      api.call('saveProgress', {
        params: { classId },
        body: { positionSec, playedRanges, updatedAt },
      }),
    combine: (older, newer) => ({ ...newer, ...combineProgressWrites(older, newer) }),
    describe: ({ classId }) => `Your progress in ${course.classById(classId)?.title ?? 'a class'}`,
  };
}
