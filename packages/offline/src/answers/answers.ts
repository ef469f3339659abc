import {
  accuracyOf,
  isCorrect,
  latestAttempts,
  nextStamp,
  type Accuracy,
  type ObjectiveAnswer,
  type ObjectiveQuestion,
} from '@lectern/domain';
import { computed, computedStruct, makeObservable } from 'mobx';
import { type StudyRecords, whileEnrolled } from '../account/study-records';
import type { Core } from '../core';
import type { Batch } from '../storage/database';
import { answerRecords, type QueuedAnswer } from './answer-records';

/** The student's answers to objective questions. */
export class Answers {
  /** Adds to the batch that stores an answer, so that both commit or neither does. */
  onAnswer: (batch: Batch, questionId: string, correct: boolean) => void = () => undefined;
  private readonly records: StudyRecords<ObjectiveAnswer, QueuedAnswer>;

  constructor(private readonly core: Core) {
    const { account, api, course, queue } = core;
    const records = queue.register(answerRecords(account.student.id, api, course));
    this.records = whileEnrolled(account, records);
    makeObservable<this, 'misses'>(this, {
      all: computed,
      latest: computed,
      accuracy: computedStruct,
      unsyncedCount: computed,
      misses: computed,
    });
  }

  /** Every attempt, in no order. */
  get all(): ObjectiveAnswer[] {
    return this.records.values();
  }

  /** Each question's latest attempt, by question id. */
  get latest(): Map<string, ObjectiveAnswer> {
    return latestAttempts(this.all);
  }

  get accuracy(): Accuracy {
    return accuracyOf(this.latest.values());
  }

  get unsyncedCount(): number {
    return this.all.filter((answer) => !answer.synced).length;
  }

  /** How often the question was answered wrongly. */
  missesOf(questionId: string): number {
    // Computed, so that an answer to one question does not redraw the rows of all the others.
    return computed(() => this.misses.get(questionId) ?? 0).get();
  }

  /** Grades, stores and queues an answer, then says if it was right. Rejects if it was not stored. */
  submit(question: ObjectiveQuestion, chosenIndex: number): Promise<boolean> {
    const { database, device, ports } = this.core;
    return database.commit((batch) => {
      if (question.options[chosenIndex] === undefined) {
        throw new RangeError(`The question has no option ${chosenIndex}.`);
      }
      const correct = isCorrect(question, chosenIndex);
      const id = ports.randomId();
      this.records.write(batch, id, {
        id,
        classId: question.classId,
        questionId: question.id,
        chosenIndex,
        correct,
        answeredAt: nextStamp(device.now(), this.latest.get(question.id)?.answeredAt),
      });
      this.onAnswer(batch, question.id, correct);
      return correct;
    });
  }

  private get misses(): Map<string, number> {
    const counts = new Map<string, number>();
    for (const { questionId, correct } of this.all) {
      if (!correct) counts.set(questionId, (counts.get(questionId) ?? 0) + 1);
    }
    return counts;
  }
}
