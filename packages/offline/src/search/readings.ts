import type { Dictionary, Guess } from './dictionary';

/** One way to understand a query. */
export interface Reading {
  words: string[];
  /** The terms that each word may stand for. */
  guesses: Guess[][];
  /** The terms that take the place of what was typed. */
  corrected: string[];
}

export function asTyped(dictionary: Dictionary, words: string[]): Reading {
  return { words, guesses: words.map((word) => dictionary.completions(word)), corrected: [] };
}

/**
 * Readings with a slip in the words that no document holds or, if there are none, in each word
 * in turn. With `unfinished`, the last word may be both slipped and only begun.
 */
export function withLetterSlips(
  dictionary: Dictionary,
  { words, guesses }: Reading,
  unfinished: boolean,
): Reading[] {
  const places = words.map((_, at) => at);
  const unknown = places.filter((at) => guesses[at]?.length === 0);
  const suspects = unknown.length > 0 ? [unknown] : places.map((at) => [at]);
  return suspects.map((slipped) => {
    const reading: Reading = { words, guesses: [...guesses], corrected: [] };
    for (const at of slipped) {
      const corrections = dictionary.corrections(words[at]!, unfinished && at === words.length - 1);
      reading.guesses[at] = corrections;
      for (const { entry } of corrections) reading.corrected.push(entry.term);
    }
    return reading;
  });
}

/** Readings with a slip that fell on a space. */
export function withSpaceSlips(dictionary: Dictionary, words: string[]): Reading[] {
  return dictionary
    .respacings(words)
    .map((respaced) => ({ ...asTyped(dictionary, respaced), corrected: respaced }));
}
