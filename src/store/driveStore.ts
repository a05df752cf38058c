import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MotionController, MotionState } from '@/lib/motion/motionControllerTypes';

export type DriveStore = StoreApi<MotionState['drive']>;

export function createDriveStore(motion: MotionController): DriveStore {
  return createStore<MotionState['drive']>((set) => {
    motion.subscribeToState(({ drive }) => set(drive));
    return motion.getState().drive;
  });
}
