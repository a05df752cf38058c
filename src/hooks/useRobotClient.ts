import type { RobotLink } from '@/lib/robot/robotClient';

import { useSessionStore } from './stores/coreStores';

/** Returns the connected robot's client, whose optional members say what the robot can do. */
export function useRobotClient(): RobotLink | undefined {
  return useSessionStore((state) => state.getClient());
}
