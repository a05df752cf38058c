import type { Unsubscribe } from './emitter';

/** Calls `listener` when `signal` aborts, or at once if it has. */
export function runOnAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}
