import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { fontSizes, spacing, type FontSizeName } from '@/theme';
import { useConsoleScale } from '@/theme/consoleScale';
import { fitLongestWord } from '@/theme/textFit';

/** Twelve full-width characters need this many on the smallest screen. */
const MAX_LINE_COUNT = 3;

interface SlotNameProps {
  name: string;
  size: FontSizeName;
  color: string;
}

/** Condenses a name whose longest word is wider than the button, so that no word is broken. */
export function SlotName({ name, size, color }: SlotNameProps): ReactNode {
  const scale = useConsoleScale();
  const fontSize = fontSizes[size] * scale;
  const lineHeight = fontSize + spacing.hairline * scale;
  const [areaWidth, setAreaWidth] = useState(0);
  const { layoutWidth, scaleX } = fitLongestWord(name, fontSize, areaWidth);
  return (
    <View
      style={[styles.area, { height: MAX_LINE_COUNT * lineHeight }]}
      onLayout={({ nativeEvent }) => setAreaWidth(nativeEvent.layout.width)}
    >
      <PixelText
        size={size}
        color={color}
        allowFontScaling={false}
        style={[
          styles.name,
          { lineHeight },
          scaleX < 1
            ? { width: layoutWidth, transform: [{ scaleX }] }
            : { paddingHorizontal: spacing.xxs * scale },
        ]}
      >
        {name}
      </PixelText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  name: { width: '100%', textAlign: 'center' },
});
