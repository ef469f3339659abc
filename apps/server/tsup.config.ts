import { defineConfig } from 'tsup';

// `dependencies` stay outside the bundle and `devDependencies` go in. Kysely and zod are among
// those because Node takes longer to load their hundreds of files than most commands take to run.
export default defineConfig({
  entry: ['src/main.ts', 'src/admin.ts'],
  format: 'esm',
  platform: 'node',
  target: 'node24',
  removeNodeProtocol: false,
  clean: true,
});
