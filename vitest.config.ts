import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const serverTests = ['apps/server/{src,test}/**/*.test.ts'];
const slow = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // The default leaves a core free, which on two cores means one test at a time.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      { test: { ...slow, name: 'packages', include: ['packages/*/{src,test}/**/*.test.ts'] } },
      { test: { ...slow, name: 'server', include: serverTests, isolate: false } },
      {
        test: {
          ...slow,
          name: 'mysql',
          include: serverTests,
          isolate: false,
          globalSetup: 'apps/server/test/support/mysql-setup.ts',
        },
      },
      { test: { ...slow, name: 'e2e', include: ['e2e/**/*.test.ts'], testTimeout: 180_000 } },
    ],
  },
});
