import type { PowerChange, PowerPrompt } from './powerChanges';

export type MotionTopic = 'drive' | 'joints' | 'playback' | 'power' | 'stop';

export type MotionNotice =
  | { type: 'tiltSampleGap' | 'powerChangeUncertain' | 'powerChangeUnconfirmed' }
  /** A joint move was requested during `change`. */
  | { type: 'powerChangePending'; change: PowerChange };

/** How the motion controller reaches the operator. */
export interface MotionListeners {
  onError: (error: unknown, topic: MotionTopic) => void;
  onNotice: (notice: MotionNotice) => void;
  /** Whatever was last said about `topic` no longer applies. */
  onTopicResolved: (topic: MotionTopic) => void;
  /** Resolves with false if the operator declines or `signal` aborts. */
  confirmPowerChange: (prompt: PowerPrompt, signal: AbortSignal) => Promise<boolean>;
}
