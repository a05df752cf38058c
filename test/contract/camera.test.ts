import { runLiveStream } from '@/lib/camera/liveStream';

import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';
import { waitUntil } from '../browser/support/waitUntil';

describe.each(ROBOT_CASES)('%s', (_name, options) => {
  test('returns a 640x480 picture with its capture time', async () => {
    const { client } = await connectToSimulator(options);
    const requestedAtMs = Date.now();

    const frame = await client.getImage();

    expect(frame).toMatchObject({ width: 640, height: 480 });
    expect(frame.uri.slice(0, 30)).toMatch(/^data:image\/(jpeg;base64,\/9j\/|bmp;base64,Qk)/);
    expect(Date.parse(frame.takenAt)).toBeGreaterThanOrEqual(requestedAtMs);
  });

  test('captures a frame of its own for each of two concurrent calls', async () => {
    const { client, simulator } = await connectToSimulator(options);

    await Promise.all([client.getImage(), client.getImage()]);

    expect(simulator.getCommands('getImage')).toHaveLength(2);
  });

  test('returns a frame after a refused request', async () => {
    const { client, faults } = await connectToSimulator(options);
    faults.setFault('getImage', { type: 'refuse' });
    await expect(client.getImage()).rejects.toMatchObject({ code: 'refused' });

    faults.clearFault('getImage');

    await expect(client.getImage()).resolves.toMatchObject({ width: 640 });
  });

  test('streams frames that follow the head', async () => {
    const { client } = await connectToSimulator(options);
    const controller = new AbortController();
    const uris = new Set();
    const streamOptions = {
      isPadHeld: () => false,
      isOtherFrameInFlight: () => false,
      onFrame: async ({ uri }) => uris.add(uri),
      onError: jest.fn(),
    };
    const stream = runLiveStream(client, streamOptions, controller.signal);
    await waitUntil(() => expect(uris.size).toBe(1));

    await client.setJoints({ HeadYaw: 10 }, 0.2);

    await waitUntil(() => expect(uris.size).toBeGreaterThan(1));
    controller.abort();
    await stream;
    expect(streamOptions.onError).not.toHaveBeenCalled();
  });
});
