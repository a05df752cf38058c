import { computeVelocity } from './velocity';

test.each([
  [0, 0],
  [8, 0],
  [-8, 0],
  [9, 0.105],
  [15, 0.175],
  [30, 0.35],
  [80, 0.35],
  [-80, -0.35],
])('a pitch of %d° drives at %d m/s', (pitchDeg, expectedLinear) => {
  expect(computeVelocity({ pitchDeg, rollDeg: 0 }, 'normal').linear).toBeCloseTo(expectedLinear, 6);
});

test.each([
  [8, 0],
  [15, -0.25],
  [-15, 0.25],
  [60, -0.5],
])('a roll of %d° turns at %d rad/s', (rollDeg, expectedTurn) => {
  expect(computeVelocity({ pitchDeg: 0, rollDeg }, 'normal').turn).toBeCloseTo(expectedTurn, 6);
});
