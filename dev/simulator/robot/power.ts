import type { RobotStatus } from './status';
import { startTimedTask, type EndListener, type TimedTask } from './timedTask';
import type { RobotTimings } from './timings';

export interface PowerSettings extends RobotTimings {
  /** The NAOqi services rest the robot whatever this value is. */
  restsWhenLifeDisabled: boolean;
}

/** Transitions that change the status when their duration has elapsed. */
export interface Power {
  setAwake: (awake: boolean, onEnd?: EndListener) => void;
  setAutonomousLife: (enabled: boolean, onEnd?: EndListener) => void;
  /** Leaves a wake-up or a rest unfinished. */
  cancelAwakeTransition: () => void;
  /** Ends the running transitions now, as if their time had elapsed. */
  completeTransitions: () => void;
  cancelTransitions: () => void;
}

export function createPower(
  settings: PowerSettings,
  updateStatus: (changes: Partial<RobotStatus>) => void,
): Power {
  let awakeTask: TimedTask | undefined;
  let lifeTask: TimedTask | undefined;

  function startTransition(
    changes: Partial<RobotStatus>,
    durationMs: number,
    onEnd?: EndListener,
  ): TimedTask {
    return startTimedTask(durationMs, (isCompleted) => {
      if (isCompleted) updateStatus(changes);
      onEnd?.(isCompleted);
    });
  }

  function endTransitions(isCompleted: boolean): void {
    awakeTask?.endTask(isCompleted);
    lifeTask?.endTask(isCompleted);
  }

  return {
    setAwake(awake, onEnd) {
      awakeTask?.endTask(false);
      const durationMs = awake ? settings.wakeDurationMs : settings.restDurationMs;
      awakeTask = startTransition({ awake }, durationMs, onEnd);
    },
    setAutonomousLife(enabled, onEnd) {
      lifeTask?.endTask(false);
      const changes: Partial<RobotStatus> = { autonomousLife: enabled };
      if (!enabled && settings.restsWhenLifeDisabled) changes.awake = false;
      lifeTask = startTransition(changes, settings.autonomousLifeDurationMs, onEnd);
    },
    cancelAwakeTransition: () => awakeTask?.endTask(false),
    completeTransitions: () => endTransitions(true),
    cancelTransitions: () => endTransitions(false),
  };
}
