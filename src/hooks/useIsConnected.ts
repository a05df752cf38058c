import { useSessionStore } from './stores/coreStores';

export function useIsConnected(): boolean {
  return useSessionStore(({ session }) => session.status === 'connected');
}
