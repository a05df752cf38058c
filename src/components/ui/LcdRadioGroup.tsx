import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <LcdButton
          key={option}
          role="radio"
          aria-checked={option === value}
          label={getOptionLabel(option)}
          labelSize="body"
          appearance={option === value ? 'inverted' : 'raised'}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 3 },
});
