import type { RobotLink } from '@/lib/robot/robotClient';
import { hasErrorCode } from '@/lib/robot/robotError';
import { createWatchdog, getMonotonicTimeMs } from '@/lib/timers';

const PING_INTERVAL_MS = 3000;
const MAX_MISSED_PING_COUNT = 2;
/** Two ping intervals, plus 500 ms for the second ping's reply, so one miss does not disconnect. */
const SILENCE_TIMEOUT_MS = 6500;

interface HeartbeatListeners {
  /** An unanswered ping reports the command timeout as its round trip. */
  onRoundTrip: (roundTripMs: number) => void;
  onLinkTimeout: () => void;
  /** The robot answered a state request, but not with a valid state. */
  onStateError: (error: unknown) => void;
}

/** Pings and refreshes the state now and every 3 s. Returns a function that stops the heartbeat. */
export function startHeartbeat(client: RobotLink, listeners: HeartbeatListeners): () => void {
  let isRunning = true;
  let missedPingCount = 0;
  const watchdog = createWatchdog(SILENCE_TIMEOUT_MS, listeners.onLinkTimeout);
  const unsubscribe = client.subscribeToInboundMessages(watchdog.restartTimer);
  const interval = setInterval(sendHeartbeat, PING_INTERVAL_MS);
  watchdog.restartTimer();
  sendHeartbeat();

  function sendHeartbeat(): void {
    void sendPing();
    client.getState().catch((error: unknown) => {
      // Timeouts are left to the ping.
      if (isRunning && !hasErrorCode(error, 'timeout')) listeners.onStateError(error);
    });
  }

  async function sendPing(): Promise<void> {
    const sentAtMs = getMonotonicTimeMs();
    const isMissed = await client.sendPing().then(
      () => false,
      (error: unknown) => hasErrorCode(error, 'timeout'),
    );
    if (!isRunning) return;
    missedPingCount = isMissed ? missedPingCount + 1 : 0;
    if (missedPingCount === MAX_MISSED_PING_COUNT) listeners.onLinkTimeout();
    else listeners.onRoundTrip(getMonotonicTimeMs() - sentAtMs);
  }

  return () => {
    isRunning = false;
    clearInterval(interval);
    watchdog.stopTimer();
    unsubscribe();
  };
}
