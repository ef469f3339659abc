import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { limits } from '@lectern/domain';
import type { College } from '../../../college';
import { newPartial } from '../../../durable-files';
import { FileProblem } from '../../../input/findings';
import { checkFile, stampOf } from '../../../input/read-file';
import { storeVideo, videoFolder } from '../../media';
import { publishLimits } from '../limits';
import { type ConversionPlan, convert, FfmpegMissing, planConversion } from './ffmpeg';
import { recallVideo, rememberVideo, type PreparedVideo } from './known-videos';
import { inspectMp4 } from './mp4';
import { wholeSeconds } from './phone-format';

/** What it takes to get one video file into the media store. */
export type VideoJob = { path: string; stamp: string } & (
  | { kind: 'stored'; video: PreparedVideo }
  | { kind: 'copy'; seconds: number }
  | { kind: 'convert'; reason: string; sourceSha256: string; plan: ConversionPlan }
);

type OnProgress = (share: number) => void;

const CHUNK_BYTES = 1024 * 1024;

async function* readChunks(path: string, onProgress?: OnProgress): AsyncGenerator<Buffer> {
  const { size } = statSync(path);
  const stream = createReadStream(path, { highWaterMark: Math.min(size + 1, CHUNK_BYTES) });
  for await (const chunk of stream) {
    onProgress?.(stream.bytesRead / size);
    yield chunk;
  }
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of readChunks(path)) hash.update(chunk);
  return hash.digest('hex');
}

function checkLength(seconds: number | undefined): void {
  if (seconds !== undefined && seconds > limits.classSeconds) {
    throw new FileProblem(`It is longer than the limit of ${limits.classSeconds / 3600} hours.`);
  }
}

/** Works out what a video needs, without storing anything. */
export async function examineVideo(college: College, path: string): Promise<VideoJob> {
  const { size } = checkFile(path, publishLimits.videoBytes);
  if (size === 0) throw new FileProblem('The file is empty.');
  const stamp = stampOf(path);
  const untouched = await recallVideo(college, stamp);
  if (untouched) return { kind: 'stored', path, stamp, video: untouched };

  const verdict = inspectMp4(path);
  if (verdict.kind === 'ready') {
    checkLength(verdict.seconds);
    return { kind: 'copy', path, stamp, seconds: verdict.seconds };
  }

  const sourceSha256 = await hashFile(path);
  const converted = await recallVideo(college, sourceSha256);
  if (converted) {
    await rememberVideo(college, [stamp], converted);
    return { kind: 'stored', path, stamp, video: converted };
  }
  const plan = await withFfmpeg(verdict.reason, planConversion(path));
  checkLength(plan.seconds);
  return { kind: 'convert', path, stamp, reason: verdict.reason, sourceSha256, plan };
}

function withFfmpeg<Result>(reason: string, work: Promise<Result>): Promise<Result> {
  return work.catch((error: unknown) => {
    if (!(error instanceof FfmpegMissing)) throw error;
    throw new FileProblem(
      `It must be converted, because ${reason}, but ffmpeg (with ffprobe) is not installed. ` +
        'Install it, or export the video as an H.264/AAC MP4 with "fast start".',
    );
  });
}

async function copyIn(
  college: College,
  { path, seconds }: { path: string; seconds: number },
  onProgress?: OnProgress,
): Promise<PreparedVideo> {
  const file = await storeVideo(college.config.dataDir, readChunks(path, onProgress));
  return { ...file, durationSec: wholeSeconds(seconds) };
}

async function convertIn(
  college: College,
  { path, plan, reason }: Extract<VideoJob, { kind: 'convert' }>,
  onProgress: OnProgress,
): Promise<PreparedVideo> {
  // Not the system's temporary folder, which is often too small for a lecture.
  const target = await newPartial(videoFolder(college.config.dataDir));
  try {
    const report = (seconds: number): void => onProgress(seconds / (plan.seconds ?? Infinity));
    await withFfmpeg(reason, convert({ source: path, target, plan }, report));

    const result = inspectMp4(target);
    if (result.kind === 'unfit') {
      throw new FileProblem(`It could not be converted: afterwards, ${result.reason}.`);
    }
    // ffmpeg succeeds on a file that ends early. Some formats state their length only roughly.
    if (plan.seconds !== undefined && result.seconds < plan.seconds * 0.95 - 1) {
      const [read, stated] = [result.seconds, plan.seconds].map(Math.round);
      throw new FileProblem(`It is damaged: only ${read} of its ${stated} seconds can be read.`);
    }
    checkLength(result.seconds);
    return await copyIn(college, { path: target, seconds: result.seconds });
  } finally {
    await rm(target, { force: true });
  }
}

/** Does the job. The same source file then gives the same stored video for good. */
export async function prepareVideo(
  college: College,
  job: VideoJob,
  onProgress: OnProgress,
): Promise<PreparedVideo> {
  if (job.kind === 'stored') return job.video;
  const sources = job.kind === 'convert' ? [job.stamp, job.sourceSha256] : [job.stamp];
  const video =
    job.kind === 'copy'
      ? await copyIn(college, job, onProgress)
      : // Another class of this run may have had a copy of the same file.
        ((await recallVideo(college, job.sourceSha256)) ??
        (await convertIn(college, job, onProgress)));

  if (stampOf(job.path) !== job.stamp) {
    throw new FileProblem('The file changed while it was being published. Try again.');
  }
  await rememberVideo(college, sources, video);
  return video;
}
