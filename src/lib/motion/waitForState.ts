import type { RobotClient, RobotState } from '@/lib/robot/robotClient';

/**
 * Resolves with the next reported state that satisfies `predicate`, or with undefined after
 * `timeoutMs` or when `signal` aborts.
 */
export function waitForState(
  client: RobotClient,
  predicate: (state: RobotState) => boolean,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<RobotState | undefined> {
  if (signal.aborted) return Promise.resolve(undefined);

  return new Promise((resolve) => {
    const timer = setTimeout(cancelWaiting, timeoutMs);
    signal.addEventListener('abort', cancelWaiting);
    const unsubscribe = client.subscribeToState((state) => {
      if (predicate(state)) finishWaiting(state);
    });
    client.getState().catch(() => {
      // The heartbeat repeats this request and reports its failure.
    });

    function cancelWaiting(): void {
      finishWaiting(undefined);
    }

    function finishWaiting(state: RobotState | undefined): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', cancelWaiting);
      unsubscribe();
      resolve(state);
    }
  });
}
