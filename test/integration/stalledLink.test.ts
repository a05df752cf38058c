import { connectToRobot, PEPPER_TYPES, ROBOT_TYPES } from './connectedRobot';
import { advanceTime } from '../naoqi/inMemoryPepper';

function pressSleep(phone) {
  phone.requestPowerChange('sleep');
  phone.confirmPrompt();
}

const PRESSES = [
  ['Sleep', 'rest', pressSleep],
  ['Waist centre', 'setJoints', (phone) => phone.pressPosture('waistCenter')],
  ['a volume change', 'setVolume', (phone) => phone.volume.getState().setVolume(90)],
];

describe.each(ROBOT_TYPES)('on %s', (robotType) => {
  describe.each([5000, 15_000])('during a stall of %d ms', (stallMs) => {
    test.each(PRESSES)('%s is never sent', async (_title, commandName, pressControl) => {
      const { phone, link, getArrivals } = await connectToRobot(robotType);
      link.stallDelivery(stallMs);

      pressControl(phone);
      await advanceTime(stallMs + 10_000);

      expect(getArrivals(commandName)).toEqual([]);
    });
  });

  test.each(PRESSES)(
    '%s is sent after a stall of 2 s',
    async (_title, commandName, pressControl) => {
      const { phone, link, getArrivals } = await connectToRobot(robotType);
      link.stallDelivery(2000);

      pressControl(phone);
      await advanceTime(3000);

      expect(getArrivals(commandName)).toHaveLength(1);
    },
  );

  describe('after a 10 s outage', () => {
    test('the robot can be driven within 8 s, without a tap', async () => {
      const { phone, robot, link } = await connectToRobot(robotType);
      link.stallDelivery(10_000);
      await advanceTime(17_900);

      await phone.driveForward(100);

      expect(robot.base.isMoving()).toBe(true);
    });

    test('pads that stayed down do not drive', async () => {
      const { phone, robot, link } = await connectToRobot(robotType);
      await phone.driveForward(500);

      link.stallDelivery(10_000);
      await advanceTime(18_000);

      expect(robot.base.isMoving()).toBe(false);
    });

    test('the failure that it caused is gone', async () => {
      const { phone, link } = await connectToRobot(robotType);
      link.stallDelivery(10_000);
      phone.pressPosture('faceLeft');
      await advanceTime(4000);
      expect(phone.getMessageText()).toBe('The robot did not answer.');

      await advanceTime(7000);

      expect(phone.getMessageText()).toBeUndefined();
    });
  });

  test('a success ends the message of the refusal before it', async () => {
    const { phone, faults } = await connectToRobot(robotType);
    faults.setFault('say', { type: 'refuse', refusalText: 'Busy' });
    phone.speakText('Hello');
    await advanceTime(200);
    expect(phone.getMessageText()).toContain('Busy');

    faults.clearFault('say');
    phone.speakText('Hello');
    await advanceTime(200);

    expect(phone.getMessageText()).toBeUndefined();
  });

  test('a link loss closes the wake prompt', async () => {
    const { phone, link } = await connectToRobot(robotType, { awake: false });
    phone.sendPose({}, 2);
    expect(phone.dialogs.getState().dialog).toBeDefined();

    link.resetConnections();

    expect(phone.dialogs.getState().dialog).toBeUndefined();
  });

  test('a robot whose replies take 3.2 s is disconnected within 9 s', async () => {
    const { phone, link } = await connectToRobot(robotType);
    await advanceTime(100);

    link.oneWayDelayMs = 1600;
    await advanceTime(9000);

    expect(phone.getStatus()).toBe('lost');
  });
});

describe.each(PEPPER_TYPES)('on %s', (robotType) => {
  test.each(PRESSES.slice(0, 2))(
    '%s that waits for STOP is never sent once the link has stalled',
    async (_title, commandName, pressControl) => {
      const { phone, link, getArrivals } = await connectToRobot(robotType, { roundTripMs: 200 });
      await advanceTime(500);
      phone.motion.stopRobot();
      await advanceTime(50);
      pressControl(phone);
      await advanceTime(230);

      link.stallDelivery(5000);
      await advanceTime(10_000);

      expect(getArrivals(commandName)).toEqual([]);
    },
  );
});
