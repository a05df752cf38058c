import { useTranslation } from 'react-i18next';

import { useSessionStore } from './stores/coreStores';
import { useConnectionError } from './useConnectionError';
import { useNetworkHint } from './useNetworkHint';

/** Returns the text of the Reconnect banner, or undefined unless the link is lost. */
export function useLinkLossText(): string | undefined {
  const { t } = useTranslation();
  const isLinkLost = useSessionStore(({ session }) => session.status === 'lost');
  const networkHint = useNetworkHint();
  const error = useConnectionError();
  return isLinkLost ? (networkHint ?? error?.text ?? t('errors.disconnected')) : undefined;
}
