import { findMovedJoints, formatJointAngle } from './poseSummary';
import { STAND_POSTURE } from './postures';

test('ranks moved joints by the fraction of their range', () => {
  const angles = { ...STAND_POSTURE, LWristYaw: 60, HipPitch: -25 };

  expect(findMovedJoints(STAND_POSTURE, angles)).toEqual(['HipPitch', 'LWristYaw']);
});

test.each([
  ['HeadPitch', 25.5, '25.5°'],
  ['HeadYaw', -0.01, '0°'],
  ['LHand', 60, '60%'],
] as const)('formats %s %d as %s', (jointName, angleDeg, expectedText) => {
  expect(formatJointAngle(jointName, angleDeg)).toBe(expectedText);
});
