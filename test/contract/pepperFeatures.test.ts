import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';
import { waitUntil } from '../browser/support/waitUntil';

const PEPPER_CASES = ROBOT_CASES.filter(([, options]) => options.protocolType === 'naoqi');
const ANIMATED_GREETING = { text: 'Welcome!', animated: true };

describe.each(PEPPER_CASES)('%s', (_name, pepperOptions) => {
  const options = { ...pepperOptions, speechMsPerCharacter: Infinity };

  test('reports its name and version', async () => {
    const { client } = await connectToSimulator(options);

    expect(await client.getIdentity()).toEqual({
      name: 'Pepper',
      naoqiVersion: expect.stringContaining(options.naoqiVersion ?? '2.5'),
    });
  });

  test('reports a hot part', async () => {
    const { client } = await connectToSimulator({ ...options, hotDevices: ['HipPitch'] });

    expect((await client.getState()).hotParts).toEqual(['hips']);
  });

  test('turns more slowly than the lowest speed limit', async () => {
    const { client, robot } = await connectToSimulator(options);

    await client.sendDriveCommand({ linear: 0, turn: 0.08 });

    expect(robot.base.getVelocity().turn).toBeCloseTo(0.08);
  });

  test('reports an obstacle', async () => {
    const { client, errors } = await connectToSimulator({ ...options, hasObstacle: true });

    await client.sendDriveCommand({ linear: 0.2, turn: 0 });

    await waitUntil(() => expect(errors).toMatchObject([{ code: 'blockedByObstacle' }]));
  });

  test('halts a retargeted joint', async () => {
    const { client, robot } = await connectToSimulator(options);
    await client.retargetJoints({ HeadYaw: 90 }, 1, 90);
    expect(robot.joints.isMoving()).toBe(true);

    await client.stopJoints();

    expect(robot.joints.isMoving()).toBe(false);
  });

  test('suspends tracking until the connection closes', async () => {
    const { client, robot } = await connectToSimulator(options);
    await client.getState();
    await client.stopMotion();
    expect(robot.abilities.isEnabled('BasicAwareness')).toBe(false);

    client.closeConnection();

    await waitUntil(() => expect(robot.abilities.isEnabled('BasicAwareness')).toBe(true));
  });

  test.each([true, false])('speaks another language with animated=%s', async (animated) => {
    const { client, robot } = await connectToSimulator(options);
    const utterance = { text: 'こんにちは', animated, language: 'ja' };

    await client.startSpeech(utterance);

    expect(robot.speech.getUtterance()).toEqual(utterance);
  });

  test.each([
    ['ALAudioDevice', 'client', 'setVolume'],
    ['ALAutonomousLife', 'client', 'setAutonomousLife'],
    ['ALBattery', 'initialState', 'batteryPercent'],
    ['ALBehaviorManager', 'client', 'playAnimation'],
    ['ALSystem', 'client', 'getIdentity'],
    ['ALVideoDevice', 'client', 'getImage'],
  ])('connects without %s and has no %s.%s', async (serviceName, objectName, member) => {
    const connection = await connectToSimulator({ ...options, absentServices: [serviceName] });

    expect(connection[objectName][member]).toBeUndefined();
  });

  test('speaks an animated line plainly without ALAnimatedSpeech', async () => {
    const { client, robot } = await connectToSimulator({
      ...options,
      absentServices: ['ALAnimatedSpeech'],
    });

    await client.startSpeech(ANIMATED_GREETING);

    expect(robot.speech.getUtterance()).toEqual({ ...ANIMATED_GREETING, animated: false });
  });
});

describe('Pepper 2.9, which lists its overloads', () => {
  function connectWithoutMethod(method) {
    return connectToSimulator({
      protocolType: 'naoqi',
      naoqiVersion: '2.9',
      speechMsPerCharacter: Infinity,
      absentMethods: [method],
    });
  }

  test.each([
    ['ALMotion.moveTo(fffm)', 'sendDriveCommand'],
    ['ALMotion.changeAngles', 'retargetJoints'],
  ])('without %s has no %s', async (method, member) => {
    const { client } = await connectWithoutMethod(method);

    expect(client[member]).toBeUndefined();
  });

  test.each([
    ['ALAnimatedSpeech.say(sm)', ANIMATED_GREETING],
    ['ALTextToSpeech.say(ss)', { text: 'Bonjour', animated: false, language: 'fr' }],
  ])('without %s still speaks %j', async (method, utterance) => {
    const { client, robot } = await connectWithoutMethod(method);

    await client.startSpeech(utterance);

    expect(robot.speech.getUtterance()).toEqual(utterance);
  });
});
