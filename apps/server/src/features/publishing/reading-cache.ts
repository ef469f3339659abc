import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { sha256 } from '../../digest';
import { stampOf } from '../../input/read-file';

interface Reading<Result> {
  as: 'course' | 'summary' | 'captions';
  file: string;
  text: string;
  /** Works on `text`, and gives plain JSON data. */
  read(): Result | Promise<Result>;
  /** For a result that also rests on other files. */
  stillHolds?(kept: Result): boolean;
}

/** Gives what `read` would, from the last publish if that read the very same text. */
export type ReadingCache = <Result>(reading: Reading<Result>) => Promise<Result>;

/** Another build may read a file differently, or sanitise it more strictly. */
const BUILD = stampOf(import.meta.filename);

export function readingCacheFolder(dataDir: string): string {
  return join(dataDir, 'cache');
}

/** Breaks with another build, a changed text or a damaged entry, so entries need no flushing. */
function sealOf(entry: string, text: string, json: string): string {
  return sha256(`${BUILD}${entry}\0${json}\0${text}`);
}

function load(entry: string, text: string): string | undefined {
  try {
    const [seal, json = ''] = readFileSync(entry, 'utf8').split('\n');
    return seal === sealOf(entry, text, json) ? json : undefined;
  } catch {
    return undefined;
  }
}

function save(entry: string, text: string, json: string): void {
  try {
    mkdirSync(dirname(entry), { recursive: true });
    writeFileSync(entry, `${sealOf(entry, text, json)}\n${json}`, { mode: 0o600 });
  } catch {
    // The next publish is only slower for it.
  }
}

export function openReadingCache(dataDir: string): ReadingCache {
  const folder = readingCacheFolder(dataDir);
  return async <Result>({ as, file, text, read, stillHolds = () => true }: Reading<Result>) => {
    const entry = join(folder, `${sha256(resolve(file))}.${as}`);
    const json = load(entry, text);
    if (json !== undefined) {
      const kept = JSON.parse(json) as Result;
      if (stillHolds(kept)) return kept;
    }
    const result = await read();
    save(entry, text, JSON.stringify(result));
    return result;
  };
}
