import type { Reading, VideoEvent, VideoSource } from '@lectern/offline/playback';
import type * as Native from './video';

const FILL = { position: 'absolute', inset: '0', width: '100%', height: '100%' } as const;

const EVENTS = {
  canplay: 'ready',
  waiting: 'waiting',
  playing: 'playing',
  pause: 'paused',
  ended: 'ended',
  error: 'failed',
} as const;

/**
 * A plain video element. expo-video's web player starts playing on every load, reloads when its
 * view renders, reports a second error in a row to nobody and cannot tell of barred autoplay.
 */
class BrowserVideo implements Native.Video {
  readonly canFloat = document.pictureInPictureEnabled === true;
  private readonly element = document.createElement('video');
  readonly picture = <div style={FILL} ref={(host) => host?.append(this.element)} />;
  private listener?: (event: VideoEvent) => void;

  constructor() {
    const { element } = this;
    Object.assign(element.style, FILL);
    element.playsInline = true;
    element.preload = 'auto';
    // The app's own controls and captions stand for it.
    element.ariaHidden = 'true';
    element.addEventListener('timeupdate', () => this.listener?.({ kind: 'time', ...this.read() }));
    for (const [name, kind] of Object.entries(EVENTS)) {
      element.addEventListener(name, () => this.listener?.({ kind }));
    }
  }

  load({ uri, title, subtitle }: VideoSource, startSec: number): void {
    this.element.src = uri;
    this.element.currentTime = startSec;
    if (!('mediaSession' in navigator)) return;
    navigator.mediaSession.metadata = new MediaMetadata({ title, artist: subtitle });
  }

  play(): void {
    // Its other refusals are a pause, a new source or a failure, which have events of their own.
    this.element.play().catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') this.listener?.({ kind: 'paused' });
    });
  }

  pause(): void {
    this.element.pause();
  }

  seek(positionSec: number): void {
    this.element.currentTime = positionSec;
  }

  setSpeed(speed: number): void {
    // A new source goes back to the default rate.
    this.element.defaultPlaybackRate = speed;
    this.element.playbackRate = speed;
  }

  read(): Reading {
    return { positionSec: this.element.currentTime, speed: this.element.playbackRate };
  }

  subscribe(listener: (event: VideoEvent) => void): () => void {
    this.listener = listener;
    return () => (this.listener = undefined);
  }

  async float(): Promise<void> {
    await this.element.requestPictureInPicture();
  }

  release(): void {
    if (document.pictureInPictureElement === this.element) void document.exitPictureInPicture();
    if ('mediaSession' in navigator) navigator.mediaSession.metadata = null;
    // Without a load, the browser goes on fetching the old source.
    this.element.removeAttribute('src');
    this.element.load();
    this.element.remove();
  }
}

export const createVideo: typeof Native.createVideo = () => new BrowserVideo();
