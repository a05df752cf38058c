import type { LocalizedText } from '@/i18n/localizedText';

import { useConnectFormStore } from './stores/coreStores';
import { useConnectionError } from './useConnectionError';

/** Returns what to change about the phone's network for the last attempt to succeed, if anything. */
export function useNetworkHint(): LocalizedText | undefined {
  const networkInfo = useConnectFormStore((state) => state.networkInfo);
  const error = useConnectionError();

  // Any other error came from the robot, so the network works.
  if (!networkInfo || (error && error.code !== 'unreachable')) return undefined;
  if (!networkInfo.hasWifi) return { key: 'connect.noWifi' };
  return error && networkInfo.hasWifiBindingFailed ? { key: 'connect.mobileData' } : undefined;
}
