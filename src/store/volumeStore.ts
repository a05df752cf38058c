import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MessageStore } from './messageStore';
import type { SessionStore } from './sessionStore';

interface VolumeState {
  /** The requested volume, until the robot confirms or fails it. */
  pendingVolume: number | undefined;
  setVolume: (volume: number) => Promise<void>;
}

export type VolumeStore = StoreApi<VolumeState>;

interface Dependencies {
  session: SessionStore;
  messages: MessageStore;
}

export function createVolumeStore({ session, messages }: Dependencies): VolumeStore {
  return createStore<VolumeState>((set, get) => ({
    pendingVolume: undefined,
    async setVolume(volume) {
      const client = session.getState().getClient();
      if (!client?.setVolume) return;
      set({ pendingVolume: volume });
      messages.getState().dismissTopic('volume');
      try {
        // TCP delivers a command that was written to a stalled link many seconds later.
        await client.sendPing();
        if (get().pendingVolume === volume) await client.setVolume(volume);
      } catch (error) {
        messages.getState().handleError(error, { topic: 'volume' });
      }
      if (get().pendingVolume === volume) set({ pendingVolume: undefined });
    },
  }));
}
