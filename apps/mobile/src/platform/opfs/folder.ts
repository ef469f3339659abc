const opened = new Map<string, FileSystemDirectoryHandle>();

/** Each look-up is a round trip to the browser's own process, so the handle is kept. */
export async function openFolder(storageKey: string): Promise<FileSystemDirectoryHandle> {
  const known = opened.get(storageKey);
  if (known) return known;
  const root = await navigator.storage.getDirectory();
  const media = await root.getDirectoryHandle('media', { create: true });
  const folder = await media.getDirectoryHandle(storageKey, { create: true });
  opened.set(storageKey, folder);
  return folder;
}

/** For `catch`: swallows the error of a missing file, and no other. */
export function unlessMissing(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}
