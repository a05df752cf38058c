import { z } from 'zod';

import {
  createJointAngles,
  JOINT_NAMES,
  type JointAngles,
  type JointName,
} from '@/lib/joints/jointLimits';

import { createCallGroup, STOP_TIMEOUT_MS, type CallGroup, type ReportError } from './callGroup';
import {
  clampToHardwareRange,
  fromNaoqiAngle,
  getMinDurationSec,
  toNaoqiAngle,
} from './jointHardware';
import type { NaoqiService } from './naoqiConnection';

/** An interpolation first waits for a gesture or another task that holds its joints. */
const RESOURCE_TIMEOUT_MS = 30_000;

/** Target angles in the app's units. */
type JointTargets = Map<JointName, number>;

interface Interpolation {
  targets: JointTargets;
  endsAtMs: number;
  callGroup: CallGroup;
}

export interface JointControl {
  /** Resolves with 0 if a stop or a newer move discarded this move before it was sent. */
  setJoints: (angles: Partial<JointAngles>, durationSec: number) => Promise<void>;
  getJoints: () => Promise<JointAngles>;
  /** Ends only this client's moves, so that it cannot abort a wake-up or a rest. */
  stopJoints: () => Promise<void>;
  /** Like `stopJoints`, but resolves when no kill request can reach a later task. */
  releaseJoints: () => Promise<void>;
}

/** NAOqi queues moves of the same joint, so a new one is deferred until the running one is killed. */
export function createJointControl(motion: NaoqiService, reportError: ReportError): JointControl {
  const deferredMoves = new Set<JointTargets>();
  let interpolations: Interpolation[] = [];

  async function readAngles(source: 'sensors' | 'commands'): Promise<JointAngles> {
    const args = [JOINT_NAMES, source === 'sensors'];
    const schema = z.array(z.number()).length(JOINT_NAMES.length);
    const naoqiAngles = await motion.callMethod('getAngles', args, schema);
    return createJointAngles((jointName) =>
      fromNaoqiAngle(jointName, naoqiAngles[JOINT_NAMES.indexOf(jointName)]!),
    );
  }

  function getActiveInterpolations(): Interpolation[] {
    return interpolations.filter(
      ({ callGroup }) => callGroup.getPendingCount() > 0 || callGroup.isStopping(),
    );
  }

  function findConflicts(targets: JointTargets): Interpolation[] {
    return getActiveInterpolations().filter((interpolation) =>
      [...targets.keys()].some((jointName) => interpolation.targets.has(jointName)),
    );
  }

  function startInterpolation(targets: JointTargets, durationSec: number): Promise<void> {
    const jointNames = [...targets.keys()];
    const angles = [...targets].map(([jointName, angleDeg]) => toNaoqiAngle(jointName, angleDeg));
    const durationMs = durationSec * 1000;
    const args = [jointNames, angles, durationSec, true];
    const call = motion.startCall('angleInterpolation', args, durationMs + RESOURCE_TIMEOUT_MS);
    const callGroup = createCallGroup(
      () => motion.startCall('killTasksUsingResources', [jointNames], STOP_TIMEOUT_MS),
      reportError,
    );
    void callGroup.trackCall(call);
    const interpolation = { targets, endsAtMs: Date.now() + durationMs, callGroup };
    interpolations = [...getActiveInterpolations(), interpolation];
    return call.acceptance;
  }

  /** A kill ends the whole interpolation, so its joints outside `newTargets` are resumed. */
  function preemptInterpolation(
    interpolation: Interpolation,
    newTargets: JointTargets,
  ): Promise<void> {
    const wasRunning = !interpolation.callGroup.isStopping();
    const draining = interpolation.callGroup.drainCalls();
    const otherTargets = new Map(
      [...interpolation.targets].filter(([name]) => !newTargets.has(name)),
    );
    const remainingSec = (interpolation.endsAtMs - Date.now()) / 1000;
    if (wasRunning && otherTargets.size > 0 && remainingSec > 0) {
      moveJoints(otherTargets, remainingSec).catch(reportError);
    }
    return draining;
  }

  async function moveJoints(targets: JointTargets, requestedDurationSec: number): Promise<number> {
    for (const olderTargets of deferredMoves) {
      for (const jointName of targets.keys()) olderTargets.delete(jointName);
    }
    deferredMoves.add(targets);
    let startAngles: JointAngles;
    try {
      await Promise.all(
        findConflicts(targets).map((interpolation) => preemptInterpolation(interpolation, targets)),
      );
      startAngles = await readAngles('commands');
    } finally {
      deferredMoves.delete(targets);
    }
    if (targets.size === 0) return 0;

    const minDurationsSec = [...targets].map(([jointName, angleDeg]) =>
      getMinDurationSec(jointName, angleDeg - startAngles[jointName]),
    );
    const durationSec = Math.max(requestedDurationSec, ...minDurationsSec);
    await startInterpolation(targets, durationSec);
    return durationSec;
  }

  async function endMoves(endCalls: (callGroup: CallGroup) => Promise<void>): Promise<void> {
    deferredMoves.forEach((targets) => targets.clear());
    await Promise.all(getActiveInterpolations().map(({ callGroup }) => endCalls(callGroup)));
  }

  return {
    setJoints: async (angles, durationSec) =>
      void (await moveJoints(createTargets(angles), durationSec)),
    getJoints: () => readAngles('sensors'),
    stopJoints: () => endMoves((callGroup) => callGroup.stopCalls()),
    releaseJoints: () => endMoves((callGroup) => callGroup.drainCalls()),
  };
}

function createTargets(angles: Partial<JointAngles>): JointTargets {
  const targets: JointTargets = new Map();
  for (const jointName of JOINT_NAMES) {
    const angleDeg = angles[jointName];
    if (angleDeg !== undefined) targets.set(jointName, clampToHardwareRange(jointName, angleDeg));
  }
  return targets;
}
