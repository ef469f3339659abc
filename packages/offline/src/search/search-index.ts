import { Dictionary } from './dictionary';
import { NO_MARKS, type Marks } from './marks';
import { documentsWithAll } from './matching';
import { asTyped, withLetterSlips, withSpaceSlips, type Reading } from './readings';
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

    const typed = asTyped(this.dictionary, words);
    const exact = this.match(typed);
    if (exact.some(({ titled }) => titled)) {
      const marks = { ...NO_MARKS, prefixes: words };
      return { documents: this.arrange(exact, order), marks };
    }

    const best = new Map(exact.map((match) => [match.document, match]));
    const corrected = new Set<string>();
    const weigh = (reading: Reading): Match[] => {
      // Beside real matches, a guess is worth showing only when it names a title.
      const matches = this.match(reading).filter(({ titled }) => titled || exact.length === 0);
      for (const match of matches) {
        const score = match.score + SLIPPED;
        const held = best.get(match.document);
        if (!held || score > held.score) best.set(match.document, { ...match, score });
      }
      if (matches.length > 0) for (const term of reading.corrected) corrected.add(term);
      return matches;
    };
    if (words.join('').length >= LONE_SLIP_LETTERS) {
      const slipped = withLetterSlips(this.dictionary, typed, exact.length === 0).flatMap(weigh);
      if (!slipped.some(({ titled }) => titled))
        withSpaceSlips(this.dictionary, words).forEach(weigh);
    }
    const marks = { prefixes: words, corrected };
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

  private match({ words, guesses }: Reading): Match[] {
    const phrase = words.join(' ');
    return documentsWithAll(guesses, this.titles.length, (document, strength, inTitle) => {
      const { plain, wordCount } = this.titles[document]!;
      const titled = inTitle === words.length;
      const covered = Math.min(inTitle, wordCount) / Math.max(wordCount, words.length);
      let score = 2 * strength + covered;
      if (titled) score += TITLED + (plain.startsWith(phrase) ? 0.5 : 0);
      if (titled && covered === 1) score += WHOLE_TITLE;
      return { document, score, titled };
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
