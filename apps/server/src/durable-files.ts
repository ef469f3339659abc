import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** A copy mostly waits for the disk to flush, and those that wait together share a commit. */
export const COPIES_AT_ONCE = 8;

const PARTIAL = '.partial';

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flushToDisk(path: string): Promise<void> {
  await using handle = await open(path);
  await handle.sync();
}

/** Creates a folder and its parents so that they outlast a power cut. */
export async function makeFolder(folder: string): Promise<void> {
  const firstMade = await mkdir(folder, { recursive: true });
  if (!firstMade) return;
  for (let made = folder; made.length >= firstMade.length; made = dirname(made)) {
    await flushToDisk(dirname(made));
  }
}

/** A path for unfinished work, which `deletePartials` clears if its writer is killed. */
export async function newPartial(folder: string): Promise<string> {
  await makeFolder(folder);
  return join(folder, randomUUID() + PARTIAL);
}

/**
 * Writes a file whole or not at all, by default for its owner's eyes only. Its name is asked for
 * last, so it may depend on the bytes.
 */
export async function writeDurably(
  folder: string,
  source: ByteSource,
  name: () => string,
  mode = 0o600,
): Promise<void> {
  const partial = await newPartial(folder);
  try {
    await writeFile(partial, source, { flush: true, mode });
    await rename(partial, join(folder, name()));
    await flushToDisk(folder);
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
}

/** A folder that was never made counts as empty. */
export async function namesIn(folder: string): Promise<string[]> {
  try {
    return await readdir(folder);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return [];
    throw error;
  }
}

/** Deletes the folder's files that were last written before `beforeMs`. */
export async function deleteOlder(folder: string, beforeMs: number, suffix = ''): Promise<void> {
  for (const name of await namesIn(folder)) {
    if (!name.endsWith(suffix)) continue;
    const file = await stat(join(folder, name)).catch(() => undefined);
    if (file && file.mtimeMs < beforeMs) await rm(join(folder, name), { force: true });
  }
}

/** Deletes what killed writers left behind, judging them dead if silent since `beforeMs`. */
export function deletePartials(folder: string, beforeMs: number): Promise<void> {
  return deleteOlder(folder, beforeMs, PARTIAL);
}
