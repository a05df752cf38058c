import { STAND_POSTURE } from '@/lib/joints/postures';

import { createConnectedStores } from '../../../test/fakes/connectedStores';
import { ROUND_TRIP_MS } from '../../../test/fakes/fakeRobot';
import {
  createActionButton,
  createPoses,
  createSpeechButton,
} from '../../../test/fixtures/buttons';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createApp(angles = {}, robotOptions = {}) {
  const app = await createConnectedStores(robotOptions);
  app.robot.angles = { ...STAND_POSTURE, ...angles };
  return {
    ...app,
    async pressButton(moveName, waitMs = 100) {
      app.posture.getState().movePosture(moveName);
      await jest.advanceTimersByTimeAsync(waitMs);
    },
    getLastTargets: () => app.getPayloads('setJoints').at(-1),
  };
}

test.each([
  ['faceUp', { HeadPitch: -22 }],
  ['faceDown', { HeadPitch: -2 }],
  ['faceLeft', { HeadYaw: 10 }],
  ['faceRight', { HeadYaw: -10 }],
  ['faceCenter', { HeadYaw: 0, HeadPitch: 0 }],
  ['leanForward', { HipPitch: -5 }],
  ['leanBack', { HipPitch: 5 }],
  ['waistCenter', { HipPitch: 0, HipRoll: 0 }],
  ['stand', { ...STAND_POSTURE, HeadYaw: undefined, HeadPitch: undefined }],
])('%s sends only its own joints', async (moveName, expectedAngles) => {
  const { pressButton, getPayloads } = await createApp();

  await pressButton(moveName);

  expect(getPayloads('setJoints')).toEqual([expectedAngles]);
});

describe('the start of a step', () => {
  test('is the previous target for five quick steps', async () => {
    const { pressButton, getLastTargets } = await createApp();

    for (let stepCount = 0; stepCount < 5; stepCount += 1) await pressButton('faceLeft', 8);

    expect(getLastTargets()).toEqual({ HeadYaw: 50 });
  });

  test('is the measured angle after a pause', async () => {
    const { robot, pressButton, getLastTargets } = await createApp();
    await pressButton('faceLeft', 2000);
    robot.angles = { ...robot.angles, HeadYaw: -40 };

    await pressButton('faceLeft');

    expect(getLastTargets()).toEqual({ HeadYaw: -30 });
  });

  test('is the measured angle after a short action', async () => {
    const { robot, playback, pressButton, getLastTargets } = await createApp();
    await pressButton('faceLeft');
    robot.angles = { ...STAND_POSTURE, HeadYaw: -90 };
    playback.getState().playPose(robot.angles, 0.5);
    await jest.advanceTimersByTimeAsync(600);

    await pressButton('faceLeft');

    expect(getLastTargets()).toEqual({ HeadYaw: -80 });
  });

  test('is measured again if a pose was stopped during the measurement', async () => {
    const { robot, playback, pressButton, getLastTargets } = await createApp();
    playback.getState().playPose({ ...STAND_POSTURE, HeadYaw: 90 }, 2);
    await jest.advanceTimersByTimeAsync(500);
    await pressButton('faceLeft', 0);

    playback.getState().playSpeech(createSpeechButton());
    await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);
    robot.angles = { ...STAND_POSTURE, HeadYaw: 25 };
    await jest.advanceTimersByTimeAsync(100);

    expect(getLastTargets()).toEqual({ HeadYaw: 35 });
  });

  test('is not a refused target', async () => {
    const { robot, pressButton, getLastTargets } = await createApp();
    robot.refusedCallNames = ['setJoints'];
    await pressButton('faceCenter');

    await pressButton('faceUp');

    expect(getLastTargets()).toEqual({ HeadPitch: -22 });
  });
});

test('two quick taps on one point of the live picture turn the head once', async () => {
  const { posture, getLastTargets } = await createApp();

  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    posture.getState().turnHead(20, 5);
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(getLastTargets()).toEqual({ HeadYaw: 20, HeadPitch: -7 });
});

