import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { useIsConnected } from '@/hooks/useIsConnected';

/** Keeps the screen on while connected. */
export function ConnectionWakeLock(): ReactNode {
  return useIsConnected() && <WakeLock />;
}

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
