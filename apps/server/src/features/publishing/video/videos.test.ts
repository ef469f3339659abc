import {
  copyFile,
  readdir,
  readFile,
  rename,
  rm,
  truncate,
  utimes,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { isComplete, countSeconds, uniteRanges } from '@lectern/domain';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { onMysql } from '../../../../test/fixture';
import {
  courseYaml,
  folderOf,
  makeVideo,
  probe,
  run,
  serverForTest,
  viewCourse,
} from '../../../../test/support/teacher-files';
import { sha256 } from '../../../digest';
import { videoPath } from '../../media';
import { inspectMp4 } from './mp4';
import { wholeSeconds } from './phone-format';

afterEach(() => vi.unstubAllEnvs());

/** What ffmpeg makes of a file is the same on both databases, and slow to find out. */
const ffmpegTest = test.skipIf(onMysql);

const removeFfmpeg = () => vi.stubEnv('PATH', '');

async function courseWith(name, options?, seconds?) {
  const folder = await folderOf({
    'course.yaml': courseYaml([{ key: 'a', video: name }]),
    'summary.html': '<p>Read</p>',
  });
  const source = join(folder, name);
  await makeVideo(source, options, seconds);
  const server = await serverForTest();
  async function published() {
    const [item] = await (await viewCourse(server)).classes();
    return { ...item, file: videoPath(server.dataDir, item.videoKey) };
  }
  return { folder, source, server, published, publish: () => server.admin('publish', folder) };
}

test('a ready MP4 is published byte for byte with no ffmpeg', async () => {
  const { source, publish, published } = await courseWith('a.mp4');
  removeFfmpeg();
  await publish();
  const bytes = await readFile(source);
  expect(await published()).toMatchObject({
    durationSec: 2,
    videoSizeBytes: bytes.length,
    videoKey: sha256(bytes),
  });
});

ffmpegTest.each([
  ['a.mp4', '', /Repacking.*index is at the end/],
  ['a.mp4', '-movflags frag_keyframe+empty_moov', /Repacking.*fragments/],
  [
    'a.mp4',
    '-metadata location=+12.3456+045.6789/ -movflags +faststart',
    /Repacking.*where it was filmed/,
  ],
  ['a.mp4', '-map 0 -map 1 -map 1 -movflags +faststart', /Repacking.*extra tracks/],
  ['a.mov', '-timecode 01:00:00:00', /Repacking.*QuickTime/],
  ['a.mp4', '-c:a ac3 -movflags +faststart', /Repacking.*sound is not AAC/],
  ['a.ts', '', /Repacking.*not an MP4/],
  ['-i pipe:0 %d.mkv', '', /Repacking.*not an MP4/],
  ['a.mp4', '-pix_fmt yuv444p -movflags +faststart', /Converting.*form of H.264/],
  ['a.mp4', '-pix_fmt yuv420p10le -movflags +faststart', /Converting.*form of H.264/],
  ['a.mp4', '-s 2560x64 -movflags +faststart', /Converting.*larger than full HD/],
  ['a.avi', '-s 65x49 -c:v mjpeg -pix_fmt yuvj444p -c:a pcm_s16le', /Converting.*not an MP4/],
])('%s made with "%s" becomes a plain MP4 with the least work', async (name, options, told) => {
  const { publish, published } = await courseWith(name, options);
  expect(await publish()).toMatch(told);

  const { file, durationSec } = await published();
  const { streams, format } = await probe(file);
  const bytes = await readFile(file);
  expect(streams).toMatchObject([
    { codec_name: 'h264', pix_fmt: 'yuv420p' },
    { codec_name: 'aac' },
  ]);
  expect(streams[0].width).toBeLessThanOrEqual(1920);
  expect(format.tags.location).toBeUndefined();
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  expect(durationSec).toBe(2);
});

ffmpegTest('a rotated picture is turned upright', async () => {
  const { source, publish, published } = await courseWith('a.mp4');
  const bytes = await readFile(source);
  const matrix = bytes.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, at) => bytes.writeInt32BE(value, matrix + at * 4));
  await writeFile(source, bytes);

  expect(await publish()).toMatch(/Converting.*rotated/);
  const [picture] = (await probe((await published()).file)).streams;
  expect([picture.width, picture.height, picture.side_data_list]).toEqual([48, 64, undefined]);
});

