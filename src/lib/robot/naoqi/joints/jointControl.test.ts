import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
} from '../../../../../test/naoqi/inMemoryPepper';

describe('units and limits', () => {
  test('sends radians, and a ratio for a hand', async () => {
    const { client, getCalls } = await connectToPepper();

    await advanceUntilSettled(client.setJoints({ HeadYaw: 90, LHand: 25 }, 2));

    expect(getCalls('angleInterpolation')[0]?.args).toEqual([
      ['HeadYaw', 'LHand'],
      [Math.PI / 2, 0.25],
      2,
      true,
    ]);
  });

  test('reads degrees, and percent for a hand, without clamping', async () => {
    const { client } = await connectToPepper({ awake: false });

    const angles = await advanceUntilSettled(client.getJoints());

    expect(angles).toMatchObject({ HipPitch: expect.closeTo(-59.5), RHand: expect.closeTo(60) });
  });

  test('clamps to the hardware range', async () => {
    const { client, robot } = await connectToPepper();

    await advanceUntilSettled(
      client.setJoints({ LShoulderRoll: 0, LElbowRoll: 0, HeadPitch: 90 }, 1),
    );
    await advanceTime(1000);

    expect(robot.joints.getAngles()).toMatchObject({
      LShoulderRoll: 0.5,
      LElbowRoll: -0.5,
      HeadPitch: 25.5,
    });
  });

  test('is kept from the casing by the robot at a large head yaw', async () => {
    const { client, robot } = await connectToPepper();

    void client.setJoints({ HeadYaw: -100, HeadPitch: 25 }, 1);
    await advanceTime(1100);

    expect(robot.joints.getAngle('HeadPitch')).toBe(13.5);
  });

  test.each(['setJoints', 'retargetJoints'])(
    'balances a lean by %s with the knee',
    async (method) => {
      const { client, robot } = await connectToPepper();

      void client[method]({ HipPitch: -20 }, 5, 4);
      await advanceTime(6000);

      expect(robot.joints.getAngle('KneePitch')).toBe(10);
    },
  );
});

describe('a sequence of 1 s poses at a 300 ms round trip', () => {
  /** Returns the times at which HeadYaw is at a pose's angle, sampled every 10 ms. */
  async function playPoses({ client, robot }) {
    const arrivalTimesMs = [];
    for (let timeMs = 0; timeMs <= 7000; timeMs += 10) {
      if (timeMs % 1000 === 0 && timeMs < 6000) {
        void client.setJoints({ HeadYaw: timeMs % 2000 === 0 ? -30 : 30 }, 1);
      }
      if (Math.abs(robot.joints.getAngle('HeadYaw')) === 30) arrivalTimesMs.push(timeMs);
      await advanceTime(10);
    }
    return arrivalTimesMs.slice(0, 6);
  }

  test('reaches each pose 1 s after the previous one', async () => {
    const pepper = await connectToPepper({ oneWayDelayMs: 150 });

    expect(await playPoses(pepper)).toEqual([1150, 2150, 3150, 4150, 5150, 6150]);
  });

  test('keeps its timing when the first pose has to replace a move', async () => {
    const pepper = await connectToPepper({ oneWayDelayMs: 150 });
    await advanceUntilSettled(pepper.client.setJoints({ HeadYaw: 20 }, 5));

    expect(await playPoses(pepper)).toEqual([1450, 2450, 3450, 4450, 5450, 6450]);
  });
});

describe('retargeting', () => {
  test('follows taps at 10 Hz over a 150 ms round trip', async () => {
    const { client, robot } = await connectToPepper({ oneWayDelayMs: 75 });

    for (let targetDeg = 10; targetDeg <= 90; targetDeg += 10) {
      void client.retargetJoints({ HeadYaw: targetDeg }, 100, 1);
      await advanceTime(100);

      expect(robot.joints.getAngle('HeadYaw')).toBeCloseTo(targetDeg - 7.5, 0);
    }
  });

  test('takes a joint over from a running interpolation', async () => {
    const { client, robot } = await connectToPepper();
    await advanceUntilSettled(client.setJoints({ HeadYaw: 100 }, 5));

    void client.retargetJoints({ HeadYaw: -10 }, 100, 0.1);
    await advanceTime(300);

    expect(robot.joints.getAngle('HeadYaw')).toBe(-10);
  });

  test.each(['stopJoints', 'stopMotion'])('halts on %s', async (method) => {
    const { client, robot } = await connectToPepper();
    void client.retargetJoints({ HeadYaw: 90 }, 100, 0.9);
    await advanceTime(300);

    void client[method]();
    await advanceTime(2000);

    expect(robot.joints.getAngle('HeadYaw')).toBeCloseTo(30);
  });

  test('is not halted by stopJoints once it has ended', async () => {
    const { client, getCalls } = await connectToPepper();
    void client.retargetJoints({ HeadYaw: 10 }, 25, 0.4);
    await advanceTime(500);

    await advanceUntilSettled(client.stopJoints());

    expect(getCalls('changeAngles')).toEqual([]);
  });

  test('ends at the newest target when the robot runs two steps in reverse order', async () => {
    const { client, robot, faults } = await connectToPepper();
    faults.setFault('setJoints', { type: 'delay', delayMs: 100 });
    void client.retargetJoints({ HeadYaw: 10 }, 100, 0.1);
    await advanceTime(20);
    faults.clearFault('setJoints');

    void client.retargetJoints({ HeadYaw: 20 }, 100, 0.2);
    await advanceTime(2000);

    expect(robot.joints.getAngle('HeadYaw')).toBe(20);
  });

  test('halts a step that the robot starts after the stop', async () => {
    const { client, robot, faults } = await connectToPepper();
    faults.setFault('setJoints', { type: 'delay', delayMs: 100 });
    void client.retargetJoints({ HeadYaw: 90 }, 100, 0.9);

    void client.stopJoints();
    await advanceTime(2000);

    expect(robot.joints.getAngle('HeadYaw')).toBeLessThan(5);
  });
});

