import { useState } from 'react';
import { Gesture, type PanGesture, State } from 'react-native-gesture-handler';

import { useDoubleTapGuard } from './useDoubleTapGuard';

interface SliderGestureOptions {
  label: string;
  disabled: boolean;
  getValueAt: (x: number) => number;
  onChange: (value: number) => void;
  onCommit?: (value: number) => void;
  onCancel?: () => void;
}

/** Not React state, because a tap can begin and end between two renders. */
function createDragState(): { getValue: () => number; setValue: (value: number) => void } {
  let lastValue = 0;
  return {
    getValue: () => lastValue,
    setValue(value) {
      lastValue = value;
    },
  };
}

/** Returns the gesture that turns taps and drags on a slider into values. */
export function useSliderGesture({
  label,
  disabled,
  getValueAt,
  onChange,
  onCommit,
  onCancel,
}: SliderGestureOptions): PanGesture {
  const guard = useDoubleTapGuard();
  const [drag] = useState(createDragState);

  function moveThumb(x: number): void {
    if (guard.isTouchIgnored()) return;
    const value = getValueAt(x);
    drag.setValue(value);
    onChange(value);
  }

  // A tap without movement ends as FAILED, and on iOS its final position can be 0.
  function endTouch(state: State): void {
    if (guard.isTouchIgnored()) return;
    if (state === State.CANCELLED) onCancel?.();
    else onCommit?.(drag.getValue());
  }

  return Gesture.Pan()
    .withTestId(`slider-${label}`)
    .enabled(!disabled)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ x, absoluteX, absoluteY }) => {
      guard.beginTouch({ x: absoluteX, y: absoluteY });
      moveThumb(x);
    })
    .onUpdate(({ x }) => moveThumb(x))
    .onFinalize(({ state }) => endTouch(state));
}
