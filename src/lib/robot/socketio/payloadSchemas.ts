import { z } from 'zod';

import { JOINT_NAMES, type JointName } from '@/lib/joints/jointLimits';

import type { CameraFrame } from '../robotCamera';
import { RobotError } from '../robotError';
import {
  booleanSchema,
  integerSchema,
  jpegSchema,
  numberSchema,
  timestampSchema,
} from './fieldSchemas';

/** What a bridge to NAOqi passes on for Autonomous Life, apart from `disabled`. */
const ENABLED_LIFE_STATES = ['solitary', 'interactive', 'safeguard'];

const percentSchema = z.number().min(0).max(100);
const pixelCountSchema = integerSchema.pipe(z.number().positive());

function allowAbsence<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.nullish().transform((value) => value ?? undefined);
}

export const stateSchema = z.object({
  awake: booleanSchema,
  autonomousLife: allowAbsence(booleanSchema.or(z.enum(ENABLED_LIFE_STATES).transform(() => true))),
  volume: allowAbsence(integerSchema.pipe(percentSchema)),
  // These count as absent when invalid, so that a faulty sensor does not hide the state.
  speaking: booleanSchema.optional().catch(undefined),
  batteryPercent: numberSchema.pipe(percentSchema).optional().catch(undefined),
});

const angleEntries = JOINT_NAMES.map((jointName) => [jointName, numberSchema]);
const wrappedAnglesSchema = z.object({ angles: z.unknown() });

/** Outputs the angles, which are either the payload's `angles` or the payload itself. */
export const jointsSchema = z.preprocess(
  (payload) => wrappedAnglesSchema.safeParse(payload).data?.angles ?? payload,
  z.object(Object.fromEntries(angleEntries) as Record<JointName, typeof numberSchema>),
);

export const imageSchema = z
  .object({
    jpeg: jpegSchema,
    width: pixelCountSchema,
    height: pixelCountSchema,
    takenAt: timestampSchema,
  })
  .transform(({ jpeg, ...fields }): CameraFrame => ({
    uri: `data:image/jpeg;base64,${jpeg}`,
    ...fields,
  }));

export function createInvalidFieldError(event: string, field: string): RobotError {
  const message = `Invalid value for field=${field} of event=${event}`;
  return new RobotError('invalidField', message, { event, field });
}

/** Names the first invalid field of `event`, or `payload` if that is not an object. */
export function createPayloadError(event: string, error: z.ZodError): RobotError {
  return createInvalidFieldError(event, String(error.issues[0]?.path[0] ?? 'payload'));
}
