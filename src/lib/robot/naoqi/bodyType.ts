import { z } from 'zod';

import { RobotError } from '../robotError';
import type { NaoqiService } from './naoqiConnection';

const BODY_TYPE_KEY = 'RobotConfig/Body/Type';
const PEPPER_BODY_TYPES = ['juliette', 'pepper'];

export function readBodyType(memory: NaoqiService): Promise<string> {
  return memory.callMethod('getData', [BODY_TYPE_KEY], z.string());
}

/** Rejects for any other NAOqi robot: a NAO would walk on `moveTo`, and has other hip joints. */
export async function verifyPepperBody(memory: NaoqiService): Promise<void> {
  const bodyType = await readBodyType(memory);
  if (!PEPPER_BODY_TYPES.includes(bodyType.toLowerCase())) {
    throw new RobotError('unsupportedRobot', `Unsupported value for key=${BODY_TYPE_KEY}`);
  }
}
