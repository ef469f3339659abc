import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Dialect = 'sqlite' | 'mysql';
export type Work<Result> = (tx: Db) => Promise<Result>;

/** The database. Inside `write` and `snapshot`, use only the `tx` that they give. */
export interface Store {
  dialect: Dialect;
  /** For single reads. It sees only what is committed. */
  db: Db;
  /** Several reads of one moment. */
  snapshot<Result>(work: Work<Result>): Promise<Result>;
  /** All or nothing, and resolved only once durable. `work` may run again after a deadlock. */
  write<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Another process held the write lock for too long. */
export class DatabaseBusyError extends Error {}
