import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { SERVER_TIME_HEADER } from '@lectern/domain';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { ok, onMysql, outcome, collegeForFile } from './fixture';
import { createClient, freePort, ROOT, startDeployedNginx, startListening } from './support';
import { isListening } from './support/processes';

const { server, enter } = await collegeForFile({ now: Date.now });
const patiently = { timeout: 60_000 };

describe.runIf(onMysql)('deploy/, with two servers under pm2 behind nginx', () => {
  let ports, pm2, nginx;

  beforeAll(async () => {
    ports = [await freePort(), await freePort()];
    const runtime = join(ROOT, 'apps/server/node_modules/pm2/bin/pm2-runtime');
    pm2 = await startListening(
      ports[0],
      [process.execPath, runtime, 'start', join(ROOT, 'deploy/ecosystem.config.cjs')],
      {
        cwd: server.dataDir,
        env: {
          ...server.env,
          LECTERN_PORTS: ports.join(),
          PM2_HOME: join(server.dataDir, 'pm2'),
          // pm2 would otherwise contact its makers.
          PM2_DISCRETE_MODE: 'true',
          PM2_DISABLE_VERSION_CHECK: 'true',
          PM2_NO_INTERACTION: 'true',
        },
      },
    );
    await vi.waitUntil(
      async () => startsOfFirst().length > 0 && (await isListening(ports[1])),
      patiently,
    );
    nginx = await startDeployedNginx({ ports, dataDir: server.dataDir, tls: true });
    setDefaultCACertificates([
      ...getCACertificates(),
      await readFile(join(nginx.folder, 'fullchain.pem'), 'utf8'),
    ]);
  });

  afterAll(async () => {
    await nginx?.stop();
    await pm2?.stop();
  });

  /** The process id of each start of the first server, from its log. */
  function startsOfFirst(): number[] {
    const starts = pm2
      .output()
      .matchAll(new RegExp(`serving at [^"]+:${ports[0]}","pid":(\\d+)`, 'g'));
    return [...starts].map(([, pid]) => Number(pid));
  }

  test('killing one under load loses no write, and no sync misses one', async () => {
    const [PHONES, STEPS] = [4, 25];
    let sent = 0;

    async function study() {
      const { student, lesson } = await enter();
      const { token } = await ok(createClient(nginx.url)('POST', '/auth/login', student));
      const api = createClient(nginx.url, token);
      const answerIds = new Set();

      /** Each phone plays its own seconds of the same class. No request may fail. */
      async function phone(number: number) {
        for (let step = 0; step < STEPS; step++) {
          const [from, at] = [step * PHONES + number, new Date().toISOString()];
          await ok(
            api('PUT', `/progress/${lesson.id}`, {
              positionSec: from,
              playedRanges: [[from, from + 1]],
              updatedAt: at,
            }),
          );
          const answer = { questionId: lesson.questions[0].id, chosenIndex: 0, answeredAt: at };
          answerIds.add((await ok(api('PUT', `/answers/${randomUUID()}`, answer))).id);
          if (++sent === 100) process.kill(startsOfFirst()[0], 'SIGKILL');
        }
      }

      let writing = true;
      const phones = Promise.all(
        Array.from({ length: PHONES }, (_, number) => phone(number)),
      ).finally(() => (writing = false));
      const seen = { answerIds: new Set(), playedRanges: [] };
      for (let cursor = '', last = false; !last;) {
        last = !writing;
        const changes = await ok(api('GET', `/sync?since=${cursor}`));
        for (const { id } of changes.answers) seen.answerIds.add(id);
        seen.playedRanges = changes.progress[0]?.playedRanges ?? seen.playedRanges;
        cursor = changes.cursor;
      }
      await phones;
      expect(seen).toEqual({ answerIds, playedRanges: [[0, PHONES * STEPS]] });
    }

    await Promise.all([study(), study(), study()]);
    await expect.poll(startsOfFirst, patiently).toHaveLength(2);
  });

  test('nginx sends video itself, only for a good link, and logs no signature', async () => {
    const video = randomBytes(100_000);
    const { api, lesson } = await enter({ classes: [{ video }] });
    const link = await ok(api('GET', `/classes/${lesson.id}/video`));
    const path = link.url.slice('/api'.length);
    const get = (address: string, headers = {}) =>
      createClient(nginx.url)('GET', address, undefined, headers);

    expect((await createClient(pm2.url)('GET', path)).body).toHaveLength(0);
    const { status, headers, body } = await get(path, {
      range: 'bytes=500-',
      'if-range': `"${link.sha256}"`,
    });
    expect([status, body.equals(video.subarray(500))]).toEqual([206, true]);
    expect(Object.fromEntries(headers)).toMatchObject({
      etag: `"${link.sha256}"`,
      'content-type': 'video/mp4',
      [SERVER_TIME_HEADER]: expect.any(String),
    });
    expect((await get(path, { range: 'bytes=500-', 'if-range': '"other"' })).status).toBe(200);
    expect(await outcome(get(`${path}0`))).toBe('403 link_invalid');
    expect((await fetch(`${nginx.url}/internal/videos/${link.sha256}.mp4`)).status).toBe(404);

    await pm2.stop();
    expect((await get(path)).status).toBe(502);
    const logs = await nginx.stop();
    nginx = undefined;
    expect(logs).toContain(`/api/media/${link.sha256} 206`);
    expect(logs + pm2.output()).not.toContain('signature');
  });
});
