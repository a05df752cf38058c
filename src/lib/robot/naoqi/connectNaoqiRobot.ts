import type { RobotConnection } from '../robotClient';
import { RobotError } from '../robotError';
import { verifyPepperBody } from './bodyType';
import { openGatewayConnection } from './gateway/gatewayConnection';
import type { GatewayAddress } from './gateway/gatewaySocket';
import { createNaoqiClient } from './naoqiClient';
import { lookUpServices } from './naoqiServices';

/**
 * Connects to the JSON gateway of a stock Pepper and reads its first state. Rejects with a
 * `RobotError` on failure or when `signal` aborts, leaving no socket open.
 */
export async function connectNaoqiRobot(
  ip: string,
  port: number,
  signal: AbortSignal,
): Promise<RobotConnection> {
  const address: GatewayAddress = { ip, port, endpoint: '2' };
  const connection = await openGatewayConnection(address, signal);
  signal.addEventListener('abort', connection.closeConnection);
  if (signal.aborted) connection.closeConnection();
  try {
    const services = await lookUpServices(connection);
    // Endpoint `1.0` sends pixels as base64, and endpoint `2` as a far longer integer array.
    const client = createNaoqiClient(connection, services, (cameraSignal) =>
      openGatewayConnection({ ...address, endpoint: '1.0' }, cameraSignal),
    );
    const [, initialState] = await Promise.all([
      verifyPepperBody(services.memory),
      client.getState(),
    ]);
    if (connection.isClosed()) {
      throw new RobotError('disconnected', 'Connection closed during the first state reading');
    }
    return { client, initialState };
  } catch (error) {
    connection.closeConnection();
    throw error;
  } finally {
    signal.removeEventListener('abort', connection.closeConnection);
  }
}
