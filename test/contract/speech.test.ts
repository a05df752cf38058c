import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';
import { waitUntil } from '../browser/support/waitUntil';

const GREETING = { text: 'Welcome!', animated: false };

/** Speech on this robot lasts until the test ends it. */
function connectWithEndlessSpeech(options) {
  return connectToSimulator({ ...options, speechMsPerCharacter: Infinity });
}

describe.each(ROBOT_CASES)('%s', (_name, options) => {
  test.each([true, false])('speaks the text unchanged with animated=%s', async (animated) => {
    const { client, robot } = await connectWithEndlessSpeech(options);
    const utterance = { text: 'It\'s "only" $5. こんにちは 🤖', animated };

    await client.startSpeech(utterance);

    await waitUntil(() => expect(robot.speech.getUtterance()).toEqual(utterance));
  });

  test('replaces the current speech', async () => {
    const { client, robot } = await connectWithEndlessSpeech(options);
    await client.startSpeech(GREETING);

    await client.startSpeech({ text: 'Goodbye!', animated: false });

    await waitUntil(() => expect(robot.speech.getUtterance()?.text).toBe('Goodbye!'));
  });

  test('ends the speech on stopSpeech', async () => {
    const { client, robot } = await connectWithEndlessSpeech(options);
    await client.startSpeech(GREETING);

    await client.stopSpeech();

    await waitUntil(() => expect(robot.speech.getUtterance()).toBeUndefined());
  });

  test('continues the speech on stopMotion', async () => {
    const { client, robot } = await connectWithEndlessSpeech(options);
    await client.startSpeech(GREETING);

    await client.stopMotion();

    expect(robot.speech.getUtterance()).toEqual(GREETING);
  });
});

describe.each(ROBOT_CASES.filter(([, options]) => !options.isMinimal))('%s', (_name, options) => {
  test('has reported speaking=true when startSpeech resolves', async () => {
    const { client, states } = await connectWithEndlessSpeech(options);

    await client.startSpeech(GREETING);

    expect(states.at(-1)?.speaking).toBe(true);
  });

  test('reports speaking=false when the speech ends', async () => {
    const { client, robot, states } = await connectWithEndlessSpeech(options);
    await client.startSpeech(GREETING);

    robot.speech.completeSpeech();

    await waitUntil(() => expect(states.at(-1)?.speaking).toBe(false));
  });
});
