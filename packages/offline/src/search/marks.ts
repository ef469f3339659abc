import { wordsOf } from './words';

/** What a search matched: the beginnings typed, and the terms that it took a slip for. */
export interface Marks {
  prefixes: readonly string[];
  corrected: ReadonlySet<string>;
}

export const NO_MARKS: Marks = { prefixes: [], corrected: new Set() };

export type MarkRange = [start: number, end: number];

/** The words of a text that matched, in order. Whole words, as some scripts cannot be cut. */
export function markRanges(text: string, { prefixes, corrected }: Marks): MarkRange[] {
  if (prefixes.length === 0) return [];
  const ranges: MarkRange[] = [];
  for (const { term, start, end } of wordsOf(text)) {
    if (!corrected.has(term) && !prefixes.some((prefix) => term.startsWith(prefix))) continue;
    const last = ranges[ranges.length - 1];
    if (last && text.slice(last[1], start).trim() === '') last[1] = end;
    else ranges.push([start, end]);
  }
  return ranges;
}

/** The marks that a text does not account for, or null if it shows a match for every word. */
export function unmatchedIn(text: string, marks: Marks): Marks | null {
  if (marks.prefixes.length === 0) return null;
  const terms = wordsOf(text).map(({ term }) => term);
  const prefixes = marks.prefixes.filter(
    (prefix) => !terms.some((term) => term.startsWith(prefix)),
  );
  const corrections = terms.filter((term) => marks.corrected.has(term)).length;
  return prefixes.length > corrections ? { ...marks, prefixes } : null;
}

const LEAD_CHARACTERS = 24;
const EXCERPT_CHARACTERS = 160;

/** One line of a long text, from just before the longest stretch that matched. Null if none did. */
export function excerptOf(text: string, marks: Marks): string | null {
  const [longest] = markRanges(text, marks).sort((a, b) => b[1] - b[0] - (a[1] - a[0]));
  if (!longest) return null;
  const [start] = longest;
  const space = text.indexOf(' ', start - LEAD_CHARACTERS);
  const wordStart = space >= 0 && space < start ? space + 1 : start;
  const from = start <= LEAD_CHARACTERS ? 0 : wordStart;
  const shown = Array.from(text.slice(from, from + 2 * EXCERPT_CHARACTERS));
  const line = shown.slice(0, EXCERPT_CHARACTERS).join('').replace(/\s+/g, ' ');
  return `${from > 0 ? '…' : ''}${line}${shown.length > EXCERPT_CHARACTERS ? '…' : ''}`;
}
