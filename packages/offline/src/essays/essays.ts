import {
  essayLengthProblem,
  stableId,
  type DiscursiveExercise,
  type EssaySubmission,
} from '@lectern/domain';
import { computed, makeObservable, reaction } from 'mobx';
import { z } from 'zod';
import { failures, type Failure, type Outcome } from '../api/outcome';
import type { Core, Feature } from '../core';
import type { RecordSet } from '../sync/record-set';
import { compressPhoto } from './compress';
import { Drafts } from './drafts';
import type { PhotoSource } from './ports';
import { sendManuscript } from './submission';

export type AttachOutcome = 'done' | 'denied' | 'no-picker' | 'unreadable';

export type SubmitOutcome =
  | { kind: 'submitted' }
  | { kind: 'bad-length'; message: string }
  | Failure;

/** The student's written answers. Drafts live on the phone; submitting needs a connection. */
export class Essays implements Feature {
  readonly drafts: Drafts;
  private readonly records: RecordSet<EssaySubmission, never>;
  private stopWatching?: () => void;

  constructor(private readonly core: Core) {
    this.drafts = new Drafts(core);
    // Essays arrive by sync, but no write of theirs is ever queued.
    this.records = core.queue.register<EssaySubmission, never>({
      table: 'essays',
      writeSchema: z.never(),
      keyOf: (essay) => essay.exerciseId,
      pulled: (changes) => changes.essays,
      apply: (_, write) => write,
      send: (write) => write,
      describe: (write) => write,
    });
    makeObservable(this, { all: computed });
  }

  /** Every submitted essay, reviewed ones included. */
  get all(): EssaySubmission[] {
    return this.records.values().filter(({ status }) => status !== 'draft');
  }

  submissionOf(exerciseId: string): EssaySubmission | undefined {
    const essay = this.records.get(exerciseId);
    return essay?.status === 'draft' ? undefined : essay;
  }

  /** This phone's draft, or else what another one sent before its submission broke off. */
  textOf(exerciseId: string): string {
    return this.drafts.of(exerciseId)?.text ?? this.records.get(exerciseId)?.text ?? '';
  }

  /** Opens the camera or gallery. Rejects if the draft could not be stored. */
  async attachPhotos(exercise: DiscursiveExercise, source: PhotoSource): Promise<AttachOutcome> {
    // Zero would mean "no limit" to the picker.
    const room = this.drafts.roomForPhotos(exercise.id);
    if (room <= 0) return 'done';
    this.drafts.type(exercise, this.textOf(exercise.id));
    await this.drafts.beginPicking(exercise.id);
    const picked = await this.core.ports.photos.pick(source, room).catch(() => null);
    const outcome = await this.attach(exercise.id, picked?.kind === 'picked' ? picked.uris : []);
    if (!picked) return 'no-picker';
    return picked.kind === 'denied' ? 'denied' : outcome;
  }

  /** Call it on opening a draft: it attaches what was picked while the app was destroyed. */
  async recoverPhotos(exerciseId: string): Promise<AttachOutcome> {
    if (!this.drafts.of(exerciseId)?.picking) return 'done';
    return this.attach(exerciseId, await this.core.ports.photos.recoverPicked());
  }

  /** Safe to repeat after a failure at any step. The draft stays until the college has it. */
  async submit(exercise: DiscursiveExercise): Promise<SubmitOutcome> {
    const text = this.textOf(exercise.id);
    const problem = essayLengthProblem(text);
    if (problem) return { kind: 'bad-length', message: problem };
    await this.drafts.save();

    const outcome = await this.send(exercise.id, text).catch((error: unknown) => {
      this.core.report(error);
      return failures.notStored;
    });
    if (outcome.kind === 'ok') return { kind: 'submitted' };
    if (outcome.kind !== 'refused' || outcome.code !== 'conflict') return outcome;
    // An earlier try whose answer was lost, or another device, has submitted it.
    await this.core.sync.run();
    return this.submissionOf(exercise.id)?.text === text ? { kind: 'submitted' } : outcome;
  }

  discardDraft(exerciseId: string): Promise<void> {
    return this.core.database.commit((batch) => this.drafts.discard(batch, exerciseId));
  }

  load(): Promise<void> {
    return this.drafts.load();
  }

  start(): void {
    this.stopWatching = reaction(
      () => this.core.device.foreground,
      () => void this.drafts.save(),
    );
  }

  /** A draft that differs from what was submitted stays: only the student may throw it away. */
  afterSync(): Promise<void> {
    return this.core.database.commit((batch) => {
      for (const { exercise } of this.drafts.all) {
        const submitted = this.submissionOf(exercise.id)?.text === this.textOf(exercise.id);
        if (submitted) this.drafts.discard(batch, exercise.id);
      }
    });
  }

  async stop(): Promise<void> {
    this.stopWatching?.();
    await this.drafts.save();
    this.drafts.stopAutosave();
  }

  private async attach(exerciseId: string, uris: string[]): Promise<AttachOutcome> {
    const wanted = uris.slice(0, this.drafts.roomForPhotos(exerciseId));
    const jpegs: string[] = [];
    for (const uri of wanted) {
      const jpeg = await compressPhoto(this.core.ports.photos, uri).catch(() => null);
      if (jpeg) jpegs.push(jpeg);
    }
    await this.drafts.endPicking(exerciseId, jpegs);
    return jpegs.length < wanted.length ? 'unreadable' : 'done';
  }

  private async send(exerciseId: string, text: string): Promise<Outcome<EssaySubmission>> {
    const { account, api, database, sync } = this.core;
    // The same id on every device, so that two of them never make two essays.
    const id =
      this.records.get(exerciseId)?.id ?? stableId('essay', account.student.id, exerciseId);
    const photoIds = this.drafts.of(exerciseId)?.photoIds ?? [];
    const stored = await Promise.all(photoIds.map((photoId) => this.drafts.readPhoto(photoId)));
    const photos = stored.filter((photo) => photo !== undefined);
    const sent = await sendManuscript(this.core, { id, exerciseId, text, photos });
    if (sent.kind !== 'ok') return sent;

    return sync.exclusively(async () => {
      const outcome = await api.call('submitEssay', { params: { id } });
      if (outcome.kind !== 'ok') return outcome;
      await database.commit((batch) => {
        this.records.confirm(batch, [outcome.value]);
        if (outcome.value.text === this.textOf(exerciseId)) this.drafts.discard(batch, exerciseId);
      });
      return outcome;
    });
  }
}
