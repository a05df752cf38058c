import { createConnectedStores } from '../../test/fakes/connectedStores';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test.each([
  ['faceUp', { HeadPitch: -22 }],
  ['faceDown', { HeadPitch: -2 }],
  ['faceLeft', { HeadYaw: 10 }],
  ['faceRight', { HeadYaw: -10 }],
  ['leanForward', { HipPitch: -5 }],
  ['leanBack', { HipPitch: 5 }],
])('%s moves a standing robot to %j', async (stepName, expectedAngles) => {
  const { posture, getPayloads } = await createConnectedStores();

  posture.getState().stepPosture(stepName);
  await jest.advanceTimersByTimeAsync(100);

  expect(getPayloads('setJoints')).toEqual([expectedAngles]);
});

test('five quick steps add up to 50°', async () => {
  const { posture, getPayloads } = await createConnectedStores();

  for (let stepCount = 0; stepCount < 5; stepCount += 1) {
    posture.getState().stepPosture('faceLeft');
    await jest.advanceTimersByTimeAsync(8);
  }
  await jest.advanceTimersByTimeAsync(100);

  expect(getPayloads('setJoints').at(-1)).toEqual({ HeadYaw: 50 });
});

test('a step after a pause starts from the measured angle', async () => {
  const { robot, posture, getPayloads } = await createConnectedStores();
  posture.getState().stepPosture('faceLeft');
  await jest.advanceTimersByTimeAsync(2000);
  robot.angles = { ...robot.angles, HeadYaw: -40 };

  posture.getState().stepPosture('faceLeft');
  await jest.advanceTimersByTimeAsync(100);

  expect(getPayloads('setJoints').at(-1)).toEqual({ HeadYaw: -30 });
});

test('a refused target is not the start of the next step', async () => {
  const { robot, posture, getPayloads } = await createConnectedStores();
  robot.replyMode = 'refuse';
  posture.getState().centerPosture('face');
  await jest.advanceTimersByTimeAsync(100);
  robot.replyMode = 'accept';

  posture.getState().stepPosture('faceUp');
  await jest.advanceTimersByTimeAsync(100);

  expect(getPayloads('setJoints').at(-1)).toEqual({ HeadPitch: -22 });
});

test('centring discards a step that still waits for its measurement', async () => {
  const { posture, getPayloads } = await createConnectedStores();

  posture.getState().stepPosture('faceLeft');
  posture.getState().centerPosture('face');
  await jest.advanceTimersByTimeAsync(100);

  expect(getPayloads('setJoints')).toEqual([{ HeadYaw: 0, HeadPitch: 0 }]);
});

test('an unanswered step is pending until it times out', async () => {
  const { robot, posture } = await createConnectedStores();
  robot.replyMode = 'stall';

  posture.getState().stepPosture('faceUp');
  await jest.advanceTimersByTimeAsync(1000);
  expect(posture.getState().pendingButtonName).toBe('faceUp');

  await jest.advanceTimersByTimeAsync(2000);
  expect(posture.getState().pendingButtonName).toBeUndefined();
});
