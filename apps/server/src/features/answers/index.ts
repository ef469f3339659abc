import { isCorrect, type ObjectiveAnswer } from '@lectern/domain';
import type { College } from '../../college';
import { toFlag, type Tables } from '../../database';
import type { Handlers } from '../../http/contract';
import { ApiError } from '../../http/errors';
import { presentQuestion, requireQuestion } from '../content';
import { StampClamp, writeForStudent } from '../records';

export function presentAnswer(row: Omit<Tables['answers'], 'changeNo'>): ObjectiveAnswer {
  const { id, studentId, questionId, chosenIndex, answeredAt } = row;
  const correct = row.correct === 1;
  return { id, studentId, questionId, chosenIndex, correct, answeredAt, synced: true };
}

export function answerHandlers(college: College): Handlers<'saveAnswer'> {
  return {
    saveAnswer: ({ studentId, params: { id }, body: { questionId, chosenIndex, answeredAt } }) =>
      writeForStudent(college, studentId, async ({ tx, student, nowMs, save }) => {
        // Ids count within one student, so nobody's id can meet another's.
        const own = tx.selectFrom('answers').where('studentId', '=', studentId);
        const held = await own.selectAll().where('id', '=', id).executeTakeFirst();
        if (held) return presentAnswer(held);

        const question = presentQuestion(await requireQuestion(tx, student, questionId));
        if (chosenIndex >= question.options.length) {
          const count = question.options.length;
          throw new ApiError('invalid_request', `This question has only ${count} options.`);
        }
        const { latest } = await own
          .select(({ fn }) => fn.max<string | null>('answeredAt').as('latest'))
          .where('questionId', '=', questionId)
          .executeTakeFirstOrThrow();
        const row = {
          id,
          studentId,
          questionId,
          chosenIndex,
          correct: toFlag(isCorrect(question, chosenIndex)),
          answeredAt: new StampClamp(nowMs, latest ?? undefined).clamp(answeredAt),
        };
        await save('answers', row, undefined);
        return presentAnswer(row);
      }),
  };
}
