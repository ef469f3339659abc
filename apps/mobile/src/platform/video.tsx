import type { Reading, VideoEvent, VideoPort, VideoSource } from '@lectern/offline/playback';
import {
  createVideoPlayer,
  isPictureInPictureSupported,
  VideoView,
  type VideoPlayerStatus,
} from 'expo-video';
import { createRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const TICK_SEC = 0.25;

export interface Video extends VideoPort {
  /** The picture. It fills its parent. */
  readonly picture: ReactElement;
  /** Whether the device has picture in picture. */
  readonly canFloat: boolean;
  float(): Promise<void>;
  /** Frees the player. No call may follow. */
  release(): void;
}

class ExpoVideo implements Video {
  readonly canFloat = isPictureInPictureSupported();
  private readonly player = createVideoPlayer(null);
  private readonly view = createRef<VideoView>();
  readonly picture = (
    <VideoView
      ref={this.view}
      player={this.player}
      nativeControls={false}
      contentFit="contain"
      allowsPictureInPicture
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );

  private listener?: (event: VideoEvent) => void;
  private source: VideoSource | null = null;
  /** Until the source is in place, events concern the one before it, and calls would be lost. */
  private inPlace = false;
  private startSec = 0;
  private speed = 1;
  private shouldPlay = false;
  private status: VideoPlayerStatus = 'idle';

  constructor() {
    const { player } = this;
    // Android starts with this off, whatever the types say.
    player.preservesPitch = true;
    player.timeUpdateEventInterval = TICK_SEC;
    player.addListener('timeUpdate', ({ currentTime }) =>
      this.emit({ kind: 'time', positionSec: currentTime, speed: this.speed }),
    );
    player.addListener('statusChange', ({ status }) => this.followStatus(status));
    player.addListener('playingChange', ({ isPlaying }) => this.followPlaying(isPlaying));
    player.addListener('playToEnd', () => this.emit({ kind: 'ended' }));
  }

  load(source: VideoSource, startSec: number): void {
    this.pause();
    this.source = source;
    this.inPlace = false;
    this.startSec = startSec;
    const { uri, title, subtitle } = source;
    // No `useCaching`: its key is the whole signed address, so nothing would ever be found again.
    this.player.replaceAsync({ uri, metadata: { title, artist: subtitle } }).then(
      () => this.source === source && this.begin(),
      () => this.source === source && this.listener?.({ kind: 'failed' }),
    );
  }

  play(): void {
    this.shouldPlay = true;
    if (!this.inPlace) return;
    this.claimAudio();
    this.player.playbackRate = this.speed;
    this.player.play();
  }

  pause(): void {
    this.shouldPlay = false;
    this.player.pause();
  }

  seek(positionSec: number): void {
    if (this.inPlace) this.player.currentTime = positionSec;
    else this.startSec = positionSec;
  }

  /** A speed set on iOS starts a paused player, so it waits for the next play. */
  setSpeed(speed: number): void {
    this.speed = speed;
    if (this.inPlace && this.shouldPlay) this.player.playbackRate = speed;
  }

  read(): Reading {
    return {
      positionSec: this.inPlace ? this.player.currentTime : this.startSec,
      speed: this.speed,
    };
  }

  subscribe(listener: (event: VideoEvent) => void): () => void {
    this.listener = listener;
    return () => (this.listener = undefined);
  }

  async float(): Promise<void> {
    await this.view.current?.startPictureInPicture();
  }

  release(): void {
    this.source = null;
    this.inPlace = false;
    this.player.release();
  }

  /** Left until the first play, so that a video on standby disturbs no other app's sound. */
  private claimAudio(): void {
    const { player } = this;
    if (player.staysActiveInBackground) return;
    player.audioMixingMode = 'doNotMix';
    player.staysActiveInBackground = true;
    player.showNowPlayingNotification = true;
  }

  /** The one seek of a load. A replaced source may still have failed, which only status tells. */
  private begin(): void {
    this.inPlace = true;
    this.player.currentTime = this.startSec;
    if (this.shouldPlay) this.play();
    this.followStatus(this.player.status);
  }

  private followStatus(status: VideoPlayerStatus): void {
    this.status = status;
    if (status === 'readyToPlay') this.emit({ kind: 'ready' });
    if (status === 'loading') this.emit({ kind: 'waiting' });
    if (status === 'error') this.emit({ kind: 'failed' });
  }

  private followPlaying(isPlaying: boolean): void {
    // Both phones also stop "playing" to buffer, and say so in the status first.
    if (!this.inPlace || (!isPlaying && this.status === 'loading')) return;
    this.shouldPlay = isPlaying;
    // The lock screen's play button goes past `play`.
    if (isPlaying && this.player.playbackRate !== this.speed) this.setSpeed(this.speed);
    this.emit({ kind: isPlaying ? 'playing' : 'paused' });
  }

  private emit(event: VideoEvent): void {
    if (this.inPlace) this.listener?.(event);
  }
}

export function createVideo(): Video {
  return new ExpoVideo();
}
