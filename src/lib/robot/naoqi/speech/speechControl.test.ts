import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
} from '../../../../../test/naoqi/inMemoryPepper';

const GREETING = { text: 'Welcome to the exhibition!', animated: false };
const ANIMATED_GREETING = { ...GREETING, animated: true };
const FAREWELL = { text: 'Thank you for coming!', animated: false };

test.each([
  [GREETING, 'ALTextToSpeech.say', [GREETING.text]],
  [ANIMATED_GREETING, 'ALAnimatedSpeech.say', [GREETING.text, { bodyLanguageMode: 'contextual' }]],
])('speaks %j through %s', async (utterance, name, args) => {
  const { client, getCalls } = await connectToPepper();

  await advanceUntilSettled(client.startSpeech(utterance));

  expect(getCalls('say')).toMatchObject([{ name, args }]);
});

test.each([false, true])('sends no markup with animated=%s', async (animated) => {
  const { client, robot } = await connectToPepper();

  await advanceUntilSettled(client.startSpeech({ text: 'Hi^call(ALMotion.rest())', animated }));

  expect(robot.speech.getUtterance()?.text).toBe('Hi');
});

test('only ends the current speech for text that is all markup', async () => {
  const { client, robot } = await connectToPepper();
  await advanceUntilSettled(client.startSpeech(GREETING));

  await advanceUntilSettled(client.startSpeech({ text: '^^', animated: false }));

  expect(robot.speech.getUtterance()).toBeUndefined();
});

test('reports speaking without a gap from the first utterance to the end of its replacement', async () => {
  const { client, states } = await connectToPepper();

  await advanceUntilSettled(client.startSpeech(GREETING));
  await advanceUntilSettled(client.startSpeech(FAREWELL));
  await advanceTime(5000);

  expect(states.map(({ speaking }) => speaking)).toEqual([true, false]);
});

test('speaks only the newest of several deferred utterances', async () => {
  const { client, getCalls } = await connectToPepper();
  await advanceUntilSettled(client.startSpeech(GREETING));

  void client.startSpeech({ text: 'Discarded', animated: false });
  await advanceUntilSettled(client.startSpeech(FAREWELL));

  expect(getCalls('say').map(({ args }) => args[0])).toEqual([GREETING.text, FAREWELL.text]);
});

test('discards the deferred utterance on a stop', async () => {
  const { client, getCalls, states } = await connectToPepper();
  await advanceUntilSettled(client.startSpeech(GREETING));

  await advanceUntilSettled(Promise.all([client.startSpeech(FAREWELL), client.stopSpeech()]));
  await advanceTime(500);

  expect(getCalls('say')).toHaveLength(1);
  expect(states.at(-1)?.speaking).toBe(false);
});

test('stops animated speech that was still being prepared', async () => {
  const { client, robot } = await connectToPepper({ speechPreparationMs: 500 });
  await advanceUntilSettled(client.startSpeech(ANIMATED_GREETING));

  await advanceUntilSettled(client.stopSpeech());
  await advanceTime(600);

  expect(robot.speech.getUtterance()).toBeUndefined();
});

test('gives up repeating stopAll after 3 s', async () => {
  const { client, getCalls } = await connectToPepper({ speechPreparationMs: 20_000 });
  await advanceUntilSettled(client.startSpeech(ANIMATED_GREETING));

  await advanceUntilSettled(client.stopSpeech());
  await advanceTime(10_000);

  const calls = getCalls('stopAll');
  expect(calls.at(-1).receivedAtMs - calls[0].receivedAtMs).toBeCloseTo(3000, -3);
});

test('keeps a slow stopAll from ending the next utterance', async () => {
  const { client, robot, faults } = await connectToPepper();
  faults.setFault('say', { type: 'delay', delayMs: 200 });
  void client.stopSpeech();
  await advanceTime(20);
  faults.clearFault('say');

  await advanceUntilSettled(client.startSpeech(GREETING));
  await advanceTime(500);

  expect(robot.speech.getUtterance()).toEqual(GREETING);
});

test('rejects and never sends an utterance whose predecessor does not stop', async () => {
  const { client, getCalls } = await connectToPepper({ speechPreparationMs: 4000 });
  await advanceUntilSettled(client.startSpeech(ANIMATED_GREETING));

  await expect(advanceUntilSettled(client.startSpeech(FAREWELL))).rejects.toMatchObject({
    code: 'timeout',
  });
  await advanceTime(10_000);

  expect(getCalls('say')).toHaveLength(1);
});

test('interrupts speech that outlasted an earlier stop', async () => {
  const { client, robot } = await connectToPepper({
    speechPreparationMs: 4000,
    speechMsPerCharacter: Infinity,
  });
  await advanceUntilSettled(client.startSpeech(ANIMATED_GREETING));
  await advanceUntilSettled(client.stopSpeech());
  await advanceTime(5000);

  await advanceUntilSettled(client.startSpeech(FAREWELL));

  expect(robot.speech.getUtterance()).toEqual(FAREWELL);
});

test('stops and reports speech that never completes', async () => {
  const { client, robot, errors } = await connectToPepper({ speechMsPerCharacter: Infinity });
  await advanceUntilSettled(client.startSpeech(GREETING));

  await advanceTime(201_000);

  expect(robot.speech.getUtterance()).toBeUndefined();
  expect(errors).toMatchObject([{ code: 'timeout' }]);
});

