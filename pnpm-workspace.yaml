packages:
  - apps/*
  - packages/*

allowBuilds:
  '@parcel/watcher': false
  better-sqlite3: false
  esbuild: false
  unrs-resolver: false

overrides:
  '@react-native/metro-config': 0.88.1

catalogMode: strict

catalog:
  '@expo-google-fonts/inter': 0.4.3
  '@expo/metro-runtime': 58.0.19
  '@expo/vector-icons': 15.1.1
  '@react-native-community/datetimepicker': 9.2.1
  '@react-native/jest-preset': 0.88.1
  '@shopify/flash-list': 2.3.2
  '@testing-library/react-native': 14.2.0
  '@types/autocannon': 7.12.7
  '@types/better-sqlite3': 9.6.0
  '@types/compression': 1.8.1
  '@types/cors': 2.8.19
  '@types/express': 5.0.6
  '@types/multer': 2.3.0
  '@types/node': 24.19.5
  '@types/nodemailer': 8.0.2
  '@types/react': 19.3.5
  '@types/sanitize-html': 2.16.2
  autocannon: 9.0.0
  axe-core: 4.14.2
  axios: 1.23.0
  better-sqlite3: 13.2.0
  commander: 15.1.0
  compression: 1.8.2
  cors: 2.8.6
  dotenv: 18.0.10
  expo: 58.0.26
  expo-background-task: 58.0.13
  expo-calendar: 58.0.8
  expo-constants: 58.0.17
  expo-crypto: 58.0.9
  expo-dev-client: 58.0.23
  expo-file-system: 58.0.18
  expo-font: 58.0.13
  expo-image-manipulator: 58.0.16
  expo-image-picker: 58.0.10
  expo-linking: 58.0.19
  expo-network: 58.0.6
  expo-notifications: 58.1.12
  expo-router: 58.0.35
  expo-screen-orientation: 58.0.4
  expo-secure-store: 58.0.4
  expo-splash-screen: 58.0.15
  expo-sqlite: 58.0.20
  expo-status-bar: 58.0.6
  expo-system-ui: 58.0.7
  expo-task-manager: 58.0.14
  expo-video: 58.0.14
  express: 5.3.0
  express-rate-limit: 8.7.6
  fast-check: 5.0.1
  helmet: 9.0.0
  jest: 30.5.2
  jest-expo: 58.0.16
  kysely: 0.29.10
  minisearch: 7.3.0
  mobx: 7.1.8
  mobx-react-lite: 5.1.4
  multer: 2.5.0
  mysql2: 3.27.0
  nodemailer: 11.4.4
  oxfmt: 0.85.0
  oxlint: 1.101.0
  oxlint-tsgolint: 7.1.2000
  playwright-core: 1.66.1
  pm2: 7.1.2
  react: 19.3.0
  react-dom: 19.3.0
  react-native: 0.88.1
  react-native-gesture-handler: 3.3.0
  react-native-mmkv: 4.3.2
  react-native-nitro-modules: 0.37.2
  react-native-reanimated: 4.7.1
  react-native-safe-area-context: 5.11.1
  react-native-screens: 4.30.1
  react-native-toast-message: 2.5.2
  react-native-web: 0.21.4
  react-native-webview: 14.0.1
  react-native-worklets: 0.13.0
  sanitize-html: 2.19.0
  smtp-server: 3.23.8
  swr: 2.5.1
  test-renderer: 1.3.0
  ts-fsrs: 6.0.1
  tsup: 9.0.0
  tsx: 4.23.18
  typescript: 7.1.2
  uuid: 14.0.3
  vitest: 5.1.2
  winston: 3.19.0
  workbox-build: 7.4.1
  yaml: 2.9.1
  zod: 4.7.3
minimumReleaseAgeExclude:
  - '@expo/require-utils@58.0.7'
  - expo-constants@58.0.17
  - expo-font@58.0.13
  - expo-linking@58.0.19
  - zod@4.7.3
permissions:
  expo-sqlite:
    skills: false