ffmpegTest('a clip of under a second is lengthened, so that it can be completed', async () => {
  const { publish, published } = await courseWith('a.mp4', undefined, 0.3);
  await publish();
  const { file, durationSec } = await published();
  expect(durationSec).toBe(1);
  expect(Number((await probe(file)).format.duration)).toBeGreaterThanOrEqual(1);
});

test('playing a whole video completes its class, even if the last tick comes early', () => {
  for (let hundredths = 100; hundredths < 3000; hundredths += 1) {
    const seconds = hundredths / 100;
    const durationSec = wholeSeconds(seconds);
    const watchedSec = countSeconds(uniteRanges([[0, seconds - 0.3]], durationSec));
    expect(isComplete(watchedSec, durationSec), `${seconds} s`).toBe(true);
  }
  expect(wholeSeconds(599.96)).toBe(600);
});

test('a converted video is not converted again, even from a fresh copy', async () => {
  const { source, publish, published } = await courseWith('a.mkv', '-c:v mpeg4');
  await publish();
  const before = await published();
  removeFfmpeg();

  expect(await publish()).toMatch(/Skipped 1 unchanged video/);
  await copyFile(source, `${source}.new`);
  await rename(`${source}.new`, source);
  expect(await publish()).toMatch(/Skipped 1 unchanged video/);
  expect(await published()).toEqual(before);
});

test('a video edited in place is noticed, even with the same size and date', async () => {
  const { source, publish, published } = await courseWith('a.mp4');
  await utimes(source, 1000, 1000);
  await publish();
  const bytes = await readFile(source);
  bytes[bytes.length - 1] ^= 1;
  await writeFile(source, bytes);
  await utimes(source, 1000, 1000);

  await publish();
  expect((await published()).videoKey).toBe(sha256(bytes));
});

test('a video lost from the store is stored again', async () => {
  const { source, publish, published } = await courseWith('a.mp4');
  await publish();
  const { file } = await published();
  await rm(file);
  await publish();
  expect(await readFile(file)).toEqual(await readFile(source));
});

test('says why ffmpeg is needed when it is missing', async () => {
  const { publish } = await courseWith('a.mp4', '');
  removeFfmpeg();
  await expect(publish()).rejects.toThrow(
    /a\.mp4: .*index is at the end.*ffmpeg.* is not installed/,
  );
});

ffmpegTest.each([
  ['a.mp4', /cut short/],
  ['a.mkv', /damaged: only \d+ of its 10 seconds/],
])('refuses a half-copied %s and leaves no work behind', async (name, cause) => {
  const { source, server, publish } = await courseWith(name, undefined, 10);
  await truncate(source, Math.floor((await readFile(source)).length / 2));
  await expect(publish()).rejects.toThrow(cause);
  const left = await readdir(server.dataDir, { recursive: true });
  expect(left.filter((entry) => entry.endsWith('.partial'))).toEqual([]);
});

ffmpegTest('refuses text, sound alone and a playlist of other files', async () => {
  const { folder, source, publish } = await courseWith('a.mp4');
  await makeVideo(join(folder, 'other.mp4'));
  await writeFile(source, 'Not a video');
  await expect(publish()).rejects.toThrow(/not a video file/);
  await writeFile(source, 'ffconcat version 1.0\nfile other.mp4\n');
  await expect(publish()).rejects.toThrow(/not a video file/);
  await run('ffmpeg', ['-v', 'error', '-y', '-i', join(folder, 'other.mp4'), '-vn', source]);
  await expect(publish()).rejects.toThrow(/no picture/);
});

test('a damaged index gives a verdict, never a crash', async () => {
  const source = join(await folderOf(), 'a.mp4');
  await makeVideo(source);
  const bytes = await readFile(source);
  const damage = fc.tuple(fc.integer({ min: 40, max: bytes.indexOf('mdat') - 16 }), fc.nat(255));
  for (const [at, value] of await fc.sample(damage, { seed: 2, numRuns: 150 })) {
    await writeFile(source, bytes.with(at, value));
    expect(['ready', 'unfit']).toContain(inspectMp4(source).kind);
  }
});
