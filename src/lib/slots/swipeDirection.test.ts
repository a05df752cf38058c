import { getSwipeDirection } from './swipeDirection';

test.each([
  ['a slow swipe to the left that stops before the release', -200, 0, 1],
  ['a short flick to the right', 30, 900, -1],
  ['a hard flick', -400, -6000, 1],
  ['a slip of the finger', -30, -50, 0],
  ['a swipe that turns back', -150, 2000, 0],
])('%s (%d points at %d a second) advances by %d', (_, translationX, velocityX, expected) => {
  expect(getSwipeDirection(translationX, velocityX)).toBe(expected);
});
