import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { PixelText } from '@/components/ui/PixelText';
import { useSessionStore } from '@/hooks/stores/coreStores';
import { useRobotState } from '@/hooks/useRobotState';
import { isBatteryLow, type LinkQuality } from '@/lib/robot/health';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const SIGNAL_BAR_COUNTS: Record<LinkQuality, number> = { good: 3, fair: 2, slow: 1 };
const SIGNAL_BAR_PATHS = ['M0 6h4v4H0z', 'M6 3h4v7H6z', 'M12 0h4v10h-4z'];
const BATTERY_OUTLINE_PATH = 'M0 0h14v3h2v4h-2v3H0zM1 1v8h12V1z';

export function HealthIndicators(): ReactNode {
  const styles = useStyles();
  const batteryPercent = useRobotState((state) => state.batteryPercent);
  const linkQuality = useSessionStore(({ session }) =>
    session.status === 'connected' ? session.linkQuality : undefined,
  );
  return (
    <View style={styles.indicators}>
      {batteryPercent !== undefined && <BatteryIndicator batteryPercent={batteryPercent} />}
      {linkQuality && <LinkIndicator linkQuality={linkQuality} />}
    </View>
  );
}

function BatteryIndicator({ batteryPercent }: { batteryPercent: number }): ReactNode {
  const { t } = useTranslation();
  const isLow = isBatteryLow(batteryPercent);
  const percent = Math.ceil(batteryPercent);
  return (
    <Indicator
      label={t(isLow ? 'health.lowBattery' : 'health.battery', { percent })}
      text={isLow ? `${percent}%!` : `${percent}%`}
      isWarning={isLow}
    >
      <Path d={BATTERY_OUTLINE_PATH} />
      <Rect x={2} y={2} width={Math.ceil(percent / 10)} height={6} />
    </Indicator>
  );
}

function LinkIndicator({ linkQuality }: { linkQuality: LinkQuality }): ReactNode {
  const { t } = useTranslation();
  const quality = t(`health.quality.${linkQuality}`);
  return (
    <Indicator
      label={t('health.link', { quality })}
      text={quality}
      isWarning={linkQuality === 'slow'}
    >
      {SIGNAL_BAR_PATHS.map((path, index) => (
        <Path key={path} d={path} opacity={index < SIGNAL_BAR_COUNTS[linkQuality] ? 1 : 0.25} />
      ))}
    </Indicator>
  );
}

interface IndicatorProps {
  label: string;
  text: string;
  isWarning: boolean;
  /** SVG shapes on a 16×10 grid. */
  children: ReactNode;
}

function Indicator({ label, text, isWarning, children }: IndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.indicator, isWarning && styles.warning]}
    >
      <Svg viewBox="0 0 16 10" style={styles.icon} fill={colors.primaryText}>
        {children}
      </Svg>
      <PixelText size="small" color={colors.primaryText}>
        {text}
      </PixelText>
    </View>
  );
}

const useStyles = createScaledStyles({
  indicators: { minWidth: 50 },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  icon: { width: 16, height: 10 },
  warning: { backgroundColor: colors.warning },
});
