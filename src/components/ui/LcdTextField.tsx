import { type ReactNode, use, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { useUncontrolledText } from '@/hooks/useUncontrolledText';
import { countCodePoints } from '@/lib/slots/buttons';
import { colors, fonts, fontSizes, sizes, spacing } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';
import { MaxFontScaleContext, useFontScale } from '@/theme/fontScale';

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
  textSize?: keyof typeof fontSizes;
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
  const { inputKey, defaultValue, recordTypedText } = useUncontrolledText(
    value,
    fontSize * useFontScale(),
  );

  function handleChangeText(text: string): void {
    recordTypedText(text);
    onChangeText?.(text);
  }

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
      <TextInput
        key={inputKey}
        aria-label={label}
        defaultValue={defaultValue}
        autoFocus={isFocused}
        onChangeText={handleChangeText}
        disableFullscreenUI
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.lcdPlaceholderText}
        cursorColor={colors.lcdText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontSize },
          textSize === 'small' && styles.narrow,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorPosition === 'below' && error}
    </View>
  );
}

const useStyles = createScaledStyles({
  field: { gap: spacing.xxs },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    backgroundColor: colors.lcdInput,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
    color: colors.lcdText,
    fontFamily: fonts.text,
  },
  narrow: { paddingHorizontal: spacing.xs },
  multiline: { flex: 1, paddingVertical: spacing.md, textAlignVertical: 'top' },
  focused: { outlineColor: colors.lcdText, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.lcdErrorText },
});
