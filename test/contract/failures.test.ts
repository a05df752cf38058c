import { COMMAND_TIMEOUT_MS } from '@/lib/robot/robotClient';

import { COMMAND_CASES, QUERY_CASES, SPEECH_TEXT } from './commandCases';
import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';
import { waitUntil } from '../browser/support/waitUntil';

const REFUSAL_TEXT = 'Motors are too hot';

describe.each(ROBOT_CASES)('%s', (_name, options) => {
  // NAOqi accepts a long command on dispatch, so its refusal reaches the error listeners.
  test.each(COMMAND_CASES)('rejects or reports a refused %s', async (name, sendCommand) => {
    const { client, faults, errors } = await connectToSimulator(options);
    faults.setFault(name, { type: 'refuse', refusalText: REFUSAL_TEXT });

    await sendCommand(client).catch((error) => errors.push(error));

    await waitUntil(() =>
      expect(errors[0]).toMatchObject({ code: 'refused', details: { refusalText: REFUSAL_TEXT } }),
    );
  });

  test("keeps the address, the speech and the robot's text out of the error message", async () => {
    const { client, faults, errors } = await connectToSimulator(options);
    faults.setFault('say', { type: 'refuse', refusalText: REFUSAL_TEXT });

    await client
      .startSpeech({ text: SPEECH_TEXT, animated: false })
      .catch((error) => errors.push(error));

    await waitUntil(() => expect(errors).toHaveLength(1));
    for (const privateText of ['127.0.0.1', SPEECH_TEXT, REFUSAL_TEXT]) {
      expect(errors[0].message).not.toContain(privateText);
    }
  });

  test.each(COMMAND_CASES)('times out an unanswered %s', async (name, sendCommand) => {
    const { client, faults, simulator } = await connectToSimulator(options);
    await client.sendPing();
    simulator.robot.commandLog.clearRecords();
    faults.setFault(name, { type: 'drop' });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'Date'] });
    const failure = sendCommand(client).catch((error) => error);
    await waitUntil(() => expect(simulator.getLastCommand(name)).toBeDefined());

    // A camera frame has the longest timeout.
    jest.advanceTimersByTime(name === 'getImage' ? 25_000 : COMMAND_TIMEOUT_MS);

    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  test.each(QUERY_CASES)('rejects a malformed reply to %s', async (name, sendCommand) => {
    const { client, faults } = await connectToSimulator(options);
    faults.setFault(name, { type: 'malformed' });

    await expect(sendCommand(client)).rejects.toMatchObject({
      code: expect.stringMatching(/^invalid(Reply|Field)$/),
    });
  });

  test('matches replies that arrive out of order', async () => {
    const { client, faults } = await connectToSimulator(options);
    faults.setFault('getJoints', { type: 'delay', delayMs: 50 });

    const results = await Promise.all([client.getJoints(), client.getState()]);

    expect(results).toMatchObject([{ HeadYaw: 0 }, { awake: true }]);
  });
});
