import { accessSync, constants, readFileSync, type Stats, statSync } from 'node:fs';
import { sha256 } from '../digest';
import { FileProblem } from './findings';

export const MB = 1_000_000;

/** The reason for a failed file operation, in a teacher's words. */
function explainFileError(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'ENOENT' || code === 'ENOTDIR') return 'There is no such file.';
  if (code === 'EACCES') return 'There is no permission to read it.';
  return `It cannot be read (${message}).`;
}

/**
 * Runs a file operation, and turns its failure into a `FileProblem`. It is synchronous because
 * a command has nothing else to do meanwhile, and a large course has tens of thousands of them.
 */
export function onFile<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new FileProblem(explainFileError(error));
  }
}

/** The facts of a readable, ordinary file of at most `maxBytes`. */
export function checkFile(path: string, maxBytes: number): Stats {
  onFile(() => accessSync(path, constants.R_OK));
  const stats = statSync(path);
  if (!stats.isFile()) throw new FileProblem('It is not a file.');
  if (stats.size > maxBytes) {
    throw new FileProblem(`It is larger than the limit of ${maxBytes / MB} MB.`);
  }
  return stats;
}

/** Changes whenever the file is written or replaced, even if its date is then set back. */
export function stampOf(path: string): string {
  const { ino, size, mtimeNs, ctimeNs } = statSync(path, { bigint: true });
  return sha256([path, ino, size, mtimeNs, ctimeNs].join('\n'));
}

export function readBytes(path: string, maxBytes: number): Buffer {
  checkFile(path, maxBytes);
  return readFileSync(path);
}

/** A UTF-8 file's text, less its byte-order mark, with every line ending as `\n`. */
export function readText(path: string, maxBytes: number): string {
  const bytes = readBytes(path, maxBytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r+\n?/g, toLineFeeds);
  } catch {
    throw new FileProblem(
      'It is not UTF-8 text. Save it again as UTF-8 ("CSV UTF-8" in a spreadsheet).',
    );
  }
}

function toLineFeeds(ending: string): string {
  return ending.endsWith('\n') ? '\n' : '\n'.repeat(ending.length);
}
