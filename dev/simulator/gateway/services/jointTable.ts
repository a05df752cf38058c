import { clamp, roundToStep } from '@/lib/math';

import type { BodyJointName } from '../../robot/joints';

/** Removes the residue of the conversion from 32-bit radians. */
const ANGLE_STEP = 1e-4;

interface JointSpecification {
  min: number;
  max: number;
  maxVelocityPerSec: number;
}

/** In degrees, and percent for a hand. Independent of the app's tables, so that it can test them. */
export const JOINT_TABLE: Record<BodyJointName, JointSpecification> = {
  HeadYaw: { min: -119.5, max: 119.5, maxVelocityPerSec: 420 },
  HeadPitch: { min: -40.5, max: 25.5, maxVelocityPerSec: 528 },
  LShoulderPitch: { min: -119.5, max: 119.5, maxVelocityPerSec: 420 },
  RShoulderPitch: { min: -119.5, max: 119.5, maxVelocityPerSec: 420 },
  LShoulderRoll: { min: 0.5, max: 89.5, maxVelocityPerSec: 528 },
  RShoulderRoll: { min: -89.5, max: -0.5, maxVelocityPerSec: 528 },
  LElbowYaw: { min: -119.5, max: 119.5, maxVelocityPerSec: 420 },
  RElbowYaw: { min: -119.5, max: 119.5, maxVelocityPerSec: 420 },
  LElbowRoll: { min: -89.5, max: -0.5, maxVelocityPerSec: 528 },
  RElbowRoll: { min: 0.5, max: 89.5, maxVelocityPerSec: 528 },
  LWristYaw: { min: -104.5, max: 104.5, maxVelocityPerSec: 996 },
  RWristYaw: { min: -104.5, max: 104.5, maxVelocityPerSec: 996 },
  LHand: { min: 0, max: 100, maxVelocityPerSec: 1000 },
  RHand: { min: 0, max: 100, maxVelocityPerSec: 1000 },
  HipRoll: { min: -29.5, max: 29.5, maxVelocityPerSec: 130 },
  HipPitch: { min: -59.5, max: 59.5, maxVelocityPerSec: 168 },
  KneePitch: { min: -29.5, max: 29.5, maxVelocityPerSec: 168 },
};

/** NAOqi uses radians, and a ratio for a hand. */
function getUnitScale(jointName: BodyJointName): number {
  return jointName.endsWith('Hand') ? 100 : 180 / Math.PI;
}

/** Converts `wireAngle` to the table's unit and limits it to the joint's range. */
export function decodeTargetAngle(jointName: BodyJointName, wireAngle: number): number {
  const { min, max } = JOINT_TABLE[jointName];
  return clamp(roundToStep(wireAngle * getUnitScale(jointName), ANGLE_STEP), min, max);
}

export function encodeAngle(jointName: BodyJointName, angle: number): number {
  return angle / getUnitScale(jointName);
}
