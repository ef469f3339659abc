import { defineConfig } from 'tsup';

// `dependencies` stay outside the bundle; @lectern/domain, a development dependency, goes in.
export default defineConfig({
  entry: ['src/main.ts', 'src/admin.ts'],
  format: 'esm',
  platform: 'node',
  target: 'node24',
  removeNodeProtocol: false,
  clean: true,
});
