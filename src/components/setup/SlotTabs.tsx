import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import { PixelIcon } from '@/components/ui/PixelIcon';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { clamp } from '@/lib/math';
import { SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';

import { SlotTab } from './SlotTab';

/** An arrow marks each side on which more than this is scrolled out of view. */
const MIN_HIDDEN_WIDTH = 8;

/** Scrolls sideways when the names do not fit, keeping part of the open tab's neighbours in view. */
export function SlotTabs({ kind }: { kind: SlotKind }): ReactNode {
  const styles = useStyles();
  const margin = sizes.touchTarget * useConsoleScale();
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrollOffset, setScrollOffset] = useState(0);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [tabLayouts, setTabLayouts] = useState<Partial<Record<number, LayoutRectangle>>>({});
  const openTabLayout = tabLayouts[useEditorStore(kind, (state) => state.slot)];
  const maxOffset = contentWidth - viewportWidth;

  const scrollToTab = useEffectEvent(({ x, width }: LayoutRectangle) => {
    const offset = clamp(scrollOffset, x + width + margin - viewportWidth, x - margin);
    scrollViewRef.current?.scrollTo({ x: clamp(offset, 0, maxOffset) });
  });

  useEffect(() => {
    if (openTabLayout && maxOffset > 0) scrollToTab(openTabLayout);
  }, [openTabLayout, maxOffset]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        style={styles.viewport}
        contentContainerStyle={styles.tabs}
      >
        {SLOT_NUMBERS.map((slot) => (
          <SlotTab
            key={slot}
            kind={kind}
            slot={slot}
            onLayout={(layout) => setTabLayouts((layouts) => ({ ...layouts, [slot]: layout }))}
          />
        ))}
      </ScrollView>
      {scrollOffset > MIN_HIDDEN_WIDTH && (
        <View style={[styles.overflowIndicator, styles.left]}>
          <PixelIcon name="chevronLeft" />
        </View>
      )}
      {maxOffset - scrollOffset > MIN_HIDDEN_WIDTH && (
        <View style={[styles.overflowIndicator, styles.right]}>
          <PixelIcon name="chevronRight" />
        </View>
      )}
    </View>
  );
}

const useStyles = createScaledStyles({
  viewport: { flexGrow: 0, flexShrink: 0, flexDirection: 'row' },
  tabs: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  overflowIndicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.lcdBackground,
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
});
