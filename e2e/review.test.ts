import type { ReviewItem } from '@lectern/domain';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { answer, button, recordsOf, rowsOf, seedList, shown } from './review-support';
import { type PhoneOptions, videoOf } from './support';
import { eventually, expectAccessible, testCollege, testPhone } from './support/fixtures';

const EMPTY_TEXT = 'Add classes or missed questions to review them here.';

const QUESTIONS = [
  { stem: 'Is a < b && b > c <b>true</b>?\n\n```js\nif (a &lt; b) return;\n```' },
  { stem: 'Which traversal lists the keys in order?' },
  { stem: 'Qual é a altura da árvore?' },
];

/** A student whose class has three questions, each with A as its answer. */
async function enrol(options?: PhoneOptions) {
  const server = await testCollege();
  const video = await videoOf(600);
  const publish = (questions: { stem: string }[]) =>
    server.addCourse({
      disciplines: [{ title: 'Data Structures', classes: [{ title: 'Trees', video, questions }] }],
    });
  const classId = (await publish(QUESTIONS)).disciplines[0]!.classes[0]!.id;
  const student = await server.addStudent();
  const { questions } = (await server.classContent(classId))!;
  return {
    server,
    student,
    classId,
    publish,
    phone: await testPhone(server, options),
    /** Lists the class from 3:20, then its questions. */
    listAll: () =>
      seedList(server, student, [
        { kind: 'class', refId: classId, positionSec: 200, daysAgo: 1 },
        ...questions.map(({ id }) => ({ kind: 'question' as const, refId: id })),
      ]),
    listedOnServer: async (): Promise<ReviewItem[]> =>
      (await recordsOf(server, student)).reviewItems.filter((item: ReviewItem) => !item.removedAt),
  };
}

async function openQuiz(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Exercises/ }).click();
  await button(page, /^Quiz/).click();
}

