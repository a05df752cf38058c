import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraFrame } from '@/lib/robot/robotCamera';

import type { MessageStore } from './messageStore';
import type { SessionStore } from './sessionStore';

interface CameraState {
  /** Stays `loading` until the transfer has ended, also after the sheet has closed. */
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** Defined while `status` is `ready`. Frames are never written to storage. */
  frame: CameraFrame | undefined;
  /** Shows a frame that is captured after this call. */
  fetchFrame: () => Promise<void>;
  /** Discards a frame that the phone cannot decode. */
  rejectFrame: () => void;
  /** Discards the frame or the failure, also that of a transfer in progress. */
  clearFrame: () => void;
}

export type CameraStore = StoreApi<CameraState>;

interface Dependencies {
  session: SessionStore;
  messages: MessageStore;
}

/** Holds the Camera sheet's still picture. */
export function createCameraStore({ session, messages }: Dependencies): CameraStore {
  let latestRequestId = 0;
  let pendingRequestCount = 0;
  let transfer: Promise<CameraFrame> | undefined;

  const store = createStore<CameraState>(() => ({
    status: 'idle',
    frame: undefined,
    fetchFrame,
    rejectFrame,
    clearFrame,
  }));

  async function fetchFrame(): Promise<void> {
    pendingRequestCount += 1;
    clearFrame();
    await runRequest(latestRequestId);
    pendingRequestCount -= 1;
    if (pendingRequestCount > 0) return;
    transfer = undefined;
    if (store.getState().status === 'loading') store.setState({ status: 'idle' });
  }

  async function runRequest(requestId: number): Promise<void> {
    const isSuperseded = (): boolean => requestId !== latestRequestId;
    // A transfer cannot be cancelled, and its frame precedes this request.
    if (transfer) await Promise.allSettled([transfer]);
    if (isSuperseded()) return;
    transfer = session.getState().getClient()?.getImage?.();
    if (!transfer) return rejectFrame();
    try {
      const frame = await transfer;
      if (!isSuperseded()) store.setState({ status: 'ready', frame });
    } catch (error) {
      if (isSuperseded()) return;
      rejectFrame();
      messages.getState().handleError(error, { topic: 'camera' });
    }
  }

  function rejectFrame(): void {
    store.setState({ status: 'failed', frame: undefined });
  }

  function clearFrame(): void {
    latestRequestId += 1;
    store.setState({ status: pendingRequestCount > 0 ? 'loading' : 'idle', frame: undefined });
    messages.getState().dismissTopic('camera');
  }

  return store;
}
