import { decode } from 'jpeg-js';

import { connectToSimulator, ROBOT_CASES } from './connectToSimulator';

describe.each(ROBOT_CASES)('%s', (_name, options) => {
  test('returns a 640x480 JPEG with its capture time', async () => {
    const { client } = await connectToSimulator(options);
    const requestedAtMs = Date.now();

    const frame = await client.getImage();

    expect(frame).toMatchObject({ width: 640, height: 480 });
    expect(decode(Buffer.from(frame.jpeg, 'base64'))).toMatchObject({ width: 640, height: 480 });
    expect(Date.parse(frame.takenAt)).toBeGreaterThanOrEqual(requestedAtMs);
  });

  test('sends one request for concurrent getImage calls', async () => {
    const { client, simulator } = await connectToSimulator(options);

    await Promise.all([client.getImage(), client.getImage()]);

    expect(simulator.getCommands('getImage')).toHaveLength(1);
  });

  test('returns a frame after a refused request', async () => {
    const { client, faults } = await connectToSimulator(options);
    faults.setFault('getImage', { type: 'refuse' });
    await expect(client.getImage()).rejects.toMatchObject({ code: 'refused' });

    faults.clearFault('getImage');

    await expect(client.getImage()).resolves.toMatchObject({ width: 640 });
  });
});
