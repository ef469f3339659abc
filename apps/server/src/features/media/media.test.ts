import { randomBytes } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { HOUR } from '@lectern/domain';
import { expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../../test/fixture';
import { sha256 } from '../../digest';
import { storeVideo, videoFolder, videoPath } from './video-files';

const { server, clock, enter } = await collegeForFile();
const hosted = await collegeForFile({ env: { PUBLIC_URL: 'https://college.test/' } });
const video = randomBytes(1_000_000);

async function linkTo(bytes = video, from = enter) {
  const { api, lesson } = await from({ classes: [{ video: bytes }] });
  return ok(api('GET', `/classes/${lesson.id}/video`));
}
const get = (url: string, headers = {}, method = 'GET') =>
  server.api(method, url.slice('/api'.length), undefined, headers);

test('a link gives the whole file with no token', async () => {
  const link = await linkTo();
  expect(link).toMatchObject({ sizeBytes: video.length, sha256: sha256(video) });
  const { headers, body } = await get(link.url);
  expect(body.equals(video)).toBe(true);
  expect(Object.fromEntries(headers)).toMatchObject({
    etag: `"${link.sha256}"`,
    'content-type': 'video/mp4',
    'accept-ranges': 'bytes',
  });
  expect((await get(link.url, {}, 'HEAD')).headers.get('content-length')).toBe('1000000');
});

test.each([
  ['0-0', 0, 0],
  ['300000-', 300_000, 999_999],
  ['-10', 999_990, 999_999],
  ['1-262145', 1, 262_145],
  ['999999-5000000', 999_999, 999_999],
])('the range %s is honoured', async (range, from, to) => {
  const link = await linkTo();
  const { status, headers, body } = await get(link.url, {
    range: `bytes=${range}`,
    'if-range': `"${link.sha256}"`,
  });
  expect([status, headers.get('content-range')]).toEqual([206, `bytes ${from}-${to}/1000000`]);
  expect(body.equals(video.subarray(from, to + 1))).toBe(true);
});

test.each([
  { range: 'bytes=5-', 'if-range': '"another file"' },
  { range: 'bytes=0-1,9-10' },
  { range: 'pages=1-2' },
  { range: 'nonsense' },
])('%o gives the whole file', async (headers) => {
  const { status, body } = await get((await linkTo()).url, headers);
  expect([status, body.length]).toEqual([200, video.length]);
});

test('a range past the end is refused with the size', async () => {
  const { status, headers } = await get((await linkTo()).url, { range: 'bytes=1000000-' });
  expect([status, headers.get('content-range')]).toEqual([416, 'bytes */1000000']);
});

test('a link outlasts a restart, and expires when it says', async () => {
  const { url, expiresAt } = await linkTo();
  await server.stop();
  await server.start();
  clock.advance(6 * HOUR - 1);
  expect(await outcome(get(url))).toBe('200');
  clock.advance(1);
  expect([clock.at(), await outcome(get(url))]).toEqual([expiresAt, '403 link_invalid']);
});

test('an altered link fails', async () => {
  const { url, sha256: own } = await linkTo();
  const other = await linkTo(randomBytes(10));
  const altered = [
    url.replace(own, other.sha256),
    url.replace(own, '..%2Flectern.sqlite'),
    url.replace('expires=1', 'expires=9'),
    url.replace('expires=', 'expires=1&expires='),
    url.replace(/.$/, (last) => (last === '0' ? '1' : '0')),
    url.replace(/.$/, 'é'),
    url.replace(/signature=.*/, 'signature='),
    url.split('?')[0],
  ];
  for (const address of altered) expect(await outcome(get(address))).toBe('403 link_invalid');
});

test("with PUBLIC_URL a link is absolute, and another college's key does not fit", async () => {
  await linkTo();
  hosted.clock.advance(12 * HOUR);
  const { origin, pathname, search } = new URL((await linkTo(video, hosted.enter)).url);
  expect(origin).toBe('https://college.test');
  expect(await outcome(get(pathname + search))).toBe('403 link_invalid');
});

test('a viewer who leaves is no error, and a lost file is', async () => {
  const link = await linkTo(Buffer.alloc(30_000_000));
  const answer = await fetch(server.url + link.url);
  await answer.body!.cancel();
  await rm(videoPath(server.dataDir, link.sha256));
  expect(await outcome(get(link.url))).toBe('500 server_error');
  expect(server.logs).toEqual([expect.stringContaining('ENOENT')]);
});

test('a video whose source fails leaves nothing in the store', async () => {
  await linkTo();
  const before = await readdir(videoFolder(server.dataDir));
  function* failing() {
    yield video;
    throw new Error('Unplugged');
  }
  await expect(storeVideo(server.dataDir, failing())).rejects.toThrow('Unplugged');
  expect(await readdir(videoFolder(server.dataDir))).toEqual(before);
});
