import type { Batch, Database } from './database';

const ROWS_PER_STATEMENT = 200;

export type Entry<Value> = readonly [key: string, value: Value];

/** JSON values by key, read from the database on demand. The name is part of the stored format. */
export class Collection<Value> {
  constructor(
    private readonly database: Database,
    private readonly name: string,
  ) {}

  async read(key: string): Promise<Value | undefined> {
    const [row] = await this.database.read<{ value: string }>(
      'SELECT value FROM documents WHERE collection = ? AND key = ?',
      [this.name, key],
    );
    return row && (JSON.parse(row.value) as Value);
  }

  async readAll(): Promise<Entry<Value>[]> {
    // One text crosses the native bridge far faster than thousands of rows.
    const [row] = await this.database.read<{ entries: string | null }>(
      `SELECT group_concat('[' || json_quote(key) || ',' || value || ']') AS entries
       FROM documents WHERE collection = ?`,
      [this.name],
    );
    return JSON.parse(`[${row?.entries ?? ''}]`) as Entry<Value>[];
  }

  put(batch: Batch, key: string, value: Value): void {
    this.putAll(batch, [[key, value]]);
  }

  putAll(batch: Batch, entries: readonly Entry<Value>[]): void {
    for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
      const rows = entries.slice(start, start + ROWS_PER_STATEMENT);
      batch.run(
        `INSERT OR REPLACE INTO documents (collection, key, value) VALUES ${rows.map(() => '(?, ?, ?)').join()}`,
        rows.flatMap(([key, value]) => [this.name, key, JSON.stringify(value)]),
      );
    }
  }

  remove(batch: Batch, key: string): void {
    batch.run('DELETE FROM documents WHERE collection = ? AND key = ?', [this.name, key]);
  }

  clear(batch: Batch): void {
    batch.run('DELETE FROM documents WHERE collection = ?', [this.name]);
  }
}
