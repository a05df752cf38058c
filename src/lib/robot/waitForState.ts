import type { RobotClient, RobotState } from './robotClient';

/**
 * Resolves with true when the robot reports a state that satisfies `predicate`, and with false
 * after `timeoutMs` or when `signal` aborts.
 */
export function waitForState(
  client: RobotClient,
  predicate: (state: RobotState) => boolean,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(false);
  return new Promise((resolve) => {
    const timer = setTimeout(cancelWaiting, timeoutMs);
    signal.addEventListener('abort', cancelWaiting);
    const unsubscribe = client.subscribeToState((state) => {
      if (predicate(state)) finishWaiting(true);
    });
    client.getState().catch(() => {
      // The heartbeat repeats this request and reports its failure.
    });

    function cancelWaiting(): void {
      finishWaiting(false);
    }

    function finishWaiting(isSatisfied: boolean): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', cancelWaiting);
      unsubscribe();
      resolve(isSatisfied);
    }
  });
}
