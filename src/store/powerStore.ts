import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MotionController } from '@/lib/motion/motionControllerTypes';
import type { PowerChange } from '@/lib/motion/powerChanges';

interface PowerState {
  pendingChange: PowerChange | undefined;
  requestPowerChange: MotionController['requestPowerChange'];
}

export type PowerStore = StoreApi<PowerState>;

export function createPowerStore(motion: MotionController): PowerStore {
  return createStore<PowerState>((set) => {
    motion.subscribeToState(({ pendingPowerChange }) => set({ pendingChange: pendingPowerChange }));
    return { pendingChange: undefined, requestPowerChange: motion.requestPowerChange };
  });
}
