import type { Level, Student } from '@lectern/domain';
import { prepared, type Db, type Tables } from '../../database';
import { ApiError } from '../../http/errors';

type StudentRow = Tables['students'] & { level: Level };

const selectStudent = prepared((db, id: string) =>
  db
    .selectFrom('students')
    .innerJoin('courses', 'courses.id', 'courseId')
    .selectAll('students')
    .select('level')
    .where('students.id', '=', id),
);

/** A student can be erased between the check of a token and its use. */
export function requireStudent<Row>(student: Row | undefined): Row {
  if (!student) throw new ApiError('signed_out', 'This account no longer exists.');
  return student;
}

export async function readStudent(db: Db, id: string): Promise<StudentRow> {
  return requireStudent((await selectStudent(db, id))[0]);
}

export function presentStudent({
  id,
  email,
  name,
  courseId,
  level,
  createdAt,
}: StudentRow): Student {
  return { id, email, name, courseId, level, createdAt };
}
