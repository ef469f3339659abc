import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ok, onMysql, collegeForFile } from './fixture';
import { cleanEnv, createClient, createDatabase, startServerProcess } from './support';
import { BUILT_SERVER, isListening } from './support/processes';

const { server, enter } = await collegeForFile({ now: Date.now });

async function startProcess(env = server.env) {
  const started = await startServerProcess(env);
  onTestFinished(async () => {
    await started.stop('SIGKILL');
  });
  return started;
}

test('on SIGTERM it takes no new connection, finishes the open request and exits cleanly', async () => {
  const { api } = await enter();
  const { url, stop } = await startProcess();
  const slow = request(`${url}/api/prefs`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${api.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exit = stop();
  await expect.poll(() => isListening(Number(new URL(url).port)), { timeout: 20_000 }).toBe(false);
  const [answer] = await once(slow.end('{"quietEnd":"05:45"}'), 'response');
  expect([answer.resume().statusCode, await exit]).toEqual([200, 0]);
  expect((await ok(api('GET', '/sync'))).prefs.quietEnd).toBe('05:45');
});

test('no acknowledged write is lost to a kill', async () => {
  const { api, lesson } = await enter();
  const { url, child } = await startProcess();
  const doomed = createClient(url, api.token);
  const body = {
    questionId: lesson.questions[0].id,
    chosenIndex: 0,
    answeredAt: new Date().toISOString(),
  };
  const acknowledged = [];
  async function write() {
    for (;;) {
      const answer = await doomed('PUT', `/answers/${randomUUID()}`, body).catch(() => undefined);
      if (!answer) return;
      if (acknowledged.push(answer.body) === 100) child.kill('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: 8 }, write));
  expect(acknowledged.length).toBeGreaterThanOrEqual(100);
  expect((await ok(api('GET', '/sync'))).answers).toEqual(expect.arrayContaining(acknowledged));
});

test('servers that start together on a new database all come up', async () => {
  const database = onMysql ? await createDatabase(process.env.LECTERN_TEST_MYSQL!) : undefined;
  const env = { DATA_DIR: join(server.dataDir, 'new'), DATABASE_URL: database?.url ?? '' };
  await mkdir(env.DATA_DIR);
  for (const { url } of await Promise.all([startProcess(env), startProcess(env)])) {
    await ok(createClient(url)('GET', '/health'));
  }
});

test('a port in use ends it with one line', () => {
  const env = cleanEnv({ ...server.env, PORT: new URL(server.url).port });
  const { status, stderr } = spawnSync(process.execPath, [BUILT_SERVER], { env, encoding: 'utf8' });
  expect([status, stderr]).toEqual([1, expect.stringMatching(/^.*address already in use.*\n$/)]);
});
