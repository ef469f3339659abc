import { glob, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestServer } from '@lectern/server/testing';
import { afterAll, beforeAll, expect, it } from 'vitest';

const DEMO = join(import.meta.dirname, '../demo');
const find = (pattern) => Array.fromAsync(glob(join(DEMO, pattern)));

let server;

async function signIn(name) {
  return server.signIn({ email: `${name}@lectern.example`, password: 'lectern-demo' });
}

async function classesOf(name) {
  const api = await signIn(name);
  const { student } = (await api('GET', '/sync')).body;
  const { disciplines } = (await api('GET', `/courses/${student.courseId}`)).body;
  const outlines = disciplines.flatMap(({ classes }) => classes);
  return Promise.all(outlines.map(async ({ id }) => (await api('GET', `/classes/${id}`)).body));
}

beforeAll(async () => {
  server = await startTestServer();
  await server.admin('publish', ...(await find('courses/*')), join(DEMO, 'catalogue.jsonl'));
  await server.admin('enrol', join(DEMO, 'roster.csv'));
});

afterAll(() => server.dispose());

it('lists at least 24 courses over both levels and six areas', async () => {
  const api = await signIn('ada');
  const { courses } = (await api('GET', '/courses')).body;
  expect(courses.length).toBeGreaterThanOrEqual(24);
  expect(new Set(courses.map(({ level }) => level)).size).toBe(2);
  expect(new Set(courses.map(({ area }) => area)).size).toBeGreaterThanOrEqual(6);
});

it.each([
  ['ada', 9],
  ['grace', 4],
])('gives %s %i classes, captioned throughout and complete offline', async (name, count) => {
  const classes = await classesOf(name);
  expect(classes).toHaveLength(count);
  for (const { title, durationSec, captions, questions, summaryHtml } of classes) {
    const captioned = captions.reduce((sum, cue) => sum + cue.endSec - cue.startSec, 0);
    expect(captioned / durationSec, title).toBeGreaterThan(0.9);
    expect(captions.at(-1).endSec, title).toBeLessThanOrEqual(durationSec);
    expect(questions.length, title).toBeGreaterThanOrEqual(3);
    expect(summaryHtml, title).not.toMatch(/src="(?!data:)|\\[([]/);
  }
});

it('has a class of exactly ten minutes, with pictures and formulas in its summary', async () => {
  const [, , trees] = await classesOf('ada');
  expect(trees).toMatchObject({ title: 'Binary search trees', durationSec: 600 });
  expect(trees.summaryHtml).toContain('src="data:image/');
  expect(trees.summaryHtml).toContain('<math');
});

it('keeps its media under 15 MB', async () => {
  const files = await Promise.all((await find('courses/*/*')).map((file) => stat(file)));
  expect(files.reduce((sum, { size }) => sum + size, 0)).toBeLessThan(15_000_000);
});
