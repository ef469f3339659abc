import { SECOND, type ClassOutline } from '@lectern/domain';
import { action, computed, makeObservable, observable, reaction } from 'mobx';
import type { Playback } from './playback';
import { VideoFeed, type FeedState, type Prepared } from './video-feed';
import type { Reading, VideoEvent, VideoPort } from './video-port';
import { WatchMeter } from './watch-meter';

const SAVE_EVERY_SEC = 10;
/** How long a picture may stand still. A second try waits longer, for a link that is only slow. */
export const STALL_MS = { first: 15 * SECOND, second: 45 * SECOND };
/** Playing this far proves a source good. */
const PROVEN_SEC = 3;
/** After a longer failure the class comes back paused, not aloud in a pocket. */
export const RESUME_WITHIN_MS = 120 * SECOND;

export type Phase = 'loading' | 'playing' | 'paused' | 'ended' | 'failed';

/** Drives one video through one class: play, pause, seek, credit, save and recover. */
export class Transport {
  positionSec: number;
  /** What the student asked for, which holds while the video loads or recovers. */
  wantsToPlay = true;
  readonly feed: VideoFeed;
  private ended = false;
  private waiting = true;
  private readonly meter: WatchMeter;
  private loadedAtSec = 0;
  /** Set for the first source only, when the video holds it already. */
  private preloadedAtSec?: number;
  private saved: { atMs: number; positionSec: number };
  private failedAtMs: number | null = null;
  private cancelStallTimer?: () => void;
  private readonly cleanUps: (() => void)[];

  constructor(
    private readonly playback: Playback,
    private readonly video: VideoPort,
    private readonly outline: () => ClassOutline,
    startSec: number,
    prepared: Prepared,
  ) {
    const { core, downloads, preferences } = playback;
    this.positionSec = this.withinClass(startSec);
    this.meter = new WatchMeter(() => this.now());
    this.saved = { atMs: this.now(), positionSec: this.positionSec };
    this.feed = new VideoFeed(core, downloads, outline().id, (uri) => this.load(uri));
    makeObservable<this, 'ended' | 'waiting' | 'load' | 'handle' | 'followFeed'>(this, {
      positionSec: observable,
      wantsToPlay: observable,
      ended: observable,
      waiting: observable,
      second: computed,
      phase: computed,
      play: action,
      pause: action,
      seekTo: action,
      seekBy: action,
      retry: action,
      save: action,
      load: action,
      handle: action,
      followFeed: action,
    });
    video.setSpeed(preferences.speed);
    this.cleanUps = [
      video.subscribe((event) => this.handle(event)),
      reaction(
        () => preferences.speed,
        (speed) => video.setSpeed(speed),
      ),
      reaction(
        () => this.feed.state,
        (state) => this.followFeed(state),
      ),
    ];
    this.preloadedAtSec = prepared.file?.atSec;
    void this.feed.open(prepared);
  }

  /** The position for a screen, which then redraws only once a second. */
  get second(): number {
    return Math.floor(this.positionSec);
  }

  get phase(): Phase {
    if (this.feed.state.kind === 'failed') return 'failed';
    if (this.ended) return 'ended';
    if (!this.wantsToPlay) return 'paused';
    return this.waiting ? 'loading' : 'playing';
  }

  play(): void {
    if (this.ended) this.seekTo(0);
    this.wantsToPlay = true;
    if (!this.loaded) return;
    this.feed.forgive();
    this.video.play();
    this.watchForStall();
  }

  pause(): void {
    this.wantsToPlay = false;
    this.watchForStall();
    if (this.loaded) this.video.pause();
    this.save();
    // A player that is buffering has already stopped, and will not say so again.
    if (this.waiting) this.meter.stop();
  }

  seekTo(positionSec: number): void {
    this.catchUp();
    this.ended = false;
    this.positionSec = this.withinClass(positionSec);
    this.meter.moveTo(this.positionSec);
    this.feed.forgive();
    if (this.loaded) this.video.seek(this.positionSec);
    this.watchForStall();
    this.playback.saver.note(this.outline(), this.positionSec);
    this.flush();
  }

  seekBy(seconds: number): void {
    this.catchUp();
    this.seekTo(this.positionSec + seconds);
  }

  /** After a failure: tries the stream again, or the downloaded copy. */
  retry(source: 'stream' | 'download'): void {
    this.wantsToPlay = true;
    this.failedAtMs = null;
    const { state } = this.feed;
    const wasLocal = state.kind === 'failed' && state.trouble.kind.startsWith('download');
    void (source === 'download' || wasLocal ? this.feed.open() : this.feed.stream());
  }

