import { renderHook } from '@testing-library/react-native';
import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';
import { useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';

import { createEmitter } from '@/lib/emitter';
import { toRadians } from '@/lib/math';
import { createVector } from '@/lib/tilt/deviceVector';

const SAMPLE_INTERVAL_SEC = 0.02;

// Directions as the operator sees them.
const RIGHT = [1, 0, 0];
const LEFT = [-1, 0, 0];
const FAR = [0, 1, 0];
const NEAR = [0, -1, 0];
const UP = [0, 0, 1];

/**
 * The directions of the sensor axes of a level device, and its display rotation. The y axis points
 * to the top edge of the natural orientation.
 */
export const DEVICE_LAYOUTS = {
  phoneTopOnLeft: { x: FAR, y: LEFT, z: UP, rotationDeg: 90 },
  phoneTopOnRight: { x: NEAR, y: RIGHT, z: UP, rotationDeg: 270 },
  ...(Platform.OS === 'android' && {
    landscapeTablet: { x: RIGHT, y: FAR, z: UP, rotationDeg: 0 },
    invertedTablet: { x: LEFT, y: NEAR, z: UP, rotationDeg: 180 },
  }),
};

/** Lowers the far edge, then the right edge. */
function rotateAxis([right, far, up], { pitchDeg, rollDeg }) {
  const pitchRad = toRadians(pitchDeg);
  const rollRad = toRadians(rollDeg);
  const pitchedUp = up * Math.cos(pitchRad) - far * Math.sin(pitchRad);
  return [
    right * Math.cos(rollRad) + pitchedUp * Math.sin(rollRad),
    far * Math.cos(pitchRad) + up * Math.sin(pitchRad),
    pitchedUp * Math.cos(rollRad) - right * Math.sin(rollRad),
  ];
}

function toDeviceVector(operatorVector, layout, tilt) {
  return createVector((axis) =>
    rotateAxis(layout[axis], tilt).reduce(
      (sum, component, index) => sum + component * operatorVector[index],
      0,
    ),
  );
}

/** One axis of each field in g, as DeviceMotionModule.swift computes it from Core Motion. */
function getIosFields(up, linear) {
  const gravity = -up;
  const userAcceleration = -linear;
  return {
    accelerometer: userAcceleration + gravity,
    acceleration: userAcceleration,
    accelerationIncludingGravity: userAcceleration + gravity,
  };
}

/** One axis of each field in g, as DeviceMotionModule.kt computes it from Android's sensors. */
function getAndroidFields(up, linear) {
  const gravity = up;
  const accelerometer = linear + gravity;
  return {
    accelerometer,
    acceleration: linear,
    accelerationIncludingGravity: accelerometer - 2 * gravity,
  };
}

export function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

/** The test file must mock expo-sensors, Reanimated's two hooks and `scheduleOnRN`. */
export function installFakeHardware(sensor, { layout: initialLayout, hasGyroscope }) {
  const getFields = Platform.select({ ios: getIosFields, android: getAndroidFields });
  const subscriptions = new Set();
  let layout = initialLayout;
  let timestamp = 1000;

  function createSensorEvents(sensorModule) {
    const events = createEmitter();
    jest.mocked(sensorModule.addListener).mockImplementation((listener) => {
      const unsubscribe = events.subscribe(listener);
      subscriptions.add(listener);
      return { remove: () => subscriptions.delete(listener) && unsubscribe() };
    });
    return events;
  }

  function setLayout(nextLayout) {
    layout = nextLayout;
    if (sensor.RotationObserver) renderHook(sensor.RotationObserver);
  }

  function emitSample(tilt, operatorAcceleration) {
    timestamp += SAMPLE_INTERVAL_SEC;
    const up = toDeviceVector(UP, layout, tilt);
    const linear = toDeviceVector(operatorAcceleration, layout, tilt);
    const getMeasurement = (fieldName, scale) => ({
      ...createVector((axis) => scale * getFields(up[axis], linear[axis])[fieldName]),
      timestamp,
    });

    const fusedFields = hasGyroscope && {
      acceleration: getMeasurement('acceleration', DeviceMotion.Gravity),
      accelerationIncludingGravity: getMeasurement(
        'accelerationIncludingGravity',
        DeviceMotion.Gravity,
      ),
    };
    if (Platform.OS === 'android') {
      const orientation = layout.rotationDeg === 270 ? -90 : layout.rotationDeg;
      motionEvents.emit({ ...fusedFields, orientation });
    } else if (fusedFields) {
      // This is the device's orientation, not the screen's. It is 0 for a flat phone.
      motionEvents.emit({ ...fusedFields, orientation: 0 });
    }
    accelerometerEvents.emit(getMeasurement('accelerometer', 1));
  }

  const accelerometerEvents = createSensorEvents(Accelerometer);
  const motionEvents = createSensorEvents(DeviceMotion);
  jest.mocked(Gyroscope.isAvailableAsync).mockResolvedValue(hasGyroscope);
  jest.mocked(useAnimatedSensor).mockReturnValue({
    sensor: { get: () => ({ interfaceOrientation: layout.rotationDeg }) },
  });
  jest
    .mocked(useAnimatedReaction)
    .mockImplementation((getValue, onChange) => onChange(getValue(), null));
  setLayout(initialLayout);

  return {
    setLayout,
    getListenerCount: () => subscriptions.size,
    /** `getAcceleration` maps a time in seconds to the right, far and up components in g. */
    emitSamples(tilt, durationSec = 2, getAcceleration = () => [0, 0, 0]) {
      for (let index = 0; index < Math.round(durationSec / SAMPLE_INTERVAL_SEC); index += 1) {
        emitSample(tilt, getAcceleration(index * SAMPLE_INTERVAL_SEC));
      }
    },
  };
}
