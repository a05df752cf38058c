import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';

import type { NetworkStatus } from '@/lib/services';

/** iOS reports this for an interface without an address. Android omits the field. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

interface SystemNetworkState {
  hasWifi: boolean;
  defaultRouteType: NetInfoStateType;
}

/** Reads the Wi-Fi interface itself, which is not the default route on a router without internet. */
async function hasWifiAddress(): Promise<boolean> {
  const state = await NetInfo.fetch(NetInfoStateType.wifi);
  const ipAddress = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  return Boolean(ipAddress) && ipAddress !== UNSPECIFIED_ADDRESS;
}

export async function getSystemNetworkState(): Promise<SystemNetworkState> {
  // fetch() returns a cached state, which misses a network change made in the background on iOS.
  const { type } = await NetInfo.refresh();
  return {
    hasWifi: type === NetInfoStateType.wifi || (await hasWifiAddress()),
    defaultRouteType: type,
  };
}

export function createNetworkStatus(hasBindingFailed: () => boolean): NetworkStatus {
  // By default netinfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    requiresLocalNetworkPermission: Platform.OS === 'ios',
    async getNetworkInfo() {
      const { hasWifi, defaultRouteType } = await getSystemNetworkState();
      const isCellular = defaultRouteType === NetInfoStateType.cellular;
      return { hasWifi, hasWifiBindingFailed: isCellular && hasBindingFailed() };
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
