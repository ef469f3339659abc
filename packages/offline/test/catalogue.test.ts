import { DAY, MINUTE, stableId } from '@lectern/domain';
import * as fc from 'fast-check';
import { when } from 'mobx';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { browse, NO_FILTERS, type Filters } from '../src/catalogue';
import { readAnswer } from '../src/catalogue/read-answer';
import type { TestPhone } from './support';
import { openCampus } from './support/campus';

const OTHERS = [
  { title: 'Law', area: 'Law' },
  { title: 'Digital Law', area: 'Law', level: 'postgraduate' },
  { title: 'Ética', area: 'Humanities', description: 'Moral law, from Kant onwards.' },
  { title: 'Databases 10', area: 'Computing' },
  { title: 'Databases 2', area: 'Computing' },
  { title: 'Artificial Intelligence', area: 'Computing', level: 'postgraduate' },
  { title: 'Scientific Computing', area: 'Computing', level: 'postgraduate' },
] as const;

/** Enough text to be parsed and stored in several parts. */
const bulk = (name: string) =>
  Array.from({ length: 40 }, (_, at) => ({
    title: `${name} ${at}`,
    description: 'word '.repeat(2_000),
  }));

async function openCatalogue() {
  const campus = await openCampus({ disciplines: [{ title: 'Compilers' }] });
  await campus.server.addCatalogue([...OTHERS]);
  return { ...campus, phone: await campus.addPhone() };
}

async function view(phone: TestPhone, filters: Partial<Filters> = {}) {
  const { catalogue, account } = phone.engine;
  await when(() => Boolean(catalogue.listing?.index));
  const browsed = browse(
    catalogue.listing!,
    { ...NO_FILTERS, ...filters },
    account.student.courseId,
  );
  return { ...browsed, titles: browsed.courses.map(({ title }) => title) };
}

async function reopenOffline(phone: TestPhone) {
  phone.link.setNetwork('none');
  await phone.launch();
  await phone.engine.catalogue.refresh();
}

const listRequests = (phone: TestPhone) =>
  phone.link.requests.filter(({ path }) => path === '/courses').length;

describe('browsing', () => {
  test("starts with the student's own course and area, or goes by title", async () => {
    const { phone } = await openCatalogue();
    await phone.engine.catalogue.refresh();
    expect((await view(phone)).titles.join()).toBe(
      'Computer Science,Artificial Intelligence,Databases 2,Databases 10,Scientific Computing,Digital Law,Ética,Law',
    );
    expect((await view(phone, { sort: 'title' })).titles.join()).toBe(
      'Artificial Intelligence,Computer Science,Databases 2,Databases 10,Digital Law,Ética,Law,Scientific Computing',
    );
  });

  test('searches titles, areas, disciplines and descriptions', async () => {
    const { phone } = await openCatalogue();
    await phone.engine.catalogue.refresh();
    expect((await view(phone, { query: 'law' })).titles).toEqual(['Law', 'Digital Law', 'Ética']);
    expect((await view(phone, { query: 'law', sort: 'title' })).titles).toEqual([
      'Digital Law',
      'Ética',
      'Law',
    ]);
    expect((await view(phone, { query: 'humanities' })).titles).toEqual(['Ética']);
    expect((await view(phone, { query: 'compilers' })).titles).toEqual(['Computer Science']);
  });

  test('each count is what choosing it would list', async () => {
    const { phone } = await openCatalogue();
    await phone.engine.catalogue.refresh();
    const anyFilters = fc.record({
      query: fc.constantFrom('', 'law', 'c', 'nothing'),
      level: fc.constantFrom(null, 'undergraduate', 'postgraduate'),
      areas: fc.subarray(['Law', 'Computing', 'Humanities', 'Gone']),
    });
    const property = fc.asyncProperty(anyFilters, async (filters) => {
      const { levels, areas } = await view(phone, filters);
      for (const [level, count] of Object.entries(levels)) {
        expect((await view(phone, { ...filters, level })).courses).toHaveLength(count);
      }
      for (const { name, count } of areas) {
        expect((await view(phone, { ...filters, areas: [name] })).courses).toHaveLength(count);
      }
    });
    await fc.assert(property, { seed: 20270106 });
  });

  test('related courses share the area, the closest title first', async () => {
    const { phone, course } = await openCatalogue();
    await phone.engine.catalogue.refresh();
    const related = (level) =>
      phone.engine.catalogue.listing!.relatedTo(course, level).map(({ title }) => title);
    expect(related('postgraduate')).toEqual(['Scientific Computing', 'Artificial Intelligence']);
    expect(related('undergraduate')).toEqual(['Databases 2', 'Databases 10']);
  });

  test('the list can be browsed before it can be searched', async () => {
    const { phone } = await openCatalogue();
    const { catalogue } = phone.engine;
    let now = 0;
    const slowClock = vi.spyOn(performance, 'now').mockImplementation(() => (now += 20));
    onTestFinished(() => slowClock.mockRestore());
    await catalogue.refresh();
    expect(browse(catalogue.listing!, NO_FILTERS, '').courses).toHaveLength(8);
    expect(browse(catalogue.listing!, { ...NO_FILTERS, query: 'law' }, '').preparing).toBe(true);
    expect((await view(phone, { query: 'law' })).preparing).toBe(false);
  });
});

