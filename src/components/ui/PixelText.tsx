import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fonts, fontSizes } from '@/theme';

const LINE_HEIGHT_RATIO = 1.2;
/** The console's controls have fixed positions, which larger text would overflow. */
export const MAX_FONT_SCALE = 1.15;

interface PixelTextProps extends TextProps {
  size?: keyof typeof fontSizes;
  color?: string;
}

export function PixelText({
  size = 'body',
  color = colors.lcdText,
  style,
  ...textProps
}: PixelTextProps): ReactNode {
  const fontSize = fontSizes[size];
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, { color, fontSize, lineHeight }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.text, includeFontPadding: false },
});
