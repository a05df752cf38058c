import fc from 'fast-check';

import { BUTTON_STEPS } from './steps/buttonSteps';
import { DRIVE_STEPS } from './steps/driveSteps';
import { PHONE_STEPS } from './steps/phoneSteps';
import { ROBOT_STEPS } from './steps/robotSteps';

export const STEPS = { ...DRIVE_STEPS, ...BUTTON_STEPS, ...PHONE_STEPS, ...ROBOT_STEPS };

/** Every step has the weight 1 unless `weights` names it. */
export function createSequences(
  weights: Partial<Record<keyof typeof STEPS, number>>,
  maxLength = 60,
) {
  const choices = Object.entries(STEPS).map(([name, createStep]) => ({
    arbitrary: createStep(),
    weight: weights[name] ?? 1,
  }));
  return fc.array(fc.oneof(...choices), { maxLength, size: 'max' });
}

/** Uniformly random steps would rarely meet an activity in progress, so each of these favors some. */
export const RANDOM_SEQUENCES = {
  'mostly driving': createSequences({
    driveForward: 18,
    pressAtTilt: 5,
    setTilt: 4,
    pressPadAgain: 4,
    releasePad: 3,
    interruptTilt: 3,
    stallLink: 3,
    stallSensor: 2,
    blockThread: 2,
  }),
  'mostly joint moves': createSequences({
    movePosture: 14,
    faceLeft: 8,
    tapPicture: 3,
    playAction: 14,
    playSpeech: 5,
    playAnimation: 3,
    driveBriefly: 7,
    pressStop: 3,
    stallLink: 2,
  }),
  'mostly power changes': createSequences({
    changePower: 12,
    playAction: 8,
    movePosture: 5,
    driveForward: 4,
    releasePad: 3,
    pressStop: 5,
    answerDialog: 3,
    fallAsleep: 2,
    resetLink: 2,
  }),
  'mostly link faults': createSequences({
    stallLink: 7,
    resetLink: 3,
    refuseCommand: 3,
    leaveApp: 3,
    pressStop: 4,
    faceLeft: 6,
    playAction: 6,
    playSpeech: 6,
    setVolume: 3,
    changePower: 2,
    driveForward: 3,
    releasePad: 3,
  }),
};
