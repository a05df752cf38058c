import { getOrigin, rotateFrame, translateFrame } from '../frames';
import type { BodyFrames } from '../kinematics';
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
  { type: 'marking', outline: EYE_OUTLINE, yawDeg: 30, pitchDeg: -3 },
  { type: 'marking', outline: EYE_OUTLINE, yawDeg: -30, pitchDeg: -3 },
  { type: 'marking', outline: MOUTH_OUTLINE, yawDeg: 0, pitchDeg: 38 },
  { type: 'shell', outline: EAR_OUTLINE, yawDeg: 102, pitchDeg: 0 },
  { type: 'shell', outline: EAR_OUTLINE, yawDeg: -102, pitchDeg: 0 },
] as const;

export function createHeadShapes({ head }: BodyFrames, view: BodyView): BodyShape[] {
  const centerFrame = translateFrame(head, [14, 0, 122]);
  const center = getOrigin(centerFrame);
  const projectedCenter = projectPoint(center, view);
  const [topX, topY] = projectPoint(centerFrame([0, 0, 1]), view);
  const rotationRad = Math.atan2(topX - projectedCenter[0], projectedCenter[1] - topY);

  const featureShapes = FEATURES.flatMap(({ type, outline, yawDeg, pitchDeg }): BodyShape[] => {
    const frame = rotateFrame(rotateFrame(centerFrame, 'z', yawDeg), 'y', pitchDeg);
    const depthMm = getDepth(frame([FEATURE_RADIUS_MM, 0, 0]), view) - getDepth(center, view);
    if (depthMm < MIN_FEATURE_DEPTH_MM) {
      return [];
    }
    const points = outline.map(([y, z]) => projectPoint(frame([FEATURE_RADIUS_MM, y, z]), view));
    // An ear keeps its light fill on a highlighted head.
    return [{ type, points, group: type === 'marking' ? 'head' : undefined }];
  });

  const points = transformOutline(HEAD_OUTLINE, projectedCenter, rotationRad);
  return [{ type: 'shell', points, group: 'head' }, ...featureShapes];
}
