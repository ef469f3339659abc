import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CACHE = join(import.meta.dirname, '../../node_modules/.cache/lectern-videos');

/** The path of a small, silent H.264 video that shows its own second. Each length is made once. */
export async function videoOf(seconds: number): Promise<string> {
  const path = join(CACHE, `${seconds}s.mp4`);
  if (existsSync(path)) return path;
  await mkdir(CACHE, { recursive: true });
  // Test files run side by side, so none may see another's half-written video.
  const draft = join(CACHE, `${randomUUID()}.mp4`);
  const input = `-f lavfi -i testsrc=size=256x144:rate=2:duration=${seconds}`;
  const output = '-c:v libx264 -preset veryfast -crf 36 -g 4 -pix_fmt yuv420p -movflags +faststart';
  await promisify(execFile)('ffmpeg', [...`-v error ${input} ${output}`.split(' '), draft]);
  await rename(draft, path);
  return path;
}
