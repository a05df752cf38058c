import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/i18n/describeError';
import type { Unsubscribe } from '@/lib/emitter';
import type { RobotError } from '@/lib/robot/robotError';

import type { DriveStore } from './driveStore';
import type { LifecycleStore } from './lifecycleStore';
import type { MessageStore } from './messageStore';
import type { PlaybackStore } from './playbackStore';
import type { PostureStore } from './postureStore';
import type { SessionStore } from './sessionStore';

interface SafetyState {
  /** Halts wheels, joints, speech and playback, whoever started them. */
  stopRobot: () => void;
}

export type SafetyStore = StoreApi<SafetyState>;

interface Dependencies {
  session: SessionStore;
  lifecycle: LifecycleStore;
  drive: DriveStore;
  playback: PlaybackStore;
  posture: PostureStore;
  messages: MessageStore;
}

/** Handles the events that end several activities: STOP, backgrounding and late robot errors. */
export function createSafetyStore(dependencies: Dependencies): SafetyStore {
  const { session, lifecycle, drive, playback, posture, messages } = dependencies;
  const { showError } = messages.getState();
  let unsubscribeFromErrors: Unsubscribe | undefined;

  function stopActivities(): void {
    drive.getState().interruptDriving();
    playback.getState().cancelPlayback();
    posture.getState().cancelSteps();
    session.getState().client?.stopMotion().catch(showError);
  }

  function stopRobot(): void {
    stopActivities();
    session.getState().client?.stopSpeech().catch(showError);
  }

  function handleLateError(error: RobotError): void {
    if (drive.getState().isDriving) {
      // No pose runs while driving, and a blocked robot should finish its sentence.
      drive.getState().interruptDriving(describeError(error));
    } else {
      playback.getState().cancelPlayback();
      posture.getState().cancelSteps();
      showError(error);
    }
  }

  session.subscribe(({ client }, previousState) => {
    if (client === previousState.client) return;
    unsubscribeFromErrors?.();
    unsubscribeFromErrors = client?.subscribeToErrors(handleLateError);
  });
  lifecycle.subscribe(({ isAppActive }, previousState) => {
    if (previousState.isAppActive && !isAppActive) stopActivities();
  });

  return createStore<SafetyState>(() => ({ stopRobot }));
}
