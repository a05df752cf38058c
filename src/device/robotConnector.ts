import { createRobotConnector, type RobotPorts } from '@/lib/robot/connectRobot';
import type { ConnectRobot } from '@/lib/robot/robotClient';

export function createDeviceRobotConnector(ports: RobotPorts): ConnectRobot {
  return createRobotConnector(ports);
}
