import { JOINT_NAMES } from '@/lib/joints/jointLimits';

import type { PlaybackRules } from './playbackRules';
import type { PowerRules } from './powerRules';
import type { Actuator } from '../../inMemory/wire';
import type { ModelContext } from '../context';
import type { Rules } from '../events';
import { getRequestId } from '../playbackRequests';

/**
 * Once the link has drained, the robot moves a joint or speaks only for a request that has not been
 * cancelled. What a lost connection left running ends at the next STOP.
 */
export function createStopRules(
  context: ModelContext,
  power: PowerRules,
  playback: PlaybackRules,
): Rules {
  const { joints, speech } = context.testbed.robot;
  /** The joints of the Face, Waist and Stand presses that have not been cancelled. */
  const postureJointNames = new Set<string>();
  /** A stop may have been lost or refused. */
  let mayHaveOrphans = false;
  let stopPressedAtMs: number | undefined;
  /** Defined while the STOP button's handler runs. */
  let stoppedActuators: Actuator[] | undefined;
  let mustStopJoints = false;

  function checkRobot() {
    const utterance = speech.getUtterance();
    const isSpeechCancelled = utterance && !playback.playbacks.has(parseInt(utterance.text, 10));
    const cancelledJointName =
      !playback.mayMoveJoints() &&
      JOINT_NAMES.find((name) => !postureJointNames.has(name) && joints.isMoving([name]));
    if (!(isSpeechCancelled || cancelledJointName) || !context.isLinkDrained()) return;
    context.checkRule(!isSpeechCancelled, 'The robot speaks a cancelled line');
    context.checkRule(
      !cancelledJointName,
      `joint=${cancelledJointName} continues a cancelled move`,
    );
  }

  function checkStopCommands() {
    for (const actuator of ['wheels', 'speech']) {
      const stopCount = stoppedActuators.filter((stopped) => stopped === actuator).length;
      context.checkRule(
        stopCount === 1,
        `STOP sent stopCount=${stopCount} for actuator=${actuator}`,
      );
    }
    const stopsJoints = stoppedActuators.includes('joints');
    context.checkRule(stopsJoints || !mustStopJoints, 'STOP left the joints running');
    if (!context.testbed.isPepper) return;
    context.checkRule(!stopsJoints || !power.isChangePending(), 'STOP halted a wake-up or a rest');
  }

  function cancelPosturesIfForbidden() {
    if (power.isMotionForbidden()) postureJointNames.clear();
  }

  return {
    onPosturePress({ angles }) {
      if (!context.isAppActive || power.isMotionForbidden()) return;
      Object.keys(angles).forEach((jointName) => postureJointNames.add(jointName));
      // Turning the head can raise it clear of a shoulder.
      if ('HeadYaw' in angles) postureJointNames.add('HeadPitch');
    },
    onStopPress() {
      if (!context.connection) return;
      stopPressedAtMs = Date.now();
      stoppedActuators = [];
      mustStopJoints = !power.mayChangeBePending();
    },
    onStopReturn() {
      if (stoppedActuators) checkStopCommands();
      stoppedActuators = undefined;
    },
    onCancellation: () => postureJointNames.clear(),
    onStateReport: cancelPosturesIfForbidden,
    onCommand(command) {
      cancelPosturesIfForbidden();
      if (command.type === 'stop') stoppedActuators?.push(...command.actuators);
      if (command.type !== 'move' && command.type !== 'animation') return;
      context.checkRule(!power.isMotionForbidden(), 'A move was sent to a robot that is not awake');
      if (command.type === 'animation' || getRequestId(command) !== undefined) return;
      const isRequested = Object.keys(command.angles).every((name) => postureJointNames.has(name));
      // A Pepper's client resends the joints that a pose keeps when it loses others.
      const mayBePoseRemainder = playback.mayMoveJoints() && playback.isPosing();
      context.checkRule(
        isRequested || mayBePoseRemainder,
        'A cancelled Face, Waist or Stand move was sent',
      );
    },
    onLinkReset() {
      mayHaveOrphans = true;
    },
    onDisconnect() {
      stopPressedAtMs = undefined;
    },
    onCheck() {
      // A robot that refuses `say` also refuses the empty `say` that stops speech.
      mayHaveOrphans ||= context.testbed.faults.getFault('say') !== undefined;
      if (stopPressedAtMs !== undefined && context.isLinkDrained()) {
        if (context.isUndisturbedSince(stopPressedAtMs)) mayHaveOrphans = false;
        stopPressedAtMs = undefined;
      }
      if (!mayHaveOrphans) checkRobot();
    },
  };
}
