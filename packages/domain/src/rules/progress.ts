import type { ClassProgress } from '../contract/records';
import type { ProgressWrite } from '../contract/writes';
import { countSeconds, uniteRanges } from './ranges';

type Position = Pick<ProgressWrite, 'positionSec' | 'updatedAt'>;

/** A class is complete once 90% of its seconds were played. */
export function isComplete(watchedSec: number, durationSec: number): boolean {
  return watchedSec > 0 && watchedSec * 10 >= durationSec * 9;
}

/** A whole percentage, rounded down; 0 when there is nothing to count. */
export function percentOf(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.floor((part * 100) / whole);
}

/** The position watched last. A tie goes to the further one, so arrival order never matters. */
function laterPosition(a: Position, b: Position): Position {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  return a.positionSec >= b.positionSec ? a : b;
}

/** One write with the effect of both. */
export function combineProgressWrites(a: ProgressWrite, b: ProgressWrite): ProgressWrite {
  const { positionSec, updatedAt } = laterPosition(a, b);
  return {
    positionSec,
    updatedAt,
    playedRanges: uniteRanges([...a.playedRanges, ...b.playedRanges]),
  };
}

/** Merges a write into a class's progress. Order and repetition do not change the result. */
export function mergeProgress(
  current: ClassProgress | undefined,
  write: ProgressWrite,
  { studentId, classId, durationSec }: { studentId: string; classId: string; durationSec: number },
): ClassProgress {
  const incoming: ProgressWrite = {
    positionSec: Math.min(Math.floor(write.positionSec), durationSec),
    playedRanges: uniteRanges(write.playedRanges, durationSec),
    updatedAt: write.updatedAt,
  };
  const merged = current ? combineProgressWrites(current, incoming) : incoming;
  const maxWatchedSec = countSeconds(merged.playedRanges);
  const completed = current?.completed === true || isComplete(maxWatchedSec, durationSec);
  return { studentId, classId, ...merged, maxWatchedSec, completed };
}

/** Whether a position counts as the class's end. The margin forgives leaving in the last words. */
export function isAtEnd(positionSec: number, durationSec: number): boolean {
  const marginSec = Math.min(10, Math.max(1, durationSec * 0.02));
  return positionSec > 0 && positionSec >= durationSec - marginSec;
}

/** Where a class opens: where it was left, or at the start once it was watched to the end. */
export function resumePosition(progress: ClassProgress | undefined, durationSec: number): number {
  return !progress || isAtEnd(progress.positionSec, durationSec) ? 0 : progress.positionSec;
}
