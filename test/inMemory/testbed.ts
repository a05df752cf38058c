import { CONNECT_TIMEOUT_MS } from '@/lib/robot/robotClient';

import { createGatewayConnector } from './gatewayConnector';
import { createLink } from './link';
import { createQiConnector } from './qiConnector';
import { createSocketIoConnector } from './socketIoConnector';
import type { WireObserver } from './wire';
import { createCommandFaults } from '../../dev/simulator/commandFaults';
import { createSimulatedRobot, type RobotOptions } from '../../dev/simulator/robot/simulatedRobot';

const CONNECTOR_FACTORIES = {
  socketIo: (testbed) => createSocketIoConnector(testbed, false),
  /** Reports its state only on request, and without `speaking`. */
  minimalSocketIo: (testbed) => createSocketIoConnector(testbed, true),
  gatewayPepper: createGatewayConnector,
  qiPepper: createQiConnector,
};

export type RobotType = keyof typeof CONNECTOR_FACTORIES;

/** Creates a simulated robot that the app's real client reaches over a link on fake timers. */
export function createTestbed(robotType: RobotType, roundTripMs: number, options: RobotOptions) {
  const testbed = {
    isPepper: robotType.endsWith('Pepper'),
    robot: createSimulatedRobot(options),
    faults: createCommandFaults(),
    link: createLink(roundTripMs / 2),
  };
  const connectClient = CONNECTOR_FACTORIES[robotType](testbed);

  function connectRobot(observer: WireObserver, signal: AbortSignal) {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), CONNECT_TIMEOUT_MS);
    signal.addEventListener('abort', () => controller.abort());
    return connectClient(observer, controller.signal);
  }

  return { ...testbed, connectRobot };
}
