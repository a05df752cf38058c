import { createConnectedStores } from '../../../test/fakes/connectedStores';
import { ROUND_TRIP_MS } from '../../../test/fakes/fakeRobot';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startDriving(robotOptions = {}) {
  const app = await createConnectedStores(robotOptions);
  app.services.tiltSensor.setTilt({ pitchDeg: 15 });
  app.holdBothPads();
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);
  return app;
}

describe('the pads', () => {
  test('send a drive every 100 ms, with zeros inside the dead zone', async () => {
    const { services, holdBothPads, getPayloads } = await createConnectedStores();
    services.tiltSensor.setTilt({ pitchDeg: 5, rollDeg: -5 });

    holdBothPads();
    await jest.advanceTimersByTimeAsync(950);

    expect(getPayloads('sendDriveCommand')).toEqual(Array(10).fill({ linear: 0, turn: 0 }));
  });

  test('send nothing for a single pad that is pressed and released', async () => {
    const { motion, getCallNames } = await createConnectedStores();

    motion.pressPad('left');
    await jest.advanceTimersByTimeAsync(500);
    motion.releasePad('left');

    expect(getCallNames()).toEqual([]);
  });

  test('count two presses of one pad as one pad', async () => {
    const { motion, getCallNames } = await createConnectedStores();

    motion.pressPad('left');
    motion.pressPad('left');

    expect(getCallNames()).toEqual([]);
  });

  test('send stop inside the release handler', async () => {
    const { motion, getCallNames } = await startDriving();

    motion.releasePad('right');

    expect(getCallNames()).toEqual(['sendDriveCommand', 'stopMotion']);
  });

  test('stop only the wheels of a robot that can', async () => {
    const { motion, getCallNames } = await startDriving({ isPepper: true });

    motion.releasePad('right');

    expect(getCallNames()).toEqual(['sendDriveCommand', 'stopWheels']);
  });

  test('send stop again when a drive that was pending at the release has settled', async () => {
    const { holdBothPads, releaseBothPads, getCallNames } = await createConnectedStores();

    holdBothPads();
    releaseBothPads();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCallNames()).toEqual(['sendDriveCommand', 'stopMotion', 'stopMotion']);
  });

  test('do not send that second stop into a new drive', async () => {
    const { holdBothPads, releaseBothPads, getCalls } = await createConnectedStores();

    holdBothPads();
    releaseBothPads();
    holdBothPads();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCalls('stopMotion')).toHaveLength(1);
  });

  test('drive again when a released pad is pressed again', async () => {
    const { motion, getCallNames } = await startDriving();

    motion.releasePad('left');
    motion.pressPad('left');

    expect(getCallNames().at(-1)).toBe('sendDriveCommand');
  });

  test('do not drive after an interruption while one stayed down', async () => {
    const { motion, getCallNames } = await startDriving();
    motion.interruptDriving();

    motion.releasePad('left');
    motion.pressPad('left');

    expect(getCallNames().at(-1)).toBe('stopMotion');
  });

  test('drive after an interruption once both were lifted', async () => {
    const { motion, holdBothPads, releaseBothPads, getCallNames } = await startDriving();
    motion.interruptDriving();

    releaseBothPads();
    holdBothPads();

    expect(getCallNames().at(-1)).toBe('sendDriveCommand');
  });

  test('do not start a drive when an image finishes downloading', async () => {
    const { camera, holdBothPads, getCallNames } = await createConnectedStores();

    camera.getState().fetchFrame();
    holdBothPads();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCallNames()).toEqual(['getImage']);
  });

  test('keep driving when speech fails', async () => {
    const { robot, getCalls } = await startDriving();

    robot.reportError('refused', 'speech');

    expect(getCalls('stopMotion')).toEqual([]);
  });
});

describe('the screen orientation', () => {
  test('stays locked after a release', async () => {
    const { services, releaseBothPads } = await startDriving();

    releaseBothPads();

    expect(services.tiltSensor.isOrientationLocked()).toBe(true);
  });

  test('is unlocked when Remote loses focus', async () => {
    const { services, lifecycle } = await startDriving();

    lifecycle.setRemoteFocused(false);

    expect(services.tiltSensor.isOrientationLocked()).toBe(false);
  });
});

describe('a stalled link', () => {
  async function stallDrive(durationMs) {
    const app = await startDriving();
    app.robot.stallLink();
    await jest.advanceTimersByTimeAsync(durationMs);
    return app;
  }

  test('gets three drives, and stop 700 ms after the first', async () => {
    const { robot, holdBothPads, getCallNames } = await createConnectedStores();
    robot.stallLink();

    holdBothPads();
    await jest.advanceTimersByTimeAsync(700);

    expect(getCallNames()).toEqual([...Array(3).fill('sendDriveCommand'), 'stopMotion']);
  });

  test('gets no further drives when the pads are pressed again', async () => {
    const { holdBothPads, releaseBothPads, getCalls } = await stallDrive(1000);
    const driveCount = getCalls('sendDriveCommand').length;

    releaseBothPads();
    holdBothPads();
    await jest.advanceTimersByTimeAsync(500);

    expect(getCalls('sendDriveCommand')).toHaveLength(driveCount);
  });

  test('vibrates at the pause', async () => {
    const { services } = await stallDrive(1000);

    expect(services.haptics.events).toEqual(['driveStart', 'driveStop']);
  });

  test('continues from the current tilt after 2 s', async () => {
    const { robot, services, getPayloads } = await stallDrive(2000);
    services.tiltSensor.setTilt({ rollDeg: 15 });

    robot.restoreLink();
    await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

    expect(getPayloads('sendDriveCommand').at(-1)).toEqual({ linear: 0, turn: -0.25 });
  });

  test('leaves no message after 2 s', async () => {
    const { robot, getMessageText } = await stallDrive(2000);

    robot.restoreLink();
    await jest.advanceTimersByTimeAsync(2000);

    expect(getMessageText()).toBeUndefined();
  });

  test('does not continue if a pad was released', async () => {
    const { robot, motion, getCallNames } = await stallDrive(2000);
    motion.releasePad('left');

    robot.restoreLink();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCallNames().at(-1)).toBe('stopMotion');
  });

  test('does not continue after 3.5 s', async () => {
    const { robot, getCallNames } = await stallDrive(3500);

    robot.restoreLink();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCallNames().at(-1)).toBe('stopMotion');
  });
});
