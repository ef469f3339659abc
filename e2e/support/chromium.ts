import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

/** Keeps Chromium off the network, and lets a test play video and set the storage quota. */
export const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-features=StaticStorageQuota',
];

export function findChromium(): string {
  const name = process.env.CHROMIUM ?? 'chromium';
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const found = folders.map((folder) => resolve(folder, name)).find((path) => existsSync(path));
  if (!found)
    throw new Error(`Cannot find ${name}. Install Chromium, or set CHROMIUM to its path.`);
  return found;
}
