import {
  Accelerometer,
  type AccelerometerMeasurement,
  DeviceMotion,
  type DeviceMotionMeasurement,
  Gyroscope,
} from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import type { Unsubscribe } from '@/lib/emitter';
import { createVector } from '@/lib/tilt/deviceVector';
import type { MotionSample } from '@/lib/tilt/tiltEstimator';

const SAMPLE_INTERVAL_MS = 20;

/** Face up, the accelerometer's z is -1 on iOS and +1 on Android. Linear acceleration follows it. */
const ACCELERATION_SIGN = Platform.OS === 'ios' ? -1 : 1;

function toAccelerometerSample(measurement: AccelerometerMeasurement): MotionSample {
  const acceleration = createVector((axis) => ACCELERATION_SIGN * measurement[axis]);
  return { up: acceleration, acceleration, timestampSec: measurement.timestamp };
}

/**
 * DeviceMotion has no gravity field. Its `accelerationIncludingGravity`, in m/s², is
 * - on iOS `linear + gravity`, where Core Motion's gravity points down;
 * - on Android `accelerometer - 2 * gravity`, or `linear - gravity`, where gravity points up.
 *
 * So on both, `linear - accelerationIncludingGravity` points up. Android omits a field until its
 * sensors have reported.
 */
function toFusedSample({
  acceleration: linear,
  accelerationIncludingGravity: includingGravity,
}: Partial<DeviceMotionMeasurement>): MotionSample | undefined {
  if (!linear || !includingGravity) return undefined;
  const { Gravity } = DeviceMotion;
  const up = createVector((axis) => (linear[axis] - includingGravity[axis]) / Gravity);
  return {
    up,
    acceleration: createVector((axis) => up[axis] + (ACCELERATION_SIGN * linear[axis]) / Gravity),
    // On Android the fields come from separate sensors, and either can stop.
    timestampSec: Math.min(linear.timestamp, includingGravity.timestamp),
  };
}

/** Delivers the accelerometer's samples until a phone with a gyroscope delivers fused ones. */
export function subscribeToMotionSamples(listener: (sample: MotionSample) => void): Unsubscribe {
  // Some phones without a gyroscope derive a gravity vector from the accelerometer, with a long lag.
  let hasGyroscope = false;
  void Gyroscope.isAvailableAsync().then((isAvailable) => {
    hasGyroscope = isAvailable;
  });

  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const accelerometerSubscription = Accelerometer.addListener((measurement) => {
    listener(toAccelerometerSample(measurement));
  });

  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const fusedSubscription = DeviceMotion.addListener((measurement) => {
    const sample = toFusedSample(measurement);
    if (!hasGyroscope || !sample) return;
    accelerometerSubscription.remove();
    listener(sample);
  });

  return () => {
    accelerometerSubscription.remove();
    fusedSubscription.remove();
  };
}

/**
 * Once DeviceMotion has been used, Android restarts its five sensors on each return to the
 * foreground, even without a listener. Adding and removing one stops them again.
 */
export function registerMotionSensorCleanup(): void {
  if (Platform.OS !== 'android') return;
  AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    const subscription = DeviceMotion.addListener(() => subscription.remove());
  });
}
