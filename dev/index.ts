import { Platform } from 'react-native';

import { createDeviceServices } from '@/device/deviceServices';
import { DEFAULT_ROBOT_PORTS, type RobotPorts } from '@/lib/robot/connectRobot';
import type { AppServices, Reporter } from '@/lib/services';
import { registerApp } from '@/registerApp';

import { createBrowserServices } from './browser/browserServices';
import { enableKeyboardPads } from './browser/keyboardPads';
import { SIMULATOR_GATEWAY_PORT, TLS_BRIDGE_PORT } from './simulator/ports';

declare global {
  /** A browser test sets this before the bundle loads. */
  var devOverrides: { ports?: RobotPorts; services?: Partial<AppServices> } | undefined;
}

const isBrowser = Platform.OS === 'web';
const qiPort = isBrowser ? TLS_BRIDGE_PORT : DEFAULT_ROBOT_PORTS.qiPort;
const gatewayPort = Number(process.env.EXPO_PUBLIC_GATEWAY_PORT ?? SIMULATOR_GATEWAY_PORT);
const ports = globalThis.devOverrides?.ports ?? { ...DEFAULT_ROBOT_PORTS, gatewayPort, qiPort };
const consoleReporter: Reporter = { reportError: (error) => console.error(error) };

if (isBrowser) {
  enableKeyboardPads();
}

const createServices = isBrowser ? createBrowserServices : createDeviceServices;

registerApp({
  ...createServices(consoleReporter, ports),
  ...globalThis.devOverrides?.services,
});
