import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
  holdVelocity,
} from '../../../../../test/naoqi/inMemoryPepper';

const FULL_SPEED = { linear: 0.35, turn: 0 };
const SLOW_TURN = { linear: 0, turn: 0.08 };
const ZERO_VELOCITY = { linear: 0, turn: 0 };

describe('goals', () => {
  test.each([
    { linear: 0.2, turn: -0.4, distanceM: 0.3, angleRad: -0.6, limits: [0.2, 0.4] },
    { linear: -0.2, turn: 0, distanceM: -0.3, angleRad: 0, limits: [0.2, 0.2] },
    { linear: 9, turn: 9, distanceM: 0.525, angleRad: 0.75, limits: [0.35, 0.5] },
  ])(
    'sets a goal 1.5 s ahead for linear=$linear, turn=$turn',
    async ({ linear, turn, distanceM, angleRad, limits }) => {
      const { client, getCalls } = await connectToPepper();

      await advanceUntilSettled(client.sendDriveCommand({ linear, turn }));

      const moveConfig = Object.entries({ MaxVelXY: limits[0], MaxVelTheta: limits[1] });
      expect(getCalls('moveTo')[0]?.args).toEqual([
        expect.closeTo(distanceM),
        0,
        expect.closeTo(angleRad),
        moveConfig,
      ]);
    },
  );

  test('calls no motion method but moveTo, every 300 ms', async () => {
    const { client, gateway } = await connectToPepper();
    const connectCallCount = gateway.getCallRecords().length;

    await holdVelocity(client, FULL_SPEED, 3000);

    const names = gateway.getCallRecords().map(({ name }) => name);
    expect(names.slice(connectCallCount).filter((name) => name.startsWith('ALMotion'))).toEqual(
      Array(10).fill('ALMotion.moveTo'),
    );
  });

  test('drives without a pause or an error while goals replace each other', async () => {
    const { client, robot, errors } = await connectToPepper({ oneWayDelayMs: 75 });

    await holdVelocity(client, FULL_SPEED, 5000);

    expect(robot.base.getPosition().travelM).toBeCloseTo(0.35 * (5 - 0.075), 3);
    expect(errors).toEqual([]);
  });

  test('keeps renewing after the clock is set back', async () => {
    const { client, robot } = await connectToPepper();
    await holdVelocity(client, FULL_SPEED, 100);

    jest.setSystemTime(Date.now() - 60_000);
    await holdVelocity(client, FULL_SPEED, 2000);

    expect(robot.base.isMoving()).toBe(true);
  });

  test('sends at most two goals into a stalled link', async () => {
    const { client, network } = await connectToPepper();
    network.isCut = true;

    await holdVelocity(client, FULL_SPEED, 2500);

    expect(network.sentFrames.filter((frame) => frame.includes('moveTo'))).toHaveLength(2);
  });

  test('rejects a goal that is not acknowledged', async () => {
    const { client, network } = await connectToPepper();
    network.isCut = true;

    await expect(advanceUntilSettled(client.sendDriveCommand(FULL_SPEED))).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  test.each([0, 150, 279])(
    'stops within 0.53 m when the link is cut %d ms after a goal arrives',
    async (goalAgeMs) => {
      const { client, robot, network } = await connectToPepper();
      await holdVelocity(client, FULL_SPEED, 900);
      void client.sendDriveCommand(FULL_SPEED);
      await advanceTime(network.oneWayDelayMs + goalAgeMs);

      network.isCut = true;
      const travelAtCutM = robot.base.getPosition().travelM;
      await holdVelocity(client, FULL_SPEED, 5000);

      const travelM = robot.base.getPosition().travelM - travelAtCutM;
      expect(travelM).toBeCloseTo(0.525 - (0.35 * goalAgeMs) / 1000, 3);
      expect(robot.base.isMoving()).toBe(false);
    },
  );
});

describe('speed', () => {
  test.each([
    SLOW_TURN,
    { linear: -0.05, turn: 0.1 },
    { linear: 0.05, turn: 0.4 },
    { linear: 0.35, turn: -0.5 },
  ])('drives at and reports the requested %j', async (velocity) => {
    const { client, robot } = await connectToPepper();

    await holdVelocity(client, velocity, 1000);

    expect([robot.base.getVelocity(), client.getDrivenVelocity(velocity)]).toEqual([
      velocity,
      velocity,
    ]);
  });

  test('drives at and reports the minimum on a robot that refuses timed goals', async () => {
    const { client, robot, errors } = await connectToPepper({
      absentMethods: ['ALMotion.moveTo(ffff)'],
    });

    await holdVelocity(client, SLOW_TURN, 1000);

    expect(robot.base.getVelocity().turn).toBeCloseTo(0.2);
    expect(client.getDrivenVelocity(SLOW_TURN).turn).toBeCloseTo(0.2);
    expect(errors).toEqual([]);
  });
});

describe('stopping', () => {
  test('calls stopMove once on entering the dead zone', async () => {
    const { client, getCalls } = await connectToPepper();
    await holdVelocity(client, ZERO_VELOCITY, 500);
    await holdVelocity(client, FULL_SPEED, 100);

    await holdVelocity(client, ZERO_VELOCITY, 500);

    expect(getCalls('stopMove')).toHaveLength(1);
  });

  test('delivers a stop that is directly followed by a close', async () => {
    const { client, robot } = await connectToPepper();
    await holdVelocity(client, FULL_SPEED, 100);

    void Promise.allSettled([client.stopWheels()]);
    client.closeConnection();
    await advanceTime(20);

    expect(robot.base.isMoving()).toBe(false);
  });

  test('stops a goal that the robot starts after the first stopMove', async () => {
    const { client, robot, faults } = await connectToPepper();
    faults.setFault('drive', { type: 'delay', delayMs: 450 });
    await holdVelocity(client, FULL_SPEED, 100);

    await advanceUntilSettled(client.stopWheels());
    await advanceTime(3000);

    expect(robot.base.getPosition().travelM).toBeLessThan(0.35 * 0.14);
  });

  test('sends no goal until the stopped one has settled', async () => {
    const { client, faults, getCalls } = await connectToPepper();
    faults.setFault('drive', { type: 'delay', delayMs: 1050 });
    await holdVelocity(client, FULL_SPEED, 100);

    void client.stopWheels();
    await holdVelocity(client, FULL_SPEED, 1000);

    expect(getCalls('moveTo')).toHaveLength(1);
  });

  test('drives again directly after a stop, without reporting the stopped goal', async () => {
    const { client, robot, errors } = await connectToPepper();
    await holdVelocity(client, FULL_SPEED, 300);

    void client.stopWheels();
    await holdVelocity(client, FULL_SPEED, 200);

    expect(robot.base.isMoving()).toBe(true);
    expect(errors).toEqual([]);
  });

  test('follows the tilt within 300 ms of entering the dead zone, although braking takes 1.4 s', async () => {
    const { client, robot } = await connectToPepper({ oneWayDelayMs: 75 });
    await holdVelocity(client, FULL_SPEED, 1000);

    await holdVelocity(client, ZERO_VELOCITY, 100);
    await holdVelocity(client, { linear: -0.2, turn: 0 }, 200);

    expect(robot.base.getVelocity().linear).toBe(-0.2);
  });

  test.each([20, 75, 200])('calls stopMove once with oneWayDelayMs=%d', async (oneWayDelayMs) => {
    const { client, getCalls } = await connectToPepper({ oneWayDelayMs });
    await holdVelocity(client, FULL_SPEED, 1000);

    void client.stopWheels();
    await advanceTime(3000);

    expect(getCalls('stopMove')).toHaveLength(1);
  });

  test('lets a head move finish after stopWheels', async () => {
    const { client, robot } = await connectToPepper();
    await advanceUntilSettled(client.setJoints({ HeadYaw: 90 }, 1));

    void client.stopWheels();
    await advanceTime(1000);

    expect(robot.joints.getAngle('HeadYaw')).toBe(90);
  });

  test('reports a stopMove that fails after its acknowledgement', async () => {
    const { client, faults, errors } = await connectToPepper();
    faults.setFault('stop', { type: 'refuse' });

    await advanceUntilSettled(client.stopWheels());
    await advanceTime(100);

    expect(errors).toMatchObject([{ code: 'refused' }]);
  });
});

test.each([
  [{ hasObstacle: true }, 'blockedByObstacle'],
  [{ isChargingFlapOpen: true }, 'chargingFlapOpen'],
  [{ isDrivingForbidden: true }, 'drivingForbidden'],
])('reports a robot that is blocked by %j as %s', async (status, code) => {
  const { client, robot, errors } = await connectToPepper();
  await holdVelocity(client, FULL_SPEED, 100);

  robot.updateStatus(status);
  await holdVelocity(client, FULL_SPEED, 100);

  expect(errors).toMatchObject([{ code }]);
});

test('reports an internal stop without blaming an obstacle', async () => {
  const { client, robot, errors } = await connectToPepper();
  await holdVelocity(client, FULL_SPEED, 100);

  robot.base.stopMove();
  await advanceTime(100);

  expect(errors).toMatchObject([{ code: 'driveInterrupted' }]);
});

test("does not blame an earlier drive's obstacle for another phone's stop", async () => {
  const { client, robot, errors } = await connectToPepper({ hasObstacle: true });
  const otherPhone = await connectClient();
  await holdVelocity(otherPhone.client, FULL_SPEED, 100);
  robot.updateStatus({ hasObstacle: false });
  await holdVelocity(client, FULL_SPEED, 100);

  void otherPhone.client.stopMotion();
  await advanceTime(200);

  expect(errors).toMatchObject([{ code: 'driveInterrupted' }]);
});

describe('with a round trip longer than the renewal interval', () => {
  test('reports a blocked robot', async () => {
    const { client, errors } = await connectToPepper({ oneWayDelayMs: 200, hasObstacle: true });

    await holdVelocity(client, FULL_SPEED, 1000);

    expect(errors[0]).toMatchObject({ code: 'blockedByObstacle' });
  });

  test('does not report a replaced goal', async () => {
    const { client, errors } = await connectToPepper({ oneWayDelayMs: 200 });

    await holdVelocity(client, FULL_SPEED, 3000);

    expect(errors).toEqual([]);
  });
});
