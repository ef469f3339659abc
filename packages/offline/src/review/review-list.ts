import { lastChangeOf, nextStamp, type ClassContent, type ReviewItem } from '@lectern/domain';
import type { LocalDay } from '@lectern/domain/schedule';
import { computed, makeObservable } from 'mobx';
import { type StudyRecords, whileEnrolled } from '../account/study-records';
import type { Answers } from '../answers';
import type { Core, Feature } from '../core';
import type { Downloads } from '../downloads';
import type { Batch } from '../storage/database';
import { QuestionShelf } from './question-shelf';
import { ReviewCalendar } from './review-calendar';
import {
  isSameEntry,
  longestDueFirst,
  type ReviewEntry,
  type ReviewObstacle,
  type ReviewSubject,
} from './review-entry';
import {
  reviewKey,
  reviewRecords,
  type QueuedReviewChange,
  type ReviewRef,
} from './review-records';

type Change = QueuedReviewChange['change'];

/** The classes and questions that the student revisits. Every change rejects if it was not stored. */
export class ReviewList implements Feature {
  private readonly records: StudyRecords<ReviewItem, QueuedReviewChange>;
  private readonly calendar: ReviewCalendar;
  private readonly shelf: QuestionShelf;
  // An entry that has not changed stays the same object, so its row is not drawn again.
  private readonly knownEntries = new WeakMap<ReviewItem, ReviewEntry>();

  constructor(
    private readonly core: Core,
    answers: Answers,
    private readonly downloads: Downloads,
  ) {
    const { account, api, course, queue } = core;
    const records = queue.register(reviewRecords(account.student.id, api, course));
    this.records = whileEnrolled(account, records, ({ change }) => 'removedAt' in change);
    this.calendar = new ReviewCalendar(core);
    this.shelf = new QuestionShelf(core);
    answers.onAnswer = (batch, refId, correct) =>
      this.writeReview(batch, { kind: 'question', refId }, correct);
    makeObservable(this, { items: computed, dueCount: computed, entries: computed });
  }

  get today(): LocalDay {
    return this.calendar.today;
  }

  /** The items on the list, in no order. */
  get items(): ReviewItem[] {
    return this.records.values().filter((item) => item.removedAt === null);
  }

  get dueCount(): number {
    return this.items.filter((item) => this.isDue(item)).length;
  }

  /** Whether `entries` has the questions' text yet. It is read just after launch. */
  get ready(): boolean {
    return this.shelf.ready;
  }

  /** Longest due first. */
  get entries(): ReviewEntry[] {
    return this.items.map((item) => this.entryFor(item)).sort(longestDueFirst);
  }

  /** Undefined unless the item is on the list. */
  entryOf(ref: ReviewRef): ReviewEntry | undefined {
    const item = this.listed(ref);
    return item && this.entryFor(item);
  }

  has(ref: ReviewRef): boolean {
    return this.listed(ref) !== undefined;
  }

  /** Null if the entry opens: a question whose text is here, or a class that would play. */
  obstacleTo({ subject }: ReviewEntry): ReviewObstacle | null {
    if (subject.kind === 'question') return null;
    if (subject.kind === 'class' && this.downloads.canPlay(subject.outline.id)) return null;
    if (subject.kind === 'withdrawn') return 'withdrawn';
    if (!this.core.account.enrolled) return 'enrolment-ended';
    return subject.kind === 'class' ? 'offline' : 'not-fetched';
  }

  canOpen(entry: ReviewEntry): boolean {
    return this.obstacleTo(entry) === null;
  }

  load(): Promise<void> {
    return this.shelf.load();
  }

  start(): void {
    this.calendar.start();
    this.shelf.prune((refId) => this.has({ kind: 'question', refId })).catch(this.core.report);
  }

  afterSync(): Promise<void> {
    // The sync may have corrected the clock.
    this.calendar.update();
    return this.shelf.refresh(() => this.items);
  }

  async stop(): Promise<void> {
    this.calendar.stop();
  }

  /** Answers false if the class was on the list already. */
  addClass(classId: string, positionSec: number): Promise<boolean> {
    const { database, device } = this.core;
    const ref = { kind: 'class', refId: classId } as const;
    return database.commit((batch) =>
      this.writeAddition(batch, ref, classId, device.now(), { positionSec }),
    );
  }

