import { decode } from 'jpeg-js';

import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
  createPepper,
} from '../../../../test/naoqi/inMemoryPepper';

/** Handshake, connect frame, service lookup, getSubscribers, and half of subscribeCamera. */
const SUBSCRIBE_ARRIVAL_MS = 4.5 * 40;

test("returns the robot's view as a 640×480 JPEG", async () => {
  const { client, robot } = await connectToPepper();

  const frame = await advanceUntilSettled(client.getImage());

  const { width, height, data } = decode(Buffer.from(frame.jpeg, 'base64'));
  const expected = robot.camera.captureRgba().data;
  const squaredError = data.reduce((sum, value, index) => sum + (value - expected[index]!) ** 2, 0);
  expect([width, height]).toEqual([640, 480]);
  expect(Math.sqrt(squaredError / data.length)).toBeLessThan(5);
});

test("dates the frame by the phone's clock", async () => {
  const { client } = await connectToPepper();
  jest.setSystemTime(new Date('2030-05-06T07:08:09.000Z'));

  const frame = await advanceUntilSettled(client.getImage());

  expect(frame.takenAt).toMatch(/^2030-05-06T07:08:09/);
});

test('transfers at most 0.85 MB, over endpoint 1.0', async () => {
  const { client, network, getCalls } = await connectToPepper();

  await advanceUntilSettled(client.getImage());

  expect(network.receivedByteCount).toBeLessThanOrEqual(850_000);
  expect(getCalls('getImageRemote')).toMatchObject([{ endpoint: '1.0' }]);
});

test('shares one transfer between concurrent calls', async () => {
  const { client, getCalls } = await connectToPepper();

  await advanceUntilSettled(Promise.all([client.getImage(), client.getImage()]));

  expect(getCalls('getImageRemote')).toHaveLength(1);
});

test('leaves no subscription and no second socket after a frame', async () => {
  const { client, gateway, network } = await connectToPepper();

  await advanceUntilSettled(client.getImage());

  expect(gateway.getCameraHandles()).toEqual([]);
  expect(network.openSockets.size).toBe(1);
});

test.each([
  ['refuse', 'refused'],
  ['drop', 'timeout'],
  ['malformed', 'invalidReply'],
] as const)('unsubscribes after the fault %s', async (type, code) => {
  const { client, gateway, faults } = await connectToPepper();
  faults.setFault('getImage', { type });

  await expect(advanceUntilSettled(client.getImage())).rejects.toMatchObject({ code });

  expect(gateway.getCameraHandles()).toEqual([]);
});

test.each([
  ['a null image', /, "result": \[640.*\]/, ''],
  ['an empty handle', /TiltPad_0/, ''],
  ['truncated pixels', /.{4}"\]/, '"]'],
])('rejects %s', async (_description, pattern, replacement) => {
  const { client, network } = await connectToPepper();
  network.rewriteFrame = (frame) => [frame.replace(pattern, replacement)];

  await expect(advanceUntilSettled(client.getImage())).rejects.toMatchObject({
    code: 'invalidReply',
  });
});

test('waits for a transfer that takes 10 s', async () => {
  const { client, network } = await connectToPepper();
  network.rewriteFrame = (frame) => {
    if (frame.length < 1000) return [frame];
    setTimeout(() => [...network.openSockets].at(-1)?.onmessage?.({ data: frame }), 10_000);
    return [];
  };

  expect(await advanceUntilSettled(client.getImage())).toMatchObject({ width: 640 });
});

test('rejects when the second connection does not open', async () => {
  const { client, network } = await connectToPepper();
  network.isCut = true;

  await expect(advanceUntilSettled(client.getImage())).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test("keeps other programs' subscriptions", async () => {
  const { client, network, getCalls } = await connectToPepper();
  network.rewriteFrame = (frame) => [
    frame.replace('"result": []', '"result": ["FaceDetection_0"]'),
  ];

  await advanceUntilSettled(client.getImage());

  expect(getCalls('unsubscribe').map(({ args }) => args)).toEqual([['TiltPad_0']]);
});

test.each([10, 50, 90, 130, 170, 210])(
  'leaves nothing open after a close %d ms into a capture',
  async (elapsedMs) => {
    const { client, gateway, network } = await connectToPepper();
    const frame = client.getImage();
    await advanceTime(elapsedMs);

    client.closeConnection();

    await expect(frame).rejects.toMatchObject({ code: 'disconnected' });
    await advanceTime(300);
    expect(gateway.getCameraHandles()).toEqual([]);
    expect(network.openSockets.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  },
);

test('delivers a frame after 20 refreshes that each lost the link while subscribed', async () => {
  const { gateway, network } = createPepper();
  for (let refreshIndex = 0; refreshIndex < 20; refreshIndex++) {
    const { client } = await connectClient();
    const refresh = Promise.allSettled([client.getImage()]);
    // From the second refresh on, removing the stale handle takes one more round trip.
    await advanceTime(SUBSCRIBE_ARRIVAL_MS + (refreshIndex === 0 ? 0 : 40));
    network.isCut = true;
    await advanceUntilSettled(refresh);
    client.closeConnection();
    network.isCut = false;
    expect(gateway.getCameraHandles()).toHaveLength(1);
  }

  const { client } = await connectClient();

  expect(await advanceUntilSettled(client.getImage())).toMatchObject({ width: 640, height: 480 });
});
