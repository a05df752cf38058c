import { createActionTimeline } from './actionTimeline';
import { createActionButton, createPoses } from '../../../test/fixtures/buttons';

/** The action has a delay of 0.5 s and two poses of 1 s. */
function createTimeline(overrides) {
  return createActionTimeline(createActionButton({ delaySec: 0.5, ...overrides }));
}

test.each([
  ['a'.repeat(20), 1.4],
  ['こんにちは', 0.8],
  ['ab \\pau=1000\\ cd ^start(animations/Stand/Gestures/Hey_1)', 1.35],
])('estimates the duration of %j as %d s', (speechText, expectedSec) => {
  expect(createTimeline({ speechText }).speechDurationSec).toBeCloseTo(expectedSec);
});

test.each([
  [false, 1.9],
  [true, 0.5],
])('with moveWhileSpeaking=%s the poses start at %d s', (moveWhileSpeaking, expectedSec) => {
  const { motion } = createTimeline({ speechText: 'a'.repeat(20), moveWhileSpeaking });

  expect(motion.delaySec).toBeCloseTo(expectedSec);
});

test('lasts until the end of a speech that outlasts the poses', () => {
  const timeline = createTimeline({ speechText: 'a'.repeat(100), moveWhileSpeaking: true });

  expect(timeline.durationSec).toBeCloseTo(7);
});

test('keeps the head still in an action that excludes it', () => {
  const { motion } = createTimeline({ excludesHead: true });

  expect(motion.poses.map((pose) => pose.angles.HeadYaw)).toEqual([0, 0]);
});

test('stretches a pose that the robot cannot reach in its duration', () => {
  const [pose] = createPoses(1, 0.2);
  const poses = [{ ...pose, angles: { ...pose.angles, HeadYaw: 105 } }];

  expect(createTimeline({ poses }).motion.poses[0].durationSec).toBe(0.5);
});
