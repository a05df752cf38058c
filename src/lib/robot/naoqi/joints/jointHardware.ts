import {
  isHandJoint,
  JOINT_NAMES,
  type JointAngles,
  type JointName,
} from '@/lib/joints/jointLimits';
import { clamp, toDegrees, toRadians } from '@/lib/math';

/** At this ratio of KneePitch to HipPitch, a lean puts no load on the hip. */
const KNEE_BALANCE_RATIO = -0.5;

export type NaoqiJointName = JointName | 'KneePitch';

export const NAOQI_JOINT_NAMES: NaoqiJointName[] = [...JOINT_NAMES, 'KneePitch'];

/** In NAOqi's units: radians, and a ratio for a hand. */
export type JointTargets = Map<NaoqiJointName, number>;

/** In degrees, and percent for a hand, whose velocity is an estimate. */
const JOINT_HARDWARE: Record<NaoqiJointName, { min: number; max: number; maxVelocity: number }> = {
  HeadYaw: { min: -119.5, max: 119.5, maxVelocity: 420 },
  HeadPitch: { min: -40.5, max: 25.5, maxVelocity: 528 },
  LShoulderPitch: { min: -119.5, max: 119.5, maxVelocity: 420 },
  LShoulderRoll: { min: 0.5, max: 89.5, maxVelocity: 528 },
  LElbowYaw: { min: -119.5, max: 119.5, maxVelocity: 420 },
  LElbowRoll: { min: -89.5, max: -0.5, maxVelocity: 528 },
  LWristYaw: { min: -104.5, max: 104.5, maxVelocity: 996 },
  LHand: { min: 0, max: 100, maxVelocity: 1000 },
  RShoulderPitch: { min: -119.5, max: 119.5, maxVelocity: 420 },
  RShoulderRoll: { min: -89.5, max: -0.5, maxVelocity: 528 },
  RElbowYaw: { min: -119.5, max: 119.5, maxVelocity: 420 },
  RElbowRoll: { min: 0.5, max: 89.5, maxVelocity: 528 },
  RWristYaw: { min: -104.5, max: 104.5, maxVelocity: 996 },
  RHand: { min: 0, max: 100, maxVelocity: 1000 },
  HipRoll: { min: -29.5, max: 29.5, maxVelocity: 130 },
  HipPitch: { min: -59.5, max: 59.5, maxVelocity: 168 },
  KneePitch: { min: -29.5, max: 29.5, maxVelocity: 168 },
};

/** Limits `angles` to the hardware's ranges, and adds the knee angle that balances HipPitch. */
export function createJointTargets(angles: Partial<JointAngles>): JointTargets {
  const KneePitch =
    angles.HipPitch === undefined ? undefined : angles.HipPitch * KNEE_BALANCE_RATIO;
  const positions = { ...angles, KneePitch };
  const targets: JointTargets = new Map();
  for (const jointName of NAOQI_JOINT_NAMES) {
    const position = positions[jointName];
    if (position === undefined) continue;
    const { min, max } = JOINT_HARDWARE[jointName];
    targets.set(jointName, convertToNaoqiUnit(jointName, clamp(position, min, max)));
  }
  return targets;
}

function convertToNaoqiUnit(jointName: NaoqiJointName, position: number): number {
  return jointName !== 'KneePitch' && isHandJoint(jointName) ? position / 100 : toRadians(position);
}

export function convertFromNaoqiUnit(jointName: JointName, naoqiPosition: number): number {
  return isHandJoint(jointName) ? naoqiPosition * 100 : toDegrees(naoqiPosition);
}

/** Returns the fraction of their maximum at which none of `jointNames` exceeds the velocity. */
export function getVelocityRatio(jointNames: NaoqiJointName[], velocityDegPerSec: number): number {
  const maxVelocities = jointNames.map((jointName) => JOINT_HARDWARE[jointName].maxVelocity);
  return Math.min(1, velocityDegPerSec / Math.max(...maxVelocities));
}
