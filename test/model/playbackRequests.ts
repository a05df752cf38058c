import type { JointAngles } from '@/lib/joints/jointLimits';
import { STAND_POSTURE } from '@/lib/joints/postures';

import { createActionButton } from '../fixtures/buttons';
import type { Command } from '../inMemory/wire';

export const SPEECH_MS_PER_CHARACTER = 80;

/**
 * A speech or action press. Its commands are recognizable: the text starts with `id`, and a pose has
 * `id` as its LWristYaw and its order as its RWristYaw.
 */
export interface PlaybackRequest {
  id: number;
  characterCount: number;
  animated?: boolean;
  moveWhileSpeaking?: boolean;
  excludesHead?: boolean;
  delaySec: number;
  poses: { angles: Partial<JointAngles>; durationSec: number }[];
  isAnimation?: boolean;
}

export function includesMotion({ poses, isAnimation }: PlaybackRequest) {
  return poses.length > 0 || isAnimation === true;
}

export function createText({ id, characterCount }: PlaybackRequest) {
  return characterCount === 0 ? '' : `${id} `.padEnd(characterCount, 'a');
}

export function createAction(request: PlaybackRequest) {
  const { id, delaySec, moveWhileSpeaking, excludesHead, isAnimation } = request;
  const poses = request.poses.map(({ angles, durationSec }, index) => ({
    id: `pose-${index}`,
    order: index + 1,
    durationSec,
    angles: { ...STAND_POSTURE, ...angles, LWristYaw: id, RWristYaw: index + 1 },
  }));
  return createActionButton({
    speechText: createText(request),
    delaySec,
    moveWhileSpeaking,
    excludesHead,
    poses,
    animationId: isAnimation ? 'Hey_1' : undefined,
  });
}

/** Returns undefined unless `command` is a line or a pose. */
export function getRequestId(command: Command) {
  if (command.type === 'speech') return parseInt(command.text, 10);
  return (command.type === 'move' && command.angles.LWristYaw) || undefined;
}
