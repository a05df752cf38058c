import { clamp, toDegrees, toRadians } from '@/lib/math';

/** The field of view of Pepper's top camera, which is assumed for every robot. */
const HORIZONTAL_FIELD_DEG = 56.3;
const VERTICAL_FIELD_DEG = 43.7;

/** Each coordinate runs from 0 at the picture's top left to 1 at its bottom right. */
export interface PicturePoint {
  x: number;
  y: number;
}

function getAngleFromCenterDeg(coordinate: number, fieldDeg: number): number {
  const offset = 2 * clamp(coordinate, 0, 1) - 1;
  return toDegrees(Math.atan(offset * Math.tan(toRadians(fieldDeg / 2))));
}

/** Returns the head turn that centres `point`: yaw is positive to the left, and pitch downward. */
export function getViewAngles({ x, y }: PicturePoint): { yawDeg: number; pitchDeg: number } {
  return {
    yawDeg: getAngleFromCenterDeg(1 - x, HORIZONTAL_FIELD_DEG),
    pitchDeg: getAngleFromCenterDeg(y, VERTICAL_FIELD_DEG),
  };
}
