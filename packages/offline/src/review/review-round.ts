import { action, makeObservable, observableRef } from 'mobx';
import type { ReviewEntry } from './review-entry';
import type { ReviewList } from './review-list';

export const ROUND_SIZE = 20;

export interface RoundResult {
  entry: ReviewEntry;
  /** A skipped item stays due. */
  outcome: 'recalled' | 'missed' | 'skipped';
}

/**
 * A walk through the items that have been due longest. It holds only the student's place:
 * each review is stored as it happens, so a round can be dropped at any step.
 */
export class ReviewRound {
  results: RoundResult[] = [];
  /** The first is the current step. It stays as it was shown, whatever a sync brings meanwhile. */
  private steps: ReviewEntry[];

  constructor(private readonly list: ReviewList) {
    const due = list.entries.filter((entry) => entry.due);
    // What cannot be opened here and now must not crowd out what can.
    this.steps = [
      ...due.filter((entry) => list.canOpen(entry)),
      ...due.filter((entry) => !list.canOpen(entry)),
    ].slice(0, ROUND_SIZE);
    makeObservable<this, 'steps'>(this, {
      results: observableRef,
      steps: observableRef,
      finishStep: action,
    });
  }

  /** Undefined once the round has ended. */
  get current(): ReviewEntry | undefined {
    return this.steps[0];
  }

  get size(): number {
    return this.results.length + this.steps.length;
  }

  /** Moves on, past items that were reviewed, removed or withdrawn since the round began. */
  finishStep(entry: ReviewEntry, outcome: RoundResult['outcome']): void {
    if (entry.key !== this.current?.key) return;
    this.results = [...this.results, { entry, outcome }];
    this.steps = this.steps.slice(1).flatMap(({ item }) => {
      const fresh = this.list.entryOf(item);
      return fresh?.due ? fresh : [];
    });
  }
}
