import { isPasswordErrorCode } from './connectionErrorCodes';
import { connectGatewayRobot, connectNaoqiRobot } from './naoqi/connectNaoqiRobot';
import { GATEWAY_PORT } from './naoqi/gateway/gatewaySocket';
import { createQiLogin, type QiServices } from './naoqi/qi/qiLogin';
import { QI_PORT } from './naoqi/qi/qiSocket';
import { raceAttempts } from './raceAttempts';
import { CONNECT_TIMEOUT_MS, type ConnectRobot, type RobotConnection } from './robotClient';
import { hasErrorCode, RobotError } from './robotError';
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

    async function connectPepper(): Promise<RobotConnection> {
      const connection = await raceAttempts([
        connectGatewayRobot(ip, ports.gatewayPort, signal),
        connectNaoqiRobot(signal, createQiOpener(ip)),
      ]).catch((error: RobotError) => {
        // The password prompt does not wait for a silent Socket.IO port.
        if (isPasswordErrorCode(error.code) && !hasSocketIoServer) controller.abort();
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
  const abortAttempts = (): void => controller.abort();
  const timer = setTimeout(abortAttempts, CONNECT_TIMEOUT_MS);
  signal.addEventListener('abort', abortAttempts);
  if (signal.aborted) abortAttempts();
  try {
    const connection = await startAttempts(controller);
    if (!signal.aborted) return connection;
    connection.client.closeConnection();
  } catch (error) {
    if (!hasErrorCode(error, 'timeout') && !hasErrorCode(error, 'disconnected')) throw error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortAttempts);
    abortAttempts();
  }
  throw new RobotError('unreachable', `No protocol delivered a state, aborted=${signal.aborted}`);
}
