import { createConnectedStores } from '../../test/fakes/connectedStores';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startLifeChange() {
  const stores = await createConnectedStores();
  stores.power.getState().setAutonomousLife(false);
  await jest.advanceTimersByTimeAsync(44_000);
  return stores;
}

test('a change stays pending until the state confirms it', async () => {
  const { robot, power } = await startLifeChange();
  expect(power.getState().pendingChange).toBe('lifeOff');

  robot.reportState({ autonomousLife: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(power.getState().pendingChange).toBeUndefined();
});

test('a change that is unconfirmed after 45 s fails with a message', async () => {
  const { power, messages } = await startLifeChange();

  await jest.advanceTimersByTimeAsync(1100);

  expect(power.getState().pendingChange).toBeUndefined();
  expect(messages.getState().message.text.key).toBe('power.unconfirmed');
});

test('a link loss ends the pending change', async () => {
  const { robot, power } = await startLifeChange();

  robot.closeFromRobot();
  await jest.advanceTimersByTimeAsync(0);

  expect(power.getState().pendingChange).toBeUndefined();
});

test('a speech failure does not end the pending change', async () => {
  const { robot, power } = await startLifeChange();

  robot.reportError('refused', 'speech');
  await jest.advanceTimersByTimeAsync(0);

  expect(power.getState().pendingChange).toBe('lifeOff');
});
