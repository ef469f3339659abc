import { startTestServer } from '@lectern/server/testing';
import { when } from 'mobx';
import { beforeAll, describe, expect, test } from 'vitest';
import { browse, NO_FILTERS, type Listing } from '../src/catalogue';
import { TestPhone } from './support';
import {
  readSampleCourses,
  sampleCatalogueFiles,
  seededDraw,
  withoutAccents,
} from './support/sample-catalogues';

const OWN = { title: 'Own course', level: 'undergraduate', area: 'Own area' } as const;
const SEEDS = (process.env.SEARCH_SEEDS ?? '20270106').split(',').map(Number);
const DRAWN = 200;

/** One character wrong, missing, extra or swapped, anywhere: a space or a short word too. */
function withSlip(text: string, draw: (below: number) => number): string {
  const at = draw(text.length);
  const letter = String.fromCharCode(97 + draw(26));
  const [here, next] = [text[at], text.charAt(at + 1)];
  const middle = [letter + next, next, letter + here + next, next + here][draw(4)];
  const slipped = text.slice(0, at) + middle + text.slice(at + 2);
  return slipped === text ? withSlip(text, draw) : slipped;
}

describe.skipIf(sampleCatalogueFiles.length === 0)(
  'two real catalogues, published and fetched',
  () => {
    const samples = readSampleCourses();
    let listing: Listing;
    const view = (filters) => browse(listing, { ...NO_FILTERS, ...filters }, '');

    beforeAll(async () => {
      const server = await startTestServer();
      const phone = new TestPhone(server.url);
      await server.addCourse(OWN);
      await server.admin('publish', ...sampleCatalogueFiles);
      const { catalogue } = await phone.signIn(await server.addStudent());
      await catalogue.refresh();
      listing = catalogue.listing!;
      await when(() => listing.index !== null);
      return () => {
        phone.dispose();
        return server.dispose();
      };
    });

    test('every count equals one made from the files', () => {
      const all = [...samples, OWN];
      const names = [...new Set(all.map(({ area }) => area))];
      expect(names.length).toBeGreaterThan(256);
      for (const level of [null, 'undergraduate', 'postgraduate']) {
        const atLevel = all.filter((row) => level === null || row.level === level);
        const { courses, areas } = view({ level });
        expect(courses).toHaveLength(atLevel.length);
        expect(new Map(areas.map(({ name, count }) => [name, count]))).toEqual(
          new Map(names.map((name) => [name, atLevel.filter(({ area }) => area === name).length])),
        );
      }
    });

    test('no entity is left to show', () => {
      const entity = /&(#\d+|#x[\da-f]+|[a-z]+\d*);/i;
      expect(samples.some(({ description }) => entity.test(description))).toBe(true);
      expect(listing.courses.filter((course) => entity.test(JSON.stringify(course)))).toEqual([]);
    });

    test.each(SEEDS)('200 titles drawn by seed %i are among the first three results', (seed) => {
      const draw = seededDraw(seed);
      const titles = Array.from({ length: DRAWN }, () =>
        withoutAccents(samples[draw(samples.length)].title),
      );
      const missed = (typing: (title: string) => string) =>
        titles
          .map((title) => ({ title, query: typing(title) }))
          .filter(({ title, query }) => {
            const first = view({ query }).courses.slice(0, 3);
            return !first.some((course) => withoutAccents(course.title) === title);
          });
      const [plain, slipped] = [missed((title) => title), missed((title) => withSlip(title, draw))];
      if (process.env.SEARCH_SEEDS) console.log(`Seed ${seed} missed:`, { plain, slipped });
      expect(plain.length, JSON.stringify(plain)).toBeLessThanOrEqual(DRAWN * 0.01);
      expect(slipped.length, JSON.stringify(slipped)).toBeLessThanOrEqual(DRAWN * 0.05);
    });
  },
);
