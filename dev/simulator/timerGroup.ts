/** Timers that are cleared together when the server closes. */
export interface TimerGroup {
  /** Calls `callback` before returning if `delayMs` is 0. */
  runAfter: (delayMs: number, callback: () => void) => void;
  clearTimers: () => void;
}

export function createTimerGroup(): TimerGroup {
  const timers = new Set<ReturnType<typeof setTimeout>>();
  return {
    runAfter(delayMs, callback) {
      if (delayMs === 0) return callback();
      const timer = setTimeout(() => {
        timers.delete(timer);
        callback();
      }, delayMs);
      timers.add(timer);
    },
    clearTimers: () => timers.forEach((timer) => clearTimeout(timer)),
  };
}
