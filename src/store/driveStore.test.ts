import { createConnectedStores } from '../../test/fakes/connectedStores';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('sends a drive every 100 ms, with zeros inside the dead zone', async () => {
  const { services, holdBothPads, getPayloads } = await createConnectedStores();
  services.tiltSensor.setTilt({ pitchDeg: 5, rollDeg: -5 });

  holdBothPads();
  await jest.advanceTimersByTimeAsync(950);

  expect(getPayloads('sendDriveCommand')).toEqual(Array(10).fill({ linear: 0, turn: 0 }));
});

test('sends nothing for a single pad that is pressed and released', async () => {
  const { drive, getCallNames } = await createConnectedStores();

  drive.getState().pressPad('left');
  await jest.advanceTimersByTimeAsync(500);
  drive.getState().releasePad('left');

  expect(getCallNames()).toEqual([]);
});

test('counts two presses of one pad as one pad', async () => {
  const { drive, getCallNames } = await createConnectedStores();

  drive.getState().pressPad('left');
  drive.getState().pressPad('left');

  expect(getCallNames()).toEqual([]);
});

test('sends stop inside the release handler', async () => {
  const { drive, holdBothPads, getCallNames } = await createConnectedStores();
  holdBothPads();

  drive.getState().releasePad('right');

  expect(getCallNames()).toEqual(['sendDriveCommand', 'stopMotion']);
});

test('measures pitch from the angle at which the first pad was pressed', async () => {
  const { services, drive, getPayloads } = await createConnectedStores();
  services.tiltSensor.setTilt({ pitchDeg: -40 });
  drive.getState().pressPad('left');

  services.tiltSensor.setTilt({ pitchDeg: -25 });
  drive.getState().pressPad('right');

  expect(getPayloads('sendDriveCommand')).toEqual([{ linear: 0.175, turn: 0 }]);
});

test('measures a forward pitch and any roll from level', async () => {
  const { services, holdBothPads, getPayloads } = await createConnectedStores();
  services.tiltSensor.setTilt({ pitchDeg: 15, rollDeg: 15 });

  holdBothPads();

  expect(getPayloads('sendDriveCommand')).toEqual([{ linear: 0.175, turn: -0.25 }]);
});

test('locks the screen orientation from the first press until Remote loses focus', async () => {
  const { services, drive, lifecycle } = await createConnectedStores();

  drive.getState().pressPad('left');
  drive.getState().releasePad('left');
  expect(services.tiltSensor.isOrientationLocked()).toBe(true);

  lifecycle.getState().setRemoteFocused(false);
  expect(services.tiltSensor.isOrientationLocked()).toBe(false);
});

test('sends three drives into a stall, and stop after 700 ms', async () => {
  const { robot, holdBothPads, getCallNames } = await createConnectedStores();
  robot.replyMode = 'stall';

  holdBothPads();
  await jest.advanceTimersByTimeAsync(700);

  expect(getCallNames()).toEqual([...Array(3).fill('sendDriveCommand'), 'stopMotion']);
});

test('resumes when a released pad is pressed again', async () => {
  const { drive, holdBothPads } = await createConnectedStores();
  holdBothPads();

  drive.getState().releasePad('left');
  drive.getState().pressPad('left');

  expect(drive.getState().isDriving).toBe(true);
});

test('needs both pads lifted after an interruption', async () => {
  const { drive, holdBothPads } = await createConnectedStores();
  holdBothPads();
  drive.getState().interruptDriving();

  drive.getState().releasePad('left');
  drive.getState().pressPad('left');
  expect(drive.getState().isDriving).toBe(false);

  drive.getState().releasePad('left');
  drive.getState().releasePad('right');
  holdBothPads();
  expect(drive.getState().isDriving).toBe(true);
});

test('does not start by itself when an image finishes downloading', async () => {
  const { camera, holdBothPads, getCallNames } = await createConnectedStores();
  camera.getState().fetchFrame();

  holdBothPads();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getCallNames()).toEqual(['getImage']);
});

test('does not drive while Autonomous Life is changing', async () => {
  const { power, holdBothPads, getCallNames } = await createConnectedStores();
  power.getState().setAutonomousLife(false);
  await jest.advanceTimersByTimeAsync(1000);

  holdBothPads();

  expect(getCallNames()).toEqual(['setAutonomousLife']);
});

test('keeps driving when speech fails', async () => {
  const { robot, drive, holdBothPads } = await createConnectedStores();
  holdBothPads();

  robot.reportError('refused', 'speech');

  expect(drive.getState().isDriving).toBe(true);
});
