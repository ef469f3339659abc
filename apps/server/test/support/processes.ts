import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));

/** `./run build server` makes it. */
export const BUILT_SERVER = `${ROOT}apps/server/dist/main.js`;

export interface Listening {
  url: string;
  child: ChildProcess;
  output(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** The environment less the server's settings, so that no test reaches a developer's college. */
export function cleanEnv(env: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
  const settings = [
    'HOST',
    'WEB_DIR',
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'NGINX_VIDEO_PATH',
  ];
  const rest = Object.entries(process.env).filter(([name]) => !settings.includes(name));
  // Empty, not absent: a .env file would fill an absent one.
  return { ...Object.fromEntries(rest), DATABASE_URL: '', SMTP_URL: '', PUBLIC_URL: '', ...env };
}

/** Starts a program and waits until it listens on the port. */
export async function startListening(
  port: number,
  [command, ...args]: [string, ...string[]],
  options: Pick<SpawnOptions, 'cwd' | 'env'> = {},
): Promise<Listening> {
  const child = spawn(command, args, { ...options, env: cleanEnv(options.env) });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'exit');
  while (!(await isListening(port))) {
    if (await Promise.race([exited, setTimeout(50)]))
      throw new Error(`${command} ended:\n${output}`);
  }
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

/** The built server as a process of its own, on the data of a test server's `env`. */
export async function startServerProcess(env: NodeJS.ProcessEnv): Promise<Listening> {
  const port = await freePort();
  return startListening(port, [process.execPath, BUILT_SERVER], {
    cwd: env.DATA_DIR,
    env: { ...env, PORT: String(port) },
  });
}
