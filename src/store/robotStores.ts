import { isAnyPadHeld } from '@/lib/drive/pads';
import { createMotionController } from '@/lib/motion/motionController';
import type { MotionController } from '@/lib/motion/motionControllerTypes';
import type { AppServices } from '@/lib/services';
import { createSessionController } from '@/lib/session/sessionController';

import { type CameraStore, createCameraStore } from './cameraStore';
import type { DialogStore } from './dialogStore';
import { createDriveStore, type DriveStore } from './driveStore';
import { createHealthWarnings } from './healthWarnings';
import { createLifecycle, type Lifecycle } from './lifecycle';
import { createLiveStore, type LiveStore } from './liveStore';
import type { MessageStore } from './messageStore';
import { createMotionFeedback } from './motionFeedback';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { createPostureStore, type PostureStore } from './postureStore';
import { createPowerStore, type PowerStore } from './powerStore';
import type { PreferenceStore } from './preferenceStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createVolumeStore, type VolumeStore } from './volumeStore';

export interface RobotStores {
  motion: MotionController;
  lifecycle: Lifecycle;
  session: SessionStore;
  drive: DriveStore;
  posture: PostureStore;
  playback: PlaybackStore;
  power: PowerStore;
  volume: VolumeStore;
  camera: CameraStore;
  live: LiveStore;
}

interface Dependencies {
  services: AppServices;
  messages: MessageStore;
  dialogs: DialogStore;
  preferences: PreferenceStore;
}

/** Connects the session to the motion controller, and creates the stores that mirror both. */
export function createRobotStores(dependencies: Dependencies): RobotStores {
  const { services, messages, dialogs, preferences } = dependencies;
  const { dismissRobotMessage, dismissTopic, handleError } = messages.getState();
  const health = createHealthWarnings(messages);
  const motion = createMotionController({
    services,
    getPreferences: preferences.getState,
    listeners: createMotionFeedback(messages, dialogs),
  });

  const sessionController = createSessionController(services, {
    onConnectionOpen(ip, connection) {
      dismissRobotMessage();
      motion.handleSessionStart(ip, connection);
      health.handleConnection(ip, connection.initialState);
    },
    onConnectionEnd() {
      motion.handleSessionEnd();
      live.getState().stopLive();
      dismissRobotMessage();
    },
    onRobotState(robotState) {
      motion.handleRobotState(robotState);
      dismissTopic('state');
      health.handleRobotState(robotState);
    },
    onRobotError(error, activity) {
      if (activity) motion.handleRobotError(error, activity);
      else handleError(error, { topic: 'state' });
    },
    onLinkQuality: health.handleLinkQuality,
  });

  const session = createSessionStore(sessionController);
  const posture = createPostureStore(motion, services);
  const camera = createCameraStore({ session, messages });
  const isPadHeld = (): boolean => isAnyPadHeld(motion.getState().drive.pads);
  const live = createLiveStore({ session, messages, camera, posture, isPadHeld });

  dialogs.subscribe(({ dialog }) => motion.setDialogOpen(dialog !== undefined));
  camera.subscribe(({ status }) => motion.setImageLoading(status === 'loading'));

  return {
    motion,
    lifecycle: createLifecycle({ ...dependencies, motion, sessionController, live }),
    session,
    drive: createDriveStore(motion),
    posture,
    playback: createPlaybackStore(motion),
    power: createPowerStore(motion),
    volume: createVolumeStore({ session, messages }),
    camera,
    live,
  };
}
