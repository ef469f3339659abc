import { emailSchema } from '@lectern/domain';
import type { Command } from 'commander';
import type { AdminContext } from '../../admin/context';
import { AdminError } from '../../admin/error';
import type { Db } from '../../database';

/** The student that an operator names on the command line. */
export async function requireStudentId(db: Db, email: string): Promise<string> {
  const student = await db
    .selectFrom('students')
    .select('id')
    .where('email', '=', emailSchema.safeParse(email).data ?? '')
    .executeTakeFirst();
  if (!student) throw new AdminError(`No student has the address ${email}.`);
  return student.id;
}

export function registerUnenrol(program: Command, admin: AdminContext): void {
  program
    .command('unenrol <email>')
    .description("end a student's enrolment, keeping their records")
    .action(async (email: string) => {
      const { store } = await admin.open();
      await store.write(async (tx) => {
        const id = await requireStudentId(tx, email);
        await tx.updateTable('students').set({ enrolled: 0 }).where('id', '=', id).execute();
      });
      admin.print(`The enrolment of ${email} has ended. Their records are kept.`);
    });
}
