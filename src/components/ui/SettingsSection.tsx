import type { ReactNode } from 'react';

import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { PixelText } from './PixelText';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

/** A title bar and its rows. It has no container, so all rows of a column share its free height. */
export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <PixelText role="heading" size="small" color={colors.lcdBackground} style={styles.title}>
        {title}
      </PixelText>
      {children}
    </>
  );
}

const useStyles = createScaledStyles({
  title: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    backgroundColor: colors.lcdMutedText,
  },
});
