import { expect, test } from 'vitest';
import { ok, collegeForFile } from '../../../test/fixture';

const { server, clock, enter } = await collegeForFile();

let courses = 0;

/** Publishes layouts such as `{ a: 'x y', b: 'x:2' }`, where `x:2` is the key x with video 2. */
function newCourse() {
  const course = `moves-${++courses}`;
  return async (layout: Record<string, string>) => {
    const disciplines = Object.entries(layout).map(([key, names]) => ({
      key,
      classes: names.split(' ').map((name) => {
        const [classKey, video = '1'] = name.split(':');
        return { key: classKey, video: Buffer.from(video) };
      }),
    }));
    const outline = await server.addCourse({ key: course, disciplines });
    return outline.disciplines.flatMap(({ classes }) => classes.map(({ id }) => id));
  };
}

test('a moved class keeps its records, its exercises and its time', async () => {
  const { api, lesson, publish } = await enter();
  const body = { positionSec: 9, playedRanges: [[0, 9]], updatedAt: clock.at() };
  await ok(api('PUT', `/progress/${lesson.id}`, body));

  const [renamed] = (await publish({ disciplines: [{ key: 'renamed' }] })).disciplines;
  expect(renamed.id).not.toBe(lesson.disciplineId);
  expect(await ok(api('GET', `/classes/${lesson.id}`))).toEqual({
    ...lesson,
    disciplineId: renamed.id,
  });
  expect((await ok(api('GET', '/sync'))).progress).toMatchObject([
    { classId: renamed.classes[0].id, positionSec: 9 },
  ]);

  await publish({ disciplines: [{ key: 'third', classes: [{ title: 'Edited' }] }] });
  const edited = await ok(api('GET', `/classes/${lesson.id}`));
  const idsOf = ({ questions, exercises }) => [...questions, ...exercises].map(({ id }) => id);
  expect([edited.title, idsOf(edited)]).toEqual(['Edited', idsOf(lesson)]);
});

test('the id lasts through later publishes and moves back', async () => {
  const publish = newCourse();
  const ids = await publish({ a: 'x' });
  for (const layout of [{ b: 'x:2' }, { b: 'x:3' }, { c: 'x' }, { a: 'x:4' }]) {
    expect(await publish(layout)).toEqual(ids);
  }
});

test('new classes in the place that one left get ids of their own', async () => {
  const publish = newCourse();
  const [first] = await publish({ a: 'x' });
  await publish({ b: 'x' });
  const [second] = await publish({ a: 'x', b: 'x' });
  expect(await publish({ c: 'x', b: 'x' })).toEqual([second, first]);
  const [third, ...moved] = await publish({ a: 'x', b: 'x', c: 'x' });
  expect(moved).toEqual([first, second]);
  expect(new Set([first, second, third]).size).toBe(3);
});

test('classes with one key are told apart by their videos, and never guessed', async () => {
  const publish = newCourse();
  const [one, two] = await publish({ a: 'x:1', b: 'x:2' });
  expect(await publish({ c: 'x:2', d: 'x:1' })).toEqual([two, one]);
  expect(new Set([one, two, ...(await publish({ e: 'x:3', f: 'x:4' }))]).size).toBe(4);
});

test('undoing a move that was in doubt brings the records back', async () => {
  const publish = newCourse();
  const ids = await publish({ a: 'x', b: 'x' });
  await publish({ c: 'x', d: 'x' });
  expect(await publish({ a: 'x', b: 'x' })).toEqual(ids);
});

test('a removed class returns elsewhere only with its video', async () => {
  const publish = newCourse();
  const [x, y, z] = await publish({ a: 'x y z' });
  await publish({ a: 'z' });
  const later = await publish({ a: 'z', b: 'x y:2' });
  expect(later.slice(0, 2)).toEqual([z, x]);
  expect(later[2]).not.toBe(y);
});
