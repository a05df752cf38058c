import { useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { colors, sizes } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** The text font's own line spacing, which an input uses. */
const INPUT_LINE_HEIGHT_RATIO = 1.448;

interface MultilineInputProps extends TextInputProps {
  /** Includes the system's text size. */
  renderedFontSize: number;
  frameStyle: StyleProp<ViewStyle>;
}

/** Fills its parent's free height, and shows only as many lines as fit whole. */
export function MultilineInput({
  renderedFontSize,
  frameStyle,
  style,
  ...inputProps
}: MultilineInputProps): ReactNode {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  // A border clips text on every platform, and padding does not.
  const borderWidth = Math.floor((height % (renderedFontSize * INPUT_LINE_HEIGHT_RATIO)) / 2);

  return (
    <View style={[frameStyle, styles.frame]}>
      <TextInput
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[
          style,
          styles.input,
          { borderTopWidth: borderWidth, borderBottomWidth: borderWidth },
        ]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createScaledStyles({
  frame: { flex: 1, minHeight: sizes.touchTarget + 2 * sizes.lcdLineWidth },
  input: {
    flex: 1,
    backgroundColor: colors.lcdInput,
    borderColor: colors.lcdInput,
    textAlignVertical: 'top',
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
