import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import {
  AbandonedError,
  excerptOf,
  markRanges,
  plainText,
  SearchIndex,
  sortInSlices,
  unmatchedIn,
} from '../src/search';

const seeded = { seed: 20270106, numRuns: 200 };

/** Each document is written as "title|other field|…". */
const indexOf = (documents: string[], signal?: AbortSignal) =>
  SearchIndex.build(documents, (document) => document.split('|'), signal);

async function find(query: string, documents: string[]) {
  return (await indexOf(documents)).search(query).documents;
}

async function marked(query: string, text: string) {
  const { marks } = (await indexOf([text])).search(query);
  return markRanges(text, marks).map(([start, end]) => text.slice(start, end));
}

describe('matching', () => {
  test.each([
    ['capitals and accents', 'administracao', 'ADMINISTRAÇÃO'],
    ['accents that the text lacks', 'ADMINISTRAÇÃO', 'Administracao'],
    ['accents written apart', 'educacao', 'Educac\u0327a\u0303o'],
    ['any order', 'learning machine', 'Machine Learning'],
    ['beginnings', 'mach lea', 'Machine Learning'],
    ['a wrong letter', 'phisics', 'Physics'],
    ['a wrong first letter', 'fhysics', 'Physics'],
    ['a missing letter', 'algoritms', 'Algorithms'],
    ['an extra letter', 'lawx', 'Law'],
    ['swapped letters', 'hsitory', 'History'],
    ['a slip in an unfinished word', 'adminsi', 'Administration'],
    ['a slip in a short word', 'history fo art', 'History of Art'],
    ['a slip that spells another word', 'cooking math', 'Cooking Myth'],
    ['a missing space', 'machinelearning', 'Machine Learning'],
    ['a space swapped with a letter', 'moderne thics', 'Modern Ethics'],
    ['an extra space', 'micro economics', 'Microeconomics'],
    ['a hyphen', 'object oriented', 'Object-Oriented Design'],
    ["a phone's curly apostrophe", 'women’s', "Women's Studies"],
    ['letters with no accent to drop', 'strasse lodz', 'Straße Łódź'],
    ['Turkish', 'istanbul isik', 'İSTANBUL IŞIK'],
    ['Vietnamese', 'tieng viet', 'Tiếng Việt'],
    ['Greek', 'λογοσ', 'Λόγος'],
    ['Cyrillic, with a slip', 'истроия', 'История'],
    ['Arabic with vowel points', 'محمد', 'مُحَمَّد'],
    ['Chinese inside a longer run', '基础', '汉语基础教材'],
    ['Korean', '한국', '한국어 문법'],
    ['full-width letters', 'sql', 'ＳＱＬ入門'],
    ['a word beside an emoji', 'rocket', '🚀Rockets'],
  ])('%s', async (_, query, title) => {
    expect(await find(query, ['Cooking|Recipes', 'Math', title])).toEqual([title]);
  });

  test('needs every word, in whichever field', async () => {
    const documents = ['Law|Health', 'Law|Trade', 'Nursing|Health'];
    expect(await find('health law', documents)).toEqual(['Law|Health']);
  });

  test('forgives neither two slips in a word nor a wrong digit', async () => {
    expect(await find('fisics', ['Physics'])).toEqual([]);
    expect(await find('calculus 2', ['Calculus 3'])).toEqual([]);
  });

  test('guesses at no slip when a title holds what was typed', async () => {
    expect(await find('law', ['Low Orbits', 'Lab Work', 'Law'])).toEqual(['Law']);
  });

  test('signs are ordinary text', async () => {
    const documents = ['C', 'C#', 'Intro to C++', 'Chemistry', 'On “Hamlet”', "Milton's (2nd)"];
    expect(await find('C++', documents)).toEqual(['Intro to C++']);
    expect(await find('c#', documents)).toEqual(['C#']);
    expect(await find('"', documents)).toEqual(['On “Hamlet”']);
    expect(await find("'", documents)).toEqual(["Milton's (2nd)"]);
    expect(await find('"hamlet', documents)).toEqual(['On “Hamlet”']);
    for (const query of ['.*', '\\', '%', '[', '__proto__']) {
      expect(await find(query, documents)).toEqual([]);
    }
  });

  test('a blank query finds everything, in its own order', async () => {
    expect(await find('  ', ['b', 'a'])).toEqual(['b', 'a']);
  });
});

describe('ranking', () => {
  test('the whole title, then titles, then each later field', async () => {
    const ranked = [
      'Law',
      'Law and Society',
      'Digital Law',
      'Lawyers at Work',
      'Crime|Law',
      'Trade||Law law',
    ];
    expect(await find('law', ranked.toReversed())).toEqual(ranked);
  });

  test('what was typed comes before a guess at part of a title', async () => {
    const ranked = ['Programming|Java', 'Lava Flows'];
    expect(await find('java', [...ranked.toReversed(), 'Geology|Lava'])).toEqual(ranked);
  });

  test('the given order can be kept', async () => {
    const documents = ['Crime|Law', 'Law'];
    expect((await indexOf(documents)).search('law', 'given').documents).toEqual(documents);
  });
});

