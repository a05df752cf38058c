import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';
import { waitUntil } from '../browser/support/waitUntil';

describe.each(ROBOT_CASES)('%s', (_name, options) => {
  test('drives forward for a positive linear velocity', async () => {
    const { client, robot } = await connectToSimulator(options);

    await client.sendDriveCommand({ linear: 0.35, turn: 0 });

    await waitUntil(() => expect(robot.base.getPosition().xM).toBeGreaterThan(0));
  });

  test('drives backward for a negative linear velocity', async () => {
    const { client, robot } = await connectToSimulator(options);

    await client.sendDriveCommand({ linear: -0.2, turn: 0 });

    await waitUntil(() => expect(robot.base.getPosition().xM).toBeLessThan(0));
  });

  test('turns left for a positive turn rate', async () => {
    const { client, robot } = await connectToSimulator(options);

    await client.sendDriveCommand({ linear: 0, turn: 0.5 });

    await waitUntil(() => expect(robot.base.getPosition().headingRad).toBeGreaterThan(0));
  });

  test('reports no error for a drive command that the next one replaced', async () => {
    const { client, simulator, errors } = await connectToSimulator(options);

    await waitUntil(() => {
      void Promise.allSettled([client.sendDriveCommand({ linear: 0.35, turn: 0 })]);
      expect(simulator.getCommands('drive').length).toBeGreaterThanOrEqual(3);
    });

    expect(errors).toEqual([]);
  });

  test('has halted the wheels when stopMotion resolves', async () => {
    const { client, robot } = await connectToSimulator(options);
    await client.sendDriveCommand({ linear: 0.35, turn: 0 });

    await client.stopMotion();

    expect(robot.base.isMoving()).toBe(false);
  });

  test('delivers stop while a drive command is unacknowledged', async () => {
    const { client, faults, simulator } = await connectToSimulator(options);
    faults.cutLink('downlink');

    void Promise.allSettled([
      client.sendDriveCommand({ linear: 0.35, turn: 0 }),
      client.stopMotion(),
    ]);

    await waitUntil(() => expect(simulator.getLastCommand()).toEqual({ name: 'stop' }));
  });

  test('stops within 0.53 m when the link is cut at full speed', async () => {
    const { client, faults, robot } = await connectToSimulator(options);
    await client.sendDriveCommand({ linear: 0.35, turn: 0 });

    faults.cutLink();

    await waitUntil(() => expect(robot.base.isMoving()).toBe(false));
    expect(robot.base.getPosition().travelM).toBeGreaterThan(0);
    expect(robot.base.getPosition().travelM).toBeLessThanOrEqual(0.53);
  });
});
