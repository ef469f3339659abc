import type { Command } from 'commander';
import type { AdminContext } from '../../admin/context';

export function registerEnrol(program: Command, admin: AdminContext): void {
  program
    .command('enrol')
    .description('enrol the students of a roster, all or nothing')
    .argument('<roster.csv>', 'with the columns email, name, course and optionally password')
    .action(async (file: string) => {
      // Loaded on use, so that other commands do not wait for the parser.
      const { enrolRoster } = await import('./enrol-roster');
      await enrolRoster(admin, file);
    });
}
