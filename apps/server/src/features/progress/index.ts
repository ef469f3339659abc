import { mergeProgress, type ClassProgress, type PlayedRange } from '@lectern/domain';
import type { College } from '../../college';
import { prepared, toFlag, type Tables } from '../../database';
import type { Handlers } from '../../http/contract';
import { requireClass } from '../content';
import { StampClamp, writeForStudent } from '../records';

const selectProgress = prepared((db, studentId: string, classId: string) =>
  db
    .selectFrom('progress')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('classId', '=', classId),
);

export function presentProgress(row: Tables['progress']): ClassProgress {
  const { studentId, classId, positionSec, maxWatchedSec, updatedAt } = row;
  const playedRanges = JSON.parse(row.playedRanges) as PlayedRange[];
  const completed = row.completed === 1;
  return { studentId, classId, positionSec, maxWatchedSec, playedRanges, completed, updatedAt };
}

export function progressHandlers(college: College): Handlers<'saveProgress'> {
  return {
    saveProgress: ({ studentId, params: { classId }, body }) =>
      writeForStudent(college, studentId, async ({ tx, student, nowMs, save }) => {
        const { durationSec } = await requireClass(tx, student, classId);
        const [held] = await selectProgress(tx, studentId, classId);
        const stamps = new StampClamp(nowMs, held?.updatedAt, held?.clamped);
        const merged = mergeProgress(
          held && presentProgress(held),
          { ...body, updatedAt: stamps.clamp(body.updatedAt) },
          { studentId, classId, durationSec },
        );
        const row = {
          ...merged,
          playedRanges: JSON.stringify(merged.playedRanges),
          completed: toFlag(merged.completed),
          clamped: stamps.memory,
        };
        await save('progress', row, held);
        return merged;
      }),
  };
}
