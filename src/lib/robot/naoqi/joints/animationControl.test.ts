import { APPLICATION_PATH } from '../../../../../dev/simulator/naoqi/services/behaviorService';
import { ANIMATION_DURATION_MS } from '../../../../../dev/simulator/robot/animations';
import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
} from '../../../../../test/naoqi/inMemoryPepper';
import { ANIMATION_PATHS } from '../../animations';

async function connectAndPlay() {
  const pepper = await connectToPepper();
  const playback = pepper.client.playAnimation('Hey_1');
  await advanceTime(500);
  return { ...pepper, playback };
}

test('lists only the installed behaviors that are in ANIMATION_PATHS', async () => {
  const { client } = await connectToPepper({
    installedBehaviors: [APPLICATION_PATH, ANIMATION_PATHS.Hey_1],
  });

  expect(await advanceUntilSettled(client.getInstalledAnimations())).toEqual(['Hey_1']);
});

test('resolves when the animation has ended', async () => {
  const { playback } = await connectAndPlay();
  const handleEnd = jest.fn();
  void playback.then(handleEnd);

  await advanceTime(ANIMATION_DURATION_MS - 500);
  expect(handleEnd).not.toHaveBeenCalled();

  await advanceTime(100);
  expect(handleEnd).toHaveBeenCalled();
});

test.each(['Hey_1', APPLICATION_PATH, 'constructor'])(
  'runs nothing for the unavailable id %s',
  async (id) => {
    const { client, getCalls } = await connectToPepper({ installedBehaviors: [APPLICATION_PATH] });

    await expect(advanceUntilSettled(client.playAnimation(id))).rejects.toMatchObject({
      code: 'animationUnavailable',
    });
    expect(getCalls('runBehavior')).toEqual([]);
  },
);

test.each(['stopJoints', 'stopMotion'])('ends on %s without an error', async (method) => {
  const { client, robot, errors, playback } = await connectAndPlay();

  await advanceUntilSettled(client[method]());

  expect(robot.joints.isMoving()).toBe(false);
  await advanceUntilSettled(playback);
  expect(errors).toEqual([]);
});

test('discards an animation that is stopped while the installed ones are read', async () => {
  const { client, getCalls } = await connectToPepper();

  await advanceUntilSettled(Promise.all([client.playAnimation('Hey_1'), client.stopJoints()]));

  expect(getCalls('runBehavior')).toEqual([]);
});

test("stopMotion ends another phone's animation, but no application", async () => {
  const { robot } = await connectAndPlay();
  robot.animations.startAnimation(APPLICATION_PATH);
  const otherPhone = await connectClient();

  await advanceUntilSettled(otherPhone.client.stopMotion());

  expect(robot.animations.getRunningPaths()).toEqual([APPLICATION_PATH]);
});

test.each(['Hey_1', 'Yes_1'])('is replaced by the animation %s', async (id) => {
  const { client, robot } = await connectAndPlay();

  void client.playAnimation(id);
  await advanceTime(ANIMATION_DURATION_MS);

  expect(robot.animations.getRunningPaths()).toEqual([ANIMATION_PATHS[id]]);
});

test('is replaced by a joint move', async () => {
  const { client, robot } = await connectAndPlay();

  void client.setJoints({ HeadYaw: 10 }, 0.4);
  await advanceTime(500);

  expect(robot.joints.getAngle('HeadYaw')).toBe(10);
});
