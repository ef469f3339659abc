const BATCH = 500;

/** Splits a list so that each part fits in one statement. */
export function* batchesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let at = 0; at < items.length; at += BATCH) yield items.slice(at, at + BATCH);
}

/** Whether storing these columns would change the row that is held. */
export function differs<Row extends object>(columns: Partial<Row>, held: Row | undefined): boolean {
  if (!held) return true;
  return (Object.keys(columns) as (keyof Row)[]).some((name) => columns[name] !== held[name]);
}

export function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
