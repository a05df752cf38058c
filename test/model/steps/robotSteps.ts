import fc from 'fast-check';

import { defineStep, NO_ARGUMENT } from './step';
import type { System } from '../system';

const stallArbitrary = fc.record({
  durationMs: fc.constantFrom(300, 1000, 1000, 2000, 3500, 8000),
  direction: fc.constantFrom(undefined, undefined, 'toRobot', 'toPhone'),
});

const slowdownArbitrary = fc.constantFrom(
  { oneWayDelayMs: 400, durationMs: 2000 },
  { oneWayDelayMs: 1600, durationMs: 2000 },
  { oneWayDelayMs: 1600, durationMs: 12_000 },
);

const refusalArbitrary = fc.record({
  commandName: fc.constantFrom('drive', 'drive', 'setJoints', 'getJoints', 'say', 'wake', 'rest'),
  durationMs: fc.constantFrom(300, 1500),
});

function stallLink({ model, link }: System, { durationMs, ...options }) {
  model.emitEvent('onDisturbance', durationMs);
  link.stallDelivery(durationMs, options);
}

/** What the link and the robot do unasked. */
export const ROBOT_STEPS = {
  stallLink: defineStep('stallLink', stallArbitrary, stallLink),
  /** The worst moment for a stall is just after the reply that proves the link good. */
  stallNextCommand: defineStep('stallNextCommand', stallArbitrary, (system, stall) => {
    const unsubscribe = system.model.subscribeToCommands(({ type }) => {
      if (type === 'ping') return;
      unsubscribe();
      stallLink(system, stall);
    });
  }),
  slowLink: defineStep(
    'slowLink',
    slowdownArbitrary,
    ({ model, link }, { oneWayDelayMs, durationMs }) => {
      model.emitEvent('onDisturbance', durationMs + link.oneWayDelayMs + oneWayDelayMs);
      link.oneWayDelayMs += oneWayDelayMs;
      setTimeout(() => (link.oneWayDelayMs -= oneWayDelayMs), durationMs);
    },
  ),
  resetLink: defineStep('resetLink', NO_ARGUMENT, ({ model, link }) => {
    model.emitEvent('onLinkReset');
    link.resetConnections();
  }),
  refuseCommand: defineStep(
    'refuseCommand',
    refusalArbitrary,
    (system, { commandName, durationMs }) => {
      system.model.emitEvent('onDisturbance', durationMs, { mayRefuse: true });
      system.faults.setFault(commandName, { type: 'refuse' });
      setTimeout(system.restoreCommand, durationMs, commandName);
    },
  ),
  blockPath: defineStep('blockPath', fc.constant(400), ({ model, robot }, durationMs) => {
    model.emitEvent('onDisturbance', durationMs, { mayRefuse: true });
    robot.updateStatus({ hasObstacle: true });
    setTimeout(robot.updateStatus, durationMs, { hasObstacle: false });
  }),
  /** As when someone presses a Pepper's chest button twice, and later again. */
  fallAsleep: defineStep(
    'fallAsleep',
    fc.constantFrom(500, 4000),
    ({ model, robot }, durationMs) => {
      model.emitEvent('onDisturbance', durationMs, { mayRefuse: true });
      robot.updateStatus({ awake: false });
      setTimeout(robot.updateStatus, durationMs, { awake: true });
    },
  ),
};
