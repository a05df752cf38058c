import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme';

type ScreenPadding = Record<`padding${'Top' | 'Right' | 'Bottom' | 'Left'}`, number>;

/** Returns the padding that keeps content inside the safe area and off the screen's edges. */
export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: Math.max(insets.top, sizes.screenPaddingTop),
    paddingRight: Math.max(insets.right, sizes.gap),
    paddingBottom: Math.max(insets.bottom, sizes.screenPaddingBottom),
    paddingLeft: Math.max(insets.left, sizes.gap),
  };
}
