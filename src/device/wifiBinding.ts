import { NetInfoStateType } from '@react-native-community/netinfo';
import WifiManager from 'react-native-wifi-reborn';

import type { Reporter } from '@/lib/services';

import { getSystemNetworkState } from './networkStatus';

/** A reference-counted binding of the Android process's new sockets to Wi-Fi. */
export interface WifiBinding {
  /**
   * Adds a reference, and binds if cellular is the default route. Never rejects, but stays pending
   * for as long as Android finds no Wi-Fi network.
   */
  acquireBinding: () => Promise<void>;
  releaseBinding: () => void;
  /** True if the latest `acquireBinding` needed a binding and has not obtained it. */
  hasBindingFailed: () => boolean;
}

function setProcessBound(isBound: boolean): Promise<void> {
  return WifiManager.forceWifiUsageWithOptions(isBound, { noInternet: true });
}

export function createWifiBinding({ reportError }: Reporter): WifiBinding {
  let referenceCount = 0;
  let isBound = false;
  let hasFailed = false;
  /** Shared, because a request cannot be cancelled and Android allows an app 100 of them. */
  let pendingRequest: Promise<void> | undefined;

  function unbindIfUnused(): void {
    if (!isBound || referenceCount > 0) return;
    isBound = false;
    setProcessBound(false).catch(reportError);
  }

  async function bindIfNeeded(): Promise<void> {
    const { hasWifi, defaultRouteType } = await getSystemNetworkState();
    // An existing binding is renewed, because it becomes invalid when the phone rejoins the Wi-Fi.
    const needsBinding = hasWifi && (defaultRouteType === NetInfoStateType.cellular || isBound);
    hasFailed = needsBinding;
    if (!needsBinding) return;

    pendingRequest ??= setProcessBound(true).finally(() => {
      pendingRequest = undefined;
    });
    await pendingRequest;
    isBound = true;
    hasFailed = false;
    unbindIfUnused();
  }

  return {
    acquireBinding() {
      referenceCount += 1;
      return bindIfNeeded().catch(reportError);
    },
    releaseBinding() {
      referenceCount -= 1;
      unbindIfUnused();
    },
    hasBindingFailed: () => hasFailed,
  };
}
