import fc from 'fast-check';

import type { System } from '../system';

export interface Step {
  runStep: (system: System) => unknown;
  /** The time until the next step. */
  delayMs: number;
}

export const NO_ARGUMENT = fc.constant(undefined);

const DELAYS_MS = [0, 0, 10, 30, 100, 100, 250, 250, 450, 800, 1300, 2600];

/**
 * Defines one kind of step. `runStep` tells the model first, and then the app or the robot. The
 * result generates such steps, with a random delay and argument unless it is given them.
 */
export function defineStep<Argument>(
  name: string,
  argumentArbitrary: fc.Arbitrary<Argument>,
  runStep: (system: System, argument: Argument) => unknown,
) {
  return (fixedDelayMs?: number, fixedArgument?: Argument): fc.Arbitrary<Step> =>
    fc.tuple(fc.constantFrom(...DELAYS_MS), argumentArbitrary).map((randomValues) => {
      const delayMs = fixedDelayMs ?? randomValues[0];
      const argument = fixedArgument ?? randomValues[1];
      return {
        runStep: (system) => runStep(system, argument),
        delayMs,
        toString: () => `\n${name}(${delayMs}, ${JSON.stringify(argument)})`,
      };
    });
}
