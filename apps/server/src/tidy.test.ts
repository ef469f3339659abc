import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@lectern/domain';
import { expect, test } from 'vitest';
import { collegeForFile } from '../test/fixture';
import { videoFolder } from './features/media';
import { openReadingCache, readingCacheFolder } from './features/publishing/reading-cache';
import { tidy } from './tidy';

const { server, clock, enter } = await collegeForFile();

test("tidying deletes a killed publish's fragment, and spares a running one's", async () => {
  const { lesson } = await enter();
  const folder = videoFolder(server.dataDir);
  for (const [name, age] of [
    ['killed.partial', 2 * DAY],
    ['running.partial', HOUR],
  ] as const) {
    await writeFile(join(folder, name), 'bytes');
    await utimes(join(folder, name), new Date(clock.at(-age)), new Date(clock.at(-age)));
  }
  await tidy(server.college);
  expect(new Set(await readdir(folder))).toEqual(
    new Set(['running.partial', `${lesson.videoKey}.mp4`]),
  );
});

test('tidying deletes what a publish kept, after a month', async () => {
  const folder = readingCacheFolder(server.dataDir);
  await openReadingCache(server.dataDir)({ as: 'captions', file: 'a', text: '', read: () => [] });
  const [name] = await readdir(folder);
  for (const [days, left] of [
    [29, [name]],
    [31, []],
  ] as const) {
    const written = new Date(clock.at(-days * DAY));
    await utimes(join(folder, name), written, written);
    await tidy(server.college);
    expect(await readdir(folder)).toEqual(left);
  }
});
