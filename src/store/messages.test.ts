import { createConnectedStores } from '../../test/fakes/connectedStores';
import { createSpeechButton } from '../../test/fixtures/buttons';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each([
  ['setVolume', (app) => app.volume.getState().setVolume(80)],
  ['setJoints', (app) => app.posture.getState().movePosture('faceLeft')],
  ['startSpeech', (app) => app.playback.getState().playSpeech(createSpeechButton())],
  ['setAutonomousLife', (app) => app.motion.requestPowerChange('disableAutonomousLife')],
  ['stopMotion', (app) => app.motion.stopRobot()],
  [
    'sendDriveCommand',
    (app) => {
      app.releaseBothPads();
      app.holdBothPads();
    },
  ],
])('a refused %s', (callName, runCommand) => {
  async function refuseCommand() {
    const app = await createConnectedStores();
    app.robot.refusedCallNames = [callName];
    runCommand(app);
    await jest.advanceTimersByTimeAsync(500);
    return app;
  }

  test('is shown', async () => {
    const { getMessageText } = await refuseCommand();

    expect(getMessageText()).toBe('The robot refused.');
  });

  test('is no longer shown after a success', async () => {
    const app = await refuseCommand();
    app.robot.refusedCallNames = [];

    runCommand(app);
    await jest.advanceTimersByTimeAsync(500);

    expect(app.getMessageText()).toBeUndefined();
  });

  test('is no longer shown after a reconnection', async () => {
    const { robot, getMessageText } = await refuseCommand();

    robot.closeFromRobot();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getMessageText()).toBeUndefined();
  });
});

describe.each([
  [{ batteryPercent: 15 }, { batteryPercent: 16 }, /battery is low/],
  [{ hotParts: ['leftArm'] }, { hotParts: [] }, /Overheating: left arm/],
  [{ isInSafeguard: true }, { isInSafeguard: false }, /safeguard/],
])('the state %j', (warningState, clearedState, expectedText) => {
  test('shows a warning', async () => {
    const { robot, getMessageText } = await createConnectedStores();

    robot.reportState(warningState);

    expect(getMessageText()).toMatch(expectedText);
  });

  test('shows no second warning when it fluctuates', async () => {
    const { robot, getMessageText } = await createConnectedStores();
    robot.reportState(warningState);
    robot.reportState(clearedState);
    await jest.advanceTimersByTimeAsync(20_000);

    robot.reportState(warningState);

    expect(getMessageText()).toBeUndefined();
  });
});

test('a battery that was charged warns again', async () => {
  const { robot, getMessageText } = await createConnectedStores();

  [15, 80, 15].forEach((batteryPercent) => robot.reportState({ batteryPercent }));

  expect(getMessageText()).toMatch(/battery is low/);
});

test('a warning waits for the failure that is on the screen', async () => {
  const { robot, getMessageText } = await createConnectedStores();
  robot.reportError('refused', 'speech');
  robot.reportState({ hotParts: ['hips'] });

  await jest.advanceTimersByTimeAsync(13_000);

  expect(getMessageText()).toMatch(/Overheating: hips/);
});

test.each([
  [1, undefined],
  [2, 'The Wi-Fi link is slow. The robot may react late.'],
])('%d slow pings in a row show %s', async (pingCount, expectedText) => {
  const { robot, getMessageText } = await createConnectedStores();

  robot.roundTripMs = 400;
  await jest.advanceTimersByTimeAsync(pingCount * 3000 + 400);

  expect(getMessageText()).toBe(expectedText);
});
