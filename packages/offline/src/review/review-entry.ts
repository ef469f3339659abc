import {
  type ClassOutline,
  compareText,
  type Discipline,
  type ObjectiveQuestion,
  type ReviewItem,
} from '@lectern/domain';
import type { LocalDay } from '@lectern/domain/schedule';
import { compareShallow } from 'mobx';

/** What an item points to, as far as this phone knows. */
export type ReviewSubject =
  | { kind: 'class'; outline: ClassOutline }
  | { kind: 'question'; outline: ClassOutline; question: ObjectiveQuestion }
  /** Added on another device; its text comes with the next sync. */
  | { kind: 'not-fetched'; outline?: ClassOutline }
  /** No longer published. `question` is the text last seen. */
  | { kind: 'withdrawn'; outline?: ClassOutline; question?: ObjectiveQuestion };

/** Why an item cannot be opened right now. */
export type ReviewObstacle = 'withdrawn' | 'enrolment-ended' | 'not-fetched' | 'offline';

/** One item of the list, with all that a screen shows of it. */
export interface ReviewEntry {
  key: string;
  item: ReviewItem;
  subject: ReviewSubject;
  discipline?: Discipline;
  dueDay: LocalDay;
  /** False if the item was withdrawn or enrolment has ended. It is then never due. */
  scheduled: boolean;
  due: boolean;
}

/** For two entries of one item. Its discipline follows from its subject. */
export function isSameEntry(a: ReviewEntry, b: ReviewEntry): boolean {
  return (
    a.dueDay === b.dueDay &&
    a.scheduled === b.scheduled &&
    a.due === b.due &&
    compareShallow(a.subject, b.subject)
  );
}

/** The same order on every device. */
export function longestDueFirst(a: ReviewEntry, b: ReviewEntry): number {
  return (
    a.dueDay - b.dueDay || compareText(a.item.addedAt, b.item.addedAt) || compareText(a.key, b.key)
  );
}
