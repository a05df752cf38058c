import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_ROBOT_PORTS, type RobotPorts } from '@/lib/robot/connectRobot';
import type { AppServices, Reporter } from '@/lib/services';

import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { getLanguageCodes } from './languageCodes';
import { createNetworkStatus } from './networkStatus';
import { createDeviceRobotConnector } from './robotConnector';
import { secureStorage } from './secureStorage';
import { createTiltSensor } from './tiltSensor';

/** `reporter` is a parameter because Crashlytics replaces the global error handler. */
export function createDeviceServices(
  reporter: Reporter,
  ports: RobotPorts = DEFAULT_ROBOT_PORTS,
): AppServices {
  return {
    connectRobot: createDeviceRobotConnector(ports),
    tiltSensor: createTiltSensor(),
    networkStatus: createNetworkStatus(),
    storage: AsyncStorage,
    secureStorage,
    reporter,
    haptics,
    fileTransfer,
    getLanguageCodes,
  };
}
