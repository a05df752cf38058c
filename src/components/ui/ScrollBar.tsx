import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { colors } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export const SCROLL_BAR_WIDTH = 6;
const MIN_THUMB_RATIO = 0.1;

interface ScrollBarProps {
  visibleRatio: number;
  offsetRatio: number;
  style?: StyleProp<ViewStyle>;
}

/** An indicator at the right edge of its parent. Unlike the system's, it does not fade out. */
export function ScrollBar({ visibleRatio, offsetRatio, style }: ScrollBarProps): ReactNode {
  const styles = useStyles();
  const heightPercent = Math.max(visibleRatio, MIN_THUMB_RATIO) * 100;
  const topPercent = (100 - heightPercent) * offsetRatio;
  return (
    <View testID="scroll-bar" style={[styles.track, style]}>
      <View style={[styles.thumb, { top: `${topPercent}%`, height: `${heightPercent}%` }]} />
    </View>
  );
}

const useStyles = createScaledStyles({
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SCROLL_BAR_WIDTH,
    backgroundColor: colors.scrollTrack,
    pointerEvents: 'none',
  },
  thumb: { position: 'absolute', right: 0, left: 0, backgroundColor: colors.lcdText },
});
