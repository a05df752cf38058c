import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { colors } from '@/theme';

/** A word printed on the console's shell. The smallest screen has no room to enlarge it. */
export function ShellCaption({ children }: { children: string }): ReactNode {
  return (
    <PixelText size="small" color={colors.primaryText} allowFontScaling={false} style={styles.text}>
      {children}
    </PixelText>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
