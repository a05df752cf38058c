import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { useFontScale } from '@/theme/fontScale';

import { LcdButton } from './LcdButton';

interface LcdOption<Value> {
  value: Value;
  label: string;
  /** Draws the option dotted, and tells a screen reader why. It remains selectable. */
  warning?: string;
}

interface LcdOptionGridProps<Value> {
  options: LcdOption<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A radio group for a dialog with many short options. */
export function LcdOptionGrid<Value>({
  options,
  value,
  onSelect,
}: LcdOptionGridProps<Value>): ReactNode {
  const styles = useStyles();
  const width = useFontScale() > 1 ? '32.5%' : '24.2%';
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((option) => (
        <LcdButton
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          accessibilityHint={option.warning}
          label={option.label}
          labelSize="small"
          isDotted={option.warning !== undefined}
          onPress={() => onSelect(option.value)}
          style={[styles.option, { width }]}
        />
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: { paddingHorizontal: 0 },
});
