import NetInfo from '@react-native-community/netinfo';

/** The test file must mock netinfo. */
export function setNetworkState(defaultRouteType, wifiAddress) {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ type: defaultRouteType });
  jest
    .mocked(NetInfo.fetch)
    .mockResolvedValue({ type: 'wifi', details: { ipAddress: wifiAddress } });
}
