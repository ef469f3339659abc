import { SECOND } from '@lectern/domain';
import type { DownloadPorts, FileRequest, MediaFolder } from '@lectern/offline/downloads';
import { Directory, type DownloadTask, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const COPY_BLOCK_BYTES = 1024 * 1024;
/** iOS wakes the app for a finished request. This keeps it awake to store it and send the next. */
const WAKEFUL_MS = 3 * SECOND;

function letGo(task: DownloadTask): void {
  void task
    .acknowledgeBackgroundCompletionAsync()
    .catch(() => undefined)
    .finally(() => task.release());
}

async function download(file: File, request: FileRequest): Promise<void> {
  const { url, headers, signal, unattended } = request;
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    // A background session uses mobile data, and cannot be stopped while the app is suspended.
    sessionType: unattended ? 'background' : 'foreground',
    deferBackgroundSessionCompletion: unattended,
    onProgress: ({ bytesWritten, totalBytes }) =>
      request.onProgress(bytesWritten, totalBytes < 0 ? null : totalBytes),
  });
  let giveUp = (): void => undefined;
  try {
    await new Promise((resolve, reject) => {
      // On Android, a cancelled task may never settle.
      giveUp = () => reject(new Error('The request was aborted.'));
      signal.addEventListener('abort', giveUp);
      task.downloadAsync().then(resolve, reject);
    });
  } finally {
    signal.removeEventListener('abort', giveUp);
    if (unattended && Platform.OS === 'ios') setTimeout(() => letGo(task), WAKEFUL_MS);
    else task.release();
  }
}

async function append(source: File, target: File): Promise<void> {
  if (!target.exists) target.create();
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = target.open(FileMode.Append);
    try {
      const read = (): Promise<Uint8Array> => reader.readBytes(COPY_BLOCK_BYTES);
      for (let block = await read(); block.length > 0; block = await read()) {
        await writer.writeBytes(block);
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

/** `media` is kept out of cloud backups. Its path changes with app updates, so none is stored. */
function mediaFolder(storageKey: string): MediaFolder {
  const folder = (): Directory => new Directory(Paths.document, 'media', storageKey);
  const file = (name: string): File => new File(folder(), name);
  return {
    list: async () =>
      (folder().exists ? folder().list() : [])
        .filter((entry) => entry instanceof File)
        .map(({ name, size }) => ({ name, sizeBytes: size })),
    sizeOf: async (name) => (file(name).exists ? file(name).size : 0),
    // Null on iOS when the system will not say, whatever the type claims.
    freeBytes: async () => Paths.availableDiskSpace ?? null,
    async fetch(request) {
      folder().create({ intermediates: true, idempotent: true });
      await download(file(request.name), request);
    },
    append: (source, target) => append(file(source), file(target)),
    move: (source, target) => file(source).move(file(target), { overwrite: true }),
    sha256: (name) => file(name).digest('SHA-256'),
    async remove(name) {
      if (file(name).exists) file(name).delete();
    },
    open: async (name) => ({ uri: file(name).uri, close: () => undefined }),
  };
}

export const downloadPorts: DownloadPorts = {
  mediaFolder,
  backgroundTransfers: Platform.OS === 'ios' ? 'on-any-network' : 'while-running',
};
