const { FIREBASE_PACKAGES, hasFirebaseFiles } = require('./config/firebase');

const UNLINKED = { platforms: { android: null, ios: null } };

const unlinkedPackages = hasFirebaseFiles() ? [] : FIREBASE_PACKAGES;

module.exports = {
  dependencies: {
    ...Object.fromEntries(unlinkedPackages.map((packageName) => [packageName, UNLINKED])),
    // iOS needs no Wi-Fi binding, and the library would link CoreLocation there.
    'react-native-wifi-reborn': { platforms: { ios: null } },
  },
};
