import type { Command } from 'commander';
import type { AdminContext } from '../../admin/context';

export { readingCacheFolder } from './reading-cache';

export function registerPublish(program: Command, admin: AdminContext): void {
  program
    .command('publish')
    .description('publish courses, all or nothing')
    .argument('<path...>', 'folders with a course.yaml, and .jsonl catalogues')
    .action(async (paths: string[]) => {
      // Loaded on use, so that other commands do not wait for the parsers.
      const { publish } = await import('./publish');
      await publish(admin, paths);
    });
}
