import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useConnectFormStore, useSessionStore } from '@/hooks/stores/coreStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConnectionError } from '@/hooks/useConnectionError';
import { useNetworkHint } from '@/hooks/useNetworkHint';
import { useVisibleMessage } from '@/hooks/useVisibleMessage';
import { sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { MessageBar } from './MessageBar';
import { NoticeBar } from './NoticeBar';

/** Says why the link is down. Reconnect stays enabled during a retry, which a press starts again. */
export function ReconnectBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = useVisibleMessage();
  const networkHint = useNetworkHint();
  const error = useConnectionError();
  const isRetrying = useSessionStore(
    ({ session }) => session.status === 'lost' && session.isRetrying,
  );
  const reconnect = useConnectFormStore((state) => state.reconnect);
  const reason = networkHint ?? error?.text ?? { key: 'errors.disconnected' };
  useAnnouncement(t(reason.key, reason.values));

  return (
    <View style={styles.banner}>
      {message ? <MessageBar message={message} /> : <NoticeBar text={reason} type="warning" />}
      <ConsoleButton
        variant="primary"
        shape="square"
        label={t('remote.reconnect')}
        labelSize="body"
        icon="repeat"
        isPending={isRetrying}
        onPress={reconnect}
      />
    </View>
  );
}

const useStyles = createScaledStyles({
  banner: { flex: 1, height: sizes.touchTarget, flexDirection: 'row', gap: spacing.md },
});
