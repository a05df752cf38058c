import { io, type Socket } from 'socket.io-client';

import type { RobotConnection } from '../robotClient';
import { RobotError } from '../robotError';
import { createSocketIoClient } from './socketIoClient';

export const SOCKET_IO_PORT = 8765;

function createUnreachableError(reason: string): RobotError {
  return new RobotError('unreachable', `Socket.IO connection failed with reason=${reason}`);
}

function createUnsupportedProtocolError(reason: string): RobotError {
  return new RobotError('unsupportedProtocol', `Not a Socket.IO 4 robot, reason=${reason}`);
}

/** The library's message is left out of the result's because it can contain the robot's text. */
function convertConnectError(error: Error, socket: Socket): RobotError {
  // Only a refusal by the server's middleware deactivates the socket.
  if (!socket.active) {
    const details = { refusalText: error.message };
    return new RobotError('refused', 'Robot refused the Socket.IO connection', details);
  }
  if (!('description' in error)) return createUnsupportedProtocolError('invalid handshake');
  // React Native's WebSocket reports every failure alike. This error is from the polling request
  // that follows it, and `description` is its HTTP status, or 0 without a response.
  const httpStatus = Number(error.description);
  return httpStatus > 0
    ? createUnsupportedProtocolError(`HTTP ${httpStatus}`)
    : createUnreachableError('no response');
}

/**
 * Resolves on the robot's first valid state. Has no timeout: the caller aborts `signal`, which has
 * no effect after resolution. `onHandshake` reports that a Socket.IO server has answered.
 */
export function connectSocketIoRobot(
  ip: string,
  port: number,
  signal: AbortSignal,
  onHandshake?: () => void,
): Promise<RobotConnection> {
  if (signal.aborted) return Promise.reject(createUnreachableError('aborted'));

  const socket = io(`http://${ip}:${port}`, {
    // The default starts with HTTP long-polling, which doubles the round trips to the first state.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    // Reconnection would replay the commands emitted while offline.
    reconnection: false,
    forceNew: true,
  });
  const client = createSocketIoClient(socket);

  return new Promise((resolve, reject) => {
    let isSettled = false;
    let hasStateRequestTimedOut = false;
    const subscriptions = [
      client.subscribeToState((initialState) => {
        endAttempt();
        resolve({ client, initialState });
      }),
      client.subscribeToErrors(failAttempt),
      client.subscribeToClose(handleClose),
    ];

    function endAttempt(): void {
      isSettled = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      signal.removeEventListener('abort', handleAbort);
    }

    function failAttempt(error: RobotError): void {
      if (isSettled) return;
      endAttempt();
      client.closeConnection();
      reject(error);
    }

    function handleClose(): void {
      failAttempt(createUnsupportedProtocolError('closed'));
    }

    function handleAbort(): void {
      if (hasStateRequestTimedOut) failAttempt(createUnsupportedProtocolError('no state'));
      else failAttempt(createUnreachableError('aborted'));
    }

    signal.addEventListener('abort', handleAbort);
    socket.once('connect_error', (error) => failAttempt(convertConnectError(error, socket)));
    // A transport that closes before the Engine.IO handshake causes no `connect_error`.
    socket.io.engine.once('close', handleClose);
    socket.io.once('open', () => {
      socket.io.engine.off('close', handleClose);
      onHandshake?.();
    });
    socket.once('connect', () => {
      client.getState().catch((error: RobotError) => {
        // A slow robot can still deliver its state until `signal` aborts.
        if (error.code === 'timeout') hasStateRequestTimedOut = true;
        else failAttempt(error);
      });
    });
  });
}
