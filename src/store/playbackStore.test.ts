import { createConnectedStores } from '../../test/fakes/connectedStores';
import { ROUND_TRIP_MS } from '../../test/fakes/fakeRobot';
import { createActionButton, createSpeechButton } from '../../test/fixtures/buttons';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startAction(overrides = {}) {
  const stores = await createConnectedStores();
  stores.playback.getState().playAction(createActionButton(overrides));
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);
  return stores;
}

test('starts the delay when the speech ends', async () => {
  const { robot, getCallNames } = await startAction({ speechText: 'Hi', delaySec: 1.5 });
  await jest.advanceTimersByTimeAsync(5000);

  robot.reportState({ speaking: false });
  await jest.advanceTimersByTimeAsync(1499);
  expect(getCallNames()).toEqual(['startSpeech']);

  await jest.advanceTimersByTimeAsync(1);
  expect(getCallNames()).toEqual(['startSpeech', 'setJoints']);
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

test('waits for the effective duration of a pose before the next', async () => {
  const { robot, playback } = await createConnectedStores();
  robot.client.setJoints = jest.fn(async () => 3);
  playback.getState().playAction(createActionButton());

  await jest.advanceTimersByTimeAsync(2999);
  expect(robot.client.setJoints).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(robot.client.setJoints).toHaveBeenCalledTimes(2);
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

test.each(['refuse', 'stall'])(
  'replyMode=%s for the speech ends the sequence',
  async (replyMode) => {
    const { robot, playback, getPayloads } = await createConnectedStores();
    robot.replyMode = replyMode;

    playback.getState().playAction(createActionButton({ speechText: 'Hi' }));
    robot.replyMode = 'accept';
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getPayloads('setJoints')).toEqual([]);
    expect(playback.getState().runningItem).toBeUndefined();
  },
);

test('backgrounding ends the sequence', async () => {
  const { lifecycle, getPayloads } = await startAction({ delaySec: 1 });

  lifecycle.getState().setAppActive(false);
  lifecycle.getState().setAppActive(true);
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

  test('STOP during the wake-up discards the action', async () => {
    const { robot, safety, getPayloads } = await confirmWakePrompt();

    safety.getState().stopRobot();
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
