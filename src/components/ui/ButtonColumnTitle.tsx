import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { PixelText } from './PixelText';

interface ButtonColumnTitleProps {
  title: string;
  subtitle?: string;
  /** Shown before the subtitle. */
  light?: ReactNode;
}

/** Names what the buttons of a `ButtonColumn` act on. */
export function ButtonColumnTitle({ title, subtitle, light }: ButtonColumnTitleProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.label}>
      <PixelText size="large" color={colors.primaryText}>
        {title}
      </PixelText>
      {subtitle !== undefined && (
        <View style={styles.subtitle}>
          {light}
          <PixelText size="small" color={colors.primaryText}>
            {subtitle}
          </PixelText>
        </View>
      )}
    </View>
  );
}

const useStyles = createScaledStyles({
  label: { flexGrow: 1, gap: spacing.xxs, paddingLeft: spacing.md },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
