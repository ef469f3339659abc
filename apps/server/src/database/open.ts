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
  // Loaded on demand: a college on SQLite never pays for the MySQL driver.
  const store = databaseUrl
    ? (await import('./mysql')).openMysql(databaseUrl)
    : openSqlite(dataDir);
  try {
    // Kysely takes its own lock on MySQL, whose schema changes cannot be in a transaction.
    if (store.dialect === 'mysql') await migrate(store.db, 'mysql');
    else await store.write((tx) => migrate(tx, 'sqlite'));
    return store;
  } catch (error) {
    await store.close();
    const cause = error instanceof Error ? error.message : String(error);
    throw new AdminError(`Could not open the database: ${cause}`);
  }
}
