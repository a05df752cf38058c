import {
  clampJointAngle,
  JOINT_NAMES,
  MAX_JOINT_VELOCITIES,
  type JointAngles,
  type JointName,
} from '@/lib/joints/jointLimits';
import { clamp, interpolateLinearly } from '@/lib/math';

/** The peak velocity of a smooth interpolation is up to twice its mean velocity. */
const PEAK_VELOCITY_RATIO = 2;

type LimitPoint = [yawDeg: number, minDeg: number, maxDeg: number];

/** The range of `jointName` depends on `yawJointName`, linearly between the points. */
interface CoupledLimit {
  jointName: JointName;
  yawJointName: JointName;
  points: LimitPoint[];
}

/** Beyond these, Pepper's covers collide. */
const COUPLED_LIMITS: CoupledLimit[] = [
  {
    jointName: 'HeadPitch',
    yawJointName: 'HeadYaw',
    points: [
      [-119.5, -35, 13.5],
      [-91.4, -35.1, 13.5],
      [-61.6, -35.2, 20.9],
      [-33.33, -40.5, 25.5],
      [33.33, -40.5, 25.5],
      [61.6, -35.2, 20.9],
      [91.4, -35.1, 13.5],
      [119.5, -35, 13.5],
    ],
  },
  {
    jointName: 'LElbowRoll',
    yawJointName: 'LElbowYaw',
    points: [
      [-60, -78, 0],
      [0, -89.5, 0],
      [99.5, -89.5, 0],
      [119.5, -83, 0],
    ],
  },
  {
    jointName: 'RElbowRoll',
    yawJointName: 'RElbowYaw',
    points: [
      [-119.5, 0, 83],
      [-99.5, 0, 89.5],
      [0, 0, 89.5],
      [60, 0, 78],
    ],
  },
];

export function getJointEntries(angles: Partial<JointAngles>): [JointName, number][] {
  return JOINT_NAMES.flatMap((jointName) => {
    const angle = angles[jointName];
    return angle === undefined ? [] : [[jointName, angle]];
  });
}

function clampToCoupledRange(angleDeg: number, yawDeg: number, points: LimitPoint[]): number {
  const start = points.filter(([pointYawDeg]) => pointYawDeg <= yawDeg).at(-1) ?? points[0]!;
  const end = points.find(([pointYawDeg]) => pointYawDeg > yawDeg) ?? start;
  const [startYawDeg, startMinDeg, startMaxDeg] = start;
  const [endYawDeg, endMinDeg, endMaxDeg] = end;
  const ratio = start === end ? 0 : (yawDeg - startYawDeg) / (endYawDeg - startYawDeg);
  return clamp(
    angleDeg,
    interpolateLinearly(startMinDeg, endMinDeg, ratio),
    interpolateLinearly(startMaxDeg, endMaxDeg, ratio),
  );
}

/**
 * Returns `targets` within the fixed and coupled limits, with the other joints at `otherAngles`.
 * A yaw target that narrows another joint's range past its angle adds a target for that joint.
 */
export function limitJointTargets(
  targets: Partial<JointAngles>,
  otherAngles: JointAngles,
): Partial<JointAngles> {
  const limitedTargets: Partial<JointAngles> = {};
  for (const [jointName, angle] of getJointEntries(targets)) {
    limitedTargets[jointName] = clampJointAngle(jointName, angle);
  }
  const angles = { ...otherAngles, ...limitedTargets };
  for (const { jointName, yawJointName, points } of COUPLED_LIMITS) {
    if (!(jointName in targets || yawJointName in targets)) continue;
    const limitedDeg = clampToCoupledRange(angles[jointName], angles[yawJointName], points);
    if (limitedDeg !== angles[jointName]) limitedTargets[jointName] = limitedDeg;
  }
  return limitedTargets;
}

/** Returns the shortest duration in which `jointName` may move by `distance`, in its own unit. */
export function getMinDurationSec(jointName: JointName, distance: number): number {
  return (PEAK_VELOCITY_RATIO * distance) / MAX_JOINT_VELOCITIES[jointName];
}
