import { DiskFullError, type FileRequest } from '@lectern/offline/downloads';
import type { FromWorker, Task, ToWorker } from './messages';

type Watcher = Pick<FileRequest, 'signal' | 'onProgress'>;

/** A browser collects spent responses only after some 40 MB, or when their worker ends. */
const REQUESTS_PER_WORKER = 16;

class FileWorker {
  tasksTaken = 0;
  /** It takes no more tasks, and ends with the last that it has. */
  retired = false;
  private readonly listeners = new Map<number, (message: FromWorker) => void>();
  // Metro finds this form of the call, and bundles the worker on its own.
  private readonly worker = new Worker(new URL('./worker', window.location.href));

  constructor() {
    const { worker, listeners } = this;
    worker.onmessage = ({ data }: MessageEvent<FromWorker>) => listeners.get(data.id)?.(data);
    worker.onerror = () => {
      this.retired = true;
      for (const [id, listener] of listeners) {
        listener({ id, kind: 'failed', message: 'The file worker did not run.', diskFull: false });
      }
    };
  }

  /** Settles once the worker has closed the task's files, also after an abort. */
  async ask(task: Task, watcher?: Watcher): Promise<string> {
    const id = (this.tasksTaken += 1);
    const abort = (): void => this.post({ id, abort: true });
    watcher?.signal.addEventListener('abort', abort);
    try {
      return await new Promise((resolve, reject) => {
        this.listeners.set(id, (message) => {
          if (message.kind === 'progress') {
            watcher?.onProgress(message.receivedBytes, message.totalBytes);
          } else if (message.kind === 'done') {
            resolve(message.result);
          } else {
            reject(message.diskFull ? new DiskFullError() : new Error(message.message));
          }
        });
        this.post({ id, task });
      });
    } finally {
      watcher?.signal.removeEventListener('abort', abort);
      this.listeners.delete(id);
      if (this.retired && this.listeners.size === 0) this.worker.terminate();
    }
  }

  private post(message: ToWorker): void {
    this.worker.postMessage(message);
  }
}

// Requests have a worker of their own, so that hashing never holds up the link.
let fetcher: FileWorker | undefined;
let filer: FileWorker | undefined;

function usable(worker: FileWorker | undefined): FileWorker {
  return worker && !worker.retired ? worker : new FileWorker();
}

export async function workOnFiles(task: Task): Promise<string> {
  filer = usable(filer);
  return filer.ask(task);
}

export async function fetchToFile(task: Task, watcher: Watcher): Promise<void> {
  watcher.signal.throwIfAborted();
  const worker = usable(fetcher);
  const fetched = worker.ask(task, watcher);
  worker.retired = worker.tasksTaken >= REQUESTS_PER_WORKER;
  // A worker takes a moment to start, so those needed next start now.
  fetcher = usable(worker);
  filer = usable(filer);
  await fetched;
}
