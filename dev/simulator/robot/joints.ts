import {
  createJointAngles,
  JOINT_NAMES,
  type JointAngles,
  type JointName,
} from '@/lib/joints/jointLimits';

import { startTimedTask, type EndListener, type TimedTask } from './timedTask';

export const BODY_JOINT_NAMES = [...JOINT_NAMES, 'KneePitch'] as const;

export type BodyJointName = JointName | 'KneePitch';

/** Degrees; LHand and RHand in percent open. */
export type BodyAngles = Partial<Record<BodyJointName, number>>;

export interface Joints {
  /** Interpolates linearly, without clamping. Takes these joints over from running moves. */
  startMove: (angles: BodyAngles, durationMs: number, onEnd?: EndListener) => void;
  /** Holds `jointNames`, by default all joints, at their current angles. */
  stopMove: (jointNames?: readonly BodyJointName[]) => void;
  /** Sets the angles instantly. */
  setAngles: (angles: BodyAngles) => void;
  getAngle: (jointName: BodyJointName) => number;
  /** Returns the angles of the app's 16 joints. */
  getAngles: () => JointAngles;
  isMoving: (jointNames?: readonly BodyJointName[]) => boolean;
}

interface JointMove {
  targetAngle: number;
  startedAtMs: number;
  durationMs: number;
  /** Shared by the joints of one `startMove` call, and cancelled when it has no joint left. */
  task: TimedTask;
}

function getJointNames(angles: BodyAngles): BodyJointName[] {
  return BODY_JOINT_NAMES.filter((jointName) => angles[jointName] !== undefined);
}

export function createJoints(initialAngles: JointAngles): Joints {
  const startAngles = { ...initialAngles, KneePitch: 0 };
  const moves = new Map<BodyJointName, JointMove>();

  function getAngle(jointName: BodyJointName): number {
    const startAngle = startAngles[jointName];
    const move = moves.get(jointName);
    if (!move) return startAngle;
    const elapsedMs = performance.now() - move.startedAtMs;
    if (elapsedMs >= move.durationMs) return move.targetAngle;
    return startAngle + ((move.targetAngle - startAngle) * elapsedMs) / move.durationMs;
  }

  function stopJoint(jointName: BodyJointName): void {
    const move = moves.get(jointName);
    if (!move) return;
    startAngles[jointName] = getAngle(jointName);
    moves.delete(jointName);
    const isTaskInUse = [...moves.values()].some(({ task }) => task === move.task);
    if (!isTaskInUse) move.task.endTask(false);
  }

  function stopMove(jointNames: readonly BodyJointName[] = BODY_JOINT_NAMES): void {
    jointNames.forEach(stopJoint);
  }

  function applyTargets(task: TimedTask): void {
    moves.forEach((move, jointName) => {
      if (move.task !== task) return;
      startAngles[jointName] = move.targetAngle;
      moves.delete(jointName);
    });
  }

  function startMove(angles: BodyAngles, durationMs: number, onEnd?: EndListener): void {
    const jointNames = getJointNames(angles);
    if (jointNames.length === 0) return onEnd?.(true);
    stopMove(jointNames);
    const startedAtMs = performance.now();
    const task = startTimedTask(durationMs, (isCompleted) => {
      applyTargets(task);
      onEnd?.(isCompleted);
    });
    for (const jointName of BODY_JOINT_NAMES) {
      const targetAngle = angles[jointName];
      if (targetAngle === undefined) continue;
      moves.set(jointName, { targetAngle, startedAtMs, durationMs, task });
    }
  }

  function setAngles(angles: BodyAngles): void {
    stopMove(getJointNames(angles));
    Object.assign(startAngles, angles);
  }

  return {
    startMove,
    stopMove,
    setAngles,
    getAngle,
    getAngles: () => createJointAngles(getAngle),
    isMoving: (jointNames = BODY_JOINT_NAMES) =>
      jointNames.some((jointName) => moves.has(jointName)),
  };
}
