import { limits, SECOND, type DiscursiveExercise } from '@lectern/domain';
import { makeObservable, observable, runInAction } from 'mobx';
import type { Core } from '../core';
import { Collection } from '../storage/collection';
import type { Batch } from '../storage/database';
import { Mirror } from '../storage/mirror';

const AUTOSAVE_MS = 5 * SECOND;

export interface Draft {
  /** Kept with the draft, so that it opens offline even if its class is not downloaded. */
  exercise: DiscursiveExercise;
  text: string;
  photoIds: string[];
  /** Set while the camera or gallery is open for this draft. */
  picking: boolean;
}

type Typed = Pick<Draft, 'exercise' | 'text'>;

/** Essays being written on this phone. Their photos are rows too, so both commit together. */
export class Drafts {
  /** Whether the last save failed. The text stays in memory and is tried again. */
  saveFailed = false;
  private readonly stored: Mirror<Draft>;
  private readonly photos: Collection<string>;
  private readonly typed = observable.map<string, Typed>(undefined, { deep: false });
  private cancelAutosave: (() => void) | null = null;

  constructor(private readonly core: Core) {
    this.stored = new Mirror(core.database, 'essay-drafts');
    this.photos = new Collection(core.database, 'essay-photos');
    makeObservable(this, { saveFailed: observable });
  }

  get all(): Draft[] {
    return this.stored.values().filter(({ text, photoIds }) => text !== '' || photoIds.length > 0);
  }

  load(): Promise<void> {
    return this.stored.load();
  }

  /** The draft with the latest text, saved or not. */
  of(exerciseId: string): Draft | undefined {
    const typed = this.typed.get(exerciseId);
    const stored = this.stored.get(exerciseId);
    return typed ? { photoIds: [], picking: false, ...stored, ...typed } : stored;
  }

  isSaved(exerciseId: string): boolean {
    return !this.typed.has(exerciseId);
  }

  /** Takes the text as it is typed, and saves it within five seconds. */
  type(exercise: DiscursiveExercise, text: string): void {
    runInAction(() => this.typed.set(exercise.id, { exercise, text }));
    this.planAutosave();
  }

  /** Saves all typed text now. Answers whether it could; it never rejects. */
  async save(): Promise<boolean> {
    this.stopAutosave();
    try {
      await this.core.database.commit((batch) => {
        for (const exerciseId of this.typed.keys()) this.store(batch, exerciseId, {});
      });
      return true;
    } catch (error) {
      this.core.report(error);
      runInAction(() => (this.saveFailed = true));
      this.planAutosave();
      return false;
    }
  }

  stopAutosave(): void {
    this.cancelAutosave?.();
    this.cancelAutosave = null;
  }

  roomForPhotos(exerciseId: string): number {
    return limits.essayPhotos - (this.of(exerciseId)?.photoIds.length ?? 0);
  }

  /** As a base64 JPEG. */
  readPhoto(photoId: string): Promise<string | undefined> {
    return this.photos.read(photoId);
  }

  /** Also saves the text, since the system may destroy the app while its picker is open. */
  beginPicking(exerciseId: string): Promise<void> {
    return this.core.database.commit((batch) => this.store(batch, exerciseId, { picking: true }));
  }

  /** Attaches as many of the photos as there is room for. */
  endPicking(exerciseId: string, jpegs: string[]): Promise<void> {
    return this.core.database.commit((batch) => {
      const draft = this.of(exerciseId);
      if (!draft) return;
      const added = jpegs
        .slice(0, this.roomForPhotos(exerciseId))
        .map((jpeg) => [this.core.ports.randomId(), jpeg] as const);
      this.photos.putAll(batch, added);
      const photoIds = [...draft.photoIds, ...added.map(([id]) => id)];
      this.store(batch, exerciseId, { photoIds, picking: false });
    });
  }

  removePhoto(exerciseId: string, photoId: string): Promise<void> {
    return this.core.database.commit((batch) => {
      const photoIds = this.of(exerciseId)?.photoIds.filter((id) => id !== photoId) ?? [];
      this.photos.remove(batch, photoId);
      this.store(batch, exerciseId, { photoIds });
    });
  }

  discard(batch: Batch, exerciseId: string): void {
    for (const photoId of this.of(exerciseId)?.photoIds ?? []) this.photos.remove(batch, photoId);
    this.stored.remove(batch, exerciseId);
    batch.afterCommit(() => this.typed.delete(exerciseId));
  }

  private planAutosave(): void {
    this.cancelAutosave ??= this.core.ports.clock.after(AUTOSAVE_MS, () => void this.save());
  }

  private store(batch: Batch, exerciseId: string, change: Partial<Draft>): void {
    const draft = this.of(exerciseId);
    if (!draft) return;
    const typed = this.typed.get(exerciseId);
    this.stored.put(batch, exerciseId, { ...draft, ...change });
    batch.afterCommit(() => {
      this.saveFailed = false;
      // What was typed during the commit is still unsaved.
      if (this.typed.get(exerciseId) === typed) this.typed.delete(exerciseId);
    });
  }
}
