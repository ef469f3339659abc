import { Migrator } from 'kysely/migration';
import { AdminError } from '../admin/error';
import type { Config } from '../config';
import { migrationsFor } from './migrations';
import { openSqlite } from './sqlite';
import type { Db, Dialect, Store } from './store';

async function migrate(db: Db, dialect: Dialect): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(dialect) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** Opens the database and brings it to the current format. Several processes may do so at once. */
export async function openStore({ databaseUrl, dataDir }: Config): Promise<Store> {
  let store: Store | undefined;
  try {
    if (databaseUrl) {
      // Loaded on demand: a college on SQLite never pays for the MySQL driver.
      store = (await import('./mysql')).openMysql(databaseUrl);
      // Kysely takes its own lock here, since MySQL's schema changes cannot be in a transaction.
      await migrate(store.db, 'mysql');
    } else {
      store = await openSqlite(dataDir);
      await store.write((tx) => migrate(tx, 'sqlite'));
    }
    return store;
  } catch (error) {
    await store?.close();
    // A refused connection to a host with several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new AdminError(`Could not open the database: ${message || code}`);
  }
}
