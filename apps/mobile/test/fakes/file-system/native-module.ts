import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { CONTAINER, disk, pathOf } from './disk';
import { FileSystemDownloadTask } from './download-task';
import { FileSystemUploadTask } from './upload-task';

type Relocation = { overwrite?: boolean };

class Entry {
  constructor(public uri: string) {}

  validatePath(): void {}

  get exists(): boolean {
    return fs.existsSync(pathOf(this));
  }

  /** Throws for an entry that does not exist. */
  delete(): void {
    fs.rmSync(pathOf(this), { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('The folder already exists.');
    fs.mkdirSync(pathOf(this), { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(pathOf(this), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: `${this.uri.replace(/\/$/, '')}/${entry.name}`,
    }));
  }
}

class FileSystemFile extends Entry {
  get size(): number {
    return this.exists ? fs.statSync(pathOf(this)).size : 0;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    if (intermediates) fs.mkdirSync(dirname(pathOf(this)), { recursive: true });
    fs.writeFileSync(pathOf(this), '', { flag: overwrite ? 'w' : 'wx' });
  }

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(pathOf(this)));
  }

  async base64(): Promise<string> {
    return fs.readFileSync(pathOf(this), 'base64');
  }

  async write(
    content: string | Uint8Array,
    { encoding }: { encoding?: BufferEncoding } = {},
  ): Promise<void> {
    fs.writeFileSync(pathOf(this), content, encoding);
  }

  async digest(algorithm: string): Promise<string> {
    return createHash(algorithm.replace('-', ''))
      .update(await this.bytes())
      .digest('hex');
  }

  async copy(target: Entry, { overwrite }: Relocation = {}): Promise<void> {
    fs.copyFileSync(pathOf(this), pathOf(target), overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(target: Entry, options?: Relocation): Promise<void> {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }

  open(mode: 'r' | 'wa') {
    // Android creates a file that is opened for writing; iOS does not.
    if (!this.exists && Platform.OS === 'ios') throw new Error('The file does not exist.');
    const descriptor = fs.openSync(pathOf(this), mode === 'r' ? 'r' : 'a');
    const handle = {
      async readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      writeBytes: async (bytes: Uint8Array) => void fs.writeSync(descriptor, bytes),
      close() {
        fs.closeSync(descriptor);
        disk.inUse.delete(handle);
      },
    };
    disk.inUse.add(handle);
    return handle;
  }
}

export const nativeModule = {
  FileSystemDirectory,
  FileSystemFile,
  FileSystemDownloadTask,
  FileSystemUploadTask,
  documentDirectory: `file://${CONTAINER}/Documents/`,
  cacheDirectory: `file://${CONTAINER}/Caches/`,
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
