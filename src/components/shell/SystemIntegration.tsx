import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useIsConnected } from '@/hooks/useIsConnected';

/** Hides the status bar, and keeps the screen on while connected. */
export function SystemIntegration(): ReactNode {
  const isConnected = useIsConnected();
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
