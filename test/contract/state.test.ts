import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';

const MANUAL_TRANSITIONS = {
  wakeDurationMs: Infinity,
  restDurationMs: Infinity,
  autonomousLifeDurationMs: Infinity,
};

describe.each(ROBOT_CASES)('%s', (_name, options) => {
  test("connects with the robot's state", async () => {
    const state = { awake: false, autonomousLife: false, volume: 35 };

    const { initialState } = await connectToSimulator({ ...options, ...state });

    expect(initialState).toMatchObject(state);
  });

  test('passes the result of getState to the state listeners', async () => {
    const { client, robot, states } = await connectToSimulator(options);
    robot.updateStatus({ volume: 12 });

    const state = await client.getState();

    expect(state.volume).toBe(12);
    expect(states.at(-1)).toEqual(state);
  });

  test('has reported the new volume when setVolume resolves', async () => {
    const { client, states } = await connectToSimulator(options);

    await client.setVolume(73);

    expect(states.at(-1)?.volume).toBe(73);
  });

  test.each([
    ['setAwake', 'awake', true],
    ['setAwake', 'awake', false],
    ['setAutonomousLife', 'autonomousLife', true],
    ['setAutonomousLife', 'autonomousLife', false],
  ])('%s reports %s=%s only after the transition', async (method, field, value) => {
    const robotOptions = { ...options, ...MANUAL_TRANSITIONS, [field]: !value };
    const { client, robot } = await connectToSimulator(robotOptions);

    await client[method](value);
    expect(await client.getState()).toHaveProperty(field, !value);

    robot.power.completeTransitions();
    expect(await client.getState()).toHaveProperty(field, value);
  });

  test('has no battery level for a robot that reports none', async () => {
    const { initialState } = await connectToSimulator({ ...options, batteryPercent: undefined });

    expect(initialState.batteryPercent).toBeUndefined();
  });
});

describe.each(ROBOT_CASES.filter(([, options]) => !options.isMinimal))('%s', (_name, options) => {
  test('reports the battery level', async () => {
    const { initialState } = await connectToSimulator({ ...options, batteryPercent: 14 });

    expect(initialState.batteryPercent).toBe(14);
  });
});
