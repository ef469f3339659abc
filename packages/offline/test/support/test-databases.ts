import { DatabaseSync } from 'node:sqlite';
import type { SqlConnection } from '../../src';
import type { Life } from './life';

/** A phone's SQLite files. They outlive a kill, which rolls back what was not committed. */
export class TestDatabases {
  readonly files = new Map<string, DatabaseSync>();
  /** While true, every write fails as it does on a full disk. */
  full = false;

  open(fileName: string, life: Life): SqlConnection {
    const file = this.files.get(fileName) ?? new DatabaseSync(':memory:');
    this.files.set(fileName, file);
    if (file.isTransaction) file.exec('ROLLBACK');
    return {
      exec: (sql) => life.guard(() => file.exec(sql)),
      run: (sql, params) =>
        life.guard(() => {
          if (this.full) throw new Error('database or disk is full');
          file.prepare(sql).run(...params);
        }),
      all: <Row>(sql: string, params: (string | number | null)[]) =>
        life.guard(() => file.prepare(sql).all(...params) as Row[]),
      close: () => life.guard(() => undefined),
    };
  }

  dispose(): void {
    for (const file of this.files.values()) file.close();
    this.files.clear();
  }
}
