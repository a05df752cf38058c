import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LANGUAGES, selectLanguage } from '@/i18n';
import { SPEED_MODES } from '@/lib/drive/velocity';
import type { AppServices } from '@/lib/services';
import { readValue, serializeValue } from '@/lib/storedValue';

import type { LifecycleStore } from './lifecycleStore';
import type { MessageStore } from './messageStore';

const STORAGE_KEY = 'tiltpad.preferences';

export const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_OPTIONS),
  speedMode: z.enum(SPEED_MODES),
});

type Preferences = z.infer<typeof preferencesSchema>;

interface PreferenceState extends Preferences {
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export type PreferenceStore = StoreApi<PreferenceState>;

interface Dependencies {
  services: AppServices;
  i18n: I18n;
  lifecycle: LifecycleStore;
  messages: MessageStore;
}

export function createPreferenceStore(dependencies: Dependencies): PreferenceStore {
  const { services, i18n, lifecycle, messages } = dependencies;

  const store = createStore<PreferenceState>((set, get) => ({
    language: 'system',
    speedMode: 'normal',
    async loadPreferences() {
      set({ ...(await readValue(services.storage, STORAGE_KEY, preferencesSchema)) });
    },
    async updatePreferences(changes) {
      set(changes);
      const { language, speedMode } = get();
      try {
        await services.storage.setItem(STORAGE_KEY, serializeValue({ language, speedMode }));
      } catch (error) {
        services.reporter.reportError(error);
        messages.getState().showErrorMessage({ key: 'settings.saveFailed' });
      }
    },
  }));

  function applyLanguage(): void {
    const option = store.getState().language;
    const language = option === 'system' ? selectLanguage(services.getLanguageCodes()) : option;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  applyLanguage();
  store.subscribe(applyLanguage);
  // Android keeps the app running while the user changes the phone's language.
  lifecycle.subscribe(applyLanguage);

  return store;
}
