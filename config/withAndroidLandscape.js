const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Without this property, Android 16 ignores orientation requests on tablets. */
const RESTRICTED_RESIZABILITY_PROPERTY =
  'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/** Allows both landscape sides. On Android, `"orientation": "landscape"` allows only one. */
module.exports = function withAndroidLandscape(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:screenOrientation'] = 'sensorLandscape';
    activity.property = [
      { $: { 'android:name': RESTRICTED_RESIZABILITY_PROPERTY, 'android:value': 'true' } },
    ];
    return manifestConfig;
  });
};
