import { connectToRobot, LONG_TEXT, PEPPER_TYPES, ROBOT_TYPES } from './connectedRobot';
import { advanceTime } from '../naoqi/inMemoryPepper';

describe.each(ROBOT_TYPES)('on %s', (robotType) => {
  describe('after a reconnection', () => {
    async function reconnectDuring(startActivity) {
      const testbed = await connectToRobot(robotType);
      startActivity(testbed.phone);
      await advanceTime(500);
      testbed.link.resetConnections();
      await advanceTime(1500);
      return testbed;
    }

    test('STOP ends the pose of the earlier connection', async () => {
      const { phone, robot } = await reconnectDuring(({ sendPose }) =>
        sendPose({ HeadYaw: 100 }, 5),
      );

      phone.motion.stopRobot();
      await advanceTime(5000);

      expect(robot.joints.getAngle('HeadYaw')).toBeCloseTo(40, -1);
    });

    test('STOP ends the line of the earlier connection', async () => {
      const { phone, robot } = await reconnectDuring(({ speakText }) => speakText(LONG_TEXT));
      expect(robot.speech.getUtterance()).toBeDefined();

      phone.motion.stopRobot();
      await advanceTime(100);

      expect(robot.speech.getUtterance()).toBeUndefined();
    });

    test('a new line replaces the line of the earlier connection', async () => {
      const { phone, robot } = await reconnectDuring(({ speakText }) => speakText(LONG_TEXT));

      phone.speakText('Good morning');
      await advanceTime(300);

      expect(robot.speech.getUtterance()).toMatchObject({ text: 'Good morning' });
    });
  });

  describe('locking a second phone that was used earlier', () => {
    async function connectTwoPhones() {
      const testbed = await connectToRobot(robotType);
      const idlePhone = await testbed.connectPhone();
      idlePhone.pressPosture('faceLeft');
      idlePhone.speakText('Hello');
      await idlePhone.driveForward(500);
      idlePhone.releaseBothPads();
      await advanceTime(5000);
      return { ...testbed, lockIdlePhone: () => idlePhone.lifecycle.setAppActive(false) };
    }

    test("leaves the first phone's drive running", async () => {
      const { phone, robot, lockIdlePhone } = await connectTwoPhones();
      await phone.driveForward(310);

      lockIdlePhone();
      await advanceTime(50);

      expect(robot.base.isMoving()).toBe(true);
    });

    test("leaves the first phone's Face step running", async () => {
      const { phone, robot, lockIdlePhone } = await connectTwoPhones();
      phone.pressPosture('faceLeft');
      await advanceTime(150);

      lockIdlePhone();
      await advanceTime(1000);

      expect(robot.joints.getAngle('HeadYaw')).toBeCloseTo(20);
    });

    test("leaves the first phone's line running", async () => {
      const { phone, robot, lockIdlePhone } = await connectTwoPhones();
      phone.speakText(LONG_TEXT);
      await advanceTime(500);

      lockIdlePhone();
      await advanceTime(1000);

      expect(robot.speech.getUtterance()).toMatchObject({ text: LONG_TEXT });
    });
  });

  test('STOP leaves a wake-up to finish', async () => {
    const { phone, robot } = await connectToRobot(robotType, { awake: false });
    phone.requestPowerChange('wake');
    phone.confirmPrompt();
    await advanceTime(5000);

    phone.motion.stopRobot();
    await advanceTime(11_000);

    expect(robot.getStatus().awake).toBe(true);
  });
});

test('a second line stops the first on a robot that reports no speaking', async () => {
  const { phone, getArrivals } = await connectToRobot('minimalSocketIo');
  phone.speakText(LONG_TEXT);
  await advanceTime(1000);

  phone.speakText('Hello');
  await advanceTime(100);

  const texts = getArrivals('say').map(({ command }) => command.payload.text);
  expect(texts).toEqual([LONG_TEXT, '', 'Hello']);
});

describe.each(PEPPER_TYPES)('a %s', (robotType) => {
  test.each([
    [false, true],
    [true, false],
  ])('with Autonomous Life off confirmed=%s ends with awake=%s', async (isConfirmed, awake) => {
    const { phone, robot } = await connectToRobot(robotType);

    phone.requestPowerChange('disableAutonomousLife');
    if (isConfirmed) phone.confirmPrompt();
    await advanceTime(10_000);

    expect(robot.getStatus().awake).toBe(awake);
  });

  test('stops a line that began while a power change was pending when the phone is locked', async () => {
    const { phone, robot } = await connectToRobot(robotType, { awake: false });
    phone.requestPowerChange('sleep');
    phone.confirmPrompt();
    await advanceTime(500);
    phone.speakText(LONG_TEXT);
    await advanceTime(500);

    phone.lifecycle.setAppActive(false);
    await advanceTime(100);

    expect(robot.speech.getUtterance()).toBeUndefined();
  });
});
