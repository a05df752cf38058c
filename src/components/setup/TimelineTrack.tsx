import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { clamp } from '@/lib/math';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { useFontScale } from '@/theme/fontScale';

/** Each ratio is a fraction of the whole timeline. */
interface TimelineTrackProps {
  label: string;
  startRatio: number;
  endRatio: number;
  elapsedRatio: number;
}

/** Shows when one part of an action runs, as a bar that fills while it does. */
export function TimelineTrack({
  label,
  startRatio,
  endRatio,
  elapsedRatio,
}: TimelineTrackProps): ReactNode {
  const styles = useStyles();
  const labelWidth = styles.label.width * useFontScale();
  const lengthRatio = endRatio - startRatio;
  const progressRatio = clamp((elapsedRatio - startRatio) / lengthRatio, 0, 1);
  return (
    <View style={styles.row}>
      <PixelText size="small" style={{ width: labelWidth }}>
        {label}
      </PixelText>
      <View style={styles.track}>
        <View
          style={[styles.bar, { left: `${100 * startRatio}%`, width: `${100 * lengthRatio}%` }]}
        >
          <View style={[styles.progress, { width: `${100 * progressRatio}%` }]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: 126 },
  track: { flex: 1, backgroundColor: colors.lcdButton },
  bar: {
    height: 12,
    backgroundColor: colors.lcdInput,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
  progress: { height: '100%', backgroundColor: colors.lcdText },
});
