import { type ReactNode, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fonts, fontSizes, LINE_HEIGHT_RATIO, type FontSizeName } from '@/theme';
import { useConsoleScale } from '@/theme/consoleScale';
import { MaxFontScaleContext } from '@/theme/fontScale';

interface PixelTextProps extends TextProps {
  size?: FontSizeName;
  color?: string;
}

export function PixelText({
  size = 'body',
  color = colors.lcdText,
  style,
  ...textProps
}: PixelTextProps): ReactNode {
  const fontSize = fontSizes[size] * useConsoleScale();
  const maxFontScale = use(MaxFontScaleContext);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.text, { color, fontSize, lineHeight }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.text, includeFontPadding: false },
});
