import { createJointAngles, type JointAngles, type JointName } from '@/lib/joints/jointLimits';
import { ZERO_POSTURE } from '@/lib/joints/postures';
import type { RobotClient } from '@/lib/robot/robotClient';
import { hasErrorCode } from '@/lib/robot/robotError';
import { getMonotonicTimeMs } from '@/lib/timers';

import { getJointEntries, getMinDurationSec, limitJointTargets } from './jointConstraints';
import {
  getAngleBounds,
  getPathBounds,
  getRemainingMs,
  isTargetExpired,
  type JointActivity,
  type JointMove,
} from './jointMove';

/** TCP delivers a command that was written to a stalled link many seconds later. */
const MAX_REPLY_AGE_MS = 500;

interface MoveRequest {
  activity: JointActivity;
  targets: Partial<JointAngles>;
  durationSec: number;
  /** For a move that the next one is likely to replace, on a robot that can retarget. */
  maxRetargetDegPerSec?: number;
}

interface StartedMove {
  /** The request's targets and duration, within the position and velocity limits. */
  targets: Partial<JointAngles>;
  durationSec: number;
  acceptance: Promise<void>;
}

export interface JointControl {
  /** Precedes a move. The reply also proves that the link is not stalled. */
  measureAngles: () => Promise<void>;
  getMeasuredAngle: (jointName: JointName) => number;
  /** Whether a posture move of `jointNames` can start from their targets without a measurement. */
  canSkipMeasurement: (jointNames: JointName[]) => boolean;
  getMove: (jointName: JointName) => JointMove | undefined;
  startMove: (request: MoveRequest) => StartedMove;
  /** Forgets the moves of `activity`, and returns whether one may be running. Sends nothing. */
  cancelMoves: (activity: JointActivity) => boolean;
  /** Sends the moves that `stop` halts again, once the robot has acknowledged it. */
  resumeMovesAfter: (stop: Promise<void>) => Promise<void>;
}

