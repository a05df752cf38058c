import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type LayoutRectangle } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { useSlotStatus } from '@/hooks/useSlotStatus';
import { clamp } from '@/lib/math';
import { getButtons, SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';

export const STATUS_SUFFIXES = { empty: '', saved: '', unsaved: '*', unreadable: '!' };

/** Scrolls sideways when the names do not fit, keeping part of the open tab's neighbours in view. */
export function SlotTabs({ kind }: { kind: SlotKind }): ReactNode {
  const styles = useStyles();
  const margin = sizes.touchTarget * useConsoleScale();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState<number>();
  const [tabLayouts, setTabLayouts] = useState<Partial<Record<number, LayoutRectangle>>>({});
  const openTabLayout = tabLayouts[useEditorStore(kind, (state) => state.slot)];

  useEffect(() => {
    if (!openTabLayout || viewportWidth === undefined) return;
    const { x, width } = openTabLayout;
    const offset = clamp(scrollOffsetRef.current, x + width + margin - viewportWidth, x - margin);
    scrollViewRef.current?.scrollTo({ x: Math.max(offset, 0) });
  }, [openTabLayout, viewportWidth, margin]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.x;
      }}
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
  );
}

interface SlotTabProps {
  kind: SlotKind;
  slot: number;
  onLayout: (layout: LayoutRectangle) => void;
}

function SlotTab({ kind, slot, onLayout }: SlotTabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOpen = useEditorStore(kind, (state) => state.slot === slot);
  const openSlot = useEditorStore(kind, (state) => state.openSlot);
  const name = useSlotStore((state) => getButtons(state, kind)[slot]?.name);
  const status = useSlotStatus(kind, slot);
  const closedAppearance = status === 'empty' ? 'dotted' : 'raised';
  return (
    <LcdButton
      role="tab"
      aria-label={t('authoring.setup.slotTab', { slot })}
      aria-valuetext={name}
      aria-selected={isOpen}
      accessibilityHint={t(`authoring.setup.status.${status}`)}
      label={`${slot}${STATUS_SUFFIXES[status]}`}
      labelSize="body"
      appearance={isOpen ? 'inverted' : closedAppearance}
      isRepeatable
      onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout)}
      onPress={() => openSlot(slot)}
      style={styles.tab}
    >
      {name !== undefined && (
        <PixelText
          size="small"
          color={isOpen ? colors.lcdBackground : colors.lcdText}
          numberOfLines={1}
        >
          {name}
        </PixelText>
      )}
    </LcdButton>
  );
}

const useStyles = createScaledStyles({
  viewport: { flexGrow: 0, flexShrink: 0, flexDirection: 'row' },
  tabs: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  tab: { flexGrow: 1, flexDirection: 'column', gap: 0, paddingHorizontal: spacing.xs },
});
