export interface StoredFile {
  name: string;
  sizeBytes: number;
}

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  /** A new file, which takes the answer's body. */
  name: string;
  /** The request may go on while the app is suspended, when nothing can watch the network type. */
  unattended: boolean;
  signal: AbortSignal;
  /** `totalBytes` is the length that the answer announced, or null if it gave none. */
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

/** A file that a video player can read until `close`. */
interface OpenFile {
  uri: string;
  close(): void;
}

/** Thrown by a folder that can tell a full disk from other faults. */
export class DiskFullError extends Error {
  constructor() {
    super('The disk is full.');
  }
}

/** One student's videos, by relative name. No method holds a whole file in memory. */
export interface MediaFolder {
  list(): Promise<StoredFile[]>;
  /** Zero for a file that does not exist. */
  sizeOf(name: string): Promise<number>;
  /** Null when the platform cannot tell. */
  freeBytes(): Promise<number | null>;
  /**
   * Stores a 2xx answer's body. Rejects on any other status, on a broken link and on abort;
   * the file is then missing or holds the start of the body.
   */
  fetch(request: FileRequest): Promise<void>;
  /** Copies `source` onto the end of `target`. If that fails, only a start of it was added. */
  append(source: string, target: string): Promise<void>;
  /** Renames `source`, replacing `target`. */
  move(source: string, target: string): Promise<void>;
  /** In lower-case hex. */
  sha256(name: string): Promise<string>;
  /** Does nothing for a file that does not exist. */
  remove(name: string): Promise<void>;
  open(name: string): Promise<OpenFile>;
}

/** What becomes of a transfer when the student leaves the app. */
export type BackgroundTransfers =
  /** It goes on for as long as the system lets the app run. */
  | 'while-running'
  /** The system carries it on, but on any network, so only if mobile data is allowed. */
  | 'on-any-network'
  /** It goes on for as long as the browser tab is open. */
  | 'while-tab-open';

export interface DownloadPorts {
  /** Touches no storage by itself. */
  mediaFolder(storageKey: string): MediaFolder;
  backgroundTransfers: BackgroundTransfers;
  /** Lowers the size of a range request, so that a test's tiny video comes in several. */
  largestPieceBytes?: number;
}
