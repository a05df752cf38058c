import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useConnectFormStore, useSessionStore } from '@/hooks/stores/coreStores';

/** Stays enabled during a retry, which a press starts again. */
export function ReconnectButton(): ReactNode {
  const { t } = useTranslation();
  const isRetrying = useSessionStore(
    ({ session }) => session.status === 'lost' && session.isRetrying,
  );
  const reconnect = useConnectFormStore((state) => state.reconnect);

  return (
    <ConsoleButton
      variant="primary"
      shape="square"
      label={t('remote.reconnect')}
      isPending={isRetrying}
      onPress={reconnect}
    />
  );
}
