import type { CameraStore } from './cameraStore';
import type { PowerStore } from './powerStore';
import type { SessionStore } from './sessionStore';

export type DriveBlockReason =
  'disconnected' | 'noSensor' | 'powerChangePending' | 'asleep' | 'imageLoading';

export interface DriveAvailabilityStores {
  session: SessionStore;
  power: PowerStore;
  camera: CameraStore;
}

/** Returns why driving is unavailable, or undefined if it is available. */
export function getDriveBlockReason(
  { session, power, camera }: DriveAvailabilityStores,
  hasTiltSensor: boolean,
): DriveBlockReason | undefined {
  const { client, robotState } = session.getState();
  if (!client) return 'disconnected';
  if (!hasTiltSensor) return 'noSensor';
  if (power.getState().pendingChange) return 'powerChangePending';
  if (!robotState?.awake) return 'asleep';
  // A frame on the link delays the acknowledgements behind it past the drive timeout.
  if (camera.getState().status === 'loading') return 'imageLoading';
  return undefined;
}
