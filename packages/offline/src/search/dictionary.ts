import SearchableMap from 'minisearch/SearchableMap';
import { isSpelled } from './words';

export interface Entry {
  term: string;
  /** The documents that hold the term, in order, and for each the first field that does. */
  documents: number[];
  fields: number[];
}

/** A term that a typed word may stand for. */
export interface Guess {
  entry: Entry;
  /** 1 for the very word, and less the further off it is. */
  closeness: number;
}

const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');
/** A shorter beginning with a slip in it could be the beginning of anything. */
const SLIPPED_PREFIX_LETTERS = 5;
const LONGEST_SLIPPED_WORD = 40;

function cutsOf(word: string): [head: string, tail: string][] {
  return Array.from({ length: word.length }, (_, at) => [word.slice(0, at), word.slice(at)]);
}

function swapsOf(word: string): string[] {
  return cutsOf(word).map(([head, tail]) => head + tail.charAt(1) + tail[0] + tail.slice(2));
}

function slipsOf(word: string): string[] {
  const edits = cutsOf(word).flatMap(([head, tail]) => [
    head + tail.slice(1),
    ...ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
  ]);
  return [...swapsOf(word), ...edits];
}

/** Two words whose space was left out, or typed as a letter. */
function splitsOf(word: string): string[][] {
  return cutsOf(word).flatMap(([head, tail]) => [
    [head, tail],
    [head, tail.slice(1)],
  ]);
}

/** What two words were, if the space between them is extra, wrong or swapped with a letter. */
function rejoinsOf(word: string, next: string): string[][] {
  return [
    ...['', ...ALPHABET].map((letter) => [word + letter + next]),
    [word.slice(0, -1), word.slice(-1) + next],
    [word + next.charAt(0), next.slice(1)],
  ];
}

/**
 * Every term, in MiniSearch's radix tree. Its `MiniSearch` class is not used: that builds
 * several objects for each hit, which is too slow for a first letter that hits everything.
 */
export class Dictionary {
  private readonly tree = new SearchableMap<Entry>();
  /** The same entries, because adding looks up every word and a hash is far quicker at that. */
  private readonly entries = new Map<string, Entry>();

  /** Documents must come in order, and a document's fields too. */
  add(term: string, document: number, field: number): void {
    const entry = this.entries.get(term);
    if (!entry) {
      const first = { term, documents: [document], fields: [field] };
      this.entries.set(term, first);
      this.tree.set(term, first);
      return;
    }
    if (entry.documents[entry.documents.length - 1] === document) return;
    entry.documents.push(document);
    entry.fields.push(field);
  }

  /** The word itself and all that begin with it. */
  completions(word: string): Guess[] {
    return Array.from(this.tree.atPrefix(word).values(), (entry) => ({
      entry,
      closeness: entry.term === word ? 1 : 0.5 + (0.3 * word.length) / entry.term.length,
    }));
  }

  /** The terms one wrong, missing, extra or swapped letter away, or beginning so if `unfinished`. */
  corrections(word: string, unfinished: boolean): Guess[] {
    if (!isSpelled(word) || word.length > LONGEST_SLIPPED_WORD) return [];
    const found = new Map<Entry, number>();
    if (unfinished && word.length >= SLIPPED_PREFIX_LETTERS) {
      for (const slip of new Set(slipsOf(word))) {
        for (const entry of this.tree.atPrefix(slip).values()) found.set(entry, 0.3);
      }
    }
    // The library counts a swap as two edits.
    for (const term of [...this.tree.fuzzyGet(word, 1).keys(), ...swapsOf(word)]) {
      const entry = this.entries.get(term);
      if (entry && isSpelled(term)) found.set(entry, 0.5);
    }
    return Array.from(found, ([entry, closeness]) => ({ entry, closeness }));
  }

  /** The words with a space put in, taken out or moved by a letter, where that gives known terms. */
  respacings(words: string[]): string[][] {
    const allKnown = (terms: string[]): boolean => terms.every((term) => this.entries.has(term));
    return words.flatMap((word, at) => {
      const next = words[at + 1];
      const replacing = (count: number, choices: string[][]): string[][] =>
        choices
          .filter(allKnown)
          .map((terms) => [...words.slice(0, at), ...terms, ...words.slice(at + count)]);
      return [
        ...replacing(1, allKnown([word]) ? [] : splitsOf(word)),
        ...replacing(2, next ? rejoinsOf(word, next) : []),
      ];
    });
  }
}
