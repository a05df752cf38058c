import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { computeBounds, createBodyShapes, type Bounds } from '@/lib/joints/drawing/bodyDrawing';
import type { BodyShape, BodyView } from '@/lib/joints/drawing/projection';
import type { JointGroupName } from '@/lib/joints/jointGroups';
import type { JointAngles } from '@/lib/joints/jointLimits';
import { colors } from '@/theme';

const OUTLINE_WIDTH_MM = 22;
const LIMB_WIDTH_MM = 78;

interface BodyDiagramProps {
  angles: JointAngles;
  view: BodyView;
  /** The visible area. By default it fits the pose. */
  bounds?: Bounds;
}

interface BodyDrawingProps {
  shapes: BodyShape[];
  bounds: Bounds;
  /** Drawn solid instead of outlined. */
  highlightedGroup?: JointGroupName;
}

/** Draws the robot as large as its parent allows, standing on the parent's bottom edge. */
export function BodyDiagram({ angles, view, bounds }: BodyDiagramProps): ReactNode {
  const shapes = createBodyShapes(angles, view);
  return <BodyDrawing shapes={shapes} bounds={bounds ?? computeBounds(shapes)} />;
}

/** Like `BodyDiagram`, for a caller that has already computed the shapes. */
export function BodyDrawing({ shapes, bounds, highlightedGroup }: BodyDrawingProps): ReactNode {
  const { x, y, width, height } = bounds;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${width} ${height}`}
      preserveAspectRatio="xMidYMax meet"
      aria-hidden
      style={StyleSheet.absoluteFill}
    >
      <G
        stroke={colors.lcdText}
        strokeWidth={OUTLINE_WIDTH_MM}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {shapes.map((shape, index) => (
          <ShapePath
            key={index}
            shape={shape}
            isHighlighted={shape.group !== undefined && shape.group === highlightedGroup}
          />
        ))}
      </G>
    </Svg>
  );
}

function ShapePath({
  shape,
  isHighlighted,
}: {
  shape: BodyShape;
  isHighlighted: boolean;
}): ReactNode {
  const path = `M${shape.points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const bodyColor = isHighlighted ? colors.lcdText : colors.lcdInput;
  const markingColor = isHighlighted ? colors.lcdInput : colors.lcdText;
  switch (shape.type) {
    case 'outlinedPolygon':
      return <Path d={`${path}Z`} fill={bodyColor} />;
    case 'solidPolygon':
      return <Path d={`${path}Z`} fill={markingColor} stroke="none" />;
    case 'polyline':
      return <Path d={path} fill="none" />;
    case 'outlinedPolyline':
      return (
        <>
          <Path d={path} fill="none" strokeWidth={LIMB_WIDTH_MM} />
          <Path
            d={path}
            fill="none"
            stroke={bodyColor}
            strokeWidth={LIMB_WIDTH_MM - 2 * OUTLINE_WIDTH_MM}
          />
        </>
      );
  }
}
