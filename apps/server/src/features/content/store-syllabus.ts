import { nextStamp } from '@lectern/domain';
import { upsert, type Db, type Tables } from '../../database';
import { sha256 } from '../../digest';
import { batchesOf, differs } from '../../rows';
import { childIdOf } from './ids';
import type { CourseChange, PreparedClass, PreparedDiscipline } from './prepared-course';

interface ClassPlan {
  row: Omit<Tables['classes'], 'updatedAt'>;
  text: Tables['classTexts'];
  questions: Tables['questions'][];
  exercises: Tables['exercises'][];
}

export interface SyllabusPlan {
  courseId: string;
  disciplines: Tables['disciplines'][];
  classes: ClassPlan[];
}

function planClass(item: PreparedClass, order: number, parent: Tables['disciplines']): ClassPlan {
  const classId = childIdOf('class', parent.id, item.key);
  const { title, durationSec, video, summaryHtml } = item;
  const captions = JSON.stringify(item.captions, ['startSec', 'endSec', 'text']);
  const questions = item.questions.map(
    ({ key, stem, options, correctIndex, explanation }, index) => ({
      id: childIdOf('question', classId, key),
      classId,
      order: index + 1,
      stem,
      options: JSON.stringify(options),
      correctIndex,
      explanation,
      hidden: 0 as const,
    }),
  );
  const exercises = item.essays.map(({ key, prompt }, index) => ({
    id: childIdOf('exercise', classId, key),
    classId,
    order: index + 1,
    prompt,
    hidden: 0 as const,
  }));
  // A class's place is no part of it: reordering offers nobody an update.
  const content = [title, durationSec, video.sha256, summaryHtml, captions, questions, exercises];
  return {
    row: {
      id: classId,
      courseId: parent.courseId,
      disciplineId: parent.id,
      title,
      order,
      durationSec,
      videoKey: video.sha256,
      videoSizeBytes: video.sizeBytes,
      questionCount: questions.length,
      essayCount: exercises.length,
      fingerprint: sha256(JSON.stringify(content)),
      hidden: 0,
    },
    text: { classId, summaryHtml, captions },
    questions,
    exercises,
  };
}

export function planSyllabus(courseId: string, disciplines: PreparedDiscipline[]): SyllabusPlan {
  const plan: SyllabusPlan = { courseId, disciplines: [], classes: [] };
  for (const [index, { key, title, classes }] of disciplines.entries()) {
    const id = childIdOf('discipline', courseId, key);
    const row = { id, courseId, title, order: index + 1, hidden: 0 as const };
    plan.disciplines.push(row);
    for (const [at, item] of classes.entries()) plan.classes.push(planClass(item, at + 1, row));
  }
  return plan;
}

/** The rows to write so that exactly `wanted` shows: the changed ones, and the rest hidden. */
function reconcile<Row extends { id: string; hidden: 0 | 1 }>(
  held: Map<string, Row>,
  wanted: Row[],
): Row[] {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const dropped = [...held.values()].filter(({ id, hidden }) => !hidden && !wantedIds.has(id));
  return [
    ...wanted.filter((row) => differs(row, held.get(row.id))),
    ...dropped.map((row) => ({ ...row, hidden: 1 })),
  ];
}

function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function storeContents(tx: Db, classes: ClassPlan[]): Promise<void> {
  for (const batch of batchesOf(classes)) {
    const ids = batch.map(({ row }) => row.id);
    await tx.updateTable('questions').set({ hidden: 1 }).where('classId', 'in', ids).execute();
    await tx.updateTable('exercises').set({ hidden: 1 }).where('classId', 'in', ids).execute();
    await upsert(
      tx,
      'classTexts',
      batch.map(({ text }) => text),
    );
    await upsert(
      tx,
      'questions',
      batch.flatMap(({ questions }) => questions),
    );
    await upsert(
      tx,
      'exercises',
      batch.flatMap(({ exercises }) => exercises),
    );
  }
}

/** Only a class whose content changed gets a new `updatedAt`, always later than its last. */
export async function storeSyllabus(
  tx: Db,
  { courseId, disciplines, classes }: SyllabusPlan,
  nowMs: number,
): Promise<{ changed: boolean; classes: CourseChange['classes'] }> {
  const heldDisciplines = byId(
    await tx.selectFrom('disciplines').selectAll().where('courseId', '=', courseId).execute(),
  );
  const heldClasses = byId(
    await tx.selectFrom('classes').selectAll().where('courseId', '=', courseId).execute(),
  );

  const counts = { added: 0, updated: 0, unchanged: 0 };
  const rewritten: ClassPlan[] = [];
  const wanted = classes.map((plan) => {
    const held = heldClasses.get(plan.row.id);
    const same = held?.fingerprint === plan.row.fingerprint;
    counts[!held || held.hidden ? 'added' : same ? 'unchanged' : 'updated']++;
    if (!same) rewritten.push(plan);
    return { ...plan.row, updatedAt: same ? held.updatedAt : nextStamp(nowMs, held?.updatedAt) };
  });

  const disciplineRows = reconcile(heldDisciplines, disciplines);
  const classRows = reconcile(heldClasses, wanted);
  await upsert(tx, 'disciplines', disciplineRows);
  await upsert(tx, 'classes', classRows);
  await storeContents(tx, rewritten);
  return {
    changed: disciplineRows.length + classRows.length > 0,
    classes: { ...counts, hidden: classRows.filter(({ hidden }) => hidden).length },
  };
}
