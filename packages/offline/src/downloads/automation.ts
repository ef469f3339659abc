import type { ClassOutline } from '@lectern/domain';
import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import type { Core } from '../core';
import { Mirror } from '../storage/mirror';
import { sharedTask } from '../tasks';
import { Holds } from './holds';
import type { Library, Shortage } from './library';
import type { DownloadOptions } from './options';
import { CLASSES_AHEAD } from './rules';

/** Carries out the two options: keep the next classes downloaded, and remove watched ones. */
export class Automation {
  /** Set while the next classes do not fit. */
  shortage: Shortage | null = null;
  readonly apply = sharedTask(() => this.applyOnce().catch(this.core.report));

  /** Classes that the student deleted, which "keep ahead" must not fetch straight back. */
  private readonly declined: Mirror<true>;
  private readonly inUse = new Holds();
  private stopWatching?: () => void;

  constructor(
    private readonly core: Core,
    private readonly library: Library,
    private readonly options: DownloadOptions,
  ) {
    this.declined = new Mirror(core.database, 'declined-downloads');
    makeObservable(this, { shortage: observableRef });
  }

  /** The downloads that "remove once watched" applies to, whether or not it is on. */
  get watched(): string[] {
    return this.library.rows
      .values()
      .filter(({ classId, rewatch }) => !rewatch && this.core.progress.isCompleted(classId))
      .map(({ classId }) => classId);
  }

  async start(): Promise<void> {
    await this.declined.load();
    this.stopWatching = reaction(
      () => [...this.removable, ...this.lacking.map(({ id }) => id)].join(),
      () => void this.apply(),
      { fireImmediately: true },
    );
  }

  stop(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
  }

  /** Keeps both options off a class until the returned function is called. */
  spare(classId: string): () => void {
    return this.inUse.take([classId]);
  }

  /** Runs the student's own deletion, and remembers it while "keep ahead" is on. */
  async declining(classIds: string[], deletion: () => Promise<void>): Promise<void> {
    const release = this.inUse.take(classIds);
    try {
      await deletion();
      if (!this.options.isOn('keepAhead')) return;
      const entries = classIds.map((classId) => [classId, true] as const);
      await this.core.database.commit((batch) => this.declined.putAll(batch, entries));
    } finally {
      release();
      void this.apply();
    }
  }

  forgetDeclined(): Promise<void> {
    return this.core.database.commit((batch) => this.declined.clear(batch));
  }

  private get removable(): string[] {
    if (!this.options.isOn('removeWatched')) return [];
    return this.watched.filter((classId) => !this.inUse.has(classId));
  }

  private get lacking(): ClassOutline[] {
    const { progress } = this.core;
    if (!this.options.isOn('keepAhead')) return [];
    const step = progress.nextStep;
    if (!('target' in step)) return [];
    return [step.target, ...progress.unfinishedAfter(step.target.id, CLASSES_AHEAD)]
      .filter(({ id }) => !progress.isCompleted(id))
      .slice(0, CLASSES_AHEAD)
      .filter(({ id }) => !this.library.rows.get(id) && !this.declined.get(id))
      .filter(({ id }) => !this.inUse.has(id));
  }

  private async applyOnce(): Promise<void> {
    if (!this.stopWatching) return;
    const { removable } = this;
    if (removable.length > 0) await this.library.remove(removable);

    let shortage: Shortage | null = null;
    for (const outline of this.lacking) {
      const outcome = await this.library.admit([outline]);
      if (!Array.isArray(outcome)) shortage ??= outcome;
    }
    runInAction(() => (this.shortage = shortage));
  }
}
