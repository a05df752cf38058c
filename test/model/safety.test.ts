import fc from 'fast-check';

import { createI18n } from '@/i18n';
import { RobotError } from '@/lib/robot/robotError';
import { waitForDuration } from '@/lib/timers';
import { createAppStores, loadAppStores } from '@/store/appStores';

import { SafetyModel } from './safetyModel';
import { stepArbitrary } from './steps';
import { createFakeServices } from '../fakes/fakeServices';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const MAX_STEP_COUNT = 60;
const CONNECT_DURATION_MS = 50;

jest.setTimeout(Math.max(60_000, SEQUENCE_COUNT * 50));
jest.useFakeTimers();

const i18n = createI18n();

async function createSystem() {
  const model = new SafetyModel();
  const services = createFakeServices(async (_ip, signal) => {
    await waitForDuration(CONNECT_DURATION_MS, signal);
    if (signal.aborted) throw new RobotError('unreachable', 'The connection attempt was aborted');
    const { client, state } = model.openConnection();
    return { client, initialState: state };
  });
  const stores = createAppStores(services, i18n);
  await loadAppStores(stores, services);
  stores.lifecycle.getState().setRemoteFocused(true);
  stores.session.getState().connect('10.0.0.1');
  await jest.advanceTimersByTimeAsync(CONNECT_DURATION_MS);
  return { model, services, stores };
}

function checkResources({ model, services, stores }) {
  if (stores.session.getState().status !== 'disconnected') return;
  // The message about a lost link has the only timer that should outlive the connection.
  stores.messages.getState().dismissMessage();
  model.checkInvariant(jest.getTimerCount() === 0, 'A timer outlived its connection');
  model.checkInvariant(services.tiltSensor.getListenerCount() === 0, 'The sensor is still running');
}

async function findViolations(steps) {
  jest.clearAllTimers();
  const system = await createSystem();
  const finalStep = { runStep: () => system.stores.session.getState().disconnect() };
  for (const [stepIndex, step] of [...steps, finalStep].entries()) {
    await step.runStep({ ...system, stepIndex });
    await jest.advanceTimersByTimeAsync(0);
    system.model.checkState();
    checkResources(system);
  }
  return [...system.model.violations, ...system.services.reporter.errors];
}

test(`${SEQUENCE_COUNT} random sequences violate no safety invariant`, async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      expect(await findViolations(steps)).toEqual([]);
    }),
    { numRuns: SEQUENCE_COUNT, seed: SEED },
  );
});
