import { z } from 'zod';

import type { RobotErrorCode } from '../../robotError';
import { ignoreRobotError } from '../calls/callResults';
import type { NaoqiService } from '../naoqiConnection';
import { isDisabledByProtection, readEventTimeSec, readMemoryValue } from '../robotMemory';

const MOVE_FAILED_EVENT = 'ALMotion/MoveFailed';
const CHARGING_FLAP_KEY = 'Device/SubDeviceList/Platform/ILS/Sensor/Value';

const causeSchema = z.tuple([z.string()], z.unknown()).transform(([cause]) => cause);

/** Resolves with the reason why `moveTo` returned false, if the robot has recorded one. */
export type ReadDriveFailure = () => Promise<RobotErrorCode | undefined>;

/** Call before the first goal of a drive: ALMemory still holds the failure of an earlier one. */
export function createDriveFailureReader(memory: NaoqiService): ReadDriveFailure {
  const earlierFailureTimeSec = readEventTimeSec(memory, MOVE_FAILED_EVENT).catch(ignoreRobotError);

  async function readErrorCode(): Promise<RobotErrorCode | undefined> {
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
    if (cause === undefined || isStale) return undefined;
    return cause === 'Safety' ? 'blockedByObstacle' : 'driveInterrupted';
  }

  return () => readErrorCode().catch(ignoreRobotError);
}
