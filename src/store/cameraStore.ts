import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraFrame } from '@/lib/robot/robotCamera';

import type { MessageStore } from './messageStore';
import type { SessionStore } from './sessionStore';

interface CameraState {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** Defined while `status` is `ready`. Frames are never written to storage. */
  frame: CameraFrame | undefined;
  fetchFrame: () => Promise<void>;
  /** Discards a frame that the phone cannot decode. */
  rejectFrame: () => void;
}

export type CameraStore = StoreApi<CameraState>;

interface Dependencies {
  session: SessionStore;
  messages: MessageStore;
}

export function createCameraStore({ session, messages }: Dependencies): CameraStore {
  return createStore<CameraState>((set, get) => ({
    status: 'idle',
    frame: undefined,
    async fetchFrame() {
      const client = session.getState().getClient();
      if (!client) return get().rejectFrame();
      if (get().status === 'loading') return;
      if (get().status === 'failed') messages.getState().dismissMessage();
      set({ status: 'loading', frame: undefined });
      try {
        set({ status: 'ready', frame: await client.getImage() });
      } catch (error) {
        get().rejectFrame();
        messages.getState().handleError(error);
      }
    },
    rejectFrame: () => set({ status: 'failed', frame: undefined }),
  }));
}
