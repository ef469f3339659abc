import {
  mergeProgress,
  type ClassProgress,
  type PlayedRange,
  type RouteInput,
} from '@lectern/domain';
import type { College } from '../../college';
import { batched, prepared, toFlag } from '../../database';
import type { Handlers } from '../../http/contract';
import { ApiError } from '../../http/errors';
import { differs } from '../../rows';
import { readClassGuard } from '../content';
import { StampClamp, writeForStudents, type Columns } from '../records';

type Row = Columns<'progress'>;
type RowKey = Pick<Row, 'studentId' | 'classId'>;
type Report = RowKey & { body: RouteInput<'saveProgress'>['body'] };

const keyOf = ({ studentId, classId }: RowKey): string => `${studentId} ${classId}`;

/** Takes a student's id and a class's id by turns. */
const selectProgress = prepared((db, ...ids: string[]) =>
  db
    .selectFrom('progress')
    .selectAll()
    .where(({ and, or }) =>
      or(
        Array.from({ length: ids.length / 2 }, (_, at) =>
          and({ studentId: ids[2 * at], classId: ids[2 * at + 1] }),
        ),
      ),
    ),
);

export function presentProgress(row: Row): ClassProgress {
  const { studentId, classId, positionSec, maxWatchedSec, updatedAt } = row;
  const playedRanges = JSON.parse(row.playedRanges) as PlayedRange[];
  const completed = row.completed === 1;
  return { studentId, classId, positionSec, maxWatchedSec, playedRanges, completed, updatedAt };
}

/** Merges the reports in the order given. One that is refused leaves the others alone. */
function saveReports(college: College, reports: Report[]): Promise<(ClassProgress | ApiError)[]> {
  const studentIds = reports.map(({ studentId }) => studentId);
  const classIds = reports.map(({ classId }) => classId);
  const pairs = reports.flatMap(({ studentId, classId }) => [studentId, classId]);

  return writeForStudents(college, studentIds, async ({ tx, nowMs, studentOf, saveAll }) => {
    const requireClass = await readClassGuard(tx, classIds);
    const stored = new Map((await selectProgress(tx, ...pairs)).map((row) => [keyOf(row), row]));
    const changed = new Map<string, Row>();

    function merge(report: Report): ClassProgress {
      const { studentId, classId, body } = report;
      const { durationSec } = requireClass(studentOf(studentId), classId);
      const key = keyOf(report);
      const held = changed.get(key) ?? stored.get(key);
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
      if (differs(row, held)) changed.set(key, row);
      return merged;
    }

    const results = reports.map((report) => {
      try {
        return merge(report);
      } catch (error) {
        if (error instanceof ApiError) return error;
        throw error;
      }
    });
    await saveAll('progress', [...changed.values()]);
    return results;
  });
}

export function progressHandlers(college: College): Handlers<'saveProgress'> {
  const save = batched<Report, ClassProgress>((reports) => saveReports(college, reports));
  return {
    saveProgress: ({ studentId, params: { classId }, body }) => save({ studentId, classId, body }),
  };
}