  /** Adds questions of a class together with their text. Answers how many were not listed yet. */
  async addQuestions(
    content: Pick<ClassContent, 'id' | 'updatedAt' | 'questions'>,
    questionIds: string[],
  ): Promise<number> {
    const questions = content.questions.filter(({ id }) => questionIds.includes(id));
    await this.shelf.open();
    return this.core.database.commit((batch) => {
      this.shelf.keep(batch, questions, content.updatedAt);
      // A millisecond apart, so that every device lists them in the teacher's order.
      const firstMs = this.core.device.now() - questions.length + 1;
      const added = questions.map(({ id }, place) =>
        this.writeAddition(batch, { kind: 'question', refId: id }, content.id, firstMs + place),
      );
      return added.filter(Boolean).length;
    });
  }

  /** Records a review without an answer. */
  markReviewed(ref: ReviewRef): Promise<void> {
    return this.core.database.commit((batch) => this.writeReview(batch, ref, true));
  }

  /** An empty text clears the note. */
  setNote(ref: ReviewRef, text: string): Promise<void> {
    return this.core.database.commit((batch) =>
      this.write(batch, this.records.get(reviewKey(ref)), (at) => ({
        note: { text: text.trim(), at },
      })),
    );
  }

  remove(ref: ReviewRef): Promise<void> {
    return this.core.database.commit((batch) =>
      this.write(batch, this.listed(ref), (removedAt) => ({ removedAt })),
    );
  }

  /** Undoes a removal: the item returns with its note and its due day. */
  restore(ref: ReviewRef): Promise<void> {
    return this.core.database.commit((batch) => {
      if (this.has(ref)) return;
      this.write(batch, this.records.get(reviewKey(ref)), (restoredAt) => ({ restoredAt }));
    });
  }

  private listed(ref: ReviewRef): ReviewItem | undefined {
    const item = this.records.get(reviewKey(ref));
    return item?.removedAt === null ? item : undefined;
  }

  private isWithdrawn({ kind, refId, classId }: ReviewItem): boolean {
    const { course } = this.core;
    if (course.outline && !course.classById(classId)) return true;
    return kind === 'question' && this.shelf.isWithdrawn(refId);
  }

  private isScheduled(item: ReviewItem): boolean {
    return this.core.account.enrolled && !this.isWithdrawn(item);
  }

  private isDue(item: ReviewItem): boolean {
    return this.calendar.dueDayOf(item) <= this.today && this.isScheduled(item);
  }

  private subjectOf(item: ReviewItem): ReviewSubject {
    const outline = this.core.course.classById(item.classId);
    const question = item.kind === 'question' ? this.shelf.get(item.refId) : undefined;
    if (this.isWithdrawn(item)) return { kind: 'withdrawn', outline, question };
    if (outline && item.kind === 'class') return { kind: 'class', outline };
    if (outline && question) return { kind: 'question', outline, question };
    return { kind: 'not-fetched', outline };
  }

  private entryFor(item: ReviewItem): ReviewEntry {
    const subject = this.subjectOf(item);
    const entry = {
      key: reviewKey(item),
      item,
      subject,
      discipline: subject.outline && this.core.course.disciplineById(subject.outline.disciplineId),
      dueDay: this.calendar.dueDayOf(item),
      scheduled: this.isScheduled(item),
      due: this.isDue(item),
    };
    const known = this.knownEntries.get(item);
    if (known && isSameEntry(known, entry)) return known;
    this.knownEntries.set(item, entry);
    return entry;
  }

  private writeAddition(
    batch: Batch,
    ref: ReviewRef,
    classId: string,
    nowMs: number,
    place?: { positionSec: number },
  ): boolean {
    if (this.has(ref)) return false;
    const key = reviewKey(ref);
    const change = { addedAt: this.stampAfter(this.records.get(key), nowMs), ...place };
    this.records.write(batch, key, { ...ref, classId, change });
    return true;
  }

  private writeReview(batch: Batch, ref: ReviewRef, recalled: boolean): void {
    this.write(batch, this.listed(ref), (at) => ({
      reviews: [{ id: this.core.ports.randomId(), at, recalled }],
    }));
  }

  /** Without an item, as when another device has just removed it, there is nothing to change. */
  private write(batch: Batch, item: ReviewItem | undefined, change: (at: string) => Change): void {
    if (!item) return;
    const { kind, refId, classId } = item;
    const write = { kind, refId, classId, change: change(this.stampAfter(item)) };
    this.records.write(batch, reviewKey(item), write);
  }

  private stampAfter(item: ReviewItem | undefined, nowMs = this.core.device.now()): string {
    return nextStamp(nowMs, item && lastChangeOf(item));
  }
}
