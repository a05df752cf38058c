import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { useConnectFormStore, useSessionStore } from '@/hooks/stores/coreStores';
import { useNetworkHint } from '@/hooks/useNetworkHint';
import { colors, sizes } from '@/theme';

export function ReconnectBanner(): ReactNode {
  const { t } = useTranslation();
  const isConnecting = useSessionStore((state) => state.status === 'connecting');
  const errorMessage = useSessionStore((state) => state.errorMessage);
  const reconnect = useConnectFormStore((state) => state.reconnect);
  const networkHint = useNetworkHint();
  const failureText = networkHint ?? (errorMessage && t(errorMessage.key, errorMessage.values));

  return (
    <View style={styles.banner}>
      <PixelText
        role="alert"
        aria-live="assertive"
        size={failureText ? 'small' : 'large'}
        color={colors.lcdBackground}
        numberOfLines={3}
        style={styles.text}
      >
        {failureText ?? t('errors.disconnected')}
      </PixelText>
      <ConsoleButton
        variant="primary"
        shape="square"
        label={t('remote.reconnect')}
        isPending={isConnecting}
        onPress={reconnect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 2,
    paddingLeft: sizes.gap,
    backgroundColor: colors.lcdText,
  },
  text: { flex: 1 },
});
