import { SECOND, type VideoLink } from '@lectern/domain';
import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { Failure } from '../api/outcome';
import type { Core } from '../core';
import type { Downloads } from '../downloads';
import type { LoadedFile } from './standby';

/** A link this close to its expiry is not worth starting with. */
const LINK_MARGIN_MS = 30 * SECOND;
/** A server that comes back sends no signal, so a class that failed to open asks this often. */
const PROBE_MS = 10 * SECOND;

export type Trouble =
  /** No link could be had. */
  | Failure
  /** The same, while the download that would have played is past its date. */
  | { kind: 'download-expired' }
  /** The same, after the downloaded file would not play. */
  | { kind: 'download-broken' }
  /** The server answers, but the video does not arrive or does not play. */
  | { kind: 'stream-broken' };

export type FeedState =
  | { kind: 'opening' }
  | { kind: 'file' }
  | { kind: 'stream'; link: VideoLink }
  | { kind: 'failed'; trouble: Trouble };

/** What was made ready before the class was opened. */
export interface Prepared {
  /** Passed over if it has expired. */
  link?: VideoLink;
  file?: LoadedFile;
}

/** Finds the address that a class plays from, and another when that one stops working. */
export class VideoFeed {
  state: FeedState = { kind: 'opening' };
  /** Whether a new link was already tried for the present fault. */
  renewed = false;
  /** Counts searches, so that the answer to an abandoned one is dropped. */
  private search = 0;
  private cancelProbe?: () => void;
  private releaseFile?: () => void;
  private readonly stopWatching: () => void;

  constructor(
    private readonly core: Core,
    private readonly downloads: Downloads,
    private readonly classId: string,
    private readonly onAddress: (uri: string) => void,
  ) {
    makeObservable<this, 'show'>(this, { state: observableRef, show: action });
    this.stopWatching = reaction(
      () => core.device.network,
      (network) => network !== 'none' && this.state.kind === 'failed' && void this.open(),
    );
  }

  get linkExpired(): boolean {
    return this.state.kind === 'stream' && !this.isFresh(this.state.link);
  }

  /** Uses the downloaded file if there is one, and otherwise the stream. */
  async open({ link, file }: Prepared = {}): Promise<void> {
    this.show({ kind: 'opening' });
    this.renewed = false;
    const search = this.newSearch();
    if (file) return this.deliverFile(file);
    const local = await this.downloads.open(this.classId);
    if (local.kind === 'ready')
      return search === this.search ? this.deliverFile(local) : local.release();
    if (search !== this.search) return;
    if (link && this.isFresh(link)) return this.deliverLink(link);
    await this.stream(local.kind === 'expired' ? { kind: 'download-expired' } : undefined);
  }

  /** Asks for a new link. `instead` is the trouble to show if the server is out of reach. */
  stream(instead?: Trouble): Promise<void> {
    this.show({ kind: 'opening' });
    return this.fetchLink(instead);
  }

  /** The video failed or stalled. One new link is tried without a word; then the student is told. */
  recover(): void {
    if (this.state.kind === 'file') return void this.stream({ kind: 'download-broken' });
    if (this.state.kind !== 'stream') return;
    if (this.renewed) return this.show({ kind: 'failed', trouble: { kind: 'stream-broken' } });
    this.renewed = true;
    void this.stream();
  }

  /** The video works again or was asked for something else, so the next fault is a new one. */
  forgive(): void {
    this.renewed = false;
  }

  close(): void {
    this.stopWatching();
    this.newSearch();
    this.show({ kind: 'opening' });
    this.releaseFile?.();
  }

  private async fetchLink(instead?: Trouble): Promise<void> {
    const search = this.newSearch();
    const outcome = await this.core.api.call('videoLink', { params: { id: this.classId } });
    if (search !== this.search) return;
    if (outcome.kind === 'ok') return this.deliverLink(outcome.value);
    if (outcome.kind === 'refused') return this.show({ kind: 'failed', trouble: outcome });
    this.show({ kind: 'failed', trouble: instead ?? outcome });
    this.cancelProbe = this.core.ports.clock.after(PROBE_MS, () => void this.fetchLink(instead));
  }

  private newSearch(): number {
    this.cancelProbe?.();
    return (this.search += 1);
  }

  private isFresh(link: VideoLink): boolean {
    return Date.parse(link.expiresAt) - this.core.device.now() > LINK_MARGIN_MS;
  }

  private deliverFile({ uri, release }: Pick<LoadedFile, 'uri' | 'release'>): void {
    this.deliver({ kind: 'file' }, uri);
    this.releaseFile = release;
  }

  private deliverLink(link: VideoLink): void {
    this.deliver({ kind: 'stream', link }, this.core.api.resolve(link.url));
  }

  private deliver(state: FeedState, uri: string): void {
    this.show(state);
    this.onAddress(uri);
    this.releaseFile?.();
    this.releaseFile = undefined;
  }

  private show(state: FeedState): void {
    this.state = state;
  }
}
