import type { Reporter } from '@/lib/services';

/** Sockets write on native threads, which need this time before the process ends. */
const STOP_FLUSH_DELAY_MS = 250;

/** Calls `stopRobot` before an uncaught error reaches the handler that ends the process. */
export function registerFatalErrorHandler(stopRobot: () => void, reporter: Reporter): void {
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (!isFatal) return handleUncaughtError(error, isFatal);
    try {
      stopRobot();
    } catch (stopError) {
      // If this handler throws, React Native reports `error` natively, with its message.
      reporter.reportError(stopError);
    }
    setTimeout(() => handleUncaughtError(error, isFatal), STOP_FLUSH_DELAY_MS);
  });
}
