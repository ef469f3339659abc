import { Component } from 'react';
import { Platform, View } from 'react-native';

type Source = { uri: string; useCaching?: boolean; metadata?: object } | null;
type Status = 'idle' | 'loading' | 'readyToPlay' | 'error';

const IOS = Platform.OS === 'ios';

/** Every player made so far, oldest first. */
export const players: FakePlayer[] = [];
/** What becomes of the next sources: they load, wait for `becomeReady`, or fail. */
export const loading = { outcome: 'ready' as 'ready' | 'held' | 'error' };

/** expo-video's player, with the differences between its Swift and its Kotlin. */
export class FakePlayer {
  preservesPitch = IOS;
  staysActiveInBackground = false;
  showNowPlayingNotification = false;
  keepScreenOnWhilePlaying = true;
  status: Status = 'idle';
  playing = false;
  /** For tests. Reading it is allowed after `release`. */
  readonly log = { sources: [] as Source[], seeks: [] as number[], released: false };
  private readonly listeners = new Map<string, ((payload: object) => void)[]>();
  private position = 0;
  /** iOS reads as zero until a seek made while loading has landed. */
  private pendingSeek: number | null = null;
  private rate = 1;
  private interval = 0;
  private playWhenReady = false;

  constructor() {
    // ExoPlayer prepares its empty playlist, which ends at once.
    if (!IOS) this.emit('playToEnd');
  }

  get currentTime() {
    this.use();
    return this.position;
  }

  set currentTime(seconds: number) {
    this.use();
    this.log.seeks.push(seconds);
    if (IOS && this.status === 'loading') this.pendingSeek = seconds;
    else this.position = seconds;
    if (!IOS && this.status === 'idle' && this.log.sources.length > 0) this.becomeReady();
  }

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.use();
    this.rate = rate;
    if (IOS) this.play();
  }

  set timeUpdateEventInterval(seconds: number) {
    this.interval = seconds;
    if (!IOS) this.tick();
  }

  addListener(name: string, listener: (payload: object) => void) {
    this.listeners.set(name, [...(this.listeners.get(name) ?? []), listener]);
    return { remove: () => this.listeners.delete(name) };
  }

  /** Resolves whether or not the source will play, and forgets any earlier seek. */
  async replaceAsync(source: Source) {
    this.use();
    await Promise.resolve();
    this.log.sources.push(source);
    this.position = 0;
    this.pendingSeek = null;
    this.setStatus('loading');
    if (!IOS) this.tick();
    const { outcome } = loading;
    setImmediate(() => {
      if (outcome === 'ready' || (outcome === 'error' && IOS)) this.emit('sourceLoad');
      if (outcome === 'ready') this.becomeReady();
      if (outcome === 'error') this.fail();
    });
  }

  play() {
    this.use();
    this.playWhenReady = true;
    this.follow();
  }

  pause() {
    this.use();
    this.playWhenReady = false;
    this.follow();
  }

  release() {
    this.log.released = true;
  }

  // The rest is for tests to steer the player with.

  becomeReady() {
    this.position = this.pendingSeek ?? this.position;
    this.pendingSeek = null;
    this.setStatus('readyToPlay');
  }

  starve() {
    this.setStatus('loading');
  }

  fail() {
    if (IOS) this.position = 0;
    this.setStatus('error');
  }

  /** Plays on for so many seconds of real time, with no time update. */
  advance(seconds: number) {
    if (this.playing) this.position += seconds * this.rate;
  }

  /** A time update. Android sends them also while paused or loading. */
  tick() {
    if (this.interval > 0) this.emit('timeUpdate', { currentTime: this.position });
  }

  end() {
    if (IOS) this.playWhenReady = false;
    this.emit('playToEnd');
    this.setStatus(IOS ? 'readyToPlay' : 'idle');
  }

  private setStatus(status: Status) {
    if (status !== this.status) this.emit('statusChange', { status, oldStatus: this.status });
    this.status = status;
    this.follow();
  }

  private follow() {
    const isPlaying = this.playWhenReady && this.status === 'readyToPlay';
    if (isPlaying !== this.playing) this.emit('playingChange', { isPlaying });
    this.playing = isPlaying;
  }

  private emit(name: string, payload: object = {}) {
    void Promise.resolve().then(() => {
      if (!this.log.released) this.listeners.get(name)?.forEach((listener) => listener(payload));
    });
  }

  private use() {
    if (this.log.released) throw new Error('Cannot use a shared object that was already released');
  }
}

export function createVideoPlayer(): FakePlayer {
  const player = new FakePlayer();
  players.push(player);
  return player;
}

export const isPictureInPictureSupported = () => true;
export const enterPictureInPicture = jest.fn();

export class VideoView extends Component<{ allowsPictureInPicture?: boolean }> {
  async startPictureInPicture() {
    if (!this.props.allowsPictureInPicture) throw new Error('Picture in picture is not allowed');
    enterPictureInPicture();
  }

  override render() {
    return <View testID="video-view" {...this.props} />;
  }
}
