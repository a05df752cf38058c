import { useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 44;

/** A position in the window, in points. */
export interface TouchPoint {
  x: number;
  y: number;
  /** When the system reported the touch. A gesture's events lack it. */
  eventTimeMs?: number;
}

interface Press extends TouchPoint {
  handledAtMs: number;
  /** The press is meant to be repeated, and normally leaves every control where it is. */
  isRepeatable: boolean;
}

interface DoubleTapGuard {
  /** Decides whether the touch that begins at `point` is the second half of a double tap. */
  beginTouch: (point: TouchPoint) => void;
  /** Returns that decision for the control's latest touch. */
  isTouchIgnored: () => boolean;
  /** Also covers a touch that began on the control that this one replaced. */
  isPressIgnored: (point: TouchPoint) => boolean;
  recordPress: (point: TouchPoint, isRepeatable: boolean) => void;
}

/** Shared by all controls, because the second tap often lands on another one. */
let lastPress: Press | undefined;

/** Rendering the new screen can delay the handling of the second tap, but not its event time. */
function getElapsedMs(press: Press, point: TouchPoint): number {
  return press.eventTimeMs !== undefined && point.eventTimeMs !== undefined
    ? point.eventTimeMs - press.eventTimeMs
    : Date.now() - press.handledAtMs;
}

function isDoubleTap(press: Press, point: TouchPoint): boolean {
  return (
    Math.abs(getElapsedMs(press, point)) <= DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(point.x - press.x, point.y - press.y) <= DOUBLE_TAP_RADIUS
  );
}

export function createDoubleTapGuard(): DoubleTapGuard {
  const lastPressBeforeMount = lastPress;
  let isIgnored = false;

  /** A repeatable press changes the screen too if it mounts this control, as a wake prompt does. */
  function hasChangedScreen(press: Press): boolean {
    return !press.isRepeatable || press === lastPressBeforeMount;
  }

  function isSecondTap(point: TouchPoint): boolean {
    return lastPress !== undefined && hasChangedScreen(lastPress) && isDoubleTap(lastPress, point);
  }

  return {
    beginTouch(point) {
      isIgnored = isSecondTap(point);
    },
    isTouchIgnored: () => isIgnored,
    isPressIgnored: (point) => isIgnored || isSecondTap(point),
    recordPress(point, isRepeatable) {
      lastPress = { ...point, handledAtMs: Date.now(), isRepeatable };
    },
  };
}

/**
 * Lets a control ignore a touch that closely follows a press that changed the screen, a dialog or a
 * list. The change may be asynchronous, so a press is assumed to cause one unless it is repeatable.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [guard] = useState(createDoubleTapGuard);
  return guard;
}
