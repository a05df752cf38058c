import { StatusBar } from 'expo-status-bar';
import type { i18n as I18n } from 'i18next';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppContext } from '@/hooks/useAppContext';
import { useStartup } from '@/hooks/useStartup';
import type { AppServices } from '@/lib/services';
import type { AppStores } from '@/store/appStores';

import { ConnectionWakeLock } from './ConnectionWakeLock';
import { RootErrorBoundary } from './RootErrorBoundary';

interface AppProvidersProps {
  services: AppServices;
  stores: AppStores;
  i18n: I18n;
  children: ReactNode;
}

export function AppProviders(props: AppProvidersProps): ReactNode {
  const { services, stores, i18n } = props;

  function handleRenderError(error: unknown): void {
    stores.lifecycle.handleFatalError();
    services.reporter.reportError(error);
  }

  return (
    <RootErrorBoundary i18n={i18n} onError={handleRenderError}>
      <ProviderTree {...props} />
    </RootErrorBoundary>
  );
}

/** Mounts no screen until stored data has loaded, so nothing can be written over it. */
function ProviderTree({ services, stores, i18n, children }: AppProvidersProps): ReactNode {
  const isReady = useStartup(stores, services);
  const { RotationObserver } = services.tiltSensor;
  return (
    <AppContext value={{ services, stores }}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <StatusBar hidden style="dark" />
          <ConnectionWakeLock />
          {RotationObserver && <RotationObserver />}
          <KeyboardProvider>{isReady && children}</KeyboardProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}
