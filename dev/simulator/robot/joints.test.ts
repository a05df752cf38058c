import { ZERO_POSTURE } from '@/lib/joints/postures';

import { createJoints } from './joints';

jest.useFakeTimers();

function startHalfFinishedMove() {
  const joints = createJoints(ZERO_POSTURE);
  const onEnd = jest.fn();
  joints.startMove({ HeadYaw: 40, HipPitch: -20 }, 1000, onEnd);
  jest.advanceTimersByTime(500);
  return { joints, onEnd };
}

test('interpolates linearly', () => {
  const { joints } = startHalfFinishedMove();

  expect(joints.getAngles()).toEqual({ ...ZERO_POSTURE, HeadYaw: 20, HipPitch: -10 });
});

test('completes at the target angles', () => {
  const { joints, onEnd } = startHalfFinishedMove();

  jest.advanceTimersByTime(500);

  expect(joints.getAngles()).toMatchObject({ HeadYaw: 40, HipPitch: -20 });
  expect(onEnd.mock.calls).toEqual([[true]]);
});

test('holds the current angles after a stop', () => {
  const { joints, onEnd } = startHalfFinishedMove();

  joints.stopMove();
  jest.advanceTimersByTime(1000);

  expect(joints.getAngles()).toMatchObject({ HeadYaw: 20, HipPitch: -10 });
  expect(onEnd.mock.calls).toEqual([[false]]);
});

test('continues the joints that a new move does not name', () => {
  const { joints } = startHalfFinishedMove();

  joints.startMove({ HeadYaw: -5 }, 100);
  jest.advanceTimersByTime(500);

  expect(joints.getAngles()).toMatchObject({ HeadYaw: -5, HipPitch: -20 });
});
