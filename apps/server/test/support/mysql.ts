import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

async function execute(uri: string, statement: string): Promise<void> {
  const { createConnection } = await import('mysql2/promise');
  const connection = await createConnection({ uri });
  await connection.query(statement).finally(() => connection.end());
}

export function hasMysql(): boolean {
  return spawnSync('mysqld', ['--version']).status === 0;
}

/** A real MySQL server of its own, reached through a socket in a temporary folder. */
export async function startMysql(
  ...flags: string[]
): Promise<{ url: string; stop(): Promise<void> }> {
  const folder = await mkdtemp(join(tmpdir(), 'lectern-mysql-'));
  const socket = join(folder, 'socket');
  const log = join(folder, 'log.err');
  const common = [
    '--no-defaults',
    `--datadir=${join(folder, 'data')}`,
    `--log-error=${log}`,
    ...flags,
  ];
  if (process.getuid?.() === 0) common.push('--user=root');
  await once(spawn('mysqld', [...common, '--initialize-insecure'], { stdio: 'ignore' }), 'exit');

  const own = [`--socket=${socket}`, '--skip-networking', '--mysqlx=OFF', '--max-connections=500'];
  const server = spawn('mysqld', [...common, ...own], { stdio: 'ignore' });
  process.once('exit', () => server.kill('SIGKILL'));
  const exited = once(server, 'exit');
  const url = `mysql://root@localhost/?socketPath=${socket}`;
  const answers = () =>
    execute(url, 'select 1').then(
      () => true,
      () => false,
    );
  while (!(await answers())) {
    if (server.exitCode !== null)
      throw new Error(`MySQL did not start:\n${await readFile(log, 'utf8')}`);
    await setTimeout(100);
  }
  return {
    url,
    async stop() {
      server.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** An empty database on that server. */
export async function createDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `lectern_${randomUUID().replaceAll('-', '')}`;
  await execute(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => execute(serverUrl, `drop database ${name}`) };
}
