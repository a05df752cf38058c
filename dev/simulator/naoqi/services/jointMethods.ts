import { z } from 'zod';

import { roundToStep } from '@/lib/math';

import { BODY_JOINT_NAMES, type BodyAngles, type BodyJointName } from '../../robot/joints';
import type { SimulatedRobot } from '../../robot/simulatedRobot';
import { defineMethod, NO_ARGUMENTS, type ServiceMethods } from '../naoqiMethod';
import { decodeTargetAngle, encodeAngle, getCollisionFreeAngle } from './jointTable';
import { createJointTasks, type JointTargets } from './jointTasks';

/** Removes the residue of a 32-bit float. */
const DURATION_STEP_SEC = 1e-4;

const jointNamesSchema = z.array(z.enum(BODY_JOINT_NAMES)).min(1);
const durationSchema = z
  .number()
  .positive()
  .transform((durationSec) => roundToStep(durationSec, DURATION_STEP_SEC));
const interpolationSchema = z
  .tuple([jointNamesSchema, z.array(z.number()), durationSchema, z.literal(true)])
  .refine(([jointNames, wireAngles]) => jointNames.length === wireAngles.length);
const retargetSchema = z
  .tuple([jointNamesSchema, z.array(z.number()), z.number().positive().max(1)])
  .refine(([jointNames, wireAngles]) => jointNames.length === wireAngles.length);

/** The joint and task methods of ALMotion. */
export function createJointMethods(robot: SimulatedRobot): ServiceMethods {
  const tasks = createJointTasks(robot);

  function limitTargets(targets: JointTargets): JointTargets {
    const getTarget = (name: BodyJointName): number =>
      targets.get(name) ?? robot.joints.getAngle(name);
    return new Map(
      [...targets.keys()].map((name) => [name, getCollisionFreeAngle(name, getTarget)]),
    );
  }

  function readAngles(jointNames: BodyJointName[]): number[] {
    return jointNames.map((jointName) => encodeAngle(jointName, robot.joints.getAngle(jointName)));
  }

  function changeAngles(
    jointNames: BodyJointName[],
    changes: number[],
    velocityRatio: number,
  ): void {
    const wireAngles = readAngles(jointNames).map(
      (wireAngle, index) => wireAngle + changes[index]!,
    );
    tasks.retargetJoints(decodeTargets(jointNames, wireAngles), velocityRatio);
  }

  return {
    angleInterpolation: defineMethod(
      '(mmmb)',
      'v',
      interpolationSchema,
      ([jointNames, wireAngles, durationSec]) => {
        const targets = decodeTargets(jointNames, wireAngles);
        return {
          command: {
            name: 'setJoints',
            payload: { angles: getLoggedAngles(targets), durationSec },
          },
          execute: () => tasks.queueInterpolation(limitTargets(targets), durationSec),
        };
      },
    ),
    setAngles: defineMethod(
      '(mmf)',
      'v',
      retargetSchema,
      ([jointNames, wireAngles, velocityRatio]) => {
        const targets = decodeTargets(jointNames, wireAngles);
        return {
          command: { name: 'setJoints', payload: { angles: getLoggedAngles(targets) } },
          execute: () => tasks.retargetJoints(limitTargets(targets), velocityRatio),
        };
      },
    ),
    changeAngles: defineMethod('(mmf)', 'v', retargetSchema, (args) => ({
      faultName: 'stop',
      execute: () => changeAngles(...args),
    })),
    killTasksUsingResources: defineMethod(
      '([s])',
      'v',
      z.tuple([jointNamesSchema]),
      ([jointNames]) => ({
        faultName: 'stop',
        execute: () => tasks.killTasks(jointNames),
      }),
    ),
    getTaskList: defineMethod('()', 'm', NO_ARGUMENTS, () => ({
      execute: () =>
        Array.from({ length: tasks.getInterpolationCount() }, (_, taskId) => [
          'angleInterpolation',
          taskId,
        ]),
    })),
    getAngles: defineMethod(
      '(mb)',
      '[f]',
      z.tuple([jointNamesSchema, z.boolean()]),
      ([jointNames]) => ({
        command: { name: 'getJoints' },
        execute: () => readAngles(jointNames),
      }),
    ),
  };
}

function decodeTargets(jointNames: BodyJointName[], wireAngles: number[]): JointTargets {
  return new Map(
    jointNames.map((name, index) => [name, decodeTargetAngle(name, wireAngles[index]!)]),
  );
}

/** The Socket.IO command has no knee. */
function getLoggedAngles(targets: JointTargets): BodyAngles {
  return Object.fromEntries([...targets].filter(([jointName]) => jointName !== 'KneePitch'));
}
