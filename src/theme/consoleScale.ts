import { type ImageStyle, type TextStyle, useWindowDimensions, type ViewStyle } from 'react-native';

/** An enlarged console keeps at least this size in unscaled units. */
export const MIN_TABLET_SIZE = { width: 720, height: 480 };
/** Limits how often the console changes size while a window is being resized. */
const SCALE_STEP = 0.25;
const LENGTH_PROPERTY_PATTERN =
  /^(top|right|bottom|left|flexBasis|fontSize|letterSpacing)$|^(padding|margin|inset)|(width|height|radius|gap)$/i;

type Style = ViewStyle | TextStyle | ImageStyle;

/** Returns the factor by which the window enlarges every length: 1 on a phone, more on a tablet. */
export function useConsoleScale(): number {
  const { width, height } = useWindowDimensions();
  const maxScale = Math.min(width / MIN_TABLET_SIZE.width, height / MIN_TABLET_SIZE.height);
  return Math.max(1, Math.floor(maxScale / SCALE_STEP) * SCALE_STEP);
}

function scaleStyle(style: Style, scale: number): Style {
  return Object.fromEntries(
    Object.entries(style).map(([property, value]) => [
      property,
      typeof value === 'number' && LENGTH_PROPERTY_PATTERN.test(property) ? value * scale : value,
    ]),
  );
}

/**
 * Replaces `StyleSheet.create`. The returned hook multiplies each numeric length by the console
 * scale. Percentages and transforms are unchanged.
 */
export function createScaledStyles<Styles extends Record<string, Style>>(
  styles: Styles,
): () => Styles {
  const stylesByScale: Record<number, Styles> = {};

  function getStyles(scale: number): Styles {
    stylesByScale[scale] ??= Object.fromEntries(
      Object.entries(styles).map(([name, style]) => [name, scaleStyle(style, scale)]),
    ) as Styles;
    return stylesByScale[scale];
  }

  return function useStyles() {
    return getStyles(useConsoleScale());
  };
}
