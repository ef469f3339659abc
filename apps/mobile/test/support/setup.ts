import '@shopify/flash-list/jestSetup';
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { configure } from '@testing-library/react-native';

const FAKES = join(__dirname, '../fakes');

// Each file directly in fakes/ replaces the module of its name, where + stands for a slash.
for (const file of readdirSync(FAKES, { withFileTypes: true })) {
  if (!file.isFile()) continue;
  const moduleName = parse(file.name).name.replaceAll('+', '/');
  jest.doMock(moduleName, () => require(join(FAKES, file.name)));
}

// MMKV brings its own stand-in for tests, but still imports Nitro's native half.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./native-sqlite'));
// It would look for a Metro server each time a database opens.
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: jest.fn(),
  unregisterDatabaseForDevToolsAsync: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });
