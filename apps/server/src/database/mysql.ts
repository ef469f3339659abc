import { CompiledQuery, Kysely, MysqlDialect } from 'kysely';
import { createPool } from 'mysql2';
import type { Db, Store, Work } from './store';

const DEADLOCK_TRIES = 5;

// Writes read under a row lock and must then see the latest rows. It also avoids gap locks.
const readCommitted = CompiledQuery.raw('set session transaction isolation level read committed');
// Whatever the server's own mode: NO_BACKSLASH_ESCAPES would undo the driver's quoting of text.
const strictMode = CompiledQuery.raw("set session sql_mode = 'TRADITIONAL'");

export function openMysql(uri: string): Store {
  const db: Db = new Kysely({
    dialect: new MysqlDialect({
      pool: createPool({ uri }),
      async onCreateConnection(connection) {
        await connection.executeQuery(readCommitted);
        await connection.executeQuery(strictMode);
      },
    }),
  });

  async function write<Result>(work: Work<Result>, tries = DEADLOCK_TRIES): Promise<Result> {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      const deadlock = (error as NodeJS.ErrnoException).code === 'ER_LOCK_DEADLOCK';
      if (deadlock && tries > 1) return write(work, tries - 1);
      throw error;
    }
  }

  return {
    dialect: 'mysql',
    db,
    snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
    write,
    close: () => db.destroy(),
  };
}
