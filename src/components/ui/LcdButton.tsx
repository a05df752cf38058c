import type { ReactNode } from 'react';

import { colors, DISABLED_OPACITY, sizes, spacing, type FontSizeName } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import type { IconName } from './iconPaths';
import { PixelIcon } from './PixelIcon';
import { PixelText } from './PixelText';
import { Touchable, type TouchableProps } from './Touchable';

export interface LcdButtonProps extends TouchableProps {
  label?: string;
  labelSize?: FontSizeName;
  icon?: IconName;
  /** Marks an empty or missing item. */
  isDotted?: boolean;
  /** `outlined` keeps a drawing visible. */
  selectedAppearance?: 'inverted' | 'outlined';
  children?: ReactNode;
}

/** A button drawn on the LCD. `aria-selected` and `aria-checked` also draw it as selected. */
export function LcdButton({
  label,
  labelSize = 'large',
  icon,
  isDotted = false,
  selectedAppearance = 'inverted',
  children,
  style,
  ...touchableProps
}: LcdButtonProps): ReactNode {
  const styles = useStyles();
  const isSelected = touchableProps['aria-selected'] || touchableProps['aria-checked'];
  const unselectedAppearance = isDotted ? 'dotted' : 'raised';
  const appearance = isSelected ? selectedAppearance : unselectedAppearance;
  const contentColor = appearance === 'inverted' ? colors.lcdBackground : colors.lcdText;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[appearance], touchableProps.disabled && styles.disabled, style]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      {icon && <PixelIcon name={icon} color={contentColor} />}
      {label !== undefined && (
        <PixelText size={labelSize} color={contentColor} style={styles.label}>
          {label}
        </PixelText>
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createScaledStyles({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
  disabled: { opacity: DISABLED_OPACITY },
  raised: { backgroundColor: colors.lcdButton, borderBottomWidth: sizes.buttonDepth },
  inverted: { backgroundColor: colors.lcdText },
  outlined: { backgroundColor: colors.lcdInput, borderWidth: 4, paddingHorizontal: spacing.sm },
  dotted: { borderStyle: 'dotted', borderColor: colors.lcdMutedText },
  pressed: { borderTopWidth: 5, borderBottomWidth: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
