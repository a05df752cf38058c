import { createCameraStores } from '../../test/fakes/cameraStores';

/** A frame takes 2 s. */
const SLOW_LINK = { roundTripMs: 0, megabitsPerSec: 0.2 };

beforeEach(() => jest.useFakeTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function closeSheetDuringTransfer() {
  const stores = createCameraStores(SLOW_LINK);
  void stores.camera.getState().fetchFrame();
  await advanceTime(500);
  stores.camera.getState().clearFrame();
  return stores;
}

test('never shows the frame of an earlier request', async () => {
  const { camera } = await closeSheetDuringTransfer();
  const shownUris = new Set();
  camera.subscribe(({ frame }) => frame && shownUris.add(frame.uri));

  void camera.getState().fetchFrame();
  await advanceTime(4000);

  expect([...shownUris]).toEqual(['frame-2']);
});

test('makes one further transfer for any number of requests during a transfer', async () => {
  const { camera, robotCamera } = await closeSheetDuringTransfer();

  for (let index = 0; index < 3; index++) void camera.getState().fetchFrame();
  await advanceTime(10_000);

  expect(robotCamera).toMatchObject({ requestedWidths: [640, 640], maxInFlightCount: 1 });
});

test('stays loading until the transfer of a closed sheet has ended', async () => {
  const { camera } = await closeSheetDuringTransfer();
  expect(camera.getState().status).toBe('loading');

  await advanceTime(1500);

  expect(camera.getState()).toMatchObject({ status: 'idle', frame: undefined });
});

test('shows no failure for the transfer of a closed sheet', async () => {
  const { messages, robotCamera } = await closeSheetDuringTransfer();

  robotCamera.isRefusing = true;
  await advanceTime(1500);

  expect(messages.getState().message).toBeUndefined();
});

test('ends the message of a failure on Retry', async () => {
  const { camera, messages, robotCamera } = createCameraStores();
  robotCamera.isRefusing = true;
  void camera.getState().fetchFrame();
  await advanceTime(500);
  expect(messages.getState().message).toMatchObject({ text: { key: 'errors.refused' } });

  void camera.getState().fetchFrame();

  expect(messages.getState().message).toBeUndefined();
});
