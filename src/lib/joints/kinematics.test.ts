import { computeBodyTransforms } from './kinematics';
import { ZERO_POSTURE } from './postures';
import { getOrigin, type Transform } from './transforms';

const TOLERANCE_MM = 0.5;

function getDistanceMm(transform: Transform, expectedPoint: number[]) {
  return Math.hypot(
    ...getOrigin(transform).map((value, axis) => value - Number(expectedPoint[axis])),
  );
}

test.each([
  {
    title: 'all joints at zero',
    angles: {},
    head: [-38, 0, 989.9],
    elbow: [124.2, 164.7, 906.9],
    wrist: [272.4, 164.7, 930.4],
  },
  {
    title: 'the left arm at Stand',
    angles: { LShoulderPitch: 90, LShoulderRoll: 7, LElbowYaw: -70, LElbowRoll: -30 },
    head: [-38, 0, 989.9],
    elbow: [-56.9, 186.7, 728.8],
    wrist: [33.1, 175.5, 609.3],
  },
  {
    title: 'HipPitch -30',
    angles: { HipPitch: -30 },
    head: [161, 0, 956.9],
    elbow: [260, 164.7, 804],
    wrist: [400.1, 164.7, 750.2],
  },
  {
    title: 'HipRoll 20',
    angles: { HipRoll: 20 },
    head: [-38, 105.7, 971.3],
    elbow: [124.2, 232.1, 837],
    wrist: [272.4, 240.1, 859],
  },
])('locates the head, left elbow and left wrist for $title', ({ angles, head, elbow, wrist }) => {
  const transforms = computeBodyTransforms({ ...ZERO_POSTURE, ...angles });

  expect(getDistanceMm(transforms.head, head)).toBeLessThan(TOLERANCE_MM);
  expect(getDistanceMm(transforms.arms.L.elbow, elbow)).toBeLessThan(TOLERANCE_MM);
  expect(getDistanceMm(transforms.arms.L.wrist, wrist)).toBeLessThan(TOLERANCE_MM);
});
