import {
  essayLengthProblem,
  limits,
  toTime,
  type EssaySubmission,
  type EssayWrite,
} from '@lectern/domain';
import type { Db, Tables } from '../../database';
import { sha256 } from '../../digest';
import { writeDurably } from '../../durable-files';
import { ApiError } from '../../http/errors';
import { requireClass } from '../content';
import type { StudentWrite } from '../records';

export function presentEssay(row: Tables['essays']): EssaySubmission {
  const { id, studentId, exerciseId, classId, text, status, feedback, submittedAt } = row;
  const photoKeys = JSON.parse(row.photoKeys) as string[];
  return { id, studentId, exerciseId, classId, text, photoKeys, status, feedback, submittedAt };
}

export async function findEssay(db: Db, id: string): Promise<EssaySubmission | undefined> {
  const row = await db.selectFrom('essays').selectAll().where('id', '=', id).executeTakeFirst();
  return row && presentEssay(row);
}

/** Another student's essay looks like none at all. */
export function requireOwn(essay: EssaySubmission | undefined, studentId: string): EssaySubmission {
  if (essay?.studentId !== studentId) throw new ApiError('not_found', 'There is no such essay.');
  return essay;
}

export async function storeEssay(
  { save }: StudentWrite,
  essay: EssaySubmission,
  held: EssaySubmission | undefined,
): Promise<EssaySubmission> {
  const toRow = (from: EssaySubmission) => ({ ...from, photoKeys: JSON.stringify(from.photoKeys) });
  await save('essays', toRow(essay), held && toRow(held));
  return essay;
}

function alreadySubmitted(): ApiError {
  return new ApiError('conflict', 'This essay was submitted and can no longer be changed.');
}

async function blankEssay(
  { tx, student }: StudentWrite,
  key: Pick<EssaySubmission, 'id' | 'studentId' | 'exerciseId'>,
): Promise<EssaySubmission> {
  const exercise = await tx
    .selectFrom('exercises')
    .select('classId')
    .where('id', '=', key.exerciseId)
    .executeTakeFirst();
  if (!exercise) throw new ApiError('not_found', 'There is no such exercise.');
  await requireClass(tx, student, exercise.classId);
  const other = await tx
    .selectFrom('essays')
    .select('id')
    .where('studentId', '=', key.studentId)
    .where('exerciseId', '=', key.exerciseId)
    .executeTakeFirst();
  if (other) throw new ApiError('conflict', 'You already have an essay for this exercise.');
  return {
    ...key,
    ...exercise,
    text: '',
    photoKeys: [],
    status: 'draft',
    feedback: null,
    submittedAt: null,
  };
}

export async function saveDraft(
  write: StudentWrite,
  key: Pick<EssaySubmission, 'id' | 'studentId'>,
  held: EssaySubmission | undefined,
  { exerciseId, photoKeys: wanted, ...body }: EssayWrite,
): Promise<EssaySubmission> {
  const essay = held
    ? requireOwn(held, key.studentId)
    : await blankEssay(write, { ...key, exerciseId });
  if (essay.exerciseId !== exerciseId) {
    throw new ApiError('conflict', 'This essay answers another exercise.');
  }
  // As the database will hold it, so that a repeat compares equal.
  const text = body.text.toWellFormed();
  const photoKeys = essay.photoKeys.filter((photoKey) => wanted?.includes(photoKey) ?? true);
  if (essay.status !== 'draft') {
    const samePhotos =
      !wanted || new Set(wanted).symmetricDifference(new Set(essay.photoKeys)).size === 0;
    if (text !== essay.text || !samePhotos) throw alreadySubmitted();
    return essay;
  }
  if (held) await requireClass(write.tx, write.student, essay.classId);
  return storeEssay(write, { ...essay, text, photoKeys }, held);
}

/** The file is on the disk before the row names it. */
export async function attachPhoto(
  write: StudentWrite,
  essay: EssaySubmission,
  folder: string,
  bytes: Buffer,
): Promise<EssaySubmission> {
  const key = sha256(bytes);
  if (essay.photoKeys.includes(key)) return essay;
  if (essay.status !== 'draft') throw alreadySubmitted();
  await requireClass(write.tx, write.student, essay.classId);
  if (essay.photoKeys.length >= limits.essayPhotos) {
    throw new ApiError('conflict', `An essay holds at most ${limits.essayPhotos} photos.`);
  }
  await writeDurably(folder, [bytes], () => key);
  return storeEssay(write, { ...essay, photoKeys: [...essay.photoKeys, key] }, essay);
}

export async function submit(
  write: StudentWrite,
  essay: EssaySubmission,
): Promise<EssaySubmission> {
  if (essay.status !== 'draft') return essay;
  await requireClass(write.tx, write.student, essay.classId);
  const problem = essayLengthProblem(essay.text);
  if (problem) throw new ApiError('invalid_request', problem);
  return storeEssay(
    write,
    { ...essay, status: 'submitted', submittedAt: toTime(write.nowMs) },
    essay,
  );
}
