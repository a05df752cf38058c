import type { JointAngles } from '@/lib/joints/jointLimits';
import { STAND_POSTURE } from '@/lib/joints/postures';

import { omitBodyParts } from './bodyParts';
import { getJointEntries } from './jointConstraints';
import type { JointControl } from './jointControl';

const STEP_DURATION_SEC = 0.4;
/** Centring can cover a joint's whole range, so it takes longer than one step. */
const CENTER_DURATION_SEC = 1;
const STAND_DURATION_SEC = 1.5;
export const LOOK_DURATION_SEC = 0.6;
/** The fastest tapping that a step's velocity follows. */
const MAX_STEPS_PER_SEC = 10;

export interface PostureMove {
  /**
   * What `angles` are added to: nothing, the measured angles, or for a step the target of the
   * previous press, so that quick presses add up.
   */
  origin: 'zero' | 'measurement' | 'previousTarget';
  angles: Partial<JointAngles>;
  durationSec: number;
}

function defineStep(angles: Partial<JointAngles>): PostureMove {
  return { origin: 'previousTarget', angles, durationSec: STEP_DURATION_SEC };
}

/** Left and right are the robot's. A positive HeadPitch looks down; a positive HipPitch leans back. */
export const POSTURE_MOVES = {
  faceUp: defineStep({ HeadPitch: -10 }),
  faceDown: defineStep({ HeadPitch: 10 }),
  faceLeft: defineStep({ HeadYaw: 10 }),
  faceRight: defineStep({ HeadYaw: -10 }),
  faceCenter: {
    origin: 'zero',
    angles: { HeadYaw: 0, HeadPitch: 0 },
    durationSec: CENTER_DURATION_SEC,
  },
  leanForward: defineStep({ HipPitch: -5 }),
  leanBack: defineStep({ HipPitch: 5 }),
  waistCenter: {
    origin: 'zero',
    angles: { HipPitch: 0, HipRoll: 0 },
    durationSec: CENTER_DURATION_SEC,
  },
  stand: {
    origin: 'zero',
    angles: omitBodyParts(STAND_POSTURE, ['head']),
    durationSec: STAND_DURATION_SEC,
  },
} satisfies Record<string, PostureMove>;

export type PostureMoveName = keyof typeof POSTURE_MOVES;

export function isStep(moveName: PostureMoveName): boolean {
  return POSTURE_MOVES[moveName].origin === 'previousTarget';
}

/** Positive angles turn the head to the robot's left and down. */
export function createHeadTurn(yawDeg: number, pitchDeg: number): PostureMove {
  return {
    origin: 'measurement',
    angles: { HeadYaw: yawDeg, HeadPitch: pitchDeg },
    durationSec: LOOK_DURATION_SEC,
  };
}

/** Calls `onLimit` if a target had to be clamped. Sends nothing once `signal` has aborted. */
export async function runPostureMove(
  joints: JointControl,
  { origin, angles, durationSec }: PostureMove,
  signal: AbortSignal,
  onLimit: () => void,
): Promise<void> {
  const entries = getJointEntries(angles);
  const needsMeasurement =
    origin === 'measurement' || !joints.canSkipMeasurement(entries.map(([name]) => name));
  if (needsMeasurement) await joints.measureAngles();
  if (signal.aborted) return;

  const targets: Partial<JointAngles> = {};
  for (const [jointName, angle] of entries) {
    const previousMove = joints.getMove(jointName);
    const measuredAngle = joints.getMeasuredAngle(jointName);
    const originAngles = {
      zero: 0,
      measurement: measuredAngle,
      previousTarget: previousMove?.activity === 'posture' ? previousMove.target : measuredAngle,
    };
    targets[jointName] = originAngles[origin] + angle;
  }

  const stepDeg = Math.max(...entries.map(([, angle]) => Math.abs(angle)));
  const maxRetargetDegPerSec =
    origin === 'previousTarget' ? stepDeg * MAX_STEPS_PER_SEC : undefined;
  const move = joints.startMove({
    activity: 'posture',
    targets,
    durationSec,
    maxRetargetDegPerSec,
  });
  if (entries.some(([name]) => move.targets[name] !== targets[name])) onLimit();
  await move.acceptance;
}
