import { toRadians } from '@/lib/math';

/** Millimetres. X is forward, Y to the robot's left and Z up. */
export type Vector3 = readonly [x: number, y: number, z: number];

/** A coordinate frame, as the function that maps its local points to the floor frame. */
export type Frame = (localPoint: Vector3) => Vector3;

export const FLOOR_FRAME: Frame = (point) => point;

export function getOrigin(frame: Frame): Vector3 {
  return frame([0, 0, 0]);
}

export function translateFrame(parent: Frame, [offsetX, offsetY, offsetZ]: Vector3): Frame {
  return ([x, y, z]) => parent([x + offsetX, y + offsetY, z + offsetZ]);
}

/** Rotates about the parent's `axis` by the right-hand rule. */
export function rotateFrame(parent: Frame, axis: 'x' | 'y' | 'z', angleDeg: number): Frame {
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
