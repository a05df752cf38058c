import fc from 'fast-check';

import { defineStep } from './step';
import { ROBOT_IP } from '../../fakes/connectedStores';
import type { System } from '../system';

const durationArbitrary = fc.constantFrom(60, 400, 1500);

export function setRemoteFocused({ model, stores }: System, isFocused: boolean) {
  model.emitEvent('onRemoteFocusChange', isFocused);
  // The thumbs leave with the screen, and the app gets no release.
  if (!isFocused) model.heldPads.forEach((side) => model.emitEvent('onPadRelease', side));
  stores.lifecycle.setRemoteFocused(isFocused);
}

function setAppActive({ model, stores }: System, isActive: boolean) {
  if (isActive !== model.context.isAppActive) model.emitEvent('onAppActiveChange', isActive);
  stores.lifecycle.setAppActive(isActive);
}

export function pressConnect(system: System) {
  if (system.model.context.connection) return;
  setAppActive(system, true);
  system.model.emitEvent('onConnectPress');
  system.stores.session.getState().connect(ROBOT_IP);
}

/** Each of these is undone after its duration, while the next steps run. */
export const PHONE_STEPS = {
  leaveRemote: defineStep('leaveRemote', durationArbitrary, (system, durationMs) => {
    setRemoteFocused(system, false);
    setTimeout(setRemoteFocused, durationMs, system, true);
  }),
  leaveApp: defineStep('leaveApp', durationArbitrary, (system, durationMs) => {
    setAppActive(system, false);
    setTimeout(setAppActive, durationMs, system, true);
  }),
  disconnect: defineStep('disconnect', durationArbitrary, (system, durationMs) => {
    system.model.emitEvent('onDisconnectPress');
    system.stores.session.getState().disconnect();
    setTimeout(pressConnect, durationMs, system);
  }),
  failFatally: defineStep('failFatally', durationArbitrary, (system, durationMs) => {
    system.model.emitEvent('onStopPress');
    system.model.emitEvent('onDisconnectPress');
    system.model.emitEvent('onDialogClose', false);
    system.stores.lifecycle.handleFatalError();
    system.model.emitEvent('onStopReturn');
    setTimeout(pressConnect, durationMs, system);
  }),
  stallSensor: defineStep(
    'stallSensor',
    fc.constantFrom(300, 600, 1500),
    ({ services }, durationMs) => {
      services.tiltSensor.setStalled(true);
      setTimeout(services.tiltSensor.setStalled, durationMs, false);
    },
  ),
  /** Every timer that falls due meanwhile fires once, at the end. */
  blockThread: defineStep(
    'blockThread',
    fc.constantFrom(300, 600, 5000),
    ({ model, robot, clock }, durationMs) => {
      // The simulator shares the thread, and the two halves of its animation would come apart.
      if (robot.animations.getRunningPaths().length > 0) return;
      model.emitEvent('onDisturbance', durationMs);
      clock.jump(durationMs);
      model.emitEvent('onThreadBlock');
    },
  ),
};
