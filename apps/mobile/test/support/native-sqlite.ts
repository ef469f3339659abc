import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DatabaseSync, SQLInputValue, StatementSync } from 'node:sqlite';

// The native half of expo-sqlite on Node's SQLite. The package's own JavaScript runs above it.

const sqlite = process.getBuiltinModule('node:sqlite');
const folder = mkdtempSync(join(tmpdir(), 'lectern-sqlite-'));

/** Called after a test file's last test. */
export function dispose(): void {
  rmSync(folder, { recursive: true, force: true });
}

class NativeStatement {
  statement!: StatementSync;
  private rest: unknown[][] = [];

  /** Steps once, as the native module does, and keeps the other rows for `getAllAsync`. */
  async runAsync({ connection }: NativeDatabase, params: Record<string, SQLInputValue>) {
    const rows = this.statement.all(...Object.values(params)) as unknown as unknown[][];
    this.rest = rows.slice(1);
    const counts = connection
      .prepare('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')
      .get();
    return { ...counts, firstRowValues: rows[0] ?? [] };
  }

  async getAllAsync() {
    return this.rest.splice(0);
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {}
}

class NativeDatabase {
  connection!: DatabaseSync;

  constructor(private readonly path: string) {}

  async initAsync() {
    // The native module sets no pragma.
    this.connection = new sqlite.DatabaseSync(this.path, { enableForeignKeyConstraints: false });
  }

  async execAsync(sql: string) {
    this.connection.exec(sql);
  }

  async prepareAsync(into: NativeStatement, sql: string) {
    into.statement = this.connection.prepare(sql);
    into.statement.setReturnArrays(true);
  }

  async closeAsync() {
    this.connection.close();
  }
}

export default {
  defaultDatabaseDirectory: folder,
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase,
  NativeStatement,
};
