import { SECOND } from '@lectern/domain';
import type { Core } from '../core';
import type { MediaStore } from './media-store';
import { Piece, type PieceEnd, type Source } from './piece';

/** Two pieces are unsaved at most, so an interruption costs no more than 8 MB. */
const LARGEST_PIECE_BYTES = 4_000_000;
const FIRST_PIECE_BYTES = 250_000;
/** iOS keeps nothing of a broken request, so on a slow link the pieces stay small. */
const QUICK_PIECE_MS = 3 * SECOND;
/** A piece is on the disk twice while it is appended, which must fit in the spare fifth. */
const FEWEST_PIECES = 5;

export interface TransferOrder {
  source: Source;
  name: string;
  signal: AbortSignal;
  unattended(): boolean;
  /** Counts what is saved and what has come of the requests under way. */
  onProgress(bytesDone: number): void;
}

/**
 * Fetches what a video's file still lacks, range by range. The file only ever holds a start of
 * the video, so its size is all that is needed to go on with any URL, even after a kill.
 */
export class Transfer {
  private readonly pieces: Piece[] = [];
  private readonly largestBytes: number;
  private pieceBytes: number;
  private savedBytes: number;

  constructor(
    private readonly core: Pick<Core, 'ports' | 'device'>,
    private readonly media: MediaStore,
    private readonly order: TransferOrder,
  ) {
    this.largestBytes = Math.min(
      core.ports.largestPieceBytes ?? LARGEST_PIECE_BYTES,
      Math.max(FIRST_PIECE_BYTES, Math.floor(order.source.sizeBytes / FEWEST_PIECES)),
    );
    this.pieceBytes = Math.min(FIRST_PIECE_BYTES, this.largestBytes);
    this.savedBytes = media.sizeOf(order.name);
  }

  async run(): Promise<Exclude<PieceEnd, 'whole'>> {
    const { signal, source, name } = this.order;
    const abortAll = (): void => this.pieces.forEach((piece) => piece.abort());
    signal.addEventListener('abort', abortAll);
    try {
      while (this.savedBytes < source.sizeBytes) {
        const end = await this.saveNextPiece();
        if (end !== 'complete' && end !== 'whole') return end;
      }
      return 'complete';
    } finally {
      signal.removeEventListener('abort', abortAll);
      abortAll();
      for (const piece of this.pieces) {
        await piece.ended;
        await this.media.folder.remove(piece.name);
      }
      await this.media.measure(name);
    }
  }

  private async saveNextPiece(): Promise<PieceEnd> {
    const { clock } = this.core.ports;
    const startMs = clock.now();
    if (this.pieces.length === 0) await this.request(this.savedBytes);
    const [piece] = this.pieces;
    if (!piece) return 'broken';

    // The next request overlaps this one's second half, so that the link never idles.
    await piece.halfway;
    const { from, length } = piece.order;
    if (piece.inRange && piece.receivedBytes * 2 >= length) await this.request(from + length);

    const end = await piece.ended;
    await this.store(piece, end);
    const factor = clock.now() - startMs < QUICK_PIECE_MS ? 2 : 1 / 2;
    const wanted = Math.max(FIRST_PIECE_BYTES, Math.floor(this.pieceBytes * factor));
    this.pieceBytes = Math.min(wanted, this.largestBytes);
    return end;
  }

  private async request(from: number): Promise<void> {
    const { source, signal } = this.order;
    const { device } = this.core;
    // In the background, a change of network may go unannounced. Learning of one aborts.
    if (!device.foreground) await device.readNetwork();
    if (signal.aborted || from >= source.sizeBytes) return;
    this.pieces.push(
      new Piece(this.core, this.media.folder, {
        source,
        from,
        length: Math.min(this.pieceBytes, source.sizeBytes - from),
        unattended: this.order.unattended(),
        onProgress: () => this.reportProgress(),
      }),
    );
  }

  private async store(piece: Piece, end: PieceEnd): Promise<void> {
    const { folder } = this.media;
    const { name } = this.order;
    const partial = end === 'broken' && piece.inRange && (await folder.sizeOf(piece.name)) > 0;
    if (end !== 'complete' && end !== 'whole' && !partial) return;

    if (end === 'whole' || piece.order.from === 0) await folder.move(piece.name, name);
    else await folder.append(piece.name, name);
    [this.savedBytes] = await Promise.all([this.media.measure(name), folder.remove(piece.name)]);
    this.pieces.shift();
    this.reportProgress();
    if (end === 'complete' && this.savedBytes !== piece.order.from + piece.order.length) {
      // The system has cleared the file meanwhile, so what it holds now is no start of the video.
      await this.media.remove(name);
      throw new Error('A video changed on the disk while it was being downloaded.');
    }
  }

  private reportProgress(): void {
    const { source } = this.order;
    let bytesDone = this.savedBytes;
    for (const { inRange, receivedBytes } of this.pieces) {
      // An answer that ignores `Range` starts again from the first byte.
      bytesDone = inRange ? bytesDone + receivedBytes : Math.max(bytesDone, receivedBytes);
    }
    this.order.onProgress(Math.min(bytesDone, source.sizeBytes));
  }
}
