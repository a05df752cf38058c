import * as ScreenOrientation from 'expo-screen-orientation';
import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { createEmitter } from '@/lib/emitter';
import { toRadians } from '@/lib/math';

const { LANDSCAPE_LEFT, LANDSCAPE_RIGHT } = ScreenOrientation.Orientation;

// Directions as the operator sees them.
const RIGHT = [1, 0, 0];
const LEFT = [-1, 0, 0];
const FAR = [0, 1, 0];
const NEAR = [0, -1, 0];
const UP = [0, 0, 1];

/**
 * The directions of the sensor axes of a level device, and what the native modules report for it.
 * The y axis points to the top edge of the natural orientation.
 */
export const DEVICE_LAYOUTS = {
  phoneTopOnLeft: { xAxis: FAR, yAxis: LEFT, orientation: LANDSCAPE_RIGHT, rotation: 90 },
  phoneTopOnRight: { xAxis: NEAR, yAxis: RIGHT, orientation: LANDSCAPE_LEFT, rotation: -90 },
  ...(Platform.OS === 'android' && {
    landscapeTablet: { xAxis: RIGHT, yAxis: FAR, orientation: LANDSCAPE_RIGHT, rotation: 0 },
    invertedTablet: { xAxis: LEFT, yAxis: NEAR, orientation: LANDSCAPE_LEFT, rotation: 180 },
  }),
};

/** Lowers the far edge, then the right edge, and returns the vertical component of the axis. */
function getAxisHeight([right, far, up], { pitchDeg, rollDeg }) {
  const pitchRad = toRadians(pitchDeg);
  const rollRad = toRadians(rollDeg);
  const pitchedHeight = up * Math.cos(pitchRad) - far * Math.sin(pitchRad);
  return pitchedHeight * Math.cos(rollRad) - right * Math.sin(rollRad);
}

/** The test file must mock expo-screen-orientation and expo-sensors. */
export function installFakeHardware({ xAxis, yAxis, orientation, rotation }) {
  const samples = createEmitter();
  const sign = Platform.OS === 'ios' ? -1 : 1;
  let timestamp = 0;

  jest.clearAllMocks();
  jest.mocked(ScreenOrientation.getOrientationAsync).mockResolvedValue(orientation);
  jest
    .mocked(Accelerometer.addListener)
    .mockImplementation((listener) => ({ remove: samples.subscribe(listener) }));
  jest.mocked(DeviceMotion.addListener).mockImplementation((listener) => {
    queueMicrotask(() => listener({ orientation: rotation }));
    return { remove: jest.fn() };
  });

  return {
    emitSample(tilt, elapsedSec = 10) {
      timestamp += elapsedSec;
      const [x, y, z] = [xAxis, yAxis, UP].map((axis) => sign * getAxisHeight(axis, tilt));
      samples.emit({ x, y, z, timestamp });
    },
  };
}
