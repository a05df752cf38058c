import { endedSubscriberNames } from './staleSubscriptions';
import {
  advanceTime,
  advanceUntilSettled,
  connectClient,
  connectToPepper,
  createPepper,
} from '../../../../../test/naoqi/inMemoryPepper';

const NULL_IMAGE_PATTERN = /, "result": \[640.*\]/;
/** Covers opening a connection and removing a subscription. */
const CLEANUP_DURATION_MS = 400;

beforeEach(() => endedSubscriberNames.clear());

async function startStream(client) {
  const controller = new AbortController();
  const source = await advanceUntilSettled(client.openVideoSource(controller.signal));
  const fetchFrame = (width = 80) => advanceUntilSettled(source.fetchFrame(width));
  await fetchFrame();
  return { controller, fetchFrame };
}

test("returns the robot's view as a 640×480 BMP with blue first", async () => {
  const { client, robot } = await connectToPepper();

  const frame = await advanceUntilSettled(client.getImage());

  const pixels = Buffer.from(frame.uri.split(',')[1], 'base64').subarray(54);
  const rgba = robot.camera.captureRgba().data;
  const getExpectedValue = (offset) => rgba[((offset - (offset % 3)) / 3) * 4 + 2 - (offset % 3)];
  expect(pixels).toHaveLength(640 * 480 * 3);
  expect(pixels.every((value, offset) => value === getExpectedValue(offset))).toBe(true);
});

test("dates the frame by the phone's clock", async () => {
  const { client } = await connectToPepper();
  jest.setSystemTime(new Date('2030-05-06T07:08:09.000Z'));

  const frame = await advanceUntilSettled(client.getImage());

  expect(frame.takenAt).toMatch(/^2030-05-06T07:08:09/);
});

test('transfers at most 1.25 MB, over endpoint 1.0', async () => {
  const { client, network, getCalls } = await connectToPepper();

  await advanceUntilSettled(client.getImage());

  expect(network.receivedByteCount).toBeLessThanOrEqual(1_250_000);
  expect(getCalls('getImageRemote')).toMatchObject([{ endpoint: '1.0' }]);
});

test('leaves no subscription and no second socket after a frame', async () => {
  const { client, gateway, network } = await connectToPepper();

  await advanceUntilSettled(client.getImage());
  await advanceTime(CLEANUP_DURATION_MS);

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
  await advanceTime(CLEANUP_DURATION_MS);

  expect(gateway.getCameraHandles()).toEqual([]);
});

test.each([
  ['a null image', NULL_IMAGE_PATTERN, ''],
  ['an image with null pixels', /(\[640, ?480[^"]*)"[^"]*"/, '$1null'],
])('requests a frame again after %s', async (_description, pattern, replacement) => {
  const { client, network, getCalls } = await connectToPepper();
  network.rewriteFrame = (frame) => [
    getCalls('getImageRemote').length === 1 ? frame.replace(pattern, replacement) : frame,
  ];

  expect(await advanceUntilSettled(client.getImage())).toMatchObject({ width: 640 });
  expect(getCalls('getImageRemote')).toHaveLength(2);
});

test.each([
  ['two null images', NULL_IMAGE_PATTERN, ''],
  ['an empty handle', /TiltPad\w+/, ''],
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
    code: 'timeout',
  });
});

test("keeps other programs' subscriptions", async () => {
  const { client, network, getCalls } = await connectToPepper();
  network.rewriteFrame = (frame) => [
    frame.replace('"result": []', '"result": ["FaceDetection_0"]'),
  ];

  await advanceUntilSettled(client.getImage());

  expect(getCalls('unsubscribe').map(({ args }) => args)).not.toContainEqual(['FaceDetection_0']);
});

test.each([10, 50, 90, 130, 170])(
  'leaves nothing open after a close %d ms into a capture',
  async (elapsedMs) => {
    const { client, gateway, network } = await connectToPepper();
    const frame = client.getImage();
    await advanceTime(elapsedMs);

    client.closeConnection();

    await expect(frame).rejects.toMatchObject({ code: 'disconnected' });
    await advanceTime(CLEANUP_DURATION_MS);
    expect(gateway.getCameraHandles()).toEqual([]);
    expect(network.openSockets.size).toBe(0);
  },
);

describe('a stream', () => {
  test('delivers each width over one connection and one subscription', async () => {
    const { client, network, getCalls } = await connectToPepper();
    const { fetchFrame } = await startStream(client);

    const frames = [await fetchFrame(160), await fetchFrame(320), await fetchFrame(80)];

    expect(frames.map(({ width, height }) => [width, height])).toEqual([
      [160, 120],
      [320, 240],
      [80, 60],
    ]);
    expect(getCalls('subscribeCamera')).toHaveLength(1);
    expect(network.openSockets.size).toBe(2);
  });

  test('continues at its first width if the robot refuses another', async () => {
    const { client } = await connectToPepper({ absentMethods: ['ALVideoDevice.setResolution'] });
    const { fetchFrame } = await startStream(client);

    expect(await fetchFrame(160)).toMatchObject({ width: 80 });
  });

  test('leaves no subscription and no second socket when it ends', async () => {
    const { client, gateway, network } = await connectToPepper();
    const { controller } = await startStream(client);

    controller.abort();
    await advanceTime(CLEANUP_DURATION_MS);

    expect(gateway.getCameraHandles()).toEqual([]);
    expect(network.openSockets.size).toBe(1);
  });

  test('that a lost link ended is unsubscribed by the next connection', async () => {
    const { client, gateway, network } = await connectToPepper();
    await startStream(client);
    network.isCut = true;
    client.closeConnection();
    await advanceTime(10_000);
    network.isCut = false;
    expect(gateway.getCameraHandles()).toHaveLength(1);

    await connectClient();
    await advanceTime(CLEANUP_DURATION_MS);

    expect(gateway.getCameraHandles()).toEqual([]);
  });

  test('continues when another phone takes a picture', async () => {
    const { client } = await connectToPepper();
    const { fetchFrame } = await startStream(client);
    const otherPhone = await connectClient();

    await advanceUntilSettled(otherPhone.client.getImage());

    expect(await fetchFrame()).toMatchObject({ width: 80 });
  });

  test('of an app that was ended yesterday is unsubscribed by the next picture', async () => {
    const { gateway } = createPepper();
    await startStream((await connectClient()).client);
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    const { client } = await connectClient();

    await advanceUntilSettled(client.getImage());
    await advanceTime(CLEANUP_DURATION_MS);

    expect(gateway.getCameraHandles()).toEqual([]);
  });
});
