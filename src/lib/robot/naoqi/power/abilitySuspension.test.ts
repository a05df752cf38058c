import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
  createPepper,
  holdVelocity,
  openConnection,
} from '../../../../../test/naoqi/inMemoryPepper';

const MOVING_ABILITIES = ['BasicAwareness', 'BackgroundMovement', 'ListeningMovement'];
const FORWARD = { linear: 0.2, turn: 0 };

function getEnabledAbilities(robot) {
  return MOVING_ABILITIES.filter(robot.abilities.isEnabled);
}

/** The robot's owner has switched BackgroundMovement off, and the operator presses STOP. */
async function connectAndSuspend() {
  const pepper = await connectToPepper();
  pepper.robot.abilities.setEnabled('BackgroundMovement', false);
  await advanceUntilSettled(pepper.client.getState());
  await advanceUntilSettled(pepper.client.stopMotion());
  return { ...pepper, earlierAbilities: ['BasicAwareness', 'ListeningMovement'] };
}

async function reconnectAfterOutage({ client, network }) {
  network.isCut = true;
  await advanceTime(7000);
  client.closeConnection();
  network.isCut = false;
  return (await connectClient()).client;
}

test('leaves tracking on until the operator moves the robot', async () => {
  const { client, robot } = await connectToPepper({ hasVisitor: true });

  void client.startSpeech({ text: 'Hello', animated: true });
  await advanceTime(3000);

  expect(robot.base.getPosition().headingRad).toBeGreaterThan(0.2);
});

test('keeps the head and the base where the operator left them beside a visitor', async () => {
  const { client, robot } = await connectToPepper({ hasVisitor: true });

  void client.retargetJoints({ HeadYaw: -10 }, 100, 0.1);
  await advanceTime(20_000);

  expect([robot.joints.getAngle('HeadYaw'), robot.base.getPosition().headingRad]).toEqual([-10, 0]);
});

test.each([
  ['sendDriveCommand', [FORWARD]],
  ['setJoints', [{ HeadYaw: 10 }, 1]],
  ['retargetJoints', [{ HeadYaw: 10 }, 100, 0.1]],
  ['playAnimation', ['Hey_1']],
  ['stopMotion', []],
])('%s suspends the abilities without a round trip', async (method, args) => {
  const { client, robot, network } = await connectToPepper();

  void client[method](...args);
  await advanceTime(network.oneWayDelayMs);

  expect(getEnabledAbilities(robot)).toEqual([]);
});

test('suspends them again after Life has reset them', async () => {
  const { robot } = await connectAndSuspend();

  robot.abilities.resetAbilities();
  await advanceTime(1100);

  expect(getEnabledAbilities(robot)).toEqual([]);
});

test('restores the earlier values 30 s after the last motion', async () => {
  const { client, robot, earlierAbilities } = await connectAndSuspend();
  await advanceTime(20_000);
  void client.setJoints({ HeadYaw: 10 }, 1);

  await advanceTime(29_900);
  expect(getEnabledAbilities(robot)).toEqual([]);

  await advanceTime(200);
  expect(getEnabledAbilities(robot)).toEqual(earlierAbilities);
});

test('restores the earlier values on close', async () => {
  const { client, robot, earlierAbilities } = await connectAndSuspend();

  client.closeConnection();
  await advanceTime(20);

  expect(getEnabledAbilities(robot)).toEqual(earlierAbilities);
});

test('enables no ability after Life was switched off', async () => {
  const { client, getCalls } = await connectAndSuspend();

  void client.setAutonomousLife(false);
  await advanceTime(60_000);

  expect(getCalls('setAutonomousAbilityEnabled').filter(({ args }) => args[1])).toEqual([]);
});

describe('after a lost link', () => {
  test('the next connection restores the earlier values after 30 s', async () => {
    const pepper = await connectAndSuspend();
    await reconnectAfterOutage(pepper);

    await advanceTime(29_000);
    expect(getEnabledAbilities(pepper.robot)).toEqual([]);

    await advanceTime(1100);
    expect(getEnabledAbilities(pepper.robot)).toEqual(pepper.earlierAbilities);
  });

  test('the next connection restores the earlier values on close', async () => {
    const pepper = await connectAndSuspend();
    const client = await reconnectAfterOutage(pepper);

    client.closeConnection();
    await advanceTime(20);

    expect(getEnabledAbilities(pepper.robot)).toEqual(pepper.earlierAbilities);
  });
});

test("an idle phone does not end a driving phone's suspension", async () => {
  const { client, getCalls } = await connectAndSuspend();
  await holdVelocity(client, FORWARD, 10_000);
  const idlePhone = await connectClient();

  idlePhone.client.closeConnection();
  await advanceTime(100);

  expect(getCalls('setAutonomousAbilityEnabled').filter(({ args }) => args[1])).toEqual([]);
});

test('suspends tracking within two round trips of a STOP during the first heartbeat', async () => {
  const { robot } = createPepper({ oneWayDelayMs: 20 });
  const { client } = await openConnection();

  await Promise.all([client.getState(), client.stopMotion(), advanceTime(80)]);

  expect(robot.abilities.isEnabled('BasicAwareness')).toBe(false);
});
