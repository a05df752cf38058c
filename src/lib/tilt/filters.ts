import { clamp } from '@/lib/math';

import { createVector, type DeviceVector } from './deviceVector';

/** Takes a sample and the time since the previous one, and returns the filtered value. */
type Filter<Value> = (sample: Value, elapsedSec: number) => Value;

/** A first-order filter that starts at `initialValue`, or else at its first sample. */
export function createLowPassFilter(
  timeConstantSec: number,
  initialValue?: number,
): Filter<number> {
  let value = initialValue;
  return (sample, elapsedSec) => {
    value ??= sample;
    value += (sample - value) * (1 - Math.exp(-elapsedSec / timeConstantSec));
    return value;
  };
}

/** Returns the median of the last three samples, which removes a spike of one sample. */
export function createMedianFilter(): Filter<number> {
  let previousSamples: number[] = [];
  return (sample) => {
    const [older = sample, newer = sample] = previousSamples;
    previousSamples = [newer, sample];
    return clamp(sample, Math.min(older, newer), Math.max(older, newer));
  };
}

export function createVectorFilter(createAxisFilter: () => Filter<number>): Filter<DeviceVector> {
  const filters = { x: createAxisFilter(), y: createAxisFilter(), z: createAxisFilter() };
  return (sample, elapsedSec) => createVector((axis) => filters[axis](sample[axis], elapsedSec));
}
