import type { BodyTransforms } from '../kinematics';
import { getOrigin, appendRotation, appendTranslation } from '../transforms';
import {
  createSuperellipse,
  getDepth,
  projectPoint,
  transformOutline,
  type BodyShape,
  type BodyView,
} from './projection';

const HEAD_OUTLINE = createSuperellipse(146, 130, 2.8);
const EYE_OUTLINE = createSuperellipse(27, 33, 5);
const MOUTH_OUTLINE = createSuperellipse(27, 10, 5);
const EAR_OUTLINE = createSuperellipse(34, 34, 2);

/** The features are tangent to a sphere of this radius, which fits inside `HEAD_OUTLINE`. */
const FEATURE_RADIUS_MM = 112;

/** A feature nearer than this to the sphere's horizon is seen edge-on and is not drawn. */
const MIN_FEATURE_DEPTH_MM = 24;

const FEATURES = [
  { type: 'solidPolygon', outline: EYE_OUTLINE, yawDeg: 30, pitchDeg: -3 },
  { type: 'solidPolygon', outline: EYE_OUTLINE, yawDeg: -30, pitchDeg: -3 },
  { type: 'solidPolygon', outline: MOUTH_OUTLINE, yawDeg: 0, pitchDeg: 38 },
  { type: 'outlinedPolygon', outline: EAR_OUTLINE, yawDeg: 102, pitchDeg: 0 },
  { type: 'outlinedPolygon', outline: EAR_OUTLINE, yawDeg: -102, pitchDeg: 0 },
] as const;

export function createHeadShapes({ head }: BodyTransforms, view: BodyView): BodyShape[] {
  const centerTransform = appendTranslation(head, [14, 0, 122]);
  const center = getOrigin(centerTransform);
  const projectedCenter = projectPoint(center, view);
  const [topX, topY] = projectPoint(centerTransform([0, 0, 1]), view);
  const rotationRad = Math.atan2(topX - projectedCenter[0], projectedCenter[1] - topY);

  const featureShapes = FEATURES.flatMap(({ type, outline, yawDeg, pitchDeg }): BodyShape[] => {
    const transform = appendRotation(appendRotation(centerTransform, 'z', yawDeg), 'y', pitchDeg);
    const depthMm = getDepth(transform([FEATURE_RADIUS_MM, 0, 0]), view) - getDepth(center, view);
    if (depthMm < MIN_FEATURE_DEPTH_MM) {
      return [];
    }
    const points = outline.map(([y, z]) =>
      projectPoint(transform([FEATURE_RADIUS_MM, y, z]), view),
    );
    // An ear keeps its light fill on a highlighted head.
    return [{ type, points, group: type === 'solidPolygon' ? 'head' : undefined }];
  });

  const points = transformOutline(HEAD_OUTLINE, projectedCenter, rotationRad);
  return [{ type: 'outlinedPolygon', points, group: 'head' }, ...featureShapes];
}
