import type { Unsubscribe } from './emitter';

/** Calls `listener` when `signal` aborts, or at once if it has. */
export function runOnAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  // A signal from `AbortSignal.any` is not garbage-collected while it has a listener.
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener, { once: true });
  return () => signal.removeEventListener('abort', listener);
}

/** Settles like `promise`, or rejects with `createError()` if `signal` aborts first. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const removeAbortListener = runOnAbort(signal, () => reject(createError()));
    void promise.then(resolve, reject).then(removeAbortListener);
  });
}
