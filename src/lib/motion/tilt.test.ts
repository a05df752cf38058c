import { createConnectedStores } from '../../../test/fakes/connectedStores';

const STILL = { linear: 0, turn: 0 };
const HALF_SPEED_FORWARD = { linear: 0.175, turn: 0 };

jest.useFakeTimers();
afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

async function pressPadsAt(tilt, preferences = {}) {
  const app = await createConnectedStores();
  const { tiltSensor } = app.services;
  app.preferences.getState().updatePreferences(preferences);
  tiltSensor.setTilt(tilt);
  app.holdBothPads();
  return {
    ...app,
    tiltSensor,
    getLastVelocity: () => app.getPayloads('sendDriveCommand').at(-1),
    async moveThrough(...pitchesDeg) {
      for (const pitchDeg of pitchesDeg) {
        tiltSensor.setTilt({ pitchDeg });
        await jest.advanceTimersByTimeAsync(150);
      }
    },
  };
}

test.each([
  [{ pitchDeg: 15 }, HALF_SPEED_FORWARD],
  [
    { pitchDeg: -8, rollDeg: 15 },
    { linear: 0, turn: -0.25 },
  ],
  [
    { pitchDeg: 25, rollDeg: -25 },
    { linear: expect.closeTo(0.29), turn: expect.closeTo(0.42) },
  ],
])('pads pressed at %j start at once', async (tilt, expectedVelocity) => {
  const { getLastVelocity } = await pressPadsAt(tilt);

  expect(getLastVelocity()).toEqual(expectedVelocity);
});

test.each([
  { pitchDeg: -9 },
  { pitchDeg: -35 },
  { pitchDeg: 26 },
  { pitchDeg: 90 },
  { rollDeg: 26 },
])('pads pressed at %j leave the robot still', async (tilt) => {
  const { getPayloads } = await pressPadsAt(tilt);

  await jest.advanceTimersByTimeAsync(450);

  expect(getPayloads('sendDriveCommand')).toEqual(Array(5).fill(STILL));
});

test.each([-80, 0])('the pitch of %d° at the first pad does not matter', async (pitchDeg) => {
  const { motion, services, getPayloads } = await createConnectedStores();
  services.tiltSensor.setTilt({ pitchDeg });
  motion.pressPad('left');

  services.tiltSensor.setTilt({ pitchDeg: -35 });
  motion.pressPad('right');

  expect(getPayloads('sendDriveCommand')).toEqual([STILL]);
});

test('the start zone does not count as leveling', async () => {
  const { moveThrough, getLastVelocity } = await pressPadsAt({ pitchDeg: 40 });

  await moveThrough(15);

  expect(getLastVelocity()).toEqual(STILL);
});

test('motion starts after the phone has entered the dead zone', async () => {
  const { moveThrough, getLastVelocity } = await pressPadsAt({ pitchDeg: -35 });

  await moveThrough(0, 15);

  expect(getLastVelocity()).toEqual(HALF_SPEED_FORWARD);
});

test('an attitude has the same speed after the pads are pressed again', async () => {
  const app = await pressPadsAt({ pitchDeg: 0 });
  await app.moveThrough(20);

  app.releaseBothPads();
  app.holdBothPads();
  await app.moveThrough(0);

  expect(app.getLastVelocity()).toEqual(STILL);
});

test('the raised neutral angle is 30° toward the face', async () => {
  const { getLastVelocity } = await pressPadsAt({ pitchDeg: -15 }, { neutralAngle: 'raised' });

  expect(getLastVelocity()).toEqual(HALF_SPEED_FORWARD);
});

describe.each([
  { status: 'measured', tilt: { pitchDeg: 61, rollDeg: 0 } },
  { status: 'measured', tilt: { pitchDeg: 0, rollDeg: -61 } },
  { status: 'unstable' },
])('after the reading %j', (reading) => {
  test('a steering tilt leaves the robot still', async () => {
    const { tiltSensor, moveThrough, getLastVelocity } = await pressPadsAt({ pitchDeg: 15 });

    tiltSensor.setReading(reading);
    await moveThrough(15);

    expect(getLastVelocity()).toEqual(STILL);
  });

  test('motion restarts from the dead zone', async () => {
    const { tiltSensor, moveThrough, getLastVelocity } = await pressPadsAt({ pitchDeg: 15 });

    tiltSensor.setReading(reading);
    await moveThrough(0, 15);

    expect(getLastVelocity()).toEqual(HALF_SPEED_FORWARD);
  });
});

test.each(['portrait', 'sideUnknown'])('one %s reading ends the drive', async (status) => {
  const { tiltSensor, moveThrough, getCallNames } = await pressPadsAt({ pitchDeg: 15 });

  tiltSensor.setReading({ status });
  await moveThrough(0, 15);

  expect(getCallNames().at(-1)).toBe('stopMotion');
});

test('500 ms without a sample ends the drive', async () => {
  const { tiltSensor, getCallNames } = await pressPadsAt({ pitchDeg: 15 });

  tiltSensor.setStalled(true);
  await jest.advanceTimersByTimeAsync(500);

  expect(getCallNames().at(-1)).toBe('stopMotion');
});

test('a stalled sensor starts no drive', async () => {
  const { services, holdBothPads, getCallNames } = await createConnectedStores();
  services.tiltSensor.setStalled(true);
  await jest.advanceTimersByTimeAsync(1000);

  holdBothPads();

  expect(getCallNames()).toEqual([]);
});

test('a drive does not resume after the JavaScript thread was blocked for 5 s', async () => {
  const { moveThrough, getCalls } = await pressPadsAt({ pitchDeg: 15 });
  const getTimeMs = performance.now.bind(performance);

  jest.spyOn(performance, 'now').mockImplementation(() => getTimeMs() + 5000);
  await moveThrough(15, 0, 15);

  expect(getCalls('sendDriveCommand')).toHaveLength(1);
});
