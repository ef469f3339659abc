import { createHash } from 'node:crypto';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import {
  DiskFullError,
  type DownloadPorts,
  type FileRequest,
  type MediaFolder,
} from '../../src/downloads';
import type { Life } from './life';
import type { PhoneHardware } from './phone-hardware';

/** What can happen to one range request. Offsets count from the start of its body. */
export type TransferFault =
  | { kind: 'none' }
  /** The link breaks. */
  | { kind: 'cut'; afterBytes: number }
  /** The body ends early, with no error. */
  | { kind: 'short'; afterBytes: number }
  /** Nothing more comes until the request is aborted. */
  | { kind: 'stall'; afterBytes: number }
  | { kind: 'corrupt'; atByte: number }
  /** A captive portal answers 200 with its own page. */
  | { kind: 'portal-page' }
  /** `Range` is lost on the way, so the whole video comes. */
  | { kind: 'ignore-range'; cutAfterBytes?: number };

export interface SentTransfer {
  /** The first and last byte asked for. */
  from: number;
  to: number;
  sha256: string;
  network: string;
  unattended: boolean;
  /** How much of a body has reached the phone. */
  receivedBytes: number;
}

const PORTAL_PAGE = Buffer.from('<html><body>Welcome aboard</body></html>');
const URI_PREFIX = 'file:///media/';

function fetchBody(url: string, headers: Record<string, string>): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    get(url, { headers }, (response) => {
      const { statusCode = 0 } = response;
      buffer(response).then(
        (body) => (statusCode < 300 ? resolve(body) : reject(new Error(`HTTP ${statusCode}`))),
        reject,
      );
    }).on('error', reject);
  });
}

function aborted(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    if (signal.aborted) reject(new Error('Aborted'));
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

function bytesLetThrough(fault: TransferFault): number {
  if ('afterBytes' in fault) return fault.afterBytes;
  return (fault.kind === 'ignore-range' ? fault.cutAfterBytes : undefined) ?? Infinity;
}

/** A phone's media folders, in memory, with transfers from the real server. */
export class DownloadFakes {
  /** By `<storageKey>/<name>`. */
  readonly files = new Map<string, Buffer>();
  capacityBytes = Infinity;
  /** False is iOS, which keeps nothing of a broken request. True is Android and the web. */
  keepsPartialBodies = true;
  /** Read at launch. */
  largestPieceBytes: number | undefined;
  /** Decides the fate of each range request. It may wait, which holds the request back. */
  fault: (transfer: SentTransfer) => TransferFault | Promise<TransferFault> = () => ({
    kind: 'none',
  });
  /** Every range request tried so far, whatever became of it. */
  readonly transfers: SentTransfer[] = [];
  /** Requests that the server is working on right now. */
  readonly onTheWire = new Set<Promise<unknown>>();

  constructor(readonly hardware: PhoneHardware) {}

  get usedBytes(): number {
    return [...this.files.values()].reduce((total, file) => total + file.length, 0);
  }

  get fetchedBytes(): number {
    return this.transfers.reduce((total, { receivedBytes }) => total + receivedBytes, 0);
  }

  /** The file behind a URI that `downloads.open` gave. */
  read(uri: string): Buffer | undefined {
    return this.files.get(uri.slice(URI_PREFIX.length));
  }

  ports(life: Life): DownloadPorts {
    return {
      mediaFolder: (storageKey) => this.folder(`${storageKey}/`, life),
      backgroundTransfers: 'while-running',
      largestPieceBytes: this.largestPieceBytes,
    };
  }

  private folder(prefix: string, life: Life): MediaFolder {
    const { files } = this;
    const existing = (name: string): Buffer => {
      const file = files.get(prefix + name);
      if (!file) throw new Error(`No such file: ${name}`);
      return file;
    };
    return {
      list: () =>
        life.guard(() =>
          [...files]
            .filter(([path]) => path.startsWith(prefix))
            .map(([path, file]) => ({ name: path.slice(prefix.length), sizeBytes: file.length })),
        ),
      sizeOf: (name) => life.guard(() => files.get(prefix + name)?.length ?? 0),
      freeBytes: () => life.guard(() => Math.max(0, this.capacityBytes - this.usedBytes)),
      fetch: (request) => life.guard(() => this.carry(prefix + request.name, request, life)),
      append: (source, target) => life.guard(() => this.add(prefix + target, existing(source))),
      move: (source, target) =>
        life.guard(() => {
          files.set(prefix + target, existing(source));
          files.delete(prefix + source);
        }),
      sha256: (name) => life.guard(() => createHash('sha256').update(existing(name)).digest('hex')),
      remove: (name) => life.guard(() => void files.delete(prefix + name)),
      open: (name) =>
        life.guard(() => ({ uri: URI_PREFIX + prefix + name, close: () => undefined })),
    };
  }

  /** Like a real disk, it takes what fits before it fails. */
  private add(path: string, bytes: Buffer): void {
    const fitting = bytes.subarray(0, Math.max(0, this.capacityBytes - this.usedBytes));
    this.files.set(path, Buffer.concat([this.files.get(path) ?? Buffer.alloc(0), fitting]));
    if (fitting.length < bytes.length) throw new DiskFullError();
  }

  private async carry(path: string, request: FileRequest, life: Life): Promise<void> {
    const { link } = this.hardware;
    const { headers, signal, unattended } = request;
    const [from = 0, to = 0] = headers.Range?.match(/\d+/g)?.map(Number) ?? [];
    const sha256 = headers['If-Range']?.replaceAll('"', '') ?? '';
    const sent = { from, to, sha256, network: link.network, unattended, receivedBytes: 0 };
    this.transfers.push(sent);
    if (link.network === 'none') throw new Error('Network Error');

    const fault = await Promise.race([aborted(signal), this.fault(sent)]);
    if (!life.alive) return;
    const body = await this.answer(request, fault);
    if (!life.alive) return;
    // A change of network breaks the connection.
    if (signal.aborted || link.network !== sent.network) throw new Error('Network Error');

    const received = body.subarray(0, bytesLetThrough(fault));
    const broken = received.length < body.length && fault.kind !== 'short';
    sent.receivedBytes = received.length;
    if (!broken || this.keepsPartialBodies) this.add(path, received);
    request.onProgress(received.length, body.length);
    if (broken && fault.kind === 'stall') await aborted(signal);
    if (broken) throw new Error('Network Error');
  }

  private async answer({ url, headers }: FileRequest, fault: TransferFault): Promise<Buffer> {
    if (fault.kind === 'portal-page') return PORTAL_PAGE;
    const answer = fetchBody(url, fault.kind === 'ignore-range' ? {} : headers);
    this.onTheWire.add(answer);
    const body = await answer.finally(() => this.onTheWire.delete(answer));
    if (fault.kind === 'corrupt') {
      const at = fault.atByte % body.length;
      body.writeUInt8(body.readUInt8(at) ^ 0xff, at);
    }
    return body;
  }
}
