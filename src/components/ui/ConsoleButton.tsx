import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, DISABLED_OPACITY, sizes, spacing, type FontSizeName } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import type { IconName } from './iconPaths';
import { PixelIcon } from './PixelIcon';
import { PixelText } from './PixelText';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { face: colors.primaryButton, edge: colors.primaryButtonShadow },
  secondary: { face: colors.secondaryButton, edge: colors.secondaryButtonShadow },
  stop: { face: colors.stopButton, edge: colors.stopButtonShadow },
  warning: { face: colors.warning, edge: colors.warningShadow },
};

const BORDER_RADII = { round: 999, square: 10 };

export interface ConsoleButtonProps extends TouchableProps {
  label?: string;
  labelSize?: FontSizeName;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  shape?: keyof typeof BORDER_RADII;
  /** Shows a spinner in place of the icon. */
  isPending?: boolean;
  children?: ReactNode;
}

/** A plastic button on the console's shell. */
export function ConsoleButton({
  label,
  labelSize = 'large',
  icon,
  variant = 'secondary',
  shape = 'round',
  isPending = false,
  children,
  style,
  ...touchableProps
}: ConsoleButtonProps): ReactNode {
  const styles = useStyles();
  const { face, edge } = VARIANT_COLORS[variant];
  const contentColor = variant === 'warning' ? colors.lcdText : colors.buttonText;
  const borderRadius = BORDER_RADII[shape];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      isUnguarded={variant === 'stop'}
      needsOffscreenAlphaCompositing
      style={[styles.button, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {(isPressed) => (
        <>
          <View style={[styles.edge, { backgroundColor: edge, borderRadius }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: face, borderRadius },
              isPressed && styles.pressed,
            ]}
          >
            {isPending && (
              <View style={icon && styles.iconArea}>
                <Spinner color={contentColor} />
              </View>
            )}
            {!isPending && icon && <PixelIcon name={icon} color={contentColor} />}
            {label !== undefined && (
              <PixelText size={labelSize} color={contentColor} style={styles.label}>
                {label}
              </PixelText>
            )}
            {children}
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createScaledStyles({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingBottom: sizes.buttonDepth,
  },
  disabled: { opacity: DISABLED_OPACITY },
  edge: { position: 'absolute', top: sizes.buttonDepth, right: 0, bottom: 0, left: 0 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  pressed: { transform: [{ translateY: sizes.buttonDepth }] },
  // The button keeps its width while the spinner replaces its icon.
  iconArea: { width: sizes.icon, alignItems: 'center' },
  label: { flexShrink: 1, textAlign: 'center' },
});
