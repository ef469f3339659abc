import { defaultPrefs, type Changes } from '@lectern/domain';
import type { College } from '../../college';
import type { Db, SyncedTable, Tables } from '../../database';
import type { Handlers } from '../../http/contract';
import { presentAnswer } from '../answers';
import { presentEssay } from '../essays';
import { presentPrefs } from '../prefs';
import { presentProgress } from '../progress';
import { presentStudent, readStudent } from '../records';
import { presentReviewItem } from '../review';

/** Undefined for a cursor that this database cannot have given, as after a restore. */
function readCursor(cursor: string | undefined, changeNo: number): number | undefined {
  return cursor && /^\d+$/.test(cursor) && Number(cursor) <= changeNo ? Number(cursor) : undefined;
}

/** The counter is read before the rows, so a write that lands meanwhile is at worst sent twice. */
async function readChanges(
  db: Db,
  studentId: string,
  cursor: string | undefined,
): Promise<Changes> {
  const student = await readStudent(db, studentId);
  const since = readCursor(cursor, student.changeNo);

  async function changed<Table extends SyncedTable>(table: Table): Promise<Tables[Table][]> {
    if (since === student.changeNo) return [];
    const rows = await db
      .selectFrom<SyncedTable>(table)
      .selectAll()
      .where('studentId', '=', studentId)
      .where('changeNo', '>', since ?? 0)
      .execute();
    return rows as unknown as Tables[Table][];
  }

  const [prefs] = (await changed('prefs')).map(presentPrefs);
  return {
    student: presentStudent(student),
    enrolled: student.enrolled === 1,
    deletionRequestedAt: student.deletionRequestedAt,
    cursor: String(student.changeNo),
    progress: (await changed('progress')).map(presentProgress),
    answers: (await changed('answers')).map(presentAnswer),
    essays: (await changed('essays')).map(presentEssay),
    reviewItems: (await changed('reviewItems')).map(presentReviewItem),
    prefs: prefs ?? (since === undefined ? defaultPrefs(studentId) : null),
  };
}

export function syncHandlers({ store }: College): Handlers<'changes'> {
  return { changes: ({ studentId, query }) => readChanges(store.db, studentId, query.since) };
}
