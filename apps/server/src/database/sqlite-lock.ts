import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { DatabaseBusyError } from './store';

const RETRY_MS = 5;
const TRIES = 6_000;

/** Waits for another process's lock. SQLite's own wait would stop this whole process. */
export async function whenUnlocked(step: () => unknown): Promise<void> {
  for (let tries = 0; tries < TRIES; tries++) {
    try {
      step();
      return;
    } catch (error) {
      const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!busy) throw error;
      await setTimeout(RETRY_MS);
    }
  }
  throw new DatabaseBusyError('Another process has been writing to the database for too long.');
}
