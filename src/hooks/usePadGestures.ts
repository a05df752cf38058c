import { useMemo } from 'react';
import { Gesture, type PanGesture, State } from 'react-native-gesture-handler';

import type { DriveStore, PadSide } from '@/store/driveStore';

import { useAppStores } from './useAppContext';

function createPadGesture(drive: DriveStore, side: PadSide): PanGesture {
  const { pressPad, releasePad, interruptDriving } = drive.getState();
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
  const { drive } = useAppStores();
  return useMemo(() => {
    const left = createPadGesture(drive, 'left');
    const right = createPadGesture(drive, 'right');
    left.simultaneousWithExternalGesture(right);
    right.simultaneousWithExternalGesture(left);
    return { left, right };
  }, [drive]);
}
