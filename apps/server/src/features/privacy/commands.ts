import { rm } from 'node:fs/promises';
import type { Command } from 'commander';
import type { AdminContext } from '../../admin/context';
import { printable } from '../../admin/printable';
import { deleteMailTo } from '../../mail';
import { requireStudentId } from '../enrolment';
import { photoFolder } from '../essays';
import { writeForStudent } from '../records';

async function listRequests(admin: AdminContext): Promise<void> {
  const { store } = await admin.open();
  const requests = await store.db
    .selectFrom('students')
    .select(['deletionRequestedAt', 'email', 'name'])
    .where('deletionRequestedAt', 'is not', null)
    .orderBy('deletionRequestedAt')
    .execute();
  for (const { deletionRequestedAt, email, name } of requests) {
    admin.print(printable(`${deletionRequestedAt}  ${email}  ${name}`));
  }
  admin.print(`Open deletion requests: ${requests.length}.`);
}

async function erase(admin: AdminContext, email: string): Promise<void> {
  const college = await admin.open();
  const { dataDir } = college.config;
  const id = await requireStudentId(college.store.db, email);
  await writeForStudent(college, id, async ({ tx }) => {
    // Files first: if that fails, the student is still there and the command can run again.
    await rm(photoFolder(dataDir, id), { recursive: true, force: true });
    await deleteMailTo(dataDir, id);
    // The student's other rows go with this one, by their foreign keys.
    await tx.deleteFrom('students').where('id', '=', id).execute();
  });
  admin.print(`Erased the account, records and photos of ${email}. Take them off your roster too.`);
}

export function registerPrivacyCommands(program: Command, admin: AdminContext): void {
  program
    .command('deletions')
    .description('list the students who asked for their data to be deleted')
    .action(() => listRequests(admin));
  program
    .command('erase <email>')
    .description("delete a student's account, records and photos for good")
    .action((email: string) => erase(admin, email));
}
