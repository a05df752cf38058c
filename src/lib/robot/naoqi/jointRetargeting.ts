import { z } from 'zod';

import { hasErrorCode } from '../robotError';
import { ignoreRobotError } from './callResults';
import { getVelocityRatio, type JointTargets, type NaoqiJointName } from './jointHardware';
import type { NaoqiService } from './naoqiConnection';

const HALT_VELOCITY_RATIO = 0.2;

/** Moves with `setAngles`, which replies at once, locks no joint and is unaffected by a kill. */
export interface JointRetargeting {
  isSupported: boolean;
  sendTargets: (targets: JointTargets, velocityDegPerSec: number) => Promise<void>;
  /** Halts the retargeted joints and `otherJointNames`. Sends nothing if there are none. */
  haltJoints: (otherJointNames?: NaoqiJointName[]) => Promise<void>;
  /** Call when another kind of move takes `jointNames` over. */
  discardTargets: (jointNames: Iterable<NaoqiJointName>) => void;
}

export function createJointRetargeting(motion: NaoqiService): JointRetargeting {
  const currentTargets = new Map<NaoqiJointName, { position: number; velocityDegPerSec: number }>();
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
    return sendTargets(new Map([[jointName, target.position]]), target.velocityDegPerSec);
  }

  async function sendTargets(targets: JointTargets, velocityDegPerSec: number): Promise<void> {
    targets.forEach((position, name) => currentTargets.set(name, { position, velocityDegPerSec }));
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
  }

  async function haltJoints(otherJointNames: NaoqiJointName[] = []): Promise<void> {
    const jointNames = [...currentTargets.keys(), ...otherJointNames];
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
