import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { SERVER_TIME_HEADER } from '@lectern/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../test/fixture';
import { startTestServer } from '../../test/support';

const HASH = '0123456789abcdef'.repeat(2);
const lasting = [`/_expo/static/js/web/entry-${HASH}.js`, `/assets/.pnpm/inter/font.${HASH}.ttf`];
// A dot folder on the way, as in a checkout under ~/.local.
const webDir = await mkdtemp(join(tmpdir(), '.lectern-web-'));
for (const file of ['/index.html', '/sw.js', ...lasting]) {
  await mkdir(dirname(webDir + file), { recursive: true });
  await writeFile(webDir + file, file.padEnd(2_000));
}
afterAll(() => rm(webDir, { recursive: true }));

const plain = await collegeForFile({ webDir, env: { LOG_LEVEL: 'http' } });
const hosted = await collegeForFile({
  webDir,
  env: { PUBLIC_URL: 'https://college.test', CORS_ORIGINS: 'https://app.college.test/' },
});

async function page(path: string, { server } = plain, init = {}) {
  const answer = await fetch(server.url + path, init);
  return {
    status: answer.status,
    text: (await answer.text()).trim(),
    ...Object.fromEntries(answer.headers),
  };
}

describe('the web app', () => {
  test.each(['/', '/class/42?at=3', '/sign-in'])(
    '%s opens the app, never from a stale cache',
    async (path) => {
      expect(await page(path)).toMatchObject({
        status: 200,
        text: '/index.html',
        'cache-control': 'no-cache',
      });
    },
  );

  test('only files named by their content are cached for good', async () => {
    for (const path of lasting) expect((await page(path))['cache-control']).toContain('immutable');
    expect(await page('/sw.js')).toMatchObject({
      'cache-control': 'no-cache',
      'content-encoding': expect.any(String),
    });
  });

  test('a missing file is not answered with the app', async () => {
    expect((await page('/_expo/static/js/web/old.js')).status).toBe(404);
    expect((await page('/..%2F..%2Fsecret.txt')).status).toBe(404);
  });
});

describe('headers', () => {
  test.each(['/', '/api/health', '/api/auth/reset'])(
    '%s is protected, and insists on TLS only where there is TLS',
    async (path) => {
      const answer = await page(path);
      expect(answer['content-security-policy']).toContain('frame-ancestors');
      expect(answer['content-security-policy']).not.toContain('upgrade-insecure');
      expect(answer['x-content-type-options']).toBe('nosniff');
      expect(answer).not.toHaveProperty('x-powered-by');
      expect(answer).not.toHaveProperty('strict-transport-security');
      expect(await page(path, hosted)).toHaveProperty('strict-transport-security');
    },
  );

  test('CORS is closed except to the listed origins', async () => {
    const from = (origin: string) => ({ headers: { origin } });
    const allowed = 'access-control-allow-origin';
    expect(await page('/api/health', plain, from('https://app.college.test'))).not.toHaveProperty(
      allowed,
    );
    expect(await page('/api/health', hosted, from('https://other.test'))).not.toHaveProperty(
      allowed,
    );
    expect(await page('/api/sync', hosted, from('https://app.college.test'))).toMatchObject({
      status: 401,
      [allowed]: 'https://app.college.test',
      'access-control-expose-headers': expect.stringContaining(SERVER_TIME_HEADER),
    });
  });
});

test('logs are JSON, and hold no token, password, address or signature', async () => {
  const { server, enter } = plain;
  const { api, student, lesson } = await enter();
  const { url } = await ok(api('GET', `/classes/${lesson.id}/video`));
  await page(url);
  await page('/api/auth/login', plain, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${student.password}`,
  });
  await ok(server.api('POST', '/auth/forgot', student));
  const token = (await server.outbox())[0].link.split('#')[1];
  await ok(server.api('POST', '/auth/reset', { token, password: student.password }));

  await expect
    .poll(() => server.logs.map((line) => JSON.parse(line)))
    .toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/api/auth/reset', status: 200 }),
    );
  for (const secret of [api.token, token, student.password, student.email, url.slice(-64)]) {
    expect(server.logs.join()).not.toContain(secret);
  }
});

test('without its database, the server says so and reveals nothing', async () => {
  const server = await startTestServer({ env: { DATABASE_URL: '' } });
  await server.college.store.close();
  expect(await outcome(server.api('GET', '/health'))).toBe('503 unavailable');
  expect((await server.api('GET', '/sync')).body.error).toEqual({
    code: 'server_error',
    message: 'The server had a problem. Try again shortly.',
  });
  await server.dispose();
});
