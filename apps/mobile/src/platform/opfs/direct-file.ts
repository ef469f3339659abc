/** A worker's handle, which writes in place. `createWritable` would copy the whole file first. */
export interface DirectFile {
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  getSize(): number;
  close(): void;
}

/** The parts of a file handle that the page's own types leave out. */
export interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<DirectFile>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

const block = new Uint8Array(1024 * 1024);

export async function withFile<Result>(
  handle: WorkerFileHandle,
  work: (file: DirectFile) => Result | Promise<Result>,
): Promise<Result> {
  const file = await handle.createSyncAccessHandle();
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

/** Each block is valid only until the next is read. */
export function* blocksOf(file: DirectFile, from: number, to: number): Generator<Uint8Array> {
  for (let at = from; at < to;) {
    const length = file.read(block.subarray(0, Math.min(block.length, to - at)), { at });
    if (length === 0) throw new Error('A file ended early.');
    yield block.subarray(0, length);
    at += length;
  }
}

export function writeAt(file: DirectFile, bytes: Uint8Array, at: number): void {
  if (file.write(bytes, { at }) !== bytes.length) {
    throw new DOMException('Only part of a block was written.', 'QuotaExceededError');
  }
}
