import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RobotLink } from '@/lib/robot/robotClient';
import { IDLE_SESSION, type Session } from '@/lib/session/session';
import type { SessionController } from '@/lib/session/sessionController';

interface SessionState extends Pick<
  SessionController,
  'connect' | 'disconnect' | 'handleAddressEdit'
> {
  session: Session;
  getClient: () => RobotLink | undefined;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(controller: SessionController): SessionStore {
  const { connect, disconnect, handleAddressEdit } = controller;
  return createStore<SessionState>((set, get) => {
    controller.subscribeToSession((session) => set({ session }));
    return {
      session: IDLE_SESSION,
      connect,
      disconnect,
      handleAddressEdit,
      getClient() {
        const { session } = get();
        return session.status === 'connected' ? session.client : undefined;
      },
    };
  });
}
