// Packs the built server, admin command and web app into one npm package, and prints its path.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

interface Manifest {
  version: string;
  engines?: Record<string, string>;
  dependencies?: Record<string, string>;
}

const root = resolve(import.meta.dirname, '..');
const destination = resolve(process.argv[2] ?? join(root, 'dist'));

const contents = {
  dist: 'apps/server/dist',
  web: 'apps/mobile/dist/web',
  deploy: 'deploy',
  'README.md': 'docs/operating.md',
  // The libraries inside the server's bundle.
  'licences/kysely': 'apps/server/node_modules/kysely/LICENSE',
  'licences/uuid': 'packages/domain/node_modules/uuid/LICENSE.md',
  'licences/zod': 'apps/server/node_modules/zod/LICENSE',
};

function manifestOf(folder: string): Manifest {
  return JSON.parse(readFileSync(join(root, folder, 'package.json'), 'utf8')) as Manifest;
}

function packageManifest(): object {
  const { version, engines } = manifestOf('.');
  // npm does not know the workspace's catalog, so each dependency gets its installed version.
  const dependencies = Object.keys(manifestOf('apps/server').dependencies ?? {}).map((name) => [
    name,
    manifestOf(`apps/server/node_modules/${name}`).version,
  ]);
  return {
    name: 'lectern-server',
    version,
    description: "Lectern's server, admin command and web app",
    type: 'module',
    engines,
    bin: { 'lectern-server': 'dist/main.js', 'lectern-admin': 'dist/admin.js' },
    dependencies: Object.fromEntries(dependencies),
  };
}

const staging = mkdtempSync(join(tmpdir(), 'lectern-pack-'));
try {
  for (const [name, source] of Object.entries(contents)) {
    const filter = (path: string): boolean => basename(path) !== '.built';
    cpSync(join(root, source), join(staging, 'package', name), { recursive: true, filter });
  }
  writeFileSync(join(staging, 'package/package.json'), JSON.stringify(packageManifest(), null, 2));

  mkdirSync(destination, { recursive: true });
  const file = join(destination, `lectern-server-${manifestOf('.').version}.tgz`);
  // Not `npm pack`, which leaves out the web assets that lie under a node_modules folder.
  execFileSync('tar', ['-czf', file, '-C', staging, 'package']);
  console.log(file);
} finally {
  rmSync(staging, { recursive: true });
}
