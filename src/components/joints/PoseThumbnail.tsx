import type { ReactNode } from 'react';

import type { JointAngles } from '@/lib/joints/jointLimits';

import { BodyDiagram } from './BodyDiagram';

/** From the front, a bow looks like standing. */
const BOW_HIP_PITCH_DEG = -10;

/** Draws a pose in the one view that shows it best. */
export function PoseThumbnail({ angles }: { angles: JointAngles }): ReactNode {
  return (
    <BodyDiagram angles={angles} view={angles.HipPitch <= BOW_HIP_PITCH_DEG ? 'side' : 'front'} />
  );
}
