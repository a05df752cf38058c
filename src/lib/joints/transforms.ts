import { toRadians } from '@/lib/math';

/** Millimetres. X is forward, Y to the robot's left and Z up. */
export type Vector3 = readonly [x: number, y: number, z: number];

/** Maps a point from a link's coordinates to the floor's. */
export type Transform = (localPoint: Vector3) => Vector3;

export const IDENTITY_TRANSFORM: Transform = (point) => point;

export function getOrigin(transform: Transform): Vector3 {
  return transform([0, 0, 0]);
}

export function appendTranslation(
  parent: Transform,
  [offsetX, offsetY, offsetZ]: Vector3,
): Transform {
  return ([x, y, z]) => parent([x + offsetX, y + offsetY, z + offsetZ]);
}

/** Rotates about the parent's `axis` by the right-hand rule. */
export function appendRotation(
  parent: Transform,
  axis: 'x' | 'y' | 'z',
  angleDeg: number,
): Transform {
  const cos = Math.cos(toRadians(angleDeg));
  const sin = Math.sin(toRadians(angleDeg));
  switch (axis) {
    case 'x':
      return ([x, y, z]) => parent([x, y * cos - z * sin, y * sin + z * cos]);
    case 'y':
      return ([x, y, z]) => parent([x * cos + z * sin, y, z * cos - x * sin]);
    case 'z':
      return ([x, y, z]) => parent([x * cos - y * sin, x * sin + y * cos, z]);
  }
}
