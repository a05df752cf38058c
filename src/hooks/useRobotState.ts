import type { RobotState } from '@/lib/robot/robotClient';

import { useSessionStore } from './stores/coreStores';

/** Returns `selector` applied to the connected robot's state, or undefined without a connection. */
export function useRobotState<Selection>(
  selector: (robotState: RobotState) => Selection,
): Selection | undefined {
  return useSessionStore(({ session }) =>
    session.status === 'connected' ? selector(session.robotState) : undefined,
  );
}
