import { getMotionDurationSec, sampleMotion } from './interpolation';
import { STAND_POSTURE } from './postures';

const MOTION = {
  delaySec: 1.5,
  poses: [
    { durationSec: 1, angles: { ...STAND_POSTURE, HeadYaw: 40 } },
    { durationSec: 2, angles: { ...STAND_POSTURE, HeadYaw: -20 } },
  ],
};

test.each([
  { elapsedSec: 1.4, poseNumber: 0, headYawDeg: 0 },
  { elapsedSec: 2, poseNumber: 1, headYawDeg: 20 },
  { elapsedSec: 2.5, poseNumber: 2, headYawDeg: 40 },
  { elapsedSec: 3.5, poseNumber: 2, headYawDeg: 10 },
  { elapsedSec: 9, poseNumber: 2, headYawDeg: -20 },
])('has HeadYaw $headYawDeg after $elapsedSec s', ({ elapsedSec, poseNumber, headYawDeg }) => {
  expect(sampleMotion(MOTION, elapsedSec)).toEqual({
    poseNumber,
    angles: { ...STAND_POSTURE, HeadYaw: headYawDeg },
  });
});

test('includes the delay in the duration', () => {
  expect(getMotionDurationSec(MOTION)).toBe(4.5);
});
