import { JOINT_NAMES } from '@/lib/joints/jointLimits';
import { STAND_POSTURE } from '@/lib/joints/postures';

import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';
import { waitUntil } from '../browser/support/waitUntil';

function matchAngles(angles) {
  return Object.fromEntries(JOINT_NAMES.map((name) => [name, expect.closeTo(angles[name])]));
}

describe.each(ROBOT_CASES)('%s', (_name, options) => {
  test('reads all joints in degrees and the hands in percent', async () => {
    const { client } = await connectToSimulator(options);

    expect(await client.getJoints()).toEqual(matchAngles(STAND_POSTURE));
  });

  test("reads a resting robot's angles outside the limits unchanged", async () => {
    const { client } = await connectToSimulator({ ...options, awake: false });

    expect((await client.getJoints()).HipPitch).toBeCloseTo(-59.5);
  });

  test('moves only the requested joints', async () => {
    const { client, robot } = await connectToSimulator(options);

    await client.setJoints({ HeadYaw: 10, LHand: 70 }, 0.1);

    const expectedAngles = matchAngles({ ...STAND_POSTURE, HeadYaw: 10, LHand: 70 });
    await waitUntil(() => expect(robot.joints.getAngles()).toEqual(expectedAngles));
  });

  test('resolves before the move ends', async () => {
    const { client, robot } = await connectToSimulator(options);

    await client.setJoints({ HeadYaw: 30 }, 60);

    expect(robot.joints.isMoving()).toBe(true);
  });

  test('replaces a running move of the same joint', async () => {
    const { client, robot } = await connectToSimulator(options);
    await client.setJoints({ HeadYaw: 90 }, 60);

    await client.setJoints({ HeadYaw: -10 }, 0.1);

    await waitUntil(() => expect(robot.joints.getAngles().HeadYaw).toBeCloseTo(-10));
  });

  test('halts a joint move on stopMotion without reporting an error', async () => {
    const { client, robot, errors } = await connectToSimulator(options);
    await client.setJoints({ HeadYaw: 90 }, 60);

    await client.stopMotion();
    await client.sendPing();

    expect(robot.joints.isMoving()).toBe(false);
    expect(errors).toEqual([]);
  });
});
