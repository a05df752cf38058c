import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useAppStore } from './useAppStore';

/** Passes the operating system's app state to the stores. */
export function useAppLifecycle(): void {
  const setAppActive = useAppStore('lifecycle', (state) => state.setAppActive);
  const interruptDriving = useAppStore('drive', (state) => state.interruptDriving);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setAppActive(appState === 'active');
    });
    return () => subscription.remove();
  }, [setAppActive]);

  useEffect(() => {
    // Android's notification shade takes the focus without changing the app state.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('blur', () => interruptDriving());
    return () => subscription.remove();
  }, [interruptDriving]);
}
