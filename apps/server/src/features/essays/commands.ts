import { join } from 'node:path';
import { countCharacters } from '@lectern/domain';
import type { Command } from 'commander';
import type { AdminContext } from '../../admin/context';
import { AdminError } from '../../admin/error';
import { printable } from '../../admin/printable';
import { batchesOf } from '../../rows';
import { writeForStudent } from '../records';
import { findEssay, presentEssay, storeEssay } from './essays';
import { photoFolder } from './photos';

const FEEDBACK_CHARACTERS = 20_000;

/** Marks every line, so that no text can pass for the listing's own. */
function quoted(label: string, text: string): string[] {
  return [`${label}:`, ...text.split(/\r?\n/).map((line) => `  > ${line}`)];
}

async function listEssays(admin: AdminContext, { all }: { all?: true }): Promise<void> {
  const { store, config } = await admin.open();
  const listed = await store.db
    .selectFrom('essays')
    .select('id')
    .where('status', 'in', all ? ['submitted', 'reviewed'] : ['submitted'])
    .orderBy('submittedAt')
    .execute();

  for (const batch of batchesOf(listed)) {
    const rows = await store.db
      .selectFrom('essays')
      .innerJoin('students', 'students.id', 'studentId')
      .innerJoin('exercises', 'exercises.id', 'exerciseId')
      .innerJoin('classes', 'classes.id', 'essays.classId')
      .selectAll('essays')
      .select(['name', 'email', 'prompt', 'title'])
      .where(
        'essays.id',
        'in',
        batch.map(({ id }) => id),
      )
      .orderBy('submittedAt')
      .execute();
    for (const row of rows) {
      const { id, studentId, status, submittedAt, text, photoKeys, feedback } = presentEssay(row);
      const folder = photoFolder(config.dataDir, studentId, id);
      const lines = [
        `Essay ${id} (${status})`,
        `Student: ${row.name} <${row.email}>`,
        `Class: ${row.title}`,
        `Submitted: ${submittedAt}`,
        ...quoted('Prompt', row.prompt),
        ...quoted('Answer', text),
        ...photoKeys.map((key) => `Photo: ${join(folder, key)}`),
        ...(feedback ? quoted('Feedback', feedback) : []),
      ];
      admin.print(`${lines.map(printable).join('\n')}\n`);
    }
  }
  admin.print(`${all ? 'Submitted essays' : 'Essays waiting for feedback'}: ${listed.length}.`);
}

async function giveFeedback(admin: AdminContext, id: string, text: string): Promise<void> {
  const count = countCharacters(text);
  if (count === 0 || count > FEEDBACK_CHARACTERS) {
    throw new AdminError(
      `Feedback holds from 1 to ${FEEDBACK_CHARACTERS} characters. This has ${count}.`,
    );
  }
  const college = await admin.open();
  const found = await findEssay(college.store.db, id.toLowerCase());
  if (!found) throw new AdminError(`No essay has the id ${id}. The "essays" command lists them.`);
  if (found.status === 'draft') throw new AdminError(`Essay ${id} has not been submitted yet.`);

  // Nothing but feedback changes a submitted essay, so what was read above still holds.
  await writeForStudent(college, found.studentId, (write) =>
    storeEssay(write, { ...found, status: 'reviewed', feedback: text.trim() }, found),
  );
  admin.print("The feedback is saved. It reaches the student at their phone's next sync.");
}

export function registerEssayCommands(program: Command, admin: AdminContext): void {
  program
    .command('essays')
    .description('list the essays that wait for feedback, oldest first')
    .option('--all', 'also list those that have feedback')
    .action((options: { all?: true }) => listEssays(admin, options));
  program
    .command('feedback <essay-id> <text>')
    .description('give or replace the feedback on a submitted essay')
    // Feedback may well start with a dash.
    .allowUnknownOption()
    .action((id: string, text: string) => giveFeedback(admin, id, text));
}