test('with 600 ms replies, Face right and then Waist centre both move', async () => {
  const { robot, pressButton, getPayloads } = await createApp();
  robot.roundTripMs = 600;

  await pressButton('faceRight');
  await pressButton('waistCenter', 2000);

  expect(getPayloads('setJoints')).toEqual([{ HeadYaw: -10 }, { HipRoll: 0, HipPitch: 0 }]);
});

test('a robot that can retarget gets each of ten taps a second', async () => {
  const { robot, pressButton, getPayloads } = await createApp({}, { isPepper: true });
  robot.roundTripMs = 150;

  for (let tapCount = 0; tapCount < 4; tapCount += 1) await pressButton('faceLeft');

  expect(getPayloads('retargetJoints').map(({ HeadYaw }) => HeadYaw)).toEqual([10, 20, 30, 40]);
});

test('turning a lowered head raises it clear of the shoulder', async () => {
  const { pressButton, getLastTargets } = await createApp({ HeadYaw: 81.4, HeadPitch: 16 });

  await pressButton('faceLeft');

  expect(getLastTargets()).toEqual({ HeadYaw: 91.4, HeadPitch: 13.5 });
});

test('a move that the stop after a drive halted is sent again', async () => {
  const app = await createApp({ HeadYaw: 90 });
  await app.pressButton('faceCenter');
  app.holdBothPads();
  await jest.advanceTimersByTimeAsync(205);

  app.releaseBothPads();
  await jest.advanceTimersByTimeAsync(2000);

  expect(app.getCallNames().at(-1)).toBe('setJoints');
  expect(app.getPayloads('setJoints')).toEqual(Array(2).fill({ HeadYaw: 0, HeadPitch: 0 }));
});

test('STOP right after a release keeps that move from being sent again', async () => {
  const app = await createApp({ HeadYaw: 90 });
  await app.pressButton('faceCenter');
  app.holdBothPads();
  app.releaseBothPads();

  app.motion.stopRobot();
  await jest.advanceTimersByTimeAsync(2000);

  expect(app.getCalls('setJoints')).toHaveLength(1);
});

test('a Face step takes the head from the remaining poses of an action', async () => {
  const { playback, pressButton, getLastTargets } = await createApp();
  playback.getState().playAction(createActionButton({ poses: createPoses(2, 1) }));
  await jest.advanceTimersByTimeAsync(100);

  await pressButton('faceLeft', 3000);

  expect(Object.keys(getLastTargets())).toEqual(Object.keys(STAND_POSTURE).slice(2));
});

test('Stand ends the poses of an action', async () => {
  const { playback, pressButton, getCallNames } = await createApp();
  playback.getState().playAction(createActionButton({ poses: createPoses(3, 1) }));
  await jest.advanceTimersByTimeAsync(100);

  await pressButton('stand', 5000);

  expect(getCallNames()).toEqual(['setJoints', 'stopMotion', 'setJoints']);
});

describe('on a stalled link', () => {
  test('a move is never sent', async () => {
    const { robot, pressButton, getCallNames } = await createApp();
    robot.stallLink();
    await pressButton('waistCenter', 5000);

    robot.restoreLink();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCallNames()).toEqual([]);
  });

  test('a step more than 500 ms after the last reply is never sent', async () => {
    const { robot, pressButton, getCalls } = await createApp();
    await pressButton('faceLeft', 600);
    robot.stallLink();

    await pressButton('faceLeft', 5000);

    expect(getCalls('setJoints')).toHaveLength(1);
  });

  test('a step that was sent and timed out is followed by its stop', async () => {
    const { robot, pressButton, getCallNames } = await createApp();
    await pressButton('faceLeft');
    robot.stallLink();

    await pressButton('faceLeft', 3000);

    expect(getCallNames()).toEqual(['setJoints', 'setJoints', 'stopMotion']);
  });

  test('the button shows that it is pending', async () => {
    const { robot, posture, pressButton } = await createApp();
    robot.stallLink();

    await pressButton('faceUp', 1000);

    expect(posture.getState().pendingMoveName).toBe('faceUp');
  });
});
