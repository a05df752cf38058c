import fc from 'fast-check';

import { anglesArbitrary, PROPERTY_SEED } from '../../../../test/fixtures/buttonArbitraries';
import { JOINT_LIMITS, JOINT_NAMES } from '../jointLimits';
import { STAND_POSTURE } from '../postures';
import { computeBounds, createBodyShapes, REACH_BOUNDS } from './bodyDrawing';
import { BODY_VIEWS } from './projection';

test.each(JOINT_NAMES)('shows a change of %s in the front view', (jointName) => {
  const angles = { ...STAND_POSTURE, [jointName]: JOINT_LIMITS[jointName].maxDeg };

  expect(createBodyShapes(angles, 'front')).not.toEqual(createBodyShapes(STAND_POSTURE, 'front'));
});

test('paints the left arm behind the torso and the right arm in front of it from the side', () => {
  const groups = createBodyShapes(STAND_POSTURE, 'side').map((shape) => shape.group);

  expect(groups.indexOf('leftArm')).toBeLessThan(groups.indexOf('hips'));
  expect(groups.indexOf('rightArm')).toBeGreaterThan(groups.indexOf('hips'));
});

test('paints a highlighted arm in front of the torso', () => {
  const groups = createBodyShapes(STAND_POSTURE, 'side', 'leftArm').map((shape) => shape.group);

  expect(groups.indexOf('leftArm')).toBeGreaterThan(groups.indexOf('hips'));
});

test.each([
  ['its computed bounds', computeBounds],
  ['REACH_BOUNDS', () => REACH_BOUNDS],
])('keeps any pose inside %s', (_, getBounds) => {
  fc.assert(
    fc.property(anglesArbitrary, fc.constantFrom(...BODY_VIEWS), (angles, view) => {
      const shapes = createBodyShapes(angles, view);
      const { x: left, y: top, width, height } = getBounds(shapes);

      const clippedPoints = shapes
        .flatMap((shape) => shape.points)
        .filter(([x, y]) => !(x > left && x < left + width && y > top && y < top + height));

      expect(clippedPoints).toEqual([]);
    }),
    { seed: PROPERTY_SEED },
  );
});
