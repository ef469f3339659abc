import { expect, it, onTestFinished } from 'vitest';
import { Collection } from '../src/storage/collection';
import { Database } from '../src/storage/database';
import { Life } from './support/life';
import { TestDatabases } from './support/test-databases';

it('reports nothing as stored inside a transaction that could not be rolled back', async () => {
  const files = new TestDatabases();
  onTestFinished(() => files.dispose());
  const connection = files.open('student.db', new Life());
  const database = await Database.open({
    ...connection,
    exec: (sql) =>
      files.full && sql === 'ROLLBACK' ? Promise.reject(new Error('failed')) : connection.exec(sql),
  });
  const notes = new Collection(database, 'notes');
  const store = (...keys: string[]) =>
    database.commit((batch) => keys.forEach((key) => notes.put(batch, key, key)));

  files.full = true;
  await expect(store('a', 'b')).rejects.toThrow('full');
  files.full = false;
  await store('c');

  const afterKill = await Database.open(files.open('student.db', new Life()));
  expect(await new Collection(afterKill, 'notes').readAll()).toEqual([['c', 'c']]);
});
