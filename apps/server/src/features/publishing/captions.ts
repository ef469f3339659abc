import type { Cue } from '@lectern/domain';
import { decodeHTMLStrict } from 'entities/decode';
import { parseText, parseVTTTimestamp } from 'media-captions';
import { FileProblem } from '../../input/findings';
import { readText } from '../../input/read-file';
import { quote } from '../../input/text';
import { publishLimits } from './limits';
import type { ReadingCache } from './reading-cache';

// Also matches a timing line with a mistyped arrow, so that it is refused and not skipped.
const TIMING = /^\d+:\S+\s*-->|-->\s*\d+:\d\d[:.]|^\d+:\d\d:[\d.,]+\s*[-–—=]*>\s*\d/;
const SBV_TIMING = /^\d+:\d\d:\d\d\.\d+,\d+:\d\d:\d\d\.\d+$/m;
const NOT_SPEECH = /^(WEBVTT|NOTE|STYLE|REGION)(\s|$)/;
// Only the formats' own tags: "List<String>" and "a < b" are speech.
const MARKUP =
  /<\/?(?:[biu]|ruby|rt)(?:\.[^<>\s]*)?>|<\/?(?:c|v|lang|font)(?:[.\s][^<>]*)?>|<\d[\d:.]+>|\{\\[^{}]*\}/gi;

interface Line {
  text: string;
  number: number;
  afterBlank: boolean;
}

function toPlainText(text: string): string {
  return decodeHTMLStrict(text.replace(/<br\s*\/?>/gi, '\n').replace(MARKUP, ''))
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

/** The parser skips a cue with bad times in silence, so they are checked first. */
function checkTiming(timing: string, line: number): void {
  const [startSec = null, endSec = null] = timing
    .split('-->')
    .map((side) => parseVTTTimestamp(side.trim().replace(/\s.*/, '').replace(',', '.')));
  if (startSec === null || endSec === null) {
    throw new FileProblem(`${quote(timing)} is not like "00:01:02.500 --> 00:01:04.000".`, line);
  }
  if (endSec < startSec) throw new FileProblem('This caption ends before it starts.', line);
}

/** A cue's name stands between a blank line and its timing. A number may lack one or the other. */
function namesCue({ text, afterBlank }: Line, next: Line | undefined): boolean {
  if (!next || !TIMING.test(next.text)) return false;
  return /^\d+$/.test(text) ? afterBlank || !next.afterBlank : afterBlank && !next.afterBlank;
}

/**
 * Puts a blank line where each cue ends and nowhere else. The parser would join cues that have
 * none between them, and drop the speech that follows a stray one.
 */
function toRegularSrt(lines: string[]): string {
  return lines
    .map((text, index): Line => ({ text, number: index + 1, afterBlank: !lines[index - 1] }))
    .filter(({ text }) => text !== '')
    .map((line, index, filled) => {
      const { text, number, afterBlank } = line;
      if (TIMING.test(text)) {
        checkTiming(text, number);
        return `\n${text.replace(/^([^-]+)-->\s*(\S+).*/, '$1 --> $2').replaceAll(',', '.')}`;
      }
      return namesCue(line, filled[index + 1]) || (afterBlank && NOT_SPEECH.test(text)) ? '' : text;
    })
    .join('\n');
}

async function parseCaptions(text: string): Promise<Cue[]> {
  const lines = text.split('\n').map((line) => line.trim());
  if (!lines.some((line) => TIMING.test(line))) {
    if (/^(WEBVTT|$)/.test(text.trim())) throw new FileProblem('It holds no captions.');
    const looksLike = SBV_TIMING.test(text) ? " It looks like YouTube's SBV format." : '';
    throw new FileProblem(`It is neither WebVTT nor SRT.${looksLike} Export it as one of those.`);
  }

  // The WebVTT parser would take speech such as "size: 3" for a setting.
  const { cues } = await parseText(toRegularSrt(lines), { type: 'srt' });

  return cues
    .map((cue) => ({
      startSec: roundToMillisecond(cue.startTime),
      endSec: roundToMillisecond(cue.endTime),
      text: toPlainText(cue.text),
    }))
    .filter((cue) => cue.text !== '')
    .sort((a, b) => a.startSec - b.startSec);
}

function roundToMillisecond(seconds: number): number {
  return Number(seconds.toFixed(3));
}

/** Reads WebVTT or SRT, whatever the file's extension, into plain-text cues sorted by start. */
export async function readCaptions(file: string, cached: ReadingCache): Promise<Cue[]> {
  const text = readText(file, publishLimits.captionsBytes);
  return cached({ as: 'captions', file, text, read: () => parseCaptions(text) });
}
