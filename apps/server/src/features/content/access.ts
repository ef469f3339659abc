import { prepared, type Db, type Tables } from '../../database';
import { ApiError } from '../../http/errors';

export type Enrolment = Pick<Tables['students'], 'courseId' | 'enrolled'>;

type ClassFacts = Pick<
  Tables['classes'],
  'courseId' | 'durationSec' | 'videoKey' | 'videoSizeBytes' | 'hidden'
>;

const selectClass = prepared((db, id: string) =>
  db
    .selectFrom('classes')
    .select(['courseId', 'durationSec', 'videoKey', 'videoSizeBytes', 'hidden'])
    .where('id', '=', id),
);

export function requireEnrolment(student: Enrolment, courseId = student.courseId): void {
  if (!student.enrolled) throw new ApiError('not_enrolled', 'Your enrolment has ended.');
  if (student.courseId !== courseId) {
    throw new ApiError('not_enrolled', 'You are not enrolled in this course.');
  }
}

/** A class of the student's course, even a hidden one: work done offline on it still counts. */
export async function requireClass(db: Db, student: Enrolment, id: string): Promise<ClassFacts> {
  const [found] = await selectClass(db, id);
  if (!found) throw new ApiError('not_found', 'There is no such class.');
  requireEnrolment(student, found.courseId);
  return found;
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
