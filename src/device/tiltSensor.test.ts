import {
  lockAsync,
  lockPlatformAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { computeVelocity } from '@/lib/drive/velocity';

import { createTiltSensor } from './tiltSensor';
import { DEVICE_LAYOUTS, installFakeHardware } from '../../test/device/fakeHardware';

jest.mock('expo-screen-orientation');
jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
  DeviceMotion: { addListener: jest.fn() },
}));

const LEVEL = { pitchDeg: 0, rollDeg: 0 };
const FORWARD = { pitchDeg: 20, rollDeg: 0 };

function subscribeToSensor(layout = DEVICE_LAYOUTS.phoneTopOnLeft) {
  const { emitSample } = installFakeHardware(layout);
  const sensor = createTiltSensor();
  const tilts = [];
  const unsubscribe = sensor.subscribeToTilt((tilt) => tilts.push(tilt));
  return { sensor, emitSample, tilts, unsubscribe };
}

async function measureTilt(layout, physicalTilt) {
  const { sensor, emitSample, tilts } = subscribeToSensor(layout);
  await sensor.lockOrientation();
  emitSample(physicalTilt);
  return tilts.at(-1);
}

function matchApproximately(values) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 6)]),
  );
}

describe.each(Object.entries(DEVICE_LAYOUTS))('%s', (_layoutName, layout) => {
  test.each([
    ['far edge down drives forward', { pitchDeg: 15, rollDeg: 0 }, { linear: 0.175, turn: 0 }],
    ['far edge up drives backward', { pitchDeg: -15, rollDeg: 0 }, { linear: -0.175, turn: 0 }],
    ['right edge down turns right', { pitchDeg: 0, rollDeg: 15 }, { linear: 0, turn: -0.25 }],
    ['left edge down turns left', { pitchDeg: 0, rollDeg: -15 }, { linear: 0, turn: 0.25 }],
  ])('%s', async (_title, physicalTilt, expectedVelocity) => {
    const tilt = await measureTilt(layout, physicalTilt);

    expect(computeVelocity(tilt, 'normal')).toEqual(matchApproximately(expectedVelocity));
  });

  test.each([20, -30, -70, -89, -90, -91, -120])(
    'measures both angles at a pitch of %d°',
    async (pitchDeg) => {
      const physicalTilt = { pitchDeg, rollDeg: 12 };

      expect(await measureTilt(layout, physicalTilt)).toEqual(matchApproximately(physicalTilt));
    },
  );

  test('finds the side when the screen orientation is unknown', async () => {
    const heldTilt = { pitchDeg: -35, rollDeg: 10 };
    const { sensor, emitSample, tilts } = subscribeToSensor({
      ...layout,
      orientation: Orientation.UNKNOWN,
    });

    const interval = setInterval(() => emitSample(heldTilt), 1);
    await sensor.lockOrientation();
    clearInterval(interval);
    emitSample(heldTilt);

    expect(tilts[0]).toEqual(matchApproximately(heldTilt));
  });
});

test('emits nothing before the orientation is locked', () => {
  const { emitSample, tilts } = subscribeToSensor();

  emitSample(FORWARD);

  expect(tilts).toEqual([]);
});

test('emits the latest sample when the lock takes effect', async () => {
  const { sensor, emitSample, tilts } = subscribeToSensor();
  emitSample(FORWARD);

  await sensor.lockOrientation();

  expect(tilts).toEqual([matchApproximately(FORWARD)]);
});

test('locks the screen to its current side', async () => {
  const { sensor } = subscribeToSensor(DEVICE_LAYOUTS.phoneTopOnRight);
  const [lockFunction, expectedLock] = Platform.select({
    ios: [lockAsync, OrientationLock.LANDSCAPE_LEFT],
    android: [lockPlatformAsync, { screenOrientationConstantAndroid: 14 }],
  });

  await sensor.lockOrientation();

  expect(lockFunction).toHaveBeenLastCalledWith(expectedLock);
});

test('allows both landscape sides after an unlock', async () => {
  const { sensor } = subscribeToSensor();
  await sensor.lockOrientation();

  await sensor.unlockOrientation();

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
});

test('stays unlocked when the unlock precedes the completion of the lock', async () => {
  const { sensor, emitSample, tilts } = subscribeToSensor();

  await Promise.all([sensor.lockOrientation(), sensor.unlockOrientation()]);
  emitSample(FORWARD);

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
  expect(tilts).toEqual([]);
});

test('keeps a 20 ms jolt of 30° inside the dead zone', async () => {
  const { sensor, emitSample, tilts } = subscribeToSensor();
  await sensor.lockOrientation();
  emitSample(LEVEL);

  emitSample({ pitchDeg: 30, rollDeg: 0 }, 0.02);

  expect(tilts.at(-1).pitchDeg).toBeGreaterThan(0);
  expect(computeVelocity(tilts.at(-1), 'normal').linear).toBe(0);
});

test('emits nothing after unsubscribing', async () => {
  const { sensor, emitSample, tilts, unsubscribe } = subscribeToSensor();
  emitSample(LEVEL);

  unsubscribe();
  await sensor.lockOrientation();
  emitSample(FORWARD);

  expect(tilts).toEqual([]);
});
