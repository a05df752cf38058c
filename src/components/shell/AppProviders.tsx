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

interface AppProvidersProps {
  services: AppServices;
  stores: AppStores;
  i18n: I18n;
  children: ReactNode;
}

/** Mounts no screen until stored data has loaded, so nothing can be written over it. */
export function AppProviders({ services, stores, i18n, children }: AppProvidersProps): ReactNode {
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
