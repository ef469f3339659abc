import { Dictionary, type Guess } from './dictionary';
import { NO_MARKS, type Marks } from './marks';
import { documentsWithAll } from './matching';
import { forEachInSlices } from './slices';
import { termsOf, wordsOf } from './words';

/** A document's texts: its title first, then the rest from the most telling to the least. */
export type FieldsOf<Document> = (document: Document) => readonly string[];

export interface SearchResult<Document> {
  documents: readonly Document[];
  marks: Marks;
}

/** `given` keeps the order in which the documents were indexed, which also settles ties. */
export type SearchOrder = 'best' | 'given';

interface Match {
  document: number;
  score: number;
  /** Whether the title holds every word. */
  titled: boolean;
}

/** More than any title has. Later words are left out, so a pasted page costs no more. */
const QUERY_WORDS = 32;
/** Alone, a shorter word is one slip away from too much. */
const LONE_SLIP_LETTERS = 3;

// Each step outweighs the finer scores. A slip ranks below what was really typed, unless it
// spells out a whole title.
const TITLED = 8;
const WHOLE_TITLE = 8;
const SLIPPED = -12;

/** The app's one search. It ignores case, accents and word order, and forgives a slip. */
export class SearchIndex<Document> {
  private readonly dictionary = new Dictionary();
  private readonly titles: { plain: string; wordCount: number }[] = [];

  private constructor(readonly documents: readonly Document[]) {}

  /** Indexes in slices. Rejects with `AbandonedError` if `signal` aborts meanwhile. */
  static async build<Document>(
    documents: readonly Document[],
    fieldsOf: FieldsOf<Document>,
    signal?: AbortSignal,
  ): Promise<SearchIndex<Document>> {
    const index = new SearchIndex(documents);
    await forEachInSlices(documents, (document) => index.add(fieldsOf(document)), signal);
    return index;
  }

  /** The documents that hold every word of the query. A blank query finds them all. */
  search(query: string, order: SearchOrder = 'best'): SearchResult<Document> {
    const words = termsOf(query).slice(0, QUERY_WORDS);
    if (words.length === 0) return { documents: this.documents, marks: NO_MARKS };

    const completions = words.map((word) => this.dictionary.completions(word));
    const exact = this.match(words, completions);
    if (exact.some(({ titled }) => titled)) {
      const marks = { ...NO_MARKS, prefixes: words };
      return { documents: this.arrange(exact, order), marks };
    }

    const { matches, corrected } = this.matchWithSlips(words, completions, exact.length === 0);
    const best = new Map(exact.map((match) => [match.document, match]));
    for (const match of matches) {
      // Beside real matches, a guess is worth showing only when it names a title.
      if (exact.length > 0 && !match.titled) continue;
      const score = match.score + SLIPPED;
      const held = best.get(match.document);
      if (!held || score > held.score) best.set(match.document, { ...match, score });
    }
    const guessed = matches.some(({ titled }) => titled) || exact.length === 0;
    const marks = { prefixes: words, corrected: guessed ? corrected : NO_MARKS.corrected };
    return { documents: this.arrange([...best.values()], order), marks };
  }

  private add(fields: readonly string[]): void {
    const document = this.titles.length;
    const title = termsOf(fields[0] ?? '');
    this.titles.push({ plain: title.join(' '), wordCount: title.length });
    fields.forEach((text, field) => {
      for (const { term } of wordsOf(text)) this.dictionary.add(term, document, field);
    });
  }

  private matchWithSlips(
    words: string[],
    completions: Guess[][],
    unfinished: boolean,
  ): { matches: Match[]; corrected: Set<string> } {
    const corrected = new Set<string>();
    if (words.join('').length < LONE_SLIP_LETTERS) return { matches: [], corrected };

    // One word at a time, so that a result never rests on more slips than it must.
    const corrections = words.map((word, at) =>
      this.dictionary.corrections(word, unfinished && at === words.length - 1),
    );
    const unknown = (at: number): boolean => completions[at]?.length === 0;
    const suspects = words.map((_, at) => at);
    const attempts = suspects.some(unknown)
      ? [suspects.filter(unknown)]
      : suspects.map((at) => [at]);
    const matches = attempts.flatMap((slipped) => {
      const guesses = suspects.map((at) => (slipped.includes(at) ? corrections : completions)[at]!);
      const found = this.match(words, guesses);
      if (found.some(({ titled }) => titled || unfinished)) {
        for (const { entry } of slipped.flatMap((at) => corrections[at]!))
          corrected.add(entry.term);
      }
      return found;
    });
    if (matches.some(({ titled }) => titled)) return { matches, corrected };

    const respaced = this.dictionary.respacings(words).flatMap((reading) => {
      const guesses = reading.map((word) => this.dictionary.completions(word));
      const found = this.match(reading, guesses);
      if (found.length > 0) for (const word of reading) corrected.add(word);
      return found;
    });
    return { matches: [...matches, ...respaced], corrected };
  }

  private match(words: string[], guessesByWord: Guess[][]): Match[] {
    const phrase = words.join(' ');
    return documentsWithAll(guessesByWord, this.titles.length).map((hit) => {
      const { plain, wordCount } = this.titles[hit.document]!;
      const titled = hit.inTitle === words.length;
      const covered = Math.min(hit.inTitle, wordCount) / Math.max(wordCount, words.length);
      let score = 2 * hit.strength + covered;
      if (titled) score += TITLED + (plain.startsWith(phrase) ? 0.5 : 0);
      if (titled && covered === 1) score += WHOLE_TITLE;
      return { document: hit.document, score, titled };
    });
  }

  /** Packs rank and place into one number, as a typed array sorts many times faster. */
  private arrange(matches: Match[], order: SearchOrder): Document[] {
    const count = this.documents.length;
    const keys = new Float64Array(matches.length);
    matches.forEach(({ document, score }, at) => {
      keys[at] = (order === 'best' ? Math.round((100 - score) * 1000) * count : 0) + document;
    });
    const arranged: Document[] = [];
    keys.sort().forEach((key) => arranged.push(this.documents[key % count]!));
    return arranged;
  }
}