describe('overlapping moves', () => {
  test('replaces a running move of the same joint without an error', async () => {
    const { client, robot, errors } = await connectToPepper();
    await advanceUntilSettled(client.setJoints({ HeadYaw: 100 }, 5));

    await advanceUntilSettled(client.setJoints({ HeadYaw: -10 }, 0.5));
    await advanceTime(500);

    expect(robot.joints.getAngles().HeadYaw).toBe(-10);
    expect(errors).toEqual([]);
  });

  test.each([20, 75, 200])(
    'ends at the last of five quick targets with oneWayDelayMs=%d',
    async (oneWayDelayMs) => {
      const { client, robot, errors } = await connectToPepper({ oneWayDelayMs });

      for (const angleDeg of [10, 20, 30, 40, 50]) {
        void client.setJoints({ HeadYaw: angleDeg }, 0.3);
        await advanceTime(180);
      }
      await advanceTime(2000);

      expect(robot.joints.getAngles().HeadYaw).toBe(50);
      expect(errors).toEqual([]);
    },
  );

  test('does not kill a move of other joints', async () => {
    const { client, getCalls } = await connectToPepper();
    await advanceUntilSettled(client.setJoints({ HipPitch: -10 }, 2));

    await advanceUntilSettled(client.setJoints({ HeadYaw: 10 }, 0.3));

    expect(getCalls('killTasksUsingResources')).toEqual([]);
  });

  test('keeps the timing of a hip move while one head move replaces another', async () => {
    const { client, robot } = await connectToPepper();
    void client.setJoints({ HipPitch: -10 }, 2);
    void client.setJoints({ HeadYaw: 50 }, 2);
    await advanceTime(1000);

    void client.setJoints({ HeadYaw: 0 }, 2);
    await advanceTime(1020);

    expect(robot.joints.getAngle('HipPitch')).toBe(-10);
  });

  test('completes the other joints of a move from which one joint is taken over', async () => {
    const { client, robot } = await connectToPepper();
    await advanceUntilSettled(client.setJoints({ HeadYaw: 60, LShoulderPitch: 0 }, 2));

    await advanceUntilSettled(client.setJoints({ HeadYaw: -10 }, 0.3));
    await advanceTime(2000);

    expect(robot.joints.getAngles()).toMatchObject({ HeadYaw: -10, LShoulderPitch: 0 });
  });
});

