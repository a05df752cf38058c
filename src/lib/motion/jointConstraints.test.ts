import { ZERO_POSTURE } from '@/lib/joints/postures';

import { limitJointTargets } from './jointConstraints';

test.each([
  [{ HeadPitch: 40 }, { HeadPitch: 25.5 }],
  [
    { HeadYaw: 30, HeadPitch: 25 },
    { HeadYaw: 30, HeadPitch: 25 },
  ],
  [
    { HeadYaw: -76.5, HeadPitch: 25 },
    { HeadYaw: -76.5, HeadPitch: expect.closeTo(17.2) },
  ],
  [
    { HeadYaw: 130, HeadPitch: -40 },
    { HeadYaw: 119.5, HeadPitch: -35 },
  ],
  [
    { LElbowYaw: -90, LElbowRoll: -89 },
    { LElbowYaw: -90, LElbowRoll: -78 },
  ],
  [
    { LElbowYaw: 50, LElbowRoll: -89 },
    { LElbowYaw: 50, LElbowRoll: -89 },
  ],
  [
    { RElbowYaw: 90, RElbowRoll: 89 },
    { RElbowYaw: 90, RElbowRoll: 78 },
  ],
  [
    { RElbowYaw: -119.5, RElbowRoll: 89 },
    { RElbowYaw: -119.5, RElbowRoll: 83 },
  ],
])('limits the targets %j', (targets, expectedTargets) => {
  expect(limitJointTargets(targets, ZERO_POSTURE)).toEqual(expectedTargets);
});

test('leaves a joint alone whose coupled joint does not move', () => {
  const otherAngles = { ...ZERO_POSTURE, HeadYaw: 100, HeadPitch: 25 };

  expect(limitJointTargets({ HipPitch: 5 }, otherAngles)).toEqual({ HipPitch: 5 });
});
