import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/i18n';
import type { AppServices } from '@/lib/services';

import { type AuthoringStores, createAuthoringStores } from './authoring/authoringStores';
import { type CameraStore, createCameraStore } from './cameraStore';
import { type ConnectFormStore, createConnectFormStore } from './connectFormStore';
import { createDialogStore, type DialogStore } from './dialogStore';
import { createDriveStore, type DriveStore } from './driveStore';
import { registerHealthWarnings } from './healthWarnings';
import { createLifecycleStore, type LifecycleStore } from './lifecycleStore';
import { createMessageStore, type MessageStore } from './messageStore';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { createPostureStore, type PostureStore } from './postureStore';
import { createPowerStore, type PowerStore } from './powerStore';
import { createPreferenceStore, type PreferenceStore } from './preferenceStore';
import { createSafetyStore, type SafetyStore } from './safetyStore';
import { createSayStore, type SayStore } from './sayStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createVolumeStore, type VolumeStore } from './volumeStore';

export interface AppStores extends AuthoringStores {
  lifecycle: LifecycleStore;
  messages: MessageStore;
  dialogs: DialogStore;
  preferences: PreferenceStore;
  session: SessionStore;
  connectForm: ConnectFormStore;
  power: PowerStore;
  camera: CameraStore;
  volume: VolumeStore;
  posture: PostureStore;
  drive: DriveStore;
  playback: PlaybackStore;
  say: SayStore;
  safety: SafetyStore;
}

/** Creates the stores of one app instance. Each depends only on the ones before it. */
export function createAppStores(services: AppServices, i18n: I18n = createI18n()): AppStores {
  const lifecycle = createLifecycleStore();
  const messages = createMessageStore(services.reporter);
  const dialogs = createDialogStore();
  const preferences = createPreferenceStore({ services, i18n, lifecycle, messages });
  const session = createSessionStore({ services, lifecycle, messages });
  const baseStores = { lifecycle, messages, dialogs, preferences, session };
  const dependencies = { services, i18n, ...baseStores };

  const power = createPowerStore(dependencies);
  const camera = createCameraStore(dependencies);
  const posture = createPostureStore({ ...dependencies, power });
  const drive = createDriveStore({ ...dependencies, power, camera });
  const playback = createPlaybackStore({ ...dependencies, power, drive });
  const robotStores = { power, camera, posture, drive, playback };
  const authoringStores = createAuthoringStores({ ...dependencies, ...robotStores });
  registerHealthWarnings(session, messages);

  return {
    ...baseStores,
    ...robotStores,
    ...authoringStores,
    connectForm: createConnectFormStore(dependencies),
    volume: createVolumeStore(dependencies),
    say: createSayStore({ playback, slots: authoringStores.slots, messages }),
    safety: createSafetyStore({ ...dependencies, ...robotStores }),
  };
}

/** Loads what the first screen needs. A part that fails is reported and keeps its default. */
export async function loadAppStores(stores: AppStores, services: AppServices): Promise<void> {
  const loads = [
    stores.preferences.getState().loadPreferences(),
    stores.connectForm.getState().loadRecentConnections(),
    stores.slots.getState().loadSlots(),
    stores.drive.getState().detectTiltSensor(),
  ];
  await Promise.all(loads.map((load) => load.catch(services.reporter.reportError)));
}
