import { SECOND, uniteRanges, type ClassOutline, type PlayedRange } from '@lectern/domain';
import { action, makeObservable, observable, runInAction } from 'mobx';
import type { Core } from '../core';
import { sharedTask } from '../tasks';

const RETRY_MS = 10 * SECOND;

interface Unsaved {
  outline: ClassOutline;
  positionSec: number;
  played: PlayedRange[];
}

/** Holds watching until it is stored. It outlives the screen, so a failed last save is not lost. */
export class ProgressSaver {
  /** True from a save that failed until one that succeeds. */
  failed = false;
  /** Stores all that is held. It never rejects. */
  readonly flush = sharedTask(() => this.storeAll());
  private readonly unsaved = observable.map<string, Unsaved>({}, { deep: false });
  private readonly ownPositions = new Map<string, number>();
  private stopped = false;
  private cancelRetry?: () => void;

  constructor(private readonly core: Core) {
    makeObservable(this, { failed: observable, note: action });
  }

  /** Notes a position, and the stretch that was played to reach it. */
  note(outline: ClassOutline, positionSec: number, stretch?: PlayedRange): void {
    const played = this.unsaved.get(outline.id)?.played ?? [];
    this.unsaved.set(outline.id, {
      outline,
      positionSec,
      played: uniteRanges(stretch ? [...played, stretch] : played, outline.durationSec),
    });
  }

  heldFor(classId: string): Readonly<Unsaved> | undefined {
    return this.unsaved.get(classId);
  }

  /** Whether this phone stored that position itself. */
  isOwn(classId: string, positionSec: number): boolean {
    return Math.abs(positionSec - (this.ownPositions.get(classId) ?? Infinity)) < 1;
  }

  /** One last try. */
  stop(): Promise<void> {
    this.stopped = true;
    return this.flush();
  }

  private async storeAll(): Promise<void> {
    this.cancelRetry?.();
    const stored = await Promise.all([...this.unsaved.values()].map((held) => this.store(held)));
    runInAction(() => (this.failed = stored.includes(false)));
    if (!this.failed || this.stopped) return;
    this.cancelRetry = this.core.ports.clock.after(RETRY_MS, () => void this.flush());
  }

  private async store(held: Unsaved): Promise<boolean> {
    const { outline, positionSec, played } = held;
    this.ownPositions.set(outline.id, positionSec);
    try {
      await this.core.progress.save(outline, positionSec, played);
    } catch (error) {
      this.core.report(error);
      return false;
    }
    // What was noted meanwhile stays. It repeats these ranges, which the merge ignores.
    if (this.unsaved.get(outline.id) === held) runInAction(() => this.unsaved.delete(outline.id));
    return true;
  }
}
