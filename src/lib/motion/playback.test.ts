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

async function startAction(overrides = {}, robotOptions = {}) {
  const stores = await createConnectedStores(robotOptions);
  stores.playback.getState().playAction(createActionButton(overrides));
  await jest.advanceTimersByTimeAsync(2 * ROUND_TRIP_MS);
  return stores;
}

test('starts the delay when the speech ends', async () => {
  const { robot, getCalls } = await startAction({ speechText: 'Hi', delaySec: 1.5 });
  await jest.advanceTimersByTimeAsync(5000);
  const speechEndMs = Date.now();

  robot.reportState({ speaking: false });
  await jest.advanceTimersByTimeAsync(2000);

  expect(getCalls('setJoints')[0].timeMs - speechEndMs).toBe(1500 + ROUND_TRIP_MS);
});

test('starts the delay when the speech starts if the action moves while speaking', async () => {
  const { getCallNames } = await startAction({
    speechText: 'Hi',
    delaySec: 0.5,
    moveWhileSpeaking: true,
  });

  await jest.advanceTimersByTimeAsync(500);

  expect(getCallNames()).toEqual(['startSpeech', 'setJoints']);
});

test('waits at most 60 s for the speech to end', async () => {
  const { getCallNames } = await startAction({ speechText: 'Hi' });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getCallNames()).toEqual(['startSpeech', 'setJoints']);
});

function getIntervalsMs(calls) {
  return calls.slice(1).map((call, index) => call.timeMs - calls[index].timeMs);
}

test('sends six 1.0 s poses 1.0 s apart with 300 ms acknowledgements', async () => {
  const { robot, playback, getCalls } = await createConnectedStores();
  robot.roundTripMs = 300;

  playback.getState().playAction(createActionButton({ poses: createPoses(6, 1) }));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getIntervalsMs(getCalls('setJoints'))).toEqual(Array(5).fill(1000));
});

test('sends no further pose into a stalled link', async () => {
  const { robot, getCalls } = await startAction({ poses: createPoses(6, 1) });

  robot.stallLink();
  await jest.advanceTimersByTimeAsync(6000);

  expect(getCalls('setJoints')).toHaveLength(2);
});

describe('a pose that is too fast for a joint', () => {
  const poses = [105, 105].map((HeadYaw) => ({
    angles: { ...STAND_POSTURE, HeadYaw },
    durationSec: 0.2,
  }));

  test('is lengthened', async () => {
    const { getCalls } = await startAction({ poses });

    expect(getCalls('setJoints')[0].args[1]).toBe(0.5);
  });

  test('delays the next pose', async () => {
    const { getCalls } = await startAction({ poses });

    await jest.advanceTimersByTimeAsync(1000);

    expect(getIntervalsMs(getCalls('setJoints'))).toEqual([500]);
  });
});

test('an action that excludes the head sends the other 14 joints', async () => {
  const { getPayloads } = await startAction({ excludesHead: true });

  expect(Object.keys(getPayloads('setJoints')[0])).toEqual(Object.keys(STAND_POSTURE).slice(2));
});

test('an action speaks in its language', async () => {
  const { getPayloads } = await startAction({ speechText: 'Salut', language: 'fr' });

  expect(getPayloads('startSpeech')).toEqual([{ text: 'Salut', animated: false, language: 'fr' }]);
});

test('an animation plays in place of the poses', async () => {
  const { getCallNames } = await startAction({ animationId: 'Hey_1' }, { isPepper: true });

  await jest.advanceTimersByTimeAsync(5000);

  expect(getCallNames()).toEqual(['playAnimation']);
});

test('an animation says why it cannot play on a robot without any', async () => {
  const { getMessageText } = await startAction({ animationId: 'Hey_1' });

  expect(getMessageText()).toMatch(/Pepper animation/);
});

test('a new button stops the speech of a robot that reports no speaking', async () => {
  const { robot, playback, getCallNames } = await createConnectedStores();
  playback.getState().playSpeech(createSpeechButton());
  await jest.advanceTimersByTimeAsync(100);
  robot.reportState({ speaking: undefined });
  await jest.advanceTimersByTimeAsync(1000);

  playback.getState().playSpeech(createSpeechButton());

  expect(getCallNames()).toEqual(['startSpeech', 'stopSpeech', 'startSpeech']);
});

