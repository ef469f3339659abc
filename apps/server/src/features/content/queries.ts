import type {
  CatalogueCourse,
  ClassContent,
  CourseOutline,
  Cue,
  ObjectiveQuestion,
} from '@lectern/domain';
import type { Db, Tables } from '../../database';

const courseColumns = ['id', 'title', 'level', 'area', 'description'] as const;
const outlineColumns = [
  'id',
  'disciplineId',
  'title',
  'order',
  'durationSec',
  'videoSizeBytes',
  'questionCount',
  'essayCount',
  'updatedAt',
] as const;

export function presentQuestion(row: Tables['questions']): ObjectiveQuestion {
  const { id, classId, stem, correctIndex, explanation } = row;
  return {
    id,
    classId,
    stem,
    options: JSON.parse(row.options) as string[],
    correctIndex,
    explanation,
  };
}

export async function readCatalogue(db: Db): Promise<CatalogueCourse[]> {
  const courses = await db.selectFrom('courses').select(courseColumns).orderBy('id').execute();
  const disciplines = await db
    .selectFrom('disciplines')
    .select(['courseId', 'title'])
    .where('hidden', '=', 0)
    .orderBy('order')
    .execute();
  const totals = await db
    .selectFrom('classes')
    .select(({ fn }) => [
      'courseId',
      fn.countAll().as('count'),
      fn.sum('durationSec').as('seconds'),
    ])
    .where('hidden', '=', 0)
    .groupBy('courseId')
    .execute();

  const disciplinesOf = Map.groupBy(disciplines, ({ courseId }) => courseId);
  const totalOf = new Map(totals.map((total) => [total.courseId, total]));
  const byTitle = new Intl.Collator('en', { numeric: true }).compare;
  return courses
    .sort((a, b) => byTitle(a.title, b.title))
    .map((course) => ({
      ...course,
      disciplineTitles: disciplinesOf.get(course.id)?.map(({ title }) => title) ?? [],
      classCount: Number(totalOf.get(course.id)?.count ?? 0),
      durationSec: Number(totalOf.get(course.id)?.seconds ?? 0),
    }));
}

export async function readOutline(db: Db, id: string): Promise<CourseOutline | undefined> {
  const course = await db
    .selectFrom('courses')
    .select(courseColumns)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!course) return undefined;
  const disciplines = await db
    .selectFrom('disciplines')
    .select(['id', 'courseId', 'title', 'order'])
    .where('courseId', '=', id)
    .where('hidden', '=', 0)
    .orderBy('order')
    .execute();
  const classes = await db
    .selectFrom('classes')
    .select(outlineColumns)
    .where('courseId', '=', id)
    .where('hidden', '=', 0)
    .orderBy('order')
    .execute();

  const classesOf = Map.groupBy(classes, ({ disciplineId }) => disciplineId);
  return {
    ...course,
    disciplineIds: disciplines.map((discipline) => discipline.id),
    disciplines: disciplines.map((row) => ({ ...row, classes: classesOf.get(row.id) ?? [] })),
  };
}

export async function readClassContent(db: Db, id: string): Promise<ClassContent> {
  const row = await db
    .selectFrom('classes')
    .innerJoin('classTexts', 'classId', 'id')
    .select([...outlineColumns, 'videoKey', 'summaryHtml', 'captions'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const questions = await db
    .selectFrom('questions')
    .selectAll()
    .where('classId', '=', id)
    .where('hidden', '=', 0)
    .orderBy('order')
    .execute();
  const exercises = await db
    .selectFrom('exercises')
    .select(['id', 'classId', 'prompt'])
    .where('classId', '=', id)
    .where('hidden', '=', 0)
    .orderBy('order')
    .execute();
  const captions = JSON.parse(row.captions) as Cue[];
  return { ...row, captions, questions: questions.map(presentQuestion), exercises };
}
