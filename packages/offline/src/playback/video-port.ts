export interface VideoSource {
  uri: string;
  /** For the lock screen. */
  title: string;
  subtitle: string;
}

export interface Reading {
  positionSec: number;
  /** The speed in effect, which the system's own controls may have changed. */
  speed: number;
}

export type VideoEvent =
  /** Comes several times a second, with gaps in the background, and also while paused or loading. */
  | ({ kind: 'time' } & Reading)
  /** Enough is buffered to play. It recurs after each `waiting`. */
  | { kind: 'ready' }
  | { kind: 'waiting' }
  | { kind: 'playing' }
  /** By anyone: the app, the lock screen, unplugged headphones, a browser that bars autoplay. */
  | { kind: 'paused' }
  | { kind: 'ended' }
  | { kind: 'failed' };

/** A platform's video player. Events are about the source loaded last, and never arrive mid-call. */
export interface VideoPort {
  /** Opens a source, paused at `startSec`. The other calls may follow at once. */
  load(source: VideoSource, startSec: number): void;
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  /** Holds across sources, and never starts a paused video. */
  setSpeed(speed: number): void;
  read(): Reading;
  /** Returns the function that ends the subscription. */
  subscribe(listener: (event: VideoEvent) => void): () => void;
}
