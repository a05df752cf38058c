import { createJointAngles, type JointAngles } from './jointLimits';

export const ZERO_POSTURE: JointAngles = createJointAngles(() => 0);

export const STAND_POSTURE: JointAngles = {
  HeadYaw: 0,
  HeadPitch: -12,
  LShoulderPitch: 90,
  LShoulderRoll: 7,
  LElbowYaw: -70,
  LElbowRoll: -30,
  LWristYaw: 0,
  LHand: 60,
  RShoulderPitch: 90,
  RShoulderRoll: -7,
  RElbowYaw: 70,
  RElbowRoll: 30,
  RWristYaw: 0,
  RHand: 60,
  HipRoll: 0,
  HipPitch: 0,
};
