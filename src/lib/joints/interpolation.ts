import { clamp } from '@/lib/math';

import { createJointAngles, type JointAngles } from './jointLimits';
import { STAND_POSTURE } from './postures';

export interface Motion {
  delaySec: number;
  poses: readonly { durationSec: number; angles: JointAngles }[];
}

export interface MotionSample {
  angles: JointAngles;
  /** 1-based position of the pose being approached; 0 during the delay. */
  poseNumber: number;
}

/** Eases in and out (smoothstep), because the robot is at rest at each pose. */
function interpolateAngles(start: JointAngles, end: JointAngles, timeRatio: number): JointAngles {
  const weight = timeRatio * timeRatio * (3 - 2 * timeRatio);
  return createJointAngles(
    (jointName) => start[jointName] * (1 - weight) + end[jointName] * weight,
  );
}

export function getMotionDurationSec({ delaySec, poses }: Motion): number {
  return poses.reduce((totalSec, pose) => totalSec + pose.durationSec, delaySec);
}

/** Returns the state at `elapsedSec` of a robot that starts `motion` from the Stand posture. */
export function sampleMotion({ delaySec, poses }: Motion, elapsedSec: number): MotionSample {
  let sample: MotionSample = { angles: STAND_POSTURE, poseNumber: 0 };
  let startSec = delaySec;
  for (const [index, pose] of poses.entries()) {
    if (elapsedSec < startSec) {
      break;
    }
    const timeRatio = clamp((elapsedSec - startSec) / pose.durationSec, 0, 1);
    const angles = interpolateAngles(sample.angles, pose.angles, timeRatio);
    sample = { angles, poseNumber: index + 1 };
    startSec += pose.durationSec;
  }
  return sample;
}
