import { blocksOf, type DirectFile, withFile, type WorkerFileHandle, writeAt } from './direct-file';
import { openFolder, unlessMissing } from './folder';
import type { FromWorker, Task, ToWorker } from './messages';
import { RunningHash } from './running-hash';

const READ_BYTES = 256 * 1024;
const PROGRESS_MS = 50;
/** After a reload the hash catches up at this many times the pace of the download. */
const HASH_PACE = 4;

const aborts = new Map<number, AbortController>();
const hashes = new Map<string, RunningHash>();

function reply(message: FromWorker): void {
  self.postMessage(message);
}

/** Reads into one buffer where the browser can, since spent chunks are collected only lazily. */
async function* chunksOf(body: ReadableStream<Uint8Array>): AsyncGenerator<Uint8Array> {
  let read: () => Promise<ReadableStreamReadResult<Uint8Array>>;
  try {
    const reader = body.getReader({ mode: 'byob' });
    let buffer = new ArrayBuffer(READ_BYTES);
    read = async () => {
      const result = await reader.read(new Uint8Array(buffer));
      if (result.value) ({ buffer } = result.value);
      return result;
    };
  } catch {
    const reader = body.getReader();
    read = () => reader.read();
  }
  for (let result = await read(); !result.done; result = await read()) yield result.value;
}

async function storeBody(id: number, response: Response, file: DirectFile): Promise<void> {
  const length = response.headers.get('Content-Length');
  const totalBytes = length === null ? null : Number(length);
  let receivedBytes = 0;
  let reportedMs = -Infinity;
  for await (const chunk of response.body ? chunksOf(response.body) : []) {
    writeAt(file, chunk, receivedBytes);
    receivedBytes += chunk.length;
    if (performance.now() - reportedMs < PROGRESS_MS && receivedBytes !== totalBytes) continue;
    reportedMs = performance.now();
    reply({ id, kind: 'progress', receivedBytes, totalBytes });
  }
}

function append(source: DirectFile, target: DirectFile, hash: RunningHash): void {
  for (const block of blocksOf(source, 0, source.getSize())) {
    writeAt(target, block, target.getSize());
  }
  hash.advance(target, source.getSize() * HASH_PACE);
}

async function perform(id: number, task: Task, signal: AbortSignal): Promise<string | void> {
  const folder = await openFolder(task.storageKey);
  const handle = (name: string, create = false): Promise<WorkerFileHandle> =>
    folder.getFileHandle(name, { create }) as Promise<WorkerFileHandle>;
  const path = `${task.storageKey}/${task.name}`;
  const hash = hashes.get(path) ?? new RunningHash();
  // Only an append leaves what was hashed in place.
  hashes.delete(path);

  switch (task.kind) {
    case 'fetch': {
      const response = await fetch(task.url, { headers: task.headers, cache: 'no-store', signal });
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      return withFile(await handle(task.name, true), (file) => storeBody(id, response, file));
    }
    case 'append': {
      const [source, target] = await Promise.all([handle(task.source), handle(task.name, true)]);
      await withFile(source, (from) => withFile(target, (to) => append(from, to, hash)));
      hashes.set(path, hash);
      return;
    }
    case 'move': {
      const source = await handle(task.source);
      await folder.removeEntry(task.name).catch(unlessMissing);
      return source.move(folder, task.name);
    }
    case 'sha256':
      return withFile(await handle(task.name), (file) => hash.finish(file));
    case 'remove':
      return folder.removeEntry(task.name).catch(unlessMissing);
  }
}

self.onmessage = async ({ data }: MessageEvent<ToWorker>) => {
  const { id } = data;
  if ('abort' in data) return aborts.get(id)?.abort();
  const controller = new AbortController();
  aborts.set(id, controller);
  try {
    reply({ id, kind: 'done', result: (await perform(id, data.task, controller.signal)) ?? '' });
  } catch (error) {
    const diskFull = error instanceof DOMException && error.name === 'QuotaExceededError';
    reply({ id, kind: 'failed', message: String(error), diskFull });
  } finally {
    // Ends the request too, if it was the disk that failed.
    controller.abort();
    aborts.delete(id);
  }
};
