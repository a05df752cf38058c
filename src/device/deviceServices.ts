import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import {
  createRobotConnector,
  DEFAULT_ROBOT_PORTS,
  type RobotPorts,
} from '@/lib/robot/connectRobot';
import type { AppServices, Reporter } from '@/lib/services';

import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { getLanguageCodes } from './languageCodes';
import { createNetworkStatus } from './networkStatus';
import { secureStorage } from './secureStorage';
import { createTiltSensor } from './tiltSensor';
import { connectTls } from './tlsSocket';
import { createWifiBinding } from './wifiBinding';
import { createWifiBoundConnector } from './wifiBoundConnector';

/** `reporter` is a parameter because Crashlytics replaces the global error handler. */
export function createDeviceServices(
  reporter: Reporter,
  ports: RobotPorts = DEFAULT_ROBOT_PORTS,
): AppServices {
  const connectRobot = createRobotConnector(ports, { connectTls, secureStorage, reporter });
  const wifiBinding = createWifiBinding(reporter);
  return {
    // iOS routes the Wi-Fi subnet over Wi-Fi whatever the default route is.
    connectRobot:
      Platform.OS === 'android'
        ? createWifiBoundConnector(connectRobot, wifiBinding)
        : connectRobot,
    tiltSensor: createTiltSensor(),
    networkStatus: createNetworkStatus(wifiBinding.hasBindingFailed),
    storage: AsyncStorage,
    secureStorage,
    reporter,
    haptics,
    fileTransfer,
    getLanguageCodes,
  };
}
