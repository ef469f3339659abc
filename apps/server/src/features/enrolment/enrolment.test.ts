import { expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../../test/fixture';
import { enrolStudents } from './enrol';

const { server, enter, dump } = await collegeForFile();
const enrol = (...roster) => enrolStudents(server.college, roster);
const entryOf = ({ student: { email, name, password }, key }) => ({
  email,
  name,
  password,
  courseKey: key,
});
const login = (email: string, password: string) =>
  outcome(server.api('POST', '/auth/login', { email, password }));

test('enrolling again changes nothing', async () => {
  const entry = entryOf(await enter());
  const before = await dump();
  expect(await enrol(entry)).toEqual({ kind: 'enrolled', added: 0, updated: 0, unchanged: 1 });
  await enrol({ ...entry, password: undefined });
  expect(await dump()).toEqual(before);
});

test('an unknown course enrols nobody', async () => {
  const entry = { ...entryOf(await enter()), email: 'new@college.test' };
  const before = await dump();
  expect(await enrol(entry, { ...entry, email: 'x@college.test', courseKey: 'typo' })).toEqual({
    kind: 'unknown-courses',
    keys: ['typo'],
  });
  expect(await dump()).toEqual(before);
});

test('a former student returns, or moves to another course, under the same id', async () => {
  const [ana, ben] = [await enter(), await enter({ level: 'postgraduate' })];
  await server.unenrol(ana.student.email);
  expect(await enrol({ ...entryOf(ana), courseKey: ben.key })).toMatchObject({ updated: 1 });
  expect(await ok(ana.api('GET', '/sync'))).toMatchObject({
    enrolled: true,
    student: { id: ana.student.id, courseId: ben.course.id, level: 'postgraduate' },
  });
  expect(await outcome(ana.api('GET', `/classes/${ana.lesson.id}`))).toBe('403 not_enrolled');
});

test("a roster replaces its own password, but never the student's choice", async () => {
  const ana = await enter();
  const { email } = ana.student;
  await enrol({ ...entryOf(ana), password: 'second from roster' });
  expect(await login(email, 'second from roster')).toBe('200');
  expect(await outcome(ana.api('GET', '/sync'))).toBe('401 signed_out');

  await ok(server.api('POST', '/auth/forgot', { email }));
  const token = (await server.outbox())[0].link.split('#')[1];
  await ok(server.api('POST', '/auth/reset', { token, password: 'my own choice' }));
  await enrol({ ...entryOf(ana), password: 'third from roster' });
  expect(await login(email, 'my own choice')).toBe('200');
});

test('addresses that differ only by an accent are two students', async () => {
  const entry = entryOf(await enter());
  expect(
    await enrol({ ...entry, email: 'jose@college.test' }, { ...entry, email: 'josé@college.test' }),
  ).toMatchObject({ added: 2 });
});
