import type { BodyTransforms } from '../kinematics';
import { IDENTITY_TRANSFORM, type Transform } from '../transforms';
import { projectPoint, type BodyShape, type BodyView, type Point } from './projection';

/** A horizontal rectangle in a link's coordinates, in millimetres. */
interface CrossSection {
  z: number;
  halfWidth: number;
  backX: number;
  frontX: number;
}

const BASE_BOTTOM: CrossSection = { z: 0, halfWidth: 228, backX: -200, frontX: 210 };
const BASE_TOP: CrossSection = { z: 215, halfWidth: 90, backX: -80, frontX: 84 };
const HIP: CrossSection = { z: -20, halfWidth: 76, backX: -70, frontX: 70 };
const TORSO_BOTTOM: CrossSection = { z: -20, halfWidth: 92, backX: -80, frontX: 80 };
const TORSO_TOP: CrossSection = { z: 118, halfWidth: 140, backX: -122, frontX: 72 };
const TABLET_BOTTOM: CrossSection = { z: -80, halfWidth: 84, backX: 76, frontX: 126 };
const TABLET_TOP: CrossSection = { z: 58, halfWidth: 84, backX: 76, frontX: 112 };

/** Returns the base, leg, neck, torso and chest tablet. */
export function createTrunkShapes(
  { hip, torso, head }: BodyTransforms,
  view: BodyView,
): BodyShape[] {
  function projectSection(
    transform: Transform,
    { z, halfWidth, backX, frontX }: CrossSection,
  ): Point[] {
    // The front view keeps every section in one plane, so the tablet stays on the chest in a bow.
    const ends =
      view === 'front'
        ? [transform([-25, -halfWidth, z]), transform([-25, halfWidth, z])]
        : [transform([backX, 0, z]), transform([frontX, 0, z])];
    return ends.map((point) => projectPoint(point, view));
  }

  function joinSections(
    bottom: [Transform, CrossSection],
    top: [Transform, CrossSection],
  ): Point[] {
    return [...projectSection(...bottom), ...projectSection(...top).reverse()];
  }

  const neck = [torso([-38, 0, TORSO_TOP.z]), head([0, 0, 0]), head([0, 0, 40])];
  return [
    {
      type: 'outlinedPolygon',
      points: joinSections([IDENTITY_TRANSFORM, BASE_BOTTOM], [IDENTITY_TRANSFORM, BASE_TOP]),
    },
    { type: 'outlinedPolygon', points: joinSections([IDENTITY_TRANSFORM, BASE_TOP], [hip, HIP]) },
    { type: 'polyline', points: neck.map((point) => projectPoint(point, view)) },
    {
      type: 'outlinedPolygon',
      points: joinSections([hip, TORSO_BOTTOM], [torso, TORSO_TOP]),
      group: 'hips',
    },
    {
      type: 'solidPolygon',
      points: joinSections([torso, TABLET_BOTTOM], [torso, TABLET_TOP]),
      // From the side, the tablet is outside the torso and must not be inverted with it.
      group: view === 'front' ? 'hips' : undefined,
    },
  ];
}
