import { z } from 'zod';

import { JOINT_NAMES, type JointName } from '@/lib/joints/jointLimits';

/** The bytes FF D8 FF, with which every JPEG starts. */
const JPEG_BASE64_PREFIX = '/9j/';

export const acknowledgementSchema = z.object({ error: z.string().nullish() }).nullish();

/** An invalid optional field counts as absent, so that a faulty sensor does not hide the state. */
export const stateSchema = z.object({
  autonomousLife: z.boolean(),
  volume: z.int().min(0).max(100),
  awake: z.boolean(),
  speaking: z.boolean().optional().catch(undefined),
  batteryPercent: z.number().min(0).max(100).optional().catch(undefined),
});

const angleEntries = JOINT_NAMES.map((jointName) => [jointName, z.number()]);

export const jointsSchema = z.object({
  angles: z.object(Object.fromEntries(angleEntries) as Record<JointName, z.ZodNumber>),
});

export const imageSchema = z.object({
  jpeg: z.base64().startsWith(JPEG_BASE64_PREFIX),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: z.iso.datetime({ offset: true, local: true }),
});
