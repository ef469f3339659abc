import { SECOND } from '@lectern/domain';
import { describe, expect, test } from 'vitest';
import { openCampus, watch } from './support/campus';

describe('signing in', () => {
  test('a wrong password and no connection are told apart, and store nothing', async () => {
    const { addPhone, student } = await openCampus();
    const phone = await addPhone();
    await phone.session.signOut({ keepDownloads: false });

    const wrong = await phone.session.signIn({ email: student.email, password: 'not it' });
    expect(wrong).toMatchObject({ kind: 'refused', code: 'wrong_credentials' });
    phone.link.setNetwork('none');
    expect(await phone.session.signIn(student)).toMatchObject({ kind: 'offline' });
    expect(phone.session.state).toMatchObject({ kind: 'signed-out', expired: false });
    expect(phone.keychain.secret).toBeNull();
  });

  test('launch does not wait for a server that never answers', async () => {
    const { addPhone, classes } = await openCampus();
    const phone = await addPhone();
    phone.link.fault = () => 'hangs';
    await phone.launch();
    expect(phone.engine.course.classes).toEqual(classes);
  });

  test('a locked keychain signs nobody out', async () => {
    const { addPhone, classes } = await openCampus();
    const phone = await addPhone();
    phone.keychain.locked = true;
    await phone.launch({ foreground: false });
    await watch(phone, classes[0], 0, 10);
    await phone.sync();
    expect(phone.engine.queue.unsent).toMatchObject([{ attempts: 0 }]);

    phone.keychain.locked = false;
    await phone.sync();
    expect(phone.engine.queue.unsent).toEqual([]);
  });

  test('a token that outlived the app is deleted', async () => {
    const { addPhone } = await openCampus();
    const phone = await addPhone();
    phone.settings.clear();
    await phone.launch();
    expect(phone.session.state.kind).toBe('signed-out');
    expect(phone.keychain.secret).toBeNull();
  });

  test('data of a newer format is left alone, and the student is told why', async () => {
    const { addPhone } = await openCampus();
    const phone = await addPhone();
    for (const file of phone.databases.files.values()) file.exec('PRAGMA user_version = 99');
    await phone.launch();
    expect(() => phone.engine).toThrow(/newer Lectern/);
  });
});

describe('leaving', () => {
  test('a 401 returns to sign-in, and the queue goes on when the student is back', async () => {
    const { addPhone, classes, server, student, onServer } = await openCampus();
    const phone = await addPhone();
    await server.revokeTokens(student.email);
    await watch(phone, classes[0], 0, 90);
    await expect
      .poll(() => phone.session.state)
      .toEqual({ kind: 'signed-out', expired: true, email: student.email });
    expect(phone.keychain.secret).toBeNull();

    await phone.signIn(student);
    expect((await onServer()).progress).toMatchObject([{ positionSec: 90 }]);
  });

  test('a 401 for an older token signs nobody out', async () => {
    const { addPhone, student } = await openCampus();
    const phone = await addPhone();
    const held = Promise.withResolvers();
    phone.link.fault = ({ path }) => (path === '/courses' ? held.promise : 'none');
    const late = phone.engine.api.call('catalogue', {});
    await phone.session.signOut({ keepDownloads: true });
    await phone.signIn(student);

    held.resolve('none');
    await late;
    await phone.sync();
    expect(phone.session.state.kind).toBe('signed-in');
  });

  test('signing out revokes the token', async () => {
    const { addPhone, server } = await openCampus();
    const phone = await addPhone();
    const { value: headers } = await phone.engine.api.authorise();
    await phone.session.signOut({ keepDownloads: true });
    expect((await server.api('GET', '/sync', undefined, headers)).status).toBe(401);
  });

  test('signing out waits only briefly for a server that hangs, and says what is unsent', async () => {
    const { addPhone, classes, clock } = await openCampus();
    const phone = await addPhone();
    phone.link.fault = () => 'hangs';
    await watch(phone, classes[0], 0, 10);
    const unsent = phone.session.flushBeforeSignOut();
    await clock.advance(4 * SECOND);
    expect(await unsent).toBe(1);
  });

  test("another student on the phone sees and sends nothing of the first one's", async () => {
    const { addPhone, classes, server, student, onServer } = await openCampus({
      everyClass: { questions: 1 },
    });
    const other = await server.addStudent();
    const phone = await addPhone();
    const { questions } = await server.classContent(classes[0].id);
    phone.link.setNetwork('none');
    await watch(phone, classes[0], 0, 90);
    await phone.engine.answers.submit(questions[0], 0);
    expect(await phone.session.flushBeforeSignOut()).toBe(2);
    await phone.session.signOut({ keepDownloads: true });

    phone.link.setNetwork('wifi');
    const second = await phone.signIn(other);
    expect([second.progress.latest, second.answers.all, second.queue.unsent]).toEqual([
      undefined,
      [],
      [],
    ]);
    for (const owner of [student, other])
      expect(await onServer(owner)).toMatchObject({ progress: [], answers: [] });

    await phone.session.signOut({ keepDownloads: false });
    await phone.signIn(student);
    expect(await onServer()).toMatchObject({
      progress: [{ positionSec: 90 }],
      answers: [{ correct: true }],
    });
  });

  test('a deletion request is confirmed only once the college has it', async () => {
    const { addPhone, server, student } = await openCampus();
    const phone = await addPhone();
    phone.link.setNetwork('none');
    expect(await phone.engine.account.requestDeletion()).toMatchObject({ kind: 'offline' });
    expect(phone.engine.account.deletionRequestedAt).toBeNull();

    phone.link.setNetwork('wifi');
    await phone.engine.account.requestDeletion();
    expect(phone.engine.account.deletionRequestedAt).not.toBeNull();
    expect(await server.admin('deletions')).toContain(student.email);
  });
});
