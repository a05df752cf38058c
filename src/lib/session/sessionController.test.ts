import { RobotError } from '@/lib/robot/robotError';

import { createConnectedStores, ROBOT_IP } from '../../../test/fakes/connectedStores';
import { ROUND_TRIP_MS } from '../../../test/fakes/fakeRobot';
import { createActionButton } from '../../../test/fixtures/buttons';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createApp() {
  const app = await createConnectedStores();
  app.services.connectRobot.mockClear();
  return {
    ...app,
    getStatus: () => app.session.getState().session.status,
    async leaveApp(durationMs) {
      app.lifecycle.setAppActive(false);
      await jest.advanceTimersByTimeAsync(durationMs);
      app.lifecycle.setAppActive(true);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

describe('the heartbeat', () => {
  test('pings on connection and every 3 s', async () => {
    const { getCalls } = await createApp();

    await jest.advanceTimersByTimeAsync(9000);

    expect(getCalls('sendPing')).toHaveLength(4);
  });

  test('tolerates one missed ping', async () => {
    const { robot } = await createApp();
    robot.stallLink();
    await jest.advanceTimersByTimeAsync(4000);

    robot.restoreLink();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(robot.isClosed).toBe(false);
  });

  test.each([
    [6499, 'connected'],
    [6500, 'lost'],
  ])('after %d ms of silence leaves the session %s', async (silenceMs, expectedStatus) => {
    const { robot, getStatus } = await createApp();
    await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

    robot.stallLink();
    await jest.advanceTimersByTimeAsync(silenceMs);

    expect(getStatus()).toBe(expectedStatus);
  });

  test('disconnects from a robot whose replies all take 3.2 s', async () => {
    const { robot, getStatus } = await createApp();

    robot.roundTripMs = 3200;
    await jest.advanceTimersByTimeAsync(9000);

    expect(getStatus()).toBe('lost');
  });

  test('does not count time in the background as missed pings', async () => {
    const { robot, leaveApp } = await createApp();
    robot.stallLink();

    await leaveApp(60_000);

    expect(robot.isClosed).toBe(false);
  });

  test('pings at once on return to the foreground', async () => {
    const { leaveApp, getCalls } = await createApp();

    await leaveApp(0);

    expect(getCalls('sendPing')).toHaveLength(2);
  });
});

describe('a lost link', () => {
  async function loseLink() {
    const app = await createApp();
    app.network.isRobotReachable = false;
    app.robot.closeFromRobot();
    return app;
  }

  test('is retried after 1, 2, 4 and then every 8 s, for two minutes', async () => {
    const { services } = await loseLink();
    const attemptTimesSec = [];

    for (let elapsedSec = 1; elapsedSec <= 300; elapsedSec += 1) {
      await jest.advanceTimersByTimeAsync(1000);
      if (services.connectRobot.mock.calls.splice(0).length > 0) attemptTimesSec.push(elapsedSec);
    }

    expect(attemptTimesSec).toEqual([
      1, 3, 7, 15, 23, 31, 39, 47, 55, 63, 71, 79, 87, 95, 103, 111, 119,
    ]);
  });

  test('is connected again without a tap', async () => {
    const { network, getStatus } = await loseLink();
    await jest.advanceTimersByTimeAsync(10_000);

    network.isRobotReachable = true;
    await jest.advanceTimersByTimeAsync(8000);

    expect(getStatus()).toBe('connected');
  });

  test('is retried once on returning from an hour in the background', async () => {
    const { services, leaveApp } = await loseLink();

    await leaveApp(3_600_000);

    expect(services.connectRobot).toHaveBeenCalledTimes(1);
  });

  test('is not retried after Disconnect', async () => {
    const { services, session } = await loseLink();

    session.getState().disconnect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.connectRobot).not.toHaveBeenCalled();
  });

  test('is not retried after a failure that needs the operator', async () => {
    const { services, leaveApp } = await loseLink();
    services.connectRobot.mockRejectedValue(new RobotError('unauthorized', 'status=401'));

    await jest.advanceTimersByTimeAsync(60_000);
    await leaveApp(1000);

    expect(services.connectRobot).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['drive', (app) => app.holdBothPads()],
    ['action', (app) => app.playback.getState().playAction(createActionButton({ delaySec: 3 }))],
  ])('resumes no %s', async (_title, startActivity) => {
    const app = await createApp();
    startActivity(app);
    app.robot.closeFromRobot();
    await jest.advanceTimersByTimeAsync(0);
    app.robot.calls.length = 0;

    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.getStatus()).toBe('connected');
    expect(app.getCallNames()).toEqual([]);
  });
});

describe('an attempt that failed where the OS asks for local network access', () => {
  async function failAttempt() {
    const app = await createApp();
    app.services.networkStatus.requiresLocalNetworkPermission = true;
    app.network.isRobotReachable = false;
    await app.session.getState().connect(ROBOT_IP);
    app.network.isRobotReachable = true;
    return app;
  }

  test('is retried on returning from the prompt', async () => {
    const { leaveApp, getStatus } = await failAttempt();

    await leaveApp(5000);

    expect(getStatus()).toBe('connected');
  });

  test('is not retried an hour later', async () => {
    const { leaveApp, getStatus } = await failAttempt();

    await leaveApp(3_600_000);

    expect(getStatus()).toBe('failed');
  });

  test('is not retried after the address was edited', async () => {
    const { connectForm, leaveApp, getStatus } = await failAttempt();
    connectForm.getState().setAddress('10.0.0.2');

    await leaveApp(5000);

    expect(getStatus()).toBe('failed');
  });
});

test('closes the connection of a superseded attempt', async () => {
  const { session, robots } = await createApp();

  await Promise.all(['10.0.0.2', '10.0.0.3'].map((ip) => session.getState().connect(ip)));

  expect(robots.map((robot) => robot.isClosed)).toEqual([true, true, false]);
});
