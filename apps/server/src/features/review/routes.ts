import { lastChangeOf, nextStamp, toTime } from '@lectern/domain';
import type { College } from '../../college';
import type { Handlers } from '../../http/contract';
import { ApiError } from '../../http/errors';
import { presentQuestion, requireEnrolment } from '../content';
import { readStudent, writeForStudent } from '../records';
import { changeItem, findItem, presentReviewItem, requireTarget } from './items';

export function reviewHandlers(
  college: College,
): Handlers<'reviewQuestions' | 'saveReviewItem' | 'removeReviewItem'> {
  const { db } = college.store;
  return {
    async reviewQuestions({ studentId }) {
      const student = await readStudent(db, studentId);
      requireEnrolment(student);
      const rows = await db
        .selectFrom('reviewItems')
        .innerJoin('questions', 'questions.id', 'refId')
        .innerJoin('classes', 'classes.id', 'questions.classId')
        .selectAll('questions')
        .where('studentId', '=', studentId)
        .where('kind', '=', 'question')
        .where('removedAt', 'is', null)
        .where('courseId', '=', student.courseId)
        .where('questions.hidden', '=', 0)
        .where('classes.hidden', '=', 0)
        .orderBy('refId')
        .execute();
      return { questions: rows.map(presentQuestion) };
    },

    saveReviewItem: ({ studentId, params, body }) =>
      writeForStudent(college, studentId, async (write) => {
        const key = { studentId, ...params };
        const target = await requireTarget(write, key);
        const held = await findItem(write, key);
        // A removal that came before any addition leaves a row that was never added.
        if (!body.addedAt && (!held || held.addedAt === toTime(0))) {
          throw new ApiError('not_found', 'This item is not on your review list.');
        }
        return changeItem(write, target, held, body);
      }),

    removeReviewItem: ({ studentId, params, query: { removedAt } }) =>
      writeForStudent(college, studentId, async (write) => {
        const key = { studentId, ...params };
        const held = await findItem(write, key);
        const item = held && presentReviewItem(held);
        if (item?.removedAt && !removedAt) return item;
        // An item can always be removed, whatever became of its class or of the enrolment.
        return changeItem(write, item ?? (await requireTarget(write, key)), held, {
          removedAt: removedAt ?? nextStamp(write.nowMs, item && lastChangeOf(item)),
        });
      }),
  };
}
