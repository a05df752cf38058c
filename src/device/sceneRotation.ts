import {
  InterfaceOrientation,
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { WindowRotation } from '@/lib/tilt/tiltEstimator';

/** The sensor runs on every screen. Its samples are unused, and only trigger the read. */
const SAMPLE_INTERVAL_MS = 50;

const rotationChanges = createEmitter<WindowRotation>();
let sceneRotation: WindowRotation = 'sideUnknown';

function toWindowRotation(orientation: InterfaceOrientation): WindowRotation {
  if (orientation === InterfaceOrientation.ROTATION_90) return 90;
  if (orientation === InterfaceOrientation.ROTATION_270) return -90;
  // Reanimated reports an unknown orientation as portrait.
  return 'sideUnknown';
}

function handleOrientationChange(orientation: InterfaceOrientation): void {
  sceneRotation = toWindowRotation(orientation);
  rotationChanges.emit(sceneRotation);
}

/**
 * Follows the iOS scene's `interfaceOrientation`, which Reanimated reads for each sensor sample.
 * expo-screen-orientation reads it once, before the scene exists, and afterwards infers it from the
 * device's attitude. That is unknown for a flat phone and can be the wrong side.
 */
export function SceneRotationObserver(): null {
  const { sensor } = useAnimatedSensor(SensorType.ACCELEROMETER, { interval: SAMPLE_INTERVAL_MS });
  useAnimatedReaction(
    () => sensor.get().interfaceOrientation,
    (orientation, previousOrientation) => {
      if (orientation !== previousOrientation) scheduleOnRN(handleOrientationChange, orientation);
    },
  );
  return null;
}

export function getSceneRotation(): WindowRotation {
  return sceneRotation;
}

/** Calls `listener` at once and on every change. */
export function subscribeToSceneRotation(
  listener: (rotation: WindowRotation) => void,
): Unsubscribe {
  listener(sceneRotation);
  return rotationChanges.subscribe(listener);
}
