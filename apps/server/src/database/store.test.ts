import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { ok, onMysql, collegeForFile } from '../../test/fixture';
import { readConfig } from '../config';
import { openStore } from './open';

const { server, enter } = await collegeForFile();
const { store } = server.college;

const insert = (tx, keyHash: string) =>
  tx.insertInto('rateLimits').values({ keyHash, hits: 1, expiresMs: 0 }).execute();
async function stored(prefix: string) {
  const rows = await store.db
    .selectFrom('rateLimits')
    .select('keyHash')
    .where('keyHash', 'like', `${prefix}%`)
    .orderBy('keyHash')
    .execute();
  return rows.map(({ keyHash }) => keyHash);
}

test('a write that fails is undone whole, and its neighbours are kept', async () => {
  const results = await Promise.allSettled([
    store.write((tx) => insert(tx, 'a1')),
    store.write(async (tx) => {
      await insert(tx, 'a2');
      await insert(tx, 'a2');
    }),
    store.write((tx) => insert(tx, 'a3')),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await stored('a')).toEqual(['a1', 'a3']);
});

test("another process's open write is unseen, stops no read, and only delays writes", async () => {
  const { api } = await enter();
  const other = await openStore(readConfig(server.env));
  onTestFinished(() => other.close());
  const [begun, finish] = [Promise.withResolvers(), Promise.withResolvers()];
  const open = other.write(async (tx) => {
    begun.resolve(await insert(tx, 'b1'));
    await finish.promise;
  });
  await begun.promise;

  const waiting = ok(api('PUT', '/prefs', { feedback: false }));
  await ok(api('GET', '/sync'));
  expect(await stored('b')).toEqual([]);
  finish.resolve(undefined);
  await Promise.all([open, waiting]);
  expect(await stored('b')).toEqual(['b1']);
});

test.skipIf(onMysql)('SQLite flushes every commit', async () => {
  const { rows } = await store.write((tx) => sql`pragma synchronous`.execute(tx));
  expect(rows).toEqual([{ synchronous: 2 }]);
});

test.skipIf(onMysql)(
  'when the disk fills, no write is acknowledged that was not stored',
  async () => {
    const limit = (pages: number) =>
      store.write((tx) => sql.raw(`pragma max_page_count = ${pages}`).execute(tx));
    await limit(1);
    const keys = ['c1', 'c2'.padEnd(500_000), 'c3'];
    const results = await Promise.allSettled(
      keys.map((key) => store.write((tx) => insert(tx, key))),
    );
    expect(results[1].status).toBe('rejected');
    expect(await stored('c')).toEqual(
      keys.filter((_, index) => results[index].status === 'fulfilled'),
    );

    await limit(1_000_000);
    await store.write((tx) => insert(tx, 'c4'));
    expect(await stored('c4')).toEqual(['c4']);
  },
);
