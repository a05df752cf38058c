import { createWatchdog } from '@/lib/timers';

import type { RobotClient } from './robotClient';
import { hasErrorCode } from './robotError';

const PING_INTERVAL_MS = 3000;
/** Two ping intervals, plus 500 ms for the second ping's reply, so one miss does not disconnect. */
const LINK_TIMEOUT_MS = 6500;

interface HeartbeatListeners {
  /** An unanswered ping reports the command timeout as its round trip. */
  onRoundTrip: (roundTripMs: number) => void;
  onLinkTimeout: () => void;
  /** The robot answered a state request, but not with a valid state. */
  onStateError: (error: unknown) => void;
}

/** Pings and refreshes the state now and every 3 s. Returns a function that stops the heartbeat. */
export function startHeartbeat(client: RobotClient, listeners: HeartbeatListeners): () => void {
  let isRunning = true;
  const watchdog = createWatchdog(LINK_TIMEOUT_MS, listeners.onLinkTimeout);
  const unsubscribe = client.subscribeToInboundMessages(watchdog.restartTimer);
  const interval = setInterval(sendHeartbeat, PING_INTERVAL_MS);
  watchdog.restartTimer();
  sendHeartbeat();

  function sendHeartbeat(): void {
    const startTimeMs = Date.now();
    const reportRoundTrip = (): void => {
      if (isRunning) listeners.onRoundTrip(Date.now() - startTimeMs);
    };
    client.sendPing().then(reportRoundTrip, reportRoundTrip);
    client.getState().catch((error: unknown) => {
      // Timeouts are left to the watchdog.
      if (isRunning && !hasErrorCode(error, 'timeout')) listeners.onStateError(error);
    });
  }

  return () => {
    isRunning = false;
    clearInterval(interval);
    watchdog.stopTimer();
    unsubscribe();
  };
}
