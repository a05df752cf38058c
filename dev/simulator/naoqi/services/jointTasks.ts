import { JOINT_TABLE } from './jointTable';
import type { BodyJointName } from '../../robot/joints';
import type { SimulatedRobot } from '../../robot/simulatedRobot';

export type JointTargets = Map<BodyJointName, number>;

interface Interpolation {
  targets: JointTargets;
  durationSec: number;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** ALMotion's rules for sharing joints. An interpolation or an animation locks them. */
export interface JointTasks {
  /** Starts when its joints are unlocked. Rejects if it is killed or too fast. */
  queueInterpolation: (targets: JointTargets, durationSec: number) => Promise<void>;
  /** Locks nothing, and has no effect on a locked joint. */
  retargetJoints: (targets: JointTargets, velocityRatio: number) => void;
  /**
   * Kills whole interpolations, including their other joints, and a wake-up or rest. Queued
   * interpolations and retargeted joints continue.
   */
  killTasks: (jointNames: BodyJointName[]) => void;
  /** Counts the running and the queued ones. */
  getInterpolationCount: () => number;
}

export function createJointTasks(robot: SimulatedRobot): JointTasks {
  const queuedInterpolations = new Set<Interpolation>();
  const runningInterpolations = new Set<Interpolation>();
  robot.animations.subscribeToEnd(startUnlockedInterpolations);

  function isLocked(jointName: BodyJointName): boolean {
    return (
      robot.animations.getRunningPaths().length > 0 ||
      [...runningInterpolations].some(({ targets }) => targets.has(jointName))
    );
  }

  function getMinDurationSec([jointName, angle]: [BodyJointName, number]): number {
    return (
      Math.abs(angle - robot.joints.getAngle(jointName)) / JOINT_TABLE[jointName].maxVelocityPerSec
    );
  }

  function startInterpolation(interpolation: Interpolation): void {
    const { targets, durationSec, resolve, reject } = interpolation;
    if (!robot.getStatus().awake) return resolve();
    if (durationSec < Math.max(...[...targets].map(getMinDurationSec))) {
      return reject(new Error(`Maximum joint velocity exceeded with durationSec=${durationSec}`));
    }
    runningInterpolations.add(interpolation);
    robot.joints.startMove(Object.fromEntries(targets), durationSec * 1000, (isCompleted) => {
      runningInterpolations.delete(interpolation);
      if (isCompleted) resolve();
      else reject(new Error('Interpolation was killed'));
    });
  }

  function startUnlockedInterpolations(): void {
    for (const interpolation of queuedInterpolations) {
      if ([...interpolation.targets.keys()].some(isLocked)) continue;
      queuedInterpolations.delete(interpolation);
      startInterpolation(interpolation);
    }
  }

  function queueInterpolation(targets: JointTargets, durationSec: number): Promise<void> {
    return new Promise<void>((resolve, reject) => {
      queuedInterpolations.add({ targets, durationSec, resolve, reject });
      startUnlockedInterpolations();
    }).finally(startUnlockedInterpolations);
  }

  function retargetJoints(targets: JointTargets, velocityRatio: number): void {
    if (!robot.getStatus().awake) return;
    for (const [jointName, angle] of targets) {
      if (isLocked(jointName)) continue;
      const durationMs = (1000 * getMinDurationSec([jointName, angle])) / velocityRatio;
      if (durationMs < 1) robot.joints.stopMove([jointName]);
      else robot.joints.startMove({ [jointName]: angle }, durationMs);
    }
  }

  function killTasks(jointNames: BodyJointName[]): void {
    robot.power.cancelAwakeTransition();
    for (const { targets } of runningInterpolations) {
      if (jointNames.some((name) => targets.has(name))) robot.joints.stopMove([...targets.keys()]);
    }
  }

  return {
    queueInterpolation,
    retargetJoints,
    killTasks,
    getInterpolationCount: () => queuedInterpolations.size + runningInterpolations.size,
  };
}
