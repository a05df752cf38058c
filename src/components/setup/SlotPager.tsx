import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { useEditorStore } from '@/hooks/stores/editorStores';
import { SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';

const PAGE_SLOTS = [...SLOT_NUMBERS];
const PAGE_ANIMATION = { type: 'timing', duration: 200 } as const;

/** Without `loop`, the carousel mounts `renderWindowSize - 1` pages on each side: three in all. */
const RENDER_WINDOW_SIZE = 2;

/** A swipe ends on the page nearest to where its release velocity would carry it in this time. */
const SWIPE_MOMENTUM_SEC = 0.2;

/** Shorter or vertical movements remain taps and scrolls. */
const SWIPE_THRESHOLD = 12;

export interface SlotPageProps {
  slot: number;
  /** False for the two neighbouring pages, which are read-only. */
  isOpen: boolean;
}

interface SlotPagerProps {
  kind: SlotKind;
  Page: ComponentType<SlotPageProps>;
}

function configureSwipe(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-2 * SWIPE_THRESHOLD, 2 * SWIPE_THRESHOLD]);
}

/** Follows the editor's open slot. A swipe requests another slot, and returns if it is refused. */
export function SlotPager({ kind, Page }: SlotPagerProps): ReactNode {
  const carouselRef = useRef<CarouselRef>(null);
  const currentSlot = useEditorStore(kind, (state) => state.slot);
  const openSlot = useEditorStore(kind, (state) => state.openSlot);
  const currentIndex = currentSlot - 1;
  const [initialIndex] = useState(currentIndex);

  useEffect(() => {
    Keyboard.dismiss();
    carouselRef.current?.scrollTo({ index: currentIndex, animated: false });
  }, [currentIndex]);

  async function handleSnap(index: number): Promise<void> {
    if (!(await openSlot(index + 1))) carouselRef.current?.scrollTo({ index: currentIndex });
  }

  return (
    <Carousel
      ref={carouselRef}
      data={PAGE_SLOTS}
      defaultIndex={initialIndex}
      loop={false}
      renderWindowSize={RENDER_WINDOW_SIZE}
      // The default mode returns to the same page when the finger stops before it lifts.
      snapMode="nearest"
      snapMomentum={SWIPE_MOMENTUM_SEC}
      animation={PAGE_ANIMATION}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={handleSnap}
      style={styles.carousel}
      renderItem={({ item: slot }) => (
        <PageContainer isOpen={slot === currentSlot}>
          <Page slot={slot} isOpen={slot === currentSlot} />
        </PageContainer>
      )}
    />
  );
}

/** Not an inline View: the carousel would measure that once and fix the page at its first height. */
function PageContainer({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  return <View style={[styles.page, !isOpen && styles.readOnly]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The pages extend over the display's padding, which separates them during a swipe.
  carousel: { flex: 1, marginHorizontal: -6 },
  page: { flex: 1, paddingHorizontal: 6 },
  readOnly: { pointerEvents: 'none' },
});
