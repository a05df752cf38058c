import {
  advanceTime,
  advanceUntilSettled,
  connectToPepper,
} from '../../../../test/naoqi/inMemoryPepper';

test('reads a change that was made on the robot', async () => {
  const { client, robot } = await connectToPepper();
  const changes = { awake: false, autonomousLife: false, volume: 0, batteryPercent: 12 };
  robot.updateStatus(changes);

  expect(await advanceUntilSettled(client.getState())).toEqual({ ...changes, speaking: false });
});

test('reports no battery when the robot cannot read it', async () => {
  const { initialState } = await connectToPepper({ batteryPercent: undefined });

  expect(initialState.batteryPercent).toBeUndefined();
});

test('counts the life state interactive as enabled', async () => {
  const { client, network } = await connectToPepper({ autonomousLife: false });
  network.rewriteFrame = (frame) => [frame.replace('disabled', 'interactive')];

  expect(await advanceUntilSettled(client.getState())).toMatchObject({ autonomousLife: true });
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

test('accepts a wake-up at once and emits the state when it completes', async () => {
  const { client, states, errors } = await connectToPepper({
    awake: false,
    wakeDurationMs: 30_000,
  });

  await advanceUntilSettled(client.setAwake(true));
  expect(states).toEqual([]);

  await advanceTime(30_100);
  expect(states).toMatchObject([{ awake: true }]);
  expect(errors).toEqual([]);
});

test('reports a wake-up that never completes', async () => {
  const { client, errors } = await connectToPepper({ awake: false, wakeDurationMs: Infinity });

  await advanceUntilSettled(client.setAwake(true));
  await advanceTime(60_000);

  expect(errors).toMatchObject([{ code: 'timeout' }]);
});

test('emits that the robot rests when autonomous life is disabled', async () => {
  const { client, states } = await connectToPepper({ restsWhenLifeDisabled: true });

  await advanceUntilSettled(client.setAutonomousLife(false));
  await advanceTime(5100);

  expect(states).toMatchObject([{ autonomousLife: false, awake: false }]);
});

test.each([
  [false, [['solitary']]],
  [true, []],
])(
  'enabling autonomous life from autonomousLife=%s calls setState with %j',
  async (autonomousLife, expected) => {
    const { client, getCalls } = await connectToPepper({ autonomousLife });

    await advanceUntilSettled(client.setAutonomousLife(true));

    expect(getCalls('setState').map(({ args }) => args)).toEqual(expected);
  },
);

test('reports an unfinished setup wizard', async () => {
  const { client, errors } = await connectToPepper({ isSetupWizardUnfinished: true });

  await advanceUntilSettled(client.setAutonomousLife(false));
  await advanceTime(100);

  expect(errors).toMatchObject([{ code: 'setupWizardUnfinished' }]);
});
