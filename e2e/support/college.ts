import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { startTestServer, type TestServer, type TestServerOptions } from '@lectern/server/testing';

export const WEB_DIR = join(import.meta.dirname, '../../apps/mobile/dist/web');

/** The real server with no content yet, serving the web build. */
export function startCollege(options: TestServerOptions = {}): Promise<TestServer> {
  if (!existsSync(join(WEB_DIR, 'index.html'))) {
    throw new Error('There is no web build. Run ./run build web first.');
  }
  return startTestServer({ webDir: WEB_DIR, ...options });
}
