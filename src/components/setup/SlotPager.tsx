import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { useEditorStore } from '@/hooks/stores/editorStores';
import { clamp } from '@/lib/math';
import { SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';
import { getSwipeDirection } from '@/lib/slots/swipeDirection';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const PAGE_SLOTS = [...SLOT_NUMBERS];
const PAGE_ANIMATION = { type: 'timing', duration: 200 } as const;

/** Without `loop`, the carousel mounts `renderWindowSize - 1` pages on each side: three in all. */
const RENDER_WINDOW_SIZE = 2;

/** Shorter or vertical movements remain taps and scrolls. */
const SWIPE_THRESHOLD = 12;

export interface SlotPageProps {
  slot: number;
  /** False for the two neighbouring pages, which are read-only. */
  isOpen: boolean;
}

interface SlotPagerProps {
  kind: SlotKind;
  renderPage: (props: SlotPageProps) => ReactNode;
}

/** Follows the editor's open slot. A swipe requests another slot, and returns if it is refused. */
export function SlotPager({ kind, renderPage }: SlotPagerProps): ReactNode {
  const styles = useStyles();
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

  function completeSwipe(translationX: number, velocityX: number): void {
    const carousel = carouselRef.current;
    if (!carousel) return;
    const index = carousel.getCurrentIndex() + getSwipeDirection(translationX, velocityX);
    carousel.scrollTo({ index: clamp(index, 0, PAGE_SLOTS.length - 1) });
  }

  function configureSwipe(gesture: CarouselPanGesture): void {
    gesture
      .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
      .failOffsetY([-2 * SWIPE_THRESHOLD, 2 * SWIPE_THRESHOLD])
      .onEnd(({ translationX, velocityX }) => {
        'worklet';
        scheduleOnRN(completeSwipe, translationX, velocityX);
      });
  }

  return (
    <Carousel
      ref={carouselRef}
      data={PAGE_SLOTS}
      defaultIndex={initialIndex}
      loop={false}
      renderWindowSize={RENDER_WINDOW_SIZE}
      // `completeSwipe` chooses the page. The "page" mode springs back when the finger stops before
      // it lifts, and any momentum lets a hard flick skip pages.
      snapMode="nearest"
      snapMomentum={0}
      animation={PAGE_ANIMATION}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={handleSnap}
      style={styles.carousel}
      renderItem={({ item: slot }) => (
        <PageContainer isOpen={slot === currentSlot}>
          {renderPage({ slot, isOpen: slot === currentSlot })}
        </PageContainer>
      )}
    />
  );
}

/** Not an inline View: the carousel would measure that once and fix the page at its first height. */
function PageContainer({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.page, !isOpen && styles.readOnly]}>{children}</View>;
}

const useStyles = createScaledStyles({
  // The pages extend over the display's padding, which separates them during a swipe.
  carousel: { flex: 1, marginHorizontal: -spacing.md },
  page: { flex: 1, paddingHorizontal: spacing.md },
  readOnly: { pointerEvents: 'none' },
});
