import { Command } from 'commander';
import { registerBackup } from '../features/backup';
import { registerUnenrol } from '../features/enrolment';
import { registerEssayCommands } from '../features/essays';
import { registerPrivacyCommands } from '../features/privacy';
import { registerPublish } from '../features/publishing';
import { registerEnrol } from '../features/roster';
import type { AdminContext } from './context';

export async function runAdmin(args: string[], admin: AdminContext): Promise<void> {
  const program = new Command('lectern-admin')
    .description("Manage a college's courses and students. Safe while the server runs.")
    .exitOverride()
    .configureOutput({ writeOut: (text) => admin.print(text.trimEnd()) });

  registerPublish(program, admin);
  registerEnrol(program, admin);
  registerUnenrol(program, admin);
  registerEssayCommands(program, admin);
  registerPrivacyCommands(program, admin);
  registerBackup(program, admin);

  await program.parseAsync(args, { from: 'user' });
}
