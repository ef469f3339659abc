import { execFileSync } from 'node:child_process';
import { HASHED_FILE_NAME } from '@lectern/domain/web-build';
import { generateSW } from 'workbox-build';

const OUTPUT = 'dist/web';

/** The API, with the videos and the password reset page, is always left to the network. */
const SERVER_PATHS = /^\/api([/?]|$)/;

execFileSync('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT], { stdio: 'inherit' });

const { warnings } = await generateSW({
  globDirectory: OUTPUT,
  // Packages' assets are exported under a dot folder, which `**` skips.
  globPatterns: ['**/*', 'assets/**/.pnpm/**/*'],
  globIgnores: ['metadata.json'],
  // Chromium compiles a script ahead only when it is cached under its own address.
  dontCacheBustURLsMatching: HASHED_FILE_NAME,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: `${OUTPUT}/service-worker.js`,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [SERVER_PATHS],
  cleanupOutdatedCaches: true,
  // A newer build waits for the open page to close, since that page may still load its own files.
  clientsClaim: true,
});

// A file left out of the cache would break the app only once it is offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
