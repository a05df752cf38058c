import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRobotConnector, DEFAULT_ROBOT_PORTS } from '@/lib/robot/connectRobot';
import type { AppServices, Reporter } from '@/lib/services';

import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { getLanguageCodes } from './languageCodes';
import { createNetworkStatus } from './networkStatus';
import { createTiltSensor } from './tiltSensor';

/** `reporter` is a parameter because Crashlytics replaces the global error handler. */
export function createDeviceServices(reporter: Reporter): AppServices {
  return {
    connectRobot: createRobotConnector(DEFAULT_ROBOT_PORTS),
    tiltSensor: createTiltSensor(),
    networkStatus: createNetworkStatus(),
    storage: AsyncStorage,
    reporter,
    haptics,
    fileTransfer,
    getLanguageCodes,
  };
}
