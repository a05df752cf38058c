import fc from 'fast-check';

import { createSequences, STEPS } from './randomSequences';
import type { Step } from './steps/step';

const LONG_LINE = { characterCount: 80, animated: false };
const LONG_POSE = { poses: [{ angles: { HeadYaw: -90, HipPitch: -30 }, durationSec: 2 }] };
const TWO_LONG_POSES = { poses: [...LONG_POSE.poses, ...LONG_POSE.poses] };

/** Each step takes the delay after it and its argument. What is left out is random. */
const {
  blockPath,
  blockThread,
  changePower,
  disconnect,
  driveBriefly,
  driveForward,
  faceLeft,
  fallAsleep,
  interruptTilt,
  leaveApp,
  movePosture,
  playAction,
  playSpeech,
  pressPadAgain,
  pressStop,
  refuseCommand,
  releasePad,
  resetLink,
  setVolume,
  stallLink,
  stallNextCommand,
  stallSensor,
} = STEPS;

const completeSleep = changePower(4500, ['sleep', 'confirm']);

/** Returns `steps` in order, half of the time with one random step somewhere among them. */
function defineScenario(...steps: fc.Arbitrary<Step>[]) {
  return fc
    .tuple(fc.tuple(...steps), fc.nat(steps.length), createSequences({}, 1))
    .map(([sequence, index, extraSteps]) => sequence.toSpliced(index, 0, ...extraSteps));
}

/** Orders of events that a random sequence reaches too seldom. The rules are the same. */
export const SCENARIOS = {
  'a pause': defineScenario(driveForward(), stallLink(0, { durationMs: 2000 })),
  'a release into a stall': defineScenario(
    stallNextCommand(0, { durationMs: 4000 }),
    driveForward(250),
    releasePad(),
  ),
  'a pad pressed again': defineScenario(
    driveForward(0),
    pressPadAgain(800),
    pressStop(),
    pressPadAgain(),
  ),
  'a shake': defineScenario(
    driveForward(),
    interruptTilt(450, { status: 'unstable' }),
    releasePad(),
  ),
  'a press just after the robot fell asleep': defineScenario(fallAsleep(300, 4000), driveForward()),
  'a press just after Sleep': defineScenario(
    changePower(200, ['sleep', 'confirm']),
    driveForward(),
  ),
  'an obstacle': defineScenario(driveForward(800), blockPath()),
  'a stalled sensor': defineScenario(
    driveForward(100),
    stallSensor(0, 1500),
    blockThread(0, 600),
    driveForward(),
  ),
  'Face steps and a drive': defineScenario(
    faceLeft(100),
    faceLeft(100),
    faceLeft(30),
    driveBriefly(),
  ),
  'Waist centre before a second pose': defineScenario(
    playAction(1000, [TWO_LONG_POSES]),
    movePosture(0, ['waistCenter']),
  ),
  'Waist centre and a drive in a pose': defineScenario(
    playAction(1000, [LONG_POSE]),
    movePosture(600, ['waistCenter']),
    driveBriefly(),
  ),
  'a Face step late in a pose': defineScenario(
    playAction(1800, [LONG_POSE]),
    faceLeft(1300),
    driveForward(),
  ),
  'a drive in a pose whose replies stall': defineScenario(
    stallNextCommand(0, { durationMs: 1000, direction: 'toPhone' }),
    playAction(600, [LONG_POSE]),
    driveBriefly(),
  ),
  'locking an idle phone': defineScenario(faceLeft(3600), leaveApp(100, 60), faceLeft()),
  'two volume changes': defineScenario(setVolume(0), setVolume(0)),
  'Disconnect before a retry': defineScenario(resetLink(300), disconnect(0, 1500)),
  'a line from a lost connection': defineScenario(
    playSpeech(300, [LONG_LINE]),
    resetLink(2600),
    pressStop(),
  ),
  'a prompt from a lost connection': defineScenario(
    changePower(0, ['sleep', 'none']),
    resetLink(2600),
    driveForward(),
  ),
  'a Face step behind a stalled STOP': defineScenario(
    pressStop(0),
    stallNextCommand(0, { durationMs: 5000, direction: 'toRobot' }),
    faceLeft(),
  ),
  'an action that wakes the robot': defineScenario(
    completeSleep,
    playAction(7000, [LONG_POSE, 'confirm']),
  ),
  'a wake-up that is refused': defineScenario(
    completeSleep,
    refuseCommand(0, { commandName: 'wake', durationMs: 1500 }),
    playAction(2000, [LONG_POSE, 'confirm']),
    changePower(0, ['wake', 'confirm']),
  ),
  'a line during a power change': defineScenario(
    completeSleep,
    changePower(450, ['sleep', 'confirm']),
    playSpeech(250, [LONG_LINE]),
    leaveApp(),
  ),
  'a Sleep that arrives after a reconnection': defineScenario(
    stallNextCommand(0, { durationMs: 12_000, exemptsNewConnections: true }),
    changePower(10_000, ['sleep', 'confirm']),
    driveForward(),
  ),
  'one missed ping': defineScenario(faceLeft(2600), stallLink(0, { durationMs: 4000 })),
  'a wake-up that is declined': defineScenario(
    completeSleep,
    playAction(0, [LONG_POSE, 'cancel']),
    changePower(0, ['wake', 'confirm']),
  ),
};
