import type { JointAngles, JointName } from '@/lib/joints/jointLimits';

import { getJointEntries } from './jointConstraints';

/** The groups of joints that one activity takes over from another. */
export type BodyPart = 'head' | 'hips' | 'arms';

function getBodyPart(jointName: JointName): BodyPart {
  if (jointName === 'HeadYaw' || jointName === 'HeadPitch') return 'head';
  return jointName === 'HipPitch' || jointName === 'HipRoll' ? 'hips' : 'arms';
}

export function getBodyParts(angles: Partial<JointAngles>): BodyPart[] {
  return [...new Set(getJointEntries(angles).map(([jointName]) => getBodyPart(jointName)))];
}

export function omitBodyParts(angles: JointAngles, bodyParts: BodyPart[]): Partial<JointAngles> {
  return Object.fromEntries(
    getJointEntries(angles).filter(([jointName]) => !bodyParts.includes(getBodyPart(jointName))),
  );
}
