import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { HOUR, SECOND } from '@lectern/domain';
import { createApp } from './app';
import { Background } from './background';
import type { College } from './college';
import type { AccountOptions } from './features/accounts';
import type { Logger } from './logger';
import { tidy } from './tidy';

export interface RunningServer {
  url: string;
  /** Resolves once no mail or other background work is under way. */
  idle(): Promise<void>;
  /** Takes no new connections, and cuts those still busy after `graceMs`. */
  stop(graceMs: number): Promise<void>;
}

export async function startServer(
  college: College,
  { log, limiter }: { log: Logger } & Pick<AccountOptions, 'limiter'>,
): Promise<RunningServer> {
  const { host, port } = college.config;
  const background = new Background(log);
  const publicUrl = (): string => college.config.publicUrl ?? url;
  const app = await createApp(college, log, { background, publicUrl, limiter });

  // Longer than nginx keeps an idle connection, so that it never reuses one being closed.
  const server = createServer({ keepAliveTimeout: 65 * SECOND }, app);
  await once(server.listen(port, host), 'listening');
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;

  const tidying = setInterval(() => background.run('Tidying', () => tidy(college)), HOUR);
  return {
    url,
    idle: () => background.idle(),
    async stop(graceMs) {
      clearInterval(tidying);
      const closed = once(server.close(), 'close');
      if (graceMs === 0) server.closeAllConnections();
      // A kept-alive connection that was busy would otherwise stay open after its answer.
      server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
      await background.idle();
    },
  };
}
