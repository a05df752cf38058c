import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';

import type { NetworkInfo, NetworkStatus } from '@/lib/services';

/** iOS reports this for an interface without an address. Android omits the field. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

/** Reads the Wi-Fi interface itself, which is not the default route on a router without internet. */
async function hasWifiAddress(): Promise<boolean> {
  const state = await NetInfo.fetch(NetInfoStateType.wifi);
  const ipAddress = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  return Boolean(ipAddress) && ipAddress !== UNSPECIFIED_ADDRESS;
}

async function getNetworkInfo(): Promise<NetworkInfo> {
  // fetch() returns a cached state, which misses a network change made in the background on iOS.
  const defaultRoute = await NetInfo.refresh();
  return {
    hasWifi: defaultRoute.type === NetInfoStateType.wifi || (await hasWifiAddress()),
    isCellularDefaultRoute: defaultRoute.type === NetInfoStateType.cellular,
  };
}

export function createNetworkStatus(): NetworkStatus {
  // By default netinfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    requiresLocalNetworkPermission: Platform.OS === 'ios',
    getNetworkInfo,
    openSystemSettings: () => Linking.openSettings(),
  };
}
