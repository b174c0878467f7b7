import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const MODULES = join(ROOT, 'node_modules');
const scratch = mkdtempSync(join(tmpdir(), 'cleatbook-prebuild-'));

const libraries = readdirSync(MODULES).flatMap((name) =>
  name.startsWith('@')
    ? readdirSync(join(MODULES, name)).map((inner) => join(MODULES, name, inner))
    : join(MODULES, name),
);
const inLibraries = (path: string) =>
  libraries
    .map((library) => join(library, path))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'))
    .join();
const written = (path: string) => readFileSync(join(scratch, path), 'utf8').replace(/>\s+</g, '><');
const all = (text: string, pattern: RegExp) =>
  [...new Set(Array.from(text.matchAll(pattern), ([, found]) => found))].sort();

beforeAll(async () => {
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(ROOT, 'mobile', name), join(scratch, name), { recursive: true });
  symlinkSync(MODULES, join(scratch, 'node_modules'));
  await promisify(execFile)(
    process.execPath,
    [join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install', '--template', join(MODULES, 'expo/template.tgz')],
    {
      cwd: scratch,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        PUBLIC_URL: 'https://cleatbook.test',
        PRIVACY_URL: 'https://cleatbook.test/privacy',
      },
    },
  );
}, 180_000);
afterAll(() => rmSync(scratch, { recursive: true }));

describe('Android', () => {
  const manifest = () => written('android/app/src/main/AndroidManifest.xml');
  const resource = (path: string) => written(`android/app/src/main/res/${path}`);

  test('asks only for what it uses, with every library’s manifest merged in', () => {
    const merged = manifest() + inLibraries('android/src/main/AndroidManifest.xml');
    const asked = all(merged, /<uses-permission[^>]*android:name="([^"]+)"/g);
    const blocked = all(manifest(), /<uses-permission[^>]*android:name="([^"]+)"[^>]*tools:node="remove"/g);
    expect(asked.filter((name) => !blocked.includes(name))).toEqual(
      [
        'ACCESS_NETWORK_STATE',
        // expo-screen-capture registers a callback at launch, which throws without this.
        'DETECT_SCREEN_CAPTURE',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ].map((name) => `android.permission.${name}`),
    );
  });

  test('asks to write shared storage only up to Android 10', () => {
    expect(manifest()).toMatch(
      /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29" tools:replace="android:maxSdkVersion"/,
    );
  });

  test('declares no foreground service', () => {
    expect(manifest()).not.toContain('foregroundServiceType');
  });

  test('keeps the family’s data out of backups and phone-to-phone copies', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/no_backup"');
    expect(resource('xml/no_backup.xml')).toMatch(
      /<device-transfer>.*domain="file".*domain="database".*<\/device-transfer>/,
    );
  });

  test('has its id, link scheme, icons and room for ten years of records', () => {
    expect(written('android/app/build.gradle')).toContain("applicationId 'app.cleatbook'");
    expect(manifest()).toContain('android:scheme="cleatbook"');
    expect(manifest()).toContain('@drawable/notification_icon');
    expect(manifest()).not.toContain('usesCleartextTraffic="true"');
    expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(resource('values/colors.xml')).toContain('"splashscreen_background">#151514');
    expect(written('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
  });
});

describe('iOS', () => {
  const file = (path: string) => written(`ios/Cleatbook/${path}`);

  test('adopts the scene life cycle, without which iOS 27 ends the app at launch', () => {
    expect(file('Info.plist')).toMatch(/UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</);
    expect(file('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('starts JavaScript in a release launch that connects no scene', () => {
    expect(file('AppDelegate.swift')).toMatch(
      /let factory = .*#if !DEBUG\s+DispatchQueue\.main\.async \{\s+factory\.rootViewFactory\.initializeReactHost\(/s,
    );
  });

  test('passes initializeReactHost the arguments that React Native declares', () => {
    const header = readFileSync(join(MODULES, 'react-native/Libraries/AppDelegate/RCTRootViewFactory.h'), 'utf8');
    const declaration = /initializeReactHostWith([^;]+)/.exec(header)![1]!;
    const call = /initializeReactHost\((.+?)#endif/s.exec(file('AppDelegate.swift'))![1]!;
    const listLabels = (text: string) => text.toLowerCase().match(/\w+:/g);
    expect(listLabels(call)).toEqual(listLabels(declaration));
  });

  test('has its own purpose string for each protected API that a library requests', () => {
    const purposes = all(file('Info.plist'), /<key>NS(\w+)UsageDescription<\/key><string>Cleatbook /g);
    expect(purposes).toEqual(['Camera', 'FaceID', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd']);
  });

  test('has no other purpose string in a release build', () => {
    expect(all(file('Info.plist'), /<key>NS(\w+)UsageDescription<\/key><string>(?!Cleatbook )/g)).toEqual([
      'LocalNetwork',
    ]);
    expect(written('ios/Cleatbook.xcodeproj/project.pbxproj')).toContain('Strip Local Network Keys for Release');
  });

  test('runs in the background only for processing', () => {
    expect(file('Info.plist')).toContain('<key>UIBackgroundModes</key><array><string>processing</string></array>');
  });

  test('permits the task that expo-background-task registers at launch', () => {
    expect(file('Info.plist')).toContain(
      '<key>BGTaskSchedulerPermittedIdentifiers</key><array><string>com.expo.modules.backgroundtask.processing<',
    );
  });

  test('allows no arbitrary plain HTTP', () => {
    expect(file('Info.plist')).not.toContain('NSAllowsArbitraryLoads</key><true');
  });

  test('claims no entitlement', () => {
    expect(file('Cleatbook.entitlements')).not.toContain('<key>');
  });

  test('keeps the family’s data out of backups', () => {
    expect(file('Info.plist')).not.toContain('RCTAsyncStorageExcludeFromBackup');
    expect(file('AppDelegate.swift')).toMatch(/\.documentDirectory.*isExcludedFromBackup = true/s);
  });

  test('declares what the server stores, no tracking, and each system API that a library declares', () => {
    const privacy = file('PrivacyInfo.xcprivacy');
    expect(all(privacy, /<string>NSPrivacyCollectedDataType(?!Purpose)(\w+)/g)).toEqual([
      'AudioData',
      'DeviceID',
      'EmailAddress',
      'Fitness',
      'Health',
      'Name',
      'OtherDataTypes',
      'OtherUserContent',
      'PhoneNumber',
      'PhotosorVideos',
      'UserID',
    ]);
    expect(all(privacy, /<string>NSPrivacyCollectedDataTypePurpose(\w+)/g)).toEqual(['AppFunctionality']);
    expect(all(privacy, /Tracking<\/key><(\w+)/g)).toEqual(['false']);
    const apis = /NSPrivacyAccessedAPICategory(\w+)/g;
    expect(all(privacy, apis)).toEqual(expect.arrayContaining(all(inLibraries('ios/PrivacyInfo.xcprivacy'), apis)));
  });

  test('has its id, link scheme, icon and splash screen', () => {
    expect(written('ios/Cleatbook.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.cleatbook\b/,
    );
    expect(file('Info.plist')).toContain('<key>CFBundleURLSchemes</key><array><string>cleatbook<');
    expect(file('Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('"filename"');
    expect(file('SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
  });
});
