import { createConnectedStores } from '../../../test/fakes/connectedStores';
import { createActionButton, createSpeechButton } from '../../../test/fixtures/buttons';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startSpeakingAction(robotOptions = {}) {
  const app = await createConnectedStores(robotOptions);
  app.playback
    .getState()
    .playAction(createActionButton({ speechText: 'Hi', moveWhileSpeaking: true }));
  await jest.advanceTimersByTimeAsync(100);
  app.robot.calls.length = 0;
  return app;
}

describe('STOP', () => {
  test.each([false, true])(
    'stops what another phone started, with isPepper=%s',
    async (isPepper) => {
      const { motion, getCallNames } = await createConnectedStores({ isPepper });

      motion.stopRobot();

      expect(getCallNames()).toEqual(['stopMotion', 'stopSpeech']);
    },
  );

  test('sends each stop once, and nothing after them', async () => {
    const { motion, getCallNames } = await startSpeakingAction();

    motion.stopRobot();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getCallNames()).toEqual(['stopMotion', 'stopSpeech']);
  });

  test('leaves the joints of a Pepper alone while it goes to sleep', async () => {
    const { motion, dialogs, getCallNames } = await createConnectedStores({ isPepper: true });
    motion.requestPowerChange('sleep');
    dialogs.getState().closeDialog('confirm');
    await jest.advanceTimersByTimeAsync(1000);

    motion.stopRobot();

    expect(getCallNames()).toEqual(['setAwake', 'stopWheels', 'stopSpeech']);
  });
});

describe.each([
  ['backgrounding', ({ lifecycle }) => lifecycle.setAppActive(false)],
  ['disconnecting', ({ session }) => session.getState().disconnect()],
])('%s', (_title, runTrigger) => {
  test('sends nothing from an idle phone', async () => {
    const app = await createConnectedStores();

    runTrigger(app);

    expect(app.getCallNames()).toEqual([]);
  });

  test("stops this phone's pose and speech", async () => {
    const app = await startSpeakingAction();

    runTrigger(app);
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.getCallNames()).toEqual(['stopMotion', 'stopSpeech']);
  });

  test('leaves the wheels of a Pepper to the phone that drives it', async () => {
    const app = await startSpeakingAction({ isPepper: true });

    runTrigger(app);

    expect(app.getCallNames()).toEqual(['stopJoints', 'stopSpeech']);
  });

  test('sends nothing once the speech has ended', async () => {
    const app = await createConnectedStores();
    app.playback.getState().playSpeech(createSpeechButton());
    await jest.advanceTimersByTimeAsync(100);
    app.robot.reportState({ speaking: false });
    await jest.advanceTimersByTimeAsync(0);

    runTrigger(app);

    expect(app.getCallNames()).toEqual(['startSpeech']);
  });
});
