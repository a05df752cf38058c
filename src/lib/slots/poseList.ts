import { clampJointAngles, type JointAngles } from '@/lib/joints/jointLimits';
import { clamp, roundToStep } from '@/lib/math';

import { MAX_POSE_COUNT, POSE_DURATION_RANGE_SEC, TIME_STEP_SEC, type Pose } from './buttons';

const NEW_POSE_DURATION_SEC = 1;

export const POSE_NUMBERS: readonly number[] = Array.from(
  { length: MAX_POSE_COUNT },
  (_, index) => index + 1,
);

function renumberPoses(poses: Pose[]): Pose[] {
  return poses.map((pose, index) => ({ ...pose, order: index + 1 }));
}

function insertAtPosition(poses: Pose[], poseNumber: number, pose: Pose): Pose[] {
  const index = clamp(poseNumber - 1, 0, poses.length);
  return renumberPoses([...poses.slice(0, index), pose, ...poses.slice(index)]);
}

/** Returns an id that is unique within `poses`. */
function createPoseId(poses: Pose[]): string {
  const usedIds = new Set(poses.map((pose) => pose.id));
  let suffix = 1;
  while (usedIds.has(`pose-${suffix}`)) {
    suffix += 1;
  }
  return `pose-${suffix}`;
}

/** Returns the position after the last pose, or the last position of a full list. */
export function getNextPoseNumber(poses: Pose[]): number {
  return Math.min(poses.length + 1, MAX_POSE_COUNT);
}

/** Sorts by `order` and closes gaps in the numbering. */
export function sortPoses(poses: Pose[]): Pose[] {
  return renumberPoses([...poses].sort((first, second) => first.order - second.order));
}

/** Inserts at `poseNumber`, or appends if `poseNumber` is past the end. A full list is returned unchanged. */
export function insertPose(poses: Pose[], poseNumber: number, angles: JointAngles): Pose[] {
  if (poses.length >= MAX_POSE_COUNT) {
    return poses;
  }
  return insertAtPosition(poses, poseNumber, {
    id: createPoseId(poses),
    order: poseNumber,
    durationSec: NEW_POSE_DURATION_SEC,
    angles: clampJointAngles(angles),
  });
}

/** Replaces the angles of the pose at `poseNumber` and keeps its duration. */
export function replacePose(poses: Pose[], poseNumber: number, angles: JointAngles): Pose[] {
  return poses.map((pose) =>
    pose.order === poseNumber ? { ...pose, angles: clampJointAngles(angles) } : pose,
  );
}

export function setPoseDuration(poses: Pose[], poseNumber: number, requestedSec: number): Pose[] {
  const { min, max } = POSE_DURATION_RANGE_SEC;
  const durationSec = clamp(roundToStep(requestedSec, TIME_STEP_SEC), min, max);
  return poses.map((pose) => (pose.order === poseNumber ? { ...pose, durationSec } : pose));
}

export function deletePose(poses: Pose[], poseNumber: number): Pose[] {
  return renumberPoses(poses.filter((pose) => pose.order !== poseNumber));
}

export function movePose(poses: Pose[], sourceNumber: number, targetNumber: number): Pose[] {
  const pose = poses[sourceNumber - 1];
  return pose ? insertAtPosition(deletePose(poses, sourceNumber), targetNumber, pose) : poses;
}
