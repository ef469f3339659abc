import { SECOND, type PlayedRange } from '@lectern/domain';
import type { Reading } from './video-port';

/** How far a video may run ahead of the clock, since events reach JavaScript late. */
export const SLACK_SEC = 1.5;
/** How near its target a seek counts as landed. */
const LANDING_SEC = 1;

interface Run {
  atMs: number;
  speed: number;
  /** Seconds that the time passed would have allowed, and that the video has not yet used. */
  allowanceSec: number;
}

/**
 * Follows the playhead and tells playing from jumping. Players report no seeks, so an advance is
 * credited only while playing, and only if time and speed allow it. Gaps between readings and
 * readings that arrive in a burst lose nothing.
 */
export class WatchMeter {
  positionSec = 0;
  private run: Run | null = null;
  /** Set until a seek lands. Meanwhile readings still show the old position, or zero. */
  private soughtAtMs: number | null = null;

  constructor(private readonly now: () => number) {}

  /** The playhead was sent somewhere else. */
  moveTo(positionSec: number): void {
    this.positionSec = positionSec;
    this.soughtAtMs = this.now();
    this.forfeit();
  }

  /** The time since the last reading was not spent playing. */
  forfeit(): void {
    if (this.run) this.run = this.freshRun(this.run.speed);
  }

  start(speed: number): void {
    this.run ??= this.freshRun(speed);
  }

  stop(): void {
    this.run = null;
  }

  /** Takes a reading, and answers the stretch played since the last one, if any. */
  measure({ positionSec, speed }: Reading): PlayedRange | null {
    const from = this.positionSec;
    const advance = positionSec - from;
    const allowanceSec = this.allowanceAt(speed);
    if (!Number.isFinite(advance)) return null;
    if (this.soughtAtMs !== null) {
      const reachSec = this.run ? this.secondsSince(this.soughtAtMs) * speed : 0;
      if (advance < -LANDING_SEC || advance > LANDING_SEC + reachSec) return null;
      this.soughtAtMs = null;
    }

    this.positionSec = positionSec;
    if (!this.run) return null;
    const played = advance > 0 && advance <= allowanceSec;
    // Standing still earns nothing that a later jump could spend.
    this.run = this.freshRun(speed, played ? allowanceSec - advance : SLACK_SEC);
    return played ? [from, positionSec] : null;
  }

  private allowanceAt(speed: number): number {
    if (!this.run) return 0;
    const { allowanceSec, atMs } = this.run;
    return allowanceSec + this.secondsSince(atMs) * Math.max(speed, this.run.speed);
  }

  private secondsSince(ms: number): number {
    return Math.max(0, this.now() - ms) / SECOND;
  }

  private freshRun(speed: number, allowanceSec = SLACK_SEC): Run {
    return { atMs: this.now(), speed, allowanceSec };
  }
}
