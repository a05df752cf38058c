import AsyncStorage from '@react-native-async-storage/async-storage';

import { getLanguageCodes } from '@/device/languageCodes';
import { createRobotConnector, type RobotPorts } from '@/lib/robot/connectRobot';
import type { AppServices, Reporter } from '@/lib/services';

import { connectBridgedTls } from './bridgedTlsSocket';
import { browserFileTransfer } from './browserFileTransfer';
import { createKeyboardTiltSensor } from './keyboardTiltSensor';
import { createMemorySecureStorage } from '../memorySecureStorage';

/** Returns stand-ins for the device features that a desktop browser lacks. */
export function createBrowserServices(reporter: Reporter, ports: RobotPorts): AppServices {
  const secureStorage = createMemorySecureStorage();
  return {
    connectRobot: createRobotConnector(ports, {
      connectTls: connectBridgedTls,
      secureStorage,
      reporter,
    }),
    tiltSensor: createKeyboardTiltSensor(),
    networkStatus: {
      requiresLocalNetworkPermission: false,
      getNetworkInfo: async () => ({ hasWifi: true, hasWifiBindingFailed: false }),
      openSystemSettings: async () => console.info('openSystemSettings'),
    },
    storage: AsyncStorage,
    secureStorage,
    reporter,
    haptics: { playFeedback: async (event) => console.info(`playFeedback event=${event}`) },
    fileTransfer: browserFileTransfer,
    getLanguageCodes,
  };
}
