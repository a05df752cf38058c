import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useConsoleScale } from '@/theme/consoleScale';
import { selectFontSize, type TextArea } from '@/theme/textFit';

import { PixelText } from './PixelText';

interface FittedTextProps {
  text: string;
  maxLineCount: number;
  /** Gives the area a size that does not depend on the text. */
  style: StyleProp<ViewStyle>;
}

/** Shows `text` as large as its area allows, whatever the system's text size. */
export function FittedText({ text, maxLineCount, style }: FittedTextProps): ReactNode {
  const [area, setArea] = useState<TextArea>({ width: 0, height: 0 });
  const size = selectFontSize(text, area, useConsoleScale());
  return (
    <View style={[styles.area, style]} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <PixelText size={size} numberOfLines={maxLineCount} allowFontScaling={false}>
        {text}
      </PixelText>
    </View>
  );
}

const styles = StyleSheet.create({ area: { justifyContent: 'center' } });
