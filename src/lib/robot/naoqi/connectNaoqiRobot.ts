import type { RobotConnection } from '../robotClient';
import { verifyPepperBody } from './bodyType';
import { openGatewayConnection } from './gateway/gatewayConnection';
import { createNaoqiClient } from './naoqiClient';
import type { OpenNaoqiConnection } from './naoqiConnection';
import { lookUpServices } from './naoqiServices';
import { setUpConnection } from './setUpConnection';

/**
 * Connects to a stock Pepper and reads its first state. Rejects with a `RobotError` on failure or
 * when `signal` aborts, leaving no socket open.
 */
export async function connectNaoqiRobot(
  signal: AbortSignal,
  openControlConnection: OpenNaoqiConnection,
  openCameraConnection = openControlConnection,
): Promise<RobotConnection> {
  const connection = await openControlConnection(signal);
  return setUpConnection(connection, signal, async () => {
    const services = await lookUpServices(connection);
    const client = createNaoqiClient(connection, services, openCameraConnection);
    const [, initialState] = await Promise.all([
      verifyPepperBody(services.memory),
      client.getInitialState(),
    ]);
    return { client, initialState };
  });
}

/** `connectNaoqiRobot` through the JSON gateway. */
export function connectGatewayRobot(
  ip: string,
  port: number,
  signal: AbortSignal,
): Promise<RobotConnection> {
  return connectNaoqiRobot(
    signal,
    (controlSignal) => openGatewayConnection({ ip, port, endpoint: '2' }, controlSignal),
    // Endpoint `1.0` sends pixels as base64, and endpoint `2` as a far longer integer array.
    (cameraSignal) => openGatewayConnection({ ip, port, endpoint: '1.0' }, cameraSignal),
  );
}
