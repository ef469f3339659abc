import { nextStamp } from '@lectern/domain';
import { upsert, type Db, type Tables } from '../../database';
import { sha256 } from '../../digest';
import { batchesOf, byId, differs } from '../../rows';
import { identifyClasses } from './class-identity';
import { childIdOf } from './ids';
import type { CourseChange, PreparedClass, PreparedDiscipline } from './prepared-course';

interface ClassPlan {
  /** Its id depends on what the database holds. */
  row: Omit<Tables['classes'], 'id' | 'updatedAt'>;
  text: Omit<Tables['classTexts'], 'classId'>;
  questions: Keyed<Tables['questions']>[];
  exercises: Keyed<Tables['exercises']>[];
}

type Keyed<Row> = Omit<Row, 'id' | 'classId' | 'order' | 'hidden'> & { key: string };

type NamedPlan = ClassPlan & { classId: string };

export interface SyllabusPlan {
  courseId: string;
  disciplines: Tables['disciplines'][];
  classes: ClassPlan[];
}

function planClass(item: PreparedClass, order: number, parent: Tables['disciplines']): ClassPlan {
  const { title, durationSec, video, summaryHtml } = item;
  const captions = JSON.stringify(
    item.captions.map(({ startSec, endSec, text }) => ({ startSec, endSec, text })),
  );
  const questions = item.questions.map(({ key, stem, options, correctIndex, explanation }) => ({
    key,
    stem,
    options: JSON.stringify(options),
    correctIndex,
    explanation,
  }));
  const exercises = item.essays.map(({ key, prompt }) => ({ key, prompt }));
  // A class's place is no part of it: moving it offers nobody an update.
  const content = [title, durationSec, video.sha256, summaryHtml, captions, questions, exercises];
  return {
    row: {
      courseId: parent.courseId,
      disciplineId: parent.id,
      key: item.key,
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
    text: { summaryHtml, captions },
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

function childRows<Item extends { key: string }>(
  kind: 'question' | 'exercise',
  classId: string,
  items: Item[],
) {
  return items.map(({ key, ...columns }, index) => ({
    ...columns,
    id: childIdOf(kind, classId, key),
    classId,
    order: index + 1,
    hidden: 0 as const,
  }));
}

async function storeContents(tx: Db, classes: NamedPlan[]): Promise<void> {
  for (const batch of batchesOf(classes)) {
    const ids = batch.map(({ classId }) => classId);
    await tx.updateTable('questions').set({ hidden: 1 }).where('classId', 'in', ids).execute();
    await tx.updateTable('exercises').set({ hidden: 1 }).where('classId', 'in', ids).execute();
    await upsert(
      tx,
      'classTexts',
      batch.map(({ classId, text }) => ({ classId, ...text })),
    );
    await upsert(
      tx,
      'questions',
      batch.flatMap(({ classId, questions }) => childRows('question', classId, questions)),
    );
    await upsert(
      tx,
      'exercises',
      batch.flatMap(({ classId, exercises }) => childRows('exercise', classId, exercises)),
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

  const ids = identifyClasses(
    classes.map(({ row }) => row),
    [...heldClasses.values()],
  );
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const rewritten: NamedPlan[] = [];
  const wanted = classes.map((plan, index) => {
    const id = ids[index]!;
    const held = heldClasses.get(id);
    const same = held?.fingerprint === plan.row.fingerprint;
    counts[!held || held.hidden ? 'added' : same ? 'unchanged' : 'updated']++;
    if (!same) rewritten.push({ ...plan, classId: id });
    return {
      ...plan.row,
      id,
      updatedAt: same ? held.updatedAt : nextStamp(nowMs, held?.updatedAt),
    };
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
