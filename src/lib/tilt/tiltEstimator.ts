import type { TiltReading } from '@/lib/services';

import { computeTilt, type DisplayRotationDeg } from './computeTilt';
import { type DeviceVector, getMagnitude } from './deviceVector';
import { createLowPassFilter, createMedianFilter, createVectorFilter } from './filters';
import { createInstabilityDetector, isInFreeFall } from './instabilityDetector';

/** Suppresses hand tremor (8-12 Hz) and settles within two drive ticks. */
const TREMOR_TIME_CONSTANT_SEC = 0.07;

/** In g. At rest both vectors point away from the ground. */
export interface MotionSample {
  /** The opposite of the fused gravity vector. Without a gyroscope, equal to `acceleration`. */
  up: DeviceVector;
  /** As the accelerometer measures it: zero in free fall. */
  acceleration: DeviceVector;
  timestampSec: number;
}

/** The rotation of a landscape window, or the reason that there is none. */
export type WindowRotation = DisplayRotationDeg | 'portrait' | 'sideUnknown';

/** Returns undefined for a sample that it discards. */
type TiltEstimator = (sample: MotionSample, rotation: WindowRotation) => TiltReading | undefined;

function isFiniteSample({ up, acceleration, timestampSec }: MotionSample): boolean {
  return [getMagnitude(up), getMagnitude(acceleration), timestampSec].every(Number.isFinite);
}

export function createTiltEstimator(): TiltEstimator {
  const removeSpikes = createVectorFilter(createMedianFilter);
  const removeTremor = createVectorFilter(() => createLowPassFilter(TREMOR_TIME_CONSTANT_SEC));
  const detectInstability = createInstabilityDetector();
  // Discards the first sample, which Android can repeat from an earlier subscription.
  let previousTimestampSec = Infinity;
  let previousRotationDeg: DisplayRotationDeg | undefined;

  return (sample, rotation) => {
    if (!isFiniteSample(sample)) return undefined;
    const elapsedSec = sample.timestampSec - previousTimestampSec;
    previousTimestampSec = sample.timestampSec;
    if (elapsedSec <= 0) return undefined;

    // Holds the estimate between two running steps, where the accelerometer has no direction.
    const filterStepSec = isInFreeFall(sample.acceleration) ? 0 : elapsedSec;
    const up = removeTremor(removeSpikes(sample.up, filterStepSec), filterStepSec);
    const isUnstable = detectInstability(sample.acceleration, elapsedSec);

    if (rotation === 'portrait' || rotation === 'sideUnknown') return { status: rotation };
    const hasSideChanged = previousRotationDeg !== undefined && rotation !== previousRotationDeg;
    previousRotationDeg = rotation;
    // The other side reverses both axes, so a drive must not continue across the change.
    if (hasSideChanged) return { status: 'sideUnknown' };

    const tilt = computeTilt(up, rotation);
    return tilt && !isUnstable ? { status: 'measured', tilt } : { status: 'unstable' };
  };
}
