import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { mediaFolderContract } from '../../test/contracts/media-folder';
import { hashOf, startVideoHost } from '../../test/contracts/video-host';
import { CONTAINER, disk, pathOf } from '../../test/fakes/file-system/disk';
import { downloadPorts } from './media-files';

let host: Awaited<ReturnType<typeof startVideoHost>>;
beforeAll(async () => (host = await startVideoHost()));
afterAll(() => host.close());

for (const { name, run } of mediaFolderContract) {
  test(name, async () => {
    await run({
      mediaFolder: downloadPorts.mediaFolder,
      hashAt: async (uri) => hashOf(readFileSync(pathOf({ uri }))),
      hostUrl: host.url,
    });
    expect(disk.inUse.size).toBe(0);
  });
}

test('only a request that may use any network gets a background session', async () => {
  const folder = downloadPorts.mediaFolder('sessions');
  for (const unattended of [false, true]) {
    await folder.fetch({
      url: `${host.url}/video`,
      headers: {},
      name: `${unattended}.piece`,
      unattended,
      signal: new AbortController().signal,
      onProgress: () => undefined,
    });
  }
  const sessions = disk.downloads.slice(-2).map(({ sessionType }) => sessionType);
  expect(sessions).toEqual(['foreground', 'background']);

  // iOS holds the finished task for a while, which keeps the woken app running.
  expect(disk.inUse.size).toBe(Platform.OS === 'ios' ? 1 : 0);
  while (disk.inUse.size > 0) await new Promise((resolve) => setTimeout(resolve, 50));
});

test('videos lie in the folder that backups leave out', async () => {
  const { uri } = await downloadPorts.mediaFolder('student').open('a.mp4');
  expect(pathOf({ uri })).toBe(`${CONTAINER}/Documents/media/student/a.mp4`);
});

test('free space that the system will not name is unknown, not zero', async () => {
  disk.freeBytes = null;
  expect(await downloadPorts.mediaFolder('student').freeBytes()).toBeNull();
});
