import { createStore, type StoreApi } from 'zustand/vanilla';

interface LifecycleState {
  /** False in the background and behind a system prompt. */
  isAppActive: boolean;
  isRemoteFocused: boolean;
  setAppActive: (isAppActive: boolean) => void;
  setRemoteFocused: (isRemoteFocused: boolean) => void;
}

export type LifecycleStore = StoreApi<LifecycleState>;

export function createLifecycleStore(): LifecycleStore {
  return createStore<LifecycleState>((set) => ({
    isAppActive: true,
    isRemoteFocused: false,
    setAppActive: (isAppActive) => set({ isAppActive }),
    setRemoteFocused: (isRemoteFocused) => set({ isRemoteFocused }),
  }));
}
