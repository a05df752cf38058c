import { z } from 'zod';

import { ANIMATION_PATHS } from '@/lib/robot/animations';

import type { Animations } from '../../robot/animations';
import { defineMethod, NO_ARGUMENTS, type ServiceMethods } from '../naoqiMethod';

export const APPLICATION_PATH = 'reception/behavior_1';

const pathSchema = z.tuple([z.string()]);

/** ALBehaviorManager. A behavior outlives the connection that started it. */
export function createBehaviorService(
  animations: Animations,
  installedPaths: string[] = [APPLICATION_PATH, ...Object.values(ANIMATION_PATHS)],
): ServiceMethods {
  function runBehavior(path: string): Promise<void> {
    if (!installedPaths.includes(path)) throw new Error(`No behavior at path=${path}`);
    if (animations.getRunningPaths().includes(path)) {
      throw new Error(`The behavior at path=${path} is already running`);
    }
    return new Promise((resolve) => animations.startAnimation(path, resolve));
  }

  return {
    getInstalledBehaviors: defineMethod('()', '[s]', NO_ARGUMENTS, () => ({
      execute: () => installedPaths,
    })),
    getRunningBehaviors: defineMethod('()', '[s]', NO_ARGUMENTS, () => ({
      execute: animations.getRunningPaths,
    })),
    runBehavior: defineMethod('(s)', 'v', pathSchema, ([path]) => ({
      faultName: 'setJoints',
      execute: () => runBehavior(path),
    })),
    stopBehavior: defineMethod('(s)', 'v', pathSchema, ([path]) => ({
      faultName: 'stop',
      execute: () => animations.stopAnimation(path),
    })),
  };
}
