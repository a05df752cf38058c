import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { Spinner } from '@/components/ui/Spinner';
import { useConnectFormStore, useMessageStore, useSessionStore } from '@/hooks/stores/coreStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppServices } from '@/hooks/useAppContext';
import { useConnectionError } from '@/hooks/useConnectionError';
import { useNetworkHint } from '@/hooks/useNetworkHint';
import { isPasswordErrorCode } from '@/lib/robot/connectionErrorCodes';
import { getDisplayStatus } from '@/lib/session/session';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** The status line, followed by the reason for a failure and what to do about it. */
export function ConnectStatus(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const status = useSessionStore(({ session }) => getDisplayStatus(session));
  const error = useConnectionError();
  const networkHint = useNetworkHint();
  const requestPassword = useConnectFormStore((state) => state.requestPassword);
  const errorText = error && t(error.text.key, error.text.values);
  const hintText = networkHint && t(networkHint.key);
  useAnnouncement([errorText, hintText].filter(Boolean).join(' '));

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        {status === 'disconnected' && <View style={styles.statusDot} />}
        {status === 'connecting' && <Spinner />}
        {status === 'error' && <PixelIcon name="alert" size={18} />}
        <PixelText size="large">{t(`status.${status}`)}</PixelText>
        {error && (
          <PixelText role="alert" color={colors.lcdErrorText} style={styles.flexibleText}>
            {errorText}
          </PixelText>
        )}
      </View>
      {networkHint && <PixelText size="small">{hintText}</PixelText>}
      {!networkHint && !error && (
        <>
          <PixelText size="small">{t('connect.hint')}</PixelText>
          <PixelText size="small">{t('connect.addressHint')}</PixelText>
        </>
      )}
      {error?.code === 'unreachable' && <LocalNetworkHint />}
      {isPasswordErrorCode(error?.code) && (
        <LcdButton label={t('connect.password.enter')} onPress={requestPassword} />
      )}
    </View>
  );
}

/** iOS has no API for the permission's status, so it is offered as a possible cause. */
function LocalNetworkHint(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { networkStatus } = useAppServices();
  const handleError = useMessageStore((state) => state.handleError);
  if (!networkStatus.requiresLocalNetworkPermission) return null;

  return (
    <View style={styles.row}>
      <PixelText size="small" style={styles.flexibleText}>
        {t('connect.localNetwork')}
      </PixelText>
      <LcdButton
        label={t('connect.openSystemSettings')}
        labelSize="small"
        onPress={() => networkStatus.openSystemSettings().catch(handleError)}
      />
    </View>
  );
}

const useStyles = createScaledStyles({
  status: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  statusDot: { width: 10, height: 10, backgroundColor: colors.lcdMutedText, borderRadius: 5 },
  flexibleText: { flex: 1 },
});
