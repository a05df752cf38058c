import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { createApp } from '@/createApp';
import type { AppServices } from '@/lib/services';
import { registerFatalErrorHandler } from '@/registerFatalErrorHandler';

/** Starts the app on the services that an entry point passes in. */
export function registerApp(services: AppServices): void {
  const app = createApp(services);
  registerFatalErrorHandler(app.stores.lifecycle.handleFatalError, services.reporter);
  preventAutoHideAsync().catch(services.reporter.reportError);

  registerRootComponent(function App(): ReactNode {
    return (
      <AppProviders {...app}>
        <ExpoRoot context={require.context('./app')} />
      </AppProviders>
    );
  });
}
