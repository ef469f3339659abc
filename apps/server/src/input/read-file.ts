import type { Stats } from 'node:fs';
import { access, constants, readFile, stat } from 'node:fs/promises';
import { FileProblem } from './findings';

export const MB = 1_000_000;

/** The reason for a failed file operation, in a teacher's words. */
export function explainFileError(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'ENOENT' || code === 'ENOTDIR') return 'There is no such file.';
  if (code === 'EACCES') return 'There is no permission to read it.';
  return `It cannot be read (${message}).`;
}

/** The facts of a readable, ordinary file of at most `maxBytes`. */
export async function checkFile(path: string, maxBytes: number): Promise<Stats> {
  const stats = await access(path, constants.R_OK)
    .then(() => stat(path))
    .catch((error: unknown) => {
      throw new FileProblem(explainFileError(error));
    });
  if (!stats.isFile()) throw new FileProblem('It is not a file.');
  if (stats.size > maxBytes) {
    throw new FileProblem(`It is larger than the limit of ${maxBytes / MB} MB.`);
  }
  return stats;
}

export async function readBytes(path: string, maxBytes: number): Promise<Buffer> {
  await checkFile(path, maxBytes);
  return readFile(path);
}

/** A UTF-8 file's text, less its byte-order mark, with every line ending as `\n`. */
export async function readText(path: string, maxBytes: number): Promise<string> {
  const bytes = await readBytes(path, maxBytes);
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
