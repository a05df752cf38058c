import type { Command, WireConnection } from '../../inMemory/wire';
import { type ModelContext, getAgeMs, REPLY_TIMEOUT_MS } from '../context';
import type { Rules } from '../events';

const SILENCE_TIMEOUT_MS = 6500;
const PING_INTERVAL_MS = 3000;
const RETRY_DELAYS_MS = [1000, 2000, 4000];
const MAX_RETRY_DELAY_MS = 8000;
const CONNECT_TIMEOUT_MS = 5000;

function getRoundTripMs({ sentAtMs, repliedAtMs = Date.now() }: Command) {
  return repliedAtMs - sentAtMs;
}

/** A dead link is noticed and retried. Only the operator ends a good one, and that is final. */
export function createSessionRules(context: ModelContext): Rules {
  /** `open` lasts from a successful connection until the operator disconnects. */
  let status: 'idle' | 'requested' | 'connecting' | 'open' = 'idle';
  /** The last connection, loss, attempt, foregrounding or thread block. */
  let restartedAtMs = -Infinity;
  let attemptCount = 0;
  let pings: Command[] = [];

  function restartTimeouts() {
    restartedAtMs = Date.now();
  }

  function checkHeartbeat() {
    const silenceMs = getAgeMs(Math.max(context.connection.receivedAtMs, restartedAtMs));
    context.checkRule(silenceMs <= SILENCE_TIMEOUT_MS, 'A silent robot is still connected');
    const answeredPing = pings.findLast(
      (ping) => ping.repliedAtMs && getRoundTripMs(ping) <= REPLY_TIMEOUT_MS,
    );
    const unansweredMs = getAgeMs(Math.max(answeredPing?.sentAtMs ?? 0, restartedAtMs));
    context.checkRule(
      unansweredMs <= 2 * PING_INTERVAL_MS + REPLY_TIMEOUT_MS,
      'A robot that missed two pings is still connected',
    );
  }

  function checkRetry() {
    const delayMs = RETRY_DELAYS_MS[attemptCount] ?? MAX_RETRY_DELAY_MS;
    const attemptMs = attemptCount > 0 ? CONNECT_TIMEOUT_MS + 1 : 0;
    const isOverdue = getAgeMs(restartedAtMs) > Math.max(delayMs, attemptMs);
    context.checkRule(!isOverdue, 'A lost link is not retried');
  }

  function isLinkDead({ status: linkStatus, receivedAtMs }: WireConnection) {
    return (
      linkStatus === 'reset' ||
      getAgeMs(receivedAtMs) >= SILENCE_TIMEOUT_MS ||
      pings.filter((ping) => getRoundTripMs(ping) >= REPLY_TIMEOUT_MS).length >= 2
    );
  }

  return {
    onConnectPress() {
      if (status !== 'open') status = 'requested';
    },
    onDisconnectPress() {
      status = 'idle';
    },
    onAppActiveChange: restartTimeouts,
    onThreadBlock: restartTimeouts,
    onConnectAttempt() {
      const isRetry = status === 'open' && context.isAppActive && !context.connection;
      context.checkRule(status === 'requested' || isRetry, 'The phone connects unasked');
      if (status === 'requested') status = 'connecting';
      attemptCount += 1;
      restartTimeouts();
    },
    onConnect() {
      context.checkRule(status !== 'idle', 'An attempt outlasted Disconnect');
      status = 'open';
      attemptCount = 0;
      pings = [];
      restartTimeouts();
    },
    onCommand(command, connection) {
      if (command.type === 'ping') pings.push(command);
      else
        context.checkRule(
          connection === context.connection,
          'A command used an earlier connection',
        );
    },
    onDisconnect(connection) {
      context.checkRule(status !== 'open' || isLinkDead(connection), 'A working link was closed');
      restartTimeouts();
    },
    onCheck() {
      if (status === 'idle')
        context.checkRule(!context.connection, 'Disconnect left the link open');
      if (status !== 'open' || !context.isAppActive) return;
      if (context.connection) checkHeartbeat();
      else checkRetry();
    },
  };
}
