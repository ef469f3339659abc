import { LOOKALIKES } from './lookalikes';

/** `sign` is punctuation or a symbol; `glyph` is a character of a script written without spaces. */
type WordKind = 'letters' | 'glyph' | 'sign';

export interface Word {
  /** In small letters and without accents. */
  term: string;
  kind: WordKind;
  start: number;
  end: number;
}

interface Character {
  kind: WordKind | 'space' | 'silent';
  plain: string;
}

// Code ranges, because Unicode property escapes cannot be counted on in Hermes.
const SPACE = /[\s\u200b]/;
/** Accents written apart, vowel points and invisible joiners. */
const SILENT =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|[\u00ad\u0640\u200c-\u200f\u2060]/;
/** Thai, Lao, kana and Han. */
const GLYPH = /^[\u0e01-\u0eff\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\uf900-\ufaff\ud840-\ud8bf]/;
const SIGN =
  /^[^0-9a-z\u00b5\u00c0-\uffff]|^[×÷،؛؟।\u2010-\u2bff\u3001-\u303f\u30fb\uff5f-\uff65\ud83c-\ud83e]/;
const FULL_WIDTH = /[\uff01-\uff5e]/;
const FULL_WIDTH_OFFSET = 0xfee0;
/** The signs that belong to the word before them, as in C++, C# and A+. */
const SUFFIX = /^(\+\+|[+#](?![0-9a-z]))/i;

const plainLetters = new Map(
  Object.entries(LOOKALIKES).flatMap(([plain, letters]) =>
    Array.from(letters, (letter) => [letter, plain] as const),
  ),
);
const characters: (Character | undefined)[] = [];

function classify(code: number): Character {
  const written = String.fromCodePoint(code);
  if (FULL_WIDTH.test(written)) return classify(code - FULL_WIDTH_OFFSET);
  if (SPACE.test(written)) return { kind: 'space', plain: '' };
  // A dotted capital I gains a separate dot in lower case.
  const small = written.toLowerCase().replace(SILENT, '');
  const plain = plainLetters.get(small) ?? small;
  if (plain === '') return { kind: 'silent', plain };
  if (GLYPH.test(plain)) return { kind: 'glyph', plain };
  return { kind: SIGN.test(plain) ? 'sign' : 'letters', plain };
}

const isSmallAscii = (code: number): boolean => code >= 0x61 && code <= 0x7a;

/** Cuts a text into what can be searched for, with the place of each in the text. */
export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let open: Word | null = null;
  for (let start = 0, end = 0; start < text.length; start = end) {
    const code = text.codePointAt(start) ?? 0;
    end = start + (code > 0xffff ? 2 : 1);
    const character = (characters[code] ??= classify(code));
    const { kind } = character;
    let { plain } = character;
    // Most text is plain already, and is far quicker to take a run at a time.
    if (kind === 'letters') {
      const from = end;
      while (isSmallAscii(text.charCodeAt(end))) end += 1;
      plain = isSmallAscii(code) ? text.slice(start, end) : plain + text.slice(from, end);
    }
    if (open && (kind === 'letters' || kind === 'silent')) {
      open.term += plain;
      open.end = end;
      continue;
    }
    const suffix = kind === 'sign' && SUFFIX.exec(text.slice(start, start + 2))?.[0];
    if (open && suffix) {
      open.term += suffix;
      open.end = end = start + suffix.length;
      open = null;
      continue;
    }
    open = null;
    if (kind === 'space' || kind === 'silent') continue;
    const word = { term: plain, kind, start, end };
    words.push(word);
    if (kind === 'letters') open = word;
  }
  return words;
}

/** The terms that count. Signs count only in a text that holds nothing else. */
export function termsOf(text: string): string[] {
  const words = wordsOf(text);
  const spoken = words.filter(({ kind }) => kind !== 'sign');
  return (spoken.length > 0 ? spoken : words).map(({ term }) => term);
}

/** A text without case, accents or punctuation, for comparing and for alphabetical order. */
export function plainText(text: string): string {
  return termsOf(text).join(' ');
}

/** Whether a term is made of letters alone. In a number or in "C++", no character is a slip. */
export function isSpelled(term: string): boolean {
  return !/[0-9+#]/.test(term) && !GLYPH.test(term) && !SIGN.test(term);
}
