import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JointAngles } from '@/lib/joints/jointLimits';
import { type Playback, type Sequence, startPlayback } from '@/lib/playback/player';
import type { Utterance } from '@/lib/robot/robotClient';
import { type ActionButton, isBlank, type SlotKind } from '@/lib/slots/buttons';

import type { DriveStore } from './driveStore';
import type { MessageStore } from './messageStore';
import type { PowerStore } from './powerStore';
import type { SessionStore } from './sessionStore';

/** What is playing. Typed speech has no slot, and a pose sent from Joint Map has no name either. */
interface PlaybackItem {
  /** The object that was passed to the play function. */
  source: object;
  kind: SlotKind | 'pose';
  slot?: number;
  name?: string;
}

interface PlaybackState {
  runningItem: PlaybackItem | undefined;
  /** Each play function cancels the running item, and resolves when its own item ends. */
  playSpeech: (speech: Utterance & { name?: string; slot?: number }) => Promise<void>;
  playAction: (action: Omit<ActionButton, 'updatedAt'>) => Promise<void>;
  playPose: (angles: JointAngles, durationSec: number) => Promise<void>;
  cancelPlayback: () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

interface Dependencies {
  session: SessionStore;
  power: PowerStore;
  drive: DriveStore;
  messages: MessageStore;
}

/** The one player behind the Remote grids, Say, Test, Play and Send. */
export function createPlaybackStore(dependencies: Dependencies): PlaybackStore {
  const { session, power, drive, messages } = dependencies;
  const { handleError } = messages.getState();
  let playback: Playback | undefined;

  const store = createStore<PlaybackState>(() => ({
    runningItem: undefined,
    playSpeech: (source) => {
      const { slot, name, text, animated, language } = source;
      return playItem(
        { source, kind: 'speech', slot, name: name ?? text },
        { utterance: { text, animated, language }, poses: [] },
      );
    },
    playAction(source) {
      const { slot, name, speechText, ...motion } = source;
      // Automatic gestures would compete with the poses for the arms.
      const utterance = isBlank(speechText) ? undefined : { text: speechText, animated: false };
      return playItem({ source, kind: 'action', slot, name }, { utterance, ...motion });
    },
    playPose: (angles, durationSec) =>
      playItem({ source: angles, kind: 'pose' }, { poses: [{ angles, durationSec }] }),
    cancelPlayback,
  }));

  async function playItem(item: PlaybackItem, sequence: Sequence): Promise<void> {
    const client = session.getState().getClient();
    const hasPoses = sequence.poses.length > 0;
    if (!client || (hasPoses && drive.getState().isDriving)) return;
    cancelPlayback();
    store.setState({ runningItem: item });
    const isRunning = (): boolean => store.getState().runningItem === item;
    try {
      if (hasPoses && !power.getState().canMoveJoints()) {
        const isAwake = await power.getState().ensureAwake();
        if (!isAwake || !isRunning()) return;
      }
      playback = startPlayback(client, sequence);
      await playback.completion;
    } catch (error) {
      if (isRunning()) handleError(error);
    } finally {
      if (isRunning()) cancelPlayback();
    }
  }

  function cancelPoses(): void {
    playback?.cancelPoses().catch(handleError);
  }

  function cancelPlayback(): void {
    cancelPoses();
    playback?.cancelSpeech().catch(handleError);
    playback = undefined;
    store.setState({ runningItem: undefined });
  }

  function enforcePreconditions(): void {
    const { isDriving } = drive.getState();
    // An item without a playback is still waiting for the robot to wake.
    if (!session.getState().client || (isDriving && !playback)) cancelPlayback();
    else if (isDriving || !power.getState().canMoveJoints()) cancelPoses();
  }

  session.subscribe(enforcePreconditions);
  power.subscribe(enforcePreconditions);
  drive.subscribe(enforcePreconditions);

  return store;
}
