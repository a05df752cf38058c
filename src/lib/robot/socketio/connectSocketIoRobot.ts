import { io } from 'socket.io-client';

import type { RobotConnection } from '../robotClient';
import { RobotError } from '../robotError';
import { createSocketIoClient } from './socketIoClient';

export const SOCKET_IO_PORT = 8765;

function createUnreachableError(reason: string): RobotError {
  return new RobotError('unreachable', `Socket.IO connection failed with reason=${reason}`);
}

/**
 * Resolves on the robot's first valid state. Has no timeout: the caller aborts `signal`, which has
 * no effect after resolution.
 */
export function connectSocketIoRobot(
  ip: string,
  port: number,
  signal: AbortSignal,
): Promise<RobotConnection> {
  if (signal.aborted) return Promise.reject(createUnreachableError('aborted'));

  const socket = io(`http://${ip}:${port}`, {
    // The default starts with HTTP long-polling, which doubles the round trips to the first state.
    transports: ['websocket'],
    // Reconnection would replay the commands emitted while offline.
    reconnection: false,
    forceNew: true,
  });
  const client = createSocketIoClient(socket);

  return new Promise((resolve, reject) => {
    let isSettled = false;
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
      failAttempt(createUnreachableError('closed'));
    }

    function handleAbort(): void {
      failAttempt(createUnreachableError('aborted'));
    }

    signal.addEventListener('abort', handleAbort);
    // The library's error is left out because it can contain the address or the robot's text.
    socket.once('connect_error', () => failAttempt(createUnreachableError('connect_error')));
    // A WebSocket that closes before the Engine.IO handshake causes no `connect_error`.
    socket.io.engine.once('close', handleClose);
    socket.once('connect', () => {
      client.getState().catch((error: RobotError) => {
        // A slow robot can still deliver its state until `signal` aborts.
        if (error.code !== 'timeout') failAttempt(error);
      });
    });
  });
}
