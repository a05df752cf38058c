import { useTranslation } from 'react-i18next';

import { useConnectFormStore, useSessionStore } from './stores/coreStores';

/** Returns what to change about the phone's network for the last attempt to succeed, if anything. */
export function useNetworkHint(): string | undefined {
  const { t } = useTranslation();
  const networkInfo = useConnectFormStore((state) => state.networkInfo);
  const errorKey = useSessionStore((state) => state.errorMessage?.key);
  const isUnreachable = errorKey === 'errors.unreachable';
  // Any other error came from the robot, so the network works.
  if (!networkInfo || (errorKey && !isUnreachable)) return undefined;
  if (!networkInfo.hasWifi) return t('connect.noWifi');
  return isUnreachable && networkInfo.isCellularDefaultRoute ? t('connect.mobileData') : undefined;
}
