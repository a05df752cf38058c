import { z } from 'zod';

import { RobotError } from '../robotError';
import { ignoreRobotError } from './callResults';
import type { NaoqiService } from './naoqiConnection';
import { isDisabledByProtection, readEventTimeSec, readMemoryValue } from './robotMemory';

const MOVE_FAILED_EVENT = 'ALMotion/MoveFailed';
const CHARGING_FLAP_KEY = 'Device/SubDeviceList/Platform/ILS/Sensor/Value';

const causeSchema = z.tuple([z.string()], z.unknown()).transform(([cause]) => cause);

/** Resolves with the reason why `moveTo` returned false. */
export type ReadDriveFailure = () => Promise<RobotError>;

/** Call before the first goal of a drive: ALMemory still holds the failure of an earlier one. */
export function createDriveFailureReader(memory: NaoqiService): ReadDriveFailure {
  const earlierFailureTimeSec = readEventTimeSec(memory, MOVE_FAILED_EVENT).catch(ignoreRobotError);

  async function readErrorCode(): Promise<RobotError['code'] | undefined> {
    const [flapValue, isForbidden, cause, failureTimeSec] = await Promise.all([
      readMemoryValue(memory, CHARGING_FLAP_KEY, z.number()),
      isDisabledByProtection(memory, 'DisabledFeaturesChanged', 'Move'),
      readMemoryValue(memory, MOVE_FAILED_EVENT, causeSchema),
      readEventTimeSec(memory, MOVE_FAILED_EVENT),
    ]);
    // An open flap has the same cause as an obstacle.
    if (flapValue === 1) return 'chargingFlapOpen';
    if (isForbidden) return 'drivingForbidden';
    const isStale = failureTimeSec > 0 && failureTimeSec === (await earlierFailureTimeSec);
    return cause === 'Safety' && !isStale ? 'blockedByObstacle' : undefined;
  }

  return async () => {
    const code = await readErrorCode().catch(ignoreRobotError);
    return new RobotError(code ?? 'driveInterrupted', 'method=moveTo returned false');
  };
}
