import type { College } from '../../college';
import { locking, prepared, upsert, type Db, type SyncedTable, type Tables } from '../../database';
import { byId, differs } from '../../rows';
import { requireStudent } from './students';

export type Columns<Table extends SyncedTable> = Omit<Tables[Table], 'changeNo'>;

type LockedStudent = Pick<Tables['students'], 'courseId' | 'enrolled'>;

interface Write {
  tx: Db;
  nowMs: number;
}

export interface StudentsWrite extends Write {
  studentOf(id: string): LockedStudent;
  /** Stores the rows for their students' next sync. */
  saveAll<Table extends SyncedTable>(table: Table, rows: Columns<Table>[]): Promise<void>;
}

export interface StudentWrite extends Write {
  student: LockedStudent;
  /** Stores the row for the student's next sync, unless it equals the one `held`. */
  save<Table extends SyncedTable>(
    table: Table,
    row: Columns<Table>,
    held: Columns<Table> | undefined,
  ): Promise<void>;
}

/** In the order of their ids, so that two batches never wait for each other. */
const lockStudents = prepared((tx, ...ids: string[]) =>
  locking(
    tx,
    tx
      .selectFrom('students')
      .select(['id', 'courseId', 'enrolled', 'changeNo'])
      .where('id', 'in', ids)
      .orderBy('id'),
  ),
);

const setChangeNo = prepared((tx, changeNo: number, ...ids: string[]) =>
  tx.updateTable('students').set({ changeNo }).where('id', 'in', ids),
);

/**
 * Changes students' records, one write at a time for each across all servers. Their counters are
 * raised under the same lock, so changes commit in that order and no sync cursor can skip one.
 */
export function writeForStudents<Result>(
  college: College,
  studentIds: string[],
  work: (write: StudentsWrite) => Promise<Result>,
): Promise<Result> {
  return college.store.write(async (tx) => {
    const students = byId(await lockStudents(tx, ...studentIds));
    const nowMs = college.now();
    const studentOf = (id: string) => requireStudent(students.get(id));
    // Never behind the clock: after a restore it still passes the cursors that phones hold.
    const changeNoOf = (id: string) => Math.max(studentOf(id).changeNo + 1, Math.floor(nowMs));
    return work({
      tx,
      nowMs,
      studentOf,
      async saveAll(table, rows) {
        const numbered = rows.map((row) => ({ ...row, changeNo: changeNoOf(row.studentId) }));
        await upsert(tx, table, numbered as Tables[typeof table][]);
        const owners = rows.map(({ studentId }) => studentId);
        // Nearly always one group: the clock's.
        for (const [changeNo, ids] of Map.groupBy(owners, changeNoOf)) {
          await setChangeNo(tx, changeNo, ...ids);
        }
      },
    });
  });
}

export function writeForStudent<Result>(
  college: College,
  studentId: string,
  work: (write: StudentWrite) => Promise<Result>,
): Promise<Result> {
  return writeForStudents(college, [studentId], ({ tx, nowMs, studentOf, saveAll }) =>
    work({
      tx,
      nowMs,
      student: studentOf(studentId),
      async save(table, row, held) {
        if (differs(row, held)) await saveAll(table, [row]);
      },
    }),
  );
}
