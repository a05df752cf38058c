import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasCamera, runLiveStream } from '@/lib/camera/liveStream';
import { getViewAngles, type PicturePoint } from '@/lib/camera/viewAngles';
import { LOOK_DURATION_SEC } from '@/lib/motion/postureMoves';
import type { CameraFrame } from '@/lib/robot/robotCamera';
import { getMonotonicTimeMs, waitForDuration } from '@/lib/timers';

import type { CameraStore } from './cameraStore';
import type { MessageStore } from './messageStore';
import type { PostureStore } from './postureStore';
import type { SessionStore } from './sessionStore';

/** Counted from the request, because the robot's clock cannot be compared with the phone's. */
const MAX_PICTURE_AGE_MS = 1000;
const DISPLAY_TIMEOUT_MS = 1000;

interface LiveState {
  isOn: boolean;
  /** `held`: the link is too slow for frames and driving together. */
  status: 'streaming' | 'held' | 'failed';
  /** Frames are never written to storage. */
  frame: CameraFrame | undefined;
  /** Whether the picture on the screen is over 1 s old. */
  isPictureOld: boolean;
  /** The point that the operator tapped, until the picture shows that the head has turned. */
  lookTarget: PicturePoint | undefined;
  startLive: () => void;
  stopLive: () => void;
  setRemoteFocused: (isFocused: boolean) => void;
  /** Does nothing during the previous turn, because a second tap would turn twice as far. */
  lookAtPoint: (point: PicturePoint) => Promise<void>;
  /** Called when the screen has decoded `frame` and shows it. */
  handleFrameDisplay: () => void;
  /** Called when the phone cannot decode `frame`. */
  rejectFrame: () => void;
}

export type LiveStore = StoreApi<LiveState>;

interface Dependencies {
  session: SessionStore;
  messages: MessageStore;
  camera: CameraStore;
  posture: PostureStore;
  isPadHeld: () => boolean;
}

const NO_PICTURE = {
  status: 'streaming',
  frame: undefined,
  isPictureOld: false,
  lookTarget: undefined,
} as const;

export function createLiveStore(dependencies: Dependencies): LiveStore {
  const { session, messages, camera, posture, isPadHeld } = dependencies;
  let isRemoteFocused = false;
  let streamController: AbortController | undefined;
  let frameRequestedAtMs = 0;
  let turnEndsAtMs = 0;
  /** Defined until the screen shows `frame`. */
  let pendingDisplay: AbortController | undefined;
  let ageTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<LiveState>((set) => ({
    isOn: false,
    ...NO_PICTURE,
    startLive() {
      set({ isOn: session.getState().getClient()?.getImage !== undefined });
      updateStream();
    },
    stopLive() {
      set({ isOn: false });
      updateStream();
    },
    setRemoteFocused(isFocused) {
      isRemoteFocused = isFocused;
      updateStream();
    },
    lookAtPoint,
    handleFrameDisplay,
    rejectFrame: () => set({ status: 'failed' }),
  }));

  function updateStream(): void {
    const isNeeded = store.getState().isOn && isRemoteFocused;
    if (isNeeded && !streamController) startStream();
    if (!isNeeded && streamController) endStream();
  }

  function startStream(): void {
    const client = session.getState().getClient();
    if (!client || !hasCamera(client)) return;
    streamController = new AbortController();
    const { signal } = streamController;
    void runLiveStream(
      client,
      {
        isPadHeld,
        isOtherFrameInFlight: () => camera.getState().status === 'loading',
        onFrame: (frame, requestedAtMs) => showFrame(frame, requestedAtMs, signal),
        onHold: handleHold,
        onError: handleStreamError,
      },
      signal,
    );
  }

  function endStream(): void {
    streamController?.abort();
    streamController = undefined;
    endPendingDisplay();
    clearTimeout(ageTimer);
    store.setState(NO_PICTURE);
    messages.getState().dismissTopic('camera');
  }

  async function showFrame(
    frame: CameraFrame,
    requestedAtMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    // A new source would cancel the decoding of the previous one.
    if (pendingDisplay) await waitForDuration(DISPLAY_TIMEOUT_MS, pendingDisplay.signal);
    if (signal.aborted) return;
    // The screen does not report again for an unchanged source.
    const isDisplayed = !pendingDisplay && frame.uri === store.getState().frame?.uri;
    frameRequestedAtMs = requestedAtMs;
    pendingDisplay = new AbortController();
    store.setState({ status: 'streaming', frame });
    messages.getState().dismissTopic('camera');
    if (isDisplayed) handleFrameDisplay();
  }

  function handleFrameDisplay(): void {
    if (!pendingDisplay) return;
    endPendingDisplay();
    const remainingMs = MAX_PICTURE_AGE_MS - (getMonotonicTimeMs() - frameRequestedAtMs);
    clearTimeout(ageTimer);
    ageTimer = setTimeout(() => store.setState({ isPictureOld: true }), Math.max(remainingMs, 0));
    store.setState({ isPictureOld: remainingMs <= 0 });
    if (frameRequestedAtMs >= turnEndsAtMs) store.setState({ lookTarget: undefined });
  }

  async function lookAtPoint(point: PicturePoint): Promise<void> {
    if (store.getState().lookTarget) return;
    turnEndsAtMs = Infinity;
    store.setState({ lookTarget: point });
    const { yawDeg, pitchDeg } = getViewAngles(point);
    await posture.getState().turnHead(yawDeg, pitchDeg);
    turnEndsAtMs = getMonotonicTimeMs() + LOOK_DURATION_SEC * 1000;
  }

  function endPendingDisplay(): void {
    pendingDisplay?.abort();
    pendingDisplay = undefined;
  }

  function handleHold(): void {
    if (store.getState().status === 'streaming') store.setState({ status: 'held' });
  }

  function handleStreamError(error: unknown): void {
    if (store.getState().status === 'failed') return;
    store.setState({ status: 'failed' });
    messages.getState().handleError(error, { topic: 'camera' });
  }

  return store;
}
