import { lockAsync, lockPlatformAsync, OrientationLock } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/lib/emitter';
import type { TiltSensor } from '@/lib/services';
import type { WindowRotation } from '@/lib/tilt/tiltEstimator';

import { getSceneRotation, SceneRotationObserver, subscribeToSceneRotation } from './sceneRotation';

/** ActivityInfo.SCREEN_ORIENTATION_LOCKED: keeps the current rotation, whichever it is. */
const ANDROID_ORIENTATION_LOCKED = 14;

interface DisplayRotation extends Pick<TiltSensor, 'lockOrientation' | 'RotationObserver'> {
  /** Reports the current rotation within a frame, and then every change. */
  subscribeToRotation: (listener: (rotation: WindowRotation) => void) => Unsubscribe;
}

const iosDisplayRotation: DisplayRotation = {
  RotationObserver: SceneRotationObserver,
  subscribeToRotation: subscribeToSceneRotation,
  async lockOrientation() {
    // The sides are named after the position of the device's bottom edge.
    const rotation = getSceneRotation();
    if (rotation === 90) await lockAsync(OrientationLock.LANDSCAPE_RIGHT);
    if (rotation === -90) await lockAsync(OrientationLock.LANDSCAPE_LEFT);
  },
};

const androidDisplayRotation: DisplayRotation = {
  // getOrientationAsync cannot tell a phone at 90° from a natural-landscape tablet at 0°, whose
  // sensor axes differ. DeviceMotion reports Display.getRotation(), also without a gyroscope.
  subscribeToRotation(listener) {
    const subscription = DeviceMotion.addListener(({ orientation }) => listener(orientation));
    return () => subscription.remove();
  },
  lockOrientation: () =>
    lockPlatformAsync({ screenOrientationConstantAndroid: ANDROID_ORIENTATION_LOCKED }),
};

export const displayRotation = Platform.OS === 'ios' ? iosDisplayRotation : androidDisplayRotation;
