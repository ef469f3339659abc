import { DAY } from '@lectern/domain';
import { describe, expect, test } from 'vitest';
import { openCampus } from './support/campus';

async function openQuiz() {
  const campus = await openCampus({ classes: 1, everyClass: { questions: 3 } });
  const { questions } = await campus.server.classContent(campus.classes[0].id);
  return { ...campus, questions, phone: await campus.addPhone() };
}

describe('answers', () => {
  test('are graded offline, outlive a kill, and sync on reconnection', async () => {
    const { phone, questions, onServer } = await openQuiz();
    phone.link.setNetwork('none');
    const grades = [];
    for (const [index, question] of questions.entries()) {
      grades.push(await phone.engine.answers.submit(question, index));
    }
    expect(grades).toEqual([true, false, false]);

    await phone.launch();
    expect(phone.engine.answers.unsyncedCount).toBe(3);
    expect(phone.engine.answers.accuracy).toEqual({ correct: 1, answered: 3, percent: 33 });

    phone.link.setNetwork('wifi');
    await phone.sync();
    expect(phone.engine.answers.unsyncedCount).toBe(0);
    expect((await onServer()).answers).toHaveLength(3);
  });

  test('accuracy follows the latest attempt, even when the clock jumps back between two', async () => {
    const { phone, questions, addPhone } = await openQuiz();
    phone.link.setNetwork('none');
    await phone.engine.answers.submit(questions[0], 1);
    phone.skewMs = -DAY;
    await phone.engine.answers.submit(questions[0], 0);
    phone.link.setNetwork('wifi');
    await phone.sync();

    for (const { engine } of [phone, await addPhone()]) {
      expect(engine.answers.accuracy).toEqual({ correct: 1, answered: 1, percent: 100 });
      expect(engine.answers.missesOf(questions[0].id)).toBe(1);
    }
  });

  test("the server's grade replaces the phone's when the teacher has corrected the key", async () => {
    const { phone, questions, server } = await openQuiz();
    phone.link.setNetwork('none');
    expect(await phone.engine.answers.submit(questions[0], 1)).toBe(false);
    await server.addCourse({ classes: 1, everyClass: { questions: [{ correctIndex: 1 }] } });
    phone.link.setNetwork('wifi');
    await phone.sync();
    expect(phone.engine.answers.all).toMatchObject([{ correct: true, synced: true }]);
  });

  test('are graded but not recorded once enrolment has ended', async () => {
    const { phone, questions, server, student } = await openQuiz();
    await server.unenrol(student.email);
    await phone.sync();
    expect(await phone.engine.answers.submit(questions[0], 0)).toBe(true);
    await phone.sync();
    expect([phone.engine.answers.all, phone.engine.queue.refusals]).toEqual([[], []]);
  });

  test('an option that does not exist is refused, and nothing is stored', async () => {
    const { phone, questions } = await openQuiz();
    await expect(phone.engine.answers.submit(questions[0], 3)).rejects.toThrow('no option 3');
    expect(phone.engine.answers.all).toEqual([]);
  });
});
