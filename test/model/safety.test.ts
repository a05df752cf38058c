import { install } from '@sinonjs/fake-timers';
import fc from 'fast-check';

import type { Environment } from './context';
import { RANDOM_SEQUENCES } from './randomSequences';
import { SCENARIOS } from './scenarios';
import { pressConnect, setRemoteFocused } from './steps/phoneSteps';
import type { Step } from './steps/step';
import { createSystem, type System } from './system';

/** For each client and kind of random sequence. */
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 10);
/** For each client, scenario and round trip. */
const SCENARIO_RUN_COUNT = Math.ceil(SEQUENCE_COUNT / 10);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const ROUND_TRIPS_MS = [4, 40, 40, 150, 500];
const CHECK_INTERVAL_MS = 50;
/** Lets the last steps reach their timeouts and targets. */
const FINAL_DELAY_MS = 5000;

const ROBOT_TYPES_BY_CLIENT = {
  'Socket.IO': ['socketIo', 'socketIo', 'minimalSocketIo'],
  NAOqi: ['gatewayPepper', 'qiPepper'],
};

jest.setTimeout(Math.max(120_000, SEQUENCE_COUNT * 1000));

let clock;
beforeAll(() => {
  // Jest's fake timers cannot simulate a blocked thread.
  const toFake = [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'Date',
    'performance',
  ];
  clock = install({ toFake });
});
afterAll(() => clock.uninstall());

async function advanceTime({ model }: System, durationMs: number) {
  await clock.tickAsync(0);
  model.checkRules();
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= CHECK_INTERVAL_MS) {
    await clock.tickAsync(Math.min(remainingMs, CHECK_INTERVAL_MS));
    model.checkRules();
  }
}

async function runSequence(environment: Environment, steps: Step[]) {
  clock.reset();
  const system = await createSystem(environment, clock);
  pressConnect(system);
  while (!system.model.context.connection) await clock.tickAsync(CHECK_INTERVAL_MS);
  setRemoteFocused(system, true);
  for (const { runStep, delayMs } of steps) {
    await runStep(system);
    await advanceTime(system, delayMs);
  }
  await advanceTime(system, FINAL_DELAY_MS);
  expect(system.services.reporter.errors).toEqual([]);
}

describe.each(Object.entries(ROBOT_TYPES_BY_CLIENT))('with the %s client', (_name, robotTypes) => {
  function checkSequences(
    stepsArbitrary: fc.Arbitrary<Step[]>,
    roundTripsMs: number[],
    sequenceCount: number,
    seedOffset: number,
  ) {
    const environmentArbitrary = fc.record({
      robotType: fc.constantFrom(...robotTypes),
      roundTripMs: fc.constantFrom(...roundTripsMs),
      driveHandlerMs: fc.constantFrom(0, 20, 20, 20, 20, 60),
    });
    return fc.assert(fc.asyncProperty(environmentArbitrary, stepsArbitrary, runSequence), {
      numRuns: sequenceCount,
      // With one seed, every call would get the same environments.
      seed: 1000 * SEED + seedOffset,
      unbiased: true,
      includeErrorInReport: true,
    });
  }

  Object.entries(SCENARIOS).forEach(([name, stepsArbitrary], scenarioIndex) => {
    test(`no rule is broken around ${name}`, async () => {
      for (const [index, roundTripMs] of ROUND_TRIPS_MS.entries()) {
        const seedOffset = scenarioIndex * ROUND_TRIPS_MS.length + index;
        await checkSequences(stepsArbitrary, [roundTripMs], SCENARIO_RUN_COUNT, seedOffset);
      }
    });
  });

  Object.entries(RANDOM_SEQUENCES).forEach(([name, stepsArbitrary], index) => {
    test(`no rule is broken by ${name}`, () =>
      checkSequences(stepsArbitrary, ROUND_TRIPS_MS, SEQUENCE_COUNT, index));
  });
});
