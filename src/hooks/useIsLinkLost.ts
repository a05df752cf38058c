import { useSessionStore } from './stores/coreStores';

export function useIsLinkLost(): boolean {
  return useSessionStore(({ session }) => session.status === 'lost');
}
