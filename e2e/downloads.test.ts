import { createHash, randomBytes } from 'node:crypto';
import { glob, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@lectern/domain';
import type { CourseSpec } from '@lectern/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import type { Phone } from './support';
import { eventually, expectAccessible, testCollege, testPhone } from './support/fixtures';
import { startVideoLink } from './support/video-link';

const MB = 1_000_000;
const LONG = randomBytes(30 * MB);
const SHORT = randomBytes(2 * MB);

const courseOf = (videos: Record<string, Buffer>, summaryHtml?: string): CourseSpec => ({
  disciplines: [
    {
      title: 'Data Structures',
      classes: Object.entries(videos).map(([title, video]) => ({ title, video })),
    },
  ],
  everyClass: { summaryHtml },
});

async function openDiscipline(videos: Record<string, Buffer>) {
  const server = await testCollege();
  const { disciplines } = await server.addCourse(courseOf(videos));
  const link = await startVideoLink(server);
  onTestFinished(() => link.close());
  const phone = await testPhone(link);
  await phone.signIn(await server.addStudent());
  await phone.open(`/discipline/${disciplines[0]!.id}`);
  return { server, link, phone, button: phone.button, shown: phone.shown };
}

/** The SHA-256 of every file in the browser's media folders. */
function storedHashes({ page }: Phone): Promise<string[]> {
  return page.evaluate(async () => {
    const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
    const hashes = [];
    for await (const folder of media.values()) {
      for await (const handle of folder.values()) {
        const bytes = await (await handle.getFile()).arrayBuffer();
        const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
        hashes.push([...digest].map((byte) => byte.toString(16).padStart(2, '0')).join(''));
      }
    }
    return hashes;
  });
}

const hashOf = (video: Buffer) => createHash('sha256').update(video).digest('hex');

test('acceptance check 6: with too little space, Download says so and queues nothing', async () => {
  const { link, phone, button, shown } = await openDiscipline({ Trees: LONG });
  await phone.installed();
  const origin = link.url;
  const { usage } = await phone.cdp.send('Storage.getUsageAndQuota', { origin });
  await phone.cdp.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 33 * MB });

  await button('Download Trees, 30 MB').click();
  // The database may still be growing.
  await shown(/^Not enough space\. This needs 36\sMB free, and 3[0-3]\sMB is available/);
  await phone.screenshot('downloads-no-space');
  await phone.open('/downloads');
  await shown('No downloads yet');
  expect(link.videoBytes).toBe(0);
  await expectAccessible(phone, 'downloads-empty');
});

test('a download goes on from the saved byte after a pause and after a kill', async () => {
  const { link, phone, button, shown } = await openDiscipline({ Trees: LONG });
  link.holdAtBytes = 12 * MB;
  await button('Download Trees, 30 MB').click();
  await shown(/Downloading (3[5-9]|4\d)%/);
  await button('Pause Trees').click();
  await shown(/Paused at [2-4]\d%/);

  await phone.relaunch('/downloads');
  await shown(/[2-4]\d% of 30\sMB · Paused/);
  link.holdAtBytes = 24 * MB;
  await button('Resume Trees').click();
  await eventually(() => link.videoBytes).toBeGreaterThanOrEqual(24 * MB);
  await phone.kill();

  link.holdAtBytes = Infinity;
  await phone.open('/downloads');
  await shown('1 class · 30 MB used');
  expect(await storedHashes(phone)).toEqual([hashOf(LONG)]);
  expect(link.videoBytes).toBeLessThanOrEqual(LONG.length + 2 * 8 * MB);
});

