import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const BEZEL_WIDTH = 7;

interface LcdPanelProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The green display in its dark bezel. It fills the free space of its parent. */
export function LcdPanel({ contentStyle, children }: LcdPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bezel}>
      <View style={[styles.display, contentStyle]}>{children}</View>
    </View>
  );
}

const useStyles = createScaledStyles({
  bezel: {
    flex: 1,
    padding: BEZEL_WIDTH,
    backgroundColor: colors.panelBorder,
    borderRadius: 10,
    borderBottomRightRadius: 24,
  },
  display: {
    flex: 1,
    padding: spacing.md,
    backgroundColor: colors.lcdBackground,
    borderColor: colors.lcdShadow,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderRadius: 3,
    borderBottomRightRadius: 17,
  },
});
