import { constants } from 'node:fs';
import { copyFile, readdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pMap, { pMapSkip } from 'p-map';
import { AdminError } from '../../admin/error';
import { SQLITE_FILE, type Tables } from '../../database';
import { COPIES_AT_ONCE, flushToDisk, makeFolder, namesIn } from '../../durable-files';
import { photoFolder } from '../essays';
import { videoFolder } from '../media';

export interface BackupCounts {
  videos: number;
  photos: number;
  /** Named by the copied database, but gone when their turn came. */
  missingPhotos: number;
}

/** Gives the names that were there to copy. */
async function copyFiles(from: string, to: string, names: string[]): Promise<string[]> {
  await makeFolder(to);
  async function copy(name: string): Promise<string | typeof pMapSkip> {
    try {
      await copyFile(join(from, name), join(to, name), constants.COPYFILE_FICLONE);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return pMapSkip;
      throw error;
    }
    await flushToDisk(join(to, name));
    return name;
  }
  const copied = await pMap(names, copy, { concurrency: COPIES_AT_ONCE });
  await flushToDisk(to);
  return copied;
}

function withDatabase<Result>(file: string, work: (db: Sqlite.Database) => Result): Result {
  const db = new Sqlite(file, { fileMustExist: true });
  try {
    return work(db);
  } finally {
    db.close();
  }
}

async function copyPhotos(
  dataDir: string,
  folder: string,
  copy: string,
): Promise<Omit<BackupCounts, 'videos'>> {
  const essays = withDatabase(copy, (db) =>
    db
      .prepare<[], Pick<Tables['essays'], 'id' | 'studentId' | 'photoKeys'>>(
        "select id, studentId, photoKeys from essays where photoKeys <> '[]'",
      )
      .all(),
  );
  const counts = { photos: 0, missingPhotos: 0 };
  for (const { id, studentId, photoKeys } of essays) {
    const keys = JSON.parse(photoKeys) as string[];
    const copied = await copyFiles(
      photoFolder(dataDir, studentId, id),
      photoFolder(folder, studentId, id),
      keys,
    );
    counts.photos += copied.length;
    counts.missingPhotos += keys.length - copied.length;
    if (copied.length === keys.length) continue;
    // The student removed it meanwhile, and the backup must not name a file that it lacks.
    withDatabase(copy, (db) =>
      db.prepare('update essays set photoKeys = ? where id = ?').run(JSON.stringify(copied), id),
    );
  }
  return counts;
}

/**
 * Makes `folder` a data folder of its own, as of one moment, while the server goes on.
 * The database gets its name last, so a backup that was cut short never looks whole.
 */
export async function backUp(
  dataDir: string,
  folder: string,
  withVideos: boolean,
): Promise<BackupCounts> {
  await makeFolder(folder);
  if ((await readdir(folder)).length > 0) {
    throw new AdminError(`${folder} is not empty. Give each backup a new folder.`);
  }
  const copy = join(folder, `${SQLITE_FILE}.partial`);
  // Private from its first byte: it holds password hashes and the signing secret.
  await writeFile(copy, '', { mode: 0o600 });
  withDatabase(join(dataDir, SQLITE_FILE), (db) => db.prepare('vacuum into ?').run(copy));

  const photoCounts = await copyPhotos(dataDir, folder, copy);
  const videoNames = withVideos ? await namesIn(videoFolder(dataDir)) : [];
  const videos = await copyFiles(
    videoFolder(dataDir),
    videoFolder(folder),
    videoNames.filter((name) => name.endsWith('.mp4')),
  );

  await flushToDisk(copy);
  await rename(copy, join(folder, SQLITE_FILE));
  await flushToDisk(folder);
  return { videos: videos.length, ...photoCounts };
}
