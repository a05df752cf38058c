import { getOpenSession } from '@/lib/session/session';

import { useSessionStore } from './stores/coreStores';

/** Returns the robot's address, from a successful connection until the operator disconnects. */
export function useRobotIp(): string | undefined {
  return useSessionStore(({ session }) => getOpenSession(session)?.ip);
}
