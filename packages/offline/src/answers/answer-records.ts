import { answerWriteSchema, idSchema, type ObjectiveAnswer } from '@lectern/domain';
import { z } from 'zod';
import type { Api } from '../api/client';
import type { CourseStore } from '../course/course-store';
import type { RecordKind } from '../sync/record-set';

/** `correct` is the phone's own grade, shown until the server has graded the answer again. */
const writeSchema = answerWriteSchema.extend({
  id: idSchema,
  classId: idSchema,
  correct: z.boolean(),
});
export type QueuedAnswer = z.infer<typeof writeSchema>;

export function answerRecords(
  studentId: string,
  api: Api,
  course: CourseStore,
): RecordKind<ObjectiveAnswer, QueuedAnswer> {
  return {
    table: 'answers',
    writeSchema,
    keyOf: (row) => row.id,
    pulled: (changes) => changes.answers,
    apply: (row, { id, questionId, chosenIndex, correct, answeredAt }) =>
      row ?? { id, studentId, questionId, chosenIndex, correct, answeredAt, synced: false },
    send: ({ id, questionId, chosenIndex, answeredAt }) =>
      api.call('saveAnswer', { params: { id }, body: { questionId, chosenIndex, answeredAt } }),
    describe: ({ classId }) => `Your answer in ${course.classById(classId)?.title ?? 'a class'}`,
  };
}
