import { defaultPrefs, type NotificationPrefs } from '@lectern/domain';
import type { College } from '../../college';
import { toFlag, type Tables } from '../../database';
import type { Handlers } from '../../http/contract';
import { writeForStudent } from '../records';

export function presentPrefs(row: Tables['prefs']): NotificationPrefs {
  const { studentId, reminderTime, quietStart, quietEnd, deviceToken } = row;
  return {
    studentId,
    studyReminders: row.studyReminders === 1,
    newContent: row.newContent === 1,
    feedback: row.feedback === 1,
    reminderTime,
    quietStart,
    quietEnd,
    deviceToken,
  };
}

export function prefsHandlers(college: College): Handlers<'savePrefs'> {
  return {
    savePrefs: ({ studentId, body }) =>
      writeForStudent(college, studentId, async ({ tx, save }) => {
        const held = await tx
          .selectFrom('prefs')
          .selectAll()
          .where('studentId', '=', studentId)
          .executeTakeFirst();
        const prefs = { ...(held ? presentPrefs(held) : defaultPrefs(studentId)), ...body };
        const row = {
          ...prefs,
          studyReminders: toFlag(prefs.studyReminders),
          newContent: toFlag(prefs.newContent),
          feedback: toFlag(prefs.feedback),
        };
        await save('prefs', row, held);
        return prefs;
      }),
  };
}
