import { toRadians } from '@/lib/math';

import { ARM_GROUPS } from '../jointGroups';
import { SIDE_SIGNS, type ArmTransforms, type ArmSide } from '../kinematics';
import { getOrigin } from '../transforms';
import {
  createSuperellipse,
  projectPoint,
  transformOutline,
  type BodyShape,
  type BodyView,
} from './projection';

const PALM_OFFSET_MM = 70;
const PALM_RADIUS_MM = 46;
const PALM_OUTLINE = createSuperellipse(PALM_RADIUS_MM, PALM_RADIUS_MM, 2);
const OPEN_FINGER_LENGTH_MM = 52;
const FINGER_ANGLES_DEG = [-32, 0, 32];

export function createArmShapes(
  { shoulder, elbow, wrist }: ArmTransforms,
  side: ArmSide,
  openPercent: number,
  view: BodyView,
): BodyShape[] {
  const shoulderPoint = projectPoint(getOrigin(shoulder), view);
  const elbowPoint = projectPoint(getOrigin(elbow), view);
  const palmPoint = projectPoint(wrist([PALM_OFFSET_MM, 0, 0]), view);

  // The fingers fan out in the picture plane, so the opening of the hand shows from any direction.
  // Only the thumb turns with the wrist.
  const tipDistanceMm = PALM_RADIUS_MM + (OPEN_FINGER_LENGTH_MM * openPercent) / 100;
  const forearmRad = Math.atan2(palmPoint[1] - elbowPoint[1], palmPoint[0] - elbowPoint[0]);
  const fingerTips = FINGER_ANGLES_DEG.flatMap((angleDeg) =>
    transformOutline([[tipDistanceMm, 0]], palmPoint, forearmRad + toRadians(angleDeg)),
  );
  const thumbTip = projectPoint(
    wrist([PALM_OFFSET_MM, -SIDE_SIGNS[side] * tipDistanceMm, 0]),
    view,
  );

  return [
    {
      type: 'outlinedPolyline',
      points: [shoulderPoint, elbowPoint, palmPoint],
      group: ARM_GROUPS[side],
    },
    ...[thumbTip, ...fingerTips].map((tip): BodyShape => ({
      type: 'polyline',
      points: [palmPoint, tip],
    })),
    { type: 'outlinedPolygon', points: transformOutline(PALM_OUTLINE, palmPoint), group: 'hands' },
  ];
}
