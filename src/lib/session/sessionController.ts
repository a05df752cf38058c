import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { getLinkQuality, type LinkQuality } from '@/lib/robot/health';
import type { RobotActivity, RobotConnection, RobotState } from '@/lib/robot/robotClient';
import { RobotError } from '@/lib/robot/robotError';
import type { AppServices } from '@/lib/services';
import { getMonotonicTimeMs } from '@/lib/timers';

import { startHeartbeat } from './heartbeat';
import { canRetryAfter, PERMISSION_PROMPT_TIMEOUT_MS, RETRY_DELAYS_MS } from './retryPolicy';
import {
  getSessionError,
  IDLE_SESSION,
  reduceSession,
  type Session,
  type SessionEvent,
} from './session';

export interface SessionListeners {
  onConnectionOpen: (ip: string, connection: RobotConnection) => void;
  /** Called while the connection can still carry a stop. */
  onConnectionEnd: () => void;
  onRobotState: (robotState: RobotState) => void;
  /** A command failed after acceptance or, without `activity`, the state was unreadable. */
  onRobotError: (error: unknown, activity?: RobotActivity) => void;
  onLinkQuality: (linkQuality: LinkQuality) => void;
}

export interface SessionController {
  subscribeToSession: (listener: (session: Session) => void) => Unsubscribe;
  /** Supersedes any other attempt or connection. Resolves with true on success. */
  connect: (ip: string, password?: string) => Promise<boolean>;
  disconnect: () => void;
  /** The operator no longer means the address of the last attempt. */
  handleAddressEdit: () => void;
  handleAppActive: () => void;
  handleAppInactive: () => void;
}

/** Owns the connection to the robot: every attempt, the heartbeat and every retry. */
export function createSessionController(
  services: Pick<AppServices, 'connectRobot' | 'haptics' | 'networkStatus' | 'reporter'>,
  listeners: SessionListeners,
): SessionController {
  const sessionEmitter = createEmitter<Session>();
  let session = IDLE_SESSION;
  let isAppActive = true;
  let attemptController: AbortController | undefined;
  let subscriptions: Unsubscribe[] = [];
  let stopHeartbeat: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  /** In wall-clock time, because the monotonic clock stops while the phone sleeps. */
  let permissionRetryDeadlineMs = 0;

  function dispatchEvent(event: SessionEvent): void {
    session = reduceSession(session, event);
    sessionEmitter.emit(session);
  }

  async function runAttempt(ip: string, password?: string): Promise<boolean> {
    endConnection();
    attemptController = new AbortController();
    const { signal } = attemptController;
    const startedAtMs = getMonotonicTimeMs();
    dispatchEvent({ type: 'attemptStarted', ip });

    let connection: RobotConnection;
    try {
      connection = await services.connectRobot(ip, signal, password);
    } catch (error) {
      if (!(error instanceof RobotError)) services.reporter.reportError(error);
      if (signal.aborted) return false;
      dispatchEvent({ type: 'attemptFailed', ip, error });
      scheduleRetry(getMonotonicTimeMs() - startedAtMs);
      return false;
    }
    if (signal.aborted) connection.client.closeConnection();
    else openConnection(ip, connection);
    return !signal.aborted;
  }

  function openConnection(ip: string, connection: RobotConnection): void {
    attemptController = undefined;
    permissionRetryDeadlineMs = 0;
    subscriptions = [
      connection.client.subscribeToState((robotState) => {
        dispatchEvent({ type: 'stateReported', robotState });
        listeners.onRobotState(robotState);
      }),
      connection.client.subscribeToErrors(listeners.onRobotError),
      connection.client.subscribeToClose(handleLinkLoss),
    ];
    dispatchEvent({ type: 'attemptSucceeded', ip, connection });
    listeners.onConnectionOpen(ip, connection);
    restartHeartbeat();
  }

  /** Ends the connection, the attempt or the wait for a retry, whichever there is. */
  function endConnection(): void {
    attemptController?.abort();
    clearTimeout(retryTimer);
    if (session.status !== 'connected') return;
    endHeartbeat();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    listeners.onConnectionEnd();
    session.client.closeConnection();
  }

  function handleLinkLoss(): void {
    endConnection();
    dispatchEvent({ type: 'linkLost' });
    services.haptics.playFeedback('linkLost').catch(services.reporter.reportError);
    retryCount = 0;
    scheduleRetry(0);
  }

  function scheduleRetry(elapsedMs: number): void {
    const delayMs = RETRY_DELAYS_MS[retryCount];
    if (session.status !== 'lost' || !canRetryAfter(session.error)) return;
    if (!isAppActive || delayMs === undefined) return;
    const { ip } = session;
    retryTimer = setTimeout(
      () => {
        retryCount += 1;
        void runAttempt(ip);
      },
      Math.max(delayMs - elapsedMs, 0),
    );
  }

  function endHeartbeat(): void {
    stopHeartbeat?.();
    stopHeartbeat = undefined;
  }

  /** Timers do not run in the background, so the heartbeat runs only in the foreground. */
  function restartHeartbeat(): void {
    endHeartbeat();
    if (session.status !== 'connected' || !isAppActive) return;
    stopHeartbeat = startHeartbeat(session.client, {
      onRoundTrip(roundTripMs) {
        const linkQuality = getLinkQuality(roundTripMs);
        dispatchEvent({ type: 'linkMeasured', linkQuality });
        listeners.onLinkQuality(linkQuality);
      },
      onLinkTimeout: handleLinkLoss,
      onStateError: listeners.onRobotError,
    });
  }

  return {
    subscribeToSession: sessionEmitter.subscribe,
    connect(ip, password) {
      // The first attempt on iOS fails behind the local network prompt.
      const mayPrompt = services.networkStatus.requiresLocalNetworkPermission && !password;
      permissionRetryDeadlineMs = mayPrompt ? Date.now() + PERMISSION_PROMPT_TIMEOUT_MS : 0;
      return runAttempt(ip, password);
    },
    disconnect() {
      endConnection();
      dispatchEvent({ type: 'disconnected' });
    },
    handleAddressEdit() {
      permissionRetryDeadlineMs = 0;
    },
    handleAppActive() {
      isAppActive = true;
      restartHeartbeat();
      const isRetryDue = session.status === 'lost' || Date.now() < permissionRetryDeadlineMs;
      permissionRetryDeadlineMs = 0;
      if (isRetryDue && session.status !== 'idle' && canRetryAfter(getSessionError(session))) {
        void runAttempt(session.ip);
      }
    },
    handleAppInactive() {
      isAppActive = false;
      endHeartbeat();
      clearTimeout(retryTimer);
    },
  };
}
