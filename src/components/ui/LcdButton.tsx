import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, DISABLED_OPACITY, type fontSizes, sizes } from '@/theme';

import type { IconName } from './iconPaths';
import { PixelIcon } from './PixelIcon';
import { PixelText } from './PixelText';
import { Touchable, type TouchableProps } from './Touchable';

export interface LcdButtonProps extends TouchableProps {
  label?: string;
  labelSize?: keyof typeof fontSizes;
  icon?: IconName;
  /** `inverted` marks the running or current item, `outlined` a selection, `dotted` an empty one. */
  appearance?: 'raised' | 'inverted' | 'outlined' | 'dotted';
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button drawn on the LCD. */
export function LcdButton({
  label,
  labelSize = 'large',
  icon,
  appearance = 'raised',
  contentStyle,
  children,
  style,
  ...touchableProps
}: LcdButtonProps): ReactNode {
  const contentColor = appearance === 'inverted' ? colors.lcdBackground : colors.lcdText;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {(isPressed) => (
        <View style={[styles.face, styles[appearance], isPressed && styles.pressed, contentStyle]}>
          {icon && <PixelIcon name={icon} color={contentColor} />}
          {label !== undefined && (
            <PixelText size={labelSize} color={contentColor} style={styles.label}>
              {label}
            </PixelText>
          )}
          {children}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, flexDirection: 'row' },
  disabled: { opacity: DISABLED_OPACITY },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
  raised: { backgroundColor: colors.lcdButton, borderBottomWidth: sizes.buttonDepth },
  inverted: { backgroundColor: colors.lcdText },
  outlined: { backgroundColor: colors.lcdInput, borderWidth: 4, paddingHorizontal: 4 },
  dotted: { borderStyle: 'dotted', borderColor: colors.lcdMutedText },
  pressed: { borderTopWidth: 5, borderBottomWidth: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
