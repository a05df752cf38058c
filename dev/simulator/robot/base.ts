import type { Velocity } from '@/lib/robot/robotClient';

import { startTimedTask, type EndListener, type TimedTask } from './timedTask';

const ZERO_VELOCITY: Velocity = { linear: 0, turn: 0 };

/** The robot starts at the origin, facing +x, with +y to its left. */
export interface BasePosition {
  xM: number;
  yM: number;
  headingRad: number;
  /** Path length since the start, forward and backward. */
  travelM: number;
}

export interface Base {
  /** Replaces the running move. The wheels stop after `durationMs`, which can be Infinity. */
  startMove: (velocity: Velocity, durationMs: number, onEnd?: EndListener) => void;
  stopMove: () => void;
  getPosition: () => BasePosition;
  getVelocity: () => Velocity;
  isMoving: () => boolean;
}

interface BaseMove {
  velocity: Velocity;
  startedAtMs: number;
  durationMs: number;
  task: TimedTask;
}

/** Follows a circular arc by way of its chord. */
function advancePosition(start: BasePosition, velocity: Velocity, timeSec: number): BasePosition {
  const arcM = velocity.linear * timeSec;
  const halfTurnRad = (velocity.turn * timeSec) / 2;
  const chordM = halfTurnRad === 0 ? arcM : (arcM * Math.sin(halfTurnRad)) / halfTurnRad;
  return {
    xM: start.xM + chordM * Math.cos(start.headingRad + halfTurnRad),
    yM: start.yM + chordM * Math.sin(start.headingRad + halfTurnRad),
    headingRad: start.headingRad + 2 * halfTurnRad,
    travelM: start.travelM + Math.abs(arcM),
  };
}

/** While `canMove` returns false, a new move ends at once as not completed. */
export function createBase(canMove: () => boolean): Base {
  let startPosition: BasePosition = { xM: 0, yM: 0, headingRad: 0, travelM: 0 };
  let move: BaseMove | undefined;

  function getPosition(): BasePosition {
    if (!move) return startPosition;
    const elapsedMs = Math.min(performance.now() - move.startedAtMs, move.durationMs);
    return advancePosition(startPosition, move.velocity, elapsedMs / 1000);
  }

  function getVelocity(): Velocity {
    return move?.velocity ?? ZERO_VELOCITY;
  }

  function stopMove(): void {
    move?.task.endTask(false);
  }

  function startMove(velocity: Velocity, durationMs: number, onEnd?: EndListener): void {
    stopMove();
    if (!canMove()) {
      onEnd?.(false);
      return;
    }
    const task = startTimedTask(durationMs, (isCompleted) => {
      // A timer can fire slightly before `durationMs` has elapsed on the clock.
      startPosition = isCompleted
        ? advancePosition(startPosition, velocity, durationMs / 1000)
        : getPosition();
      move = undefined;
      onEnd?.(isCompleted);
    });
    move = { velocity, startedAtMs: performance.now(), durationMs, task };
  }

  function isMoving(): boolean {
    const { linear, turn } = getVelocity();
    return linear !== 0 || turn !== 0;
  }

  return { startMove, stopMove, getPosition, getVelocity, isMoving };
}
