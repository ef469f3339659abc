import type { ClassOutline } from '@lectern/domain';
import { computed, makeObservable } from 'mobx';
import type { Core } from '../core';
import { DatabaseClosedError, type Batch } from '../storage/database';
import { Mirror } from '../storage/mirror';
import { Lane } from '../tasks';
import { MediaStore } from './media-store';
import {
  newJob,
  videoFileName,
  type Copy,
  type DownloadRow,
  type Job,
  type QueuedRow,
} from './records';
import { spaceNeededFor } from './rules';

export interface Shortage {
  kind: 'no-space';
  neededBytes: number;
  /** What is free once the queue has taken its share. */
  availableBytes: number;
}

function fileOf(classId: string, video: Copy | Job | null): string | null {
  return video?.sha256 ? videoFileName(classId, video.sha256) : null;
}

function filesOf({ classId, copy, job }: DownloadRow): string[] {
  return [...new Set([fileOf(classId, copy), fileOf(classId, job)])].filter(
    (name) => name !== null,
  );
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The stored downloads. It keeps rows, class text and files in step with each other. */
export class Library {
  readonly rows: Mirror<DownloadRow>;
  readonly media: MediaStore;
  // Two requests at once must not both claim the same free space.
  private readonly admissions = new Lane();

  constructor(private readonly core: Core) {
    this.rows = new Mirror(core.database, 'downloads');
    this.media = new MediaStore(
      core.ports.mediaFolder(core.storageKey),
      () => new Set(this.rows.values().flatMap(filesOf)),
    );
    makeObservable(this, { queued: computed });
  }

  /** In the order in which they were asked for. */
  get queued(): QueuedRow[] {
    return this.rows
      .values()
      .filter((row): row is QueuedRow => row.job !== null)
      .sort((a, b) => a.job.position - b.job.position);
  }

  /** The class's copy, unless its file has turned out to be missing or of the wrong size. */
  copyOf(classId: string): Copy | null {
    const copy = this.rows.get(classId)?.copy ?? null;
    const name = fileOf(classId, copy);
    return copy && name && this.media.isWhole(name, copy.sizeBytes) ? copy : null;
  }

  savedBytes({ classId, job }: QueuedRow): number {
    const name = fileOf(classId, job);
    return name ? Math.min(this.media.sizeOf(name), job.sizeBytes) : 0;
  }

  /** What the row takes on the disk, fragments included. */
  storedBytes(row: DownloadRow): number {
    const copy = this.copyOf(row.classId);
    const copyName = fileOf(row.classId, copy);
    const others = filesOf(row).filter((name) => name !== copyName);
    return (copy?.sizeBytes ?? 0) + sum(others.map((name) => this.media.sizeOf(name)));
  }

  /** Whether a request for the class would queue anything. */
  lacks({ id, updatedAt }: ClassOutline): boolean {
    if (this.rows.get(id)?.job) return false;
    const copy = this.copyOf(id);
    return !copy || updatedAt > copy.updatedAt;
  }

  /** Queues all of the classes that are lacking, or none. Answers with the ids queued. */
  admit(classes: ClassOutline[]): Promise<string[] | Shortage> {
    return this.admissions.run(async () => {
      const lacking = classes.filter((outline) => this.lacks(outline));
      if (lacking.length === 0) return [];
      // A video of the same size is most likely unchanged. The transfer checks again if not.
      const fresh = lacking.filter(
        ({ id, videoSizeBytes }) => this.copyOf(id)?.sizeBytes !== videoSizeBytes,
      );
      const shortage = await this.shortageFor(sum(fresh.map((item) => item.videoSizeBytes)));
      if (shortage) return shortage;

      await this.core.database.commit((batch) => {
        const rows = lacking.map((outline, index) => this.rowFor(outline, this.endOfQueue + index));
        this.putAll(batch, rows);
      });
      return lacking.map(({ id }) => id);
    });
  }

  /** Changes those of the classes that still have a job. */
  changeJobs(classIds: string[], change: (job: Job) => Partial<Job>): Promise<void> {
    return this.core.database.commit((batch) => {
      const rows = classIds.flatMap((classId) => {
        const row = this.rows.get(classId);
        return row?.job ? [{ ...row, job: { ...row.job, ...change(row.job) } }] : [];
      });
      this.putAll(batch, rows);
    });
  }

  /** Drops the jobs and their fragments. A copy that was being updated stays. */
  cancel(classIds: string[]): Promise<void> {
    return this.shrink(classIds, (row) =>
      this.copyOf(row.classId) ? { ...row, job: null } : null,
    );
  }

  remove(classIds: string[]): Promise<void> {
    return this.shrink(classIds, () => null);
  }

  /** Reads the folder, deletes files that no row names, and queues again what has gone missing. */
  async reconcile(): Promise<void> {
    await this.media.scan();
    await this.media.tidy();
    await this.requeueLost();
  }

  requeueLost(): Promise<void> {
    return this.core.database.commit((batch) => {
      const rows = this.rows.values().flatMap((row, index) => {
        const { classId, copy } = row;
        if (!copy || this.copyOf(classId)) return [];
        const job = row.job ?? newJob(this.endOfQueue + index, copy.sizeBytes, copy.sha256);
        return [{ ...row, copy: null, job }];
      });
      for (const { classId } of rows) this.core.content.release(batch, classId);
      this.putAll(batch, rows);
    });
  }

  putAll(batch: Batch, rows: DownloadRow[]): void {
    this.rows.putAll(
      batch,
      rows.map((row) => [row.classId, row]),
    );
  }

  private get endOfQueue(): number {
    return (this.queued.at(-1)?.job.position ?? 0) + 1;
  }

  private rowFor({ id, title, videoSizeBytes }: ClassOutline, position: number): DownloadRow {
    return {
      classId: id,
      title,
      rewatch: this.core.progress.isCompleted(id),
      copy: this.copyOf(id),
      job: newJob(position, videoSizeBytes),
    };
  }

  private async shortageFor(sizeBytes: number): Promise<Shortage | null> {
    const claimed = sum(this.queued.map((row) => row.job.sizeBytes - this.savedBytes(row)));
    const freeBytes = await this.media.folder.freeBytes();
    if (freeBytes === null) return null;
    const availableBytes = Math.max(0, freeBytes - claimed);
    const neededBytes = spaceNeededFor(sizeBytes);
    return availableBytes < neededBytes ? { kind: 'no-space', neededBytes, availableBytes } : null;
  }

  /** Replaces each row by what is left of it, and deletes the files that this frees. */
  private async shrink(
    classIds: string[],
    leftOf: (row: DownloadRow) => DownloadRow | null,
  ): Promise<void> {
    const chosen = new Set(classIds);
    const commit = (): Promise<void> =>
      this.core.database.commit((batch) => {
        for (const row of this.rows.values().filter(({ classId }) => chosen.has(classId))) {
          const left = leftOf(row);
          if (left) this.rows.put(batch, row.classId, left);
          else this.forget(batch, row.classId);
        }
      });
    try {
      await commit();
    } catch (error) {
      if (error instanceof DatabaseClosedError) throw error;
      // On a full disk, even deleting a row needs room that only deleting the file can make.
      const left = this.rows
        .values()
        .flatMap((row) => (chosen.has(row.classId) ? (leftOf(row) ?? []) : row));
      await this.media.tidy(() => new Set(left.flatMap(filesOf)));
      await commit();
    }
    await this.media.tidy();
  }

  private forget(batch: Batch, classId: string): void {
    this.rows.remove(batch, classId);
    this.core.content.release(batch, classId);
  }
}
