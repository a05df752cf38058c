import { connectNaoqiRobot } from './naoqi/connectNaoqiRobot';
import { CONNECT_TIMEOUT_MS, type ConnectRobot, type RobotConnection } from './robotClient';
import { RobotError, type RobotErrorCode } from './robotError';
import { connectSocketIoRobot, SOCKET_IO_PORT } from './socketio/connectSocketIoRobot';

export interface RobotPorts {
  socketIoPort: number;
  gatewayPort: number;
}

export const DEFAULT_ROBOT_PORTS: RobotPorts = { socketIoPort: SOCKET_IO_PORT, gatewayPort: 80 };

/** A Pepper's firewall may drop the Socket.IO attempt instead of refusing it. */
const GATEWAY_START_DELAY_MS = 2000;

/** These tell the operator more than `unreachable` does. */
const SPECIFIC_ERROR_CODES: RobotErrorCode[] = [
  'unauthorized',
  'unsupportedRobot',
  'setupWizardUnfinished',
];

/**
 * The connector tries the Socket.IO protocol first, and a stock Pepper's gateway as well once that
 * has failed or stayed silent. It keeps the first connection that delivers a state.
 */
export function createRobotConnector(ports: RobotPorts): ConnectRobot {
  return (ip, signal) => raceProtocols(ip, ports, signal);
}

function createUnreachableError(reason: string): RobotError {
  return new RobotError('unreachable', `No protocol delivered a state, reason=${reason}`);
}

function raceProtocols(
  ip: string,
  ports: RobotPorts,
  signal: AbortSignal,
): Promise<RobotConnection> {
  if (signal.aborted) return Promise.reject(createUnreachableError('aborted'));

  return new Promise((resolve, reject) => {
    // Aborting closes the attempts in progress, and has no effect on one that has resolved.
    const raceController = new AbortController();
    const gatewayTimer = setTimeout(startGatewayAttempt, GATEWAY_START_DELAY_MS);
    const timeoutTimer = setTimeout(() => failRace('timeout'), CONNECT_TIMEOUT_MS);
    let hasGatewayStarted = false;
    let pendingAttemptCount = 0;
    let specificError: RobotError | undefined;

    function endRace(): void {
      clearTimeout(gatewayTimer);
      clearTimeout(timeoutTimer);
      signal.removeEventListener('abort', handleAbort);
      raceController.abort();
    }

    function failRace(reason: string): void {
      endRace();
      reject(specificError ?? createUnreachableError(reason));
    }

    function handleAbort(): void {
      failRace('aborted');
    }

    function handleConnection(connection: RobotConnection): void {
      if (raceController.signal.aborted) return connection.client.closeConnection();
      endRace();
      resolve(connection);
    }

    function handleFailure(error: unknown): void {
      if (raceController.signal.aborted) return;
      if (error instanceof RobotError && SPECIFIC_ERROR_CODES.includes(error.code)) {
        specificError = error;
      }
      pendingAttemptCount -= 1;
      startGatewayAttempt();
      if (pendingAttemptCount === 0) failRace('failed');
    }

    function trackAttempt(attempt: Promise<RobotConnection>): void {
      pendingAttemptCount += 1;
      attempt.then(handleConnection, handleFailure);
    }

    function startGatewayAttempt(): void {
      if (hasGatewayStarted) return;
      hasGatewayStarted = true;
      trackAttempt(connectNaoqiRobot(ip, ports.gatewayPort, raceController.signal));
    }

    signal.addEventListener('abort', handleAbort);
    trackAttempt(connectSocketIoRobot(ip, ports.socketIoPort, raceController.signal));
  });
}
