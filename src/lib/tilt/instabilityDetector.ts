import { createVector, type DeviceVector, getMagnitude } from './deviceVector';
import { createLowPassFilter, createVectorFilter } from './filters';

const MAX_FREE_FALL_G = 0.35;
/** A drop of 30 cm. Each running step is in free fall for up to 0.2 s. */
const MIN_FREE_FALL_SEC = 0.25;

/** The mean linear acceleration is about 1 g for running, and 1.6 g for a ±2.5 g shake. */
const MIN_SHAKE_G = 1.2;
const SHAKE_TIME_CONSTANT_SEC = 0.3;
const GRAVITY_TIME_CONSTANT_SEC = 0.5;

/** Covers the reversals of a shake, and lets the tilt filter settle afterwards. */
const RECOVERY_SEC = 0.4;

/** Takes an accelerometer sample in g. Returns true during and just after a fall or a shake. */
type InstabilityDetector = (acceleration: DeviceVector, elapsedSec: number) => boolean;

export function isInFreeFall(acceleration: DeviceVector): boolean {
  return getMagnitude(acceleration) <= MAX_FREE_FALL_G;
}

export function createInstabilityDetector(): InstabilityDetector {
  const estimateGravity = createVectorFilter(() => createLowPassFilter(GRAVITY_TIME_CONSTANT_SEC));
  const estimateShakeG = createLowPassFilter(SHAKE_TIME_CONSTANT_SEC, 0);
  let freeFallSec = 0;
  let stableSec = Infinity;

  return (acceleration, elapsedSec) => {
    const gravity = estimateGravity(acceleration, elapsedSec);
    const linearAcceleration = createVector((axis) => acceleration[axis] - gravity[axis]);
    const isShaken = estimateShakeG(getMagnitude(linearAcceleration), elapsedSec) >= MIN_SHAKE_G;

    freeFallSec = isInFreeFall(acceleration) ? freeFallSec + elapsedSec : 0;
    const isFalling = freeFallSec >= MIN_FREE_FALL_SEC;

    stableSec = isShaken || isFalling ? 0 : stableSec + elapsedSec;
    return stableSec < RECOVERY_SEC;
  };
}
