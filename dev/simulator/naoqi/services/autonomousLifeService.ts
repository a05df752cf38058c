import { z } from 'zod';

import { ABILITY_NAMES } from '../../robot/autonomousAbilities';
import type { SimulatedRobot } from '../../robot/simulatedRobot';
import { defineMethod, type ServiceMethods } from '../naoqiMethod';
import type { Motors } from './motors';
import { defineStateGetter } from './statusServices';

const abilityNameSchema = z.enum(ABILITY_NAMES);

/** Switching Life on wakes the robot, and switching it off rests the robot. */
export function createAutonomousLifeService(
  robot: SimulatedRobot,
  motors: Motors,
  isSetupWizardUnfinished: boolean,
): ServiceMethods {
  /** `getState` reports the new state from the start of a change. */
  let pendingEnabled: boolean | undefined;

  function getLifeState(): string {
    const { autonomousLife, isInSafeguard } = robot.getStatus();
    if (!(pendingEnabled ?? autonomousLife)) return 'disabled';
    return isInSafeguard ? 'safeguard' : 'solitary';
  }

  async function setLifeEnabled(enabled: boolean): Promise<void> {
    if (isSetupWizardUnfinished) {
      throw new Error('setState is forbidden until the getting started wizard is finished');
    }
    const { autonomousLife, awake } = robot.getStatus();
    if (enabled && autonomousLife) {
      throw new Error('state=solitary can be set only from state=disabled');
    }
    pendingEnabled = enabled;
    await Promise.all([
      new Promise((resolve) => robot.power.setAutonomousLife(enabled, resolve)),
      awake === enabled ? undefined : motors.setAwake(enabled),
    ]);
    pendingEnabled = undefined;
  }

  return {
    getState: defineStateGetter('s', getLifeState),
    setState: defineMethod(
      '(s)',
      'v',
      z.tuple([z.enum(['solitary', 'disabled'])]),
      ([lifeState]) => ({
        command: { name: 'setAutonomousLife', payload: { on: lifeState === 'solitary' } },
        execute: () => setLifeEnabled(lifeState === 'solitary'),
      }),
    ),
    getAutonomousAbilityEnabled: defineMethod(
      '(s)',
      'b',
      z.tuple([abilityNameSchema]),
      ([name]) => ({
        execute: () => robot.abilities.isEnabled(name),
      }),
    ),
    setAutonomousAbilityEnabled: defineMethod(
      '(sb)',
      'v',
      z.tuple([abilityNameSchema, z.boolean()]),
      ([name, enabled]) => ({
        execute: () => robot.abilities.setEnabled(name, enabled),
      }),
    ),
  };
}
