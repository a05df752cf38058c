import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { StatusLight } from '@/components/ui/StatusLight';
import { useSessionStore } from '@/hooks/stores/coreStores';
import { useRobotIp } from '@/hooks/useRobotIp';
import { getDisplayStatus } from '@/lib/session/session';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const LIGHT_STATES = {
  disconnected: 'error',
  connecting: 'warning',
  connected: 'success',
  error: 'error',
} as const;

export function ConnectionIndicator(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const status = useSessionStore(({ session }) => getDisplayStatus(session));
  const ip = useRobotIp();
  return (
    <View accessible style={styles.indicator}>
      <StatusLight state={LIGHT_STATES[status]} />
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
});