describe('stopping', () => {
  test('delivers a stop that is directly followed by a close', async () => {
    const { client, robot } = await connectToPepper();
    await advanceUntilSettled(client.setJoints({ HeadYaw: 100 }, 5));

    void Promise.allSettled([client.stopMotion()]);
    client.closeConnection();
    await advanceTime(20);

    expect(robot.joints.isMoving()).toBe(false);
  });

  test('discards a deferred move and the remainder of the move that it interrupted', async () => {
    const { client, getCalls } = await connectToPepper();
    await advanceUntilSettled(client.setJoints({ HeadYaw: 60, LShoulderPitch: 0 }, 2));

    await advanceUntilSettled(
      Promise.all([client.setJoints({ HeadYaw: 0 }, 1), client.stopMotion()]),
    );
    await advanceTime(2000);

    expect(getCalls('angleInterpolation')).toHaveLength(1);
  });

  test('completes a move that directly follows a stop, and resumes no stopped joint', async () => {
    const { client, robot } = await connectToPepper({ oneWayDelayMs: 75 });
    await advanceUntilSettled(client.setJoints({ HeadYaw: 60, LShoulderPitch: 0 }, 5));

    await advanceUntilSettled(
      Promise.all([client.stopMotion(), client.setJoints({ HeadYaw: -10 }, 1)]),
    );
    await advanceTime(6000);

    expect(robot.joints.getAngles().HeadYaw).toBe(-10);
    expect(robot.joints.getAngles().LShoulderPitch).toBeGreaterThan(85);
  });

  test('kills a move that the robot starts after the first kill request', async () => {
    const { client, robot, faults } = await connectToPepper();
    faults.setFault('setJoints', { type: 'delay', delayMs: 450 });
    void client.setJoints({ HeadYaw: 100 }, 5);
    await advanceTime(100);

    await advanceUntilSettled(client.stopMotion());
    await advanceTime(6000);

    expect(robot.joints.getAngles().HeadYaw).toBeLessThan(2);
  });

  test('kills a queued pose as soon as the pose before it has ended', async () => {
    const { client, robot } = await connectToPepper({ oneWayDelayMs: 20 });
    await advanceUntilSettled(client.setJoints({ HeadYaw: 30 }, 1));
    await advanceTime(880);
    await advanceUntilSettled(client.setJoints({ HeadYaw: -90 }, 5));

    await advanceUntilSettled(client.stopJoints());
    await advanceTime(25);

    expect(robot.joints.isMoving()).toBe(false);
  });

  test('kills a queued pose although the connection closes at once', async () => {
    const { client, robot } = await connectToPepper({ oneWayDelayMs: 20 });
    await advanceUntilSettled(client.setJoints({ HeadYaw: 30 }, 1));
    await advanceTime(880);
    await advanceUntilSettled(client.setJoints({ HeadYaw: -90 }, 5));

    void Promise.allSettled([client.stopJoints()]);
    client.closeConnection();
    await advanceTime(100);

    expect(robot.joints.isMoving()).toBe(false);
  });

  test('sends one kill request for its own move', async () => {
    const { client, getCalls } = await connectToPepper({ oneWayDelayMs: 150 });
    await advanceUntilSettled(client.setJoints({ HeadYaw: 100 }, 5));

    void client.stopMotion();
    await advanceTime(3000);

    expect(getCalls('killTasksUsingResources')).toHaveLength(1);
  });

  test.each([
    ['setAwake', true],
    ['setAwake', false],
    ['setAutonomousLife', true],
    ['setAutonomousLife', false],
  ])('leaves %s(%s) to finish, also from another phone', async (method, awake) => {
    const { client, robot } = await connectToPepper({ awake: !awake, autonomousLife: !awake });
    const otherPhone = await connectClient();
    await advanceUntilSettled(client[method](awake));

    await advanceUntilSettled(Promise.all([client.stopMotion(), otherPhone.client.stopMotion()]));
    await advanceTime(15_000);

    expect(robot.getStatus().awake).toBe(awake);
  });

  test('sends rest only after the last kill request', async () => {
    const { client, getCalls } = await connectToPepper({ oneWayDelayMs: 75 });
    await advanceUntilSettled(client.setJoints({ HeadYaw: 100 }, 5));

    await advanceUntilSettled(Promise.all([client.stopMotion(), client.setAwake(false)]));

    const lastKillAtMs = getCalls('killTasksUsingResources').at(-1)!.receivedAtMs;
    expect(getCalls('rest')[0]?.receivedAtMs).toBeGreaterThan(lastKillAtMs);
  });
});

test('reports a move that fails after its acknowledgement', async () => {
  const { client, faults, errors } = await connectToPepper();
  faults.setFault('setJoints', { type: 'refuse' });

  await advanceUntilSettled(client.setJoints({ HeadYaw: 10 }, 1));
  await advanceTime(100);

  expect(errors).toMatchObject([{ code: 'refused' }]);
});

describe("another connection's moves", () => {
  test.each(['setJoints', 'retargetJoints'])('stopMotion ends one by %s', async (method) => {
    const { client, robot } = await connectToPepper();
    await advanceUntilSettled(client[method]({ HeadYaw: 100 }, 5, 20));
    client.closeConnection();
    const reconnection = await connectClient();

    await advanceUntilSettled(reconnection.client.stopMotion());

    expect(robot.joints.isMoving()).toBe(false);
  });

  test('stopMotion also ends one that is queued', async () => {
    const { client, robot } = await connectToPepper();
    for (const otherPhone of [await connectClient(), await connectClient()]) {
      await advanceUntilSettled(otherPhone.client.setJoints({ HeadYaw: 100 }, 5));
    }

    await advanceUntilSettled(client.stopMotion());

    expect(robot.joints.isMoving()).toBe(false);
  });

  test('stopJoints leaves one running', async () => {
    const { client, robot } = await connectToPepper();
    const otherPhone = await connectClient();
    await advanceUntilSettled(otherPhone.client.setJoints({ HeadYaw: 100 }, 5));

    await advanceUntilSettled(client.stopJoints());
    await advanceTime(5000);

    expect(robot.joints.getAngle('HeadYaw')).toBe(100);
  });
});
