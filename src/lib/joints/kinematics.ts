import { FLOOR_FRAME, rotateFrame, translateFrame, type Frame, type Vector3 } from './frames';
import type { JointAngles } from './jointLimits';

/** The prefix of an arm's joint names. */
export type ArmSide = 'L' | 'R';

export interface ArmFrames {
  shoulder: Frame;
  elbow: Frame;
  wrist: Frame;
}

export interface BodyFrames {
  hip: Frame;
  torso: Frame;
  head: Frame;
  arms: Record<ArmSide, ArmFrames>;
}

type Rotation = [axis: 'x' | 'y' | 'z', angleDeg: number];

/** The sign of Y on each side of the body. */
export const SIDE_SIGNS: Record<ArmSide, number> = { L: 1, R: -1 };

const ELBOW_MOUNT_PITCH_DEG = -9;

function createLinkFrame(parent: Frame, offsetMm: Vector3, ...rotations: Rotation[]): Frame {
  return rotations.reduce(
    (frame, [axis, angleDeg]) => rotateFrame(frame, axis, angleDeg),
    translateFrame(parent, offsetMm),
  );
}

function computeArmFrames(torso: Frame, side: ArmSide, angles: JointAngles): ArmFrames {
  const sign = SIDE_SIGNS[side];
  const shoulder = createLinkFrame(
    torso,
    [-57, sign * 149.74, 86.82],
    ['y', angles[`${side}ShoulderPitch`]],
    ['z', angles[`${side}ShoulderRoll`]],
  );
  const elbow = createLinkFrame(
    shoulder,
    [181.2, sign * 15, 0.13],
    ['y', ELBOW_MOUNT_PITCH_DEG],
    ['x', angles[`${side}ElbowYaw`]],
    ['z', angles[`${side}ElbowRoll`]],
  );
  const wrist = createLinkFrame(elbow, [150, 0, 0], ['x', angles[`${side}WristYaw`]]);
  return { shoulder, elbow, wrist };
}

/** Forward kinematics with the link offsets of Pepper's URDF (ros-naoqi/pepper_robot). */
export function computeBodyFrames(angles: JointAngles): BodyFrames {
  const hip = createLinkFrame(FLOOR_FRAME, [0, 0, 602], ['y', -angles.HipPitch]);
  const waist = createLinkFrame(hip, [0, 0, 79], ['x', -angles.HipRoll]);
  const torso = createLinkFrame(waist, [0, 0, 139]);
  const head = createLinkFrame(
    torso,
    [-38, 0, 169.9],
    ['z', angles.HeadYaw],
    ['y', angles.HeadPitch],
  );
  const arms = { L: computeArmFrames(torso, 'L', angles), R: computeArmFrames(torso, 'R', angles) };
  return { hip, torso, head, arms };
}