describe('marks', () => {
  test('cover the words as written', async () => {
    expect(await marked('publ admin', 'ADMINISTRAÇÃO PÚBLICA e Gestão')).toEqual([
      'ADMINISTRAÇÃO PÚBLICA',
    ]);
    expect(await marked('phisics c++', '🚀 Physics in C++, fast')).toEqual(['Physics', 'C++']);
    expect(await marked('基础', '汉语基础教材')).toEqual(['基础']);
  });

  test('an excerpt shows the match that the title does not', async () => {
    const text = `Finance ${'filler '.repeat(40)}with Monte Carlo methods ${'more '.repeat(60)}`;
    const { marks } = (await indexOf([`Finance|${text}`])).search('finance monte');
    expect(excerptOf(text, unmatchedIn('Finance', marks)!)).toMatch(/^…filler .*Monte Carlo.*…$/);
    expect(unmatchedIn('Monte Carlo Finance', marks)).toBeNull();
    expect(excerptOf('Nothing here', marks)).toBeNull();
  });
});

test('drops accents as Unicode does, without asking the engine to', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const letters = Array.from({ length: 0x1f00 }, (_, code) => String.fromCharCode(code));
  const plain = letters.map(plainText);
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
  const wrong = letters.filter((letter, code) => {
    const base = letter.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
    return /^[a-z]$/.test(base) && plain[code] !== base;
  });
  expect(wrong).toEqual([]);
});

test('long work pauses for the screen, and can be abandoned there', async () => {
  let now = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => (now += 1));
  const abort = new AbortController();
  setTimeout(() => abort.abort(), 0);
  const building = indexOf(Array(100).fill('Law'), abort.signal);
  await expect(building).rejects.toBeInstanceOf(AbandonedError);
  expect(now).toBeLessThan(20);
  clock.mockRestore();
});

describe('properties', () => {
  const letter = fc.constantFrom(...'abcde'.split(''));
  const word = fc.string({ unit: letter, minLength: 1, maxLength: 6 });
  const phrase = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));
  const library = fc.uniqueArray(phrase, { minLength: 1, maxLength: 25 });

  test('agrees with a plain scan whenever the scan finds a title', async () => {
    const property = fc.asyncProperty(library, fc.nat(), fc.nat(3), async (titles, at, letters) => {
      const typed = titles[at % titles.length].split(' ').map((each) => each.slice(0, letters + 1));
      const scanned = titles.filter((title) =>
        typed.every((prefix) => title.split(' ').some((each) => each.startsWith(prefix))),
      );
      const index = await indexOf(titles);
      const query = typed.toReversed().join(' ').toUpperCase();
      expect(index.search(query, 'given').documents).toEqual(scanned);
      expect(index.search(query).documents.toSorted()).toEqual(scanned.toSorted());
    });
    await fc.assert(property, seeded);
  });

  test('any one slip in a title still finds it', async () => {
    const title = fc.array(fc.string({ unit: letter, minLength: 4 }), {
      minLength: 1,
      maxLength: 3,
    });
    const property = fc.asyncProperty(title, fc.nat(), fc.nat(3), async (words, place, kind) => {
      const text = words.join(' ');
      const at = place % (text.length - 1);
      const [head, here, next, tail] = [
        text.slice(0, at),
        text[at],
        text[at + 1],
        text.slice(at + 2),
      ];
      const middle = [`z${next}`, next, `z${here}${next}`, next + here][kind];
      expect(await find(head + middle + tail, [text])).toEqual([text]);
    });
    await fc.assert(property, seeded);
  });

  test('any text is found by itself, and any query marks ranges in order', async () => {
    const text = fc.string({ unit: 'binary', maxLength: 20 });
    const property = fc.asyncProperty(text, text, async (title, query) => {
      const index = await SearchIndex.build([title], (each) => [each]);
      expect(index.search(title).documents).toEqual([title]);
      const bounds = markRanges(title, index.search(query + title).marks).flat();
      expect([0, ...bounds, title.length]).toEqual(
        [0, ...bounds, title.length].sort((a, b) => a - b),
      );
    });
    await fc.assert(property, seeded);
  });

  test('sorting in slices equals a stable sort', async () => {
    const property = fc.asyncProperty(
      fc.array(word, { maxLength: 70, size: 'max' }),
      async (keys) => {
        const items = keys.map((key, place) => ({ key, place }));
        const expected = items.toSorted((a, b) => a.key.localeCompare(b.key));
        expect(await sortInSlices(items, ({ key }) => key)).toEqual(expected);
      },
    );
    await fc.assert(property, seeded);
  });
});
