import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useScrollMetrics } from '@/hooks/useScrollMetrics';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { SCROLL_BAR_WIDTH, ScrollBar } from './ScrollBar';

/** The height below the header on the smallest supported screen, less a home indicator. */
const MIN_FORM_HEIGHT = 279;

interface FormScrollViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Fills its parent, and scrolls the focused field above the keyboard. It must be the nearest scroll
 * view around each field.
 */
export function FormScrollView({ style, children }: FormScrollViewProps): ReactNode {
  const styles = useStyles();
  const { isScrollable, scrollProps, ...scrollBarProps } = useScrollMetrics();
  return (
    <View style={styles.container}>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.scrollContent}
        {...scrollProps}
      >
        <View style={[styles.form, style]}>{children}</View>
      </KeyboardAwareScrollView>
      {isScrollable && <ScrollBar {...scrollBarProps} style={styles.scrollBar} />}
    </View>
  );
}

const useStyles = createScaledStyles({
  container: { flex: 1 },
  // In the screen's padding, so that the form keeps its width.
  scrollBar: { right: -SCROLL_BAR_WIDTH - 1 },
  scrollContent: { flexGrow: 1 },
  form: { flex: 1, minHeight: MIN_FORM_HEIGHT },
});
