import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { startTestServer, type TestServer, type TestServerOptions } from '@lectern/server/testing';

const WEB_DIR = join(import.meta.dirname, '../../apps/mobile/dist/web');

/** The real server with no content yet, serving the web build. */
export function startCollege(options: TestServerOptions = {}): Promise<TestServer> {
  if (!existsSync(join(WEB_DIR, 'index.html'))) {
    throw new Error('There is no web build. Run ./run build web first.');
  }
  return startTestServer({ webDir: WEB_DIR, ...options });
}

/** Puts a server that accepts connections and never answers in its place, until `resume`. */
export async function hang(server: TestServer): Promise<{ resume(): Promise<void> }> {
  await server.stop();
  const sockets = new Set<Socket>();
  const silent = createServer((socket) => sockets.add(socket.on('error', () => undefined)));
  const { port, hostname } = new URL(server.url);
  await once(silent.listen(Number(port), hostname), 'listening');
  return {
    async resume() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => silent.close(resolve));
      await server.start();
    },
  };
}
