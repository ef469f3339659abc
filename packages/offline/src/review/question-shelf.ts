import type { ObjectiveQuestion, ReviewItem } from '@lectern/domain';
import { makeObservable, observable, runInAction } from 'mobx';
import type { Core } from '../core';
import type { Entry } from '../storage/collection';
import type { Batch } from '../storage/database';
import { Mirror } from '../storage/mirror';
import { REVIEW_TABLE, reviewKey } from './review-records';

/** `version` is the `updatedAt` that the question's class had when the text was fetched. */
interface StoredQuestion {
  question: ObjectiveQuestion;
  version: string;
}

/**
 * The server left the question out, for this version of its class and this listing of the item.
 * It does that too for an item that another device has just removed, so a new listing asks again.
 */
interface Withdrawal {
  version: string;
  listedAt: string;
}

/** The text of the questions on the review list, so that they can be asked offline. */
export class QuestionShelf {
  /** False until the stored text has been read, which launch does not wait for. */
  ready = false;
  private readonly texts: Mirror<StoredQuestion>;
  private readonly withdrawals: Mirror<Withdrawal>;
  private opening: Promise<void> | undefined;

  constructor(private readonly core: Core) {
    this.texts = new Mirror(core.database, 'review-questions');
    this.withdrawals = new Mirror(core.database, 'withdrawn-questions');
    makeObservable(this, { ready: observable });
  }

  /** Reads only what the due count needs. */
  load(): Promise<void> {
    return this.withdrawals.load();
  }

  /** Reads the text, once. */
  open(): Promise<void> {
    this.opening ??= this.texts.load().then(
      () => runInAction(() => void (this.ready = true)),
      (error: unknown) => {
        this.opening = undefined;
        throw error;
      },
    );
    return this.opening;
  }

  get(questionId: string): ObjectiveQuestion | undefined {
    return this.texts.get(questionId)?.question;
  }

  isWithdrawn(questionId: string): boolean {
    return this.withdrawals.size > 0 && this.withdrawals.get(questionId) !== undefined;
  }

  /** Call it after `open`. An old download's copy never replaces newer text. */
  keep(batch: Batch, questions: ObjectiveQuestion[], version: string): void {
    const newer = questions.filter(({ id }) => version > (this.texts.get(id)?.version ?? ''));
    this.texts.putAll(
      batch,
      newer.map((question) => [question.id, { question, version }]),
    );
    for (const { id } of questions) {
      const withdrawal = this.withdrawals.get(id);
      if (withdrawal && version >= withdrawal.version) this.withdrawals.remove(batch, id);
    }
  }

  /** Fetches the text of items that came from another device, or whose class has changed. */
  async refresh(listed: () => ReviewItem[]): Promise<void> {
    const { account, api, database } = this.core;
    await this.open();
    const stale = this.staleAmong(listed());
    if (stale.length === 0 || !account.enrolled) return;

    const outcome = await api.call('reviewQuestions', {});
    // The next sync tries again.
    if (outcome.kind !== 'ok') return;

    const current = new Map(outcome.value.questions.map((question) => [question.id, question]));
    await database.commit((batch) => {
      const texts: Entry<StoredQuestion>[] = [];
      const withdrawals: Entry<Withdrawal>[] = [];
      for (const { refId, listedAt, version } of stale) {
        const question = current.get(refId);
        if (question) texts.push([refId, { question, version }]);
        else withdrawals.push([refId, { version, listedAt }]);
        if (question && this.isWithdrawn(refId)) this.withdrawals.remove(batch, refId);
      }
      this.texts.putAll(batch, texts);
      this.withdrawals.putAll(batch, withdrawals);
    });
  }

  /** Drops the text of questions that are off the list. Undo needs it, so this is for launch only. */
  async prune(isListed: (questionId: string) => boolean): Promise<void> {
    await this.open();
    await this.core.database.commit((batch) => {
      for (const { question } of this.texts.values()) {
        if (!isListed(question.id)) this.texts.remove(batch, question.id);
      }
    });
  }

  private staleAmong(items: ReviewItem[]): (Withdrawal & { refId: string })[] {
    const { course, queue } = this.core;
    // The server answers only for items that it knows to be listed.
    const unsent = new Set(
      queue.unsent.filter(({ table }) => table === REVIEW_TABLE).map(({ key }) => key),
    );
    return items.flatMap((item) => {
      const { kind, refId, classId, listedAt } = item;
      const version = course.classById(classId)?.updatedAt;
      if (kind !== 'question' || !version || unsent.has(reviewKey(item))) return [];

      const withdrawal = this.withdrawals.get(refId);
      const fresh = withdrawal
        ? withdrawal.version >= version && withdrawal.listedAt === listedAt
        : (this.texts.get(refId)?.version ?? '') >= version;
      return fresh ? [] : [{ refId, listedAt, version }];
    });
  }
}
