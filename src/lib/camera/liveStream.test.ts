import { runLiveStream } from './liveStream';
import { createFakeCamera } from '../../../test/fakes/fakeCamera';

/** A JPEG takes 950 ms. */
const SLOW_JPEG_LINK = { roundTripMs: 150, megabitsPerSec: 1, jpegSizeBytes: 100_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function startStream(cameraOptions) {
  const camera = createFakeCamera(cameraOptions);
  const controller = new AbortController();
  const options = {
    isPadHeld: jest.fn(() => false),
    isOtherFrameInFlight: () => false,
    onFrame: jest.fn(),
    onHold: jest.fn(),
    onError: jest.fn(),
  };
  void runLiveStream(camera.client, options, controller.signal);
  return { camera, controller, ...options };
}

async function countRequests(camera, durationMs) {
  const startCount = camera.requestedWidths.length;
  await advanceTime(durationMs);
  return camera.requestedWidths.length - startCount;
}

test.each([
  [80, 150, 1],
  [80, 40, 2],
  [160, 40, 5],
  [160, 300, 5],
  [320, 40, 20],
])(
  'settles on a width of %d at %d ms and %d Mbit/s',
  async (width, roundTripMs, megabitsPerSec) => {
    const { camera } = startStream({ hasVideoSource: true, roundTripMs, megabitsPerSec });

    await advanceTime(20_000);

    expect(new Set(camera.requestedWidths.slice(6))).toEqual(new Set([width]));
  },
);

test('reduces the width after one frame at a lower bit rate', async () => {
  const { camera } = startStream({ hasVideoSource: true, megabitsPerSec: 5 });
  await advanceTime(3000);
  camera.requestedWidths.length = 0;

  camera.megabitsPerSec = 2;
  await advanceTime(1000);

  expect(camera.requestedWidths.slice(0, 3)).toEqual([160, 80, 80]);
});

test('returns to its width after a stall', async () => {
  const { camera } = startStream({ hasVideoSource: true });
  await advanceTime(3000);

  camera.stallMs = 1000;
  await advanceTime(2000);

  expect(camera.requestedWidths.at(-1)).toBe(160);
});

test('has one frame in flight', async () => {
  const { camera } = startStream(SLOW_JPEG_LINK);

  await advanceTime(5000);

  expect(camera.maxInFlightCount).toBe(1);
});

test('requests ten frames a second on a fast link', async () => {
  const { camera } = startStream({ roundTripMs: 2, megabitsPerSec: 100 });

  expect(await countRequests(camera, 4990)).toBe(50);
});

test('requests no frame that would delay an acknowledgement while a pad is held', async () => {
  const { camera, isPadHeld, onHold } = startStream(SLOW_JPEG_LINK);
  await advanceTime(500);

  isPadHeld.mockReturnValue(true);

  expect(await countRequests(camera, 5000)).toBe(0);
  expect(onHold).toHaveBeenCalled();
});

test('holds frames after the first slow one if the link had no headroom', async () => {
  const { camera, isPadHeld } = startStream({ ...SLOW_JPEG_LINK, jpegSizeBytes: 40_000 });
  isPadHeld.mockReturnValue(true);
  await advanceTime(2000);

  camera.megabitsPerSec = 0.4;

  expect(await countRequests(camera, 5000)).toBe(1);
});

test.each([
  [0, 400],
  [1, 600],
])('requests %d held frames in the %d ms after a release', async (expectedCount, durationMs) => {
  const { camera, isPadHeld } = startStream(SLOW_JPEG_LINK);
  isPadHeld.mockReturnValue(true);
  await advanceTime(5000);

  isPadHeld.mockReturnValue(false);

  expect(await countRequests(camera, durationMs)).toBe(expectedCount);
});

test.each([
  ['a fast link', {}],
  ["a Pepper's slow link", { hasVideoSource: true, roundTripMs: 150, megabitsPerSec: 1 }],
])('keeps streaming through one stall during a drive on %s', async (_description, link) => {
  const { camera, isPadHeld, onHold } = startStream(link);
  isPadHeld.mockReturnValue(true);
  await advanceTime(1000);

  camera.stallMs = 1500;

  expect(await countRequests(camera, 4000)).toBeGreaterThan(5);
  expect(onHold).not.toHaveBeenCalled();
});

test('replaces its source after a failure', async () => {
  const { camera, onError } = startStream({ hasVideoSource: true });
  camera.isRefusing = true;
  await advanceTime(1000);
  camera.isRefusing = false;

  await advanceTime(2000);

  expect(onError).toHaveBeenCalledTimes(1);
  expect(camera.sourceSignals.map(({ aborted }) => aborted)).toEqual([true, false]);
});

test('does not deliver the frame that is in flight when it ends', async () => {
  const { controller, onFrame } = startStream();
  await advanceTime(50);

  controller.abort();
  await advanceTime(1000);

  expect(onFrame).not.toHaveBeenCalled();
});
