import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@lectern/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ok, onMysql, collegeForFile } from '../../../test/fixture';
import { studentWithRequests } from '../../../test/requests';
import { createClient, startTestServer } from '../../../test/support';
import { SQLITE_FILE } from '../../database';
import { photoFolder } from '../essays';

const college = await collegeForFile();
const { server, clock } = college;
const newFolder = () => join(server.dataDir, 'backups', randomUUID());

async function restore(folder: string, token: string) {
  const restored = await startTestServer({ env: { DATA_DIR: folder }, now: server.college.now });
  onTestFinished(() => restored.dispose());
  return createClient(restored.url, token);
}

test.runIf(onMysql)("on MySQL, it names MySQL's own tool", async () => {
  await expect(server.admin('backup', newFolder())).rejects.toThrow('mysqldump');
});

describe.skipIf(onMysql)('on SQLite', () => {
  test('a backup made under load restores records, photos, videos and sign-ins', async () => {
    const { api, requests, lesson } = await studentWithRequests(college);
    const answer = () => ok(api('PUT', `/answers/${randomUUID()}`, requests.saveAnswer[2]));
    const acknowledged = await Promise.all(Array.from({ length: 20 }, answer));
    const link = await ok(api(...requests.videoLink));
    const folder = newFolder();

    let busy = true;
    const load = Promise.all(
      [1, 2, 3].map(async () => {
        while (busy) await answer();
      }),
    );
    expect(await server.admin('backup', folder)).toContain('videos: 1, photos: 1');
    busy = false;
    await load;
    expect((await stat(join(folder, SQLITE_FILE))).mode & 0o777).toBe(0o600);

    const restored = await restore(folder, api.token);
    expect((await ok(restored('GET', '/sync'))).answers).toEqual(
      expect.arrayContaining(acknowledged),
    );
    expect(await ok(restored(...requests.essayPhoto))).toEqual(
      await ok(api(...requests.essayPhoto)),
    );
    expect(await ok(restored('GET', link.url.slice('/api'.length)))).toHaveLength(
      lesson.videoSizeBytes,
    );
  });

  test('a cursor from after the backup misses nothing once it is restored', async () => {
    const { api } = await studentWithRequests(college);
    const folder = newFolder();
    await server.admin('backup', folder);
    for (const quietEnd of ['05:00', '06:00']) await ok(api('PUT', '/prefs', { quietEnd }));
    const { cursor } = await ok(api('GET', '/sync'));

    clock.advance(HOUR);
    const restored = await restore(folder, api.token);
    expect((await ok(restored('GET', `/sync?since=${cursor}`))).progress).toHaveLength(1);
    await ok(restored('PUT', '/prefs', { quietEnd: '09:00' }));
    expect((await ok(restored('GET', `/sync?since=${cursor}`))).prefs.quietEnd).toBe('09:00');
  });

  test('a backup never names a photo that it lacks', async () => {
    const { api, student } = await studentWithRequests(college);
    await rm(photoFolder(server.dataDir, student.id), { recursive: true });
    const folder = newFolder();
    expect(await server.admin('backup', folder, '--no-videos')).toContain('left out: 1');
    expect(await readdir(join(folder, 'videos'))).toEqual([]);
    expect((await ok((await restore(folder, api.token))('GET', '/sync'))).essays).toMatchObject([
      { photoKeys: [] },
    ]);
  });

  test('a folder in use is refused', async () => {
    await expect(server.admin('backup', server.dataDir)).rejects.toThrow('is not empty');
  });
});
