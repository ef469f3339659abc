import { existsSync, writeFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { migrations } from '../../src/storage/migrations';
import { TestPhone } from '../support';
import { openCampus, watch } from '../support/campus';
import { COURSE, fixturePath, readStoredPhone, type StoredPhone } from './stored-phone';

const CURRENT = migrations.length;
const FORMATS = migrations.map((_, index) => index + 1);

// A new format stores its fixture on the first run. Commit it, and never make it again.
test.skipIf(existsSync(fixturePath(CURRENT, 'sqlite')))(
  'stores a phone of a new format',
  async () => {
    const { addPhone, classes, server } = await openCampus(COURSE);
    const phone = await addPhone();
    const { answers, downloads, essays, reminders, review, storageKey } = phone.engine;
    const [first, second] = await Promise.all(classes.map(({ id }) => server.classContent(id)));
    await watch(phone, first, 0, 120);
    await answers.submit(first.questions[0], 0);
    await review.addQuestions(first, [first.questions[1].id]);
    essays.drafts.type(first.exercises[0], 'An essay that was submitted.');
    await essays.submit(first.exercises[0]);
    await downloads.request([first.id]);
    await downloads.settled();
    await phone.sync();

    phone.link.setNetwork('none');
    await watch(phone, first, 120, 420);
    await answers.submit(first.questions[1], 2);
    await review.addClass(second.id, 75);
    await review.setNote({ kind: 'class', refId: second.id }, 'Rotações');
    await reminders.savePrefs({ reminderTime: '20:30' });
    await downloads.request([second.id]);
    await downloads.setOption('mobileData', true);
    essays.drafts.type(second.exercises[0], 'A draft');
    phone.essayFakes.pick = () => ({ kind: 'picked', uris: ['photo'] });
    await essays.attachPhotos(second.exercises[0], 'camera');
    await phone.session.close();

    const stored: StoredPhone = {
      serverUrl: phone.serverUrl,
      storageKey,
      secret: phone.keychain.secret,
      settings: [...phone.settings],
      files: [...phone.downloadFakes.files].map(([name, bytes]) => [
        name,
        bytes.toString('base64'),
      ]),
    };
    writeFileSync(fixturePath(CURRENT, 'json'), JSON.stringify(stored, null, 2));
    phone.databases.files
      .get(`${storageKey}.db`)
      .prepare('VACUUM INTO ?')
      .run(fixturePath(CURRENT, 'sqlite'));
    expect(process.env.CI, 'the new fixture must be committed').toBeUndefined();
  },
);

describe.each(FORMATS)('a phone stored in format %i', (format) => {
  test('opens whole, offline', async () => {
    const stored = readStoredPhone(format);
    const phone = new TestPhone(stored.serverUrl);
    onTestFinished(() => phone.dispose());
    phone.link.setNetwork('none');
    phone.keychain.secret = stored.secret;
    phone.databases.files.set(`${stored.storageKey}.db`, stored.database);
    for (const [key, value] of stored.settings) phone.settings.set(key, value);
    for (const [name, bytes] of stored.files)
      phone.downloadFakes.files.set(name, Buffer.from(bytes, 'base64'));
    await phone.launch();

    const { answers, api, content, course, downloads, essays, progress, reminders, review } =
      phone.engine;
    const [first, second] = course.classes;
    expect(await api.authorise()).toMatchObject({ kind: 'ok' });
    expect(progress.of(first.id)).toMatchObject({ positionSec: 420, maxWatchedSec: 420 });
    expect([answers.accuracy.percent, answers.unsyncedCount]).toEqual([50, 1]);
    expect(reminders.prefs.reminderTime).toBe('20:30');

    await expect.poll(() => review.ready).toBe(true);
    expect(review.entries.map(({ subject }) => subject.kind).sort()).toEqual(['class', 'question']);
    expect(review.entryOf({ kind: 'class', refId: second.id }).item).toMatchObject({
      note: 'Rotações',
      positionSec: 75,
    });

    const [draft] = essays.drafts.all;
    expect([essays.all[0].status, draft.text]).toEqual(['submitted', 'A draft']);
    expect(await essays.drafts.readPhoto(draft.photoIds[0])).toMatch(/^\/9j\//);

    const video = await downloads.open(first.id);
    expect(phone.downloadFakes.read(video.uri).toString()).toBe('a short video');
    expect((await content.read(first.id)).value.questions).toHaveLength(2);
    expect([downloads.queuedIds, downloads.isOn('mobileData')]).toEqual([[second.id], true]);
    expect(phone.errors).toEqual([]);
  });

  test("sends its queue to today's server", async () => {
    const { addPhone, onServer } = await openCampus(COURSE);
    const phone = await addPhone();
    phone.databases.files.set(`${phone.engine.storageKey}.db`, readStoredPhone(format).database);
    await phone.launch();
    await phone.sync();

    expect(phone.engine.queue.unsent).toEqual([]);
    expect(await onServer()).toMatchObject({
      progress: [{ playedRanges: [[120, 420]] }],
      answers: [{ chosenIndex: 2 }],
      reviewItems: [{ note: 'Rotações' }],
      prefs: { reminderTime: '20:30' },
    });
  });
});
