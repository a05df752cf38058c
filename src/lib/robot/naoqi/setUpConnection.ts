import { runOnAbort } from '@/lib/abortSignals';

import { RobotError } from '../robotError';
import type { NaoqiConnection } from './naoqiConnection';

/**
 * Runs the first calls on a new `connection`, and closes it if they fail or `signal` aborts
 * meanwhile. On resolution the connection is open.
 */
export async function setUpConnection<Result>(
  connection: NaoqiConnection,
  signal: AbortSignal,
  runCalls: () => Promise<Result>,
): Promise<Result> {
  const removeAbortListener = runOnAbort(signal, connection.closeConnection);
  try {
    const result = await runCalls();
    if (connection.isClosed()) throw new RobotError('disconnected', 'Connection closed in setup');
    return result;
  } catch (error) {
    connection.closeConnection();
    throw error;
  } finally {
    removeAbortListener();
  }
}
