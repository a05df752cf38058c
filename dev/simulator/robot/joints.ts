import {
  createJointAngles,
  JOINT_NAMES,
  type JointAngles,
  type JointName,
} from '@/lib/joints/jointLimits';

import { startTimedTask, type EndListener, type TimedTask } from './timedTask';

export interface Joints {
  /** Interpolates linearly, without clamping. Takes these joints over from running moves. */
  startMove: (angles: Partial<JointAngles>, durationMs: number, onEnd?: EndListener) => void;
  /** Holds `jointNames`, by default all joints, at their current angles. */
  stopMove: (jointNames?: readonly JointName[]) => void;
  /** Sets the angles instantly. */
  setAngles: (angles: Partial<JointAngles>) => void;
  getAngles: () => JointAngles;
  isMoving: (jointNames?: readonly JointName[]) => boolean;
}

interface JointMove {
  targetDeg: number;
  startedAtMs: number;
  durationMs: number;
  /** Shared by the joints of one `startMove` call, and cancelled when it has no joint left. */
  task: TimedTask;
}

function getJointNames(angles: Partial<JointAngles>): JointName[] {
  return JOINT_NAMES.filter((jointName) => angles[jointName] !== undefined);
}

export function createJoints(initialAngles: JointAngles): Joints {
  const startAngles = { ...initialAngles };
  const moves = new Map<JointName, JointMove>();

  function getAngle(jointName: JointName): number {
    const startDeg = startAngles[jointName];
    const move = moves.get(jointName);
    if (!move) return startDeg;
    const elapsedMs = performance.now() - move.startedAtMs;
    if (elapsedMs >= move.durationMs) return move.targetDeg;
    return startDeg + ((move.targetDeg - startDeg) * elapsedMs) / move.durationMs;
  }

  function stopJoint(jointName: JointName): void {
    const move = moves.get(jointName);
    if (!move) return;
    startAngles[jointName] = getAngle(jointName);
    moves.delete(jointName);
    const isTaskInUse = [...moves.values()].some(({ task }) => task === move.task);
    if (!isTaskInUse) move.task.endTask(false);
  }

  function stopMove(jointNames: readonly JointName[] = JOINT_NAMES): void {
    jointNames.forEach(stopJoint);
  }

  function applyTargets(task: TimedTask): void {
    moves.forEach((move, jointName) => {
      if (move.task !== task) return;
      startAngles[jointName] = move.targetDeg;
      moves.delete(jointName);
    });
  }

  function startMove(angles: Partial<JointAngles>, durationMs: number, onEnd?: EndListener): void {
    const jointNames = getJointNames(angles);
    if (jointNames.length === 0) return onEnd?.(true);
    stopMove(jointNames);
    const startedAtMs = performance.now();
    const task = startTimedTask(durationMs, (isCompleted) => {
      applyTargets(task);
      onEnd?.(isCompleted);
    });
    for (const jointName of JOINT_NAMES) {
      const targetDeg = angles[jointName];
      if (targetDeg === undefined) continue;
      moves.set(jointName, { targetDeg, startedAtMs, durationMs, task });
    }
  }

  function setAngles(angles: Partial<JointAngles>): void {
    stopMove(getJointNames(angles));
    Object.assign(startAngles, angles);
  }

  return {
    startMove,
    stopMove,
    setAngles,
    getAngles: () => createJointAngles(getAngle),
    isMoving: (jointNames = JOINT_NAMES) => jointNames.some((jointName) => moves.has(jointName)),
  };
}
