import type { ConnectRobot } from '@/lib/robot/robotClient';
import { RobotError } from '@/lib/robot/robotError';
import type { AppServices, HapticEvent, Haptics } from '@/lib/services';

import { createFakeFileTransfer, type FakeFileTransfer } from './fakeFileTransfer';
import { createFakeReporter, type FakeReporter } from './fakeReporter';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeTiltSensor, type FakeTiltSensor } from './fakeTiltSensor';
import { createMemorySecureStorage } from '../../dev/memorySecureStorage';

export interface FakeServices extends AppServices {
  tiltSensor: FakeTiltSensor;
  storage: FakeStorage;
  reporter: FakeReporter;
  haptics: Haptics & { events: HapticEvent[] };
  fileTransfer: FakeFileTransfer;
}

function rejectConnection(): Promise<never> {
  return Promise.reject(new RobotError('unreachable', 'The fake services have no connectRobot'));
}

/** Returns the services of an English phone on Wi-Fi with empty storage. */
export function createFakeServices(connectRobot: ConnectRobot = rejectConnection): FakeServices {
  const hapticEvents: HapticEvent[] = [];
  return {
    connectRobot,
    tiltSensor: createFakeTiltSensor(),
    networkStatus: {
      requiresLocalNetworkPermission: false,
      getNetworkInfo: () => Promise.resolve({ hasWifi: true, hasWifiBindingFailed: false }),
      openSystemSettings: () => Promise.resolve(),
    },
    storage: createFakeStorage(),
    secureStorage: createMemorySecureStorage(),
    reporter: createFakeReporter(),
    haptics: {
      events: hapticEvents,
      playFeedback(event) {
        hapticEvents.push(event);
        return Promise.resolve();
      },
    },
    fileTransfer: createFakeFileTransfer(),
    getLanguageCodes: () => ['en'],
  };
}
