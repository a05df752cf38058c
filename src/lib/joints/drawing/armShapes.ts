import { getOrigin, rotateFrame, translateFrame } from '../frames';
import { SIDE_SIGNS, type ArmFrames, type ArmSide } from '../kinematics';
import {
  createSuperellipse,
  projectPoint,
  transformOutline,
  type BodyShape,
  type BodyView,
} from './projection';

const PALM_RADIUS_MM = 46;
const PALM_OUTLINE = createSuperellipse(PALM_RADIUS_MM, PALM_RADIUS_MM, 2);
const OPEN_FINGER_LENGTH_MM = 56;

/** Directions in the plane of the left palm; the first is the thumb. */
const FINGER_ANGLES_DEG = [-88, -30, 0, 30];

export function createArmShapes(
  { shoulder, elbow, hand }: ArmFrames,
  side: ArmSide,
  openPercent: number,
  view: BodyView,
): BodyShape[] {
  // The hand frame is the grasp point, below the forearm's axis. The palm is drawn on the axis.
  const palm = translateFrame(hand, [0, 0, 30.3]);
  const palmCentre = projectPoint(getOrigin(palm), view);
  const fingertipDistanceMm = PALM_RADIUS_MM + (OPEN_FINGER_LENGTH_MM * openPercent) / 100;

  const fingerShapes = FINGER_ANGLES_DEG.map((angleDeg): BodyShape => {
    const finger = rotateFrame(palm, 'z', SIDE_SIGNS[side] * angleDeg);
    const fingertip = projectPoint(finger([fingertipDistanceMm, 0, 0]), view);
    return { type: 'line', points: [palmCentre, fingertip] };
  });

  return [
    {
      type: 'limb',
      points: [shoulder, elbow, palm].map((frame) => projectPoint(getOrigin(frame), view)),
      group: side === 'L' ? 'leftArm' : 'rightArm',
    },
    ...fingerShapes,
    { type: 'shell', points: transformOutline(PALM_OUTLINE, palmCentre), group: 'hands' },
  ];
}
