import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';
import { useConsoleScale } from '@/theme/consoleScale';

type ScreenPadding = Record<`padding${'Top' | 'Right' | 'Bottom' | 'Left'}`, number>;

/** Returns the padding that keeps content inside the safe area and off the screen's edges. */
export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  const scale = useConsoleScale();
  return {
    paddingTop: Math.max(insets.top, spacing.sm * scale),
    paddingRight: Math.max(insets.right, spacing.lg * scale),
    paddingBottom: Math.max(insets.bottom, spacing.md * scale),
    paddingLeft: Math.max(insets.left, spacing.lg * scale),
  };
}
