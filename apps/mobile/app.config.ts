import type { ExpoConfig } from 'expo/config';

const IDENTIFIER = 'app.lectern.student';

const config: ExpoConfig = {
  name: 'Lectern',
  slug: 'lectern',
  scheme: 'lectern',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: IDENTIFIER },
  android: { package: IDENTIFIER },
  web: { bundler: 'metro', output: 'single' },
  // The compiler memoises past MobX's tracking, which leaves observers stale.
  experiments: { reactCompiler: false },
  plugins: [['expo-router', { root: './src/app' }]],
};

export default config;
