import { createCallGroup, STOP_TIMEOUT_MS, type ReportError } from './callGroup';
import { combineCalls, ignoreRobotError } from './callResults';
import type { NaoqiJointName } from './jointHardware';
import type { NaoqiCall, NaoqiService } from './naoqiConnection';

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
  /** Ends the sent moves, discards the deferred ones, and kills the tasks of `otherJointNames`. */
  stopMoves: (otherJointNames?: NaoqiJointName[]) => Promise<void>;
  /** Like `stopMoves`, but resolves when no stop request can reach a later task. */
  drainMoves: () => Promise<void>;
  /** Defers new moves until `operation` has settled. */
  trackStopOperation: (operation: Promise<unknown>) => void;
  hasPendingCalls: () => boolean;
}

export function createJointScheduler(
  motion: NaoqiService,
  reportError: ReportError,
): JointScheduler {
  const calls = createCallGroup(sendStopRequests, reportError);
  const deferredMoves = new Set<JointMove>();
  /** The moves whose call is pending, with the joints that the call locks. */
  const sentMoves = new Map<JointMove, NaoqiJointName[]>();

  function sendStopRequests(otherJointNames: NaoqiJointName[] = []): NaoqiCall {
    const requests: NaoqiCall[] = [];
    const jointNames = new Set(otherJointNames);
    sentMoves.forEach((lockedJointNames, { sendStopRequest }) => {
      if (sendStopRequest) requests.push(sendStopRequest());
      else lockedJointNames.forEach((jointName) => jointNames.add(jointName));
    });
    if (jointNames.size > 0) {
      requests.push(
        motion.startCall('killTasksUsingResources', [[...jointNames]], STOP_TIMEOUT_MS),
      );
    }
    return combineCalls(requests);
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

  /** A stop request ends whole moves, so the joints that they still own are resumed. */
  function interruptSentMoves(): void {
    // The move that waits for this stop fails in its place.
    calls.stopCalls().catch(ignoreRobotError);
    const remainders = [...sentMoves.keys()].map((move) => ({
      move,
      jointNames: [...move.jointNames],
    }));
    remainders.forEach(({ move }) => move.jointNames.clear());
    remainders.forEach(
      ({ move, jointNames }) => void move.resumeMove?.(jointNames).catch(reportError),
    );
  }

  async function sendRemainingJoints(move: JointMove): Promise<void> {
    if (move.jointNames.size === 0) return;
    const call = move.sendMove();
    if (!('acceptance' in call)) return call;
    sentMoves.set(move, [...move.jointNames]);
    void calls.trackCall(call).then(() => sentMoves.delete(move));
    await call.acceptance;
  }

  async function scheduleMove(move: JointMove): Promise<void> {
    deferredMoves.forEach((deferredMove) => takeJoints(move, deferredMove));
    deferredMoves.add(move);
    try {
      if (move.precondition) await move.precondition;
      const replacedMoves = [...sentMoves.keys()].filter((sentMove) => takeJoints(move, sentMove));
      if (replacedMoves.length > 0) interruptSentMoves();
      if (calls.isStopping()) await calls.drainCalls();
    } finally {
      deferredMoves.delete(move);
    }
    await sendRemainingJoints(move);
  }

  function discardMoves(): void {
    [...deferredMoves, ...sentMoves.keys()].forEach((move) => move.jointNames.clear());
  }

  return {
    scheduleMove,
    async stopMoves(otherJointNames) {
      discardMoves();
      if (sentMoves.size > 0) await calls.stopCalls(() => sendStopRequests(otherJointNames));
    },
    drainMoves() {
      discardMoves();
      return calls.drainCalls();
    },
    trackStopOperation: calls.trackStopOperation,
    hasPendingCalls: () => sentMoves.size > 0,
  };
}
