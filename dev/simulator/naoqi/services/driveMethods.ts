import { z } from 'zod';

import { roundToStep } from '@/lib/math';
import type { Velocity } from '@/lib/robot/robotClient';

import type { SimulatedRobot } from '../../robot/simulatedRobot';
import type { TimerGroup } from '../../timerGroup';
import {
  combineOverloads,
  defineMethod,
  NO_ARGUMENTS,
  type Invocation,
  type ServiceMethods,
} from '../naoqiMethod';
import type { Memory } from './memoryService';

/** Removes the residue of 32-bit floats. */
const VELOCITY_STEP = 1e-6;
const DEFAULT_MOVE_CONFIG = { MaxVelXY: 0.35, MaxVelTheta: 1 };
/** An estimate, which makes `stopMove` block for 1.4 s from the app's full speed. */
const DECELERATION = { linear: 0.25, turn: 0.36 };

/** The simulated base cannot move sideways. */
const lateralSchema = z.literal(0);

const moveConfigSchema = z
  .array(z.tuple([z.string(), z.number()]))
  .transform((entries): unknown => Object.fromEntries(entries))
  .pipe(
    z.object({ MaxVelXY: z.number().min(0.1).max(0.55), MaxVelTheta: z.number().min(0.2).max(2) }),
  );

/**
 * The locomotion methods of ALMotion. Like the real ones, they have no watchdog. The base has no
 * inertia: `stopMove` halts it at once, and replies after the time that braking would take.
 */
export function createDriveMethods(
  robot: SimulatedRobot,
  memory: Memory,
  timers: TimerGroup,
): ServiceMethods {
  let latestCommandId = 0;

  function raiseMoveFailed(): void {
    const { hasObstacle, isChargingFlapOpen } = robot.getStatus();
    const cause = hasObstacle || isChargingFlapOpen ? 'Safety' : 'Internal stop';
    memory.setValue('ALMotion/MoveFailed', [cause, 1, []]);
  }

  /** Resolves with false if interrupted. Only a move that no newer command ended has failed. */
  function runMove(velocity: Velocity, durationMs: number): Promise<boolean> {
    const commandId = ++latestCommandId;
    return new Promise((resolve) => {
      robot.base.startMove(velocity, durationMs, (isCompleted) => {
        if (!isCompleted && commandId === latestCommandId) raiseMoveFailed();
        resolve(isCompleted);
      });
    });
  }

  function stopMove(): Promise<boolean> {
    const commandId = ++latestCommandId;
    const { linear, turn } = robot.base.getVelocity();
    const brakingSec = Math.max(
      Math.abs(linear) / DECELERATION.linear,
      Math.abs(turn) / DECELERATION.turn,
    );
    robot.base.stopMove();
    return new Promise((resolve) => {
      timers.runAfter(brakingSec * 1000, () => resolve(commandId === latestCommandId));
    });
  }

  /** Both axes arrive together, after `minDurationSec` or as soon as `moveConfig` allows. */
  function createGoalInvocation(
    distanceM: number,
    angleRad: number,
    moveConfig: typeof DEFAULT_MOVE_CONFIG,
    minDurationSec = Number.EPSILON,
  ): Invocation {
    const durationSec = Math.max(
      Math.abs(distanceM) / moveConfig.MaxVelXY,
      Math.abs(angleRad) / moveConfig.MaxVelTheta,
      minDurationSec,
    );
    const velocity = {
      linear: roundToStep(distanceM / durationSec, VELOCITY_STEP),
      turn: roundToStep(angleRad / durationSec, VELOCITY_STEP),
    };
    return {
      command: { name: 'drive', payload: velocity },
      execute: () => runMove(velocity, durationSec * 1000),
    };
  }

  return {
    moveTo: combineOverloads(
      defineMethod(
        '(ffff)',
        'b',
        z.tuple([z.number(), lateralSchema, z.number(), z.number().positive()]),
        ([distanceM, , angleRad, timeSec]) =>
          createGoalInvocation(distanceM, angleRad, DEFAULT_MOVE_CONFIG, timeSec),
      ),
      defineMethod(
        '(fffm)',
        'b',
        z.tuple([z.number(), lateralSchema, z.number(), moveConfigSchema]),
        ([distanceM, , angleRad, moveConfig]) =>
          createGoalInvocation(distanceM, angleRad, moveConfig),
      ),
    ),
    move: defineMethod(
      '(fff)',
      'v',
      z.tuple([z.number(), lateralSchema, z.number()]),
      ([linear, , turn]) => ({
        command: { name: 'drive', payload: { linear, turn } },
        execute: () => void runMove({ linear, turn }, Infinity),
      }),
    ),
    stopMove: defineMethod('()', 'b', NO_ARGUMENTS, () => ({
      command: { name: 'stop' },
      execute: stopMove,
    })),
  };
}
