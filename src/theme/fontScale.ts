import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** For screens whose controls have fixed positions, which larger text would overflow. */
const FIXED_LAYOUT_MAX_FONT_SCALE = 1.15;
/** For screens and dialogs that scroll. */
export const SCROLLING_MAX_FONT_SCALE = 1.5;

/** The limit up to which text follows the system's text size. */
export const MaxFontScaleContext = createContext(FIXED_LAYOUT_MAX_FONT_SCALE);

/** Returns the factor by which the system's text size enlarges the caller's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** Returns whether the caller's text has outgrown a fixed layout, so that columns should stack. */
export function useHasLargeText(): boolean {
  return useFontScale() > FIXED_LAYOUT_MAX_FONT_SCALE;
}
