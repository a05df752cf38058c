import { computeTilt } from './computeTilt';

test('does not depend on the magnitude of the vector', () => {
  const tilt = computeTilt({ x: -0.2, y: 0.4, z: 0.8 }, 0);

  expect(computeTilt({ x: -0.4, y: 0.8, z: 1.6 }, 0)).toEqual(tilt);
  expect(tilt).toEqual({ pitchDeg: expect.closeTo(-26.57, 1), rollDeg: expect.closeTo(12.6, 1) });
});

test.each([
  ['in free fall', { x: 0.02, y: -0.03, z: 0.01 }],
  ['on its short edge', { x: 1, y: 0.02, z: -0.01 }],
  ['face down', { x: 0, y: -0.02, z: -1 }],
  ['with a NaN component', { x: NaN, y: 0, z: 1 }],
])('returns no tilt for a device %s', (_title, up) => {
  expect(computeTilt(up, 0)).toBeUndefined();
});
