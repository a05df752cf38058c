import type { JointAngles } from './jointLimits';
import { mirrorArm } from './mirrorArm';
import { STAND_POSTURE } from './postures';

/** In the order of the Templates dialog and of the starter set's slots. */
export const TEMPLATE_IDS = [
  'wave',
  'bow',
  'pointLeft',
  'pointRight',
  'present',
  'nod',
  'shakeHead',
  'shrug',
  'highFive',
  'cheer',
] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** Repeating the previous angles holds them for `durationSec`. */
type Keyframe = readonly [angles: JointAngles, durationSec: number];

interface TemplateMotion {
  thumbnailAngles: JointAngles;
  /** The last one is the Stand posture. */
  keyframes: readonly Keyframe[];
  /** True for a gesture that addresses whoever the robot is looking at. */
  excludesHead: boolean;
}

/** A right arm in degrees, with its hand in percent open. */
interface Arm {
  shoulder: [pitch: number, roll: number];
  elbow: [yaw: number, roll: number];
  wristYaw: number;
  hand: number;
}

function poseRightArm({ shoulder, elbow, wristYaw, hand }: Arm): JointAngles {
  return {
    ...STAND_POSTURE,
    RShoulderPitch: shoulder[0],
    RShoulderRoll: shoulder[1],
    RElbowYaw: elbow[0],
    RElbowRoll: elbow[1],
    RWristYaw: wristYaw,
    RHand: hand,
  };
}

function poseBothArms(arm: Arm): JointAngles {
  return mirrorArm(poseRightArm(arm), 'R');
}

const WAVE_INWARD = poseRightArm({
  shoulder: [-15, -55],
  elbow: [70, 77],
  wristYaw: -15,
  hand: 100,
});
const WAVE_OUTWARD = { ...WAVE_INWARD, RShoulderRoll: -68, RElbowRoll: 42 };

const BOW = {
  ...poseBothArms({ shoulder: [78, -7], elbow: [55, 25], wristYaw: 0, hand: 70 }),
  HeadPitch: 18,
  HipPitch: -28,
};

// Left and right are the robot's, as on the Face buttons.
const POINT_RIGHT = {
  ...poseRightArm({ shoulder: [10, -72], elbow: [80, 5], wristYaw: 45, hand: 100 }),
  HeadYaw: -55,
};
const POINT_LEFT = {
  ...STAND_POSTURE,
  LShoulderPitch: 10,
  LShoulderRoll: 72,
  LElbowYaw: -80,
  LElbowRoll: -5,
  LWristYaw: -45,
  LHand: 100,
  HeadYaw: 55,
};

const PRESENT_FORWARD = poseBothArms({
  shoulder: [60, -10],
  elbow: [80, 55],
  wristYaw: 85,
  hand: 85,
});
const PRESENT_OPEN = poseBothArms({
  shoulder: [50, -42],
  elbow: [110, 22],
  wristYaw: 70,
  hand: 100,
});

const NOD_DOWN = { ...STAND_POSTURE, HeadPitch: 18 };
const NOD_UP = { ...STAND_POSTURE, HeadPitch: -15 };

const SHAKE_LEFT = { ...STAND_POSTURE, HeadYaw: 30, HeadPitch: -4 };
const SHAKE_RIGHT = { ...SHAKE_LEFT, HeadYaw: -30 };

const SHRUG = {
  ...poseBothArms({ shoulder: [72, -26], elbow: [118, 77], wristYaw: 80, hand: 100 }),
  HeadYaw: 12,
  HeadPitch: 2,
  HipRoll: 6,
};

const HIGH_FIVE_READY = poseRightArm({
  shoulder: [-15, -25],
  elbow: [80, 65],
  wristYaw: -70,
  hand: 100,
});
const HIGH_FIVE_CONTACT = { ...HIGH_FIVE_READY, RShoulderPitch: -20, RElbowRoll: 42 };

