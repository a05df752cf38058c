/** `isCompleted` is false when the task was cancelled or replaced. */
export type EndListener = (isCompleted: boolean) => void;

export interface TimedTask {
  /** Ends the task now. Does nothing after the task has ended. */
  endTask: (isCompleted: boolean) => void;
}

/** Calls `onEnd` exactly once. A task whose `durationMs` is Infinity runs until `endTask`. */
export function startTimedTask(durationMs: number, onEnd: EndListener): TimedTask {
  let isRunning = true;
  const timer = Number.isFinite(durationMs)
    ? setTimeout(() => endTask(true), durationMs)
    : undefined;

  function endTask(isCompleted: boolean): void {
    if (!isRunning) return;
    isRunning = false;
    clearTimeout(timer);
    onEnd(isCompleted);
  }

  return { endTask };
}
