import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

/** The app's container: a real folder for each Jest worker, which each test file finds empty. */
export const CONTAINER = join(
  __dirname,
  `../../../node_modules/.cache/lectern-container-${process.env.JEST_WORKER_ID}`,
);
rmSync(CONTAINER, { recursive: true, force: true });
for (const root of ['Documents', 'Caches']) mkdirSync(join(CONTAINER, root), { recursive: true });

/** What a test can steer and observe. */
export const disk = {
  /** iOS may give null. */
  freeBytes: 10e9 as number | null,
  /** The options of every download task started so far. */
  downloads: [] as { headers?: Record<string, string>; sessionType?: string }[],
  /** Native tasks and file handles that were not yet released. */
  inUse: new Set<object>(),
};

export function pathOf({ uri }: { uri: string }): string {
  return decodeURIComponent(uri.replace('file://', ''));
}
