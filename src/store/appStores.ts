import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/i18n';
import type { AppServices } from '@/lib/services';

import { type AuthoringStores, createAuthoringStores } from './authoring/authoringStores';
import { type ConnectFormStore, createConnectFormStore } from './connectFormStore';
import { createDialogStore, type DialogStore } from './dialogStore';
import { createMessageStore, type MessageStore } from './messageStore';
import { createPreferenceStore, type PreferenceStore } from './preferenceStore';
import { createRobotStores, type RobotStores } from './robotStores';
import { createSayStore, type SayStore } from './sayStore';

export interface AppStores extends RobotStores, AuthoringStores {
  messages: MessageStore;
  dialogs: DialogStore;
  preferences: PreferenceStore;
  connectForm: ConnectFormStore;
  say: SayStore;
}

/** Creates the stores of one app instance. Each depends only on the ones before it. */
export function createAppStores(services: AppServices, i18n: I18n = createI18n()): AppStores {
  const messages = createMessageStore(services.reporter);
  const dialogs = createDialogStore();
  const preferences = createPreferenceStore({ services, i18n, messages });
  const robotStores = createRobotStores({ services, messages, dialogs, preferences });
  const { session, playback } = robotStores;
  const authoringStores = createAuthoringStores({
    services,
    i18n,
    messages,
    dialogs,
    session,
    playback,
  });

  return {
    ...robotStores,
    ...authoringStores,
    messages,
    dialogs,
    preferences,
    connectForm: createConnectFormStore({ services, session, dialogs }),
    say: createSayStore({ playback, slots: authoringStores.slots, messages }),
  };
}

/** Loads what the first screen needs. A part that fails is reported and keeps its default. */
export async function loadAppStores(stores: AppStores, services: AppServices): Promise<void> {
  const loads = [
    stores.preferences.getState().loadPreferences(),
    stores.connectForm.getState().loadRecentConnections(),
    stores.slots.getState().loadSlots(),
    stores.motion.detectTiltSensor(),
  ];
  await Promise.all(loads.map((load) => load.catch(services.reporter.reportError)));
}
