import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { AdminError } from './admin/error';
import { readConfig, type Config } from './config';

/** The environment's settings, then those of a `.env` file in the current folder. */
export function loadConfig(): Config {
  dotenv.config({ quiet: true });
  // The installed package carries the web build beside its code.
  const packed = fileURLToPath(new URL('../web', import.meta.url));
  return readConfig({ ...(existsSync(packed) && { WEB_DIR: packed }), ...process.env });
}

/** The operator can mend a system error (a busy port, a full disk) without its stack. */
export function reportFailure(error: unknown): void {
  const plain = error instanceof AdminError || (error instanceof Error && 'syscall' in error);
  console.error(plain ? error.message : error);
  process.exitCode = 1;
}
