import { ARM_GROUPS, type JointGroupName } from '../jointGroups';
import type { JointAngles } from '../jointLimits';
import { computeBodyTransforms, type ArmSide } from '../kinematics';
import { getOrigin, type Transform } from '../transforms';
import { createArmShapes } from './armShapes';
import { createHeadShapes } from './headShapes';
import { getDepth, type BodyShape, type BodyView } from './projection';
import { createTrunkShapes } from './trunkShapes';

/** The bounds hold ordinary poses at a constant scale and grow only for outstretched arms. */
const MIN_HALF_WIDTH_MM = 310;
const MIN_HEIGHT_MM = 1270;

/** Covers half of the widest stroke. */
const MARGIN_MM = 40;

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Contains every pose in both views. */
export const REACH_BOUNDS: Bounds = { x: -760, y: -1500, width: 1520, height: 1540 };

/**
 * Returns the robot's shapes in painting order, farthest first. A highlighted arm comes last, so
 * that the torso never hides the arm that is being edited.
 */
export function createBodyShapes(
  angles: JointAngles,
  view: BodyView,
  highlightedGroup?: JointGroupName,
): BodyShape[] {
  const transforms = computeBodyTransforms(angles);

  function getMeanDepth(first: Transform, second: Transform): number {
    return (getDepth(getOrigin(first), view) + getDepth(getOrigin(second), view)) / 2;
  }

  function createArmLayer(side: ArmSide) {
    const arm = transforms.arms[side];
    return {
      depth:
        ARM_GROUPS[side] === highlightedGroup ? Infinity : getMeanDepth(arm.shoulder, arm.wrist),
      shapes: createArmShapes(arm, side, angles[`${side}Hand`], view),
    };
  }

  const trunkLayer = {
    depth: getMeanDepth(transforms.arms.L.shoulder, transforms.arms.R.shoulder),
    shapes: [...createTrunkShapes(transforms, view), ...createHeadShapes(transforms, view)],
  };
  return [trunkLayer, createArmLayer('L'), createArmLayer('R')]
    .sort((first, second) => first.depth - second.depth)
    .flatMap((layer) => layer.shapes);
}

export function computeBounds(shapes: BodyShape[]): Bounds {
  const points = shapes.flatMap((shape) => shape.points);
  const xValues = points.map(([x]) => x);
  const left = Math.min(-MIN_HALF_WIDTH_MM, ...xValues) - MARGIN_MM;
  const right = Math.max(MIN_HALF_WIDTH_MM, ...xValues) + MARGIN_MM;
  const top = Math.min(-MIN_HEIGHT_MM, ...points.map(([, y]) => y)) - MARGIN_MM;
  return { x: left, y: top, width: right - left, height: MARGIN_MM - top };
}
