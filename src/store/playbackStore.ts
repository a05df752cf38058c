import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JointAngles } from '@/lib/joints/jointLimits';
import type { MotionController } from '@/lib/motion/motionControllerTypes';
import type { PlaybackState } from '@/lib/motion/playbackActivity';
import type { Utterance } from '@/lib/robot/robotClient';
import { type ActionButton, isBlank } from '@/lib/slots/buttons';

interface PlaybackActions {
  /** Typed speech has no name, and is shown by its text. */
  playSpeech: (speech: Utterance & { name?: string }) => Promise<void>;
  playAction: (action: Omit<ActionButton, 'updatedAt'>) => Promise<void>;
  playPose: (angles: JointAngles, durationSec: number) => Promise<void>;
}

export type PlaybackStore = StoreApi<PlaybackState & PlaybackActions>;

/** Turns the Remote grids, Say, Test, Play and Send into sequences for the motion controller. */
export function createPlaybackStore(motion: MotionController): PlaybackStore {
  return createStore<PlaybackState & PlaybackActions>((set) => {
    motion.subscribeToState(({ playback }) => set(playback));
    return {
      ...motion.getState().playback,
      playSpeech(source) {
        const { text, animated, language, name = text } = source;
        const sequence = { utterance: { text, animated, language }, poses: [] };
        return motion.playItem({ source, name, sequence });
      },
      playAction(source) {
        const { name, speechText: text, language } = source;
        // Automatic gestures would compete with the poses for the arms.
        const utterance = isBlank(text) ? undefined : { text, animated: false, language };
        return motion.playItem({ source, name, sequence: { ...source, utterance } });
      },
      playPose: (angles, durationSec) =>
        motion.playItem({ source: angles, sequence: { poses: [{ angles, durationSec }] } }),
    };
  });
}
