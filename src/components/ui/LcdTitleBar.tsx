import type { ReactNode } from 'react';

import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { PixelText } from './PixelText';

/** The heading of a section in a list. */
export function LcdTitleBar({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <PixelText role="heading" size="small" color={colors.lcdBackground} style={styles.bar}>
      {title}
    </PixelText>
  );
}

const useStyles = createScaledStyles({
  bar: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.hairline,
    backgroundColor: colors.lcdMutedText,
  },
});
