import type { DriveIntent } from './driveIntent';
import type { Actuator } from '../../inMemory/wire';
import { type ModelContext, getAgeMs } from '../context';
import type { Rules } from '../events';

/** For the phone to learn that its own move or line has ended. */
const IDLE_DELAY_MS = 1500;

const ACTUATORS_BY_COMMAND_TYPE = {
  drive: 'wheels',
  move: 'joints',
  animation: 'joints',
  speech: 'speech',
};

/** Apart from STOP, a phone stops only what it started. Another phone may be using the robot. */
export function createIdleRules(context: ModelContext, intent: DriveIntent): Rules {
  const { robot } = context.testbed;
  const usedAtMs = { wheels: -Infinity, joints: -Infinity, speech: -Infinity };
  let hasUnstoppedLine = false;

  function isInUse(actuator: Actuator) {
    return getAgeMs(usedAtMs[actuator]) <= IDLE_DELAY_MS;
  }

  function extendUse(actuator: Actuator, timeMs = Date.now()) {
    if (isInUse(actuator)) markUse(actuator, timeMs);
  }

  function markUse(actuator: Actuator, timeMs = Date.now()) {
    usedAtMs[actuator] = Math.max(usedAtMs[actuator], timeMs);
  }

  function extendAllUses(durationMs: number) {
    Object.keys(usedAtMs).forEach((actuator) => extendUse(actuator, Date.now() + durationMs));
  }

  return {
    onStopPress: () => Object.keys(usedAtMs).forEach((actuator) => markUse(actuator)),
    onDisturbance: extendAllUses,
    onCommand(command) {
      const actuator = ACTUATORS_BY_COMMAND_TYPE[command.type];
      if (actuator) markUse(actuator);
      if (actuator === 'speech') hasUnstoppedLine = true;
      if (command.type !== 'stop') return;
      const { actuators } = command;
      context.checkRule(actuators.some(isInUse), `An idle phone stopped actuators=${actuators}`);
      if (actuators.includes('speech')) hasUnstoppedLine = false;
    },
    onCheck() {
      if (intent.isAllowed()) markUse('wheels');
      if (robot.joints.isMoving()) extendUse('joints');
      // A minimal robot does not report the end of a line.
      const maySpeak = context.environment.robotType === 'minimalSocketIo' && hasUnstoppedLine;
      if (robot.speech.getUtterance() || maySpeak) extendUse('speech');
      if (!context.isUndisturbedSince(Date.now())) extendAllUses(0);
    },
  };
}
