import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { useSessionStore } from '@/hooks/stores/coreStores';
import { useRobotIp } from '@/hooks/useRobotIp';
import { getDisplayStatus } from '@/lib/session/session';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export function ConnectionIndicator(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const status = useSessionStore(({ session }) => getDisplayStatus(session));
  const ip = useRobotIp();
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

const useStyles = createScaledStyles({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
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
