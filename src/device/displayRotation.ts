import {
  getOrientationAsync,
  lockAsync,
  lockPlatformAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';
import { Accelerometer, DeviceMotion, type DeviceSensor } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import type { DisplayRotationDeg } from '@/lib/tilt/computeTilt';
import { toUpVector } from '@/lib/tilt/upVector';

/** ActivityInfo.SCREEN_ORIENTATION_LOCKED: keeps the current rotation, whichever it is. */
const ANDROID_ORIENTATION_LOCKED = 14;

function readNextSample<Sample>(sensor: DeviceSensor<Sample>): Promise<Sample> {
  return new Promise((resolve) => {
    const subscription = sensor.addListener((sample) => {
      subscription.remove();
      resolve(sample);
    });
  });
}

async function readIosRotation(): Promise<90 | -90> {
  // These are UIInterfaceOrientation values, named after the side of the device's bottom edge.
  switch (await getOrientationAsync()) {
    case Orientation.LANDSCAPE_RIGHT:
      return 90;
    case Orientation.LANDSCAPE_LEFT:
      return -90;
    default:
      // The library can report UNKNOWN after launch. Select the side whose far edge is higher:
      // that is how a phone is held, and driving starts from zero speed there.
      return toUpVector(await readNextSample(Accelerometer), 'ios').x >= 0 ? 90 : -90;
  }
}

/** The lock forces the screen to the returned side, so the picture and the tilt axes agree. */
async function lockIosRotation(): Promise<DisplayRotationDeg> {
  const rotationDeg = await readIosRotation();
  await lockAsync(
    rotationDeg === 90 ? OrientationLock.LANDSCAPE_RIGHT : OrientationLock.LANDSCAPE_LEFT,
  );
  return rotationDeg;
}

/**
 * getOrientationAsync cannot tell a phone at 90° from a natural-landscape tablet at 0°, whose
 * sensor axes differ. DeviceMotion reports Display.getRotation() on every frame, also on a device
 * without a gyroscope, and needs no permission for it.
 */
async function lockAndroidRotation(): Promise<DisplayRotationDeg> {
  await lockPlatformAsync({ screenOrientationConstantAndroid: ANDROID_ORIENTATION_LOCKED });
  return (await readNextSample(DeviceMotion)).orientation;
}

/**
 * Once DeviceMotion has been used, Android restarts its five sensors on each return to the
 * foreground, even without a listener. Adding and removing one stops them again.
 */
export function registerMotionSensorCleanup(): void {
  if (Platform.OS !== 'android') return;
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void readNextSample(DeviceMotion);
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