async function choose(page: Page, title: string, action: string): Promise<void> {
  await button(page, `Options for ${title}`).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

const expectRows = (page: Page, count: number) =>
  eventually(() => rowsOf(page).count()).toBe(count);

const filter = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('acceptance check 5: answers to a downloaded class are graded offline and sync later', async () => {
  const { server, student, classId, phone } = await enrol();
  await phone.signIn(student);
  await button(await phone.open(`/class/${classId}`), /^Download/).click();
  await button(phone.page, /^Downloaded/).waitFor();
  await phone.setOffline(true);
  const page = await phone.relaunch(`/class/${classId}`);
  await openQuiz(page);

  await shown(page, 'Is a < b && b > c <b>true</b>?').waitFor();
  expect(await page.getByTestId('code-block').innerText()).toBe('if (a &lt; b) return;');
  for (const [index, letter] of ['A', 'B', 'A'].entries()) {
    expect(await page.getByText(/^Explanation/).count()).toBe(0);
    await answer(page, letter);
    const explanation = await page.getByTestId('explanation').innerText();
    expect(explanation).toContain(letter === 'A' ? 'Correct' : 'Wrong. The answer is A.');
    expect(explanation).toContain(`Explanation ${index + 1} of Trees.`);
    await button(page, /^(Next question|See results)$/).click();
  }
  await shown(page, '2 of 3 correct').waitFor();
  expect((await recordsOf(server, student)).answers).toEqual([]);

  const progress = await phone.relaunch('/progress');
  await shown(progress, '3 answers not synced yet').waitFor();
  await phone.setOffline(false);
  await shown(progress, 'All answers synced').waitFor();
  await shown(progress, '66%').waitFor();
  const grades = async () =>
    (await recordsOf(server, student)).answers
      .map(({ correct }: { correct: boolean }) => correct)
      .sort();
  await eventually(grades).toEqual([false, true, true]);
});

test('acceptance check 11: two missed questions are added once', async () => {
  const { student, classId, phone, listedOnServer } = await enrol();
  const page = await phone.signIn(student);
  await phone.openTab('Review');
  await shown(page, EMPTY_TEXT).waitFor();

  await phone.open(`/quiz/${classId}`);
  for (const letter of ['B', 'A', 'C']) {
    await answer(page, letter);
    if (letter === 'B') await expectAccessible(phone, 'quiz-answered');
    await button(page, /^(Next question|See results)$/).click();
  }
  await button(page, 'Add missed questions to review list').click();
  await shown(page, '2 questions added to your review list.').waitFor();
  await button(page, 'Add missed questions to review list').click();
  await shown(page, 'Already on your review list.').waitFor();
  await expectAccessible(phone, 'quiz-results');

  await phone.open('/');
  await page.getByRole('tab', { name: 'Review, 2 due' }).waitFor();
  await button(page, /2 to review/).click();
  await expectRows(page, 2);
  expect(await rowsOf(page).first().innerText()).toContain('Missed once · Due today');
  await eventually(listedOnServer).toHaveLength(2);
});

test('a class opens at the moment at which it was added', async () => {
  const { student, classId, phone } = await enrol();
  await phone.signIn(student);
  const page = await phone.open(`/class/${classId}?at=200`);
  const position = async () =>
    Number(await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'));
  await eventually(position).toBeGreaterThanOrEqual(200);
  await button(page, 'Add to review list').click();
  await button(page, 'On review list').click();
  await shown(page, 'Already on your review list').waitFor();

  await phone.open('/review');
  await expectRows(page, 1);
  const [, minutes, seconds] = /From (\d+):(\d+)/.exec(await rowsOf(page).innerText())!;
  await button(page, /^Trees/).click();
  await page.waitForURL(`/class/${classId}?at=${Number(minutes) * 60 + Number(seconds)}`);
  expect(minutes).toBe('3');
});

test('a round survives opening a class, loses nothing when left, and ends with a summary', async () => {
  const { student, classId, phone, listAll, listedOnServer } = await enrol({ theme: 'dark' });
  await listAll();
  const page = await phone.signIn(student);
  await phone.openTab('Review');
  await shown(page, 'Which traversal').waitFor();
  await button(page, 'Start review').click();

  await button(page, 'Open class').click();
  await page.waitForURL(`/class/${classId}?at=200`);
  await button(page, 'Back').click();
  await button(page, 'Mark reviewed').click();

  await shown(page, 'Review 2 of 4').waitFor();
  await answer(page, 'B');
  await button(page, /^Open class/).click();
  await page.waitForURL(`/class/${classId}`);
  await button(page, 'Back').click();
  await shown(page, 'Wrong. The answer is A.').waitFor();
  await expectAccessible(phone, 'round-question');
  await button(page, 'Back').click();

  await shown(page, '2 due today').waitFor();
  await button(page, 'Start review').click();
  await answer(page, 'A');
  await button(page, 'Next').click();
  await answer(page, 'C');
  await button(page, 'Finish round').click();
  await shown(page, '1 of 2 remembered').waitFor();
  await shown(page, 'Next: 2 questions tomorrow').waitFor();
  await expectAccessible(phone, 'round-summary');

  await button(page, 'Done').click();
  await shown(page, 'All caught up').waitFor();
  const reviews = async () => (await listedOnServer()).map((item) => item.reviews.length);
  await eventually(reviews).toEqual([1, 1, 1, 1]);
});

test('the list works offline on a small phone with large text, and syncs afterwards', async () => {
  const { student, phone, listAll, listedOnServer } = await enrol({
    width: 320,
    height: 2_400,
    textScale: 2,
  });
  await listAll();
  await phone.signIn(student);
  await phone.openTab('Review');
  await shown(phone.page, 'Which traversal').waitFor();
  await phone.setOffline(true);
  const page = await phone.relaunch('/review');
  await expectRows(page, 4);
  await expectAccessible(phone, 'review-large');

  await button(page, /^Trees Can't play offline · Due yesterday/).click();
  await shown(page, "This class can't play offline").waitFor();
  await expectAccessible(phone, 'review-sheet-large');
  await button(page, 'Add a note').click();
  const note = page.getByRole('textbox', { name: 'What to remember' });
  await note.fill('x'.repeat(281));
  await button(page, 'Close').click();
  await shown(page, 'Use at most 280 characters.').waitFor();
  await note.fill('Rotations <again>');
  await button(page, 'Close').click();

  await choose(page, 'Trees', 'Remove');
  await expectRows(page, 3);
  await button(page, 'Undo').click();
  await shown(page, 'Rotations <again>').waitFor();

  await choose(page, QUESTIONS[1]!.stem, 'Mark reviewed');
  await button(page, /^Qual é/).click();
  await answer(page, 'B');
  await button(page, 'Done').click();
  for (const [name, count] of Object.entries({
    'Due 2': 2,
    Classes: 1,
    Questions: 3,
    Reviewed: 2,
  })) {
    await filter(page, name);
    await expectRows(page, count);
  }

  await button(page, 'Search').click();
  for (const [query, text] of Object.entries({ arvore: 'Qual é', rotation: 'Trees' })) {
    await page.getByRole('searchbox').fill(query);
    await eventually(() => rowsOf(page).allInnerTexts()).toEqual([expect.stringContaining(text)]);
  }
  await page.getByRole('searchbox').fill('zzzz');
  await button(page, 'Show the whole list').click();
  await expectRows(page, 4);

  await phone.setOffline(false);
  const summary = async () =>
    (await listedOnServer()).map(({ note: text, reviews }) => `${reviews.length}${text}`).sort();
  await eventually(summary).toEqual(['0', '0Rotations <again>', '1', '1']);
});

test('an edited question shows its new text, and a withdrawn one says so', async () => {
  const { student, phone, publish, listAll, listedOnServer } = await enrol();
  await listAll();
  const page = await phone.signIn(student);
  await phone.openTab('Review');
  await shown(page, 'Qual é').waitFor();

  await publish([QUESTIONS[0]!, { stem: 'Which walk gives sorted keys?' }]);
  await phone.open('/review');
  await shown(page, 'Which walk gives sorted keys?').waitFor();
  await filter(page, 'All 4');
  await button(page, /^Qual é.*Withdrawn/).click();
  await shown(page, 'This question was withdrawn').waitFor();
  await button(page, 'Remove').click();
  await eventually(listedOnServer).toHaveLength(3);
});

test('a quiz that is not downloaded says so offline, and loads on a retry', async () => {
  const { student, classId, phone } = await enrol();
  await phone.signIn(student);
  await phone.setOffline(true);
  const page = await phone.open(`/quiz/${classId}`);
  await shown(page, 'Connect to get the questions.').waitFor();
  await phone.setOffline(false);
  await button(page, 'Try again').click();
  expect(await page.getByRole('heading', { name: /^Question/ }).innerText()).toBe(
    'Question 1 of 3',
  );
});
