import { stripVTControlCharacters } from 'node:util';

/** One line with single spaces, in the Unicode form that makes equal words compare equal. */
export function tidyLine(text: string): string {
  return stripVTControlCharacters(text)
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** A value from a file, short and on one line, for a message. */
export function quote(value: string): string {
  const shown = value.length > 80 ? `${value.slice(0, 80)}…` : value;
  return `"${shown.replace(/\p{Cc}+/gu, ' ')}"`;
}

export function count(amount: number, one: string, many = `${one}s`): string {
  return `${amount.toLocaleString('en')} ${amount === 1 ? one : many}`;
}

/** "2 new, 40 unchanged", leaving out the zeros. */
export function tally(amounts: Record<string, number>): string {
  return Object.entries(amounts)
    .filter(([, amount]) => amount > 0)
    .map(([label, amount]) => count(amount, label, label))
    .join(', ');
}
