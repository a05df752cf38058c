import fc from 'fast-check';

import { defineStep, NO_ARGUMENT } from './step';
import type { System } from '../system';

const PAD_SIDES = ['left', 'right'] as const;

const padSideArbitrary = fc.constantFrom(...PAD_SIDES);
/** Both sides of the dead zone, the start zone and the 60° limit, for both neutral angles. */
const tiltArbitrary = fc.record({
  pitchDeg: fc.constantFrom(0, 0, 20, 8, 9, -8, -9, 25, 26, -20, -30, 45, 60, 61, -61, -80),
  rollDeg: fc.constantFrom(0, 0, 0, 0, 0, 8, -15, 25, -26, 60, -61),
});

function pressPad({ model, stores }: System, side) {
  if (model.heldPads.has(side)) return;
  model.emitEvent('onPadPress', side);
  stores.motion.pressPad(side);
}

function releasePad({ model, stores }: System, side) {
  if (!model.heldPads.has(side)) return;
  model.emitEvent('onPadRelease', side);
  stores.motion.releasePad(side);
}

function releaseBothPads(system: System) {
  PAD_SIDES.forEach((side) => releasePad(system, side));
}

function pressBothPads(system: System) {
  releaseBothPads(system);
  PAD_SIDES.forEach((side) => pressPad(system, side));
}

export const DRIVE_STEPS = {
  pressPad: defineStep('pressPad', padSideArbitrary, pressPad),
  releasePad: defineStep('releasePad', padSideArbitrary, releasePad),
  pressPadAgain: defineStep('pressPadAgain', padSideArbitrary, (system, side) => {
    releasePad(system, side);
    pressPad(system, side);
  }),
  pressBothPads: defineStep('pressBothPads', NO_ARGUMENT, pressBothPads),
  driveForward: defineStep('driveForward', NO_ARGUMENT, (system) => {
    system.services.tiltSensor.setTilt({ pitchDeg: system.neutralPitchDeg + 20 });
    pressBothPads(system);
  }),
  driveBriefly: defineStep('driveBriefly', fc.constantFrom(20, 150, 400), (system, durationMs) => {
    pressBothPads(system);
    setTimeout(releaseBothPads, durationMs, system);
  }),
  setTilt: defineStep('setTilt', tiltArbitrary, ({ services }, tilt) =>
    services.tiltSensor.setTilt(tilt),
  ),
  pressAtTilt: defineStep('pressAtTilt', tiltArbitrary, (system, tilt) => {
    system.services.tiltSensor.setTilt(tilt);
    pressBothPads(system);
  }),
  /** One reading without a steering tilt, between two that steer. */
  interruptTilt: defineStep(
    'interruptTilt',
    fc.constantFrom(
      { status: 'unstable' },
      { status: 'portrait' },
      { status: 'sideUnknown' },
      { status: 'measured', tilt: { pitchDeg: 61, rollDeg: 0 } },
    ),
    ({ services: { tiltSensor }, neutralPitchDeg }, reading) => {
      tiltSensor.setReading(reading);
      setTimeout(tiltSensor.setTilt, 60, { pitchDeg: neutralPitchDeg + 20 });
    },
  ),
  setNeutralAngle: defineStep(
    'setNeutralAngle',
    fc.constantFrom('flat', 'raised'),
    (system, neutralAngle) => {
      // The setting is on another screen.
      releaseBothPads(system);
      system.neutralPitchDeg = neutralAngle === 'raised' ? -30 : 0;
      system.model.emitEvent('onNeutralAngle', neutralAngle);
      system.stores.preferences.getState().updatePreferences({ neutralAngle });
    },
  ),
  cancelGesture: defineStep('cancelGesture', NO_ARGUMENT, ({ model, stores }) => {
    model.emitEvent('onGestureCancel');
    stores.motion.interruptDriving();
  }),
};
