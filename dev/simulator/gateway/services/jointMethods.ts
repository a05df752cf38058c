import { z } from 'zod';

import { JOINT_NAMES, type JointAngles, type JointName } from '@/lib/joints/jointLimits';
import { roundToStep } from '@/lib/math';
import { fromNaoqiAngle, JOINT_HARDWARE, toNaoqiAngle } from '@/lib/robot/naoqi/jointHardware';

import type { SimulatedRobot } from '../../robot/simulatedRobot';
import { defineMethod, type ServiceMethods } from '../naoqiMethod';

/** Removes the residue of the conversion from 32-bit radians. */
const ANGLE_STEP_DEG = 1e-4;

const jointNamesSchema = z.array(z.enum(JOINT_NAMES)).min(1);
const durationSchema = z
  .number()
  .positive()
  .transform((durationSec) => roundToStep(durationSec, 1e-4));
const interpolationSchema = z
  .tuple([jointNamesSchema, z.array(z.number()), durationSchema, z.literal(true)])
  .refine(([jointNames, naoqiAngles]) => jointNames.length === naoqiAngles.length);

interface Interpolation {
  jointNames: JointName[];
  angles: Partial<JointAngles>;
  durationSec: number;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** The joint methods of ALMotion. An interpolation waits until its joints are free. */
export function createJointMethods(robot: SimulatedRobot): ServiceMethods {
  const queuedInterpolations = new Set<Interpolation>();
  const runningInterpolations = new Set<Interpolation>();

  function exceedsMaxVelocity({ jointNames, angles, durationSec }: Interpolation): boolean {
    const startAngles = robot.joints.getAngles();
    const endAngles = { ...startAngles, ...angles };
    return jointNames.some((jointName) => {
      const degPerSec = Math.abs(endAngles[jointName] - startAngles[jointName]) / durationSec;
      return degPerSec > JOINT_HARDWARE[jointName].maxDegPerSec;
    });
  }

  function startInterpolation(interpolation: Interpolation): void {
    const { angles, durationSec, resolve, reject } = interpolation;
    if (!robot.getStatus().awake) return resolve();
    if (exceedsMaxVelocity(interpolation)) {
      return reject(new Error(`Maximum joint velocity exceeded with durationSec=${durationSec}`));
    }
    runningInterpolations.add(interpolation);
    robot.joints.startMove(angles, durationSec * 1000, (isCompleted) => {
      runningInterpolations.delete(interpolation);
      if (isCompleted) resolve();
      else reject(new Error('Interpolation was killed'));
    });
  }

  function startFreeInterpolations(): void {
    for (const interpolation of queuedInterpolations) {
      if (robot.joints.isMoving(interpolation.jointNames)) continue;
      queuedInterpolations.delete(interpolation);
      startInterpolation(interpolation);
    }
  }

  function queueInterpolation(move: Omit<Interpolation, 'resolve' | 'reject'>): Promise<void> {
    return new Promise<void>((resolve, reject) => {
      queuedInterpolations.add({ ...move, resolve, reject });
      startFreeInterpolations();
    }).finally(startFreeInterpolations);
  }

  /** Kills whole interpolations, including their joints outside `resourceNames`. */
  function killInterpolations(resourceNames: JointName[]): void {
    for (const { jointNames } of runningInterpolations) {
      if (jointNames.some((name) => resourceNames.includes(name)))
        robot.joints.stopMove(jointNames);
    }
  }

  function readAngles(jointNames: JointName[]): number[] {
    const angles = robot.joints.getAngles();
    return jointNames.map((jointName) => toNaoqiAngle(jointName, angles[jointName]));
  }

  return {
    angleInterpolation: defineMethod(
      '(mmmb)',
      'v',
      interpolationSchema,
      ([jointNames, naoqiAngles, durationSec]) => {
        const angles = convertToAppAngles(jointNames, naoqiAngles);
        return {
          command: { name: 'setJoints', payload: { angles, durationSec } },
          execute: () => queueInterpolation({ jointNames, angles, durationSec }),
        };
      },
    ),
    killTasksUsingResources: defineMethod(
      '([s])',
      'v',
      z.tuple([jointNamesSchema]),
      ([resourceNames]) => ({
        faultName: 'stop',
        execute: () => killInterpolations(resourceNames),
      }),
    ),
    // The app reads the commanded angles as a step of `setJoints`, and the sensors for `getJoints`.
    getAngles: defineMethod(
      '(mb)',
      '[f]',
      z.tuple([jointNamesSchema, z.boolean()]),
      ([jointNames, usesSensors]) => ({
        command: usesSensors ? { name: 'getJoints' } : undefined,
        execute: () => readAngles(jointNames),
      }),
    ),
  };
}

function convertToAppAngles(jointNames: JointName[], naoqiAngles: number[]): Partial<JointAngles> {
  const angles: Partial<JointAngles> = {};
  jointNames.forEach((jointName, index) => {
    angles[jointName] = roundToStep(fromNaoqiAngle(jointName, naoqiAngles[index]!), ANGLE_STEP_DEG);
  });
  return angles;
}
