import { SECOND } from '@lectern/domain';
import type { Core } from '../core';
import { DiskFullError, type MediaFolder } from './ports';

/** A request is given up after this long without a byte. */
export const STALL_MS = 20 * SECOND;

export interface Source {
  url: string;
  sha256: string;
  sizeBytes: number;
}

export interface PieceOrder {
  source: Source;
  from: number;
  length: number;
  unattended: boolean;
  onProgress(): void;
}

export type PieceEnd =
  /** The range that was asked for. */
  | 'complete'
  /** The whole video: the server ignored `Range`. */
  | 'whole'
  /** Something else answered, such as a captive portal. */
  | 'foreign'
  | 'broken'
  | 'disk-full';

/**
 * One range request, stored in a file of its own. Phones do not report an answer's status or
 * headers, so it is judged by its length; the video's hash has the last word.
 */
export class Piece {
  readonly name: string;
  readonly ended: Promise<PieceEnd>;
  /** Settles when half of the range has come, or the request has ended. */
  readonly halfway: Promise<unknown>;
  receivedBytes = 0;
  /** The answer announced the length of the range, so even a part of it is worth keeping. */
  inRange = false;
  private foreign = false;
  private over = false;
  private reachHalfway = (): void => undefined;
  private stopTimer = (): void => undefined;
  private readonly controller = new AbortController();

  constructor(
    private readonly core: Pick<Core, 'ports' | 'device'>,
    private readonly folder: MediaFolder,
    readonly order: PieceOrder,
  ) {
    // Never reused: a cancelled native task may still write to its file.
    this.name = `${core.ports.randomId()}.piece`;
    const half = new Promise<void>((resolve) => (this.reachHalfway = resolve));
    this.ended = this.run();
    this.halfway = Promise.race([half, this.ended]);
  }

  abort(): void {
    this.controller.abort();
  }

  private async run(): Promise<PieceEnd> {
    const { source, from, length, unattended } = this.order;
    this.watchForStall();
    try {
      await this.folder.fetch({
        url: source.url,
        headers: { Range: `bytes=${from}-${from + length - 1}`, 'If-Range': `"${source.sha256}"` },
        name: this.name,
        unattended,
        signal: this.controller.signal,
        onProgress: (received, total) => this.advance(received, total),
      });
      const sizeBytes = await this.folder.sizeOf(this.name);
      if (this.foreign) return 'foreign';
      if (sizeBytes === source.sizeBytes) return 'whole';
      return sizeBytes === length ? 'complete' : 'broken';
    } catch (error) {
      if (error instanceof DiskFullError) return 'disk-full';
      return this.foreign ? 'foreign' : 'broken';
    } finally {
      this.over = true;
      this.stopTimer();
    }
  }

  private advance(receivedBytes: number, totalBytes: number | null): void {
    if (this.over || this.foreign) return;
    const { source, length } = this.order;
    const expected = [null, length, source.sizeBytes].includes(totalBytes);
    this.foreign = !expected || receivedBytes > source.sizeBytes;
    this.inRange = totalBytes === length && !this.foreign;
    if (this.foreign) return this.abort();

    this.receivedBytes = receivedBytes;
    this.watchForStall();
    if (this.inRange && receivedBytes * 2 >= length) this.reachHalfway();
    this.order.onProgress();
  }

  private watchForStall(): void {
    const { ports, device } = this.core;
    this.stopTimer();
    this.stopTimer = ports.clock.after(STALL_MS, () => {
      // A suspended app hears of no progress, though the system carries the request on.
      if (this.order.unattended && !device.foreground) this.watchForStall();
      else this.abort();
    });
  }
}
