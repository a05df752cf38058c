import type { Tilt } from '@/lib/services';

import { DEAD_ZONE_DEG } from './velocity';

export const NEUTRAL_ANGLES = ['flat', 'raised'] as const;

export type NeutralAngle = (typeof NEUTRAL_ANGLES)[number];

/** A negative pitch raises the far edge, which turns the screen toward the face. */
const NEUTRAL_PITCHES_DEG: Record<NeutralAngle, number> = { flat: 0, raised: -30 };
export const MAX_START_TILT_DEG = 25;
const MAX_DRIVING_TILT_DEG = 60;

/** The other functions take this result. */
export function getTiltFromNeutral({ pitchDeg, rollDeg }: Tilt, neutralAngle: NeutralAngle): Tilt {
  return { pitchDeg: pitchDeg - NEUTRAL_PITCHES_DEG[neutralAngle], rollDeg };
}

function isWithinAngle({ pitchDeg, rollDeg }: Tilt, limitDeg: number): boolean {
  return Math.abs(pitchDeg) <= limitDeg && Math.abs(rollDeg) <= limitDeg;
}

export function isInDeadZone(tilt: Tilt): boolean {
  return isWithinAngle(tilt, DEAD_ZONE_DEG);
}

/** Excludes reversing, because a phone that is held for reading is tilted backward. */
export function isInStartZone(tilt: Tilt): boolean {
  return isWithinAngle(tilt, MAX_START_TILT_DEG) && tilt.pitchDeg >= -DEAD_ZONE_DEG;
}

/** Beyond this zone the phone is being lowered or shown to someone, not steered. */
export function isInDrivingZone(tilt: Tilt): boolean {
  return isWithinAngle(tilt, MAX_DRIVING_TILT_DEG);
}
