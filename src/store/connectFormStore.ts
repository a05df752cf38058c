import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseIpAddress } from '@/lib/network/ipAddress';
import {
  addRecentConnection,
  type RecentConnection,
  recentConnectionsSchema,
} from '@/lib/network/recentConnections';
import type { AppServices, NetworkInfo } from '@/lib/services';
import { readValue, serializeValue } from '@/lib/storedValue';

import type { DialogStore } from './dialogStore';
import type { LifecycleStore } from './lifecycleStore';
import type { SessionStore } from './sessionStore';

const STORAGE_KEY = 'tiltpad.recentConnections';

interface ConnectFormState {
  address: string;
  isAddressInvalid: boolean;
  /** The phone's network at the last attempt. */
  networkInfo: NetworkInfo | undefined;
  recentConnections: RecentConnection[];
  loadRecentConnections: () => Promise<void>;
  setAddress: (address: string) => void;
  submitAddress: () => Promise<void>;
  reconnect: () => Promise<void>;
  /** Disconnects if the operator confirms. */
  requestDisconnect: () => Promise<void>;
}

export type ConnectFormStore = StoreApi<ConnectFormState>;

interface Dependencies {
  services: AppServices;
  session: SessionStore;
  lifecycle: LifecycleStore;
  dialogs: DialogStore;
}

/** Turns the typed address into a connection attempt, and remembers the ones that succeed. */
export function createConnectFormStore(dependencies: Dependencies): ConnectFormStore {
  const { services, session, lifecycle, dialogs } = dependencies;
  const { networkStatus, reporter, storage } = services;
  let permissionRetryIp: string | undefined;

  const store = createStore<ConnectFormState>((set, get) => ({
    address: '',
    isAddressInvalid: false,
    networkInfo: undefined,
    recentConnections: [],
    async loadRecentConnections() {
      const recentConnections = await readValue(storage, STORAGE_KEY, recentConnectionsSchema);
      set({
        recentConnections: recentConnections ?? [],
        address: recentConnections?.[0]?.ip ?? '',
      });
    },
    setAddress: (address) => set({ address, isAddressInvalid: false }),
    async submitAddress() {
      const ip = parseIpAddress(get().address);
      set({ isAddressInvalid: ip === undefined });
      if (ip === undefined) return;
      if (networkStatus.requiresLocalNetworkPermission) permissionRetryIp = ip;
      await connectToIp(ip);
    },
    async reconnect() {
      const { ip } = session.getState();
      if (ip !== undefined) await connectToIp(ip);
    },
    async requestDisconnect() {
      const isConfirmed = await dialogs.getState().requestConfirmation({
        title: { key: 'remote.disconnectPrompt' },
        confirmLabel: { key: 'settings.disconnect' },
      });
      if (isConfirmed) session.getState().disconnect();
    },
  }));

  async function connectToIp(ip: string): Promise<void> {
    // The attempt does not wait for this: a phone that hosts the hotspot also reports no Wi-Fi.
    networkStatus
      .getNetworkInfo()
      .then((networkInfo) => store.setState({ networkInfo }), reporter.reportError);
    if (!(await session.getState().connect(ip))) return;
    permissionRetryIp = undefined;
    const previousConnections = store.getState().recentConnections;
    const recentConnections = addRecentConnection(previousConnections, ip, new Date());
    store.setState({ recentConnections, networkInfo: undefined });
    await storage
      .setItem(STORAGE_KEY, serializeValue(recentConnections))
      .catch(reporter.reportError);
  }

  // The first attempt on iOS fails behind the local network prompt, which makes the app inactive.
  lifecycle.subscribe(({ isAppActive }, previousState) => {
    if (!isAppActive || previousState.isAppActive || permissionRetryIp === undefined) return;
    void connectToIp(permissionRetryIp);
    permissionRetryIp = undefined;
  });

  return store;
}
