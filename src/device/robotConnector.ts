import { createRobotConnector, type RobotPorts } from '@/lib/robot/connectRobot';
import type { ConnectRobot } from '@/lib/robot/robotClient';
import type { Reporter } from '@/lib/services';

import { secureStorage } from './secureStorage';
import { connectTls } from './tlsSocket';

export function createDeviceRobotConnector(ports: RobotPorts, reporter: Reporter): ConnectRobot {
  return createRobotConnector(ports, { connectTls, secureStorage, reporter });
}
