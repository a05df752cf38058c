import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonColumn } from '@/components/ui/ButtonColumn';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { spacing } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';
import { useFontScale, useHasLargeText } from '@/theme/fontScale';

/** What an action page needs. The carousel's pages cannot enlarge it, and a shorter screen scrolls. */
const MIN_DISPLAY_HEIGHT = 300;
/** The part of that height that grows with the text. */
const TEXT_HEIGHT = 100;
const MIN_LARGE_TEXT_DISPLAY_HEIGHT = 420;

interface SetupLayoutProps {
  buttons: ReactNode;
  /** The content of the display. */
  children: ReactNode;
}

/** Places the buttons beside the display, or below it when large text needs the whole width. */
export function SetupLayout({ buttons, children }: SetupLayoutProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const textGrowth = TEXT_HEIGHT * Math.max(useFontScale() - 1, 0);
  const minHeight = (MIN_DISPLAY_HEIGHT + textGrowth) * useConsoleScale();
  return (
    <FormScrollView style={[styles.form, { minHeight }, !hasLargeText && styles.columns]}>
      <View style={hasLargeText ? styles.largeTextDisplay : styles.display}>
        <LcdPanel contentStyle={styles.displayContent}>{children}</LcdPanel>
      </View>
      {hasLargeText ? (
        <View style={styles.buttonRows}>{buttons}</View>
      ) : (
        <ButtonColumn>{buttons}</ButtonColumn>
      )}
    </FormScrollView>
  );
}

const useStyles = createScaledStyles({
  form: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  display: { flex: 1 },
  largeTextDisplay: { flexGrow: 1, height: MIN_LARGE_TEXT_DISPLAY_HEIGHT },
  displayContent: { gap: spacing.sm },
  buttonRows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.lg,
  },
});
