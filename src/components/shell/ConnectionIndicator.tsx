import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { useSessionStore } from '@/hooks/stores/coreStores';
import { colors } from '@/theme';

export function ConnectionIndicator(): ReactNode {
  const { t } = useTranslation();
  const status = useSessionStore((state) => state.status);
  const ip = useSessionStore((state) => state.ip);
  return (
    <View accessible style={styles.indicator}>
      <View
        style={[
          styles.dot,
          status === 'connecting' && styles.connecting,
          status === 'connected' && styles.connected,
        ]}
      />
      <View>
        <PixelText size="small" color={colors.primaryText}>
          {t(`status.${status}`)}
        </PixelText>
        {ip !== undefined && (
          <PixelText size="small" color={colors.primaryText}>
            {ip}
          </PixelText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: 12,
    height: 12,
    backgroundColor: colors.stopButton,
    borderColor: colors.stopButtonShadow,
    borderRadius: 6,
    borderWidth: 2,
  },
  connecting: { backgroundColor: colors.warning, borderColor: colors.warningShadow },
  connected: {
    backgroundColor: colors.connectedIndicator,
    borderColor: colors.connectedIndicatorShadow,
  },
});
