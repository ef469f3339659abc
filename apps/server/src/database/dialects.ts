import { CompiledQuery, MysqlAdapter, type SelectQueryBuilder } from 'kysely';
import type { Db, Dialect } from './store';
import { primaryKeys, type Tables, type UpsertTable } from './tables';

const BATCH_ROWS = 200;
/** Keeps a statement well inside MySQL's packet limit. */
const BATCH_CHARACTERS = 1_000_000;

export function dialectOf(db: Db): Dialect {
  return db.getExecutor().adapter instanceof MysqlAdapter ? 'mysql' : 'sqlite';
}

/** Holds the selected rows until the write ends. SQLite has one writer and needs no more. */
export function locking<DB, From extends keyof DB, Row>(
  tx: Db,
  query: SelectQueryBuilder<DB, From, Row>,
): SelectQueryBuilder<DB, From, Row> {
  return dialectOf(tx) === 'mysql' ? query.forUpdate() : query;
}

const upsertTexts = new Map<string, { head: string; row: string; tail: string }>();

function upsertSql(dialect: Dialect, table: UpsertTable, columns: string[], rows: number): string {
  const name = `${dialect} ${table} ${columns.join()}`;
  let text = upsertTexts.get(name);
  if (!text) {
    const key: string[] = primaryKeys[table];
    const quote = (column: string): string => `\`${column}\``;
    const assignments = columns
      .filter((column) => !key.includes(column))
      .map((column) => `${quote(column)} = excluded.${quote(column)}`);
    const onConflict =
      dialect === 'mysql'
        ? 'as excluded on duplicate key update'
        : `on conflict (${key.map(quote).join()}) do update set`;
    text = {
      head: `insert into ${quote(table)} (${columns.map(quote).join()}) values`,
      row: `(${columns.map(() => '?').join()})`,
      tail: `${onConflict} ${assignments.join()}`,
    };
    upsertTexts.set(name, text);
  }
  return `${text.head} ${`${text.row},`.repeat(rows - 1)}${text.row} ${text.tail}`;
}

/** Inserts the rows, replacing those with the same primary key. */
export async function upsert<Table extends UpsertTable>(
  tx: Db,
  table: Table,
  rows: Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  let values: unknown[] = [];
  let characters = 0;
  for (const [index, row] of rows.entries()) {
    for (const column of columns) {
      const value = row[column];
      values.push(value);
      if (typeof value === 'string') characters += value.length;
    }
    const count = values.length / columns.length;
    if (count < BATCH_ROWS && characters < BATCH_CHARACTERS && index < rows.length - 1) continue;
    await tx.executeQuery(
      CompiledQuery.raw(upsertSql(dialectOf(tx), table, columns, count), values),
    );
    values = [];
    characters = 0;
  }
}

/** Inserts the row, or holds the one with its key: `locking` cannot hold a row not yet there. */
export async function insertOrLock(
  tx: Db,
  table: 'rateLimits',
  row: Tables['rateLimits'],
): Promise<void> {
  const insert = tx.insertInto(table).values(row);
  const guarded =
    dialectOf(tx) === 'mysql'
      ? insert.onDuplicateKeyUpdate({ keyHash: row.keyHash })
      : insert.onConflict((conflict) => conflict.doNothing());
  await guarded.execute();
}
