import { Platform } from 'react-native';

import { createDeviceServices } from '@/device/deviceServices';
import { createRobotConnector, DEFAULT_ROBOT_PORTS } from '@/lib/robot/connectRobot';
import type { Reporter } from '@/lib/services';
import { registerApp } from '@/registerApp';

import { createBrowserServices } from './browser/browserServices';

/** The simulator cannot listen on a Pepper's port 80 without root. */
const SIMULATOR_GATEWAY_PORT = 8002;

const gatewayPort = Number(process.env.EXPO_PUBLIC_GATEWAY_PORT ?? SIMULATOR_GATEWAY_PORT);
const consoleReporter: Reporter = { reportError: (error) => console.error(error) };
const createServices = Platform.OS === 'web' ? createBrowserServices : createDeviceServices;

registerApp({
  ...createServices(consoleReporter),
  connectRobot: createRobotConnector({ ...DEFAULT_ROBOT_PORTS, gatewayPort }),
});
