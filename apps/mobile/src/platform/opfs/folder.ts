export async function openFolder(storageKey: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  const media = await root.getDirectoryHandle('media', { create: true });
  return media.getDirectoryHandle(storageKey, { create: true });
}

/** For `catch`: swallows the error of a missing file, and no other. */
export function unlessMissing(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}
