import { type ReactNode, use, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUncontrolledText } from '@/hooks/useUncontrolledText';
import { countCodePoints } from '@/lib/slots/buttons';
import { colors, fonts, fontSizes, sizes, spacing, type FontSizeName } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';
import { MaxFontScaleContext, useFontScale } from '@/theme/fontScale';

import { MultilineInput } from './MultilineInput';
import { PixelText } from './PixelText';

interface LcdTextFieldProps extends Omit<
  TextInputProps,
  'style' | 'defaultValue' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** The caller stores typed text at once and unchanged. Any other value restarts the input. */
  value: string;
  /** Shown as a counter only. Enforcing it during typing would break input method editors. */
  lengthLimit?: number;
  errorMessage?: string;
  /** `label` shows the error instead of the label, so that the field keeps its height. */
  errorPosition?: 'below' | 'label';
  textSize?: FontSizeName;
  style?: StyleProp<ViewStyle>;
}

export function LcdTextField({
  label,
  value,
  onChangeText,
  autoFocus = false,
  lengthLimit,
  errorMessage,
  errorPosition = 'below',
  textSize = 'large',
  style,
  ...inputProps
}: LcdTextFieldProps): ReactNode {
  const styles = useStyles();
  const scale = useConsoleScale();
  const maxFontScale = use(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(autoFocus);
  const fontSize = fontSizes[textSize] * scale;
  const renderedFontSize = fontSize * useFontScale();
  const { inputKey, defaultValue, recordTypedText } = useUncontrolledText(value, renderedFontSize);
  useAnnouncement(errorMessage);

  function handleChangeText(text: string): void {
    recordTypedText(text);
    onChangeText?.(text);
  }

  const textInputProps: TextInputProps = {
    'aria-label': label,
    defaultValue,
    autoFocus: isFocused,
    disableFullscreenUI: true,
    maxFontSizeMultiplier: maxFontScale,
    placeholderTextColor: colors.lcdPlaceholderText,
    cursorColor: colors.lcdText,
    onChangeText: handleChangeText,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
    ...inputProps,
  };
  const frameStyle = [
    styles.frame,
    isFocused && styles.focused,
    errorMessage !== undefined && styles.invalid,
  ];
  const textStyle = [styles.text, { fontSize }, textSize === 'small' && styles.narrow];
  const length = countCodePoints(value);
  const error = errorMessage !== undefined && (
    <PixelText role="alert" size="small" color={colors.lcdErrorText} style={styles.label}>
      {errorMessage}
    </PixelText>
  );
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        {errorPosition === 'label' && error ? (
          error
        ) : (
          <PixelText size="small" style={styles.label}>
            {label}
          </PixelText>
        )}
        {lengthLimit !== undefined && (
          <PixelText
            size="small"
            color={length > lengthLimit ? colors.lcdErrorText : colors.lcdText}
          >
            {`${length}/${lengthLimit}`}
          </PixelText>
        )}
      </View>
      {inputProps.multiline ? (
        <MultilineInput
          key={inputKey}
          renderedFontSize={renderedFontSize}
          frameStyle={frameStyle}
          style={textStyle}
          {...textInputProps}
        />
      ) : (
        <TextInput key={inputKey} style={[frameStyle, textStyle]} {...textInputProps} />
      )}
      {errorPosition === 'below' && error}
    </View>
  );
}

const useStyles = createScaledStyles({
  field: { gap: spacing.xxs },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  frame: {
    backgroundColor: colors.lcdInput,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
  text: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    color: colors.lcdText,
    fontFamily: fonts.text,
  },
  narrow: { paddingHorizontal: spacing.xs },
  focused: { outlineColor: colors.lcdText, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.lcdErrorText },
});
