import { createDoubleTapGuard } from './useDoubleTapGuard';

const POSITION = { x: 500, y: 200 };

beforeEach(() => {
  jest.useFakeTimers();
  createDoubleTapGuard().recordPress({ ...POSITION, eventTimeMs: 0 }, false);
});

afterEach(() => jest.useRealTimers());

test('ignores a second tap whose handling a slow render delayed', () => {
  const guard = createDoubleTapGuard();
  jest.advanceTimersByTime(900);

  guard.beginTouch({ ...POSITION, eventTimeMs: 150 });

  expect(guard.isTouchIgnored()).toBe(true);
});

test('accepts a later tap that is handled directly after the first', () => {
  const guard = createDoubleTapGuard();

  guard.beginTouch({ ...POSITION, eventTimeMs: 401 });

  expect(guard.isTouchIgnored()).toBe(false);
});

test('ignores a second tap that began before the control appeared', () => {
  expect(createDoubleTapGuard().isPressIgnored({ ...POSITION, eventTimeMs: 200 })).toBe(true);
});
