import { isHandJoint, type JointLimit, type JointName } from '@/lib/joints/jointLimits';
import { clamp, toDegrees, toRadians } from '@/lib/math';

/** The peak velocity of a smooth interpolation is up to twice its mean velocity. */
const PEAK_VELOCITY_RATIO = 2;

interface JointHardware extends JointLimit {
  maxDegPerSec: number;
}

/** From the NAOqi 2.8 documentation, which gives no velocity for the hands (in percent). */
export const JOINT_HARDWARE: Record<JointName, JointHardware> = {
  HeadYaw: { minDeg: -119.5, maxDeg: 119.5, maxDegPerSec: 420 },
  HeadPitch: { minDeg: -40.5, maxDeg: 25.5, maxDegPerSec: 528 },
  LShoulderPitch: { minDeg: -119.5, maxDeg: 119.5, maxDegPerSec: 420 },
  LShoulderRoll: { minDeg: 0.5, maxDeg: 89.5, maxDegPerSec: 528 },
  LElbowYaw: { minDeg: -119.5, maxDeg: 119.5, maxDegPerSec: 420 },
  LElbowRoll: { minDeg: -89.5, maxDeg: -0.5, maxDegPerSec: 528 },
  LWristYaw: { minDeg: -104.5, maxDeg: 104.5, maxDegPerSec: 996 },
  LHand: { minDeg: 0, maxDeg: 100, maxDegPerSec: Infinity },
  RShoulderPitch: { minDeg: -119.5, maxDeg: 119.5, maxDegPerSec: 420 },
  RShoulderRoll: { minDeg: -89.5, maxDeg: -0.5, maxDegPerSec: 528 },
  RElbowYaw: { minDeg: -119.5, maxDeg: 119.5, maxDegPerSec: 420 },
  RElbowRoll: { minDeg: 0.5, maxDeg: 89.5, maxDegPerSec: 528 },
  RWristYaw: { minDeg: -104.5, maxDeg: 104.5, maxDegPerSec: 996 },
  RHand: { minDeg: 0, maxDeg: 100, maxDegPerSec: Infinity },
  HipRoll: { minDeg: -29.5, maxDeg: 29.5, maxDegPerSec: 130 },
  HipPitch: { minDeg: -59.5, maxDeg: 59.5, maxDegPerSec: 168 },
};

export function clampToHardwareRange(jointName: JointName, angleDeg: number): number {
  const { minDeg, maxDeg } = JOINT_HARDWARE[jointName];
  return clamp(angleDeg, minDeg, maxDeg);
}

/** Converts degrees to radians, or a hand's percentage to a ratio. */
export function toNaoqiAngle(jointName: JointName, angleDeg: number): number {
  return isHandJoint(jointName) ? angleDeg / 100 : toRadians(angleDeg);
}

export function fromNaoqiAngle(jointName: JointName, naoqiAngle: number): number {
  return isHandJoint(jointName) ? naoqiAngle * 100 : toDegrees(naoqiAngle);
}

/** Returns the shortest duration in which `jointName` may move by `changeDeg`. */
export function getMinDurationSec(jointName: JointName, changeDeg: number): number {
  return (PEAK_VELOCITY_RATIO * Math.abs(changeDeg)) / JOINT_HARDWARE[jointName].maxDegPerSec;
}
