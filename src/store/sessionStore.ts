import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/i18n/describeError';
import type { LocalizedText } from '@/i18n/localizedText';
import type { Unsubscribe } from '@/lib/emitter';
import { getLinkQuality, type LinkQuality } from '@/lib/robot/health';
import { startHeartbeat } from '@/lib/robot/heartbeat';
import type { RobotClient, RobotConnection, RobotState } from '@/lib/robot/robotClient';
import { RobotError } from '@/lib/robot/robotError';
import type { AppServices } from '@/lib/services';

import type { LifecycleStore } from './lifecycleStore';
import type { MessageStore } from './messageStore';

export type SessionStatus = 'disconnected' | 'connecting' | 'connected' | 'error';

interface SessionState {
  status: SessionStatus;
  /** The robot's address, from a successful connection until the operator disconnects. */
  ip: string | undefined;
  /** Defined exactly while `status` is `connected`. */
  client: RobotClient | undefined;
  /** The last state that the robot reported. It remains after a link loss. */
  robotState: RobotState | undefined;
  linkQuality: LinkQuality | undefined;
  errorMessage: LocalizedText | undefined;
  getClient: () => RobotClient | undefined;
  /** Supersedes any other attempt or connection. Resolves with true on success. */
  connect: (ip: string) => Promise<boolean>;
  disconnect: () => void;
}

export type SessionStore = StoreApi<SessionState>;

interface Dependencies {
  services: AppServices;
  lifecycle: LifecycleStore;
  messages: MessageStore;
}

export function createSessionStore({ services, lifecycle, messages }: Dependencies): SessionStore {
  let attemptController: AbortController | undefined;
  let subscriptions: Unsubscribe[] = [];
  let stopHeartbeat: (() => void) | undefined;

  const store = createStore<SessionState>((_set, get) => ({
    getClient: () => get().client,
    status: 'disconnected',
    ip: undefined,
    client: undefined,
    robotState: undefined,
    linkQuality: undefined,
    errorMessage: undefined,
    connect,
    disconnect,
  }));

  async function connect(ip: string): Promise<boolean> {
    closeSession();
    attemptController = new AbortController();
    const { signal } = attemptController;
    store.setState({ status: 'connecting' });
    try {
      const connection = await services.connectRobot(ip, signal);
      if (signal.aborted) {
        connection.client.closeConnection();
        return false;
      }
      openSession(ip, connection);
      return true;
    } catch (error) {
      if (!(error instanceof RobotError)) services.reporter.reportError(error);
      if (!signal.aborted) store.setState({ status: 'error', errorMessage: describeError(error) });
      return false;
    }
  }

  function disconnect(): void {
    closeSession();
    store.setState({ ip: undefined, robotState: undefined });
  }

  function openSession(ip: string, { client, initialState }: RobotConnection): void {
    attemptController = undefined;
    subscriptions = [
      client.subscribeToState((robotState) => store.setState({ robotState })),
      client.subscribeToClose(handleLinkLoss),
    ];
    store.setState({ status: 'connected', ip, client, robotState: initialState });
    updateHeartbeat();
  }

  function closeSession(): void {
    const { client } = store.getState();
    attemptController?.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    // Subscribers send their own stop commands during this update, before the connection closes.
    store.setState({
      status: 'disconnected',
      client: undefined,
      linkQuality: undefined,
      errorMessage: undefined,
    });
    updateHeartbeat();
    client?.stopMotion().catch(messages.getState().handleError);
    client?.closeConnection();
  }

  function handleLinkLoss(): void {
    closeSession();
    services.haptics.playFeedback('linkLost').catch(services.reporter.reportError);
    // Remote has the Reconnect banner instead.
    if (!lifecycle.getState().isRemoteFocused) {
      messages.getState().showErrorMessage({ key: 'errors.disconnected' });
    }
  }

  /** Timers do not run in the background, so the heartbeat starts again in the foreground. */
  function updateHeartbeat(): void {
    stopHeartbeat?.();
    stopHeartbeat = undefined;
    const { client } = store.getState();
    if (!client || !lifecycle.getState().isAppActive) return;
    stopHeartbeat = startHeartbeat(client, {
      onRoundTrip: (roundTripMs) => store.setState({ linkQuality: getLinkQuality(roundTripMs) }),
      onLinkTimeout: handleLinkLoss,
      onStateError: messages.getState().handleError,
    });
  }

  lifecycle.subscribe((state, previousState) => {
    if (state.isAppActive !== previousState.isAppActive) updateHeartbeat();
  });

  return store;
}
