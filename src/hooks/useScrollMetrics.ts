import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { clamp } from '@/lib/math';

/** Rounding to the pixel grid can make content that fits exceed its viewport by a fraction. */
const OVERFLOW_TOLERANCE = 1;

interface ScrollMetrics {
  isScrollable: boolean;
  /** The share of the content that is in view, from 0 to 1. */
  visibleRatio: number;
  /** The scroll position, from 0 at the top to 1 at the bottom. */
  offsetRatio: number;
}

/** Returns the metrics of the vertical scroll view that receives `scrollProps`. */
export function useScrollMetrics(): ScrollMetrics & { scrollProps: ScrollViewProps } {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const maxOffset = contentHeight - viewportHeight;
  const isScrollable = maxOffset > OVERFLOW_TOLERANCE;
  return {
    isScrollable,
    visibleRatio: isScrollable ? viewportHeight / contentHeight : 1,
    offsetRatio: isScrollable ? clamp(offset / maxOffset, 0, 1) : 0,
    scrollProps: {
      scrollEventThrottle: 16,
      showsVerticalScrollIndicator: false,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y),
    },
  };
}
