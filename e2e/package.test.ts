import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { cleanEnv, createClient, freePort, ROOT, startListening } from '@lectern/server/testing';
import { expect, onTestFinished, test } from 'vitest';

const WEB_BUILD = 'apps/mobile/dist/web';
const student = { email: 'ana@college.test', password: 'correct horse' };
const MINUTES = 10 * 60_000;

/** An operator's folder outside the checkout, with a roster. */
async function operatorsFolder() {
  const cwd = await mkdtemp(join(tmpdir(), 'lectern-operator-'));
  onTestFinished(() => rm(cwd, { recursive: true, force: true }));
  await writeFile(
    join(cwd, 'roster.csv'),
    `email,name,course,password\n${student.email},Ana,computer-science,${student.password}\n`,
  );
  const env = { DATA_DIR: join(cwd, 'college') };
  const run = async (command: string, ...args: string[]) =>
    (await promisify(execFile)(command, args, { cwd, env: cleanEnv(env) })).stdout.trim();

  /** Publishes a course, enrols Ana, and has her sign in and fetch a piece of video. */
  async function teach(admin: [string, ...string[]], serve: [string, ...string[]]) {
    await run(...admin, 'publish', join(ROOT, 'demo/courses/computer-science'));
    await run(...admin, 'enrol', 'roster.csv');
    const port = await freePort();
    const server = await startListening(port, serve, { cwd, env: { ...env, PORT: String(port) } });
    onTestFinished(async () => expect(await server.stop()).toBe(0));

    const { body: session } = await createClient(server.url)('POST', '/auth/login', student);
    const api = createClient(server.url, session.token);
    const { body: course } = await api('GET', `/courses/${session.student.courseId}`);
    const { body: link } = await api(
      'GET',
      `/classes/${course.disciplines[0].classes[0].id}/video`,
    );
    const piece = await fetch(server.url + link.url, { headers: { range: 'bytes=4-7' } });
    expect(await piece.text()).toBe('ftyp');
    expect(await (await fetch(`${server.url}/sign-in`)).text()).toContain('<div id="root">');
    // Only what the operator published and enrolled: nothing of the demo comes along.
    expect((await api('GET', '/courses')).body.courses).toHaveLength(1);
    return server;
  }

  return { cwd, run, teach };
}

test(
  'the package, installed elsewhere, publishes a course and serves it',
  async () => {
    const { cwd, run, teach } = await operatorsFolder();
    const file = await run(join(ROOT, 'node_modules/.bin/tsx'), join(ROOT, 'scripts/pack.ts'), cwd);
    await run(
      'npm',
      'install',
      '--prefix',
      cwd,
      '--prefer-offline',
      '--no-audit',
      '--no-fund',
      file,
    );
    const bin = join(cwd, 'node_modules/.bin');
    const server = await teach([join(bin, 'lectern-admin')], [join(bin, 'lectern-server')]);

    const built = await readdir(join(ROOT, WEB_BUILD), { recursive: true, withFileTypes: true });
    for (const entry of built.filter((found) => found.isFile())) {
      const path = relative(join(ROOT, WEB_BUILD), join(entry.parentPath, entry.name));
      expect([path, (await fetch(`${server.url}/${path}`, { method: 'HEAD' })).status]).toEqual([
        path,
        200,
      ]);
    }
  },
  MINUTES,
);

test.runIf(existsSync(join(ROOT, '.git')))(
  'a clone does the same through ./run',
  async () => {
    const { cwd, run, teach } = await operatorsFolder();
    await run('git', 'clone', '--quiet', '--depth=1', `file://${ROOT}`, 'clone');
    // Saves exporting the same web app twice. ./run builds it anew if the clone's sources differ.
    for (const path of [WEB_BUILD, 'apps/mobile/dist/.web-built']) {
      await cp(join(ROOT, path), join(cwd, 'clone', path), { recursive: true });
    }
    const script = join(cwd, 'clone/run');
    await teach([script, 'admin'], [script, 'serve']);
  },
  MINUTES,
);