test('a discipline waits for Wi-Fi, goes ahead on request, and can be managed', async () => {
  const videos = { 'Arrays and lists': SHORT, 'Hash tables': SHORT, Trees: LONG, Heaps: SHORT };
  const { link, phone, button, shown } = await openDiscipline(videos);
  await phone.setConnection('cellular');
  await button('Download all · 36 MB').click();
  await button('4 classes in the queue').click();
  await shown('0 classes · 0 MB used');
  expect(link.videoBytes).toBe(0);
  await expectAccessible(phone, 'downloads-waiting');

  link.holdAtBytes = 16 * MB;
  await button('Use mobile data').first().click();
  await shown(/^2 classes · /);
  await button('Pause Trees').waitFor();
  await expectAccessible(phone, 'downloads-running');
  await button('Pause all').click();
  await button('Cancel Heaps').click();
  await button('Options for Hash tables').click();
  await button(/^Delete download/).waitFor();
  await expectAccessible(phone, 'downloads-sheet');
  await button(/^Delete download/).click();
  await shown(/^1 class · /);

  await button(/^Download settings/).click();
  await phone.page.getByRole('switch', { name: 'Allow mobile data' }).click();
  await expectAccessible(phone, 'downloads-settings');
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.setTextScale(2);
  await shown('Wi-Fi and mobile data');
  await expectAccessible(phone, 'downloads-large');

  await button('Delete all').click();
  await shown('Delete all downloads?');
  await expectAccessible(phone, 'downloads-delete-all');
  await button('Delete all downloads').click();
  await shown('0 classes · 0 MB used');
  await eventually(() => storedHashes(phone)).toEqual([]);
});

test('videos that arrive damaged are counted, explained and fetched again on request', async () => {
  const { server, phone, button, shown } = await openDiscipline({ Trees: SHORT, Heaps: SHORT });
  const [stored] = await Array.fromAsync(glob(join(server.dataDir, '**/*.mp4')));
  await writeFile(stored!, randomBytes(SHORT.length));
  await button('Download all · 4 MB').click();
  await button('2 downloads failed').waitFor();
  await expectAccessible(phone, 'downloads-failed');

  await writeFile(stored!, SHORT);
  await button('Download failed: options for Trees').click();
  await shown('The video arrived damaged each time.');
  await expectAccessible(phone, 'downloads-failed-sheet');
  await button('Try again').click();
  await button('1 download failed').click();
  await shown('1 class · 2 MB used');
  await expectAccessible(phone, 'downloads-failed-list');
});

test("the player's page stands still while its class downloads", async () => {
  const { link, phone, button } = await openDiscipline({ Trees: LONG });
  await phone.page.setViewportSize({ width: 360, height: 740 });
  link.holdAtBytes = 0;
  await phone.setConnection('cellular');
  await button(/^1, Trees/).click();
  const tab = phone.page.getByRole('tab', { name: 'Summary' });
  const gap = async () =>
    (await tab.boundingBox())!.y -
    (await phone.page.getByRole('heading', { name: 'Trees' }).boundingBox())!.y;
  const before = await gap();

  await button('Download').click();
  await button('Waiting for Wi-Fi').waitFor();
  expect(await gap()).toBe(before);
  await phone.setConnection('wifi');
  await button('Downloading 0%').waitFor();
  expect(await gap()).toBe(before);
  link.holdAtBytes = Infinity;
  await button('Downloaded').waitFor();
  expect(await gap()).toBe(before);
});

test('the list shows an update and an expiry, and mends both without fetching the video', async () => {
  const videos = { Trees: SHORT };
  const { server, link, phone, button, shown } = await openDiscipline(videos);
  await button('Download all · 2 MB').click();
  await button('All downloaded').waitFor();
  await server.addCourse(courseOf(videos, '<p>Corrected</p>'));
  await phone.open('/downloads');
  await shown('Update available');

  await phone.setOffline(true);
  await phone.context.clock.setSystemTime(Date.now() + 31 * DAY);
  await phone.open('/downloads');
  await shown('1 download has expired');
  await expectAccessible(phone, 'downloads-expired');
  await button('Renew').click();
  await shown("Couldn't renew. Can't reach your college.");

  await phone.setOffline(false);
  await shown(/^Expires /);
  await button('Update').click();
  await phone.page.getByText('Update available').waitFor({ state: 'hidden' });
  await button('Options for Trees').waitFor();
  expect(link.videoBytes).toBe(SHORT.length);
});
