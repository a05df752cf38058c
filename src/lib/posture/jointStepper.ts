import { clampJointAngle, type JointName } from '@/lib/joints/jointLimits';
import type { RobotClient } from '@/lib/robot/robotClient';

const MOVE_DURATION_SEC = 0.4;
/** Centring can cover a joint's whole range, so it takes longer than one step. */
const CENTER_DURATION_SEC = 1;
/** After this the robot may have moved the joint by itself, so the next step measures it again. */
const TARGET_LIFETIME_MS = 1500;

export interface JointStep {
  jointName: JointName;
  deltaDeg: number;
}

export interface JointStepper {
  /** Calls `onLimit` if the target had to be clamped. */
  stepJoint: (step: JointStep, onLimit: () => void) => Promise<void>;
  centerJoints: (jointNames: readonly JointName[]) => Promise<void>;
  /** Discards the steps that still wait for a measurement. The stepper cannot be used again. */
  cancelSteps: () => void;
}

/** Moves joints by relative steps. Steps in quick succession add up from the last target. */
export function createJointStepper(client: RobotClient): JointStepper {
  const targets = new Map<JointName, { angleDeg: number; expiryTimeMs: number }>();
  let isCancelled = false;

  function getTargetDeg(jointName: JointName): number | undefined {
    const target = targets.get(jointName);
    return target && Date.now() < target.expiryTimeMs ? target.angleDeg : undefined;
  }

  function setTargetDeg(jointName: JointName, angleDeg: number): void {
    targets.set(jointName, { angleDeg, expiryTimeMs: Date.now() + TARGET_LIFETIME_MS });
  }

  return {
    async stepJoint({ jointName, deltaDeg }, onLimit) {
      let startDeg = getTargetDeg(jointName);
      if (startDeg === undefined) {
        const measuredAngles = await client.getJoints();
        if (isCancelled) return;
        // An earlier step may have set a target during the round trip.
        startDeg = getTargetDeg(jointName) ?? measuredAngles[jointName];
      }
      const requestedDeg = startDeg + deltaDeg;
      const targetDeg = clampJointAngle(jointName, requestedDeg);
      if (targetDeg !== requestedDeg) onLimit();
      setTargetDeg(jointName, targetDeg);
      await client.setJoints({ [jointName]: targetDeg }, MOVE_DURATION_SEC);
    },
    async centerJoints(jointNames) {
      jointNames.forEach((jointName) => setTargetDeg(jointName, 0));
      const angles = Object.fromEntries(jointNames.map((jointName) => [jointName, 0]));
      await client.setJoints(angles, CENTER_DURATION_SEC);
    },
    cancelSteps() {
      isCancelled = true;
    },
  };
}
