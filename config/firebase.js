const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

/** Relative to the repository root. */
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/**
 * Decides whether the build includes Crashlytics. The config plugins and autolinking must agree,
 * because a linked Firebase module does not build or start without its project file.
 */
function hasFirebaseFiles() {
  const filePaths = Object.values(FIREBASE_FILES);
  const missingPaths = filePaths.filter(
    (filePath) => !existsSync(path.join(__dirname, '..', filePath)),
  );
  if (missingPaths.length === 1) {
    throw new Error(
      `${missingPaths[0]} is missing. Provide both Firebase files to build with Crashlytics, or neither to build without it.`,
    );
  }
  return missingPaths.length === 0;
}

module.exports = { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebaseFiles };
