import { findBasePosture, findMovedJoints, formatJointPosition } from './poseSummary';
import { STAND_POSTURE, ZERO_POSTURE } from './postures';

test('ranks moved joints by the fraction of their range', () => {
  const angles = { ...STAND_POSTURE, LWristYaw: 60, HipPitch: -25 };

  expect(findMovedJoints(STAND_POSTURE, angles)).toEqual(['HipPitch', 'LWristYaw']);
});

test.each([
  ['HeadPitch', 25.5, '25.5°'],
  ['HeadYaw', -0.01, '0°'],
  ['LHand', 60, '60%'],
] as const)('formats %s %d as %s', (jointName, position, expectedText) => {
  expect(formatJointPosition(jointName, position)).toBe(expectedText);
});

test('a difference of less than a degree between two readings is no move', () => {
  expect(findMovedJoints(STAND_POSTURE, { ...STAND_POSTURE, HipPitch: 0.4 })).toEqual([]);
});

test.each([
  ['the initial sliders', ZERO_POSTURE],
  ['Stand', STAND_POSTURE],
])('a first pose that was built from %s moves only the joints that were set', (_, posture) => {
  const angles = { ...posture, HeadYaw: 30 };

  expect(findMovedJoints(findBasePosture(angles), angles)).toEqual(['HeadYaw']);
});
