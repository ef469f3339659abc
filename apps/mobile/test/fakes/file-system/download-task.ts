import { appendFileSync, writeFileSync } from 'node:fs';
import { type ClientRequest, get, type IncomingMessage } from 'node:http';
import { Platform } from 'react-native';
import { disk, pathOf } from './disk';

type Listener = (progress: { bytesWritten: number; totalBytes: number }) => void;

/**
 * Follows FileSystemDownloadTask.swift and FileSystemDownloadTask.kt. It has no `resume`:
 * on iOS that ignores a new URL and is lost in a kill, so the adapter must do without it.
 */
export class FileSystemDownloadTask {
  private readonly listeners = new Set<Listener>();
  private request?: ClientRequest;
  private cancelled = false;
  private reading = false;

  constructor() {
    disk.inUse.add(this);
  }

  addListener(_event: 'progress', listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  start(url: string, to: { uri: string }, options: (typeof disk.downloads)[number]) {
    disk.downloads.push(options);
    return new Promise<string>((resolve, reject) => {
      const fail = (error: Error): void => {
        // Android leaves its copy loop on a cancel without settling the promise.
        if (!(Platform.OS === 'android' && this.cancelled && this.reading)) reject(error);
      };
      this.request = get(url, { headers: options.headers, agent: false }, (response) => {
        this.store(response, pathOf(to)).then(() => resolve(to.uri), fail);
      }).on('error', fail);
    });
  }

  cancel(): void {
    this.cancelled = true;
    this.request?.destroy(new Error('Download was cancelled'));
  }

  async acknowledgeBackgroundCompletionAsync(): Promise<void> {}

  release(): void {
    disk.inUse.delete(this);
    this.request?.destroy();
  }

  private async store(response: IncomingMessage, path: string): Promise<void> {
    const android = Platform.OS === 'android';
    const refusal = new Error(`Unable to download a file: HTTP ${response.statusCode}`);
    const successful = (response.statusCode ?? 0) < 300;
    // Android looks at the status first, and writes straight to the destination.
    if (android && !successful) throw refusal;
    if (android) writeFileSync(path, '');

    const totalBytes = Number(response.headers['content-length'] ?? -1);
    const chunks: Buffer[] = [];
    let bytesWritten = 0;
    this.reading = true;
    for await (const chunk of response) {
      if (android) appendFileSync(path, chunk);
      else chunks.push(chunk);
      bytesWritten += chunk.length;
      for (const listener of this.listeners) listener({ bytesWritten, totalBytes });
    }
    // iOS reports the progress of any body, and hands over only a finished, successful one.
    if (!successful) throw refusal;
    if (!android) writeFileSync(path, Buffer.concat(chunks));
  }
}