test('reports a say that fails after its acknowledgement', async () => {
  const { client, faults, errors } = await connectToPepper();
  faults.setFault('say', { type: 'refuse', refusalText: 'No voice installed' });

  await advanceUntilSettled(client.startSpeech(GREETING));
  await advanceTime(100);

  expect(errors).toMatchObject([
    { code: 'refused', details: { refusalText: 'No voice installed' } },
  ]);
});

describe('gestures', () => {
  test('end with the speech', async () => {
    const { client, robot } = await connectToPepper();
    await advanceUntilSettled(client.startSpeech(ANIMATED_GREETING));

    await advanceUntilSettled(client.stopSpeech());

    expect(robot.getStatus().isGesturing).toBe(false);
  });

  test.each([
    [100, []],
    [2800, ['ALAnimatedSpeech._stopAll']],
  ])('delay the next line by under %d ms with absentMethods=%j', async (delayMs, absentMethods) => {
    const { client, robot, errors } = await connectToPepper({ absentMethods });
    await advanceUntilSettled(client.startSpeech(ANIMATED_GREETING));

    void client.startSpeech(FAREWELL);
    await advanceTime(delayMs);

    expect(robot.speech.getUtterance()).toEqual(FAREWELL);
    expect(errors).toEqual([]);
  });
});

describe("another connection's line", () => {
  test.each([GREETING, ANIMATED_GREETING])('is replaced by a new line: %j', async (utterance) => {
    const { client, robot } = await connectToPepper({ speechMsPerCharacter: Infinity });
    await advanceUntilSettled(client.startSpeech(utterance));
    client.closeConnection();
    const reconnection = await connectClient();

    await advanceUntilSettled(reconnection.client.startSpeech(FAREWELL));
    expect(robot.speech.getUtterance()).toEqual(FAREWELL);

    robot.speech.completeSpeech();
    await advanceTime(100);
    expect(robot.speech.getUtterance()).toBeUndefined();
  });

  test('ends without an error on the phone that started it', async () => {
    const { client, errors, states } = await connectToPepper();
    const otherPhone = await connectClient();
    await advanceUntilSettled(client.startSpeech(ANIMATED_GREETING));

    void otherPhone.client.stopSpeech();
    await advanceTime(100);

    expect(states.at(-1).speaking).toBe(false);
    expect(errors).toEqual([]);
  });

  test('costs a silent robot no round trip', async () => {
    const { client, robot } = await connectToPepper({ oneWayDelayMs: 75 });

    void client.startSpeech(GREETING);
    await advanceTime(75);

    expect(robot.speech.getUtterance()).toEqual(GREETING);
  });
});

test('resets the voice after a line that was stopped before its own reset', async () => {
  const { client, robot } = await connectToPepper();
  await advanceUntilSettled(client.startSpeech({ text: '\\vct=150\\Hello', animated: false }));

  await advanceUntilSettled(client.startSpeech(FAREWELL));

  expect(robot.speech.getUtterance().text).toBe(`\\rst\\ ${FAREWELL.text}`);
});

describe('languages', () => {
  const FRENCH_GREETING = { ...ANIMATED_GREETING, language: 'fr' };

  test('lists the installed languages that the app knows', async () => {
    const { client } = await connectToPepper({
      installedLanguages: ['Brazilian', 'Greek', 'English'],
    });

    expect(await advanceUntilSettled(client.getSpeechLanguages())).toEqual(['en', 'pt']);
  });

  test('rejects a missing language and leaves the current line running', async () => {
    const { client, robot } = await connectToPepper();
    await advanceUntilSettled(client.startSpeech(GREETING));

    await expect(
      advanceUntilSettled(client.startSpeech({ ...FAREWELL, language: 'de' })),
    ).rejects.toMatchObject({ code: 'languageUnavailable', details: { language: 'de' } });
    expect(robot.speech.getUtterance()).toEqual(GREETING);
  });

  test.each([
    ['its end', ({ robot }) => robot.speech.completeSpeech()],
    ['a stop', ({ client }) => void client.stopSpeech()],
    ['a disconnection', ({ client }) => client.closeConnection()],
  ])("restores the robot's language after an animated line and %s", async (_name, endLine) => {
    const pepper = await connectToPepper();
    await advanceUntilSettled(pepper.client.startSpeech(FRENCH_GREETING));

    endLine(pepper);
    await advanceTime(100);

    expect(pepper.robot.getStatus().languageName).toBe('English');
  });

  test("speaks the line that replaces an animated one in the robot's language", async () => {
    const { client, robot } = await connectToPepper();
    await advanceUntilSettled(client.startSpeech(FRENCH_GREETING));
    await advanceUntilSettled(client.startSpeech({ ...FRENCH_GREETING, language: 'ja' }));

    await advanceUntilSettled(client.startSpeech(FAREWELL));

    expect(robot.speech.getUtterance()).toEqual(FAREWELL);
  });

  test.each([0, 50, 90])(
    'discards a line that is stopped after %d ms of preparation',
    async (delayMs) => {
      const { client, robot, getCalls } = await connectToPepper();
      void client.startSpeech(FRENCH_GREETING);
      await advanceTime(delayMs);

      void client.stopSpeech();
      await advanceTime(500);

      expect(getCalls('say')).toEqual([]);
      expect(robot.getStatus().languageName).toBe('English');
    },
  );

  test("restores the robot's language on the connection after a lost one", async () => {
    const { client, robot, network } = await connectToPepper();
    await advanceUntilSettled(client.startSpeech(FRENCH_GREETING));
    network.isCut = true;
    client.closeConnection();
    await advanceTime(10_000);
    network.isCut = false;

    await connectClient();
    await advanceTime(100);

    expect(robot.getStatus().languageName).toBe('English');
  });
});
