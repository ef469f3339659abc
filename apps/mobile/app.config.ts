import type { ExpoConfig } from 'expo/config';

const IDENTIFIER = 'app.lectern.student';
const EMERALD = '#047857';
const CALENDAR_REASON = 'Lectern adds a study session to your calendar when you ask it to.';

const config: ExpoConfig = {
  name: 'Lectern',
  slug: 'lectern',
  scheme: 'lectern',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  // The app locks itself upright at launch; the fullscreen player needs landscape to be declared.
  orientation: 'default',
  ios: { bundleIdentifier: IDENTIFIER },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: EMERALD,
    },
    // WRITE_EXTERNAL_STORAGE stays: the image picker opens no camera without it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Remote push, from the Firebase library that expo-notifications always links.
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  // The compiler memoises past MobX's tracking, which leaves observers stale.
  experiments: { reactCompiler: false },
  plugins: [
    ['expo-router', { root: './src/app', asyncRoutes: false, sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 144,
        backgroundColor: '#F8FAFC',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0B1220' },
      },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-video', { supportsBackgroundPlayback: true, supportsPictureInPicture: true }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: EMERALD, enableRemoteNotifications: false },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: CALENDAR_REASON,
        // Shown before iOS 17, which has no write-only access.
        calendarPermission: CALENDAR_REASON,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Lectern uses the camera to photograph work for your essay.',
        photosPermission: 'Lectern attaches the photos you choose to your essay.',
        microphonePermission: false,
      },
    ],
    // Its Android backup rules also keep the videos and the database out of backups.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    'expo-background-task',
    ['./plugins/exclude-from-backup.ts', { folder: 'media' }],
  ],
};

export default config;
