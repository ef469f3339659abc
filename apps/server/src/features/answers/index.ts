import { isCorrect, toTime, type ObjectiveAnswer } from '@lectern/domain';
import type { College } from '../../college';
import { toFlag, type Db, type Tables } from '../../database';
import type { Handlers } from '../../http/contract';
import { ApiError } from '../../http/errors';
import { presentQuestion, requireQuestion } from '../content';
import { StampClamp, writeForStudent } from '../records';

export function presentAnswer(row: Omit<Tables['answers'], 'changeNo'>): ObjectiveAnswer {
  const { id, studentId, questionId, chosenIndex, answeredAt } = row;
  const correct = row.correct === 1;
  return { id, studentId, questionId, chosenIndex, correct, answeredAt, synced: true };
}

/** Reads through all of a student's answers, so it is asked only for a stamp from the future. */
async function latestAttemptAt(
  tx: Db,
  studentId: string,
  questionId: string,
): Promise<string | undefined> {
  const latest = await tx
    .selectFrom('answers')
    .select('answeredAt')
    .where('studentId', '=', studentId)
    .where('questionId', '=', questionId)
    .orderBy('answeredAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.answeredAt;
}

export function answerHandlers(college: College): Handlers<'saveAnswer'> {
  return {
    saveAnswer: ({ studentId, params: { id }, body: { questionId, chosenIndex, answeredAt } }) =>
      writeForStudent(college, studentId, async ({ tx, student, nowMs, save }) => {
        // Ids count within one student, so nobody's id can meet another's.
        const held = await tx
          .selectFrom('answers')
          .selectAll()
          .where('studentId', '=', studentId)
          .where('id', '=', id)
          .executeTakeFirst();
        if (held) return presentAnswer(held);

        const question = presentQuestion(await requireQuestion(tx, student, questionId));
        if (chosenIndex >= question.options.length) {
          const count = question.options.length;
          throw new ApiError('invalid_request', `This question has only ${count} options.`);
        }
        const latest =
          answeredAt > toTime(nowMs) ? await latestAttemptAt(tx, studentId, questionId) : undefined;
        const row = {
          id,
          studentId,
          questionId,
          chosenIndex,
          correct: toFlag(isCorrect(question, chosenIndex)),
          answeredAt: new StampClamp(nowMs, latest).clamp(answeredAt),
        };
        await save('answers', row, undefined);
        return presentAnswer(row);
      }),
  };
}
