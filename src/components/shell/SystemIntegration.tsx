import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useAppStore } from '@/hooks/useAppStore';

/** Follows the app state, hides the status bar, and keeps the screen on while connected. */
export function SystemIntegration(): ReactNode {
  const isConnected = useAppStore('session', (state) => state.status === 'connected');
  useAppLifecycle();
  return (
    <>
      <StatusBar hidden style="dark" />
      {isConnected && <ScreenWakeLock />}
    </>
  );
}

function ScreenWakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
