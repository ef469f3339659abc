import { randomUUID } from 'node:crypto';
import { defaultPrefs, HOUR } from '@lectern/domain';
import { expect, test } from 'vitest';
import { ok, collegeForFile } from '../../../test/fixture';
import { studentWithRequests } from '../../../test/requests';

const college = await collegeForFile();
const { clock, enter } = college;
const nothing = { progress: [], answers: [], essays: [], reviewItems: [], prefs: null };

test('a first sync has the student and default preferences, and the next has nothing', async () => {
  const { api, student } = await enter();
  const first = await ok(api('GET', '/sync'));
  expect(first).toMatchObject({ ...nothing, enrolled: true, prefs: defaultPrefs(student.id) });
  expect({ ...first.student, password: student.password }).toEqual(student);
  expect(await ok(api('GET', `/sync?since=${first.cursor}`))).toMatchObject(nothing);
});

test('a cursor gives only what changed after it, even when the clock went back', async () => {
  const { api, student } = await studentWithRequests(college);
  const { cursor } = await ok(api('GET', '/sync'));
  clock.advance(-HOUR);
  await ok(api('PUT', '/prefs', { quietEnd: '06:00' }));
  expect(await ok(api('GET', `/sync?since=${cursor}`))).toMatchObject({
    ...nothing,
    prefs: {
      ...defaultPrefs(student.id),
      feedback: false,
      reminderTime: '08:30',
      deviceToken: 'device',
      quietEnd: '06:00',
    },
  });
});

test('repeating every write changes nothing', async () => {
  const { api, requests } = await studentWithRequests(college);
  const before = await college.dump();
  clock.advance(HOUR);
  for (const name of ['saveProgress', 'saveAnswer', 'saveReviewItem', 'saveEssay', 'savePrefs']) {
    await ok(api(...requests[name]));
  }
  expect(await college.dump()).toEqual(before);
});

test.each(['', 'junk', '-1', '1e3', '9'.repeat(30)])(
  'the cursor "%s" gives everything',
  async (since) => {
    const { api } = await studentWithRequests(college);
    expect(await ok(api('GET', `/sync?since=${since}`))).toEqual(await ok(api('GET', '/sync')));
  },
);

test('a phone that syncs while others write misses nothing', async () => {
  const { api, lesson } = await enter();
  const ids = Array.from({ length: 60 }, () => randomUUID());
  const body = { questionId: lesson.questions[0].id, chosenIndex: 0, answeredAt: clock.at() };
  let writing = true;
  const writes = Promise.all(ids.map((id) => ok(api('PUT', `/answers/${id}`, body)))).finally(
    () => (writing = false),
  );

  const seen = new Set();
  for (let cursor = '', last = false; !last;) {
    last = !writing;
    const changes = await ok(api('GET', `/sync?since=${cursor}`));
    for (const { id } of changes.answers) seen.add(id);
    cursor = changes.cursor;
  }
  await writes;
  expect(seen).toEqual(new Set(ids));
});
