import type { College } from '../../college';
import { locking, prepared, upsert, type Db, type SyncedTable, type Tables } from '../../database';
import { differs } from '../../rows';
import { requireStudent } from './students';

type Columns<Table extends SyncedTable> = Omit<Tables[Table], 'changeNo'>;

export interface StudentWrite {
  tx: Db;
  student: Pick<Tables['students'], 'courseId' | 'enrolled'>;
  nowMs: number;
  /** Stores the row for the student's next sync, unless it equals the one `held`. */
  save<Table extends SyncedTable>(
    table: Table,
    row: Columns<Table>,
    held: Columns<Table> | undefined,
  ): Promise<void>;
}

const lockStudent = prepared((tx, id: string) =>
  locking(
    tx,
    tx.selectFrom('students').select(['courseId', 'enrolled', 'changeNo']).where('id', '=', id),
  ),
);

const setChangeNo = prepared((tx, id: string, changeNo: number) =>
  tx.updateTable('students').set({ changeNo }).where('id', '=', id),
);

/**
 * Changes one student's records, one write at a time across all servers. The counter is raised
 * under the same lock, so changes commit in its order and no sync cursor can skip one.
 */
export function writeForStudent<Result>(
  college: College,
  studentId: string,
  work: (write: StudentWrite) => Promise<Result>,
): Promise<Result> {
  return college.store.write(async (tx) => {
    const student = requireStudent(await lockStudent(tx, studentId));
    const nowMs = college.now();
    // Never behind the clock: after a restore it still passes the cursors that phones hold.
    const changeNo = Math.max(student.changeNo + 1, Math.floor(nowMs));
    return work({
      tx,
      student,
      nowMs,
      async save(table, row, held) {
        if (!differs(row, held)) return;
        await upsert(tx, table, [{ ...row, changeNo } as Tables[typeof table]]);
        await setChangeNo(tx, studentId, changeNo);
      },
    });
  });
}
