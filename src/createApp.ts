import type { i18n as I18n } from 'i18next';
import { AppState, Platform } from 'react-native';

import { createI18n } from '@/i18n';
import type { AppServices } from '@/lib/services';
import { type AppStores, createAppStores } from '@/store/appStores';

interface App {
  services: AppServices;
  stores: AppStores;
  i18n: I18n;
}

/**
 * Creates everything that lives outside React. Android can recreate the React root while these keep
 * running, so the app state is followed here and not in a component.
 */
export function createApp(services: AppServices): App {
  const i18n = createI18n();
  const stores = createAppStores(services, i18n);

  AppState.addEventListener('change', (appState) => {
    stores.lifecycle.setAppActive(appState === 'active');
  });
  // Android's notification shade takes the focus without changing the app state.
  if (Platform.OS === 'android') {
    AppState.addEventListener('blur', stores.motion.interruptDriving);
  }

  return { services, stores, i18n };
}
