import { randomUUID } from 'node:crypto';
import type { College } from '../../college';
import { locking, upsert, type Db, type Tables } from '../../database';
import { batchesOf, differs } from '../../rows';
import { courseIdOf } from './ids';
import type { CourseChange, PreparedCourse } from './prepared-course';
import { planSyllabus, storeSyllabus } from './store-syllabus';

async function heldCourses(tx: Db, ids: string[]): Promise<Map<string, Tables['courses']>> {
  const held = new Map<string, Tables['courses']>();
  for (const batch of batchesOf(ids)) {
    const rows = await tx.selectFrom('courses').selectAll().where('id', 'in', batch).execute();
    for (const row of rows) held.set(row.id, row);
  }
  return held;
}

async function taughtCourseIds(tx: Db): Promise<Set<string>> {
  const rows = await tx
    .selectFrom('classes')
    .select('courseId')
    .distinct()
    .where('hidden', '=', 0)
    .execute();
  return new Set(rows.map(({ courseId }) => courseId));
}

/**
 * Stores all of the courses or none. What a course no longer holds is hidden, never deleted, so
 * students' records stay.
 */
export async function storeCourses(
  college: College,
  courses: PreparedCourse[],
): Promise<CourseChange[]> {
  // Hashing comes first, so that students' writes wait only for the storing.
  const plans = courses.map(({ key, title, level, area, description, disciplines }) => {
    const id = courseIdOf(key);
    const row = { id, key, title, level, area, description };
    return { row, syllabus: disciplines && planSyllabus(id, disciplines) };
  });
  const ids = plans.map(({ row }) => row.id);

  return college.store.write(async (tx) => {
    // One publish at a time.
    await locking(tx, tx.selectFrom('college').select('id')).execute();
    const held = await heldCourses(tx, ids);
    const taught = await taughtCourseIds(tx);
    const skipped = new Set(plans.filter(({ row, syllabus }) => !syllabus && taught.has(row.id)));

    const changedRows = plans
      .filter((plan) => !skipped.has(plan))
      .map(({ row }) => row)
      .filter((row) => differs(row, held.get(row.id)));
    await upsert(tx, 'courses', changedRows);

    const changes: CourseChange[] = [];
    for (const plan of plans) {
      const { row, syllabus } = plan;
      const stored = syllabus && (await storeSyllabus(tx, syllabus, college.now()));
      let outcome: CourseChange['outcome'] = 'unchanged';
      if (!held.has(row.id)) outcome = 'added';
      else if (skipped.has(plan)) outcome = 'skipped';
      else if (stored?.changed || differs(row, held.get(row.id))) outcome = 'updated';
      const classes = stored?.classes ?? { added: 0, updated: 0, unchanged: 0, hidden: 0 };
      changes.push({ id: row.id, key: row.key, title: row.title, outcome, classes });
    }
    if (changes.some(({ outcome }) => outcome === 'added' || outcome === 'updated')) {
      await tx.updateTable('college').set({ contentVersion: randomUUID() }).execute();
    }
    return changes;
  });
}
