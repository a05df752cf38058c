import { createBase } from './base';

const FORWARD = { linear: 0.3, turn: 0 };

jest.useFakeTimers();

test('follows a quarter circle to the left', () => {
  const base = createBase(() => true);
  base.startMove({ linear: Math.PI / 20, turn: Math.PI / 20 }, Infinity);

  jest.advanceTimersByTime(10_000);

  expect(base.getPosition()).toEqual({
    xM: expect.closeTo(1),
    yM: expect.closeTo(1),
    headingRad: expect.closeTo(Math.PI / 2),
    travelM: expect.closeTo(Math.PI / 2),
  });
});

test('completes a move after its duration', () => {
  const base = createBase(() => true);
  const onEnd = jest.fn();
  base.startMove(FORWARD, 1000, onEnd);

  jest.advanceTimersByTime(5000);

  expect(base.getPosition().xM).toBeCloseTo(0.3);
  expect(onEnd.mock.calls).toEqual([[true]]);
});

test('ends a replaced move as not completed', () => {
  const base = createBase(() => true);
  const onEnd = jest.fn();
  base.startMove(FORWARD, 1000, onEnd);

  base.startMove(FORWARD, 1000);
  jest.advanceTimersByTime(5000);

  expect(onEnd.mock.calls).toEqual([[false]]);
});

test('adds backward distance to the travel', () => {
  const base = createBase(() => true);
  base.startMove(FORWARD, Infinity);
  jest.advanceTimersByTime(1000);

  base.startMove({ linear: -0.3, turn: 0 }, Infinity);
  jest.advanceTimersByTime(1000);

  expect(base.getPosition()).toMatchObject({ xM: expect.closeTo(0), travelM: expect.closeTo(0.6) });
});

test('does not start a move while it is blocked', () => {
  const base = createBase(() => false);
  const onEnd = jest.fn();

  base.startMove(FORWARD, 1000, onEnd);

  expect(base.isMoving()).toBe(false);
  expect(onEnd.mock.calls).toEqual([[false]]);
});
