import { STAND_POSTURE } from '@/lib/joints/postures';

import {
  advanceTime,
  advanceUntilSettled,
  connectToPepper,
} from '../../../../test/naoqi/inMemoryPepper';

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

  test('lengthens the duration for the slowest joint', async () => {
    const { client } = await connectToPepper();

    const durationSec = await advanceUntilSettled(
      client.setJoints({ HeadYaw: 20, HipRoll: 20 }, 0.2),
    );

    expect(durationSec).toBeCloseTo((2 * 20) / 130);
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

  test('discards a move that has not been sent', async () => {
    const { client, robot } = await connectToPepper();

    await advanceUntilSettled(
      Promise.all([client.setJoints({ HeadYaw: 50 }, 1), client.stopMotion()]),
    );
    await advanceTime(2000);

    expect(robot.joints.getAngles()).toEqual(STAND_POSTURE);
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

  test('kills no task when the app has no move running', async () => {
    const { client, getCalls } = await connectToPepper({ awake: false });
    await advanceUntilSettled(client.setAwake(true));

    await advanceUntilSettled(client.stopMotion());

    expect(getCalls('killTasksUsingResources')).toEqual([]);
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
