import type { Actuators, StopScope } from './actuators';
import type { BodyPart } from './bodyParts';
import { type Playback, type Sequence, startPlayback } from './player';

export interface PlaybackItem {
  /** The button, utterance or pose that is played. Screens compare it by identity. */
  source: object;
  /** Undefined for a pose sent from Joint Map. */
  name?: string;
  sequence: Sequence;
}

export interface PlaybackState {
  runningItem: PlaybackItem | undefined;
  /** True while `runningItem` waits for the robot to wake. */
  isWaiting: boolean;
}

/** Both cancel functions send nothing, and return what has to be stopped. */
export interface PlaybackActivity {
  getState: () => PlaybackState;
  /** Makes `item` the one that `startItem` plays. */
  queueItem: (item: PlaybackItem) => void;
  startItem: () => void;
  cancelItem: () => StopScope;
  /** Speech continues. */
  cancelMotion: () => StopScope;
  /** Cancels the motion, unless its poses can go on without `bodyParts`. */
  releaseBodyParts: (bodyParts: BodyPart[]) => StopScope;
}

interface PlaybackListeners {
  onError: (error: unknown) => void;
  onChange: () => void;
}

/** Holds the one item that is playing or waiting on a connection. */
export function createPlaybackActivity(
  actuators: Actuators,
  { onError, onChange }: PlaybackListeners,
): PlaybackActivity {
  let runningItem: PlaybackItem | undefined;
  let isWaiting = false;
  let playback: Playback | undefined;

  function setItem(item: PlaybackItem | undefined): void {
    runningItem = item;
    isWaiting = item !== undefined;
    playback = undefined;
    onChange();
  }

  async function playItem(item: PlaybackItem): Promise<void> {
    // Precedes `startPlayback`, during which a client can already report a state.
    isWaiting = false;
    playback = startPlayback(actuators, item.sequence);
    onChange();
    try {
      await playback.completion;
      if (runningItem === item) setItem(undefined);
    } catch (error) {
      if (runningItem === item) onError(error);
    }
  }

  function cancelMotion(): StopScope {
    const wasMoving = playback?.isMoving();
    playback?.cancelMotion();
    return { joints: actuators.joints.cancelMoves('playback') || wasMoving };
  }

  return {
    getState: () => ({ runningItem, isWaiting }),
    queueItem: setItem,
    startItem() {
      if (runningItem && isWaiting) void playItem(runningItem);
    },
    cancelItem() {
      const scope = { ...cancelMotion(), speech: actuators.speech.cancelSpeech() };
      setItem(undefined);
      return scope;
    },
    cancelMotion,
    releaseBodyParts(bodyParts) {
      const isAnimating = runningItem?.sequence.animationId !== undefined && playback?.isMoving();
      if (bodyParts.includes('arms') || isAnimating) return cancelMotion();
      playback?.releaseBodyParts(bodyParts);
      return {};
    },
  };
}
