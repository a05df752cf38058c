/** Suppresses hand tremor (8-12 Hz) and settles within two drive ticks. */
const FILTER_TIME_CONSTANT_SEC = 0.08;

/** In g, in the device's natural orientation: x to the right, y to the top, z out of the screen. */
export interface DeviceVector {
  x: number;
  y: number;
  z: number;
}

/**
 * Returns the vector that points away from the ground. iOS reports gravity (z is -1 face up), and
 * Android reports the reaction to it (z is +1 face up).
 */
export function toUpVector({ x, y, z }: DeviceVector, platform: string): DeviceVector {
  return platform === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

/** Advances a first-order low-pass filter by `elapsedSec`, independent of the sample rate. */
export function applyLowPassFilter(
  previous: DeviceVector,
  sample: DeviceVector,
  elapsedSec: number,
): DeviceVector {
  const weight = 1 - Math.exp(-Math.max(elapsedSec, 0) / FILTER_TIME_CONSTANT_SEC);
  return {
    x: previous.x + weight * (sample.x - previous.x),
    y: previous.y + weight * (sample.y - previous.y),
    z: previous.z + weight * (sample.z - previous.z),
  };
}
