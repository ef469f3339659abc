/** Step N takes a database from format N to N + 1. A released step never changes. */
export const migrations: readonly string[] = [
  `CREATE TABLE documents (
     collection TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (collection, key)
   );
   CREATE TABLE pending_writes (
     position INTEGER PRIMARY KEY,
     id TEXT NOT NULL,
     table_name TEXT NOT NULL,
     record_key TEXT NOT NULL,
     payload TEXT NOT NULL,
     created_at TEXT NOT NULL,
     attempts INTEGER NOT NULL
   );`,
];
