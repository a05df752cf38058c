import { clamp, interpolateLinearly } from '@/lib/math';
import { getMonotonicTimeMs } from '@/lib/timers';

/** After this the robot may have moved the joint by itself, so it is measured again. */
const TARGET_LIFETIME_MS = 1000;

/** `posture` is Face, Waist, Stand and a tap on the live picture. */
export type JointActivity = 'posture' | 'playback';

/** The last command for one joint. Angles are in that joint's unit. */
export interface JointMove {
  activity: JointActivity;
  /** The joint was somewhere between these when the command was sent. */
  startBounds: [min: number, max: number];
  target: number;
  durationMs: number;
  /** The move started at this time at the latest. Undefined until it is acknowledged. */
  acceptedAtMs?: number;
}

/** Returns the longest time that `move` can still take, which is negative after its end. */
export function getRemainingMs({ durationMs, acceptedAtMs }: JointMove): number {
  return acceptedAtMs === undefined ? durationMs : acceptedAtMs + durationMs - getMonotonicTimeMs();
}

export function isTargetExpired(move: JointMove): boolean {
  return getRemainingMs(move) < -TARGET_LIFETIME_MS;
}

/** Returns the angles between which the joint is now, for any delay of the command. */
export function getAngleBounds(move: JointMove): JointMove['startBounds'] {
  const minProgress = clamp(1 - getRemainingMs(move) / move.durationMs, 0, 1);
  const angles = move.startBounds.map((start) =>
    interpolateLinearly(start, move.target, minProgress),
  );
  return [Math.min(...angles, move.target), Math.max(...angles, move.target)];
}

/** Returns the angles between which the joint stays, whatever the progress of `move`. */
export function getPathBounds({ startBounds, target }: JointMove): JointMove['startBounds'] {
  return [Math.min(...startBounds, target), Math.max(...startBounds, target)];
}
