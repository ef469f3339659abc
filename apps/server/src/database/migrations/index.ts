import type { Migration } from 'kysely/migration';
import type { Dialect } from '../store';
import { createFirstTables } from './0001-first-tables';

/** Run in the order of their names. One that was released never changes. */
export function migrationsFor(dialect: Dialect): Record<string, Migration> {
  return { '0001-first-tables': { up: (db) => createFirstTables(db, dialect) } };
}
