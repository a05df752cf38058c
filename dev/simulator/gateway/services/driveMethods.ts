import { z } from 'zod';

import { roundToStep } from '@/lib/math';

import type { Base } from '../../robot/base';
import { defineMethod, NO_ARGUMENTS, type ServiceMethods } from '../naoqiMethod';

const VELOCITY_STEP = 1e-6;

/** The simulated base cannot move sideways. */
const lateralSchema = z.literal(0);

const moveConfigSchema = z
  .array(z.tuple([z.string(), z.number()]))
  .transform((entries): unknown => Object.fromEntries(entries))
  .pipe(
    z.object({ MaxVelXY: z.number().min(0.1).max(0.55), MaxVelTheta: z.number().min(0.2).max(2) }),
  );

/** The locomotion methods of ALMotion. Like the real ones, they have no watchdog. */
export function createDriveMethods(base: Base): ServiceMethods {
  return {
    moveTo: defineMethod(
      '(fffm)',
      'b',
      z.tuple([z.number(), lateralSchema, z.number(), moveConfigSchema]),
      ([distanceM, , angleRad, { MaxVelXY, MaxVelTheta }]) => {
        const durationSec = Math.max(
          Math.abs(distanceM) / MaxVelXY,
          Math.abs(angleRad) / MaxVelTheta,
          Number.EPSILON,
        );
        const velocity = {
          linear: roundToStep(distanceM / durationSec, VELOCITY_STEP),
          turn: roundToStep(angleRad / durationSec, VELOCITY_STEP),
        };
        return {
          command: { name: 'drive', payload: velocity },
          execute: () =>
            new Promise((resolve) => base.startMove(velocity, durationSec * 1000, resolve)),
        };
      },
    ),
    move: defineMethod(
      '(fff)',
      'v',
      z.tuple([z.number(), lateralSchema, z.number()]),
      ([linear, , turn]) => ({
        command: { name: 'drive', payload: { linear, turn } },
        execute: () => base.startMove({ linear, turn }, Infinity),
      }),
    ),
    stopMove: defineMethod('()', 'v', NO_ARGUMENTS, () => ({
      command: { name: 'stop' },
      execute: base.stopMove,
    })),
  };
}
