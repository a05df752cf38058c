import { connectToRobot, PEPPER_TYPES, ROBOT_TYPES } from './connectedRobot';
import { createActionButton, createPoses } from '../fixtures/buttons';
import { advanceTime } from '../naoqi/inMemoryPepper';

describe.each(ROBOT_TYPES)('on %s', (robotType) => {
  test('Face left after a 0.5 s action to HeadYaw −90° turns the head by 10°', async () => {
    const { phone, robot } = await connectToRobot(robotType);
    phone.pressPosture('faceLeft');
    await advanceTime(100);
    phone.sendPose({ HeadYaw: -90 }, 0.5);
    await advanceTime(700);

    phone.pressPosture('faceLeft');
    await advanceTime(2000);

    expect(robot.joints.getAngle('HeadYaw')).toBeCloseTo(-80);
  });

  test('Face centre from 90° reaches 0° across a short drive', async () => {
    const { phone, robot } = await connectToRobot(robotType);
    robot.joints.setAngles({ HeadYaw: 90 });

    phone.pressPosture('faceCenter');
    await phone.driveForward(400);
    phone.releaseBothPads();
    await advanceTime(2000);

    expect(robot.joints.getAngle('HeadYaw')).toBeCloseTo(0);
  });

  test('Face right and then Waist centre both move with 600 ms replies', async () => {
    const { phone, robot } = await connectToRobot(robotType, { roundTripMs: 600 });
    robot.joints.setAngles({ HipPitch: -20 });

    phone.pressPosture('faceRight');
    await advanceTime(200);
    phone.pressPosture('waistCenter');
    await advanceTime(3000);

    expect(robot.joints.getAngles()).toMatchObject({ HeadYaw: -10, HipPitch: 0 });
  });

  test('the head trails Face taps at 10 Hz by under 0.6 s with a 150 ms round trip', async () => {
    const { phone, robot } = await connectToRobot(robotType, { roundTripMs: 150 });
    const lagsDeg = [];

    for (let tapCount = 1; tapCount <= 9; tapCount++) {
      phone.pressPosture('faceLeft');
      await advanceTime(100);
      lagsDeg.push(10 * tapCount - robot.joints.getAngle('HeadYaw'));
    }

    expect(Math.max(...lagsDeg)).toBeLessThan(60);
  });

  test('six 1.0 s poses start 1.0 s apart with 300 ms acknowledgements', async () => {
    const { phone, robot } = await connectToRobot(robotType, { roundTripMs: 300 });
    const startTimesMs = [];
    const { startMove } = robot.joints;
    jest.spyOn(robot.joints, 'startMove').mockImplementation((...args) => {
      startTimesMs.push(Date.now());
      startMove(...args);
    });

    void phone.playback.getState().playAction(createActionButton({ poses: createPoses(6, 1) }));
    await advanceTime(8000);

    const intervalsSec = startTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - startTimesMs[index]) / 1000);
    expect(intervalsSec).toEqual(Array(5).fill(expect.closeTo(1)));
  });

  test('a sleeping robot wakes and plays only the latest of two poses', async () => {
    const { phone, getArrivals } = await connectToRobot(robotType, { awake: false });
    phone.sendPose({ HeadYaw: 30 }, 2);
    phone.confirmPrompt();
    await advanceTime(5000);

    phone.sendPose({ HeadYaw: -30 }, 2);
    await advanceTime(15_000);

    expect(getArrivals('setJoints')).toMatchObject([
      { command: { payload: { angles: { HeadYaw: -30 } } } },
    ]);
  });

  test('a pose that a drive halts leaves no message when the replies arrive together', async () => {
    const { phone, link } = await connectToRobot(robotType);
    await advanceTime(500);
    phone.sendPose({ HeadYaw: 90 }, 5);
    await advanceTime(50);
    link.stallDelivery(300, { direction: 'toPhone' });

    await phone.driveForward(1000);

    expect(phone.getMessageText()).toBeUndefined();
  });

  test('a drive halts the arms of a pose that a Face step has interrupted', async () => {
    const { phone, robot } = await connectToRobot(robotType);
    phone.sendPose({ LShoulderPitch: -90 }, 5);
    await advanceTime(4000);
    phone.pressPosture('faceLeft');
    await advanceTime(1500);

    await phone.driveForward(200);

    expect(robot.joints.isMoving()).toBe(false);
  });
});

test.each(PEPPER_TYPES)(
  'a Stand that an animation replaced does not resume on %s',
  async (robotType) => {
    const { phone, getArrivals } = await connectToRobot(robotType);
    phone.pressPosture('stand');
    await advanceTime(100);
    void phone.playback
      .getState()
      .playAction(createActionButton({ poses: [], animationId: 'Hey_1' }));
    await advanceTime(800);

    await phone.driveForward(500);

    expect(getArrivals('setJoints')).toHaveLength(1);
  },
);

test.each(PEPPER_TYPES)(
  'a move that %s started late resumes without a refusal',
  async (robotType) => {
    const { phone, robot } = await connectToRobot(robotType, { roundTripMs: 4 });
    await advanceTime(100);
    phone.sendPose({ HeadYaw: 90 }, 1);
    await advanceTime(920);
    phone.pressPosture('faceCenter');
    await advanceTime(1005);

    await phone.driveForward(1500);

    expect(phone.getMessageText()).toBeUndefined();
    expect(robot.joints.getAngle('HeadYaw')).toBeCloseTo(0);
  },
);
