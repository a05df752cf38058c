import { createCameraStores } from '../../test/fakes/cameraStores';

/** With the fake camera's default link. */
const FRAME_DURATION_MS = 120;
const LEFT_EDGE = { x: 0, y: 0.5 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts Live with a screen on which a new source cancels the decoding of the previous one. */
function startLive({ decodeMs = 10 } = {}) {
  const stores = createCameraStores();
  const displayedUris = [];
  let decodeTimer;
  stores.live.subscribe(({ frame, handleFrameDisplay }, previousState) => {
    if (!frame || frame.uri === previousState.frame?.uri) return;
    clearTimeout(decodeTimer);
    decodeTimer = setTimeout(() => {
      displayedUris.push(frame.uri);
      handleFrameDisplay();
    }, decodeMs);
  });
  stores.live.getState().startLive();
  return { ...stores, displayedUris };
}

test('fetches nothing before the operator starts it', async () => {
  const { robotCamera } = createCameraStores();

  await advanceTime(1000);

  expect(robotCamera.requestedWidths).toEqual([]);
});

test.each([
  ['it is stopped', (state) => state.stopLive()],
  ['Remote is hidden', (state) => state.setRemoteFocused(false)],
])('fetches nothing and keeps no frame when %s', async (_description, interruptLive) => {
  const { live, robotCamera } = startLive();
  await advanceTime(1000);

  interruptLive(live.getState());
  robotCamera.requestedWidths.length = 0;
  await advanceTime(5000);

  expect(robotCamera.requestedWidths).toEqual([]);
  expect(live.getState().frame).toBeUndefined();
});

test('continues when Remote is shown again', async () => {
  const { live } = startLive();
  live.getState().setRemoteFocused(false);
  await advanceTime(5000);

  live.getState().setRemoteFocused(true);
  await advanceTime(FRAME_DURATION_MS);

  expect(live.getState().frame).toBeDefined();
});

test('waits for the transfer of a still picture', async () => {
  const { live, camera, robotCamera } = createCameraStores({ megabitsPerSec: 0.2 });
  void camera.getState().fetchFrame();

  live.getState().startLive();
  await advanceTime(5000);

  expect(robotCamera.maxInFlightCount).toBe(1);
  expect(live.getState().frame).toBeDefined();
});

test('marks the picture as old 1 s after its request', async () => {
  const { live, robotCamera } = startLive();
  await advanceTime(1);
  robotCamera.stallMs = 2000;

  await advanceTime(998);
  expect(live.getState().isPictureOld).toBe(false);
  await advanceTime(1);

  expect(live.getState().isPictureOld).toBe(true);
});

test('keeps the mark for a frame that a stall delayed, and ends it with the next', async () => {
  const { live, robotCamera } = startLive();
  robotCamera.stallMs = 2000;

  await advanceTime(2000 + FRAME_DURATION_MS + 50);
  expect(live.getState().isPictureOld).toBe(true);
  await advanceTime(FRAME_DURATION_MS);

  expect(live.getState().isPictureOld).toBe(false);
});

test('does not mark a view that does not change as old', async () => {
  const { live, robotCamera } = startLive();
  robotCamera.fixedUri = 'same-view';

  await advanceTime(5000);

  expect(live.getState().isPictureOld).toBe(false);
});

test('lets a slow phone finish decoding each frame', async () => {
  const { displayedUris } = startLive({ decodeMs: 300 });

  await advanceTime(1100);

  expect(displayedUris).toEqual(['frame-1', 'frame-2', 'frame-3']);
});

test('shows a lasting failure once', async () => {
  const { live, messages, robotCamera } = startLive();
  robotCamera.isRefusing = true;
  await advanceTime(1000);

  messages.getState().dismissMessage();
  await advanceTime(5000);

  expect(live.getState().status).toBe('failed');
  expect(messages.getState().message).toBeUndefined();
});

test('ends the message of a failure with the next frame', async () => {
  const { messages, robotCamera } = startLive();
  robotCamera.isRefusing = true;
  await advanceTime(1000);
  expect(messages.getState().message).toMatchObject({ text: { key: 'errors.refused' } });

  robotCamera.isRefusing = false;
  await advanceTime(2000);

  expect(messages.getState().message).toBeUndefined();
});

test('ignores a tap on a picture that does not show the previous turn yet', async () => {
  const { live, robotCamera, turnHead } = startLive();
  robotCamera.stallMs = 5000;
  await advanceTime(500);
  await live.getState().lookAtPoint(LEFT_EDGE);

  await advanceTime(2000);
  await live.getState().lookAtPoint(LEFT_EDGE);

  expect(turnHead).toHaveBeenCalledTimes(1);
});

test('accepts a tap once the picture shows the previous turn', async () => {
  const { live, turnHead } = startLive();
  await advanceTime(500);
  await live.getState().lookAtPoint(LEFT_EDGE);

  await advanceTime(1000);
  await live.getState().lookAtPoint(LEFT_EDGE);

  expect(turnHead).toHaveBeenCalledTimes(2);
});
