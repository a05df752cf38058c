const { getBuildNumber } = require('./config/buildNumber');
const { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebaseFiles } = require('./config/firebase');
const englishTexts = require('./config/locales/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.tiltpad';
const SHELL_COLOR = '#D9D5CB';
const BUTTON_COLOR = '#9C1F55';

const buildNumber = getBuildNumber(version);
const usesFirebase = hasFirebaseFiles();

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'TiltPad',
  slug: 'tiltpad',
  scheme: 'tiltpad',
  version,
  platforms: ['ios', 'android'],
  orientation: 'landscape',
  userInterfaceStyle: 'light',
  backgroundColor: SHELL_COLOR,
  primaryColor: BUTTON_COLOR,
  icon: './assets/images/icon.png',
  locales: { en: './config/locales/en.json', ja: './config/locales/ja.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildNumber),
    googleServicesFile: usesFirebase ? FIREBASE_FILES.ios : undefined,
    supportsTablet: true,
    // An iPad ignores orientation locks in an app that allows Split View.
    requireFullScreen: true,
    // TLS and the keychain are the system's own encryption, which is exempt.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishTexts.ios,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildNumber,
    googleServicesFile: usesFirebase ? FIREBASE_FILES.android : undefined,
    // All data stays on the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: BUTTON_COLOR,
    },
    // Without it, expo-sensors samples at 5 Hz on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Dependencies declare these for features that the app does not call.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.CHANGE_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-build-properties',
      {
        android: {
          // Robots serve ws:// and http://, which Android release builds block by default.
          usesCleartextTraffic: true,
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
        },
        ios: {
          // An app built with Xcode 27 stops at launch on iOS 27 without a scene manifest.
          enableSceneSupport: true,
          useFrameworks: usesFirebase ? 'dynamic' : undefined,
        },
      },
    ],
    // The floating Tools button of a development build would cover STOP.
    ['expo-dev-client', { toolsButton: false }],
    // A right-to-left layout would swap the left and right face buttons.
    ['expo-localization', { supportedLocales: ['en', 'ja'], supportsRTL: false }],
    ['expo-navigation-bar', { hidden: true }],
    ['expo-screen-orientation', { initialOrientation: 'LANDSCAPE' }],
    // The library's backup rules would leave the saved buttons out of a transfer to a new phone.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // App Store upload requires the text because the library links the pedometer API.
    ['expo-sensors', { motionPermission: englishTexts.ios.NSMotionUsageDescription }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 192, backgroundColor: SHELL_COLOR },
    ],
    ['expo-status-bar', { hidden: true }],
    './config/withAndroidLandscape',
    ...(usesFirebase ? FIREBASE_PACKAGES : []),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
