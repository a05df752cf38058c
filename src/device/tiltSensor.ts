import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Accelerometer } from 'expo-sensors';
import { Dimensions } from 'react-native';

import type { Unsubscribe } from '@/lib/emitter';
import type { TiltReading, TiltSensor } from '@/lib/services';
import { createTiltEstimator, type WindowRotation } from '@/lib/tilt/tiltEstimator';

import { displayRotation } from './displayRotation';
import { registerMotionSensorCleanup, subscribeToMotionSamples } from './motionSamples';

/** Split screen and resizable windows ignore the app's request for landscape. */
function isWindowPortrait(): boolean {
  const { width, height } = Dimensions.get('window');
  return height > width;
}

function subscribeToTilt(listener: (reading: TiltReading) => void): Unsubscribe {
  const estimateTilt = createTiltEstimator();
  let rotation: WindowRotation | undefined;

  const unsubscribeFromRotation = displayRotation.subscribeToRotation((currentRotation) => {
    rotation = currentRotation;
  });
  const unsubscribeFromSamples = subscribeToMotionSamples((sample) => {
    if (rotation === undefined) return;
    const reading = estimateTilt(sample, isWindowPortrait() ? 'portrait' : rotation);
    if (reading) listener(reading);
  });

  return () => {
    unsubscribeFromSamples();
    unsubscribeFromRotation();
  };
}

export function createTiltSensor(): TiltSensor {
  registerMotionSensorCleanup();
  return {
    isAvailable: () => Accelerometer.isAvailableAsync(),
    subscribeToTilt,
    lockOrientation: displayRotation.lockOrientation,
    // The library's unlockAsync would also allow portrait.
    unlockOrientation: () => lockAsync(OrientationLock.LANDSCAPE),
    RotationObserver: displayRotation.RotationObserver,
  };
}
