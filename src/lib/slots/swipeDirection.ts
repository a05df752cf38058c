/** A swipe counts as far as its release velocity would carry it in this time. */
const MOMENTUM_SEC = 0.2;
const MIN_SWIPE_DISTANCE = 80;

/**
 * Returns by how many slots a swipe advances: 1, -1, or 0 if it is too short or ends by moving
 * back. `translationX` is in points and `velocityX` in points per second.
 */
export function getSwipeDirection(translationX: number, velocityX: number): number {
  const distance = (translationX + velocityX * MOMENTUM_SEC) * Math.sign(translationX);
  return distance < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(translationX);
}
