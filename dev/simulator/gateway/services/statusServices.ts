import { z } from 'zod';

import type { SimulatedRobot } from '../../robot/simulatedRobot';
import { defineMethod, NO_ARGUMENTS, type NaoqiMethod, type ServiceMethods } from '../naoqiMethod';

const BODY_TYPE_KEY = 'RobotConfig/Body/Type';
const CHARGING_FLAP_KEY = 'Device/SubDeviceList/Platform/ILS/Sensor/Value';

/** One `getState` takes four calls, of which only `robotIsWakeUp` is logged. */
function defineStateGetter(returnSignature: string, execute: () => unknown): NaoqiMethod {
  return defineMethod('()', returnSignature, NO_ARGUMENTS, () => ({
    faultName: 'getState',
    execute,
  }));
}

/** The stiffness methods of ALMotion. */
export function createPowerMethods(robot: SimulatedRobot): ServiceMethods {
  function defineTransition(name: 'rest' | 'wake'): NaoqiMethod {
    return defineMethod('()', 'v', NO_ARGUMENTS, () => ({
      command: { name },
      execute: () =>
        new Promise<void>((resolve) => robot.power.setAwake(name === 'wake', () => resolve())),
    }));
  }

  return {
    rest: defineTransition('rest'),
    wakeUp: defineTransition('wake'),
    robotIsWakeUp: defineMethod('()', 'b', NO_ARGUMENTS, () => ({
      command: { name: 'getState' },
      execute: () => robot.getStatus().awake,
    })),
  };
}

export function createAutonomousLifeService(
  robot: SimulatedRobot,
  isSetupWizardUnfinished: boolean,
): ServiceMethods {
  function setLifeEnabled(enabled: boolean): Promise<void> {
    if (isSetupWizardUnfinished) {
      throw new Error('setState is forbidden until the getting started wizard is finished');
    }
    if (enabled && robot.getStatus().autonomousLife) {
      throw new Error('state=solitary can be set only from state=disabled');
    }
    return new Promise((resolve) => robot.power.setAutonomousLife(enabled, () => resolve()));
  }

  return {
    getState: defineStateGetter('s', () =>
      robot.getStatus().autonomousLife ? 'solitary' : 'disabled',
    ),
    setState: defineMethod(
      '(s)',
      'v',
      z.tuple([z.enum(['solitary', 'disabled'])]),
      ([lifeState]) => ({
        command: { name: 'setAutonomousLife', payload: { on: lifeState === 'solitary' } },
        execute: () => setLifeEnabled(lifeState === 'solitary'),
      }),
    ),
  };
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

/** The app's first read of the body type identifies the robot, and each later one is a ping. */
export function createMemoryService(robot: SimulatedRobot, bodyType: string): ServiceMethods {
  let bodyTypeReadCount = 0;
  return {
    getData: defineMethod(
      '(s)',
      'm',
      z.tuple([z.enum([BODY_TYPE_KEY, CHARGING_FLAP_KEY])]),
      ([key]) => {
        if (key === CHARGING_FLAP_KEY) {
          return { execute: () => Number(robot.getStatus().isChargingFlapOpen) };
        }
        bodyTypeReadCount += 1;
        return {
          command: bodyTypeReadCount > 1 ? { name: 'ping' } : undefined,
          execute: () => bodyType,
        };
      },
    ),
  };
}
