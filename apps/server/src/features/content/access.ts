import { prepared, type Db, type Tables } from '../../database';
import { ApiError } from '../../http/errors';
import { byId } from '../../rows';

export type Enrolment = Pick<Tables['students'], 'courseId' | 'enrolled'>;

type ClassFacts = Pick<
  Tables['classes'],
  'courseId' | 'durationSec' | 'videoKey' | 'videoSizeBytes' | 'hidden'
>;

const selectClasses = prepared((db, ...ids: string[]) =>
  db
    .selectFrom('classes')
    .select(['id', 'courseId', 'durationSec', 'videoKey', 'videoSizeBytes', 'hidden'])
    .where('id', 'in', ids),
);

export function requireEnrolment(student: Enrolment, courseId = student.courseId): void {
  if (!student.enrolled) throw new ApiError('not_enrolled', 'Your enrolment has ended.');
  if (student.courseId !== courseId) {
    throw new ApiError('not_enrolled', 'You are not enrolled in this course.');
  }
}

/**
 * Reads the classes at once, and gives the check that one is of a student's course. A hidden class
 * passes: work done offline on it still counts.
 */
export async function readClassGuard(
  db: Db,
  ids: string[],
): Promise<(student: Enrolment, id: string) => ClassFacts> {
  const classes = byId(await selectClasses(db, ...ids));
  return (student, id) => {
    const found = classes.get(id);
    if (!found) throw new ApiError('not_found', 'There is no such class.');
    requireEnrolment(student, found.courseId);
    return found;
  };
}

export async function requireClass(db: Db, student: Enrolment, id: string): Promise<ClassFacts> {
  return (await readClassGuard(db, [id]))(student, id);
}

/** A question of the student's course, even a withdrawn one. */
export async function requireQuestion(
  db: Db,
  student: Enrolment,
  id: string,
): Promise<Tables['questions']> {
  const found = await db
    .selectFrom('questions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!found) throw new ApiError('not_found', 'There is no such question.');
  await requireClass(db, student, found.classId);
  return found;
}