  /** Stores what has been watched, if anything has. */
  save(): void {
    this.catchUp();
    this.flush();
  }

  /** Saves and lets go of the video, which is never touched again. */
  close(): void {
    this.pause();
    for (const cleanUp of this.cleanUps) cleanUp();
    this.feed.close();
  }

  private get loaded(): boolean {
    return this.feed.state.kind === 'file' || this.feed.state.kind === 'stream';
  }

  private load(uri: string): void {
    if (this.now() - (this.failedAtMs ?? Infinity) > RESUME_WITHIN_MS) this.wantsToPlay = false;
    this.loadedAtSec = this.positionSec;
    this.meter.moveTo(this.positionSec);
    if (this.preloadedAtSec === undefined) {
      this.video.load(this.playback.sourceOf(this.outline(), uri), this.positionSec);
    } else if (this.preloadedAtSec !== this.positionSec) {
      this.video.seek(this.positionSec);
    }
    this.preloadedAtSec = undefined;
    if (this.wantsToPlay) this.video.play();
    this.watchForStall();
  }

  private followFeed({ kind }: FeedState): void {
    if (this.loaded) return;
    if (kind === 'failed') this.failedAtMs ??= this.now();
    this.waiting = true;
    this.meter.stop();
    this.watchForStall();
    // The abandoned source must not wake up and play uncounted.
    this.video.pause();
    this.flush();
  }

  private handle(event: VideoEvent): void {
    if (!this.loaded) return;
    switch (event.kind) {
      case 'time':
        this.measure(event);
        return this.saveIfDue();
      case 'ready':
        this.failedAtMs = null;
        return this.endWait();
      case 'waiting':
        this.catchUp();
        this.waiting = true;
        if (this.feed.linkExpired && !this.feed.renewed) this.feed.recover();
        return;
      case 'playing':
        this.wantsToPlay = true;
        this.ended = false;
        this.endWait();
        this.meter.start(this.playback.preferences.speed);
        this.catchUp();
        return this.watchForStall();
      case 'paused':
        this.save();
        this.meter.stop();
        this.wantsToPlay = false;
        return this.watchForStall();
      case 'ended':
        return this.finish();
      case 'failed':
        // A failed player may read as zero, so the last good reading stands.
        return this.feed.recover();
    }
  }

  private endWait(): void {
    if (this.waiting) this.meter.forfeit();
    this.waiting = false;
  }

  private finish(): void {
    this.catchUp();
    this.meter.stop();
    this.ended = true;
    this.positionSec = this.outline().durationSec;
    this.playback.saver.note(this.outline(), this.positionSec);
    // Android would otherwise play on after the next seek.
    this.pause();
  }

  private catchUp(): void {
    if (this.loaded) this.measure(this.video.read());
  }

  private measure(reading: Reading): void {
    const before = this.meter.positionSec;
    const stretch = this.meter.measure(reading);
    const moved = Math.abs(this.meter.positionSec - before);
    // A seek lands a little off its target, which is no reason to save.
    if (!stretch && moved <= 1) return;
    this.positionSec = this.withinClass(this.meter.positionSec);
    this.playback.saver.note(this.outline(), this.positionSec, stretch ?? undefined);
    this.ended = false;
    this.watchForStall();
    if (stretch && Math.abs(this.positionSec - this.loadedAtSec) > PROVEN_SEC) this.feed.forgive();
  }

  /** Runs on time updates, because Android stops JavaScript's timers in the background. */
  private saveIfDue(): void {
    const elapsedSec = Math.abs(this.now() - this.saved.atMs) / SECOND;
    const movedSec = Math.abs(this.positionSec - this.saved.positionSec);
    if (Math.max(elapsedSec, movedSec) >= SAVE_EVERY_SEC) this.flush();
  }

  private flush(): void {
    this.saved = { atMs: this.now(), positionSec: this.positionSec };
    void this.playback.saver.flush();
  }

  private watchForStall(): void {
    this.cancelStallTimer?.();
    if (!this.wantsToPlay || !this.loaded) return;
    const { clock } = this.playback.core.ports;
    const waitMs = this.feed.renewed ? STALL_MS.second : STALL_MS.first;
    this.cancelStallTimer = clock.after(waitMs, () => this.checkStall());
  }

  /** Silence alone is no stall: time updates may stop while the screen is locked. */
  private checkStall(): void {
    const before = this.positionSec;
    this.save();
    if (this.positionSec === before) this.feed.recover();
  }

  private withinClass(positionSec: number): number {
    return Math.min(Math.max(0, positionSec), this.outline().durationSec);
  }

  private now(): number {
    return this.playback.core.ports.clock.now();
  }
}
