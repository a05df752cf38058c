import { z } from 'zod';

import { getMonotonicTimeMs } from '@/lib/timers';

import { getVelocityRatio, type JointTargets, type NaoqiJointName } from './jointHardware';
import { hasErrorCode } from '../../robotError';
import { ignoreRobotError } from '../calls/callResults';
import type { NaoqiService } from '../naoqiConnection';

const HALT_VELOCITY_RATIO = 0.2;

interface Target {
  position: number;
  velocityDegPerSec: number;
  durationSec: number;
  /** The joint has arrived by this time. Infinity until the robot has replied. */
  endsAtMs: number;
}

/** Moves with `setAngles`, which replies at once, locks no joint and is unaffected by a kill. */
export interface JointRetargeting {
  isSupported: boolean;
  sendTargets: (
    targets: JointTargets,
    velocityDegPerSec: number,
    durationSec: number,
  ) => Promise<void>;
  /** Halts the joints that may be moving and `otherJointNames`. Sends nothing if there are none. */
  haltJoints: (otherJointNames?: NaoqiJointName[]) => Promise<void>;
  /** Call when another kind of move takes `jointNames` over. */
  discardTargets: (jointNames: Iterable<NaoqiJointName>) => void;
}

export function createJointRetargeting(motion: NaoqiService): JointRetargeting {
  const currentTargets = new Map<NaoqiJointName, Target>();
  let latestCallId = 0;
  let latestCompletedCallId = 0;

  async function sendCall(
    method: string,
    values: JointTargets,
    velocityRatio: number,
  ): Promise<void> {
    const callId = ++latestCallId;
    const jointNames = [...values.keys()];
    await motion.callMethod(method, [jointNames, [...values.values()], velocityRatio], z.unknown());
    // NAOqi ran this call after a newer one, whose effect it may have replaced.
    if (callId < latestCompletedCallId) await Promise.all(jointNames.map(resendLatestCommand));
    else latestCompletedCallId = callId;
  }

  function sendHalt(jointNames: NaoqiJointName[]): Promise<void> {
    const changes = new Map(jointNames.map((jointName) => [jointName, 0]));
    return sendCall('changeAngles', changes, HALT_VELOCITY_RATIO);
  }

  function resendLatestCommand(jointName: NaoqiJointName): Promise<void> {
    const target = currentTargets.get(jointName);
    if (!target) return sendHalt([jointName]);
    const { position, velocityDegPerSec, durationSec } = target;
    return sendTargets(new Map([[jointName, position]]), velocityDegPerSec, durationSec);
  }

  async function sendTargets(
    targets: JointTargets,
    velocityDegPerSec: number,
    durationSec: number,
  ): Promise<void> {
    const sentTargets = [...targets].map(([jointName, position]) => {
      const target = { position, velocityDegPerSec, durationSec, endsAtMs: Infinity };
      currentTargets.set(jointName, target);
      return target;
    });
    try {
      await sendCall(
        'setAngles',
        targets,
        getVelocityRatio([...targets.keys()], velocityDegPerSec),
      );
    } catch (error) {
      // The call may still arrive over a stalled link.
      if (hasErrorCode(error, 'timeout')) haltJoints().catch(ignoreRobotError);
      throw error;
    }
    for (const target of sentTargets) target.endsAtMs = getMonotonicTimeMs() + durationSec * 1000;
  }

  async function haltJoints(otherJointNames: NaoqiJointName[] = []): Promise<void> {
    const movingJointNames = [...currentTargets]
      .filter(([, { endsAtMs }]) => getMonotonicTimeMs() < endsAtMs)
      .map(([jointName]) => jointName);
    const jointNames = [...movingJointNames, ...otherJointNames];
    currentTargets.clear();
    if (jointNames.length > 0) await sendHalt(jointNames);
  }

  function discardTargets(jointNames: Iterable<NaoqiJointName>): void {
    for (const jointName of jointNames) currentTargets.delete(jointName);
  }

  const isSupported = ['setAngles', 'changeAngles'].every((method) =>
    motion.hasMethod(method, [['HeadYaw'], [0], HALT_VELOCITY_RATIO]),
  );
  return { isSupported, sendTargets, haltJoints, discardTargets };
}
