import { createRobotConnector } from '@/lib/robot/connectRobot';
import { writeCredential } from '@/lib/robot/naoqi/qi/credentialStorage';
import type { ConnectRobot } from '@/lib/robot/robotClient';
import type { SecureStorage } from '@/lib/services';

import { createMemorySecureStorage } from '../memorySecureStorage';
import { connectNodeTls } from './qi/nodeTlsSocket';
import type { Simulator } from './startSimulator';
import { LOOPBACK_HOST } from './tcpServer';

interface ConnectorOptions {
  /** A proxy in front of `simulator.port`. */
  port?: number;
  /** Defaults to that of a phone which has already logged in to the simulator. */
  secureStorage?: SecureStorage;
}

/** Returns the app's connector on Node, with the ports of `simulator`. */
export async function createSimulatorConnector(
  simulator: Simulator,
  { port = simulator.port, secureStorage }: ConnectorOptions = {},
): Promise<ConnectRobot> {
  return createRobotConnector(simulator.getRobotPorts(port), {
    connectTls: connectNodeTls,
    secureStorage: secureStorage ?? (await createLoggedInStorage(simulator)),
    reporter: { reportError: console.error },
  });
}

async function createLoggedInStorage({ credential }: Simulator): Promise<SecureStorage> {
  const secureStorage = createMemorySecureStorage();
  if (credential) await writeCredential(secureStorage, LOOPBACK_HOST, credential);
  return secureStorage;
}
