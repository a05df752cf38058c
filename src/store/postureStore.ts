import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MotionController } from '@/lib/motion/motionControllerTypes';
import { createHeadTurn, POSTURE_MOVES, type PostureMoveName } from '@/lib/motion/postureMoves';
import type { AppServices } from '@/lib/services';
import { createWatchdog } from '@/lib/timers';

const FLASH_DURATION_MS = 600;
/** A quicker reply would only make the button flicker. */
const PENDING_DELAY_MS = 300;

interface PostureState {
  /** The move whose button flashes because it reached a joint limit. */
  clampedMoveName: PostureMoveName | undefined;
  /** The move that the robot is slow to accept. */
  pendingMoveName: PostureMoveName | undefined;
  movePosture: (moveName: PostureMoveName) => Promise<void>;
  /** Turns the head from where it is. Positive angles turn it to the robot's left and down. */
  turnHead: (yawDeg: number, pitchDeg: number) => Promise<void>;
}

export type PostureStore = StoreApi<PostureState>;

/** Gives Face, Waist and Stand their feedback. */
export function createPostureStore(
  motion: MotionController,
  { haptics, reporter }: Pick<AppServices, 'haptics' | 'reporter'>,
): PostureStore {
  return createStore<PostureState>((set, get) => {
    const flashTimer = createWatchdog(FLASH_DURATION_MS, () => set({ clampedMoveName: undefined }));

    function playLimitFeedback(): void {
      haptics.playFeedback('jointLimit').catch(reporter.reportError);
    }

    return {
      clampedMoveName: undefined,
      pendingMoveName: undefined,
      async movePosture(moveName) {
        const pendingTimer = setTimeout(() => set({ pendingMoveName: moveName }), PENDING_DELAY_MS);
        await motion.movePosture(POSTURE_MOVES[moveName], () => {
          set({ clampedMoveName: moveName });
          flashTimer.restartTimer();
          playLimitFeedback();
        });
        clearTimeout(pendingTimer);
        if (get().pendingMoveName === moveName) set({ pendingMoveName: undefined });
      },
      turnHead: (yawDeg, pitchDeg) =>
        motion.movePosture(createHeadTurn(yawDeg, pitchDeg), playLimitFeedback),
    };
  });
}
