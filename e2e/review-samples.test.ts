import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ObjectiveQuestion } from '@lectern/domain';
import { expect, test } from 'vitest';
import { stringify } from 'yaml';
import { button, recordsOf } from './review-support';
import { videoOf } from './support';
import { testCollege, testPhone } from './support/fixtures';

type Sample = Omit<ObjectiveQuestion, 'id' | 'classId'>;

const { SAMPLES_DIR } = process.env;

async function readSamples(folder: string): Promise<Sample[][]> {
  const texts = await Promise.all(
    (await readdir(folder)).sort().map((name) => readFile(join(folder, name), 'utf8')),
  );
  return texts.map((text) =>
    text
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  );
}

async function writeCourse(folder: string, sets: Sample[][]): Promise<void> {
  const classes = sets.map((questions, at) => ({
    key: `set-${at}`,
    title: `Set ${at}`,
    video: 'class.mp4',
    summary: 'class.html',
    questions: questions.map((question, index) => ({ key: `q-${index}`, ...question })),
  }));
  const disciplines = [{ key: 'all', title: 'All', classes }];
  const course = {
    key: 'samples',
    title: 'Samples',
    level: 'undergraduate',
    area: 'Tests',
    disciplines,
  };
  await mkdir(folder);
  await copyFile(await videoOf(10), join(folder, 'class.mp4'));
  await writeFile(join(folder, 'class.html'), '<p>Questions.</p>');
  await writeFile(join(folder, 'course.yaml'), stringify(course));
}

/** Runs in the page, where hundreds of taps take seconds. Gives what each question showed. */
async function takeQuiz(choices: number[]) {
  const all = (selector: string) => [...document.querySelectorAll<HTMLElement>(selector)];
  const until = async <Found>(find: () => Found | undefined): Promise<Found> => {
    for (;;) {
      const found = find();
      if (found) return found;
      await new Promise((resolve) => setTimeout(resolve));
    }
  };
  const press = async (label: RegExp) => {
    const enabled = () => all('[role=button]:not([aria-disabled=true])');
    const find = () => enabled().find(({ textContent }) => label.test(textContent));
    await until(find);
    // As an impatient student does, until the button gives way.
    await until(() => {
      find()?.click();
      return !find();
    });
  };

  // The pause that guards Next against a double tap would add minutes.
  const after = window.setTimeout.bind(window);
  Object.assign(window, { setTimeout: (task, ms = 0) => after(task, ms < 500 ? 0 : ms) });

  const seen = [];
  for (const [index, choice] of choices.entries()) {
    await until(() =>
      all('[role=heading]').find((h) => h.textContent.startsWith(`Question ${index + 1} of`)),
    );
    const options = all('[role=radio]');
    const optionTexts = options.map(({ innerText }) => innerText);
    options[choice]!.click();
    await press(/^Submit answer$/);
    const explanation = await until(() => all('[data-testid=explanation]')[0]);
    const spills = all('[dir=auto]').filter(
      (text) =>
        !text.closest('[data-testid=code-block]') &&
        (text.getBoundingClientRect().right > innerWidth ||
          text.scrollWidth > text.clientWidth + 1),
    );
    seen.push({
      stem: all('[data-testid=stem]')[0]!.innerText,
      options: optionTexts,
      explanation: explanation.innerText,
      spills: spills.map(({ textContent }) => textContent),
    });
    await press(/^(Next question|See results)$/);
  }
  return seen;
}

/** Each line's characters, less what marks code. Icons are characters of the private use area. */
function linesOf(text: string): string[] {
  return text
    .replace(/^```\w*$/gm, '')
    .split('\n')
    .map((line) => line.replace(/[`\s\p{Co}]/gu, ''))
    .filter(Boolean);
}

test.skipIf(!SAMPLES_DIR)(
  'every sample question publishes, shows as written and is graded',
  { timeout: 360_000 },
  async () => {
    const sets = await readSamples(join(SAMPLES_DIR!, 'questions'));
    const server = await testCollege();
    const folder = join(server.dataDir, 'course');
    await writeCourse(folder, sets);
    await server.admin('publish', folder);
    const student = await server.addStudent({ course: 'samples' });
    const outline = (await (await server.signIn(student))('GET', `/courses/${student.courseId}`))
      .body;
    const phone = await testPhone(server, { width: 320 });
    await phone.signIn(student);

    const grades = new Map<string, boolean>();
    for (const [at, questions] of sets.entries()) {
      const { id } = outline.disciplines[0].classes[at];
      const choices = questions.map(({ options }, index) => index % options.length);
      const page = await phone.open(`/quiz/${id}`);
      const seen = await page.evaluate(takeQuiz, choices);
      const published = (await server.classContent(id))!.questions;

      for (const [index, { stem, options, correctIndex, explanation }] of questions.entries()) {
        const right = choices[index] === correctIndex;
        const verdict = right ? 'Correct' : `Wrong. The answer is ${'ABCDE'[correctIndex]}.`;
        const shown = seen[index]!;
        expect(linesOf(shown.stem)).toEqual(linesOf(stem));
        expect(shown.options.map(linesOf)).toEqual(
          options.map((option, place) => linesOf(`${'ABCDE'[place]}\n${option}`)),
        );
        expect(linesOf(shown.explanation)).toEqual(linesOf(`${verdict}\n${explanation}`));
        expect(shown.spills).toEqual([]);
        grades.set(published[index]!.id, right);
      }
      await button(page, 'Add missed questions to review list').waitFor();
    }

    const onServer = async () => {
      const { answers } = await recordsOf(server, student);
      return new Map(
        answers.map((row: { questionId: string; correct: boolean }) => [
          row.questionId,
          row.correct,
        ]),
      );
    };
    await expect
      .poll(async () => (await onServer()).size, { timeout: 60_000 })
      .toBe(sets.flat().length);
    expect(await onServer()).toEqual(grades);
  },
);
