import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
  createPepper,
  holdVelocity,
} from '../../../../test/naoqi/inMemoryPepper';

const AUXILIARY_METHODS = [
  'ALAnimatedSpeech._stopAll',
  'ALAudioDevice.getOutputVolume',
  'ALAutonomousLife.getAutonomousAbilityEnabled',
  'ALAutonomousLife.getState',
  'ALAutonomousLife.setAutonomousAbilityEnabled',
  'ALBattery.getBatteryCharge',
  'ALBehaviorManager.getRunningBehaviors',
  'ALMemory.getListData',
  'ALMemory.insertData',
  'ALMotion.getTaskList',
];

describe.each([
  ['refuses', { absentMethods: [...AUXILIARY_METHODS, 'ALMemory.getTimestamp'] }],
  ['never answers', { blockedMethods: AUXILIARY_METHODS }],
])('a Pepper that %s the auxiliary calls', (_description, options) => {
  test('drives until STOP', async () => {
    const { client, robot } = await connectToPepper(options);
    await holdVelocity(client, { linear: 0.2, turn: 0 }, 500);
    expect(robot.base.getVelocity().linear).toBe(0.2);

    await advanceUntilSettled(client.stopMotion());

    expect(robot.base.getVelocity().linear).toBe(0);
  });

  test("STOP ends another phone's pose", async () => {
    const { client } = await connectToPepper(options);
    const otherPhone = await connectClient();
    await advanceUntilSettled(otherPhone.client.setJoints({ LWristYaw: 100 }, 10));

    await advanceUntilSettled(client.stopMotion());
    await advanceTime(10_000);

    expect((await advanceUntilSettled(client.getJoints())).LWristYaw).toBeLessThan(50);
  });

  test('a line replaces the previous one', async () => {
    const { client, robot } = await connectToPepper(options);
    await advanceUntilSettled(client.startSpeech({ text: 'Good morning', animated: false }));

    await advanceUntilSettled(client.startSpeech({ text: 'Goodbye', animated: false }));

    expect(robot.speech.getUtterance()).toMatchObject({ text: 'Goodbye' });
  });
});

test('keeps the latest values of services that stop answering', async () => {
  const blockedMethods = [];
  const { client } = await connectToPepper({ blockedMethods, hotDevices: ['LHand'] });
  const expectedState = await advanceUntilSettled(client.getState());

  blockedMethods.push(...AUXILIARY_METHODS);

  expect(await advanceUntilSettled(client.getState())).toEqual(expectedState);
});

test('keeps every service when the lookups take 3.5 s on a slow link', async () => {
  const { network } = createPepper();
  network.rewriteFrame = (frame) => {
    network.oneWayDelayMs = frame === '1::' ? 1750 : 20;
    return [frame];
  };

  const { client } = await connectClient();

  expect(client.setVolume).toBeDefined();
});

test('speaks in its own language after it has refused setLanguage', async () => {
  const { client, robot } = await connectToPepper({
    absentMethods: ['ALTextToSpeech.setLanguage'],
  });
  const refusedLine = client.startSpeech({ text: 'Bonjour', animated: true, language: 'fr' });
  await expect(advanceUntilSettled(refusedLine)).rejects.toMatchObject({ code: 'refused' });

  await advanceUntilSettled(client.startSpeech({ text: 'Hello', animated: false }));

  expect(robot.speech.getUtterance()).toMatchObject({ text: 'Hello' });
});
