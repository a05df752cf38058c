import { createConnectedStores, ROBOT_IP } from '../../../test/fakes/connectedStores';
import { ROUND_TRIP_MS } from '../../../test/fakes/fakeRobot';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function confirmSleep(app, waitMs) {
  app.motion.requestPowerChange('sleep');
  app.dialogs.getState().closeDialog('confirm');
  await jest.advanceTimersByTimeAsync(waitMs);
  return { ...app, getPendingChange: () => app.power.getState().pendingChange };
}

describe('an accepted change', () => {
  const startChange = async () => confirmSleep(await createConnectedStores(), 44_000);

  test('blocks driving', async () => {
    const { holdBothPads, getCallNames } = await startChange();

    holdBothPads();

    expect(getCallNames()).toEqual(['setAwake']);
  });

  test('ends when the state confirms it', async () => {
    const { robot, getPendingChange } = await startChange();

    robot.reportState({ awake: false });

    expect(getPendingChange()).toBeUndefined();
  });

  test('fails with a message if it is unconfirmed after 45 s', async () => {
    const { getMessageText } = await startChange();

    await jest.advanceTimersByTimeAsync(1100);

    expect(getMessageText()).toBe('The robot did not confirm the change.');
  });

  test('is not ended by a speech failure', async () => {
    const { robot, getPendingChange } = await startChange();

    robot.reportError('refused', 'speech');

    expect(getPendingChange()).toBe('sleep');
  });
});

describe('on a stalled link', () => {
  test('Sleep is never sent', async () => {
    const app = await createConnectedStores();
    app.robot.stallLink();
    await confirmSleep(app, 5000);

    app.robot.restoreLink();
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.getCallNames()).toEqual([]);
  });

  test('STOP discards a change that has not been sent', async () => {
    const app = await createConnectedStores();
    app.robot.stallLink();
    await confirmSleep(app, 1000);

    app.motion.stopRobot();
    app.robot.restoreLink();
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.getCalls('setAwake')).toEqual([]);
  });
});

describe('a change that timed out after it was sent', () => {
  async function timeOutChange() {
    const app = await confirmSleep(await createConnectedStores(), ROUND_TRIP_MS);
    app.robot.stallLink();
    await jest.advanceTimersByTimeAsync(3000);
    return app;
  }

  test('says that it may still happen', async () => {
    const { getMessageText } = await timeOutChange();

    expect(getMessageText()).toMatch(/may still/);
  });

  test('stays pending across a reconnection', async () => {
    const { robots, getPendingChange } = await timeOutChange();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(robots).toHaveLength(2);
    expect(getPendingChange()).toBe('sleep');
  });

  test('is settled by the state on the next connection', async () => {
    const { robots, getPendingChange } = await timeOutChange();
    await jest.advanceTimersByTimeAsync(10_000);

    robots[1].reportState({ awake: false });

    expect(getPendingChange()).toBeUndefined();
  });

  test('is not pending on a connection an hour later', async () => {
    const { session, getPendingChange } = await timeOutChange();
    session.getState().disconnect();
    jest.setSystemTime(Date.now() + 3_600_000);

    await session.getState().connect(ROBOT_IP);

    expect(getPendingChange()).toBeUndefined();
  });

  test('is not pending on another robot', async () => {
    const { session, getPendingChange } = await timeOutChange();

    await session.getState().connect('10.0.0.2');

    expect(getPendingChange()).toBeUndefined();
  });
});

test.each([
  { isPepper: true, awake: true, change: 'disableAutonomousLife', asksFirst: true },
  { isPepper: true, awake: false, change: 'enableAutonomousLife', asksFirst: true },
  { isPepper: true, awake: true, change: 'enableAutonomousLife', asksFirst: false },
  { isPepper: true, awake: false, change: 'disableAutonomousLife', asksFirst: false },
  { isPepper: false, awake: true, change: 'disableAutonomousLife', asksFirst: false },
])(
  '$change with isPepper=$isPepper and awake=$awake has asksFirst=$asksFirst',
  async ({ isPepper, awake, change, asksFirst }) => {
    const { robot, motion, getCallNames } = await createConnectedStores({ isPepper });
    robot.reportState({ awake });

    motion.requestPowerChange(change);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCallNames()).toEqual(asksFirst ? [] : ['setAutonomousLife']);
  },
);

test('a link loss closes the prompt', async () => {
  const { robot, motion, dialogs } = await createConnectedStores();
  motion.requestPowerChange('sleep');

  robot.closeFromRobot();

  expect(dialogs.getState().dialog).toBeUndefined();
});
