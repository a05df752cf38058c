import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus';
import { setNetworkState } from '../../test/device/fakeNetwork';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  ['Wi-Fi', 'wifi', '192.168.1.7', true],
  ['Wi-Fi whose address Android cannot read', 'wifi', undefined, true],
  ['a router without internet', 'cellular', '192.168.1.7', true],
  ['mobile data only on iOS', 'cellular', '0.0.0.0', false],
  ['mobile data only on Android', 'cellular', undefined, false],
  ['airplane mode', 'none', undefined, false],
])('recognizes %s', async (_title, routeType, wifiAddress, hasWifi) => {
  setNetworkState(routeType, wifiAddress);

  expect(await createNetworkStatus(() => false).getNetworkInfo()).toMatchObject({ hasWifi });
});

test('disables the internet reachability probe', () => {
  createNetworkStatus(() => false);

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
