import type { Command } from '../../inMemory/wire';
import { type ModelContext, getAgeMs, getWaitMs, REPLY_TIMEOUT_MS } from '../context';
import type { Rules } from '../events';
import { getRequestId } from '../playbackRequests';

const MAX_REPLY_AGE_MS = 500;

/** TCP delivers a command that was written to a stalled link many seconds later. */
export function createLateDeliveryRules(context: ModelContext): Rules {
  let requestedVolume: number | undefined;
  let hasUnsentPosturePress = false;

  /** The operator starts neither the later poses of an action nor a move that is resumed. */
  function needsRecentReply(command: Command) {
    if (command.type !== 'move') return ['animation', 'power', 'volume'].includes(command.type);
    return getRequestId(command) ? command.angles.RWristYaw === 1 : hasUnsentPosturePress;
  }

  return {
    onPosturePress() {
      hasUnsentPosturePress = true;
    },
    onVolumeChange(volume) {
      if (context.connection) requestedVolume = volume;
    },
    onDisconnect() {
      requestedVolume = undefined;
    },
    onCommand(command, { receivedAtMs }) {
      if (command.type === 'volume') {
        context.checkRule(command.volume === requestedVolume, 'An outdated volume was sent');
      }
      context.checkRule(
        !needsRecentReply(command) || getAgeMs(receivedAtMs) <= MAX_REPLY_AGE_MS,
        `A command of type=${command.type} was sent without a recent reply`,
      );
      if (command.type === 'move' && !getRequestId(command)) hasUnsentPosturePress = false;
    },
    onCheck() {
      for (const command of context.commands) {
        const actuator = { move: 'joints', animation: 'joints', speech: 'speech' }[command.type];
        if (!actuator || getWaitMs(command) <= REPLY_TIMEOUT_MS) continue;
        context.checkRule(
          context.findStopAfter(command, actuator),
          `No stop followed the timeout of a command of type=${command.type}`,
        );
      }
    },
  };
}
