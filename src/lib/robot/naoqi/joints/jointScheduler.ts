import type { NaoqiJointName } from './jointHardware';
import type { RobotError } from '../../robotError';
import { createCallGroup, STOP_TIMEOUT_MS, type ReportError } from '../calls/callGroup';
import { combineCalls, ignoreCallFailure, ignoreRobotError } from '../calls/callResults';
import type { NaoqiCall, NaoqiService } from '../naoqiConnection';

export interface JointMove {
  /** The scheduler removes the joints that a newer move or a stop takes from this move. */
  jointNames: Set<NaoqiJointName>;
  /** Losing one joint ends the whole move. */
  isIndivisible?: boolean;
  /** The move replaces no other until this resolves, and fails if it rejects. */
  precondition?: Promise<void>;
  /** Sends the move. Returns its long call, or the reply of a move that locks no joint. */
  sendMove: () => NaoqiCall | Promise<void>;
  /** Whether this move waits for `earlierMove` to end instead of replacing it. */
  queuesBehind?: (earlierMove: JointMove) => boolean;
  /** When the caller expects an interpolation to end, on the `getMonotonicTimeMs` clock. */
  endsAtMs?: number;
  /** Continues `jointNames` after a takeover of other joints has ended the whole move. */
  resumeMove?: (jointNames: NaoqiJointName[]) => Promise<void>;
  /** Present if killing the motion tasks does not end this move. */
  sendStopRequest?: () => NaoqiCall;
}

/** Sends this client's joint moves in an order in which no stop request can end a later move. */
export interface JointScheduler {
  /** Resolves when the robot has accepted `move`, or when it was discarded unsent. */
  scheduleMove: (move: JointMove) => Promise<void>;
  /** Discards the deferred moves and ends any sent ones, with a kill that adds `otherJointNames`. */
  stopMoves: (otherJointNames?: NaoqiJointName[]) => Promise<void>;
  /** Like `stopMoves`, but resolves when no stop request can reach a later task. */
  drainMoves: () => Promise<void>;
  /** Defers new moves until `operation` has settled. */
  trackStopOperation: (operation: Promise<unknown>) => void;
  hasPendingCalls: () => boolean;
}

interface SentMove {
  move: JointMove;
  call: NaoqiCall;
  lockedJointNames: NaoqiJointName[];
}

export function createJointScheduler(
  motion: NaoqiService,
  reportError: ReportError,
): JointScheduler {
  const deferredMoves = new Set<JointMove>();
  /** The moves whose call is pending. */
  const sentMoves = new Set<SentMove>();
  const calls = createCallGroup(() => sendStopRequests([...sentMoves]), reportError);

  function sendStopRequests(moves: SentMove[], otherJointNames: NaoqiJointName[] = []): NaoqiCall {
    const requests: NaoqiCall[] = [];
    const jointNames = new Set(otherJointNames);
    for (const { move, lockedJointNames } of moves) {
      if (move.sendStopRequest) requests.push(move.sendStopRequest());
      else lockedJointNames.forEach((jointName) => jointNames.add(jointName));
    }
    // A kill lets a queued move start, and the connection may close before a kill is repeated.
    const queuedMoves = moves.filter((move, index) => sharesJoint(move, moves.slice(0, index)));
    const killCount = jointNames.size > 0 ? 1 + queuedMoves.length : 0;
    for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
      requests.push(
        motion.startCall('killTasksUsingResources', [[...jointNames]], STOP_TIMEOUT_MS),
      );
    }
    return combineCalls(requests);
  }

  function stopSentMoves(moves: SentMove[]): void {
    const moveCalls = moves.map(({ call }) => call);
    // If the stop fails, so does the move that waits for it.
    calls.stopCalls(() => sendStopRequests(moves), moveCalls).catch(ignoreRobotError);
  }

  /** A stopped move that was queued starts now, and no timer repeats the kill in the background. */
  function handleMoveEnd(endedMove: SentMove): void {
    sentMoves.delete(endedMove);
    const stoppedMoves = [...sentMoves].filter(({ move }) => move.jointNames.size === 0);
    if (sharesJoint(endedMove, stoppedMoves)) stopSentMoves(stoppedMoves);
  }

  /** A kill ends every move that shares a joint with it, so their remaining joints are resumed. */
  function interruptMoves(replacedMoves: SentMove[]): void {
    const endedMoves = [...sentMoves].filter((sentMove) => sharesJoint(sentMove, replacedMoves));
    stopSentMoves(endedMoves);

    const remainders = endedMoves.map(({ move }) => ({ move, jointNames: [...move.jointNames] }));
    for (const { move } of remainders) move.jointNames.clear();
    for (const { move, jointNames } of remainders) move.resumeMove?.(jointNames).catch(reportError);
  }

  async function sendRemainingJoints(move: JointMove): Promise<void> {
    if (move.jointNames.size === 0) return;
    const result = move.sendMove();
    if (!('acceptance' in result)) return result;
    // A killed move fails, and on qi that failure can precede its acceptance.
    const call = ignoreCallFailure(
      result,
      ({ code }) => code === 'refused' && move.jointNames.size === 0,
    );
    const sentMove = { move, call, lockedJointNames: [...move.jointNames] };
    sentMoves.add(sentMove);
    void calls.trackCall(call).then(() => handleMoveEnd(sentMove));
    await call.acceptance;
  }

  async function scheduleMove(move: JointMove): Promise<void> {
    deferredMoves.forEach((deferredMove) => takeJoints(move, deferredMove));
    deferredMoves.add(move);
    try {
      if (move.precondition) await move.precondition;
      const replacedMoves = [...sentMoves].filter((sentMove) => takeJoints(move, sentMove.move));
      if (replacedMoves.length > 0) interruptMoves(replacedMoves);
      if (calls.isStopping()) await calls.waitForStop();
    } finally {
      deferredMoves.delete(move);
    }
    await sendRemainingJoints(move);
  }

  function discardMoves(): void {
    deferredMoves.forEach((move) => move.jointNames.clear());
    sentMoves.forEach(({ move }) => move.jointNames.clear());
  }

  return {
    scheduleMove,
    async stopMoves(otherJointNames) {
      discardMoves();
      if (sentMoves.size === 0) return;
      await calls.stopCalls(() => sendStopRequests([...sentMoves], otherJointNames));
    },
    drainMoves() {
      discardMoves();
      return calls.drainCalls();
    },
    trackStopOperation: (operation) =>
      calls.trackStopOperation(
        operation.then(
          () => ({}),
          (error: RobotError) => ({ error }),
        ),
      ),
    hasPendingCalls: () => sentMoves.size > 0,
  };
}

function sharesJoint({ lockedJointNames }: SentMove, otherMoves: SentMove[]): boolean {
  const otherJointNames = otherMoves.flatMap((otherMove) => otherMove.lockedJointNames);
  return lockedJointNames.some((jointName) => otherJointNames.includes(jointName));
}

/** Returns whether `newMove` took a joint from `earlierMove`. */
function takeJoints(newMove: JointMove, earlierMove: JointMove): boolean {
  if (newMove.queuesBehind?.(earlierMove)) return false;
  const jointCount = earlierMove.jointNames.size;
  newMove.jointNames.forEach((jointName) => earlierMove.jointNames.delete(jointName));
  const hasTakenJoint = earlierMove.jointNames.size < jointCount;
  if (hasTakenJoint && earlierMove.isIndivisible) earlierMove.jointNames.clear();
  return hasTakenJoint;
}
