import {
  getOrientationAsync,
  lockAsync,
  lockPlatformAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import type { DisplayRotationDeg } from '@/lib/tilt/computeTilt';

/** ActivityInfo.SCREEN_ORIENTATION_LOCKED: keeps the current rotation, whichever it is. */
const ANDROID_ORIENTATION_LOCKED = 14;

/**
 * The library infers the side on iOS and can report UNKNOWN. The lock forces the screen to the
 * returned side, so the picture and the tilt axes always agree.
 */
async function lockIosRotation(): Promise<DisplayRotationDeg> {
  const isLandscapeLeft = (await getOrientationAsync()) === Orientation.LANDSCAPE_LEFT;
  await lockAsync(
    isLandscapeLeft ? OrientationLock.LANDSCAPE_LEFT : OrientationLock.LANDSCAPE_RIGHT,
  );
  // These are UIInterfaceOrientation values: in LANDSCAPE_LEFT the device's bottom is on the left.
  return isLandscapeLeft ? -90 : 90;
}

/**
 * getOrientationAsync cannot tell a phone at 90° from a natural-landscape tablet at 0°, whose
 * sensor axes differ. DeviceMotion reports Display.getRotation() on every frame, also on a device
 * without a gyroscope, and needs no permission for it.
 */
async function lockAndroidRotation(): Promise<DisplayRotationDeg> {
  await lockPlatformAsync({ screenOrientationConstantAndroid: ANDROID_ORIENTATION_LOCKED });
  return new Promise((resolve) => {
    const subscription = DeviceMotion.addListener(({ orientation }) => {
      subscription.remove();
      resolve(orientation);
    });
  });
}

/** Stops the screen from rotating and resolves with the rotation that it keeps. */
export function lockDisplayRotation(): Promise<DisplayRotationDeg> {
  return Platform.OS === 'ios' ? lockIosRotation() : lockAndroidRotation();
}

/** Allows both landscape sides. The library's unlockAsync would also allow portrait. */
export function unlockDisplayRotation(): Promise<void> {
  return lockAsync(OrientationLock.LANDSCAPE);
}
