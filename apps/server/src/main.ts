#!/usr/bin/env node
import { SECOND } from '@lectern/domain';
import { openCollege } from './college';
import { createLogger } from './logger';
import { loadConfig, reportFailure } from './process';
import { startServer } from './server';

const SHUTDOWN_GRACE_MS = 5 * SECOND;

function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => resolve());
  });
}

async function serve(): Promise<void> {
  const config = loadConfig();
  const log = createLogger(config.logLevel, process.stdout);
  const college = await openCollege(config);
  try {
    const server = await startServer(college, { log });
    const stopped = stopSignal();
    log.info(`Lectern is serving at ${server.url}`, { database: college.store.dialect });
    // pm2 waits for this before it stops the process that this one replaces.
    process.send?.('ready');
    await stopped;
    log.info('Stopping');
    await server.stop(SHUTDOWN_GRACE_MS);
  } finally {
    await college.store.close();
    if (process.connected) process.disconnect?.();
  }
}

serve().catch(reportFailure);
