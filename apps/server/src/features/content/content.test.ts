import { randomUUID } from 'node:crypto';
import { HOUR, SERVER_TIME_HEADER } from '@lectern/domain';
import { describe, expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../../test/fixture';
import { prepareCourse, prepareListing } from '../../../test/support/courses';
import { storeCourses } from './store-courses';

const { server, clock, enter, dump } = await collegeForFile();
const classesOf = (course) => course.disciplines.flatMap(({ classes }) => classes);
const store = async (spec) =>
  (await storeCourses(server.college, [await prepareCourse(server.dataDir, spec)]))[0];

describe('reading', () => {
  test('the outline is in order and counts exercises', async () => {
    const { api, course } = await enter({ disciplines: 11, classes: 2 });
    const outline = await ok(api('GET', `/courses/${course.id}`));
    expect(outline.disciplines.map(({ order }) => order)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11,
    ]);
    expect(outline.disciplines[10].classes).toMatchObject([
      { title: 'Class 11.1', order: 1, questionCount: 2, essayCount: 2, videoSizeBytes: 4096 },
      { title: 'Class 11.2', order: 2 },
    ]);
    expect(await outcome(api('GET', `/courses/${randomUUID()}`))).toBe('404 not_found');
  });

  test('the catalogue sums up taught and listed courses', async () => {
    const { api, course } = await enter({ disciplines: 2 });
    await server.addCatalogue([{ title: 'ADMINISTRAÇÃO 📚' }, { title: 'Administracao 📚' }]);
    const { courses } = await ok(api('GET', '/courses'));
    expect(courses.find(({ id }) => id === course.id)).toMatchObject({
      disciplineTitles: ['Discipline 1', 'Discipline 2'],
      classCount: 6,
      durationSec: 3600,
    });
    expect(courses.filter(({ classCount }) => classCount === 0).map(({ title }) => title)).toEqual([
      'Administracao 📚',
      'ADMINISTRAÇÃO 📚',
    ]);
  });

  test('an ETag holds until that content changes', async () => {
    const { api, course, publish } = await enter();
    for (const path of ['/courses', `/courses/${course.id}`]) {
      const { headers } = await api('GET', path);
      const again = () => api('GET', path, undefined, { 'if-none-match': headers.get('etag')! });
      expect(headers.get('content-encoding')).toBe('gzip');
      const unchanged = await again();
      expect([unchanged.status, unchanged.body.length]).toEqual([304, 0]);
      expect(unchanged.headers.get(SERVER_TIME_HEADER)).toBe(clock.at());
      await publish({ title: path });
      expect(JSON.stringify(await ok(again()))).toContain(`"title":"${path}"`);
    }
  });

  test('a client that cannot unzip gets plain text', async () => {
    const { api } = await enter();
    const { headers, body } = await api('GET', '/courses', undefined, {
      'accept-encoding': 'identity',
    });
    expect(headers.has('content-encoding')).toBe(false);
    expect(body.courses).not.toEqual([]);
  });

  test('a summary of several megabytes comes back whole', async () => {
    const summaryHtml = `<p>${"é'?\\".repeat(1_000_000)}</p>`;
    const captions = [{ startSec: 0.5, endSec: 2, text: 'Olá' }];
    const { api, lesson } = await enter({ classes: [{ summaryHtml, captions }] });
    const content = await ok(api('GET', `/classes/${lesson.id}`));
    expect(content.summaryHtml === summaryHtml).toBe(true);
    expect(content.captions).toEqual(captions);
  });
});

describe('publishing again', () => {
  test('only a changed class gets a new time, later even when the clock went back', async () => {
    const { course, publish } = await enter();
    const published = clock.at();
    clock.advance(-HOUR);
    const again = await publish({ classes: [{}, { summaryHtml: '<p>Better</p>' }, {}] });
    expect(classesOf(again).map(({ id }) => id)).toEqual(classesOf(course).map(({ id }) => id));
    expect(classesOf(again).map(({ updatedAt }) => updatedAt)).toEqual([
      published,
      clock.at(HOUR + 1),
      published,
    ]);
  });

  test('reordering changes no class', async () => {
    const [a, b] = ['a', 'b'].map((key) => ({ key, title: key, summaryHtml: key }));
    expect(await store({ key: 'order', classes: [a, b] })).toMatchObject({
      outcome: 'added',
      classes: { added: 2 },
    });
    expect(await store({ key: 'order', classes: [a, b] })).toMatchObject({ outcome: 'unchanged' });
    expect(await store({ key: 'order', classes: [b, a] })).toMatchObject({
      outcome: 'updated',
      classes: { unchanged: 2, updated: 0 },
    });
    expect(await store({ key: 'order', classes: [b] })).toMatchObject({ classes: { hidden: 1 } });
  });

  test('a removed class is hidden, and comes back with its records', async () => {
    const { api, lesson, publish } = await enter();
    await ok(
      api('PUT', `/progress/${lesson.id}`, {
        positionSec: 9,
        playedRanges: [],
        updatedAt: clock.at(),
      }),
    );

    expect(
      (await publish({ disciplines: [{ key: 'other', classes: [{ key: 'new' }] }] })).disciplines,
    ).toHaveLength(1);
    expect(await outcome(api('GET', `/classes/${lesson.id}`))).toBe('404 not_found');
    expect(await outcome(api('GET', `/classes/${lesson.id}/video`))).toBe('404 not_found');

    await publish();
    expect(await ok(api('GET', `/classes/${lesson.id}`))).toEqual(lesson);
    expect((await ok(api('GET', '/sync'))).progress).toMatchObject([{ positionSec: 9 }]);
  });

  test('a catalogue row leaves a taught course alone', async () => {
    const { key } = await enter();
    const before = await dump();
    const changes = await storeCourses(server.college, [prepareListing({ key, title: 'Other' })]);
    expect(changes).toMatchObject([{ outcome: 'skipped' }]);
    expect(await dump()).toEqual(before);
  });

  test('a failure in the last course stores none of them', async () => {
    const good = await prepareCourse(server.dataDir, { key: 'good' });
    const bad = await prepareCourse(server.dataDir, {
      key: 'bad',
      classes: [{ questions: [{ stem: null }] }],
    });
    const before = await dump();
    await expect(storeCourses(server.college, [good, bad])).rejects.toThrow(/null/i);
    expect(await dump()).toEqual(before);
  });
});
