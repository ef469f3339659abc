/** What the page asks of the worker. `name` is the file that is written or read. */
export type Task = { storageKey: string; name: string } & (
  | { kind: 'fetch'; url: string; headers: Record<string, string> }
  | { kind: 'append' | 'move'; source: string }
  | { kind: 'sha256' | 'remove' }
);

export type ToWorker = { id: number } & ({ task: Task } | { abort: true });

export type FromWorker = { id: number } & (
  | { kind: 'progress'; receivedBytes: number; totalBytes: number | null }
  /** `result` is the hash for `sha256`, and otherwise empty. */
  | { kind: 'done'; result: string }
  | { kind: 'failed'; message: string; diskFull: boolean }
);
