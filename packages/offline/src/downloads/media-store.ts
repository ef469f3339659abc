import { observable, runInAction } from 'mobx';
import { Lane } from '../tasks';
import { Holds } from './holds';
import type { MediaFolder } from './ports';

/** What is on the disk, and the one place where a video is deleted for being unwanted. */
export class MediaStore {
  private readonly sizes = observable.map<string, number>();
  private readonly scanned = observable.box(false);
  private readonly holds = new Holds();
  // A file cannot be taken into use between the decision to delete it and its deletion.
  private readonly lane = new Lane();

  constructor(
    readonly folder: MediaFolder,
    private readonly wantedNames: () => Set<string>,
  ) {}

  sizeOf(name: string): number {
    return this.sizes.get(name) ?? 0;
  }

  /** Until the folder has been read, the rows are believed. */
  isWhole(name: string, sizeBytes: number): boolean {
    return !this.scanned.get() || this.sizeOf(name) === sizeBytes;
  }

  scan(): Promise<void> {
    return this.lane.run(async () => {
      const files = await this.folder.list();
      runInAction(() => {
        this.sizes.replace(files.map(({ name, sizeBytes }) => [name, sizeBytes] as const));
        this.scanned.set(true);
      });
    });
  }

  /** Asks the disk afresh. */
  async measure(name: string): Promise<number> {
    const sizeBytes = await this.folder.sizeOf(name);
    runInAction(() => this.sizes.set(name, sizeBytes));
    return sizeBytes;
  }

  /** Keeps a file from `tidy` until the returned function is called. */
  hold(name: string): Promise<() => Promise<void>> {
    return this.lane.run(async () => {
      const release = this.holds.take([name]);
      return () => {
        release();
        return this.tidy();
      };
    });
  }

  /** Deletes every file that is neither held nor wanted. */
  tidy(wantedNames = this.wantedNames): Promise<void> {
    return this.lane.run(async () => {
      const wanted = wantedNames();
      const unused = [...this.sizes.keys()].filter(
        (name) => !wanted.has(name) && !this.holds.has(name),
      );
      for (const name of unused) await this.remove(name);
    });
  }

  /** Deletes every file, held or not. */
  empty(): Promise<void> {
    return this.lane.run(async () => {
      for (const { name } of await this.folder.list()) await this.remove(name);
    });
  }

  async remove(name: string): Promise<void> {
    await this.folder.remove(name);
    runInAction(() => this.sizes.delete(name));
  }
}
