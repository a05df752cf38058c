import { getViewAngles } from './viewAngles';

test.each([
  ['the centre', { x: 0.5, y: 0.5 }, 0, 0],
  ['the top left corner', { x: 0, y: 0 }, 28.15, -21.85],
  ['halfway to the right edge', { x: 0.75, y: 0.5 }, -14.98, 0],
  ['a point past the bottom right corner', { x: 1.2, y: 1.1 }, -28.15, 21.85],
])('turns to %s', (_description, point, yawDeg, pitchDeg) => {
  expect(getViewAngles(point)).toEqual({
    yawDeg: expect.closeTo(yawDeg),
    pitchDeg: expect.closeTo(pitchDeg),
  });
});
