import type { JointGroupName } from '../jointGroups';
import type { Vector3 } from '../transforms';

export const BODY_VIEWS = ['front', 'side'] as const;

/** `front` faces the robot. `side` looks at its right side, so that it faces to the right. */
export type BodyView = (typeof BODY_VIEWS)[number];

/** Millimetres in SVG orientation: the floor is at y = 0 and the robot at negative y. */
export type Point = readonly [x: number, y: number];

export interface BodyShape {
  type: 'outlinedPolygon' | 'solidPolygon' | 'outlinedPolyline' | 'polyline';
  points: Point[];
  /** The joint group whose selection highlights the shape. */
  group?: JointGroupName;
}

export function projectPoint([x, y, z]: Vector3, view: BodyView): Point {
  return [view === 'front' ? y : x, -z];
}

/** A larger depth is nearer to the viewer. */
export function getDepth([x, y]: Vector3, view: BodyView): number {
  return view === 'front' ? x : -y;
}

const OUTLINE_POINT_COUNT = 32;

/** Returns a superellipse about the origin: `exponent` 2 is an ellipse, 3 a rounded rectangle. */
export function createSuperellipse(radiusX: number, radiusY: number, exponent: number): Point[] {
  const applyExponent = (value: number) => Math.sign(value) * Math.abs(value) ** (2 / exponent);
  return Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    return [
      radiusX * applyExponent(Math.cos(angleRad)),
      radiusY * applyExponent(Math.sin(angleRad)),
    ];
  });
}

/** Rotates `outline` clockwise by `rotationRad` and moves its origin to `center`. */
export function transformOutline(outline: Point[], center: Point, rotationRad = 0): Point[] {
  const cos = Math.cos(rotationRad);
  const sin = Math.sin(rotationRad);
  return outline.map(([x, y]) => [center[0] + x * cos - y * sin, center[1] + x * sin + y * cos]);
}
