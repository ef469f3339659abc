import { DAY } from '@lectern/domain';
import { newToken } from '../../src/features/accounts/sessions';
import { enrolStudents } from '../../src/features/enrolment';
import { batchesOf } from '../../src/rows';
import type { TestServer } from './test-server';

/** Enrols many students, signed in without the cost of a login each, and gives their tokens. */
export async function addCrowd(
  { college }: TestServer,
  courseKey: string,
  count: number,
): Promise<string[]> {
  const roster = Array.from({ length: count }, (_, index) => ({
    email: `crowd${index}@college.test`,
    name: `Student ${index}`,
    courseKey,
  }));
  await enrolStudents(college, roster);
  const students = await college.store.db
    .selectFrom('students')
    .select('id')
    .where('email', 'like', 'crowd%')
    .execute();
  const sessions = students.map(({ id }) => ({ studentId: id, ...newToken() }));
  const expiresMs = college.now() + 180 * DAY;
  await college.store.write(async (tx) => {
    for (const batch of batchesOf(sessions)) {
      const rows = batch.map(({ studentId, tokenHash }) => ({ studentId, tokenHash, expiresMs }));
      await tx.insertInto('sessions').values(rows).execute();
    }
  });
  return sessions.map(({ token }) => token);
}
