import { z } from 'zod';

import type { SimulatedRobot } from '../../robot/simulatedRobot';
import { defineMethod, NO_ARGUMENTS, type NaoqiMethod, type ServiceMethods } from '../naoqiMethod';

const SYSTEM_VERSIONS = { '2.5': '2.5.10.7', '2.9': '2.9.5.172' };

/** One `getState` takes several calls, of which only `robotIsWakeUp` is logged. */
export function defineStateGetter(returnSignature: string, execute: () => unknown): NaoqiMethod {
  return defineMethod('()', returnSignature, NO_ARGUMENTS, () => ({
    faultName: 'getState',
    execute,
  }));
}

export function createAudioService(robot: SimulatedRobot): ServiceMethods {
  return {
    getOutputVolume: defineStateGetter('i', () => robot.getStatus().volume),
    setOutputVolume: defineMethod('(i)', 'v', z.tuple([z.int().min(0).max(100)]), ([volume]) => ({
      command: { name: 'setVolume', payload: { value: volume } },
      execute: () => robot.updateStatus({ volume }),
    })),
  };
}

export function createBatteryService(robot: SimulatedRobot): ServiceMethods {
  return {
    getBatteryCharge: defineStateGetter('i', () => {
      const { batteryPercent } = robot.getStatus();
      if (batteryPercent === undefined) throw new Error('No battery reading');
      return batteryPercent;
    }),
  };
}

export function createSystemService(naoqiVersion: keyof typeof SYSTEM_VERSIONS): ServiceMethods {
  return {
    robotName: defineMethod('()', 's', NO_ARGUMENTS, () => ({ execute: () => 'Pepper' })),
    systemVersion: defineMethod('()', 's', NO_ARGUMENTS, () => ({
      execute: () => SYSTEM_VERSIONS[naoqiVersion],
    })),
  };
}
