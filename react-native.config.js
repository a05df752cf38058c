const { FIREBASE_PACKAGES, hasFirebaseFiles } = require('./config/firebase');

const unlinkedPackages = hasFirebaseFiles() ? [] : FIREBASE_PACKAGES;

module.exports = {
  dependencies: Object.fromEntries(
    unlinkedPackages.map((packageName) => [
      packageName,
      { platforms: { android: null, ios: null } },
    ]),
  ),
};
