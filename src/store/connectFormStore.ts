import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseIpAddress } from '@/lib/network/ipAddress';
import {
  addRecentConnection,
  type RecentConnection,
  recentConnectionsSchema,
} from '@/lib/network/recentConnections';
import type { AppServices, NetworkInfo } from '@/lib/services';
import { getOpenSession } from '@/lib/session/session';
import { readValue, serializeValue } from '@/lib/storedValue';

import type { DialogStore } from './dialogStore';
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
  dialogs: DialogStore;
}

/** Turns the typed address into a connection attempt, and remembers the ones that succeed. */
export function createConnectFormStore(dependencies: Dependencies): ConnectFormStore {
  const { services, session, dialogs } = dependencies;
  const { networkStatus, reporter, storage } = services;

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
    setAddress(address) {
      set({ address, isAddressInvalid: false });
      session.getState().handleAddressEdit();
    },
    async submitAddress() {
      const ip = parseIpAddress(get().address);
      set({ isAddressInvalid: ip === undefined });
      if (ip !== undefined) await connectToIp(ip);
    },
    async reconnect() {
      const ip = getOpenSession(session.getState().session)?.ip;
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

  function refreshNetworkInfo(): void {
    networkStatus
      .getNetworkInfo()
      .then((networkInfo) => store.setState({ networkInfo }), reporter.reportError);
  }

  async function connectToIp(ip: string): Promise<void> {
    // The attempt does not wait for this: a phone that hosts the hotspot also reports no Wi-Fi.
    refreshNetworkInfo();
    // Only a failed attempt shows whether the app could be bound to Wi-Fi.
    if (!(await session.getState().connect(ip))) return refreshNetworkInfo();

    const previousConnections = store.getState().recentConnections;
    const recentConnections = addRecentConnection(previousConnections, ip, new Date());
    store.setState({ recentConnections, networkInfo: undefined });
    await storage
      .setItem(STORAGE_KEY, serializeValue(recentConnections))
      .catch(reporter.reportError);
  }

  return store;
}
