import { toDegrees } from '@/lib/math';
import type { Tilt } from '@/lib/services';

import type { DeviceVector } from './deviceVector';

/** In free fall the accelerometer measures only noise. */
const MIN_MAGNITUDE_G = 0.3;
/** Pitch is undefined at a roll of 90°, where the device stands on its short edge. */
const MAX_ROLL_DEG = 75;
/** Pitch changes sign at 180°, where the device is face down. */
const MAX_PITCH_DEG = 150;

/** How far the device is turned counterclockwise from its natural orientation. */
export type DisplayRotationDeg = 0 | 90 | 180 | -90;

/** Returns the components along the right and far edges of the screen as the operator sees it. */
function toScreenAxes({ x, y }: DeviceVector, rotationDeg: DisplayRotationDeg) {
  switch (rotationDeg) {
    case 0:
      return { right: x, far: y };
    case 90:
      return { right: -y, far: x };
    case 180:
      return { right: -x, far: -y };
    case -90:
      return { right: y, far: -x };
  }
}

/**
 * Pitch is the rotation about the screen's left-right axis, and is continuous through vertical.
 * Roll is the angle of that axis from level, so it does not depend on pitch.
 *
 * Returns undefined for an attitude in which noise could reverse the sign of pitch.
 */
export function computeTilt(up: DeviceVector, rotationDeg: DisplayRotationDeg): Tilt | undefined {
  const { right, far } = toScreenAxes(up, rotationDeg);
  const pitchDeg = toDegrees(Math.atan2(-far, up.z));
  const rollDeg = toDegrees(Math.atan2(-right, Math.hypot(far, up.z)));
  const isMeasurable =
    Math.hypot(right, far, up.z) >= MIN_MAGNITUDE_G &&
    Math.abs(rollDeg) <= MAX_ROLL_DEG &&
    Math.abs(pitchDeg) <= MAX_PITCH_DEG;
  return isMeasurable ? { pitchDeg, rollDeg } : undefined;
}
