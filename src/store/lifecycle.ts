import type { MotionController } from '@/lib/motion/motionControllerTypes';
import type { SessionController } from '@/lib/session/sessionController';

import type { DialogStore } from './dialogStore';
import type { LiveStore } from './liveStore';
import type { PreferenceStore } from './preferenceStore';

export interface Lifecycle {
  /** The app is inactive in the background and behind a system prompt. */
  setAppActive: (isActive: boolean) => void;
  setRemoteFocused: (isFocused: boolean) => void;
  /** For an error that takes the controls off the screen. Stops the robot and disconnects. */
  handleFatalError: () => void;
}

interface Dependencies {
  motion: MotionController;
  sessionController: SessionController;
  live: LiveStore;
  dialogs: DialogStore;
  preferences: PreferenceStore;
}

/** Passes the phone's events on, to the motion controller first. */
export function createLifecycle(dependencies: Dependencies): Lifecycle {
  const { motion, sessionController, live, dialogs, preferences } = dependencies;
  let isAppActive = true;

  function handleAppActive(): void {
    motion.handleAppActive();
    sessionController.handleAppActive();
    // Android keeps the app running while the user changes the phone's language.
    preferences.getState().applyLanguage();
  }

  function handleAppInactive(): void {
    motion.handleAppInactive();
    sessionController.handleAppInactive();
    live.getState().stopLive();
  }

  return {
    setAppActive(isActive) {
      if (isActive === isAppActive) return;
      isAppActive = isActive;
      if (isActive) handleAppActive();
      else handleAppInactive();
    },
    setRemoteFocused(isFocused) {
      if (isFocused) motion.handleRemoteFocus();
      else motion.handleRemoteBlur();
      live.getState().setRemoteFocused(isFocused);
    },
    handleFatalError() {
      motion.stopRobot();
      sessionController.disconnect();
      dialogs.getState().closeDialog();
    },
  };
}
