import { execFileSync } from 'node:child_process';
import type { Cue } from '@lectern/domain';

/** espeak-ng writes 16-bit mono at this rate, after a plain WAV header. */
export const SAMPLE_RATE = 22_050;
const WAV_HEADER_BYTES = 44;
const LEAD_IN_SEC = 0.6;
const USUAL_PAUSE_SEC = 0.45;
const PAUSE_RANGE_SEC = { min: 0.2, max: 1.2 };
const CAPTION_CHARACTERS = 76;

export type Narration = { pcm: Buffer; seconds: number; cues: Cue[]; slideStarts: number[] };
type Sentence = { words: string; pcm: Buffer; seconds: number };

const bytesAt = (seconds: number): number => Math.round(seconds * SAMPLE_RATE) * 2;

function speak(words: string): Sentence {
  const options = ['-v', 'en-gb-x-rp', '-s', '138', '-z', '--stdout'];
  const pcm = execFileSync('espeak-ng', options, { input: words }).subarray(WAV_HEADER_BYTES);
  return { words, pcm, seconds: pcm.length / bytesAt(1) };
}

/** Halves a long caption, at a comma if one is near the middle, sharing its time by length. */
function shorten(cue: Cue): Cue[] {
  const { text, startSec, endSec } = cue;
  if (text.length <= CAPTION_CHARACTERS) return [cue];
  const comma = text.indexOf(', ', text.length * 0.3);
  const cut =
    comma > 0 && comma < text.length * 0.7 ? comma + 1 : text.indexOf(' ', text.length / 2);
  const at = startSec + ((endSec - startSec) * cut) / text.length;
  return [
    { startSec, endSec: at, text: text.slice(0, cut) },
    { startSec: at, endSec, text: text.slice(cut + 1) },
  ].flatMap(shorten);
}

/** Speaks one passage per slide. Each sentence is spoken alone, so its caption's time is exact. */
export function narrate(passages: string[], exactSeconds?: number): Narration {
  // Intl.Segmenter would join a sentence that starts with a number to the one before it.
  const slides = passages.map((passage) => passage.split(/(?<=[.?!])\s+/).map(speak));
  const busy = slides.flat().reduce((sum, { seconds }) => sum + seconds, LEAD_IN_SEC);
  // One pause follows each sentence, and one more each slide.
  const pauses = slides.flat().length + slides.length;
  const seconds = exactSeconds ?? Math.ceil(busy + pauses * USUAL_PAUSE_SEC);
  const pause = (seconds - busy) / pauses;
  if (pause < PAUSE_RANGE_SEC.min || pause > PAUSE_RANGE_SEC.max) {
    throw new Error(`${Math.round(busy)} s of speech does not suit a class of ${seconds} s.`);
  }

  const narration: Narration = {
    pcm: Buffer.alloc(bytesAt(seconds)),
    seconds,
    cues: [],
    slideStarts: [],
  };
  let clock = LEAD_IN_SEC;
  for (const [index, slide] of slides.entries()) {
    narration.slideStarts.push(index === 0 ? 0 : clock - pause);
    for (const sentence of slide) {
      sentence.pcm.copy(narration.pcm, bytesAt(clock));
      const endSec = clock + sentence.seconds + pause;
      narration.cues.push(...shorten({ startSec: clock, endSec, text: sentence.words }));
      clock = endSec;
    }
    clock += pause;
  }
  return narration;
}

export function toWebVtt(cues: Cue[]): string {
  const stamp = (seconds: number): string => new Date(seconds * 1000).toISOString().slice(11, 23);
  const blocks = cues.map(
    (cue) => `${stamp(cue.startSec)} --> ${stamp(cue.endSec)}\n${cue.text}\n`,
  );
  return ['WEBVTT\n', ...blocks].join('\n');
}