const CHEER_UP = {
  ...poseBothArms({ shoulder: [-70, -35], elbow: [50, 8], wristYaw: -40, hand: 100 }),
  HeadPitch: -25,
};
const CHEER_DOWN = poseBothArms({ shoulder: [-15, -45], elbow: [70, 72], wristYaw: -20, hand: 10 });

export const TEMPLATE_MOTIONS: Record<TemplateId, TemplateMotion> = {
  wave: {
    thumbnailAngles: WAVE_OUTWARD,
    excludesHead: true,
    keyframes: [
      [WAVE_INWARD, 1],
      [WAVE_OUTWARD, 0.4],
      [WAVE_INWARD, 0.4],
      [WAVE_OUTWARD, 0.4],
      [WAVE_INWARD, 0.4],
      [STAND_POSTURE, 1.2],
    ],
  },
  bow: {
    thumbnailAngles: BOW,
    excludesHead: false,
    keyframes: [
      [BOW, 1.2],
      [BOW, 0.7],
      [STAND_POSTURE, 1.4],
    ],
  },
  pointLeft: {
    thumbnailAngles: POINT_LEFT,
    excludesHead: false,
    keyframes: [
      [POINT_LEFT, 1.1],
      [POINT_LEFT, 1],
      [{ ...POINT_LEFT, HeadYaw: 0 }, 0.8],
      [STAND_POSTURE, 1.2],
    ],
  },
  pointRight: {
    thumbnailAngles: POINT_RIGHT,
    excludesHead: false,
    keyframes: [
      [POINT_RIGHT, 1.1],
      [POINT_RIGHT, 1],
      [{ ...POINT_RIGHT, HeadYaw: 0 }, 0.8],
      [STAND_POSTURE, 1.2],
    ],
  },
  present: {
    thumbnailAngles: PRESENT_OPEN,
    excludesHead: true,
    keyframes: [
      [PRESENT_FORWARD, 0.9],
      [PRESENT_OPEN, 0.9],
      [PRESENT_OPEN, 1.2],
      [STAND_POSTURE, 1.2],
    ],
  },
  nod: {
    thumbnailAngles: NOD_DOWN,
    excludesHead: false,
    keyframes: [
      [NOD_DOWN, 0.5],
      [NOD_UP, 0.4],
      [NOD_DOWN, 0.4],
      [STAND_POSTURE, 0.5],
    ],
  },
  shakeHead: {
    thumbnailAngles: SHAKE_LEFT,
    excludesHead: false,
    keyframes: [
      [SHAKE_LEFT, 0.5],
      [SHAKE_RIGHT, 0.5],
      [SHAKE_LEFT, 0.5],
      [SHAKE_RIGHT, 0.5],
      [STAND_POSTURE, 0.5],
    ],
  },
  shrug: {
    thumbnailAngles: SHRUG,
    excludesHead: false,
    keyframes: [
      [SHRUG, 0.7],
      [SHRUG, 0.9],
      [STAND_POSTURE, 0.9],
    ],
  },
  highFive: {
    thumbnailAngles: HIGH_FIVE_READY,
    excludesHead: true,
    keyframes: [
      [HIGH_FIVE_READY, 1.1],
      [HIGH_FIVE_READY, 1.5],
      [HIGH_FIVE_CONTACT, 0.6],
      [HIGH_FIVE_CONTACT, 1],
      [HIGH_FIVE_READY, 0.5],
      [STAND_POSTURE, 1.3],
    ],
  },
  cheer: {
    thumbnailAngles: CHEER_UP,
    excludesHead: false,
    keyframes: [
      [CHEER_UP, 1.4],
      [CHEER_DOWN, 0.6],
      [CHEER_UP, 0.6],
      [CHEER_DOWN, 0.6],
      [CHEER_UP, 0.6],
      [STAND_POSTURE, 1.6],
    ],
  },
};
