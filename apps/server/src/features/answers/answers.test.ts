import { randomUUID } from 'node:crypto';
import { DAY, latestAttempts } from '@lectern/domain';
import { expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../../test/fixture';

const { clock, enter } = await collegeForFile();

async function pupil(spec = {}) {
  const entered = await enter(spec);
  const questionId = entered.lesson.questions[0].id;
  const answer = (chosenIndex: number, { id = randomUUID(), ...more } = {}) =>
    entered.api('PUT', `/answers/${id}`, {
      questionId,
      chosenIndex,
      answeredAt: clock.at(),
      ...more,
    });
  const stored = async () => (await ok(entered.api('GET', '/sync'))).answers;
  return { ...entered, questionId, answer, stored };
}

test('the server grades, whatever the phone claims', async () => {
  const { answer } = await pupil();
  expect(await ok(answer(0))).toMatchObject({ correct: true, synced: true });
  expect(await ok(answer(1, { correct: true }))).toMatchObject({ correct: false });
});

test('a repeated id gives the stored answer', async () => {
  const { answer, stored } = await pupil();
  const id = randomUUID();
  const [first, second] = await Promise.all([ok(answer(1, { id })), ok(answer(1, { id }))]);
  expect([second, await ok(answer(0, { id }))]).toEqual([first, first]);
  expect(await stored()).toEqual([first]);
});

test('two students may use the same id', async () => {
  const [ana, ben] = [await pupil({ key: 'shared' }), await pupil({ key: 'shared' })];
  const id = randomUUID();
  await ok(ana.answer(0, { id }));
  expect(await ok(ben.answer(2, { id }))).toMatchObject({
    studentId: ben.student.id,
    chosenIndex: 2,
  });
  expect(await ana.stored()).toMatchObject([{ chosenIndex: 0 }]);
});

test('attempts from the future keep their order', async () => {
  const { answer, stored, questionId } = await pupil();
  for (const index of [0, 1, 2]) await ok(answer(index, { answeredAt: clock.at(DAY + index) }));
  expect(latestAttempts(await stored()).get(questionId)).toMatchObject({
    chosenIndex: 2,
    answeredAt: clock.at(2),
  });
});

test('an answer to a question since withdrawn is kept', async () => {
  const { answer, publish } = await pupil();
  await publish({ everyClass: {} });
  expect((await ok(answer(0))).correct).toBe(true);
});

test('an option or a question that does not exist is refused', async () => {
  const { answer, stored } = await pupil();
  expect(await outcome(answer(3))).toBe('400 invalid_request');
  expect(await outcome(answer(0, { questionId: randomUUID() }))).toBe('404 not_found');
  expect(await stored()).toEqual([]);
});
