import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@lectern/domain';
import { expect, test } from 'vitest';
import { collegeForFile } from '../test/fixture';
import { videoFolder } from './features/media';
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
