import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { folderOf } from '../../../test/support/teacher-files';
import { openReadingCache, readingCacheFolder } from './reading-cache';

async function setUp(files = {}) {
  const dataDir = await folderOf(files);
  const work = vi.fn((text) => text.toUpperCase());
  const read = (text, as = 'summary') =>
    openReadingCache(dataDir)({ as, file: 'a.txt', text, read: () => work(text) });
  return { folder: readingCacheFolder(dataDir), work, read };
}

test('works again only for another text, or another use of the file', async () => {
  const { work, read } = await setUp();
  expect([await read('one\n'), await read('one\n')]).toEqual(['ONE\n', 'ONE\n']);
  expect(work).toHaveBeenCalledTimes(1);
  expect(await read('two\n')).toBe('TWO\n');
  await read('two\n', 'captions');
  expect(work).toHaveBeenCalledTimes(3);
});

test.each([
  ['altered', (entry) => entry.replace('ONE', 'OWE')],
  ['cut short', (entry) => entry.slice(0, -2)],
  ['emptied', () => ''],
])('never uses an entry that was %s', async (_name, damage) => {
  const { folder, read } = await setUp();
  await read('one');
  const entry = join(folder, (await readdir(folder))[0]);
  await writeFile(entry, damage(await readFile(entry, 'utf8')));
  expect(await read('one')).toBe('ONE');
});

test('reads all the same where nothing can be kept', async () => {
  const { read } = await setUp({ cache: 'A file where the folder belongs' });
  expect(await read('one')).toBe('ONE');
});
