import { randomUUID } from 'node:crypto';
import { toTime } from '@lectern/domain';
import type { College } from '../../college';
import { locking, type Db, type Tables } from '../../database';
import { batchesOf, differs } from '../../rows';
import { courseIdOf } from '../content';

type Student = Tables['students'];

export interface RosterEntry {
  /** As `emailSchema` gives it, and only once in a roster. */
  email: string;
  name: string;
  courseKey: string;
  password?: string;
}

export type EnrolOutcome =
  | { kind: 'enrolled'; added: number; updated: number; unchanged: number }
  | { kind: 'unknown-courses'; keys: string[] };

function selectStudents(db: Db, entries: RosterEntry[]) {
  return db
    .selectFrom('students')
    .selectAll()
    .where(
      'email',
      'in',
      entries.map(({ email }) => email),
    );
}

function byEmail(students: Student[]): Map<string, Student> {
  return new Map(students.map((student) => [student.email, student]));
}

/** Hashes of the roster's passwords that are not in force yet, by e-mail address. */
async function hashNewPasswords(
  { store, passwords }: College,
  roster: RosterEntry[],
  onHashed?: (done: number) => void,
): Promise<Map<string, string>> {
  const hashes = new Map<string, string>();
  let done = 0;
  for (const batch of batchesOf(roster)) {
    const held = byEmail(await selectStudents(store.db, batch).execute());
    const hashing = batch.map(async ({ email, password }) => {
      const student = held.get(email);
      if (!password || student?.passwordChosen) return;
      if (student?.passwordHash && (await passwords.matches(password, student.passwordHash)))
        return;
      hashes.set(email, await passwords.hash(password));
    });
    await Promise.all(hashing);
    done += batch.length;
    onHashed?.(done);
  }
  return hashes;
}

/** Whether anything changed. */
async function updateStudent(
  tx: Db,
  held: Student,
  columns: Partial<Student>,
  newHash: string | undefined,
): Promise<boolean> {
  const resets = newHash !== undefined && !held.passwordChosen;
  const changes = resets ? { ...columns, passwordHash: newHash } : columns;
  if (!differs(changes, held)) return false;
  await tx.updateTable('students').set(changes).where('id', '=', held.id).execute();
  if (resets) await tx.deleteFrom('sessions').where('studentId', '=', held.id).execute();
  return true;
}

/**
 * Enrols everyone or nobody. A known address keeps its records, and keeps a password that the
 * student chose. `onHashed` hears how many entries have passed the slow part.
 */
export async function enrolStudents(
  college: College,
  roster: RosterEntry[],
  onHashed?: (done: number) => void,
): Promise<EnrolOutcome> {
  const courses = await college.store.db.selectFrom('courses').select('id').execute();
  const known = new Set(courses.map(({ id }) => id));
  const courseIds = new Map(
    [...new Set(roster.map(({ courseKey }) => courseKey))].map((key) => [key, courseIdOf(key)]),
  );
  const keys = [...courseIds].filter(([, id]) => !known.has(id)).map(([key]) => key);
  if (keys.length > 0) return { kind: 'unknown-courses', keys };

  // Hashing is slow, so it comes before the write that others wait for.
  const hashes = await hashNewPasswords(college, roster, onHashed);
  const createdAt = toTime(college.now());

  return college.store.write(async (tx) => {
    const counts = { added: 0, updated: 0, unchanged: 0 };
    for (const batch of batchesOf(roster)) {
      const held = byEmail(await locking(tx, selectStudents(tx, batch)).execute());
      const added: Student[] = [];
      for (const { email, name, courseKey } of batch) {
        const columns = { name, courseId: courseIds.get(courseKey)!, enrolled: 1 as const };
        const student = held.get(email);
        if (student) {
          const changed = await updateStudent(tx, student, columns, hashes.get(email));
          counts[changed ? 'updated' : 'unchanged']++;
          continue;
        }
        added.push({
          id: randomUUID(),
          email,
          ...columns,
          passwordHash: hashes.get(email) ?? null,
          passwordChosen: 0,
          createdAt,
          deletionRequestedAt: null,
          changeNo: 0,
        });
      }
      if (added.length > 0) await tx.insertInto('students').values(added).execute();
      counts.added += added.length;
    }
    return { kind: 'enrolled', ...counts };
  });
}
