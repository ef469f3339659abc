import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { AdminError } from '../../../admin/error';
import { FileProblem } from '../../../input/findings';
import { MAX_LONG_SIDE, MAX_SHORT_SIDE, MIN_SECONDS, pictureFault } from './phone-format';

export class FfmpegMissing extends Error {}

/** Which streams to keep, and whether each can be copied as it is. */
export interface ConversionPlan {
  /** Undefined where the file does not state it, as in a browser's recording. */
  seconds: number | undefined;
  picture: { index: number; copy: boolean };
  sound: { index: number; copy: boolean; channels: number } | undefined;
}

// No playlist formats: they would make ffmpeg open the files and addresses that they list.
const CONTAINERS = 'mov,matroska,avi,mpegts,mpeg,asf,flv,ogg,mxf,dv';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

const probeSchema = z.object({
  format: z.object({ duration: z.coerce.number().optional().catch(undefined) }),
  streams: z.array(
    z.object({
      index: z.number(),
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      profile: z.string().default(''),
      pix_fmt: z.string().default(''),
      field_order: z.string().default(''),
      width: z.number().default(0),
      height: z.number().default(0),
      channels: z.number().default(0),
      disposition: z.object({ default: z.number(), attached_pic: z.number() }),
      side_data_list: z.array(z.object({ displaymatrix: z.string().optional() })).default([]),
    }),
  ),
});
type Stream = z.infer<typeof probeSchema>['streams'][number];

/** The `file:` prefix keeps any name from being read as an option or a protocol. */
function inputOptions(path: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS, '-i', `file:${path}`];
}

async function run(
  program: 'ffmpeg' | 'ffprobe',
  options: string[],
  onLine: (line: string) => void,
): Promise<void> {
  const child = spawn(program, ['-v', 'error', ...options], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let complaint = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    complaint = (complaint + text).slice(-2000);
  });
  createInterface(child.stdout).on('line', onLine);

  // Ctrl-C must end in an error, so that callers remove the half-written file.
  const stop = (): boolean => child.kill('SIGKILL');
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  const [status] = await once(child, 'close')
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new FfmpegMissing() : error;
    })
    .finally(() => STOP_SIGNALS.forEach((signal) => process.off(signal, stop)));
  if (child.killed) throw new AdminError('Stopped. Nothing was published.');
  if (status === 0) return;

  const cause =
    complaint
      .trim()
      .split('\n')
      .at(-1)
      ?.replace(/^file:.*: /, '') || 'it was stopped';
  throw new FileProblem(
    program === 'ffprobe'
      ? `It is damaged or is not a video file (ffprobe: ${cause}).`
      : `It could not be converted (ffmpeg: ${cause}).`,
  );
}

function mainStream(streams: Stream[], type: 'video' | 'audio'): Stream | undefined {
  const found = streams.filter(
    ({ codec_type, disposition }) => codec_type === type && !disposition.attached_pic,
  );
  return found.find(({ disposition }) => disposition.default) ?? found[0];
}

function canCopyPicture(stream: Stream, seconds: number | undefined): boolean {
  const picture = {
    isPlainH264:
      stream.codec_name === 'h264' &&
      /^((Constrained )?Baseline|Main|High)$/.test(stream.profile) &&
      /^yuvj?420p$/.test(stream.pix_fmt) &&
      !/^[tb]{2}$/.test(stream.field_order),
    width: stream.width,
    height: stream.height,
    isRotated: stream.side_data_list.some(({ displaymatrix }) => displaymatrix !== undefined),
  };
  return pictureFault(picture, seconds) === undefined;
}

function canCopySound({ codec_name, profile }: Stream): boolean {
  return codec_name === 'aac' && /^(LC|HE-AAC(v2)?)$/.test(profile);
}

/** The least work that gives a file phones play. */
export async function planConversion(path: string): Promise<ConversionPlan> {
  let json = '';
  const options = ['-of', 'json', '-show_format', '-show_streams', ...inputOptions(path)];
  await run('ffprobe', options, (line) => (json += line));
  const { format, streams } = probeSchema.parse(JSON.parse(json));
  const picture = mainStream(streams, 'video');
  const sound = mainStream(streams, 'audio');
  if (!picture) throw new FileProblem('It has no picture.');
  return {
    seconds: format.duration,
    picture: { index: picture.index, copy: canCopyPicture(picture, format.duration) },
    sound: sound && { index: sound.index, copy: canCopySound(sound), channels: sound.channels },
  };
}

function pictureOptions({ picture, seconds }: ConversionPlan): string {
  if (picture.copy) return `-map 0:${picture.index} -c:v copy -tag:v avc1`;
  const shrink = `min(1,min(${MAX_LONG_SIDE}/max(iw,ih),${MAX_SHORT_SIDE}/min(iw,ih)))`;
  const even = (side: string): string => `'max(2,trunc(${side}*${shrink}/2+0.001)*2)'`;
  const filters = [
    'yadif=deint=interlaced',
    `scale=${even('iw')}:${even('ih')}:out_range=tv`,
    'format=yuv420p',
  ];
  if (seconds !== undefined && seconds < MIN_SECONDS) {
    filters.push(`tpad=stop_mode=clone:stop_duration=${MIN_SECONDS + 0.1 - seconds}`);
  }
  return [
    `-map 0:${picture.index} -vf ${filters.join()} -fpsmax 60`,
    '-c:v libx264 -profile:v high -preset veryfast -crf 23',
    // Resuming decodes from the key frame before the position, so they are kept close.
    '-force_key_frames expr:gte(t,n_forced*4)',
  ].join(' ');
}

function soundOptions({ sound }: ConversionPlan): string {
  if (!sound) return '-an';
  const encode = `aac -b:a 128k -ar 48000 -ac ${sound.channels === 1 ? 1 : 2}`;
  return `-map 0:${sound.index} -c:a ${sound.copy ? 'copy' : encode}`;
}

/** Writes an index-first MP4 with one picture, at most one sound, and no metadata. */
export async function convert(
  { source, target, plan }: { source: string; target: string; plan: ConversionPlan },
  onProgress: (secondsDone: number) => void,
): Promise<void> {
  const output = [
    pictureOptions(plan),
    soundOptions(plan),
    '-map_metadata -1 -map_chapters -1 -write_tmcd 0 -fflags +bitexact -movflags +faststart',
    '-nostats -progress pipe:1 -f mp4',
  ].flatMap((options) => options.split(' '));

  const onLine = (line: string): void => {
    const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1];
    if (microseconds) onProgress(Number(microseconds) / 1e6);
  };
  await run('ffmpeg', [...inputOptions(source), ...output, `file:${target}`], onLine);
}
