import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import {
  FIREBASE_FILES,
  generateNativeProject,
  removeNativeProjects,
} from './generateNativeProject';
import packageJson from '../../package.json';

const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

afterAll(removeNativeProjects);

describe.each([
  ['without Firebase files', false],
  ['with Firebase files', true],
])('%s', (_title, usesFirebase) => {
  let project;
  let manifest;
  let infoPlist;
  let linkedPackages;

  function getPermissionNames({ isBlocked }) {
    return manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  beforeAll(async () => {
    project = await generateNativeProject({
      'package.json': JSON.stringify({ ...packageJson, version: '2.13.4' }),
      ...(usesFirebase && FIREBASE_FILES),
    });
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      project.resolvePath('android/app/src/main/AndroidManifest.xml'),
    );
    infoPlist = plist.parse(await project.readText('ios/TiltPad/Info.plist'));
    linkedPackages = {
      android: await project.getLinkedPackages('android'),
      ios: await project.getLinkedPackages('ios'),
    };
  });

  test('Android derives its version code from the package version', async () => {
    const buildScript = await project.readText('android/app/build.gradle');

    expect(buildScript).toMatch(/versionCode 2013004\s+versionName "2.13.4"/);
  });

  test('iOS derives its build number from the package version', () => {
    expect(infoPlist).toMatchObject({
      CFBundleShortVersionString: '2.13.4',
      CFBundleVersion: '2013004',
    });
  });

  test('Android minifies a release build', async () => {
    const properties = await project.readText('android/gradle.properties');

    expect(properties).toContain('android.enableMinifyInReleaseBuilds=true');
    expect(properties).toContain('android.enableShrinkResourcesInReleaseBuilds=true');
  });

  test('iOS uses the scene life cycle', async () => {
    const appDelegate = await project.readText('ios/TiltPad/AppDelegate.swift');

    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('a development build shows no Tools button', () => {
    const key = 'EXDevMenuShowFloatingActionButton';

    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, key)).toBe('false');
    expect(infoPlist[key]).toBe(false);
  });

  test('iOS declares only exempt encryption', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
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
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'CHANGE_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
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

  test('iOS has permission texts for the local network and motion only', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys).toEqual(['NSLocalNetworkUsageDescription', 'NSMotionUsageDescription']);
  });

  test.each(['NSLocalNetworkUsageDescription', 'NSMotionUsageDescription'])(
    'iOS has %s in English and Japanese',
    async (key) => {
      const japaneseTexts = await project.readText(
        'ios/TiltPad/Supporting/ja.lproj/InfoPlist.strings',
      );

      expect(infoPlist[key]).toMatch(/^TiltPad .* your robot/);
      expect(japaneseTexts).toContain(`${key} = "ロボット`);
    },
  );

  test('iOS allows both landscape sides only, also on iPad', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toBeUndefined();
    expect(infoPlist.UIRequiresFullScreen).toBe(true);
  });

  test.each(['android', 'ios'])('%s links the TLS socket and secure storage', (platform) => {
    expect(linkedPackages[platform]).toEqual(
      expect.arrayContaining(['expo-secure-store', 'react-native-tcp-socket']),
    );
  });

  test('only Android links the Wi-Fi binding library', () => {
    expect(linkedPackages.android).toContain('react-native-wifi-reborn');
    expect(linkedPackages.ios).not.toContain('react-native-wifi-reborn');
  });

  test.each(['android', 'ios'])('autolinking on %s follows the Firebase files', (platform) => {
    expect(linkedPackages[platform].filter((name) => name.includes('firebase'))).toEqual(
      usesFirebase ? FIREBASE_PACKAGES : [],
    );
  });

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
