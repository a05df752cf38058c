import { createEmitter, type Unsubscribe } from '@/lib/emitter';

import type { Joints } from './joints';
import { startTimedTask, type TimedTask } from './timedTask';

export const ANIMATION_DURATION_MS = 3000;

/** A Pepper's own behaviors. Each one raises the right arm and lowers it again. */
export interface Animations {
  startAnimation: (path: string, onEnd?: () => void) => void;
  stopAnimation: (path: string) => void;
  getRunningPaths: () => string[];
  subscribeToEnd: (listener: () => void) => Unsubscribe;
}

export function createAnimations(joints: Joints): Animations {
  const tasksByPath = new Map<string, TimedTask>();
  const endEmitter = createEmitter();

  function startAnimation(path: string, onEnd?: () => void): void {
    const { RShoulderPitch } = joints.getAngles();
    joints.startMove({ RShoulderPitch: -30 }, ANIMATION_DURATION_MS / 2, (isCompleted) => {
      if (isCompleted) joints.startMove({ RShoulderPitch }, ANIMATION_DURATION_MS / 2);
    });
    const task = startTimedTask(ANIMATION_DURATION_MS, (isCompleted) => {
      if (!isCompleted) joints.stopMove(['RShoulderPitch']);
      tasksByPath.delete(path);
      onEnd?.();
      endEmitter.emit();
    });
    tasksByPath.set(path, task);
  }

  return {
    startAnimation,
    stopAnimation: (path) => tasksByPath.get(path)?.endTask(false),
    getRunningPaths: () => [...tasksByPath.keys()],
    subscribeToEnd: endEmitter.subscribe,
  };
}
