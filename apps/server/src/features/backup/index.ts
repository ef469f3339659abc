import { resolve } from 'node:path';
import type { Command } from 'commander';
import type { AdminContext } from '../../admin/context';
import { AdminError } from '../../admin/error';
import { backUp } from './backup';

const MYSQL_DUMP = 'mysqldump --single-transaction --no-tablespaces --set-gtid-purged=OFF';

export function registerBackup(program: Command, admin: AdminContext): void {
  program
    .command('backup <folder>')
    .description('copy the SQLite database, photos and videos into a new folder')
    .option('--no-videos', 'leave out the videos, which never change once stored')
    .action(async (path: string, options: { videos: boolean }) => {
      const { store, config } = await admin.open();
      if (store.dialect !== 'sqlite') {
        throw new AdminError(
          `This college is on MySQL. Run "${MYSQL_DUMP} <database>", then copy DATA_DIR.`,
        );
      }
      const folder = resolve(path);
      const { videos, photos, missingPhotos } = await backUp(
        config.dataDir,
        folder,
        options.videos,
      );
      admin.print(
        `Backed up ${config.dataDir} to ${folder} (videos: ${videos}, photos: ${photos}).`,
      );
      if (missingPhotos > 0)
        admin.print(`Photos that were gone, and so left out: ${missingPhotos}.`);
    });
}
