import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import {
  FIREBASE_FILES,
  generateNativeProject,
  removeNativeProjects,
} from './generateNativeProject';

const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

afterAll(removeNativeProjects);

describe.each([
  ['without Firebase files', false],
  ['with Firebase files', true],
])('%s', (_title, usesFirebase) => {
  let project;
  let manifest;
  let infoPlist;

  function getPermissionNames({ isBlocked }) {
    return manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  beforeAll(async () => {
    project = await generateNativeProject(usesFirebase ? FIREBASE_FILES : {});
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      project.resolvePath('android/app/src/main/AndroidManifest.xml'),
    );
    infoPlist = plist.parse(await project.readText('ios/TiltPad/Info.plist'));
  });

  test('Android allows cleartext connections', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('Android requests only the permissions that the app uses', () => {
    expect(getPermissionNames({ isBlocked: false })).toEqual([
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('Android blocks the permissions that dependencies add', () => {
    expect(getPermissionNames({ isBlocked: true })).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android allows both landscape sides only, also on tablets', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);

    expect(activity.$['android:screenOrientation']).toBe('sensorLandscape');
    expect(activity.property[0].$['android:name']).toMatch(/ALLOW_RESTRICTED_RESIZABILITY$/);
  });

  test('the system bars start hidden', async () => {
    const styles = await project.readText('android/app/src/main/res/values/styles.xml');

    expect(styles).toContain('"expoStatusBarHidden">true<');
    expect(styles).toContain('"expoNavigationBarHidden">true<');
    expect(infoPlist.UIStatusBarHidden).toBe(true);
  });

  test('iOS allows cleartext connections on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('iOS asks for no permission but the local network', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('iOS explains the permission in English and Japanese', async () => {
    const japaneseTexts = await project.readText(
      'ios/TiltPad/Supporting/ja.lproj/InfoPlist.strings',
    );

    expect(infoPlist.NSLocalNetworkUsageDescription).toMatch(/^TiltPad connects to your robot/);
    expect(japaneseTexts).toMatch(/^NSLocalNetworkUsageDescription = "ロボット/);
  });

  test('iOS allows both landscape sides only, also on iPad', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toBeUndefined();
    expect(infoPlist.UIRequiresFullScreen).toBe(true);
  });

  test.each(['android', 'ios'])(
    'autolinking on %s follows the Firebase files',
    async (platform) => {
      const linkedPackages = await project.getLinkedPackages(platform);

      expect(linkedPackages).toContain('react-native-gesture-handler');
      expect(linkedPackages.filter((name) => name.includes('firebase'))).toEqual(
        usesFirebase ? FIREBASE_PACKAGES : [],
      );
    },
  );

  test.each([
    ['com.google.gms.google-services', 'android/app/build.gradle'],
    ['com.google.firebase.crashlytics', 'android/app/build.gradle'],
    ['FirebaseApp.configure()', 'ios/TiltPad/AppDelegate.swift'],
    ['"ios.useFrameworks": "dynamic"', 'ios/Podfile.properties.json'],
  ])('%s in %s follows the Firebase files', async (setting, filePath) => {
    const text = await project.readText(filePath);

    expect(text.includes(setting)).toBe(usesFirebase);
  });
});

test('one Firebase file without the other fails with the name of the missing file', async () => {
  await expect(generateNativeProject({ 'google-services.json': '{}' })).rejects.toThrow(
    'GoogleService-Info.plist is missing',
  );
});