describe('fetching and storing', () => {
  test('launch asks for nothing; the list is stored soon after, and checked once a day', async () => {
    const { phone, clock } = await openCatalogue();
    expect(listRequests(phone)).toBe(0);
    const stored = () =>
      phone.engine.database.read("SELECT value FROM documents WHERE collection = 'catalogue'");
    await clock.advance(MINUTE);
    await expect.poll(stored, { timeout: 30_000 }).toHaveLength(1);
    expect(phone.engine.catalogue.listing).toBeNull();

    await phone.sync();
    await clock.advance(MINUTE);
    expect(listRequests(phone)).toBe(1);
    await phone.sync();
    await clock.advance(DAY);
    await expect.poll(() => listRequests(phone), { timeout: 30_000 }).toBe(2);

    await reopenOffline(phone);
    expect((await view(phone, { query: 'etica' })).titles).toEqual(['Ética']);
    expect(phone.engine.catalogue.failure?.kind).toBe('offline');
  });

  test('a list read ahead follows the daily check, and is indexed once the tab opens', async () => {
    const { phone, server, clock } = await openCatalogue();
    await phone.engine.catalogue.refresh();
    await phone.launch();
    const { catalogue } = phone.engine;
    await catalogue.readAhead();
    expect([catalogue.listing?.courses.length, listRequests(phone)]).toEqual([8, 1]);

    await server.addCatalogue([{ title: 'Zoology' }]);
    await phone.sync();
    await clock.advance(DAY);
    await when(() => catalogue.listing?.courses.length === 9);
    expect(catalogue.listing!.index).toBeNull();

    phone.link.setNetwork('none');
    await catalogue.refresh();
    expect((await view(phone, { query: 'zoo' })).titles).toEqual(['Zoology']);
  });

  test('an unchanged list is not sent again, and a changed one replaces it', async () => {
    const { phone, server } = await openCatalogue();
    await phone.engine.catalogue.refresh();
    await phone.launch();
    const { api, catalogue } = phone.engine;
    await phone.sync();
    const fetchText = vi.spyOn(api, 'fetchText');
    await catalogue.refresh();
    expect(fetchText.mock.settledResults.map(({ value }) => value.kind)).toEqual(['unchanged']);

    await server.addCatalogue([{ title: 'Zoology' }]);
    await catalogue.refresh();
    expect(catalogue.listing!.index).not.toBeNull();
    await reopenOffline(phone);
    expect((await view(phone, { query: 'zoo' })).titles).toEqual(['Zoology']);
  });

  test('the stored list opens while a request hangs', async () => {
    const { phone, clock } = await openCatalogue();
    await phone.engine.catalogue.refresh();
    await phone.launch();
    await phone.sync();
    phone.link.fault = () => 'hangs';
    await clock.advance(DAY);
    await expect.poll(() => listRequests(phone), { timeout: 30_000 }).toBe(2);
    void phone.engine.catalogue.refresh();
    expect((await view(phone)).titles).toHaveLength(8);
  });

  test.each(['portal-page', 'gateway-error', 'dropped'] as const)(
    '%s is a failure, never an empty list',
    async (fault) => {
      const { phone } = await openCatalogue();
      const { catalogue } = phone.engine;
      phone.link.fault = () => fault;
      await catalogue.refresh();
      expect([catalogue.listing, catalogue.failure]).toEqual([null, expect.any(Object)]);
      phone.link.fault = () => 'none';
      await catalogue.refresh();
      expect([catalogue.listing?.courses.length, catalogue.failure]).toEqual([8, null]);
    },
  );

  test('a kill at any step of an update leaves one whole list', async () => {
    const { phone, server } = await openCatalogue();
    await phone.engine.catalogue.refresh();
    await server.addCatalogue(bulk('Seminar'));
    const sizes: number[] = [];
    for (let calls = 1; sizes.at(-1) !== 48; calls += 1) {
      phone.link.setNetwork('wifi');
      await phone.sync();
      const killed = new Promise((resolve) => phone.life.signal.addEventListener('abort', resolve));
      phone.life.callsLeft = calls;
      await Promise.race([killed, phone.engine.catalogue.refresh()]);
      phone.kill();
      await reopenOffline(phone);
      sizes.push(phone.engine.catalogue.listing!.courses.length);
    }
    expect(sizes.length).toBeGreaterThan(8);
    expect(new Set(sizes)).toEqual(new Set([8, 48]));
  });

  test('a full phone shows the list, says that it is not saved, and saves it later', async () => {
    const { phone } = await openCatalogue();
    const { catalogue } = phone.engine;
    phone.databases.full = true;
    await catalogue.refresh();
    expect([catalogue.listing?.courses.length, catalogue.unsaved]).toEqual([8, true]);
    phone.databases.full = false;
    await catalogue.refresh();
    expect(catalogue.unsaved).toBe(false);
    await reopenOffline(phone);
    expect((await view(phone)).titles).toHaveLength(8);
  });

  test('signing out in the middle of an update is no fault', async () => {
    const { phone, server } = await openCatalogue();
    await server.addCatalogue(bulk('Seminar'));
    const { catalogue, database } = phone.engine;
    const commit = vi.spyOn(database, 'commit');
    const refreshed = catalogue.refresh();
    await vi.waitUntil(() => commit.mock.calls.length > 0, { interval: 1, timeout: 30_000 });
    await phone.session.signOut({ keepDownloads: false });
    await refreshed;
    expect(phone.errors).toEqual([]);
  });
});

