import { toTime } from '@lectern/domain';
import type { College } from '../../college';
import type { Handlers } from '../../http/contract';
import { readStudent, writeForStudent } from '../records';

export function privacyHandlers(college: College): Handlers<'requestDeletion'> {
  return {
    requestDeletion: ({ studentId }) =>
      writeForStudent(college, studentId, async ({ tx, nowMs }) => {
        const requestedAt = (await readStudent(tx, studentId)).deletionRequestedAt ?? toTime(nowMs);
        await tx
          .updateTable('students')
          .set({ deletionRequestedAt: requestedAt })
          .where('id', '=', studentId)
          .execute();
        return { requestedAt };
      }),
  };
}
