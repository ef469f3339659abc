import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const APP = join(import.meta.dirname, '../apps/mobile');
const requireFromApp = createRequire(join(APP, 'package.json'));
const { XML } = requireFromApp('expo/config-plugins');

let copy;
const read = (path) => readFile(join(copy, path), 'utf8');
const readXml = async (file) => XML.parseXMLAsync(await readFile(file, 'utf8'));
const readManifest = async (folder, variant = 'main') =>
  (await readXml(join(folder, 'src', variant, 'AndroidManifest.xml'))).manifest;

async function runExpo(folder, program, ...args) {
  const script = requireFromApp.resolve(`expo/bin/${program}`);
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const result = await promisify(execFile)(process.execPath, [script, ...args], {
    cwd: folder,
    env,
  });
  return result.stdout;
}

/** The Android source folder of every library that the build links. */
async function linkedLibraries() {
  const [expo, community] = await Promise.all(
    ['resolve', 'react-native-config'].map(async (command) =>
      JSON.parse(await runExpo(APP, 'autolinking', command, '--platform', 'android', '--json')),
    ),
  );
  return [
    join(community.reactNativePath, 'ReactAndroid'),
    ...expo.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(community.dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ].filter((folder) => existsSync(join(folder, 'src/main/AndroidManifest.xml')));
}

// Prebuild writes into the project, so it runs on a copy.
beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), 'lectern-prebuild-'));
  for (const path of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    await cp(join(APP, path), join(copy, path), { recursive: true });
  }
  await symlink(join(APP, 'node_modules'), join(copy, 'node_modules'));
  await runExpo(copy, 'cli', 'prebuild', '--no-install');
});

afterAll(() => rm(copy, { recursive: true, force: true }));

it('leaves package.json as it is', async () => {
  expect(await read('package.json')).toBe(await readFile(join(APP, 'package.json'), 'utf8'));
});

describe('the Android project', () => {
  let manifest, application, libraries;

  beforeAll(async () => {
    manifest = await readManifest(join(copy, 'android/app'));
    application = manifest.application[0];
    libraries = await Promise.all((await linkedLibraries()).map((folder) => readManifest(folder)));
  });

  it('asks for exactly these permissions once its libraries are merged in', () => {
    const entries = [manifest, ...libraries].flatMap((each) => each['uses-permission'] ?? []);
    const names = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of manifest['uses-permission']) {
      if ($['tools:node'] === 'remove') names.delete($['android:name']);
    }
    const short: string[] = [...names].map((name) => name.replace('android.permission.', ''));
    expect(short.toSorted()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the microphone, overlays and remote push, whichever library asks', () => {
    const blocked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
    expect(blocked.map(({ $ }) => $['android:name'])).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it('plays in the background, in picture in picture and in landscape', () => {
    const services = application.service.map(({ $ }) => $['android:foregroundServiceType']);
    expect(services).toEqual(['mediaPlayback']);
    expect(application.activity[0].$).toMatchObject({
      'android:supportsPictureInPicture': 'true',
      'android:screenOrientation': 'unspecified',
    });
  });

  it('allows plain HTTP only in a debug build', async () => {
    for (const each of [manifest, ...libraries]) {
      const attributes = each.application?.[0].$ ?? {};
      expect(attributes).not.toHaveProperty('android:usesCleartextTraffic');
      expect(attributes).not.toHaveProperty('android:networkSecurityConfig');
    }
    const debug = await readManifest(join(copy, 'android/app'), 'debug');
    expect(debug.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  it('backs up neither the token, the database nor the videos', async () => {
    const resources = join(APP, 'node_modules/expo-secure-store/android/src/main/res');
    const rulesIn = (attribute) =>
      readXml(join(resources, `${application.$[attribute].slice(1)}.xml`));
    const older = (await rulesIn('android:fullBackupContent'))['full-backup-content'];
    const newer = (await rulesIn('android:dataExtractionRules'))['data-extraction-rules'];
    for (const rules of [older, newer['cloud-backup'][0], newer['device-transfer'][0]]) {
      expect(rules).toEqual({
        include: [{ $: { domain: 'sharedpref', path: '.' } }],
        exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore' } }],
      });
    }
  });

  it('has its identifier, scheme and icons', async () => {
    expect(await read('android/app/build.gradle')).toContain("applicationId 'app.lectern.student'");
    const links = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);
    expect(links.map(({ $ }) => $['android:scheme'])).toContain('lectern');
    const pictures = [
      'mipmap-xxhdpi/ic_launcher_foreground.webp',
      'mipmap-xxhdpi/ic_launcher_monochrome.webp',
      'drawable-xxhdpi/notification_icon.png',
      'drawable-night-xxhdpi/splashscreen_logo.png',
    ];
    const resources = join(copy, 'android/app/src/main/res');
    expect(pictures.filter((path) => !existsSync(join(resources, path)))).toEqual([]);
  });
});

describe('the iOS project', () => {
  let info;

  beforeAll(async () => {
    info = parsePlist(await read('ios/Lectern/Info.plist'));
  });

  it('explains exactly these permissions', () => {
    const reasons = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching(/^Lectern .*calendar/),
      NSCalendarsWriteOnlyAccessUsageDescription: expect.stringMatching(/^Lectern .*calendar/),
      NSCameraUsageDescription: expect.stringMatching(/^Lectern .*essay/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Lectern .*essay/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  it("drops the development launcher's local network permission from a release", async () => {
    const project = await read('ios/Lectern.xcodeproj/project.pbxproj');
    expect(project).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  it('has no entitlement, so none for remote push', async () => {
    expect(parsePlist(await read('ios/Lectern/Lectern.entitlements'))).toEqual({});
  });

  it('runs in the background only for playback and sync', () => {
    expect(info.UIBackgroundModes.toSorted()).toEqual(['audio', 'fetch', 'processing']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('allows plain HTTP only on the local network', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('starts upright and may turn to landscape', () => {
    expect(info.EXDefaultScreenOrientationMask).toBe('UIInterfaceOrientationMaskPortrait');
    expect(info.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  });

  it('excludes the media folder from iCloud backup at launch', async () => {
    const delegate = await read('ios/Lectern/AppDelegate.swift');
    const launch = /didFinishLaunchingWithOptions(.*?)return super\.application/s.exec(delegate)[1];
    expect(launch).toMatch(
      /\.documentDirectory.*"media".*isExcludedFromBackup = true.*setResourceValues/s,
    );
  });

  it('has its identifier, scheme and icons', async () => {
    const project = await read('ios/Lectern.xcodeproj/project.pbxproj');
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.lectern\.student/);
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('lectern');
    for (const set of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
      expect(await read(`ios/Lectern/Images.xcassets/${set}/Contents.json`)).toContain('.png');
    }
  });
});