/** Sends the joint moves of one connection, and knows which activity holds each joint. */
export function createJointControl(client: RobotClient): JointControl {
  const moves = new Map<JointName, JointMove>();
  /** The activities that have sent a move since they were last cancelled. */
  const startedActivities = new Set<JointActivity>();
  let measuredAngles = ZERO_POSTURE;
  let pendingMeasurement: Promise<void> | undefined;
  /** A move that is stopped during a measurement ends beyond the measured angles. */
  let isMeasurementOutdated = false;
  let repliedAtMs = -Infinity;

  async function readAngles(): Promise<void> {
    try {
      do {
        isMeasurementOutdated = false;
        measuredAngles = await client.getJoints();
      } while (isMeasurementOutdated);
    } finally {
      pendingMeasurement = undefined;
    }
    repliedAtMs = getMonotonicTimeMs();
    removeMoves(isTargetExpired);
  }

  function removeMoves(predicate: (move: JointMove) => boolean): JointMove[] {
    const entries = [...moves].filter(([, move]) => predicate(move));
    entries.forEach(([jointName]) => moves.delete(jointName));
    return entries.map(([, move]) => move);
  }

  function getStartBounds(jointName: JointName): JointMove['startBounds'] {
    const move = moves.get(jointName);
    return move ? getAngleBounds(move) : [measuredAngles[jointName], measuredAngles[jointName]];
  }

  function getMaxDistance(jointName: JointName, target: number): number {
    return Math.max(...getStartBounds(jointName).map((start) => Math.abs(target - start)));
  }

  function startMove(request: MoveRequest): StartedMove {
    const { activity, maxRetargetDegPerSec } = request;
    const endAngles = createJointAngles((name) => moves.get(name)?.target ?? measuredAngles[name]);
    const targets = limitJointTargets(request.targets, endAngles);
    const entries = getJointEntries(targets);
    const distance = Math.max(...entries.map(([name, target]) => getMaxDistance(name, target)));
    const { retargetJoints } = client;
    const isRetarget = retargetJoints && maxRetargetDegPerSec !== undefined && distance > 0;
    const durationSec = Math.max(
      request.durationSec,
      isRetarget ? distance / maxRetargetDegPerSec : 0,
      ...entries.map(([name, target]) => getMinDurationSec(name, getMaxDistance(name, target))),
    );
    const command = isRetarget
      ? retargetJoints(targets, distance / durationSec, durationSec)
      : client.setJoints(targets, durationSec);

    startedActivities.add(activity);
    const startedMoves = entries.map(([jointName, target]) => {
      const startBounds = getStartBounds(jointName);
      const move = { activity, startBounds, target, durationMs: durationSec * 1000 };
      moves.set(jointName, move);
      return move;
    });
    return { targets, durationSec, acceptance: trackAcceptance(command, startedMoves) };
  }

  async function trackAcceptance(command: Promise<void>, startedMoves: JointMove[]): Promise<void> {
    try {
      await command;
    } catch (error) {
      // A move that timed out may still run, so it remains until it is stopped.
      if (!hasErrorCode(error, 'timeout')) removeMoves((move) => startedMoves.includes(move));
      throw error;
    }
    repliedAtMs = getMonotonicTimeMs();
    for (const move of startedMoves) move.acceptedAtMs = repliedAtMs;
  }

  /**
   * Replaces each running move by one that makes no progress. The joint can be anywhere on its
   * path, because a robot may have queued the move behind another task.
   */
  function suspendMoves(): JointMove[] {
    const runningEntries = [...moves].filter(([, move]) => getRemainingMs(move) > 0);
    return runningEntries.map(([jointName, move]) => {
      const { activity, target } = move;
      const suspendedMove = {
        activity,
        target,
        startBounds: getPathBounds(move),
        durationMs: getRemainingMs(move),
      };
      moves.set(jointName, suspendedMove);
      return suspendedMove;
    });
  }

  async function resumeMoves(activity: JointActivity, suspendedMoves: JointMove[]): Promise<void> {
    // A move that is no longer in `moves` was cancelled or replaced.
    const entries = [...moves].filter(
      ([, move]) => move.activity === activity && suspendedMoves.includes(move),
    );
    if (entries.length === 0) return;
    const targets = Object.fromEntries(entries.map(([name, { target }]) => [name, target]));
    const durationSec = Math.max(...entries.map(([, { durationMs }]) => durationMs)) / 1000;
    await startMove({ activity, targets, durationSec }).acceptance;
  }

  return {
    // Callers share one request, so that they continue in the order in which they called.
    measureAngles: () => (pendingMeasurement ??= readAngles()),
    getMeasuredAngle: (jointName) => measuredAngles[jointName],
    canSkipMeasurement: (jointNames) =>
      !pendingMeasurement &&
      getMonotonicTimeMs() - repliedAtMs <= MAX_REPLY_AGE_MS &&
      jointNames.every((jointName) => {
        const move = moves.get(jointName);
        return move?.activity === 'posture' && !isTargetExpired(move);
      }),
    getMove: (jointName) => moves.get(jointName),
    startMove,
    cancelMoves(activity) {
      const hasStarted = startedActivities.delete(activity);
      const cancelledMoves = removeMoves((move) => move.activity === activity);
      const wasRunning = cancelledMoves.some((move) => getRemainingMs(move) > 0);
      isMeasurementOutdated ||= wasRunning;
      // A move can outlast its duration on a robot that queues it, which only its client knows.
      return client.stopJoints ? hasStarted : wasRunning;
    },
    async resumeMovesAfter(stop) {
      const suspendedMoves = suspendMoves();
      const [{ status }] = await Promise.allSettled([stop]);
      if (status === 'fulfilled') {
        await Promise.all([
          resumeMoves('playback', suspendedMoves),
          resumeMoves('posture', suspendedMoves),
        ]);
      } else {
        removeMoves((move) => suspendedMoves.includes(move));
      }
    },
  };
}
