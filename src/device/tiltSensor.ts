import { Accelerometer, type AccelerometerMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { TiltReading, TiltSensor } from '@/lib/services';
import { computeTilt, type DisplayRotationDeg } from '@/lib/tilt/computeTilt';
import { applyLowPassFilter, type DeviceVector, toUpVector } from '@/lib/tilt/upVector';

import {
  lockDisplayRotation,
  registerMotionSensorCleanup,
  unlockDisplayRotation,
} from './displayRotation';

const SAMPLE_INTERVAL_MS = 20;

interface RotationLock {
  /** Undefined until the native lock has taken effect. */
  rotationDeg?: DisplayRotationDeg;
}

/** Emits only while the orientation is locked, because an unlocked screen can change sides. */
export function createTiltSensor(): TiltSensor {
  const lockCompletions = createEmitter();
  let currentLock: RotationLock | undefined;
  registerMotionSensorCleanup();

  function subscribeToTilt(listener: (reading: TiltReading) => void): Unsubscribe {
    let filtered: { up: DeviceVector; timestampSec: number } | undefined;

    function emitTilt(): void {
      if (!filtered || currentLock?.rotationDeg === undefined) {
        return;
      }
      const tilt = computeTilt(filtered.up, currentLock.rotationDeg);
      if (tilt) {
        listener({ status: 'measured', tilt });
      }
    }

    function handleSample(sample: AccelerometerMeasurement): void {
      const rawUp = toUpVector(sample, Platform.OS);
      const up = filtered
        ? applyLowPassFilter(filtered.up, rawUp, sample.timestamp - filtered.timestampSec)
        : rawUp;
      filtered = { up, timestampSec: sample.timestamp };
      emitTilt();
    }

    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(handleSample);
    const unsubscribeFromLocks = lockCompletions.subscribe(emitTilt);
    return () => {
      subscription.remove();
      unsubscribeFromLocks();
    };
  }

  async function lockOrientation(): Promise<void> {
    const lock: RotationLock = {};
    currentLock = lock;
    lock.rotationDeg = await lockDisplayRotation();
    if (currentLock === lock) {
      lockCompletions.emit();
    } else if (currentLock === undefined) {
      // unlockOrientation ran before the native lock took effect.
      await unlockDisplayRotation();
    }
  }

  async function unlockOrientation(): Promise<void> {
    const isLocked = currentLock?.rotationDeg !== undefined;
    currentLock = undefined;
    // On iOS, an unlock while the side is unknown makes the library store a guess as the side.
    if (isLocked) {
      await unlockDisplayRotation();
    }
  }

  return {
    isAvailable: () => Accelerometer.isAvailableAsync(),
    subscribeToTilt,
    lockOrientation,
    unlockOrientation,
  };
}
