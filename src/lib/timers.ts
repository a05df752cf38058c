/** React Native has this global, and its type definitions omit it. */
declare const performance: { now: () => number };

/** Unlike `Date.now`, is not affected by an adjustment of the phone's clock. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}

export interface Watchdog {
  /** Starts the timeout again from now. */
  restartTimer: () => void;
  stopTimer: () => void;
}

/** Returns a stopped timer that calls `onTimeout` `timeoutMs` after its last restart. */
export function createWatchdog(timeoutMs: number, onTimeout: () => void): Watchdog {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(onTimeout, timeoutMs);
    },
    stopTimer() {
      clearTimeout(timer);
    },
  };
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted || durationMs <= 0) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, durationMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}
