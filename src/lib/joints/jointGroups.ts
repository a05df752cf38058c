import type { JointName } from './jointLimits';

/** The right arm precedes the left, as they appear in the front view. */
export const JOINT_GROUP_NAMES = ['head', 'rightArm', 'leftArm', 'hands', 'hips'] as const;

export type JointGroupName = (typeof JOINT_GROUP_NAMES)[number];

export const JOINT_GROUPS: Record<JointGroupName, readonly JointName[]> = {
  head: ['HeadYaw', 'HeadPitch'],
  rightArm: ['RShoulderPitch', 'RShoulderRoll', 'RElbowYaw', 'RElbowRoll', 'RWristYaw'],
  leftArm: ['LShoulderPitch', 'LShoulderRoll', 'LElbowYaw', 'LElbowRoll', 'LWristYaw'],
  hands: ['RHand', 'LHand'],
  hips: ['HipRoll', 'HipPitch'],
};

export const ARM_GROUPS = { L: 'leftArm', R: 'rightArm' } as const;
