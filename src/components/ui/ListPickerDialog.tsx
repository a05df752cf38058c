import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { ConsoleDialog } from './ConsoleDialog';
import { LcdButton } from './LcdButton';
import { PixelIcon } from './PixelIcon';
import { PixelText } from './PixelText';

interface ListPickerOption<Value> {
  value: Value;
  label: string;
}

interface ListPickerDialogProps<Value> {
  title: string;
  options: readonly ListPickerOption<Value>[];
  /** The current option, which is marked and scrolled into view. */
  value?: Value;
  /** The caller closes the dialog. */
  onSelect: (value: Value) => void;
  onCancel: () => void;
}

/** A dialog in which one tap chooses one of many options. */
export function ListPickerDialog<Value>({
  title,
  options,
  value,
  onSelect,
  onCancel,
}: ListPickerDialogProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToOption({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(layout.y - layout.height, 0), animated: false });
  }

  return (
    <ConsoleDialog title={title} actions={[]} onCancel={onCancel} scrollViewRef={scrollViewRef}>
      <View role="radiogroup" style={styles.list}>
        {options.map((option, index) => {
          const isCurrent = option.value === value;
          const color = isCurrent ? colors.lcdBackground : colors.lcdText;
          return (
            <LcdButton
              key={index}
              role="radio"
              aria-label={option.label}
              aria-checked={isCurrent}
              onLayout={isCurrent ? scrollToOption : undefined}
              onPress={() => onSelect(option.value)}
            >
              <PixelText size="large" color={color} style={styles.text}>
                {option.label}
              </PixelText>
              {isCurrent && <PixelIcon name="check" color={color} />}
            </LcdButton>
          );
        })}
      </View>
    </ConsoleDialog>
  );
}

const useStyles = createScaledStyles({
  list: { gap: spacing.xs },
  text: { flex: 1, padding: spacing.xxs },
});
