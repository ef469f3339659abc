import type { DownloadPorts, MediaFolder, StoredFile } from '@lectern/offline/downloads';
import { openFolder, unlessMissing } from './opfs/folder';
import type { Task } from './opfs/messages';
import { fetchToFile, workOnFiles } from './opfs/worker-client';

async function change(task: Task): Promise<void> {
  await workOnFiles(task);
}

/** Videos live in the origin's private file system. The page reads it; workers write. */
function mediaFolder(storageKey: string): MediaFolder {
  async function read(name: string): Promise<File> {
    const folder = await openFolder(storageKey);
    return (await folder.getFileHandle(name)).getFile();
  }
  const sizeOf = async (name: string): Promise<number> =>
    (await read(name).catch(unlessMissing))?.size ?? 0;

  let askedToPersist = false;
  return {
    async list() {
      const files: Promise<StoredFile>[] = [];
      for await (const name of (await openFolder(storageKey)).keys()) {
        files.push(sizeOf(name).then((sizeBytes) => ({ name, sizeBytes })));
      }
      return Promise.all(files);
    },
    sizeOf,
    async freeBytes() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : Math.max(0, quota - usage);
    },
    async fetch({ url, headers, name, signal, onProgress }) {
      // Otherwise the browser may clear the videos when the disk runs low.
      if (!askedToPersist) navigator.storage.persist().catch(() => undefined);
      askedToPersist = true;
      await fetchToFile({ kind: 'fetch', storageKey, name, url, headers }, { signal, onProgress });
    },
    append: (source, name) => change({ kind: 'append', storageKey, name, source }),
    move: (source, name) => change({ kind: 'move', storageKey, name, source }),
    sha256: (name) => workOnFiles({ kind: 'sha256', storageKey, name }),
    remove: (name) => change({ kind: 'remove', storageKey, name }),
    async open(name) {
      const uri = URL.createObjectURL(await read(name));
      return { uri, close: () => URL.revokeObjectURL(uri) };
    },
  };
}

export const downloadPorts: DownloadPorts = { mediaFolder, backgroundTransfers: 'while-tab-open' };
