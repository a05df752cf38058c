const { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebaseFiles } = require('./config/firebase');
const englishTexts = require('./config/locales/en.json');

/** Adds the values that depend on other files to the static configuration in app.json. */
module.exports = function createAppConfig({ config }) {
  const usesFirebase = hasFirebaseFiles();
  const buildProperties = {
    // Robots serve ws:// and http://, which Android release builds block by default.
    android: { usesCleartextTraffic: true },
    ios: usesFirebase ? { useFrameworks: 'dynamic' } : {},
  };
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios.infoPlist, ...englishTexts.ios },
      googleServicesFile: usesFirebase ? FIREBASE_FILES.ios : undefined,
    },
    android: {
      ...config.android,
      googleServicesFile: usesFirebase ? FIREBASE_FILES.android : undefined,
    },
    plugins: [
      ...config.plugins,
      ['expo-build-properties', buildProperties],
      ...(usesFirebase ? FIREBASE_PACKAGES : []),
    ],
  };
};
