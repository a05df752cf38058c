import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { LcdButton } from './LcdButton';

interface LcdRadioGroupProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function LcdRadioGroup<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: LcdRadioGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <LcdButton
          key={option}
          role="radio"
          aria-checked={option === value}
          label={getOptionLabel(option)}
          labelSize="body"
          isRepeatable
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  group: { flexDirection: 'row', gap: spacing.xs },
});
