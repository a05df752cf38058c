import { useMemo } from 'react';
import { Gesture, type PanGesture, State } from 'react-native-gesture-handler';

import type { PadSide } from '@/lib/drive/pads';
import type { MotionController } from '@/lib/motion/motionControllerTypes';

import { useAppStores } from './useAppContext';

function createPadGesture(motion: MotionController, side: PadSide): PanGesture {
  const { pressPad, releasePad, interruptDriving } = motion;
  return (
    Gesture.Pan()
      .withTestId(`drive-pad-${side}`)
      .minDistance(0)
      .runOnJS(true)
      .onBegin(() => pressPad(side))
      // A second release path: for a thumb that never moved, iOS finalizes only on a later reset.
      .onTouchesUp(({ numberOfTouches }) => {
        if (numberOfTouches === 0) releasePad(side);
      })
      .onFinalize(({ state }) => {
        if (state === State.CANCELLED) interruptDriving();
        releasePad(side);
      })
  );
}

/** Returns one gesture for each drive pad. Several fingers on one pad count as one. */
export function usePadGestures(): Record<PadSide, PanGesture> {
  const { motion } = useAppStores();
  return useMemo(() => {
    const left = createPadGesture(motion, 'left');
    const right = createPadGesture(motion, 'right');
    left.simultaneousWithExternalGesture(right);
    right.simultaneousWithExternalGesture(left);
    return { left, right };
  }, [motion]);
}
