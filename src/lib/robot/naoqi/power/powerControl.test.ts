import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
} from '../../../../../test/naoqi/inMemoryPepper';

test('counts the life state interactive as enabled', async () => {
  const { client, network } = await connectToPepper({ autonomousLife: false });
  network.rewriteFrame = (frame) => [frame.replace('disabled', 'interactive')];

  expect(await advanceUntilSettled(client.getState())).toMatchObject({ autonomousLife: true });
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
  const { client, states } = await connectToPepper();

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

test('is not awake while wakeUp runs with stiff legs, on any connection', async () => {
  const { client } = await connectToPepper({ awake: false });
  await advanceUntilSettled(client.setAwake(true));
  await advanceTime(5000);

  const states = [
    await advanceUntilSettled(client.getState()),
    (await connectClient()).initialState,
  ];

  expect(states).toMatchObject([{ awake: false }, { awake: false }]);
});

test('counts its own wake-up of an awake robot as done when wakeUp has returned', async () => {
  const { client, states } = await connectToPepper({ wakeDurationMs: 2000 });
  await advanceUntilSettled(client.setAwake(true));

  await advanceUntilSettled(client.getState());
  await advanceTime(2100);

  expect(states).toMatchObject([{ awake: false }, { awake: true }]);
});

test("stays awake during another connection's wake-up of an awake robot", async () => {
  const { client } = await connectToPepper();
  const otherPhone = await connectClient();

  await advanceUntilSettled(otherPhone.client.setAwake(true));

  expect(await advanceUntilSettled(client.getState())).toMatchObject({ awake: true });
});

test('is not awake on a connection that opens during a rest', async () => {
  const { client } = await connectToPepper();
  await advanceUntilSettled(client.setAutonomousLife(false));

  const { initialState } = await connectClient();

  expect(initialState.awake).toBe(false);
});

test("trusts the stiff legs when another connection's wake-up reports no end for 60 s", async () => {
  const { client } = await connectToPepper({ awake: false, wakeDurationMs: Infinity });
  await advanceUntilSettled(client.setAwake(true));
  const otherPhone = await connectClient();

  await advanceTime(61_000);

  expect(await advanceUntilSettled(otherPhone.client.getState())).toMatchObject({ awake: true });
});

test.each(['setAwake', 'setAutonomousLife'])('%s rejects a forbidden wake-up', async (method) => {
  const { client } = await connectToPepper({
    awake: false,
    autonomousLife: false,
    isWakeUpForbidden: true,
  });

  await expect(advanceUntilSettled(client[method](true))).rejects.toMatchObject({
    code: 'wakeUpForbidden',
  });
});

test('reports a wakeUp that returns with the robot still resting', async () => {
  const { client, robot, errors } = await connectToPepper({ awake: false });
  await advanceUntilSettled(client.setAwake(true));

  robot.power.cancelAwakeTransition();
  await advanceTime(100);

  expect(errors).toMatchObject([{ code: 'wakeUpForbidden' }]);
});

test.each([true, false])('reports isInSafeguard=%s with Life on', async (isInSafeguard) => {
  const { initialState } = await connectToPepper({ isInSafeguard });

  expect(initialState).toMatchObject({ autonomousLife: true, isInSafeguard });
});
