import fc from 'fast-check';

import { clampJointAngles } from './jointLimits';
import { computeBodyTransforms } from './kinematics';
import { mirrorArm } from './mirrorArm';
import { ZERO_POSTURE } from './postures';
import { anglesArbitrary, PROPERTY_SEED } from '../../../test/fixtures/buttonArbitraries';

/** Off the forearm's axis, so that its position depends on WristYaw. */
const GRASP_POINT = [69.5, 0, -30.3] as const;

const sideArbitrary = fc.constantFrom('L', 'R');

test('changes only the other arm and hand', () => {
  const angles = { ...ZERO_POSTURE, HeadYaw: 30, RElbowRoll: 40, RHand: 80 };

  expect(mirrorArm(angles, 'R')).toEqual({ ...angles, LElbowRoll: -40, LHand: 80 });
});

test('puts the hands at mirrored positions for any arm pose', () => {
  fc.assert(
    fc.property(anglesArbitrary, sideArbitrary, (angles, side) => {
      const { arms } = computeBodyTransforms(mirrorArm({ ...angles, HipRoll: 0 }, side));
      const [x, y, z] = arms.L.wrist(GRASP_POINT);

      expect(arms.R.wrist(GRASP_POINT)).toEqual([x, -y, z].map((value) => expect.closeTo(value)));
    }),
    { seed: PROPERTY_SEED },
  );
});

test('stays within the joint limits for any arm pose', () => {
  fc.assert(
    fc.property(anglesArbitrary, sideArbitrary, (angles, side) => {
      const mirroredAngles = mirrorArm(angles, side);

      expect(clampJointAngles(mirroredAngles)).toEqual(mirroredAngles);
    }),
    { seed: PROPERTY_SEED },
  );
});
