import { setImmediate } from 'node:timers/promises';
import type { VideoEvent, VideoPort, VideoSource } from '../../src/playback';

/** A video that moves only when the test lets time pass, and knows what it really played. */
export class FakeVideo implements VideoPort {
  readonly sources: VideoSource[] = [];
  /** The truth that credit is checked against. */
  readonly played: [from: number, to: number][] = [];
  positionSec = 0;
  speed = 1;
  playing = false;
  /** While true, a new source never becomes ready and reads as zero. */
  stuck = false;
  private ready = false;
  private startSec = 0;
  private wanted = false;
  private listener?: (event: VideoEvent) => void;

  constructor(
    private readonly pass: (ms: number) => Promise<void>,
    private readonly lengthSec = 600,
  ) {}

  load(source: VideoSource, startSec: number): void {
    this.sources.push(source);
    Object.assign(this, { startSec, positionSec: 0, ready: false, playing: false, wanted: false });
    queueMicrotask(() => this.stuck || this.becomeReady());
  }

  play(): void {
    this.wanted = true;
    queueMicrotask(() => this.follow());
  }

  pause(): void {
    this.wanted = false;
    queueMicrotask(() => this.follow());
  }

  seek(positionSec: number): void {
    if (this.ready) this.positionSec = Math.min(positionSec, this.lengthSec);
    else this.startSec = positionSec;
  }

  setSpeed(speed: number): void {
    this.speed = speed;
  }

  read() {
    return { positionSec: this.positionSec, speed: this.speed };
  }

  subscribe(listener: (event: VideoEvent) => void): () => void {
    this.listener = listener;
    return () => (this.listener = undefined);
  }

  emit(event: VideoEvent): void {
    this.listener?.(event);
  }

  becomeReady(): void {
    this.ready = true;
    this.positionSec = this.startSec;
    this.emit({ kind: 'ready' });
    this.follow();
  }

  /** Runs out of data, and stays so until `becomeReady`. */
  starve(): void {
    Object.assign(this, { startSec: this.positionSec, ready: false, playing: false });
    this.emit({ kind: 'waiting' });
  }

  fail(): void {
    Object.assign(this, { positionSec: 0, ready: false, playing: false });
    this.emit({ kind: 'failed' });
  }

  /** Lets real seconds pass, with a time update after each `everySec` of them. */
  async run(seconds: number, everySec = 1): Promise<void> {
    await setImmediate();
    for (let left = seconds; left > 0; left -= everySec) {
      const stepSec = Math.min(left, everySec);
      if (this.playing) this.advance(stepSec * this.speed);
      await this.pass(stepSec * 1000);
      this.emit({ kind: 'time', ...this.read() });
      if (!this.playing || this.positionSec < this.lengthSec) continue;
      this.playing = false;
      this.emit({ kind: 'ended' });
    }
  }

  private advance(bySec: number): void {
    const from = this.positionSec;
    this.positionSec = Math.min(from + bySec, this.lengthSec);
    this.played.push([from, this.positionSec]);
  }

  private follow(): void {
    const playing = this.wanted && this.ready;
    if (playing === this.playing) return;
    this.playing = playing;
    this.emit({ kind: playing ? 'playing' : 'paused' });
  }
}
