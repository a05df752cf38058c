import { runOnAbort } from '@/lib/abortSignals';
import { waitForDuration } from '@/lib/timers';

import { isPasswordErrorCode } from './connectionErrorCodes';
import { connectGatewayRobot, connectNaoqiRobot } from './naoqi/connectNaoqiRobot';
import { GATEWAY_PORT } from './naoqi/gateway/gatewaySocket';
import { createQiLogin, type QiServices } from './naoqi/qi/qiLogin';
import { QI_PORT } from './naoqi/qi/qiSocket';
import { raceAttempts } from './raceAttempts';
import { CONNECT_TIMEOUT_MS, type ConnectRobot, type RobotConnection } from './robotClient';
import { isLinkFailure, RobotError } from './robotError';
import { connectSocketIoRobot, SOCKET_IO_PORT } from './socketio/connectSocketIoRobot';

export interface RobotPorts {
  socketIoPort: number;
  gatewayPort: number;
  qiPort: number;
}

export const DEFAULT_ROBOT_PORTS: RobotPorts = {
  socketIoPort: SOCKET_IO_PORT,
  gatewayPort: GATEWAY_PORT,
  qiPort: QI_PORT,
};

/** How long the password prompt waits for a handshake on a silent Socket.IO port. */
const HANDSHAKE_GRACE_PERIOD_MS = 2000;

/**
 * The connector tries all protocols at once, because a robot's firewall may drop the attempts on
 * its unused ports. A password answers a request from the qi port, so it is tried there alone.
 */
export function createRobotConnector(ports: RobotPorts, services: QiServices): ConnectRobot {
  const createQiOpener = createQiLogin(ports.qiPort, services);

  function raceProtocols(ip: string, controller: AbortController): Promise<RobotConnection> {
    const { signal } = controller;
    let hasSocketIoServer = false;
    const socketIoAttempt = connectSocketIoRobot(ip, ports.socketIoPort, signal, () => {
      hasSocketIoServer = true;
    });

    async function abortSilentAttempt(): Promise<void> {
      await waitForDuration(HANDSHAKE_GRACE_PERIOD_MS, signal);
      if (!hasSocketIoServer) controller.abort();
    }

    async function connectPepper(): Promise<RobotConnection> {
      const connection = await raceAttempts([
        connectGatewayRobot(ip, ports.gatewayPort, signal),
        connectNaoqiRobot(signal, createQiOpener(ip)),
      ]).catch((error: RobotError) => {
        if (isPasswordErrorCode(error.code)) void abortSilentAttempt();
        throw error;
      });
      // A Socket.IO server that the owner has installed on a Pepper takes precedence.
      if (hasSocketIoServer) await Promise.allSettled([socketIoAttempt]);
      return connection;
    }

    return raceAttempts([socketIoAttempt, connectPepper()]);
  }

  return (ip, signal, password) =>
    runWithTimeout(signal, (controller) =>
      password === undefined
        ? raceProtocols(ip, controller)
        : connectNaoqiRobot(controller.signal, createQiOpener(ip, password)),
    );
}

/** Aborting `controller` fails the attempts in progress, and has no effect on a connection. */
async function runWithTimeout(
  signal: AbortSignal,
  startAttempts: (controller: AbortController) => Promise<RobotConnection>,
): Promise<RobotConnection> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), CONNECT_TIMEOUT_MS);
  const removeAbortListener = runOnAbort(signal, () => controller.abort());
  try {
    const connection = await startAttempts(controller);
    if (!signal.aborted) return connection;
    connection.client.closeConnection();
    throw createUnreachableError('aborted');
  } catch (error) {
    throw isLinkFailure(error) ? createUnreachableError('link failure') : error;
  } finally {
    clearTimeout(timer);
    removeAbortListener();
    controller.abort();
  }
}

function createUnreachableError(reason: string): RobotError {
  return new RobotError('unreachable', `No protocol delivered a state, reason=${reason}`);
}
