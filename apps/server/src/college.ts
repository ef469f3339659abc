import { mkdir } from 'node:fs/promises';
import type { Config } from './config';
import { openStore, type Store } from './database';
import { createPasswords, type Passwords } from './passwords';

/** What the server and the admin command both work on. */
export interface College {
  config: Config;
  store: Store;
  passwords: Passwords;
  /** The only clock, in milliseconds. */
  now(): number;
}

export async function openCollege(
  config: Config,
  {
    now = Date.now,
    passwords = createPasswords(),
  }: Partial<Pick<College, 'now' | 'passwords'>> = {},
): Promise<College> {
  await mkdir(config.dataDir, { recursive: true });
  return { config, store: await openStore(config), passwords, now };
}
