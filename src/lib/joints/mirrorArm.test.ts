import fc from 'fast-check';

import { anglesArbitrary, PROPERTY_SEED } from '../../../test/fixtures/buttonArbitraries';
import { getOrigin } from './frames';
import { clampJointAngles } from './jointLimits';
import { computeBodyFrames } from './kinematics';
import { mirrorArm } from './mirrorArm';
import { ZERO_POSTURE } from './postures';

const sideArbitrary = fc.constantFrom('L', 'R');

test('changes only the other arm and hand', () => {
  const angles = { ...ZERO_POSTURE, HeadYaw: 30, RElbowRoll: 40, RHand: 80 };

  expect(mirrorArm(angles, 'R')).toEqual({ ...angles, LElbowRoll: -40, LHand: 80 });
});

test('puts the hands at mirrored positions for any arm pose', () => {
  fc.assert(
    fc.property(anglesArbitrary, sideArbitrary, (angles, side) => {
      const { arms } = computeBodyFrames(mirrorArm({ ...angles, HipRoll: 0 }, side));
      const [x, y, z] = getOrigin(arms.L.hand);

      expect(getOrigin(arms.R.hand)).toEqual([x, -y, z].map((value) => expect.closeTo(value)));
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
