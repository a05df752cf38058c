import {
  advanceTime,
  advanceUntilSettled,
  connectToPepper,
} from '../../../../../test/naoqi/inMemoryPepper';

test('reads a change that was made on the robot', async () => {
  const { client, robot } = await connectToPepper();
  const changes = { awake: false, autonomousLife: false, volume: 0, batteryPercent: 12 };
  robot.updateStatus(changes);

  expect(await advanceUntilSettled(client.getState())).toMatchObject(changes);
});

test('reports no battery when the robot cannot read it', async () => {
  const { initialState } = await connectToPepper({ batteryPercent: undefined });

  expect(initialState.batteryPercent).toBeUndefined();
});

test('does not replace a reading with an older one that completes later', async () => {
  const { client, network, states } = await connectToPepper({ volume: 50 });
  const olderReading = client.getState();
  network.oneWayDelayMs = 1000;
  await advanceTime(20);
  network.oneWayDelayMs = 20;

  await advanceUntilSettled(Promise.all([client.setVolume(70), olderReading]));

  expect(states.map(({ volume }) => volume)).toEqual([70, 70]);
});

test.each([
  [[], []],
  [['HeadYaw', 'HeadPitch'], ['head']],
  [
    ['LShoulderPitch', 'RHand'],
    ['leftArm', 'rightArm'],
  ],
  [
    ['KneePitch', 'WheelB', 'Battery'],
    ['hips', 'wheels', 'battery'],
  ],
])('reports the hot devices %j as the parts %j', async (hotDevices, expected) => {
  const { client } = await connectToPepper({ hotDevices });

  expect((await advanceUntilSettled(client.getState())).hotParts).toEqual(expected);
});
