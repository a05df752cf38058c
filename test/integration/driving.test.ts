import { connectToRobot, ROBOT_TYPES } from './connectedRobot';
import { advanceTime } from '../naoqi/inMemoryPepper';

describe.each(ROBOT_TYPES)('on %s', (robotType) => {
  test.each([
    [-80, -35],
    [0, -35],
    [90, 90],
  ])('pads pressed at %d° and %d° leave the robot still', async (firstPitchDeg, secondPitchDeg) => {
    const { phone, robot } = await connectToRobot(robotType);

    phone.services.tiltSensor.setTilt({ pitchDeg: firstPitchDeg });
    phone.motion.pressPad('left');
    phone.services.tiltSensor.setTilt({ pitchDeg: secondPitchDeg });
    phone.motion.pressPad('right');
    await advanceTime(2000);

    expect(robot.base.getPosition().travelM).toBe(0);
  });

  test('10 s at 20° covers 2.3 m', async () => {
    const { phone, robot } = await connectToRobot(robotType);

    await phone.driveForward(10_000);

    expect(robot.base.getPosition().travelM).toBeCloseTo(2.3, 1);
  });

  test('a level phone stops the robot after the pads were pressed again while tilted', async () => {
    const { phone, robot } = await connectToRobot(robotType);
    await phone.driveForward(500);
    phone.releaseBothPads();
    await phone.driveForward(500);

    phone.services.tiltSensor.setTilt({ pitchDeg: 0 });
    await advanceTime(200);

    expect(robot.base.isMoving()).toBe(false);
  });

  describe('a drive handler that takes 5 ms and runs concurrently', () => {
    async function connectToConcurrentRobot() {
      const testbed = await connectToRobot(robotType);
      testbed.faults.setFault('drive', { type: 'delay', delayMs: 5 });
      return testbed;
    }

    test('leaves the robot still 100 ms after a release 2 ms behind a drive', async () => {
      const { phone, robot } = await connectToConcurrentRobot();
      await phone.driveForward(302);

      phone.releaseBothPads();
      await advanceTime(100);

      expect(robot.base.isMoving()).toBe(false);
    });

    test.each([2000, 4000])(
      'leaves the robot still 100 ms after a stall of %d ms that held the release back',
      async (stallMs) => {
        const { phone, robot, link } = await connectToConcurrentRobot();
        link.stallDelivery(stallMs);
        await phone.driveForward(400);

        phone.releaseBothPads();
        await advanceTime(stallMs - 400 + 100);

        expect(robot.base.isMoving()).toBe(false);
      },
    );
  });

  describe('a 2 s stall during a drive', () => {
    async function stallDrive() {
      const testbed = await connectToRobot(robotType);
      await testbed.phone.driveForward(1000);
      testbed.link.stallDelivery(2000);
      return testbed;
    }

    test('pauses the robot', async () => {
      const { robot } = await stallDrive();

      await advanceTime(1900);

      expect(robot.base.isMoving()).toBe(false);
    });

    test('continues from the current tilt', async () => {
      const { phone, robot } = await stallDrive();

      phone.services.tiltSensor.setTilt({ pitchDeg: 30 });
      await advanceTime(2300);

      expect(robot.base.getVelocity().linear).toBeCloseTo(0.35);
    });

    test('leaves no message', async () => {
      const { phone } = await stallDrive();

      await advanceTime(5000);

      expect(phone.getMessageText()).toBeUndefined();
    });
  });
});
