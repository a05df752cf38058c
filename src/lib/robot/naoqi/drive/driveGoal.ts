import { clamp } from '@/lib/math';

import type { Velocity } from '../../robotClient';

/** A goal lies this far ahead, which limits travel after a link loss to 0.525 m. */
const GOAL_HORIZON_SEC = 1.5;

const MAX_VELOCITY: Velocity = { linear: 0.35, turn: 0.5 };
/** The lowest limits that the configuration of `moveTo` accepts. */
const MIN_VELOCITY_LIMIT: Velocity = { linear: 0.1, turn: 0.2 };

/** Below 1 if both speeds are below their lowest limits. */
function getLimitRatio({ linear, turn }: Velocity): number {
  return Math.max(
    Math.abs(linear) / MIN_VELOCITY_LIMIT.linear,
    Math.abs(turn) / MIN_VELOCITY_LIMIT.turn,
  );
}

export function isZeroVelocity({ linear, turn }: Velocity): boolean {
  return linear === 0 && turn === 0;
}

/** Whether only a timed goal can drive as slowly as `velocity`. */
export function isBelowMinLimit(velocity: Velocity): boolean {
  return getLimitRatio(velocity) < 1;
}

/** Returns the velocity of a goal with speed limits. A slow one is raised along the same arc. */
export function getLimitedGoalVelocity(velocity: Velocity): Velocity {
  if (isZeroVelocity(velocity)) return velocity;
  const scale = Math.max(1, 1 / getLimitRatio(velocity));
  return {
    linear: clamp(velocity.linear * scale, -MAX_VELOCITY.linear, MAX_VELOCITY.linear),
    turn: clamp(velocity.turn * scale, -MAX_VELOCITY.turn, MAX_VELOCITY.turn),
  };
}

export function createLimitedGoalArguments(requestedVelocity: Velocity): unknown[] {
  const velocity = getLimitedGoalVelocity(requestedVelocity);
  const moveConfig = [
    ['MaxVelXY', Math.max(Math.abs(velocity.linear), MIN_VELOCITY_LIMIT.linear)],
    ['MaxVelTheta', Math.max(Math.abs(velocity.turn), MIN_VELOCITY_LIMIT.turn)],
  ];
  return [...getGoalPosition(velocity), moveConfig];
}

export function createTimedGoalArguments(velocity: Velocity): unknown[] {
  return [...getGoalPosition(velocity), GOAL_HORIZON_SEC];
}

function getGoalPosition({ linear, turn }: Velocity): [xM: number, yM: number, thetaRad: number] {
  return [linear * GOAL_HORIZON_SEC, 0, turn * GOAL_HORIZON_SEC];
}
