import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/i18n/describeError';
import type { Unsubscribe } from '@/lib/emitter';
import type { RobotActivity } from '@/lib/robot/robotClient';
import type { RobotError } from '@/lib/robot/robotError';

import type { DialogStore } from './dialogStore';
import type { DriveStore } from './driveStore';
import type { LifecycleStore } from './lifecycleStore';
import type { MessageStore } from './messageStore';
import type { PlaybackStore } from './playbackStore';
import type { PostureStore } from './postureStore';
import type { SessionStore } from './sessionStore';

interface SafetyState {
  /** Halts driving, joint moves, speech and playback. Autonomous life stays as it is. */
  stopRobot: () => void;
}

export type SafetyStore = StoreApi<SafetyState>;

interface Dependencies {
  session: SessionStore;
  lifecycle: LifecycleStore;
  dialogs: DialogStore;
  drive: DriveStore;
  playback: PlaybackStore;
  posture: PostureStore;
  messages: MessageStore;
}

/** Handles the events that end several activities: STOP, backgrounding and late robot errors. */
export function createSafetyStore(dependencies: Dependencies): SafetyStore {
  const { session, lifecycle, dialogs, drive, playback, posture, messages } = dependencies;
  const { handleError } = messages.getState();
  let unsubscribeFromErrors: Unsubscribe | undefined;

  function stopActivities(): void {
    drive.getState().interruptDriving();
    playback.getState().cancelPlayback();
    posture.getState().cancelSteps();
    session.getState().client?.stopMotion().catch(handleError);
  }

  function stopRobot(): void {
    stopActivities();
    session.getState().client?.stopSpeech().catch(handleError);
  }

  function handleLateError(error: RobotError, activity?: RobotActivity): void {
    if (activity === 'drive' && drive.getState().isDriving) {
      drive.getState().interruptDriving(describeError(error));
      return;
    }
    if (activity === 'speech' || activity === 'joints') playback.getState().cancelPlayback();
    if (activity === 'joints') posture.getState().cancelSteps();
    handleError(error);
  }

  session.subscribe(({ client }, previousState) => {
    if (client === previousState.client) return;
    unsubscribeFromErrors?.();
    unsubscribeFromErrors = client?.subscribeToErrors(handleLateError);
  });
  // A dialog hides the pads and the status strip.
  dialogs.subscribe(({ dialog }) => {
    if (dialog) drive.getState().interruptDriving();
  });
  lifecycle.subscribe(({ isAppActive }, previousState) => {
    if (previousState.isAppActive && !isAppActive) stopActivities();
  });

  return createStore<SafetyState>(() => ({ stopRobot }));
}
