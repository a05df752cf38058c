import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** The height below the header on the smallest supported screen, less a home indicator. */
const MIN_FORM_HEIGHT = 279;
const KEYBOARD_GAP = 16;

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
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.form, style]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createScaledStyles({
  scrollContent: { flexGrow: 1 },
  form: { flex: 1, minHeight: MIN_FORM_HEIGHT },
});
