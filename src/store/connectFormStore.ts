import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseIpAddress } from '@/lib/network/ipAddress';
import {
  addRecentConnection,
  type RecentConnection,
  recentConnectionsSchema,
} from '@/lib/network/recentConnections';
import { isPasswordErrorCode, type PasswordErrorCode } from '@/lib/robot/connectionErrorCodes';
import { RobotError } from '@/lib/robot/robotError';
import type { AppServices, NetworkInfo } from '@/lib/services';
import { getOpenSession, type Session } from '@/lib/session/session';
import { readValue, serializeValue } from '@/lib/storedValue';

import type { DialogStore } from './dialogStore';
import type { SessionStore } from './sessionStore';

const STORAGE_KEY = 'tiltpad.recentConnections';

export interface PasswordPrompt {
  ip: string;
  status: 'idle' | 'pending' | 'refused';
}

interface ConnectFormState {
  address: string;
  isAddressInvalid: boolean;
  /** The phone's network at the last attempt. */
  networkInfo: NetworkInfo | undefined;
  recentConnections: RecentConnection[];
  passwordPrompt: PasswordPrompt | undefined;
  loadRecentConnections: () => Promise<void>;
  setAddress: (address: string) => void;
  submitAddress: () => Promise<void>;
  reconnect: () => Promise<void>;
  /** Opens the prompt if the last attempt needs a password, and otherwise closes it. */
  requestPassword: () => Promise<void>;
  submitPassword: (password: string) => Promise<void>;
  cancelPasswordPrompt: () => void;
  /** Disconnects if the operator confirms. */
  requestDisconnect: () => Promise<void>;
}

export type ConnectFormStore = StoreApi<ConnectFormState>;

interface Dependencies {
  services: AppServices;
  session: SessionStore;
  dialogs: DialogStore;
}

/** Returns the password error of the session's finished attempt, if it had one. */
function getPasswordFailure(session: Session): { ip: string; code: PasswordErrorCode } | undefined {
  const hasFailed =
    session.status === 'failed' || (session.status === 'lost' && !session.isRetrying);
  if (!hasFailed || !(session.error instanceof RobotError)) return undefined;
  const { code } = session.error;
  return isPasswordErrorCode(code) ? { ip: session.ip, code } : undefined;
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
    passwordPrompt: undefined,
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
      if (ip !== undefined) await connectOrRequestPassword(ip);
    },
    async reconnect() {
      const ip = getOpenSession(session.getState().session)?.ip;
      if (ip !== undefined) await connectOrRequestPassword(ip);
    },
    requestPassword,
    async submitPassword(password) {
      const { passwordPrompt } = get();
      if (!passwordPrompt || passwordPrompt.status === 'pending' || password === '') return;
      const pendingPrompt: PasswordPrompt = { ...passwordPrompt, status: 'pending' };
      set({ passwordPrompt: pendingPrompt });
      await connectToIp(pendingPrompt.ip, password);
      if (get().passwordPrompt === pendingPrompt) await requestPassword();
    },
    cancelPasswordPrompt() {
      set({ passwordPrompt: undefined });
      // A lost session keeps its Reconnect banner.
      if (session.getState().session.status !== 'lost') session.getState().disconnect();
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

  async function connectOrRequestPassword(ip: string): Promise<void> {
    await connectToIp(ip);
    await requestPassword();
  }

  async function requestPassword(): Promise<void> {
    const failure = getPasswordFailure(session.getState().session);
    if (failure?.code === 'passwordRefused') {
      return store.setState({ passwordPrompt: { ip: failure.ip, status: 'refused' } });
    }
    store.setState({ passwordPrompt: undefined });
    if (!failure) return;
    const { ip, code } = failure;
    if (code === 'certificateChanged' && !(await confirmCertificateChange(ip))) return;
    store.setState({ passwordPrompt: { ip, status: 'idle' } });
  }

  function confirmCertificateChange(ip: string): Promise<boolean> {
    return dialogs.getState().requestConfirmation({
      title: { key: 'connect.password.certificateTitle' },
      message: { key: 'connect.password.certificateWarning', values: { ip } },
      confirmLabel: { key: 'connect.password.enter' },
    });
  }

  async function connectToIp(ip: string, password?: string): Promise<void> {
    // The attempt does not wait for this: a phone that hosts the hotspot also reports no Wi-Fi.
    refreshNetworkInfo();
    // Only a failed attempt shows whether the app could be bound to Wi-Fi.
    if (!(await session.getState().connect(ip, password))) return refreshNetworkInfo();

    const previousConnections = store.getState().recentConnections;
    const recentConnections = addRecentConnection(previousConnections, ip, new Date());
    store.setState({ recentConnections, networkInfo: undefined, passwordPrompt: undefined });
    await storage
      .setItem(STORAGE_KEY, serializeValue(recentConnections))
      .catch(reporter.reportError);
  }

  return store;
}
