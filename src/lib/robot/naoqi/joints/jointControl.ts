import { z } from 'zod';

import { createJointAngles, JOINT_NAMES, type JointAngles } from '@/lib/joints/jointLimits';
import { getMonotonicTimeMs } from '@/lib/timers';

import { createAnimationControl, type AnimationControl } from './animationControl';
import {
  convertFromNaoqiUnit,
  createJointTargets,
  NAOQI_JOINT_NAMES,
  type JointTargets,
  type NaoqiJointName,
} from './jointHardware';
import { createJointRetargeting } from './jointRetargeting';
import { createJointScheduler } from './jointScheduler';
import type { RobotClient } from '../../robotClient';
import type { ReportError } from '../calls/callGroup';
import { ignoreRobotError } from '../calls/callResults';
import type { NaoqiServices } from '../naoqiServices';

/** An interpolation first waits for a gesture or another task that holds its joints. */
const RESOURCE_TIMEOUT_MS = 30_000;
/** A move that ends within this time is left to finish. Half of the shortest pose. */
const END_TOLERANCE_MS = 100;
/** The joints that the Face and Waist buttons of another phone can be retargeting. */
const STEPPED_JOINT_NAMES: NaoqiJointName[] = [
  'HeadYaw',
  'HeadPitch',
  'HipRoll',
  'HipPitch',
  'KneePitch',
];

const anglesSchema = z.array(z.number()).length(JOINT_NAMES.length);
const taskListSchema = z.array(z.tuple([z.string()], z.unknown()));

export interface JointControl extends Pick<
  RobotClient,
  'getJoints' | 'setJoints' | 'retargetJoints' | 'stopJoints'
> {
  /** Undefined without ALBehaviorManager. */
  animations: AnimationControl | undefined;
  /** Also ends the moves and animations of other connections, but no wake-up or rest. */
  stopAllJoints: () => Promise<void>;
  /** Ends this client's moves, and resolves when no stop request can reach a later task. */
  drainMoves: () => Promise<void>;
}

export function createJointControl(
  { motion, behaviorManager }: NaoqiServices,
  isPowerTransitionRunning: () => Promise<boolean>,
  reportError: ReportError,
): JointControl {
  const scheduler = createJointScheduler(motion, reportError);
  const retargeting = createJointRetargeting(motion);
  const animations = behaviorManager && createAnimationControl(behaviorManager, scheduler);

  async function getJoints(): Promise<JointAngles> {
    const positions = await motion.callMethod('getAngles', [JOINT_NAMES, true], anglesSchema);
    return createJointAngles((name) =>
      convertFromNaoqiUnit(name, positions[JOINT_NAMES.indexOf(name)]!),
    );
  }

  /** NAOqi queues interpolations of the same joint, so a sequence of poses needs no round trip. */
  function interpolateJoints(targets: JointTargets, durationSec: number): Promise<void> {
    const jointNames = new Set(targets.keys());
    const endsAtMs = getMonotonicTimeMs() + durationSec * 1000;
    return scheduler.scheduleMove({
      jointNames,
      endsAtMs,
      queuesBehind: (earlierMove) => isAboutToEnd(earlierMove.endsAtMs),
      sendMove() {
        retargeting.discardTargets(jointNames);
        const args = [
          [...jointNames],
          [...selectTargets(targets, jointNames).values()],
          durationSec,
          true,
        ];
        return motion.startCall(
          'angleInterpolation',
          args,
          durationSec * 1000 + RESOURCE_TIMEOUT_MS,
        );
      },
      async resumeMove(otherJointNames) {
        if (isAboutToEnd(endsAtMs)) return;
        // The progress is unknown, so only the full duration keeps the caller's velocity limit.
        await interpolateJoints(selectTargets(targets, otherJointNames), durationSec);
      },
    });
  }

  function retargetJoints(
    angles: Partial<JointAngles>,
    velocityDegPerSec: number,
    durationSec: number,
  ): Promise<void> {
    const targets = createJointTargets(angles);
    const jointNames = new Set(targets.keys());
    return scheduler.scheduleMove({
      jointNames,
      sendMove: () =>
        retargeting.sendTargets(selectTargets(targets, jointNames), velocityDegPerSec, durationSec),
    });
  }

  async function countInterpolations(): Promise<number> {
    const tasks = await motion
      .callMethod('getTaskList', [], taskListSchema)
      .catch(ignoreRobotError);
    return (tasks ?? []).filter(([name]) => name === 'angleInterpolation').length;
  }

  async function killExternalTasks(): Promise<void> {
    const interpolationCount = countInterpolations();
    if (await isPowerTransitionRunning()) return;
    // A kill lets the next queued interpolation start. The first one does not wait for the count.
    let killCount = 0;
    do {
      await motion.callMethod('killTasksUsingResources', [NAOQI_JOINT_NAMES], z.unknown());
      killCount += 1;
    } while (killCount < (await interpolationCount));
  }

  async function stopAllJoints(): Promise<void> {
    const stops = [scheduler.stopMoves(NAOQI_JOINT_NAMES)];
    // While a move of this client is pending, no transition runs and its kill covers every joint.
    if (!scheduler.hasPendingCalls()) stops.push(killExternalTasks());
    if (retargeting.isSupported) stops.push(retargeting.haltJoints(STEPPED_JOINT_NAMES));
    if (animations) stops.push(animations.stopExternalAnimations());
    stops.forEach(scheduler.trackStopOperation);
    await Promise.all(stops);
  }

  return {
    animations,
    getJoints,
    setJoints: (angles, durationSec) => interpolateJoints(createJointTargets(angles), durationSec),
    retargetJoints: retargeting.isSupported ? retargetJoints : undefined,
    async stopJoints() {
      await Promise.all([scheduler.stopMoves(), retargeting.haltJoints()]);
    },
    stopAllJoints,
    drainMoves() {
      retargeting.discardTargets(NAOQI_JOINT_NAMES);
      return scheduler.drainMoves();
    },
  };
}

function isAboutToEnd(endsAtMs = Infinity): boolean {
  return endsAtMs - getMonotonicTimeMs() <= END_TOLERANCE_MS;
}

function selectTargets(targets: JointTargets, jointNames: Iterable<NaoqiJointName>): JointTargets {
  return new Map([...jointNames].map((jointName) => [jointName, targets.get(jointName)!]));
}
