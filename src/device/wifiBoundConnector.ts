import {
  COMMAND_TIMEOUT_MS,
  CONNECT_TIMEOUT_MS,
  type ConnectRobot,
  type RobotClient,
} from '@/lib/robot/robotClient';
import { waitForDuration } from '@/lib/timers';

import type { WifiBinding } from './wifiBinding';

/** Part of `CONNECT_TIMEOUT_MS`. After it, the attempt starts without the binding. */
const BIND_TIMEOUT_MS = 1000;

/** Returns a client that calls `listener` once, whichever side closes the connection. */
function observeClose(client: RobotClient, listener: () => void): RobotClient {
  let isClosed = false;

  function handleClose(): void {
    if (!isClosed) listener();
    isClosed = true;
  }

  client.subscribeToClose(handleClose);
  return {
    ...client,
    closeConnection() {
      client.closeConnection();
      handleClose();
    },
  };
}

/** Returns a connector that holds `binding` for each attempt and each open connection. */
export function createWifiBoundConnector(
  connectRobot: ConnectRobot,
  binding: WifiBinding,
): ConnectRobot {
  function scheduleRelease(): void {
    // With HTTP polling, the final stop can need a new socket after the close.
    setTimeout(binding.releaseBinding, COMMAND_TIMEOUT_MS);
  }

  return async (ip, signal, password) => {
    // The timeout of `connectRobot` starts only after the binding.
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), CONNECT_TIMEOUT_MS);
    const attemptSignal = AbortSignal.any([signal, timeoutController.signal]);

    await Promise.race([binding.acquireBinding(), waitForDuration(BIND_TIMEOUT_MS, signal)]);
    try {
      const connection = await connectRobot(ip, attemptSignal, password);
      return { ...connection, client: observeClose(connection.client, scheduleRelease) };
    } catch (error) {
      binding.releaseBinding();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}
