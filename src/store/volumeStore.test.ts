import { createConnectedStores } from '../../test/fakes/connectedStores';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('a volume change on a stalled link is never sent', async () => {
  const { robot, volume, getCallNames } = await createConnectedStores();
  robot.stallLink();
  volume.getState().setVolume(80);
  await jest.advanceTimersByTimeAsync(5000);

  robot.restoreLink();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getCallNames()).toEqual([]);
});

test('only the later of two quick changes is sent', async () => {
  const { volume, getPayloads } = await createConnectedStores();

  volume.getState().setVolume(80);
  volume.getState().setVolume(20);
  await jest.advanceTimersByTimeAsync(100);

  expect(getPayloads('setVolume')).toEqual([20]);
});
