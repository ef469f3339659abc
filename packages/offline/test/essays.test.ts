import { limits, SECOND } from '@lectern/domain';
import { describe, expect, test } from 'vitest';
import { openCampus } from './support/campus';

const TEXT = 'A heap keeps its smallest key at the root.';

async function openEssay() {
  const campus = await openCampus({ everyClass: { essays: 1 } });
  const { exercises } = await campus.server.classContent(campus.classes[0].id);
  const phone = await campus.addPhone();
  const [exercise] = exercises;
  const attach = (...uris) => {
    phone.essayFakes.pick = () => ({ kind: 'picked', uris });
    return phone.engine.essays.attachPhotos(exercise, 'gallery');
  };
  const draft = () => phone.engine.essays.drafts.of(exercise.id);
  return { ...campus, phone, exercise, attach, draft };
}

describe('drafts', () => {
  test('are saved five seconds into typing, however it goes on, and survive a kill', async () => {
    const { phone, exercise, clock, draft } = await openEssay();
    for (const text of ['A', 'A h', 'A he', 'A hea', 'A heap']) {
      phone.engine.essays.drafts.type(exercise, text);
      await clock.advance(SECOND);
    }
    await phone.launch();
    expect(draft()).toMatchObject({ text: 'A heap', exercise });
  });

  test('are saved on leaving the app and when the sign-in ends', async () => {
    const { phone, exercise, clock, student, draft } = await openEssay();
    phone.engine.essays.drafts.type(exercise, 'First');
    phone.session.setForeground(false);
    await clock.advance(0);
    await phone.launch();
    expect(draft().text).toBe('First');

    phone.engine.essays.drafts.type(exercise, 'Second');
    await phone.session.signOut({ keepDownloads: false });
    await phone.signIn(student);
    expect(draft().text).toBe('Second');
  });

  test('keep their text through a full disk, and are saved once there is room', async () => {
    const { phone, exercise, clock, draft } = await openEssay();
    const { drafts } = phone.engine.essays;
    phone.databases.full = true;
    drafts.type(exercise, TEXT);
    expect([await drafts.save(), drafts.saveFailed, draft().text]).toEqual([false, true, TEXT]);

    phone.databases.full = false;
    await clock.advance(5 * SECOND);
    expect([drafts.saveFailed, drafts.isSaved(exercise.id)]).toEqual([false, true]);
  });
});

describe('photos', () => {
  test('stop at three, and an unreadable one is named without losing the others', async () => {
    const { attach, draft } = await openEssay();
    expect(await attach('one', 'broken')).toBe('unreadable');
    expect(await attach('two', 'three', 'four')).toBe('done');
    await attach('five');
    expect(draft().photoIds).toHaveLength(3);
  });

  test('are compressed until they fit', async () => {
    const { phone, attach, draft } = await openEssay();
    phone.essayFakes.fullBytes = 3 * limits.photoBytes;
    await attach('large');
    const jpeg = await phone.engine.essays.drafts.readPhoto(draft().photoIds[0]);
    expect(Buffer.from(jpeg, 'base64').length).toBeLessThanOrEqual(limits.photoBytes);
  });

  test('taken while the system destroyed the app are attached on return', async () => {
    const { phone, exercise, draft } = await openEssay();
    const opened = Promise.withResolvers();
    phone.essayFakes.pick = () => new Promise(() => opened.resolve());
    phone.engine.essays.drafts.type(exercise, TEXT);
    void phone.engine.essays.attachPhotos(exercise, 'camera');
    await opened.promise;
    await phone.launch();

    phone.essayFakes.pending = ['taken'];
    await phone.engine.essays.recoverPhotos(exercise.id);
    expect(draft()).toMatchObject({ text: TEXT, photoIds: [expect.any(String)], picking: false });
  });
});

describe('submitting', () => {
  test('needs a connection, and queues nothing without one', async () => {
    const { phone, exercise, draft, onServer } = await openEssay();
    phone.link.setNetwork('none');
    phone.engine.essays.drafts.type(exercise, TEXT);
    expect(await phone.engine.essays.submit(exercise)).toMatchObject({ kind: 'offline' });
    phone.link.setNetwork('wifi');
    await phone.sync();
    expect([draft().text, (await onServer()).essays]).toEqual([TEXT, []]);
  });

  const steps = [0, 1, 2, 3];
  test.each(steps.flatMap((step) => ['dropped', 'reply-lost'].map((fault) => [step, fault])))(
    'is safe to repeat after request %i was %s',
    async (step, fault) => {
      const { phone, exercise, attach, draft, onServer } = await openEssay();
      const { essays } = phone.engine;
      essays.drafts.type(exercise, TEXT);
      await attach('one', 'two');
      let sent = 0;
      phone.link.fault = () => (sent++ === step ? fault : 'none');
      expect(await essays.submit(exercise)).toMatchObject({ kind: 'offline' });
      expect(await essays.submit(exercise)).toEqual({ kind: 'submitted' });

      const photoKeys = [expect.any(String), expect.any(String)];
      expect((await onServer()).essays).toMatchObject([
        { text: TEXT, status: 'submitted', photoKeys },
      ]);
      expect(draft()).toBeUndefined();
    },
  );

  test('leaves out a photo removed after a failed try', async () => {
    const { phone, exercise, attach, draft, onServer } = await openEssay();
    const { essays } = phone.engine;
    essays.drafts.type(exercise, TEXT);
    await attach('private');
    phone.link.fault = ({ path }) => (path.endsWith('/submit') ? 'dropped' : 'none');
    await essays.submit(exercise);
    await essays.drafts.removePhoto(exercise.id, draft().photoIds[0]);
    phone.link.fault = () => 'none';
    await essays.submit(exercise);
    expect((await onServer()).essays).toMatchObject([{ status: 'submitted', photoKeys: [] }]);
  });

  test('on another device first leaves this draft for the student to decide on', async () => {
    const { phone, exercise, addPhone, draft } = await openEssay();
    const other = await addPhone();
    other.engine.essays.drafts.type(exercise, TEXT);
    await other.engine.essays.submit(exercise);

    phone.engine.essays.drafts.type(exercise, 'Something else, written on the train.');
    expect(await phone.engine.essays.submit(exercise)).toMatchObject({ code: 'conflict' });
    expect(phone.engine.essays.submissionOf(exercise.id).text).toBe(TEXT);
    expect(draft().text).toMatch(/on the train/);
  });
});
