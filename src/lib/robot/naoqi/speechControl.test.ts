import {
  advanceTime,
  advanceUntilSettled,
  connectToPepper,
} from '../../../../test/naoqi/inMemoryPepper';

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

test('repeats stopAll every 100 ms for at most 3 s', async () => {
  const { client, getCalls } = await connectToPepper({ speechPreparationMs: 20_000 });
  await advanceUntilSettled(client.startSpeech(ANIMATED_GREETING));

  await advanceUntilSettled(client.stopSpeech());
  await advanceTime(10_000);

  expect(getCalls('stopAll')).toHaveLength(30);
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

  await advanceTime(121_000);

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
