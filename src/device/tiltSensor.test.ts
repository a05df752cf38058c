import { lockAsync, lockPlatformAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { computeVelocity, DEAD_ZONE_DEG } from '@/lib/drive/velocity';

import { createTiltSensor } from './tiltSensor';
import { DEVICE_LAYOUTS, installFakeHardware, setWindowSize } from '../../test/device/fakeHardware';

jest.mock('expo-screen-orientation');
jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
  DeviceMotion: { addListener: jest.fn(), setUpdateInterval: jest.fn(), Gravity: 9.80665 },
  Gyroscope: { isAvailableAsync: jest.fn() },
}));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedReaction: jest.fn(),
  useAnimatedSensor: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: (callback, ...values) => callback(...values),
}));

const LEVEL = { pitchDeg: 0, rollDeg: 0 };
const RAISED = { pitchDeg: -30, rollDeg: 0 };
const FORWARD = { pitchDeg: 20, rollDeg: 0 };

async function subscribeToSensor({
  layout = DEVICE_LAYOUTS.phoneTopOnLeft,
  hasGyroscope = true,
} = {}) {
  const sensor = createTiltSensor();
  const hardware = installFakeHardware(sensor, { layout, hasGyroscope });
  const readings = [];
  const unsubscribe = sensor.subscribeToTilt((reading) => readings.push(reading));
  // Lets the gyroscope query resolve.
  await Promise.resolve();
  return { ...hardware, sensor, readings, unsubscribe };
}

function matchApproximately(values) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 6)]),
  );
}

function getDistinctStatuses(readings) {
  return [...new Set(readings.map(({ status }) => status))];
}

beforeEach(() => {
  jest.clearAllMocks();
  setWindowSize(844, 390);
});

describe.each([true, false])('hasGyroscope=%s', (hasGyroscope) => {
  describe.each(Object.entries(DEVICE_LAYOUTS))('%s', (_layoutName, layout) => {
    async function measureTilt(physicalTilt) {
      const { emitSamples, readings } = await subscribeToSensor({ layout, hasGyroscope });
      emitSamples(physicalTilt);
      return readings.at(-1).tilt;
    }

    test.each([
      ['far edge down drives forward', { pitchDeg: 15, rollDeg: 0 }, { linear: 0.175, turn: 0 }],
      ['far edge up drives backward', { pitchDeg: -15, rollDeg: 0 }, { linear: -0.175, turn: 0 }],
      ['right edge down turns right', { pitchDeg: 0, rollDeg: 15 }, { linear: 0, turn: -0.25 }],
      ['left edge down turns left', { pitchDeg: 0, rollDeg: -15 }, { linear: 0, turn: 0.25 }],
    ])('%s', async (_title, physicalTilt, expectedVelocity) => {
      const tilt = await measureTilt(physicalTilt);

      expect(computeVelocity(tilt, 'normal')).toEqual(matchApproximately(expectedVelocity));
    });

    test.each([20, -30, -89, -91, -120])(
      'measures both angles at a pitch of %d°',
      async (pitchDeg) => {
        const physicalTilt = { pitchDeg, rollDeg: 12 };

        expect(await measureTilt(physicalTilt)).toEqual(matchApproximately(physicalTilt));
      },
    );
  });

  test('reports a fall within 0.3 s', async () => {
    const { emitSamples, readings } = await subscribeToSensor({ hasGyroscope });
    emitSamples(FORWARD);

    emitSamples(FORWARD, 0.3, () => [0, 0, -1]);

    expect(readings.at(-1)).toEqual({ status: 'unstable' });
  });

  test('removes its native listeners when unsubscribed', async () => {
    const { emitSamples, getListenerCount, unsubscribe } = await subscribeToSensor({
      hasGyroscope,
    });
    emitSamples(LEVEL);

    unsubscribe();

    expect(getListenerCount()).toBe(0);
  });
});

test.each([LEVEL, RAISED])(
  'walking at %j stays in the dead zone with a gyroscope',
  async (neutralTilt) => {
    const { emitSamples, readings } = await subscribeToSensor();

    emitSamples(neutralTilt, 10, (timeSec) => Array(3).fill(0.2 * Math.cos(4 * Math.PI * timeSec)));

    const deviationsDeg = readings.flatMap(({ tilt }) => [
      Math.abs(tilt.pitchDeg - neutralTilt.pitchDeg),
      Math.abs(tilt.rollDeg),
    ]);
    expect(readings.length).toBeGreaterThan(100);
    expect(Math.max(...deviationsDeg)).toBeLessThan(DEAD_ZONE_DEG);
  },
);

test('reports a portrait window', async () => {
  const { emitSamples, readings } = await subscribeToSensor();
  setWindowSize(507, 834);

  emitSamples(FORWARD);

  expect(getDistinctStatuses(readings)).toEqual(['portrait']);
});

test('reports an unknown side before it measures on the other side', async () => {
  const { emitSamples, readings, setLayout } = await subscribeToSensor();
  emitSamples(FORWARD);
  readings.length = 0;

  setLayout(DEVICE_LAYOUTS.phoneTopOnRight);
  emitSamples(FORWARD);

  expect(getDistinctStatuses(readings)).toEqual(['sideUnknown', 'measured']);
});

test('measures every sample while the lock takes effect', async () => {
  const { sensor, emitSamples, readings } = await subscribeToSensor();
  emitSamples(FORWARD);
  readings.length = 0;

  const lockRequest = sensor.lockOrientation();
  emitSamples(FORWARD, 0.1);
  await lockRequest;
  emitSamples(FORWARD, 0.1);

  expect(readings).toEqual(
    Array(10).fill({ status: 'measured', tilt: matchApproximately(FORWARD) }),
  );
});

test.each([
  ['phoneTopOnLeft', OrientationLock.LANDSCAPE_RIGHT],
  ['phoneTopOnRight', OrientationLock.LANDSCAPE_LEFT],
])('keeps the side of %s when locked with the far edge down', async (layoutName, iosLock) => {
  const { sensor, emitSamples } = await subscribeToSensor({ layout: DEVICE_LAYOUTS[layoutName] });
  const [lockFunction, expectedLock] = Platform.select({
    ios: [lockAsync, iosLock],
    android: [lockPlatformAsync, { screenOrientationConstantAndroid: 14 }],
  });
  emitSamples(FORWARD);

  await sensor.lockOrientation();

  expect(lockFunction.mock.calls).toEqual([[expectedLock]]);
});

test('allows both landscape sides after an unlock, also while the lock is pending', async () => {
  const { sensor } = await subscribeToSensor();

  await Promise.all([sensor.lockOrientation(), sensor.unlockOrientation()]);

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
});

if (Platform.OS === 'ios') {
  describe('in a landscape window whose scene has no landscape side', () => {
    const layout = { ...DEVICE_LAYOUTS.phoneTopOnLeft, rotationDeg: 0 };

    test('reports an unknown side', async () => {
      const { emitSamples, readings } = await subscribeToSensor({ layout });

      emitSamples(RAISED);

      expect(getDistinctStatuses(readings)).toEqual(['sideUnknown']);
    });

    test('a lock does not rotate the screen', async () => {
      const { sensor } = await subscribeToSensor({ layout });

      await sensor.lockOrientation();

      expect(lockAsync).not.toHaveBeenCalled();
    });
  });
}
