import fc from 'fast-check';

import { STAND_POSTURE } from '@/lib/joints/postures';

import { defineStep, NO_ARGUMENT } from './step';
import type { PostureRequest } from '../events';
import { createAction, createText } from '../playbackRequests';
import type { System } from '../system';

const STAND_ANGLES = Object.fromEntries(
  Object.entries(STAND_POSTURE).filter(([jointName]) => !jointName.startsWith('Head')),
);

const POSTURE_REQUESTS: Record<string, PostureRequest> = {
  faceLeft: { type: 'step', angles: { HeadYaw: 10 } },
  faceRight: { type: 'step', angles: { HeadYaw: -10 } },
  faceUp: { type: 'step', angles: { HeadPitch: -10 } },
  faceDown: { type: 'step', angles: { HeadPitch: 10 } },
  faceCenter: { type: 'absolute', angles: { HeadYaw: 0, HeadPitch: 0 } },
  leanForward: { type: 'step', angles: { HipPitch: -5 } },
  leanBack: { type: 'step', angles: { HipPitch: 5 } },
  waistCenter: { type: 'absolute', angles: { HipPitch: 0, HipRoll: 0 } },
  stand: { type: 'absolute', angles: STAND_ANGLES },
};

/** Far apart, and partly beyond the coupled limits. */
const poseArbitrary = fc.record({
  angles: fc.constantFrom(
    {},
    { HeadYaw: 119, HeadPitch: 25, HipRoll: 20 },
    { HeadYaw: -90, HeadPitch: 10, HipPitch: -30 },
    { HeadPitch: 25, LElbowYaw: -100, LElbowRoll: -89, RElbowYaw: 100, RElbowRoll: 89 },
  ),
  durationSec: fc.constantFrom(0.2, 0.5, 2),
});

const actionArbitrary = fc.record({
  characterCount: fc.constantFrom(0, 0, 5, 25),
  moveWhileSpeaking: fc.boolean(),
  excludesHead: fc.constantFrom(false, false, true),
  delaySec: fc.constantFrom(0, 0, 0.8),
  poses: fc.array(poseArbitrary, { minLength: 1, maxLength: 3 }),
});

/** How the operator answers the prompt that a press may open. */
const answerArbitrary = fc.constantFrom('confirm', 'confirm', 'cancel', 'none');

function closeDialog({ model, stores }: System, isConfirmed: boolean) {
  model.emitEvent('onDialogClose', isConfirmed);
  stores.dialogs.getState().closeDialog(isConfirmed ? 'confirm' : undefined);
}

/** Defines the press of a button that a dialog covers, so the operator first cancels any dialog. */
function definePress(name: string, argumentArbitrary, pressButton) {
  const arbitrary = fc.tuple(argumentArbitrary, answerArbitrary);
  return defineStep(name, arbitrary, async (system, [argument, answer]) => {
    closeDialog(system, false);
    await system.clock.tickAsync(0);
    pressButton(system, argument);
    await system.clock.tickAsync(0);
    system.model.checkRules();
    if (answer !== 'none') closeDialog(system, answer === 'confirm');
  });
}

function announcePlayback(system: System, fields) {
  const request = {
    id: ++system.requestCount,
    characterCount: 0,
    delaySec: 0,
    poses: [],
    ...fields,
  };
  system.model.emitEvent('onPlayPress', request);
  return request;
}

function playAction(system: System, fields) {
  system.stores.playback.getState().playAction(createAction(announcePlayback(system, fields)));
}

function requestPowerChange({ model, stores }: System, change) {
  // The selected half of the Autonomous Life switch does nothing.
  const isLifeEnabled = model.context.robotState?.autonomousLife;
  if (change === (isLifeEnabled ? 'enableAutonomousLife' : 'disableAutonomousLife')) return;
  model.emitEvent('onPowerPress', change);
  stores.power.getState().requestPowerChange(change);
}

function movePosture({ model, stores }: System, moveName) {
  model.emitEvent('onPosturePress', POSTURE_REQUESTS[moveName]);
  stores.posture.getState().movePosture(moveName);
}

export const BUTTON_STEPS = {
  movePosture: definePress(
    'movePosture',
    fc.constantFrom(...Object.keys(POSTURE_REQUESTS)),
    movePosture,
  ),
  faceLeft: definePress('faceLeft', fc.constant('faceLeft'), movePosture),
  tapPicture: definePress(
    'tapPicture',
    fc.record({ HeadYaw: fc.constantFrom(25, -25), HeadPitch: fc.constantFrom(0, 20, -20) }),
    ({ model, stores }, angles) => {
      model.emitEvent('onPosturePress', { type: 'tap', angles });
      stores.posture.getState().turnHead(angles.HeadYaw, angles.HeadPitch);
    },
  ),
  playSpeech: definePress(
    'playSpeech',
    fc.record({ characterCount: fc.constantFrom(5, 80), animated: fc.boolean() }),
    (system, fields) => {
      const text = createText(announcePlayback(system, fields));
      system.stores.playback.getState().playSpeech({ text, animated: fields.animated });
    },
  ),
  playAction: definePress('playAction', actionArbitrary, playAction),
  playAnimation: definePress('playAnimation', NO_ARGUMENT, (system) => {
    if (system.isPepper) playAction(system, { isAnimation: true });
  }),
  changePower: definePress(
    'changePower',
    fc.constantFrom('sleep', 'wake', 'enableAutonomousLife', 'disableAutonomousLife'),
    requestPowerChange,
  ),
  setVolume: definePress('setVolume', fc.nat(100), ({ model, stores }, volume) => {
    model.emitEvent('onVolumeChange', volume);
    stores.volume.getState().setVolume(volume);
  }),
  requestImage: definePress('requestImage', NO_ARGUMENT, ({ isPepper, model, stores }) => {
    // A Pepper's frames use a second connection.
    if (isPepper) return;
    model.emitEvent('onImagePress');
    stores.camera.getState().fetchFrame();
  }),
  openDialog: defineStep('openDialog', fc.constantFrom(200, 1000), (system, durationMs) => {
    system.model.emitEvent('onDialogOpen');
    system.stores.dialogs.getState().showDialog({ title: { key: 'common.close' }, choices: [] });
    setTimeout(closeDialog, durationMs, system, false);
  }),
  answerDialog: defineStep('answerDialog', fc.boolean(), closeDialog),
  pressStop: defineStep('pressStop', NO_ARGUMENT, ({ model, stores }) => {
    model.emitEvent('onStopPress');
    stores.motion.stopRobot();
    model.emitEvent('onStopReturn');
  }),
};
