import type { Guess } from './dictionary';

/**
 * @param strength From 0 to 1: how close the words are, and how important the fields that hold them.
 * @param inTitle How many of the words the title holds.
 */
type Describe<Hit> = (document: number, strength: number, inTitle: number) => Hit;

const weightOf = (field: number): number => (field === 0 ? 1 : 0.25 / field);

/** The documents that hold a guess for every word. Takes time in step with the terms' use. */
export function documentsWithAll<Hit>(
  guessesByWord: Guess[][],
  documentCount: number,
  describe: Describe<Hit>,
): Hit[] {
  const wordsHeld = new Uint8Array(documentCount);
  const inTitle = new Uint8Array(documentCount);
  const total = new Float32Array(documentCount);
  const best = new Float32Array(documentCount);
  const bestField = new Uint8Array(documentCount);
  let holders: number[] = [];

  for (const [word, guesses] of guessesByWord.entries()) {
    holders = [];
    for (const { entry, closeness } of guesses) {
      const { documents, fields } = entry;
      for (let at = 0; at < documents.length; at += 1) {
        const document = documents[at]!;
        if (wordsHeld[document] !== word) continue;
        const field = fields[at]!;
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
  return holders.map((document) =>
    describe(document, total[document]! / guessesByWord.length, inTitle[document]!),
  );
}
