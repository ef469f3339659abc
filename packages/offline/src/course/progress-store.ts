import {
  isAtEnd,
  nextStamp,
  percentOf,
  resumePosition,
  uniteRanges,
  type ClassOutline,
  type ClassProgress,
  type Discipline,
  type PlayedRange,
} from '@lectern/domain';
import { computed, computedStruct, makeObservable } from 'mobx';
import { type StudyRecords, whileEnrolled } from '../account/study-records';
import type { Core } from '../core';
import { progressRecords, type QueuedProgress } from './progress-records';

type ProgressParts = Pick<Core, 'account' | 'api' | 'course' | 'database' | 'device' | 'queue'>;

export interface Completion {
  completed: number;
  total: number;
  percent: number;
}

/** What Home offers. */
export type NextStep =
  | { kind: 'start'; target: ClassOutline }
  | { kind: 'continue'; target: ClassOutline; positionSec: number }
  | { kind: 'finished' }
  | { kind: 'no-classes' }
  | { kind: 'enrolment-ended' };

function completionOf(completed: number, total: number): Completion {
  return { completed, total, percent: percentOf(completed, total) };
}

/** How far the student is in each class, and what follows from that. */
export class ProgressStore {
  private readonly records: StudyRecords<ClassProgress, QueuedProgress>;

  constructor(private readonly parts: ProgressParts) {
    const { account, api, course, queue } = parts;
    const records = queue.register(progressRecords(account.student.id, api, course));
    this.records = whileEnrolled(account, records);
    makeObservable<this, 'completedByDiscipline'>(this, {
      completedByDiscipline: computedStruct,
      overall: computedStruct,
      latest: computed,
      nextStep: computed,
    });
  }

  get overall(): Completion {
    const completed = [...this.completedByDiscipline.values()].reduce(
      (sum, count) => sum + count,
      0,
    );
    return completionOf(completed, this.parts.course.classes.length);
  }

  /** The class of this course that was watched last, on any device. */
  get latest(): ClassProgress | undefined {
    let latest: ClassProgress | undefined;
    for (const row of this.records.values()) {
      const later = !latest || row.updatedAt > latest.updatedAt;
      if (later && this.parts.course.classById(row.classId)) latest = row;
    }
    return latest;
  }

  /** The class left last or, once that was watched to its end, the next unfinished one. */
  get nextStep(): NextStep {
    const { account, course } = this.parts;
    if (!account.enrolled) return { kind: 'enrolment-ended' };
    const { latest } = this;
    const last = latest && course.classById(latest.classId);
    if (!last) {
      const [first] = course.classes;
      return first ? { kind: 'start', target: first } : { kind: 'no-classes' };
    }
    const ended = isAtEnd(latest.positionSec, last.durationSec);
    const target = ended ? (this.unfinishedAfter(last.id, 1)[0] ?? last) : last;
    if (ended && this.isCompleted(target.id)) return { kind: 'finished' };
    return { kind: 'continue', target, positionSec: this.resumeAt(target) };
  }

  of(classId: string): ClassProgress | undefined {
    return this.records.get(classId);
  }

  isCompleted(classId: string): boolean {
    return this.of(classId)?.completed ?? false;
  }

  resumeAt({ id, durationSec }: Pick<ClassOutline, 'id' | 'durationSec'>): number {
    return resumePosition(this.of(id), durationSec);
  }

  completionOf(discipline: Discipline): Completion {
    return completionOf(
      this.completedByDiscipline.get(discipline.id) ?? 0,
      discipline.classes.length,
    );
  }

  /** Up to `count` other unfinished classes, from the one after this and round to the one before. */
  unfinishedAfter(classId: string, count: number): ClassOutline[] {
    const { classes } = this.parts.course;
    const place = this.parts.course.placeOf(classId);
    const found: ClassOutline[] = [];
    for (let step = 1; step <= classes.length && found.length < count; step += 1) {
      const candidate = classes[(place + step) % classes.length];
      if (candidate && candidate.id !== classId && !this.isCompleted(candidate.id))
        found.push(candidate);
    }
    return found;
  }

  /** Stores a position and the stretches played since the last save. Rejects if it could not. */
  save(
    { id: classId, durationSec }: Pick<ClassOutline, 'id' | 'durationSec'>,
    positionSec: number,
    played: PlayedRange[],
  ): Promise<void> {
    const { database, device } = this.parts;
    return database.commit((batch) =>
      this.records.write(batch, classId, {
        classId,
        durationSec,
        positionSec: Math.min(Math.floor(positionSec), durationSec),
        playedRanges: uniteRanges(played, durationSec),
        updatedAt: nextStamp(device.now(), this.of(classId)?.updatedAt),
      }),
    );
  }

  private get completedByDiscipline(): Map<string, number> {
    const counts = new Map<string, number>();
    for (const { classId, completed } of this.records.values()) {
      const id = completed ? this.parts.course.classById(classId)?.disciplineId : undefined;
      if (id) counts.set(id, (counts.get(id) ?? 0) + 1);
    }
    return counts;
  }
}
