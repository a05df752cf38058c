export type PadSide = 'left' | 'right';

export interface PadState extends Record<PadSide, boolean> {
  /** True after an interruption, until both pads have been lifted. */
  requiresRelease: boolean;
}

export const RELEASED_PADS: PadState = { left: false, right: false, requiresRelease: false };

export function isAnyPadHeld(pads: PadState): boolean {
  return pads.left || pads.right;
}

export function setPadHeld(pads: PadState, side: PadSide, isHeld: boolean): PadState {
  const nextPads = { ...pads, [side]: isHeld };
  return isAnyPadHeld(nextPads) ? nextPads : RELEASED_PADS;
}

export function requirePadRelease(pads: PadState): PadState {
  return isAnyPadHeld(pads) ? { ...pads, requiresRelease: true } : pads;
}
