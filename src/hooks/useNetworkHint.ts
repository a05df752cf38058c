import { useTranslation } from 'react-i18next';

import { useConnectFormStore } from './stores/coreStores';
import { useConnectionError } from './useConnectionError';

/** Returns what to change about the phone's network for the last attempt to succeed, if anything. */
export function useNetworkHint(): string | undefined {
  const { t } = useTranslation();
  const networkInfo = useConnectFormStore((state) => state.networkInfo);
  const error = useConnectionError();

  // Any other error came from the robot, so the network works.
  if (!networkInfo || (error && error.code !== 'unreachable')) return undefined;
  if (!networkInfo.hasWifi) return t('connect.noWifi');
  return error && networkInfo.hasWifiBindingFailed ? t('connect.mobileData') : undefined;
}
