/** React Native has this global, and its type definitions omit it. */
declare const performance: { now: () => number };

/** Unlike `Date.now`, is not affected by an adjustment of the phone's clock. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}
