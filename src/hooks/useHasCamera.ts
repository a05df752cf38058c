import { hasCamera } from '@/lib/camera/liveStream';

import { useRobotClient } from './useRobotClient';

/** True while disconnected, when the camera's controls are disabled like the others. */
export function useHasCamera(): boolean {
  const client = useRobotClient();
  return !client || hasCamera(client);
}
