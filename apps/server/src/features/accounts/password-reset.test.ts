import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { HOUR } from '@lectern/domain';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../../test/fixture';
import { readMail } from '../../../test/support/test-server';

describe('with the outbox', async () => {
  const { server, clock, enter } = await collegeForFile();
  const forgot = (email: string) => ok(server.api('POST', '/auth/forgot', { email }));
  const reset = (token: string, password = 'a new password') =>
    outcome(server.api('POST', '/auth/reset', { token, password }));

  async function tokensOf({ email }) {
    const mails = (await server.outbox()).filter((mail) => mail.text.includes(`<${email}>`));
    return mails.map(({ link }) => link.split('#')[1]);
  }

  test('a link works once, and ends the old password, other links and every sign-in', async () => {
    const { api, student } = await enter();
    await forgot(student.email);
    await forgot(student.email);
    const [first, second] = await tokensOf(student);

    expect(await reset(first, 'short')).toBe('400 invalid_request');
    expect(new Set(await Promise.all([reset(first), reset(first)]))).toEqual(
      new Set(['200', '403 link_invalid']),
    );
    expect(await reset(second)).toBe('403 link_invalid');
    expect(await outcome(api('GET', '/sync'))).toBe('401 signed_out');
    await expect(server.signIn(student)).rejects.toThrow('401');
    await server.signIn({ ...student, password: 'a new password' });
  });

  test('a link expires after an hour', async () => {
    const { student } = await enter();
    await forgot(student.email);
    const [token] = await tokensOf(student);
    clock.advance(HOUR);
    expect(await reset(token)).toBe('403 link_invalid');
  });

  test('an unknown address gets the same answer and no mail', async () => {
    const { student } = await enter();
    const before = (await server.outbox()).length;
    expect(await forgot('nobody@college.test')).toEqual(await forgot(student.email));
    expect(await server.outbox()).toHaveLength(before + 1);
  });

  test('a stranger can neither flood a mailbox nor spoil the links in it', async () => {
    const { student } = await enter();
    await Promise.all(Array.from({ length: 9 }, () => forgot(student.email)));
    const tokens = await tokensOf(student);
    expect(tokens).toHaveLength(5);
    expect(await reset(tokens[0])).toBe('200');
  });
});

describe('with an SMTP server', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('full') ? new Error('Mailbox full') : null),
    async onData(stream, { envelope }, done) {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        ...readMail(await text(stream)),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => new Promise((resolve) => smtp.close(resolve)));
  const { server, enter, dump } = await collegeForFile({
    env: {
      SMTP_URL: `smtp://college:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      PUBLIC_URL: 'https://college.test',
      MAIL_FROM: 'Registry <registry@college.test>',
    },
  });
  await enter();

  test('a refused mail is logged, and the student is answered as ever', async () => {
    const { email } = await server.addStudent({ email: 'full@college.test' });
    await ok(server.api('POST', '/auth/forgot', { email }));
    await expect.poll(() => server.logs.join(), { timeout: 20_000 }).toContain('Mailbox full');
    expect((await dump()).resetLinks).toEqual([]);
  });

  test('a student with no password gets a link, at their address only', async () => {
    const { email } = await server.addStudent({
      password: null,
      name: 'Ana\r\nBcc: spy@college.test',
    });
    await ok(server.api('POST', '/auth/forgot', { email }, { 'x-forwarded-host': 'forged.test' }));
    expect(await server.outbox()).toEqual([]);

    expect(received).toMatchObject([
      { to: [email], text: expect.stringContaining('From: Registry <registry@college.test>') },
    ]);
    const [page, token] = received[0].link.split('#');
    expect(page).toBe('https://college.test/api/auth/reset');
    await ok(server.api('POST', '/auth/reset', { token, password: 'my first password' }));
    await server.signIn({ email, password: 'my first password' });
  });
});
