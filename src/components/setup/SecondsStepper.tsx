import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LcdButton, type LcdButtonProps } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useRepeatingPress } from '@/hooks/useRepeatingPress';
import { clamp, roundToStep } from '@/lib/math';
import { TIME_STEP_SEC } from '@/lib/slots/buttons';

interface SecondsStepperProps {
  caption?: string;
  decreaseLabel: string;
  increaseLabel: string;
  valueSec: number;
  rangeSec: { min: number; max: number };
  onChange: (valueSec: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Changes a time by 0.1 s per tap, and continuously while a button is held. */
export function SecondsStepper({
  caption,
  decreaseLabel,
  increaseLabel,
  valueSec,
  rangeSec: { min, max },
  onChange,
  style,
}: SecondsStepperProps): ReactNode {
  const { t } = useTranslation();
  const valueText = t('authoring.setup.seconds', { seconds: valueSec.toFixed(1) });

  function stepValue(deltaSec: number): void {
    onChange(clamp(roundToStep(valueSec + deltaSec, TIME_STEP_SEC), min, max));
  }

  return (
    <View style={[styles.stepper, style]}>
      <RepeatingButton
        aria-label={decreaseLabel}
        aria-valuetext={valueText}
        icon="minus"
        disabled={valueSec <= min}
        onPress={() => stepValue(-TIME_STEP_SEC)}
      />
      <View style={styles.value}>
        {caption !== undefined && <PixelText size="small">{caption}</PixelText>}
        <PixelText size={caption === undefined ? 'small' : 'large'}>{valueText}</PixelText>
      </View>
      <RepeatingButton
        aria-label={increaseLabel}
        aria-valuetext={valueText}
        icon="plus"
        disabled={valueSec >= max}
        onPress={() => stepValue(TIME_STEP_SEC)}
      />
    </View>
  );
}

function RepeatingButton(props: LcdButtonProps & { disabled: boolean }): ReactNode {
  const holdHandlers = useRepeatingPress(props.onPress, props.disabled);
  return <LcdButton isRepeatable {...props} {...holdHandlers} />;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  value: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
