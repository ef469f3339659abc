import { DAY } from '@lectern/domain';
import { expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../../test/fixture';
import { forgetExpired } from './sessions';

const { server, clock, enter, dump } = await collegeForFile({ slowPasswords: true });
const login = (email: string, password: string) =>
  server.api('POST', '/auth/login', { email, password });

test('signing in forgives the case of an address and the composition of an accent', async () => {
  await enter();
  const { email, id } = await server.addStudent({ password: 'coração aberto'.normalize('NFC') });
  const { student } = await ok(
    login(` ${email.toUpperCase()} `, 'coração aberto'.normalize('NFD')),
  );
  expect(student.id).toBe(id);
});

test('a wrong password, an unknown address and an account with no password look alike', async () => {
  const { student } = await enter();
  const invited = await server.addStudent({ password: null });
  for (const email of [student.email, 'nobody@college.test', invited.email]) {
    const { status, body } = await login(email, 'wrong password');
    expect([status, body.error]).toEqual([
      401,
      { code: 'wrong_credentials', message: 'The e-mail address or password is wrong.' },
    ]);
  }
});

test('the database holds neither token nor password', async () => {
  const { api, student } = await enter();
  const everything = JSON.stringify(await dump());
  expect(everything).not.toContain(api.token);
  expect(everything).not.toContain(student.password);
  expect(everything).toContain('$argon2id$v=19$m=19456,t=2');
});

test('signing out ends that sign-in only', async () => {
  const { api, student } = await enter();
  const otherPhone = await server.signIn(student);
  await ok(api('POST', '/auth/logout'));
  expect(await outcome(api('GET', '/sync'))).toBe('401 signed_out');
  await ok(otherPhone('GET', '/sync'));
});

test('a token lasts 180 days from its last use, and is then forgotten', async () => {
  const { api } = await enter();
  for (const _ of [1, 2]) {
    clock.advance(179 * DAY);
    await forgetExpired(server.college);
    await ok(api('GET', '/sync'));
    await server.idle();
  }
  clock.advance(180 * DAY);
  expect(await outcome(api('GET', '/sync'))).toBe('401 signed_out');
  await forgetExpired(server.college);
  expect((await dump()).sessions).toEqual([]);
});
