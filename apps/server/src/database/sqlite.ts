import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { GroupCommit } from './group-commit';
import { whenUnlocked } from './sqlite-lock';
import type { Db, Store } from './store';

export const SQLITE_FILE = 'lectern.sqlite';

/** Room for each batched query at each of its lengths. */
const CACHED_STATEMENTS = 1_000;

/** Kysely prepares every query anew; this keeps the statements. */
function withStatementCache(connection: Sqlite.Database): Db {
  const statements = new Map<string, Sqlite.Statement>();
  const database = {
    get inTransaction() {
      return connection.inTransaction;
    },
    close: () => void connection.close(),
    prepare(sql: string) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
      return statements.get(sql)!;
    },
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

/** Reads have their own connection, so they never see or wait for an open write. */
export async function openSqlite(dataDir: string): Promise<Store> {
  const file = join(dataDir, SQLITE_FILE);
  createPrivately(file);

  const writer = new Sqlite(file);
  // SQLite does not wait for this lock, which two first starts can both want.
  await whenUnlocked(() => writer.pragma('journal_mode = WAL'));
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  writer.pragma('secure_delete = ON');
  // GroupCommit does the waiting.
  writer.pragma('busy_timeout = 0');
  const writes = new GroupCommit(writer);
  const tx = withStatementCache(writer);

  const reader = new Sqlite(file);
  reader.pragma('query_only = ON');
  const db = withStatementCache(reader);

  return {
    dialect: 'sqlite',
    db,
    snapshot: (work) => db.transaction().execute(work),
    write: (work) => writes.run(() => work(tx)),
    async close() {
      await writes.idle();
      reader.close();
      writer.close();
    },
  };
}

/** The file holds password hashes and the signing secret, so only its owner may read it. */
function createPrivately(file: string): void {
  try {
    closeSync(openSync(file, 'wx', 0o600));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
}
