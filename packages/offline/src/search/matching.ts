import type { Guess } from './dictionary';

export interface Hit {
  document: number;
  /** From 0 to 1: how close the words are, and how important the fields that hold them. */
  strength: number;
  /** How many of the words the title holds. */
  inTitle: number;
}

const weightOf = (field: number): number => (field === 0 ? 1 : 0.25 / field);

/** The documents that hold a guess for every word. Takes time in step with the terms' use. */
export function documentsWithAll(guessesByWord: Guess[][], documentCount: number): Hit[] {
  const wordsHeld = new Uint8Array(documentCount);
  const inTitle = new Uint8Array(documentCount);
  const total = new Float32Array(documentCount);
  const best = new Float32Array(documentCount);
  const bestField = new Uint8Array(documentCount);
  let holders: number[] = [];

  for (const [word, guesses] of guessesByWord.entries()) {
    holders = [];
    for (const { entry, closeness } of guesses) {
      for (let at = 0; at < entry.documents.length; at += 1) {
        const document = entry.documents[at]!;
        if (wordsHeld[document] !== word) continue;
        const field = entry.fields[at]!;
        const strength = closeness * weightOf(field);
        if (best[document] === 0) holders.push(document);
        if (strength <= best[document]!) continue;
        best[document] = strength;
        bestField[document] = field;
      }
    }
    if (holders.length === 0) break;
    for (const document of holders) {
      wordsHeld[document] = word + 1;
      total[document]! += best[document]!;
      if (bestField[document] === 0) inTitle[document]! += 1;
      best[document] = 0;
    }
  }
  return holders.map((document) => ({
    document,
    strength: total[document]! / guessesByWord.length,
    inTitle: inTitle[document]!,
  }));
}
