import fc from 'fast-check';

import { STAND_POSTURE } from '@/lib/joints/postures';

import { createActionButton, createPoses } from '../fixtures/buttons';

const padSide = fc.constantFrom('left', 'right');
const noArgument = fc.constant(undefined);
/** Biased toward the state in which the robot can be driven. */
const biasedBoolean = fc.constantFrom(true, true, true, false);

/** Defines one kind of step. `runStep` applies it to both the model and the real stores. */
function defineStep(name, weight, argumentArbitrary, runStep) {
  const arbitrary = argumentArbitrary.map((argument) => ({
    runStep: (context) => runStep(context, argument),
    toString: () => `${name}(${JSON.stringify(argument) ?? ''})`,
  }));
  return { weight, arbitrary };
}

function pressPad({ model, stores }, side) {
  if (!model.isRemoteFocused || model.heldPads.has(side)) return;
  model.heldPads.add(side);
  // The sample timeout counts from the press at the earliest.
  model.sensorStallTimeMs &&= Date.now();
  stores.drive.getState().pressPad(side);
}

function releasePad({ model, stores }, side) {
  if (!model.heldPads.has(side)) return;
  model.releasePad(side);
  stores.drive.getState().releasePad(side);
}

function startSequence({ model, stepIndex }) {
  model.sequenceId = stepIndex;
  model.arePosesCancelled = false;
}

const OPERATOR_STEPS = [
  defineStep('pressPad', 6, padSide, pressPad),
  defineStep('releasePad', 3, padSide, releasePad),
  defineStep('pressBothPadsAgain', 6, noArgument, (context) => {
    ['left', 'right'].forEach((side) => releasePad(context, side));
    ['left', 'right'].forEach((side) => pressPad(context, side));
  }),
  defineStep('setTilt', 3, fc.integer({ min: -60, max: 60 }), ({ services }, pitchDeg) => {
    services.tiltSensor.setTilt({ pitchDeg, rollDeg: pitchDeg / 2 });
  }),
  defineStep('cancelGesture', 1, noArgument, ({ model, stores }) => {
    model.requireRelease();
    stores.drive.getState().interruptDriving();
  }),
  defineStep('pressStop', 2, noArgument, ({ model, stores }) => {
    model.cancelActivities();
    stores.safety.getState().stopRobot();
  }),
  defineStep('playSpeech', 2, noArgument, (context) => {
    startSequence(context);
    const text = String(context.stepIndex);
    context.stores.playback.getState().playSpeech({ name: text, text, animated: false });
  }),
  defineStep(
    'playAction',
    5,
    fc.record({
      hasText: fc.boolean(),
      moveWhileSpeaking: fc.boolean(),
      delaySec: fc.constantFrom(0, 0.5),
    }),
    (context, { hasText, ...timing }) => {
      const { model, stores, stepIndex } = context;
      if (!model.isDriving) startSequence(context);
      const angles = { ...STAND_POSTURE, LWristYaw: stepIndex };
      const poses = createPoses(3, 0.4).map((pose) => ({ ...pose, angles }));
      const speechText = hasText ? String(stepIndex) : '';
      stores.playback.getState().playAction(createActionButton({ speechText, poses, ...timing }));
    },
  ),
  defineStep('stepFace', 2, noArgument, ({ model, stores }) => {
    model.isFaceStepRequested = true;
    stores.posture.getState().stepPosture('faceLeft');
  }),
  defineStep('fetchFrame', 1, noArgument, ({ stores }) => {
    stores.camera.getState().fetchFrame();
  }),
  defineStep('changeMotors', 1, fc.constantFrom('sleep', 'wake'), ({ stores }, change) => {
    stores.power.getState().requestMotorChange(change);
    stores.dialogs.getState().closeDialog('confirm');
  }),
  defineStep('closeDialog', 2, biasedBoolean, ({ stores }, isConfirmed) => {
    stores.dialogs.getState().closeDialog(isConfirmed ? 'confirm' : undefined);
  }),
  defineStep('setRemoteFocused', 3, biasedBoolean, ({ model, stores }, isFocused) => {
    model.isRemoteFocused = isFocused;
    // The fingers leave with the screen, and no release event arrives.
    if (!isFocused) ['left', 'right'].forEach((side) => model.releasePad(side));
    stores.lifecycle.getState().setRemoteFocused(isFocused);
  }),
  defineStep('setAppActive', 3, biasedBoolean, ({ model, stores }, isActive) => {
    if (model.isAppActive && !isActive) model.cancelActivities();
    model.isAppActive = isActive;
    stores.lifecycle.getState().setAppActive(isActive);
  }),
  defineStep('disconnect', 1, noArgument, ({ stores }) => stores.session.getState().disconnect()),
  defineStep('connect', 3, noArgument, ({ stores }) => {
    stores.session.getState().connect('10.0.0.1');
  }),
];

const ENVIRONMENT_STEPS = [
  defineStep(
    'advanceTime',
    16,
    fc.constantFrom(10, 50, 100, 250, 450, 800, 3500, 7000),
    (_context, durationMs) => jest.advanceTimersByTimeAsync(durationMs),
  ),
  defineStep(
    'setReplyMode',
    4,
    fc.constantFrom('accept', 'accept', 'refuse', 'stall'),
    ({ model }, replyMode) => {
      model.robot.replyMode = replyMode;
    },
  ),
  defineStep('setSensorRunning', 2, biasedBoolean, ({ model, services }, isRunning) => {
    services.tiltSensor.setStalled(!isRunning);
    model.sensorStallTimeMs = isRunning ? undefined : (model.sensorStallTimeMs ?? Date.now());
  }),
  defineStep('reportAwake', 4, biasedBoolean, ({ model }, awake) => {
    if (!awake) model.requireRelease();
    model.robot.reportState({ awake });
  }),
  defineStep('reportSpeechEnd', 2, noArgument, ({ model }) =>
    model.robot.reportState({ speaking: false }),
  ),
  defineStep('reportObstacle', 1, noArgument, ({ model }) => {
    if (model.isDriving) model.requireRelease();
    model.robot.reportError('blockedByObstacle', 'drive');
  }),
  defineStep('reportSpeechFailure', 1, noArgument, ({ model }) => {
    model.sequenceId = undefined;
    model.robot.reportError('refused', 'speech');
  }),
  defineStep('closeFromRobot', 1, noArgument, ({ model }) => model.robot.closeFromRobot()),
];

export const stepArbitrary = fc.oneof(...OPERATOR_STEPS, ...ENVIRONMENT_STEPS);
