import fc from 'fast-check';

import { advanceTime, connectToPepper } from '../../../../test/naoqi/inMemoryPepper';

/** Shorter than every move, animation and line below. */
const STOP_DURATION_MS = 1200;

const COMMANDS = [
  ['sendDriveCommand', { linear: 0.3, turn: 0 }],
  ['sendDriveCommand', { linear: 0, turn: 0 }],
  ['setJoints', { HeadYaw: 60, LShoulderPitch: 0 }, 5],
  ['setJoints', { HipPitch: -10, LShoulderPitch: 40 }, 5],
  ['retargetJoints', { HeadYaw: -60 }, 5, 12],
  ['retargetJoints', { HipPitch: -30 }, 2, 15],
  ['playAnimation', 'Hey_1'],
  ['startSpeech', { text: 'Hello', animated: false }],
  ['startSpeech', { text: 'Bonjour', animated: true, language: 'fr' }],
  ['stopJoints'],
  ['stopMotion'],
  ['stopSpeech'],
] as const;

/** Each step delays one kind of call on the robot, so that later calls overtake it. */
const stepsArbitrary = fc.array(
  fc.record({
    command: fc.constantFrom(...COMMANDS),
    delayedName: fc.constantFrom('drive', 'setJoints', 'say', 'stop'),
    delayMs: fc.constantFrom(0, 30),
    pauseMs: fc.constantFrom(0, 10, 50, 300),
  }),
  { maxLength: 10 },
);

async function assertAfterAnySequence(assertPepper) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const pepper = await connectToPepper({
      speechMsPerCharacter: Infinity,
      speechPreparationMs: 200,
    });
    for (const { command, delayedName, delayMs, pauseMs } of steps) {
      const [method, ...args] = command;
      pepper.faults.setFault(delayedName, { type: 'delay', delayMs });
      pepper.client[method](...args).catch((error) => pepper.errors.push(error));
      if (pauseMs > 0) await advanceTime(pauseMs);
    }
    await assertPepper(pepper);
    expect(pepper.errors).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
}

test('the stops leave the robot still, silent and in its own language', async () => {
  await assertAfterAnySequence(async ({ client, robot }) => {
    void client.stopMotion();
    void client.stopSpeech();
    await advanceTime(STOP_DURATION_MS);

    expect([robot.base.isMoving(), robot.joints.isMoving()]).toEqual([false, false]);
    expect(robot.speech.getUtterance()).toBeUndefined();
    expect(robot.getStatus()).toMatchObject({ isGesturing: false, languageName: 'English' });
  });
});

test.each([
  ['setJoints', [1]],
  ['retargetJoints', [100, 1]],
])('the last move, by %s, reaches its target', async (method, timingArgs) => {
  await assertAfterAnySequence(async ({ client, robot }) => {
    void client[method]({ HeadYaw: 33 }, ...timingArgs);
    await advanceTime(STOP_DURATION_MS + 1000);

    expect(robot.joints.getAngle('HeadYaw')).toBe(33);
  });
});

test('the last line is the one that is spoken', async () => {
  await assertAfterAnySequence(async ({ client, robot }) => {
    const utterance = { text: 'Goodbye', animated: false };
    void client.startSpeech(utterance);
    await advanceTime(STOP_DURATION_MS);

    expect(robot.speech.getUtterance()).toEqual(utterance);
  });
});
