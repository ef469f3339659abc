import { DiskFullError, type FileRequest } from '@lectern/offline/downloads';
import type { FromWorker, Task, ToWorker } from './messages';

type Watcher = Pick<FileRequest, 'signal' | 'onProgress'>;

const listeners = new Map<number, (message: FromWorker) => void>();
let worker: Worker | null = null;
let lastId = 0;

function startWorker(): Worker {
  // Metro finds this form of the call, and bundles the worker on its own.
  const started = new Worker(new URL('./worker', window.location.href));
  started.onmessage = ({ data }: MessageEvent<FromWorker>) => listeners.get(data.id)?.(data);
  started.onerror = () => {
    started.terminate();
    worker = null;
    for (const [id, listener] of listeners) {
      listener({ id, kind: 'failed', message: 'The file worker did not run.', diskFull: false });
    }
  };
  return started;
}

function post(message: ToWorker): void {
  (worker ??= startWorker()).postMessage(message);
}

/** Settles once the worker has closed the task's files, also after an abort. */
export async function askWorker(task: Task, watcher?: Watcher): Promise<string> {
  watcher?.signal.throwIfAborted();
  const id = (lastId += 1);
  const abort = (): void => post({ id, abort: true });
  watcher?.signal.addEventListener('abort', abort);
  try {
    return await new Promise((resolve, reject) => {
      listeners.set(id, (message) => {
        if (message.kind === 'progress') {
          watcher?.onProgress(message.receivedBytes, message.totalBytes);
        } else if (message.kind === 'done') {
          resolve(message.result);
        } else {
          reject(message.diskFull ? new DiskFullError() : new Error(message.message));
        }
      });
      post({ id, task });
    });
  } finally {
    listeners.delete(id);
    watcher?.signal.removeEventListener('abort', abort);
  }
}
