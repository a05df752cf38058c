import { useAppStore } from './useAppStore';

export function useIsConnected(): boolean {
  return useAppStore('session', (state) => state.status === 'connected');
}
