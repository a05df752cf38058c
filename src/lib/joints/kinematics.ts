import type { JointAngles } from './jointLimits';
import {
  IDENTITY_TRANSFORM,
  appendRotation,
  appendTranslation,
  type Transform,
  type Vector3,
} from './transforms';

/** The prefix of an arm's joint names. */
export type ArmSide = 'L' | 'R';

export interface ArmTransforms {
  shoulder: Transform;
  elbow: Transform;
  wrist: Transform;
}

export interface BodyTransforms {
  hip: Transform;
  torso: Transform;
  head: Transform;
  arms: Record<ArmSide, ArmTransforms>;
}

type Rotation = [axis: 'x' | 'y' | 'z', angleDeg: number];

/** The sign of Y on each side of the body. */
export const SIDE_SIGNS: Record<ArmSide, number> = { L: 1, R: -1 };

const ELBOW_MOUNT_PITCH_DEG = -9;

function createLinkTransform(
  parent: Transform,
  offsetMm: Vector3,
  ...rotations: Rotation[]
): Transform {
  return rotations.reduce(
    (transform, [axis, angleDeg]) => appendRotation(transform, axis, angleDeg),
    appendTranslation(parent, offsetMm),
  );
}

function computeArmTransforms(torso: Transform, side: ArmSide, angles: JointAngles): ArmTransforms {
  const sign = SIDE_SIGNS[side];
  const shoulder = createLinkTransform(
    torso,
    [-57, sign * 149.74, 86.82],
    ['y', angles[`${side}ShoulderPitch`]],
    ['z', angles[`${side}ShoulderRoll`]],
  );
  const elbow = createLinkTransform(
    shoulder,
    [181.2, sign * 15, 0.13],
    ['y', ELBOW_MOUNT_PITCH_DEG],
    ['x', angles[`${side}ElbowYaw`]],
    ['z', angles[`${side}ElbowRoll`]],
  );
  const wrist = createLinkTransform(elbow, [150, 0, 0], ['x', angles[`${side}WristYaw`]]);
  return { shoulder, elbow, wrist };
}

/** Forward kinematics with the link offsets of Pepper's URDF (ros-naoqi/pepper_robot). */
export function computeBodyTransforms(angles: JointAngles): BodyTransforms {
  const hip = createLinkTransform(IDENTITY_TRANSFORM, [0, 0, 602], ['y', -angles.HipPitch]);
  const waist = createLinkTransform(hip, [0, 0, 79], ['x', -angles.HipRoll]);
  const torso = createLinkTransform(waist, [0, 0, 139]);
  const head = createLinkTransform(
    torso,
    [-38, 0, 169.9],
    ['z', angles.HeadYaw],
    ['y', angles.HeadPitch],
  );
  const arms = {
    L: computeArmTransforms(torso, 'L', angles),
    R: computeArmTransforms(torso, 'R', angles),
  };
  return { hip, torso, head, arms };
}
