import { toRadians } from '@/lib/math';

import { createVector } from './deviceVector';
import { createTiltEstimator } from './tiltEstimator';

const LEVEL = getUpVector(0);
const FORWARD = getUpVector(20);
const RAISED = getUpVector(-30);

function getUpVector(pitchDeg) {
  return { x: 0, y: -Math.sin(toRadians(pitchDeg)), z: Math.cos(toRadians(pitchDeg)) };
}

function createSample(up, acceleration = up) {
  return { up, acceleration };
}

/** 2.8 steps a second, airborne for 45 % of each. The vertical mean is 1 g. */
function getRunningAcceleration(timeSec) {
  const stepPhase = (timeSec * 2.8) % 1;
  const z = stepPhase < 0.55 ? 2.86 * Math.sin((Math.PI * stepPhase) / 0.55) : 0;
  return { x: 0, y: 0.3 * Math.sin(2 * Math.PI * stepPhase), z };
}

function addAcceleration(vector, targetAxis, accelerationG) {
  return createVector((axis) => vector[axis] + (axis === targetAxis ? accelerationG : 0));
}

function createShakeSample(axis, timeSec) {
  return createSample(LEVEL, addAcceleration(LEVEL, axis, 2.5 * Math.sin(8 * Math.PI * timeSec)));
}

function getStatusSet(readings) {
  return new Set(readings.map(({ status }) => status));
}

describe.each([30, 50])('at %d Hz', (sampleRateHz) => {
  let estimateTilt;
  let timestampSec;

  function getReadings(durationSec, getSample, rotation = 0) {
    return Array.from({ length: Math.round(durationSec * sampleRateHz) }, (_value, index) => {
      timestampSec += 1 / sampleRateHz;
      return estimateTilt({ timestampSec, ...getSample(index / sampleRateHz) }, rotation);
    });
  }

  function getReading(sample, rotation) {
    return getReadings(1 / sampleRateHz, () => sample, rotation)[0];
  }

  beforeEach(() => {
    estimateTilt = createTiltEstimator();
    timestampSec = 100;
    getReadings(2, () => createSample(LEVEL));
  });

  test('follows 90 % of a tilt within 200 ms', () => {
    const { tilt } = getReadings(0.2, () => createSample(FORWARD)).at(-1);

    expect(tilt.pitchDeg).toBeGreaterThan(18);
  });

  describe.each([
    ['a NaN gravity component', () => ({ up: { ...LEVEL, x: NaN } })],
    ['an infinite acceleration', () => ({ acceleration: { ...LEVEL, z: Infinity } })],
    ['a NaN timestamp', () => ({ timestampSec: NaN })],
    ['an infinite timestamp', () => ({ timestampSec: Infinity })],
    ['a repeated timestamp', () => ({ timestampSec })],
    ['an earlier timestamp', () => ({ timestampSec: timestampSec - 1 })],
  ])('a sample with %s', (_title, getInvalidFields) => {
    const createInvalidSample = () => ({ ...createSample(RAISED), ...getInvalidFields() });

    test('gives no reading', () => {
      expect(getReading(createInvalidSample())).toBeUndefined();
    });

    test('does not affect later readings', () => {
      getReading(createInvalidSample());

      const pitchesDeg = getReadings(1, () => createSample(FORWARD)).map(
        ({ tilt }) => tilt.pitchDeg,
      );

      expect(Math.min(...pitchesDeg)).toBeCloseTo(0);
      expect(pitchesDeg.at(-1)).toBeCloseTo(20);
    });
  });

  test('recovers from a timestamp in the future', () => {
    getReading({ ...createSample(LEVEL), timestampSec: 1e9 });

    const { tilt } = getReadings(1, () => createSample(FORWARD)).at(-1);

    expect(tilt.pitchDeg).toBeCloseTo(20);
  });

  test('reports a side change that coincides with a discarded sample', () => {
    getReading({ ...createSample(LEVEL), timestampSec: NaN }, 180);

    expect(getReading(createSample(LEVEL), 180)).toEqual({ status: 'sideUnknown' });
  });

  test.each(['x', 'y', 'z'])('a shake of ±2.5 g along %s is unstable after 0.6 s', (axis) => {
    const readings = getReadings(3, (timeSec) => createShakeSample(axis, timeSec));

    expect(getStatusSet(readings.slice(0.6 * sampleRateHz))).toEqual(new Set(['unstable']));
  });

  test('measures again within 1 s after a shake', () => {
    getReadings(3, (timeSec) => createShakeSample('x', timeSec));

    expect(getReadings(1, () => createSample(LEVEL)).at(-1).status).toBe('measured');
  });

  test.each([
    [
      'walking',
      (timeSec) => createSample(addAcceleration(LEVEL, 'y', 0.2 * Math.sin(4 * Math.PI * timeSec))),
    ],
    ['running', (timeSec) => createSample(LEVEL, getRunningAcceleration(timeSec))],
    ['running without a gyroscope', (timeSec) => createSample(getRunningAcceleration(timeSec))],
    [
      'a 4 g tap of 40 ms',
      (timeSec) => createSample(LEVEL, addAcceleration(LEVEL, 'z', timeSec < 0.04 ? -4 : 0)),
    ],
    ['an abrupt tilt of 60°', () => createSample(getUpVector(60))],
  ])('%s is not unstable', (_title, getSample) => {
    expect(getStatusSet(getReadings(10, getSample))).toEqual(new Set(['measured']));
  });

  test('a spike of one sample does not change the tilt', () => {
    getReadings(2, () => createSample(RAISED));

    const readings = getReadings(0.2, (timeSec) =>
      createSample(addAcceleration(RAISED, 'z', timeSec === 0 ? -2 : 0)),
    );

    expect(Math.min(...readings.map(({ tilt }) => tilt.pitchDeg))).toBeCloseTo(-30);
  });

  test('a phone that lies face down is unstable', () => {
    expect(getReadings(2, () => createSample(getUpVector(180))).at(-1).status).toBe('unstable');
  });
});

test('a sensor that only repeats its first sample gives no reading', () => {
  const estimateTilt = createTiltEstimator();
  const sample = { ...createSample(FORWARD), timestampSec: 100 };

  expect([estimateTilt(sample, 0), estimateTilt(sample, 0)]).toEqual([undefined, undefined]);
});