describe('reading the answer in pieces', () => {
  const courses = Array.from({ length: 300 }, (_, at) => ({
    id: stableId('course', String(at)),
    title: `Course ${at}`,
    level: 'undergraduate',
    area: 'Area},{',
    description: '},{"id":"x"}]} \\"},{'.repeat(at % 40),
    disciplineTitles: ['},{', 'id'],
    classCount: 0,
    durationSec: 0,
  }));
  const text = JSON.stringify({ courses });

  test('text that looks like JSON does not confuse it, nor does another layout', async () => {
    expect(await readAnswer(text)).toMatchObject(courses);
    expect(await readAnswer(JSON.stringify({ courses }, null, 2))).toMatchObject(courses);
    expect(await readAnswer('{"courses":[]}')).toEqual([]);
  });

  test('an answer that is cut short or wrong gives nothing', async () => {
    expect(await readAnswer(text.slice(0, -2))).toBeNull();
    expect(await readAnswer(text.replace('"Course 250"', '250'))).toBeNull();
  });
});

describe('a course page', () => {
  test('opens offline once seen, and follows changes online', async () => {
    const { phone, server } = await openCatalogue();
    const other = await server.addCourse({ key: 'other', disciplines: 2 });
    const seen = async () => {
      const syllabus = phone.engine.catalogue.syllabusOf(other.id);
      await syllabus.refresh();
      return [syllabus.outline?.disciplines.length, syllabus.failure?.kind];
    };
    phone.link.setNetwork('none');
    expect(await seen()).toEqual([undefined, 'offline']);
    phone.link.setNetwork('wifi');
    expect(await seen()).toEqual([2, undefined]);
    await server.addCourse({ key: 'other', disciplines: 3 });
    expect(await seen()).toEqual([3, undefined]);
    await reopenOffline(phone);
    expect(await seen()).toEqual([3, 'offline']);
  });

  test.each([stableId('no', 'course'), 'not-an-id', '../sync'])('%s is no course', async (id) => {
    const { phone } = await openCatalogue();
    const syllabus = phone.engine.catalogue.syllabusOf(id);
    await syllabus.refresh();
    expect([syllabus.outline, syllabus.unknown]).toEqual([null, true]);
  });

  test("the API refuses another course's classes and videos", async () => {
    const { phone, server } = await openCatalogue();
    const other = await server.addCourse({ key: 'other' });
    const params = { id: other.disciplines[0].classes[0].id };
    expect(await phone.engine.api.call('classContent', { params })).toMatchObject({
      kind: 'refused',
    });
    expect(await phone.engine.api.call('videoLink', { params })).toMatchObject({ kind: 'refused' });
  });
});
