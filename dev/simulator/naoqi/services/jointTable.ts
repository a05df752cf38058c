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

type LimitCurve = [inputDeg: number, limitDeg: number][];

/** By the magnitude of HeadYaw. */
const MIN_HEAD_PITCH: LimitCurve = [
  [33.33, -40.5],
  [61.6, -35.2],
  [91.4, -35.1],
  [119.5, -35],
];
const MAX_HEAD_PITCH: LimitCurve = [
  [33.33, 25.5],
  [61.6, 20.9],
  [91.4, 13.5],
];
/** By LElbowYaw. The right arm is mirrored. */
const MIN_LEFT_ELBOW_ROLL: LimitCurve = [
  [-60, -78],
  [0, -89.5],
  [99.5, -89.5],
  [119.5, -83],
];

function getLimitDeg(curve: LimitCurve, inputDeg: number): number {
  const [startInput, startLimit] = curve.findLast(([input]) => input <= inputDeg) ?? curve[0]!;
  const [endInput, endLimit] = curve.find(([input]) => input >= inputDeg) ?? curve.at(-1)!;
  if (startInput === endInput) return startLimit;
  return startLimit + ((endLimit - startLimit) * (inputDeg - startInput)) / (endInput - startInput);
}

/** Returns the angle at which `jointName` stops short of the robot's casing. */
export function getCollisionFreeAngle(
  jointName: BodyJointName,
  getTarget: (jointName: BodyJointName) => number,
): number {
  const target = getTarget(jointName);
  switch (jointName) {
    case 'HeadPitch': {
      const yawDeg = Math.abs(getTarget('HeadYaw'));
      return clamp(
        target,
        getLimitDeg(MIN_HEAD_PITCH, yawDeg),
        getLimitDeg(MAX_HEAD_PITCH, yawDeg),
      );
    }
    case 'LElbowRoll':
      return Math.max(target, getLimitDeg(MIN_LEFT_ELBOW_ROLL, getTarget('LElbowYaw')));
    case 'RElbowRoll':
      return Math.min(target, -getLimitDeg(MIN_LEFT_ELBOW_ROLL, -getTarget('RElbowYaw')));
    default:
      return target;
  }
}
