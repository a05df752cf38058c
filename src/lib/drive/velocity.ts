import { clamp } from '@/lib/math';
import type { Velocity } from '@/lib/robot/robotClient';
import type { Tilt } from '@/lib/services';

export const DEAD_ZONE_DEG = 8;
export const FULL_SPEED_TILT_DEG = 30;

export const ZERO_VELOCITY: Velocity = { linear: 0, turn: 0 };

export const SPEED_MODES = ['normal', 'slow'] as const;
export type SpeedMode = (typeof SPEED_MODES)[number];

const MAX_VELOCITIES: Record<SpeedMode, Velocity> = {
  normal: { linear: 0.35, turn: 0.5 },
  slow: { linear: 0.175, turn: 0.25 },
};

/** Returns the fraction of full speed for `angleDeg`, from -1 to 1. */
function getSpeedRatio(angleDeg: number): number {
  return Math.abs(angleDeg) > DEAD_ZONE_DEG ? clamp(angleDeg / FULL_SPEED_TILT_DEG, -1, 1) : 0;
}

export function computeVelocity(tilt: Tilt, speedMode: SpeedMode): Velocity {
  const maxVelocity = MAX_VELOCITIES[speedMode];
  return {
    linear: getSpeedRatio(tilt.pitchDeg) * maxVelocity.linear,
    // Lowering the right edge is a positive roll, and turning right is a negative turn.
    turn: getSpeedRatio(-tilt.rollDeg) * maxVelocity.turn,
  };
}

export type DriveDirection = 'forward' | 'backward' | 'left' | 'right';

/** Returns the directions of a velocity, the linear one first. */
export function getDriveDirections({ linear, turn }: Velocity): DriveDirection[] {
  const directions: DriveDirection[] = [];
  if (linear !== 0) directions.push(linear > 0 ? 'forward' : 'backward');
  if (turn !== 0) directions.push(turn > 0 ? 'left' : 'right');
  return directions;
}
