import type { SimulatedRobot } from '../../robot/simulatedRobot';
import { defineMethod, NO_ARGUMENTS, type ServiceMethods } from '../naoqiMethod';
import type { Memory } from './memoryService';

export interface Motors {
  /** The stiffness methods of ALMotion. */
  methods: ServiceMethods;
  /** Resolves when the wake-up or rest has ended, which a forbidden wake-up does at once. */
  setAwake: (awake: boolean) => Promise<void>;
}

export function createMotors(robot: SimulatedRobot, memory: Memory): Motors {
  let isWakingUp = false;

  function setAwake(awake: boolean): Promise<void> {
    if (awake && robot.getStatus().isWakeUpForbidden) return Promise.resolve();
    const eventPrefix = `ALMotion/Stiffness/${awake ? 'wakeUp' : 'rest'}`;
    return new Promise((resolve) => {
      robot.power.setAwake(awake, (isCompleted) => {
        isWakingUp = false;
        memory.setValue(`${eventPrefix}Finished`, isCompleted);
        resolve();
      });
      isWakingUp = awake;
      memory.setValue(`${eventPrefix}Started`, true);
    });
  }

  const methods = {
    rest: defineMethod('()', 'v', NO_ARGUMENTS, () => ({
      command: { name: 'rest' },
      execute: () => setAwake(false),
    })),
    wakeUp: defineMethod('()', 'v', NO_ARGUMENTS, () => ({
      command: { name: 'wake' },
      execute: () => setAwake(true),
    })),
    // The legs are stiff from the start of a wake-up.
    robotIsWakeUp: defineMethod('()', 'b', NO_ARGUMENTS, () => ({
      command: { name: 'getState' },
      execute: () => isWakingUp || robot.getStatus().awake,
    })),
  };
  return { methods, setAwake };
}
