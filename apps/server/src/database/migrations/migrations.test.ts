import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { ok, collegeForFile } from '../../../test/fixture';
import recorded from '../../../test/fixtures/format-1.json';
import { createClient, startTestServer } from '../../../test/support';
import { readConfig } from '../../config';
import { openStore } from '../open';
import { SQLITE_FILE } from '../sqlite';

const fresh = await collegeForFile();

async function columnsOf({ db }) {
  const tables = await db.introspection.getTables();
  return new Set(
    tables.flatMap(({ name, columns }) => columns.map((column) => `${name}.${column.name}`)),
  );
}

// The fixture is never made again: it stands for the databases that colleges already have.
test('a database of the first format opens with all that it held', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'lectern-format-'));
  await copyFile(
    new URL('../../../test/fixtures/format-1.sqlite', import.meta.url),
    join(folder, SQLITE_FILE),
  );
  const server = await startTestServer({
    env: { DATA_DIR: folder, DATABASE_URL: '' },
    now: () => Date.parse(recorded.now),
  });
  onTestFinished(async () => {
    await server.dispose();
    await rm(folder, { recursive: true });
  });

  const api = createClient(server.url, recorded.token);
  for (const [path, answer] of Object.entries(recorded.answers)) {
    expect(await ok(api('GET', path))).toMatchObject(answer);
  }
  await server.signIn(recorded.student);
  expect((await server.addCourse({ key: 'course-1' })).id).toBe(recorded.student.courseId);
  expect(await columnsOf(server)).toEqual(await columnsOf(fresh.server));
});

test('a database from a newer version is refused', async () => {
  const { college, env } = fresh.server;
  await college.store.write((tx) =>
    sql`insert into kysely_migration values ('9999-future', '2999-01-01')`.execute(tx),
  );
  await expect(openStore(readConfig(env))).rejects.toThrow(
    /Could not open the database.*9999-future/,
  );
});
