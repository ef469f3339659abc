import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

const require = createRequire(import.meta.url);
const engineRequire = createRequire(require.resolve('@lectern/offline'));

/** Packages that ship only ES modules or Flow, which Jest must compile. */
const UNCOMPILED = [
  '\\.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@fontsource',
  '@shopify/flash-list',
  '@open-spaced-repetition',
  'mobx',
  'nitro-core',
  'standard-navigation',
  'ts-fsrs',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/plugins'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.woff2$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest, so requests reach the real server through axios's Node build.
    '^axios$': engineRequire.resolve('axios'),
  },
});

export default {
  projects: [project('ios'), project('android')],
  // Each platform compiles the app for itself, so two workers pay off even on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
};
