import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors, DISABLED_OPACITY, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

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

/** A touch selects the half that it lands on. A screen reader or a keyboard toggles one switch. */
export function LcdSwitch({
  label,
  value,
  onChange,
  disabled = false,
  isPending = false,
}: LcdSwitchProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  function selectValue(selectedValue: boolean): void {
    if (selectedValue !== value) onChange(selectedValue);
  }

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
      {[false, true].map((sideValue) => {
        const isCurrent = sideValue === value;
        return (
          <Touchable
            key={String(sideValue)}
            role="none"
            accessible={false}
            tabIndex={-1}
            isRepeatable
            disabled={disabled}
            onPress={() => selectValue(sideValue)}
            style={[styles.side, isCurrent && styles.current]}
            pressedStyle={!isCurrent && styles.pressed}
          >
            {isPending && !isCurrent ? (
              <Spinner />
            ) : (
              <PixelText color={isCurrent ? colors.lcdBackground : colors.lcdMutedText}>
                {t(sideValue ? 'common.on' : 'common.off')}
              </PixelText>
            )}
          </Touchable>
        );
      })}
    </Touchable>
  );
}

const useStyles = createScaledStyles({
  track: { flexDirection: 'row' },
  disabled: { opacity: DISABLED_OPACITY },
  side: {
    minWidth: 46,
    paddingHorizontal: spacing.xxs,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.lcdText,
    borderStyle: 'dotted',
    borderWidth: sizes.lcdLineWidth,
  },
  pressed: { backgroundColor: colors.lcdButton },
  current: { backgroundColor: colors.lcdText, borderStyle: 'solid' },
});
