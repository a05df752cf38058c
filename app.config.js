const { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebaseFiles } = require('./config/firebase');
const englishTexts = require('./config/locales/en.json');

const APPLICATION_ID = 'app.tiltpad';
const SHELL_COLOR = '#D9D5CB';
const BUTTON_COLOR = '#9C1F55';

const usesFirebase = hasFirebaseFiles();

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'TiltPad',
  slug: 'tiltpad',
  scheme: 'tiltpad',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'landscape',
  userInterfaceStyle: 'light',
  backgroundColor: SHELL_COLOR,
  primaryColor: BUTTON_COLOR,
  icon: './assets/images/icon.png',
  locales: { en: './config/locales/en.json', ja: './config/locales/ja.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: usesFirebase ? FIREBASE_FILES.ios : undefined,
    supportsTablet: true,
    // An iPad ignores orientation locks in an app that allows Split View.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishTexts.ios,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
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
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-build-properties',
      {
        // Robots serve ws:// and http://, which Android release builds block by default.
        android: { usesCleartextTraffic: true },
        ios: usesFirebase ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    // A right-to-left layout would swap the left and right face buttons.
    ['expo-localization', { supportedLocales: ['en', 'ja'], supportsRTL: false }],
    ['expo-navigation-bar', { hidden: true }],
    ['expo-screen-orientation', { initialOrientation: 'LANDSCAPE' }],
    ['expo-sensors', { motionPermission: false }],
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
