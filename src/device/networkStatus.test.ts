import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function setNetworkState(defaultRouteType, wifiAddress) {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ type: defaultRouteType });
  jest
    .mocked(NetInfo.fetch)
    .mockResolvedValue({ type: 'wifi', details: { ipAddress: wifiAddress } });
}

test.each([
  ['Wi-Fi', 'wifi', '192.168.1.7', true, false],
  ['Wi-Fi whose address Android cannot read', 'wifi', undefined, true, false],
  ['a router without internet', 'cellular', '192.168.1.7', true, true],
  ['mobile data only on iOS', 'cellular', '0.0.0.0', false, true],
  ['mobile data only on Android', 'cellular', undefined, false, true],
  ['airplane mode', 'none', undefined, false, false],
])('recognizes %s', async (_title, routeType, wifiAddress, hasWifi, isCellularDefaultRoute) => {
  setNetworkState(routeType, wifiAddress);

  expect(await createNetworkStatus().getNetworkInfo()).toEqual({ hasWifi, isCellularDefaultRoute });
});

test('disables the internet reachability probe', () => {
  createNetworkStatus();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
