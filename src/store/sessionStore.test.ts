import { createConnectedStores } from '../../test/fakes/connectedStores';
import { createFakeRobot } from '../../test/fakes/fakeRobot';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('pings on connection and every 3 s', async () => {
  const { getPayloads } = await createConnectedStores();

  await jest.advanceTimersByTimeAsync(9000);

  expect(getPayloads('sendPing')).toHaveLength(4);
});

test('stays connected after one missed ping', async () => {
  const { robot, session } = await createConnectedStores();
  robot.replyMode = 'stall';
  await jest.advanceTimersByTimeAsync(4000);

  robot.replyMode = 'accept';
  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.getState().status).toBe('connected');
});

test('disconnects 6.5 s after the last inbound message', async () => {
  const { robot, session } = await createConnectedStores();
  await jest.advanceTimersToNextTimerAsync();
  robot.replyMode = 'stall';

  await jest.advanceTimersByTimeAsync(6499);
  expect(session.getState().status).toBe('connected');

  await jest.advanceTimersByTimeAsync(1);
  expect(session.getState().status).toBe('disconnected');
});

test('does not count time in the background as missed pings', async () => {
  const { robot, session, lifecycle } = await createConnectedStores();
  lifecycle.getState().setAppActive(false);
  robot.replyMode = 'stall';

  await jest.advanceTimersByTimeAsync(60_000);

  expect(session.getState().status).toBe('connected');
});

test('pings at once on return to the foreground', async () => {
  const { lifecycle, getPayloads } = await createConnectedStores();
  lifecycle.getState().setAppActive(false);

  lifecycle.getState().setAppActive(true);

  expect(getPayloads('sendPing')).toHaveLength(2);
});

test('closes the connection of a superseded attempt', async () => {
  const { services, session } = await createConnectedStores();
  const robots = { '10.0.0.2': createFakeRobot(), '10.0.0.3': createFakeRobot() };
  services.connectRobot = async (ip) => ({
    client: robots[ip].client,
    initialState: robots[ip].state,
  });

  await Promise.all([
    session.getState().connect('10.0.0.2'),
    session.getState().connect('10.0.0.3'),
  ]);

  expect(session.getState().ip).toBe('10.0.0.3');
  expect(robots['10.0.0.2'].isClosed).toBe(true);
});
