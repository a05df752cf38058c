import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { PixelText } from './PixelText';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

/** A title bar and its rows. */
export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <PixelText role="heading" size="small" color={colors.lcdBackground} style={styles.title}>
        {title}
      </PixelText>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const useStyles = createScaledStyles({
  section: { flexGrow: 1, overflow: 'hidden' },
  // Clips the separator of the last row.
  rows: { flexGrow: 1, marginBottom: -sizes.lcdLineWidth },
  title: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    backgroundColor: colors.lcdMutedText,
  },
});
