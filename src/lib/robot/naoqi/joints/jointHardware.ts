import {
  isHandJoint,
  JOINT_NAMES,
  MAX_JOINT_VELOCITIES,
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

/** In degrees, and percent for a hand. */
const HARDWARE_RANGES: Record<NaoqiJointName, { min: number; max: number }> = {
  HeadYaw: { min: -119.5, max: 119.5 },
  HeadPitch: { min: -40.5, max: 25.5 },
  LShoulderPitch: { min: -119.5, max: 119.5 },
  LShoulderRoll: { min: 0.5, max: 89.5 },
  LElbowYaw: { min: -119.5, max: 119.5 },
  LElbowRoll: { min: -89.5, max: -0.5 },
  LWristYaw: { min: -104.5, max: 104.5 },
  LHand: { min: 0, max: 100 },
  RShoulderPitch: { min: -119.5, max: 119.5 },
  RShoulderRoll: { min: -89.5, max: -0.5 },
  RElbowYaw: { min: -119.5, max: 119.5 },
  RElbowRoll: { min: 0.5, max: 89.5 },
  RWristYaw: { min: -104.5, max: 104.5 },
  RHand: { min: 0, max: 100 },
  HipRoll: { min: -29.5, max: 29.5 },
  HipPitch: { min: -59.5, max: 59.5 },
  KneePitch: { min: -29.5, max: 29.5 },
};

/** A hand's velocity, in percent a second, is an estimate. */
const HARDWARE_VELOCITIES: Record<NaoqiJointName, number> = {
  ...MAX_JOINT_VELOCITIES,
  LHand: 1000,
  RHand: 1000,
  KneePitch: 168,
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
    const { min, max } = HARDWARE_RANGES[jointName];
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
  const maxVelocities = jointNames.map((jointName) => HARDWARE_VELOCITIES[jointName]);
  return Math.min(1, velocityDegPerSec / Math.max(...maxVelocities));
}
