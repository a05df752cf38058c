import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, steps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';
import { useConsoleScale } from '@/theme/consoleScale';

interface SpinnerProps {
  size?: number;
  color?: string;
}

export function Spinner({ size = 16, color = colors.lcdText }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const length = size * useConsoleScale();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={styles.rotation}>
        <Svg width={length} height={length} viewBox="0 0 8 8" fill={color}>
          <Path d="M0 0h2v2H0zM3 0h2v2H3zM6 0h2v2H6z" />
          <Path d="M6 3h2v2H6zM6 6h2v2H6zM3 6h2v2H3zM0 6h2v2H0zM0 3h2v2H0z" opacity={0.3} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = css.create({
  rotation: {
    animationName: { to: { transform: [{ rotate: '360deg' }] } },
    animationDuration: '800ms',
    animationIterationCount: 'infinite',
    animationTimingFunction: steps(4),
  },
});
