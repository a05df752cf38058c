import type { JointAngles } from './jointLimits';
import type { ArmSide } from './kinematics';

const SAME_SIGN_JOINTS = ['ShoulderPitch', 'Hand'] as const;
const OPPOSITE_SIGN_JOINTS = ['ShoulderRoll', 'ElbowYaw', 'ElbowRoll', 'WristYaw'] as const;

/** Returns `angles` with the other arm and hand as the mirror image of `sourceSide`. */
export function mirrorArm(angles: JointAngles, sourceSide: ArmSide): JointAngles {
  const targetSide = sourceSide === 'L' ? 'R' : 'L';
  const mirroredAngles = { ...angles };
  for (const joint of SAME_SIGN_JOINTS) {
    mirroredAngles[`${targetSide}${joint}`] = angles[`${sourceSide}${joint}`];
  }
  for (const joint of OPPOSITE_SIGN_JOINTS) {
    // Unary minus would turn 0 into -0.
    mirroredAngles[`${targetSide}${joint}`] = 0 - angles[`${sourceSide}${joint}`];
  }
  return mirroredAngles;
}
