import { createHash, randomBytes } from 'node:crypto';
import { DAY } from '@lectern/domain';
import type { CourseSpec } from '@lectern/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { accessibilityViolations, clippedText, type Phone } from './support';
import { testCollege, testPhone } from './support/fixtures';
import { startVideoLink } from './support/video-link';

const MB = 1_000_000;
const LONG = randomBytes(30 * MB);
const SHORT = randomBytes(2 * MB);
const POLL = { timeout: 30_000 };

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
  const button = (name: string | RegExp) => phone.page.getByRole('button', { name, exact: true });
  const shown = (text: string | RegExp) =>
    phone.page.getByText(text).filter({ visible: true }).first().waitFor();
  return { server, link, phone, button, shown };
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

async function expectAccessible(phone: Phone, name: string): Promise<void> {
  await expect.poll(() => accessibilityViolations(phone.page), POLL).toEqual([]);
  await phone.screenshot(`downloads-${name}`);
  expect(await clippedText(phone.page)).toEqual([]);
}

test('acceptance check 6: with too little space, Download says so and queues nothing', async () => {
  const { link, phone, button, shown } = await openDiscipline({ Trees: LONG });
  await phone.installed();
  const origin = link.url;
  const { usage } = await phone.cdp.send('Storage.getUsageAndQuota', { origin });
  await phone.cdp.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 33 * MB });

  await button('Download Trees, 30 MB').click();
  await shown('Not enough space. This needs 36 MB free, and 33 MB is available.');
  await phone.screenshot('downloads-no-space');
  await phone.open('/downloads');
  await shown('No downloads yet');
  expect(link.videoBytes).toBe(0);
  await expectAccessible(phone, 'empty');
});

test('a download goes on from the saved byte after a pause and after a kill', async () => {
  const { link, phone, button, shown } = await openDiscipline({ Trees: LONG });
  link.holdAtBytes = 12 * MB;
  await button('Download Trees, 30 MB').click();
  await shown(/Downloading (3[5-9]|4\d)%/);
  await button('Pause Trees').click();
  await shown(/Paused at [2-4]\d%/);

  await phone.relaunch('/downloads');
  await shown(/Paused at [2-4]\d%/);
  link.holdAtBytes = 24 * MB;
  await button('Resume Trees').click();
  await expect.poll(() => link.videoBytes, POLL).toBeGreaterThanOrEqual(24 * MB);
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
  await expectAccessible(phone, 'waiting');

  link.holdAtBytes = 16 * MB;
  await button('Use mobile data').first().click();
  await shown(/^2 classes · /);
  await button('Pause Trees').waitFor();
  await expectAccessible(phone, 'running');
  await button('Pause all').click();
  await button('Cancel Heaps').click();
  await button('Options for Hash tables').click();
  await expectAccessible(phone, 'sheet');
  await button(/^Delete download/).click();
  await shown(/^1 class · /);

  await button(/^Download settings/).click();
  await phone.page.getByRole('switch', { name: 'Allow mobile data' }).click();
  await expectAccessible(phone, 'settings');
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.setTextScale(2);
  await shown('Wi-Fi and mobile data');
  await expectAccessible(phone, 'large');

  await button('Delete all').click();
  await button('Delete all downloads').click();
  await shown('0 classes · 0 MB used');
  await expect.poll(() => storedHashes(phone), POLL).toEqual([]);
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
  await expectAccessible(phone, 'expired');
  await button('Renew').click();
  await shown("Couldn't renew. Can't reach your college.");

  await phone.setOffline(false);
  await shown(/^Expires /);
  await button('Update').click();
  await phone.page.getByText('Update available').waitFor({ state: 'hidden' });
  await button('Options for Trees').waitFor();
  expect(link.videoBytes).toBe(SHORT.length);
});
