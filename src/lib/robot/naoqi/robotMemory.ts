import { z } from 'zod';

import { ignoreRobotError, readOptionalResult } from './calls/callResults';
import type { NaoqiService } from './naoqiConnection';

const timestampSchema = z
  .tuple([z.unknown(), z.number(), z.number()])
  .transform(([, seconds, microseconds]) => seconds + microseconds / 1e6);

const protectionSchema = z.array(z.tuple([z.string(), z.coerce.boolean()]));

/** Resolves with undefined if ALMemory has no valid value for `key`. */
export function readMemoryValue<Value>(
  memory: NaoqiService,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return readOptionalResult(memory.callMethod('getData', [key], schema));
}

/** Resolves with the robot's time of the latest `eventName`, or 0 if there was none. */
export async function readEventTimeSec(memory: NaoqiService, eventName: string): Promise<number> {
  return (
    (await readOptionalResult(memory.callMethod('getTimestamp', [eventName], timestampSchema))) ?? 0
  );
}

/** Stores `text` for later connections, until the robot restarts. */
export function writeMemoryText(memory: NaoqiService, key: string, text: string): void {
  memory.callMethod('insertData', [key, text], z.unknown()).catch(ignoreRobotError);
}

/** Whether ALMotion's protection event `eventName` lists `deviceOrFeature` as disabled. */
export async function isDisabledByProtection(
  memory: NaoqiService,
  eventName: 'DisabledDevicesChanged' | 'DisabledFeaturesChanged',
  deviceOrFeature: string,
): Promise<boolean> {
  const entries = await readMemoryValue(
    memory,
    `ALMotion/Protection/${eventName}`,
    protectionSchema,
  );
  return new Map(entries).get(deviceOrFeature) === true;
}
