import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, DISABLED_OPACITY, sizes } from '@/theme';

import { PixelText } from './PixelText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface LcdSwitchProps {
  /** The accessible name. The caller shows the visible label. */
  label: string;
  /** Undefined marks neither side. */
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Shows a spinner on the side that the switch is about to take. */
  isPending?: boolean;
}

export function LcdSwitch({
  label,
  value,
  onChange,
  disabled = false,
  isPending = false,
}: LcdSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value ?? false}
      aria-busy={isPending}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.track, disabled && !isPending && styles.disabled]}
    >
      {(isPressed) =>
        [false, true].map((sideValue) => {
          const isCurrent = sideValue === value;
          return (
            <View
              key={String(sideValue)}
              style={[styles.side, isPressed && styles.pressed, isCurrent && styles.current]}
            >
              {isPending && !isCurrent ? (
                <Spinner />
              ) : (
                <PixelText color={isCurrent ? colors.lcdBackground : colors.lcdMutedText}>
                  {t(sideValue ? 'common.on' : 'common.off')}
                </PixelText>
              )}
            </View>
          );
        })
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  disabled: { opacity: DISABLED_OPACITY },
  side: {
    width: 46,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.lcdText,
    borderStyle: 'dotted',
    borderWidth: sizes.lcdLineWidth,
  },
  pressed: { backgroundColor: colors.lcdButton },
  current: { backgroundColor: colors.lcdText, borderStyle: 'solid' },
});
