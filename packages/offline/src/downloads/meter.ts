import { SECOND } from '@lectern/domain';
import { makeObservable, observable, runInAction } from 'mobx';
import type { Clock } from '../ports';

const SAMPLE_MS = SECOND / 2;
/** The speed is an average over about this long, so that the time left does not jump about. */
const MEMORY_MS = 5 * SECOND;

/** The progress and speed of one attempt, updated at a pace that screens can follow. */
export class Meter {
  bytesDone = 0;
  /** Null until it has been measured. */
  bytesPerSecond: number | null = null;
  private sampledAtMs: number | null = null;

  constructor(private readonly clock: Clock) {
    makeObservable(this, { bytesDone: observable, bytesPerSecond: observable });
  }

  record(bytesDone: number): void {
    const nowMs = this.clock.now();
    const elapsedMs = this.sampledAtMs === null ? null : nowMs - this.sampledAtMs;
    if (elapsedMs !== null && Math.abs(elapsedMs) < SAMPLE_MS) return;
    this.sampledAtMs = nowMs;
    runInAction(() => {
      if (elapsedMs !== null && elapsedMs > 0) this.blend(bytesDone - this.bytesDone, elapsedMs);
      this.bytesDone = bytesDone;
    });
  }

  secondsFor(bytes: number): number | null {
    return this.bytesPerSecond ? Math.ceil(bytes / this.bytesPerSecond) : null;
  }

  private blend(bytes: number, elapsedMs: number): void {
    const latest = (Math.max(0, bytes) * SECOND) / elapsedMs;
    const weight = Math.min(1, elapsedMs / MEMORY_MS);
    this.bytesPerSecond = (this.bytesPerSecond ?? latest) * (1 - weight) + latest * weight;
  }
}
