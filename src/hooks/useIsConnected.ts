import { useSessionStore } from './stores/coreStores';

export function useIsConnected(): boolean {
  return useSessionStore((state) => state.status === 'connected');
}
