import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_RATE } from './narration';
import type { Narration } from './narration';

const FRAMES_PER_SEC = 5;
const KEYFRAME_SEC = 5;

/** Encodes one picture per slide over the narration, with the index first so that it streams. */
export function encode(pictures: string[], narration: Narration, work: string, file: string): void {
  const { slideStarts, seconds, pcm } = narration;
  const entries = pictures.map((picture, index) => {
    const duration = (slideStarts[index + 1] ?? seconds) - (slideStarts[index] ?? 0);
    return `file '${picture}'\nduration ${duration.toFixed(3)}\n`;
  });
  const list = join(work, 'slides.txt');
  // ffmpeg honours the last duration only when another entry follows it.
  writeFileSync(list, `${entries.join('')}file '${pictures.at(-1)}'\n`);
  const options = [
    `-f s16le -ar ${SAMPLE_RATE} -ac 1 -i pipe:0 -t ${seconds}`,
    `-vf scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAMES_PER_SEC}`,
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
    `-c:v libx264 -preset veryfast -tune stillimage -crf 26 -bf 0 -g ${FRAMES_PER_SEC * KEYFRAME_SEC}`,
    '-c:a aac -b:a 32k -movflags +faststart',
  ].flatMap((group) => group.split(' '));
  const slides = ['-f', 'concat', '-safe', '0', '-i', list];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...slides, ...options, file], { input: pcm });
}