test('sends no stop after an action that completes', async () => {
  const { getCallNames } = await startAction();

  await jest.advanceTimersByTimeAsync(5000);

  expect(getCallNames()).toEqual(['setJoints', 'setJoints']);
});

test('a new button halts the running pose and discards the rest', async () => {
  const { playback, getCallNames } = await startAction();

  playback.getState().playSpeech(createSpeechButton());
  await jest.advanceTimersByTimeAsync(5000);

  expect(getCallNames()).toEqual(['setJoints', 'stopMotion', 'startSpeech']);
});

test('a new button ends the running speech without stopping the wheels', async () => {
  const { playback, holdBothPads, getCallNames } = await createConnectedStores();
  holdBothPads();

  playback.getState().playSpeech(createSpeechButton());
  playback.getState().playSpeech(createSpeechButton({ slot: 2 }));

  expect(getCallNames()).toEqual(['sendDriveCommand', 'startSpeech', 'stopSpeech', 'startSpeech']);
});

test('driving halts the running pose first and lets the speech continue', async () => {
  const { holdBothPads, getCallNames } = await startAction({
    speechText: 'Hi',
    moveWhileSpeaking: true,
  });

  holdBothPads();

  expect(getCallNames()).toEqual(['startSpeech', 'setJoints', 'stopMotion', 'sendDriveCommand']);
});

test('refused speech ends the sequence', async () => {
  const { robot, playback, getCallNames } = await createConnectedStores();
  robot.refusedCallNames = ['startSpeech'];

  playback.getState().playAction(createActionButton({ speechText: 'Hi' }));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getCallNames()).toEqual(['startSpeech']);
});

test('speech that times out is followed by its stop', async () => {
  const { robot, playback, getCallNames } = await createConnectedStores();
  robot.stallLink();

  playback.getState().playAction(createActionButton({ speechText: 'Hi' }));
  await jest.advanceTimersByTimeAsync(3000);

  expect(getCallNames()).toEqual(['startSpeech', 'stopSpeech']);
});

test('backgrounding ends the sequence', async () => {
  const { lifecycle, getPayloads } = await startAction({ delaySec: 1 });

  lifecycle.setAppActive(false);
  lifecycle.setAppActive(true);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getPayloads('setJoints')).toEqual([]);
});

describe('while the robot is asleep', () => {
  async function confirmWakePrompt() {
    const stores = await createConnectedStores();
    stores.robot.reportState({ awake: false });
    stores.playback.getState().playAction(createActionButton());
    stores.dialogs.getState().closeDialog('confirm');
    await jest.advanceTimersByTimeAsync(20_000);
    return stores;
  }

  test('an action plays after the robot has woken', async () => {
    const { robot, getCallNames } = await confirmWakePrompt();

    robot.reportState({ awake: true });
    await jest.advanceTimersByTimeAsync(5000);

    expect(getCallNames()).toEqual(['setAwake', 'setJoints', 'setJoints']);
  });

  test('only the latest request plays after the robot has woken', async () => {
    const { robot, playback, getPayloads } = await confirmWakePrompt();
    const angles = { ...STAND_POSTURE, HeadYaw: 30 };
    playback.getState().playPose(angles, 2);
    await jest.advanceTimersByTimeAsync(5000);

    robot.reportState({ awake: true });
    await jest.advanceTimersByTimeAsync(5000);

    expect(getPayloads('setJoints')).toEqual([angles]);
  });

  test('a declined action does not play when the robot wakes by itself', async () => {
    const { robot, playback, dialogs, getCallNames } = await createConnectedStores();
    robot.reportState({ awake: false });
    playback.getState().playAction(createActionButton());
    dialogs.getState().closeDialog();
    await jest.advanceTimersByTimeAsync(1000);

    robot.reportState({ awake: true });
    await jest.advanceTimersByTimeAsync(5000);

    expect(getCallNames()).toEqual([]);
  });

  test('STOP during the wake-up discards the action', async () => {
    const { robot, motion, getPayloads } = await confirmWakePrompt();

    motion.stopRobot();
    robot.reportState({ awake: true });
    await jest.advanceTimersByTimeAsync(5000);

    expect(getPayloads('setJoints')).toEqual([]);
  });

  test('speech plays without a prompt', async () => {
    const { robot, playback, getCallNames } = await createConnectedStores();
    robot.reportState({ awake: false });

    playback.getState().playSpeech(createSpeechButton());

    expect(getCallNames()).toEqual(['startSpeech']);
  });
});
