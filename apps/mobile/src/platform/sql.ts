import type { SqlConnection } from '@lectern/offline';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openDatabase(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    exec: (sql) => database.execAsync(sql),
    async run(sql, params) {
      await database.runAsync(sql, params);
    },
    all: (sql, params) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}
