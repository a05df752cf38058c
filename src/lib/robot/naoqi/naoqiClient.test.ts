import fc from 'fast-check';

import {
  advanceTime,
  advanceUntilSettled,
  connectToPepper,
} from '../../../../test/naoqi/inMemoryPepper';
import type { RobotClient } from '../robotClient';
import { RobotError } from '../robotError';

function sendControlCommands(client: RobotClient) {
  return Promise.allSettled([
    client.sendDriveCommand({ linear: 0.2, turn: 0 }),
    client.stopMotion(),
    client.stopSpeech(),
    client.setAwake(true),
    client.setAutonomousLife(false),
    client.startSpeech({ text: 'Hello', animated: true }),
    client.setJoints({ HeadYaw: 10 }, 1),
    client.retargetJoints({ HipPitch: -5 }, 20, 0.25),
    client.setVolume(30),
    client.getJoints(),
    client.getState(),
    client.sendPing(),
  ]);
}

test("stays connected by answering the gateway's heartbeats", async () => {
  const { client } = await connectToPepper();

  await advanceTime(120_000);

  await expect(advanceUntilSettled(client.sendPing())).resolves.toBeUndefined();
});

test("keeps the robot's text out of the error message", async () => {
  const { client, faults } = await connectToPepper();
  faults.setFault('setVolume', { type: 'refuse', refusalText: 'Speaker fault' });

  await expect(advanceUntilSettled(client.setVolume(10))).rejects.toMatchObject({
    details: { refusalText: 'Speaker fault' },
    message: expect.not.stringContaining('Speaker fault'),
  });
});

describe('closing', () => {
  test('reports a disconnect frame and the socket close after it once', async () => {
    const { client, network } = await connectToPepper();
    const handleClose = jest.fn();
    client.subscribeToClose(handleClose);
    const [socket] = network.openSockets;

    socket?.onmessage?.({ data: '0::' });
    socket?.onclose?.();

    expect(handleClose).toHaveBeenCalledTimes(1);
  });

  test('sends only the disconnect frame if it started nothing', async () => {
    const { client, network } = await connectToPepper();
    network.sentFrames = [];

    client.closeConnection();

    expect(network.sentFrames).toEqual(['0::']);
  });

  test('sends no disconnect frame behind a pending stop', async () => {
    const { client, network } = await connectToPepper();

    void Promise.allSettled([client.stopWheels()]);
    client.closeConnection();

    expect(network.sentFrames.at(-1)).toContain('stopMove');
  });

  test('reports no error for accepted calls', async () => {
    const { client, errors } = await connectToPepper();
    await advanceUntilSettled(sendControlCommands(client));

    client.closeConnection();
    await advanceTime(210_000);

    expect(errors).toEqual([]);
  });

  test('rejects every later command and sends nothing', async () => {
    const { client, network } = await connectToPepper();
    client.closeConnection();
    network.sentFrames = [];

    const results = await sendControlCommands(client);

    results.forEach((result) => expect(result).toMatchObject({ reason: { code: 'disconnected' } }));
    expect(network.sentFrames).toEqual([]);
  });
});

describe('malformed frames', () => {
  const callIdArbitrary = fc.nat(90);
  const eventArbitrary = fc.record({
    name: fc.constantFrom('reply', 'error', 'signal', 'unknown'),
    args: fc.oneof(fc.jsonValue(), fc.record({ idm: callIdArbitrary, result: fc.jsonValue() })),
  });
  const messageArbitrary = fc.oneof(
    fc.anything(),
    fc.string({ unit: fc.constantFrom(...'0125678:+{}"') }),
    callIdArbitrary.map((callId) => `6:::${callId}`),
    eventArbitrary.map((event) => `5:::${JSON.stringify(event)}`),
  );
  const corruptionArbitrary = fc.record({
    type: fc.constantFrom('keep', 'drop', 'duplicate', 'truncate', 'insert', 'replaceResult'),
    length: fc.nat(50),
    message: messageArbitrary,
    result: fc.json(),
  });
  type Corruption = typeof corruptionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function corruptFrame(frame: string, { type, length, message, result }: Corruption) {
    return {
      keep: [frame],
      drop: [],
      duplicate: [frame, frame],
      truncate: [frame.slice(0, length)],
      insert: [message, frame],
      replaceResult: [
        frame.replace(/(, "result": .*)?\}, "name"/, () => `, "result": ${result}}, "name"`),
      ],
    }[type];
  }

  test('cause only RobotErrors and leave no call pending', async () => {
    const property = fc.asyncProperty(
      fc.array(corruptionArbitrary, { minLength: 1 }),
      async (corruptions) => {
        const { client, network, errors, states } = await connectToPepper();
        let frameIndex = 0;
        network.rewriteFrame = (frame) =>
          // Heartbeats stay intact, because a close by the gateway would settle every call.
          frame === '2::'
            ? [frame]
            : corruptFrame(frame, corruptions[frameIndex++ % corruptions.length]!);

        const results = await advanceUntilSettled(sendControlCommands(client));
        await advanceTime(210_000);

        const rejections = results.flatMap((result) =>
          result.status === 'rejected' ? [result.reason] : [],
        );
        [...rejections, ...errors].forEach((error) => expect(error).toBeInstanceOf(RobotError));
        if (network.openSockets.size === 0) return;
        expect(states.at(-1)?.speaking).toBe(false);
        // The disconnect frame is sent only if no call is pending.
        client.closeConnection();
        expect(network.sentFrames.at(-1)).toBe('0::');
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
