import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { createI18n } from '@/i18n';
import type { AppServices } from '@/lib/services';
import { createAppStores } from '@/store/appStores';

/** Starts the app on the services that an entry point passes in. */
export function registerApp(services: AppServices): void {
  const i18n = createI18n();
  const stores = createAppStores(services, i18n);
  preventAutoHideAsync().catch(services.reporter.reportError);

  registerRootComponent(function App(): ReactNode {
    return (
      <AppProviders services={services} stores={stores} i18n={i18n}>
        <ExpoRoot context={require.context('./app')} />
      </AppProviders>
    );
  });
}
