import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import { persist, type PersistStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LANGUAGES, selectLanguage } from '@/i18n';
import { NEUTRAL_ANGLES } from '@/lib/drive/tiltZones';
import { SPEED_MODES } from '@/lib/drive/velocity';
import type { AppServices } from '@/lib/services';
import { readRecord, serializeValue } from '@/lib/storedValue';

import type { MessageStore } from './messageStore';

const STORAGE_KEY = 'tiltpad.preferences';
const STORAGE_VERSION = 2;

export const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

/** An invalid value takes its default, and the others remain. */
const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_OPTIONS).catch('system'),
  speedMode: z.enum(SPEED_MODES).catch('normal'),
  neutralAngle: z.enum(NEUTRAL_ANGLES).catch('flat'),
});

const recordSchema = z.object({ version: z.int(), value: z.looseObject({}) });

type Preferences = z.infer<typeof preferencesSchema>;

interface PreferenceState extends Preferences {
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => void;
  applyLanguage: () => void;
}

export type PreferenceStore = StoreApi<PreferenceState>;

interface Dependencies {
  services: AppServices;
  i18n: I18n;
  messages: MessageStore;
}

/** Every stored value is `{ version, value }`, where `persist` has `{ version, state }`. */
function createPersistStorage({ services, messages }: Dependencies): PersistStorage<unknown> {
  const { storage } = services;
  return {
    async getItem(key) {
      const record = await readRecord(storage, key, recordSchema);
      return record ? { version: record.version, state: record.value } : null;
    },
    setItem: (key, { version, state }) =>
      storage.setItem(key, serializeValue(state, version)).catch((error: unknown) => {
        messages.getState().handleError(error, { text: { key: 'settings.saveFailed' } });
      }),
    removeItem: (key) => storage.removeItem(key),
  };
}

export function createPreferenceStore(dependencies: Dependencies): PreferenceStore {
  const { services, i18n } = dependencies;

  return createStore<PreferenceState>()(
    persist(
      (set, get, store) => ({
        ...preferencesSchema.parse({}),
        async loadPreferences() {
          await store.persist.rehydrate();
          get().applyLanguage();
        },
        updatePreferences(changes) {
          set(changes);
          get().applyLanguage();
        },
        applyLanguage() {
          const option = get().language;
          const language =
            option === 'system' ? selectLanguage(services.getLanguageCodes()) : option;
          if (language !== i18n.language) void i18n.changeLanguage(language);
        },
      }),
      {
        name: STORAGE_KEY,
        version: STORAGE_VERSION,
        storage: createPersistStorage(dependencies),
        skipHydration: true,
        partialize: (state) => preferencesSchema.parse(state),
        // Version 1 lacks `neutralAngle`, which takes its default.
        migrate: (storedState) => preferencesSchema.parse(storedState),
        merge: (storedState, state) => ({
          ...state,
          ...preferencesSchema.parse(storedState ?? {}),
        }),
        onRehydrateStorage: () => (_state, error) => {
          if (error) services.reporter.reportError(error);
        },
      },
    ),
  );
}
