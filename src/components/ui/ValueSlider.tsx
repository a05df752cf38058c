import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useSliderGesture } from '@/hooks/useSliderGesture';
import { clamp, roundToStep } from '@/lib/math';
import { colors, DISABLED_OPACITY, sizes } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const THUMB_WIDTH = 16;
const ACCESSIBILITY_STEP = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueSliderProps {
  /** The accessible name. The caller shows the visible label and value. */
  label: string;
  value: number;
  valueText?: string;
  min: number;
  max: number;
  appearance?: 'shell' | 'lcd';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called for each position of a drag. */
  onChange: (value: number) => void;
  /** Called with the final value on release. */
  onCommit?: (value: number) => void;
  /** Called instead of `onCommit` when the system cancels the touch. */
  onCancel?: () => void;
}

export function ValueSlider({
  label,
  value,
  valueText,
  min,
  max,
  appearance = 'lcd',
  disabled = false,
  style,
  onChange,
  onCommit,
  onCancel,
}: ValueSliderProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function getValueAt(x: number): number {
    const thumbWidth = styles.thumb.width;
    const ratio = (x - thumbWidth / 2) / Math.max(width - thumbWidth, 1);
    return clamp(roundToStep(min + ratio * (max - min), 1), min, max);
  }

  function adjustValue(delta: number): void {
    if (disabled) return;
    const adjustedValue = clamp(value + delta, min, max);
    onChange(adjustedValue);
    onCommit?.(adjustedValue);
  }

  const pan = useSliderGesture({ label, disabled, getValueAt, onChange, onCommit, onCancel });

  const isLcd = appearance === 'lcd';
  const thumbLeft = `${((value - min) / (max - min)) * 100}%` as const;
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        // The native accessibility value holds integers only.
        aria-valuemin={Math.round(min)}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          adjustValue(
            nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.slider, disabled && styles.disabled, style]}
      >
        <View style={isLcd ? styles.lcdTrack : styles.shellTrack} />
        <View style={styles.thumbRange}>
          <View style={[styles.thumb, !isLcd && styles.shellThumb, { left: thumbLeft }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createScaledStyles({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  lcdTrack: { height: 10, borderColor: colors.lcdText, borderWidth: sizes.lcdLineWidth },
  shellTrack: { height: 8, borderRadius: 4, backgroundColor: colors.drivePadCenter },
  thumbRange: { position: 'absolute', left: 0, right: THUMB_WIDTH },
  thumb: { width: THUMB_WIDTH, height: 24, backgroundColor: colors.lcdText },
  shellThumb: {
    height: 26,
    backgroundColor: colors.primaryButton,
    borderBottomColor: colors.primaryButtonShadow,
    borderBottomWidth: 3,
    borderRadius: 4,
  },
});
