import { CONNECT_TIMEOUT_MS } from '@/lib/robot/robotClient';

import { createLink } from './link';
import { createPepperConnector } from './pepperConnector';
import { createSocketIoConnector } from './socketIoConnector';
import type { WireObserver } from './wire';
import { createCommandFaults } from '../../dev/simulator/commandFaults';
import { createSimulatedRobot, type RobotOptions } from '../../dev/simulator/robot/simulatedRobot';

/** A minimal robot reports its state only on request, and without `speaking`. */
export type RobotType = 'socketIo' | 'minimalSocketIo' | 'pepper';

/** Creates a simulated robot that the app's real client reaches over a link on fake timers. */
export function createTestbed(robotType: RobotType, roundTripMs: number, options: RobotOptions) {
  const testbed = {
    robot: createSimulatedRobot(options),
    faults: createCommandFaults(),
    link: createLink(roundTripMs / 2),
  };
  const connectClient =
    robotType === 'pepper'
      ? createPepperConnector(testbed)
      : createSocketIoConnector(testbed, robotType === 'minimalSocketIo');

  function connectRobot(observer: WireObserver, signal: AbortSignal) {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), CONNECT_TIMEOUT_MS);
    signal.addEventListener('abort', () => controller.abort());
    return connectClient(observer, controller.signal);
  }

  return { ...testbed, connectRobot };
}
