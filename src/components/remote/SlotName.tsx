import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { fitLongestWord } from '@/lib/textFit';
import { fontSizes } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';

const LINE_HEIGHT = fontSizes.small + 1;
/** Twelve full-width characters need this many on the smallest screen. */
const MAX_LINE_COUNT = 3;

/** Condenses a name whose longest word is wider than the button, so that no word is broken. */
export function SlotName({ name, color }: { name: string; color: string }): ReactNode {
  const styles = useStyles();
  const fontSize = fontSizes.small * useConsoleScale();
  const [areaWidth, setAreaWidth] = useState(0);
  const { layoutWidth, scaleX } = fitLongestWord(name, fontSize, areaWidth);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setAreaWidth(nativeEvent.layout.width)}
    >
      <PixelText
        size="small"
        color={color}
        allowFontScaling={false}
        style={[styles.name, scaleX < 1 && { width: layoutWidth, transform: [{ scaleX }] }]}
      >
        {name}
      </PixelText>
    </View>
  );
}

const useStyles = createScaledStyles({
  area: {
    flex: 1,
    height: MAX_LINE_COUNT * LINE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { width: '100%', lineHeight: LINE_HEIGHT, textAlign: 'center' },
});
