import { getMotionDurationSec, type Motion } from '@/lib/joints/interpolation';
import { JOINT_NAMES } from '@/lib/joints/jointLimits';
import { STAND_POSTURE } from '@/lib/joints/postures';
import { getMinDurationSec, limitJointTargets } from '@/lib/motion/jointConstraints';
import { getPauseDurationMs, getSpokenText } from '@/lib/speech/speechMarkup';

import type { Pose } from './buttons';
import type { ActionDraft } from './drafts';

/** About 150 words, or 375 Japanese characters, a minute. The robot's own rate is unknown. */
const LETTER_DURATION_SEC = 0.07;
const SYLLABLE_DURATION_SEC = 0.16;

/** Kana, Han characters and Hangul. */
const SYLLABLE_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** The expected course of an action. Its speech starts at 0. */
export interface ActionTimeline {
  spokenText: string;
  speechDurationSec: number;
  /** Its `delaySec` includes any wait for the end of the speech. */
  motion: Motion;
  durationSec: number;
}

function estimateSpeechDurationSec(text: string): number {
  return [...getSpokenText(text)].reduce(
    (totalSec, character) =>
      totalSec + (SYLLABLE_PATTERN.test(character) ? SYLLABLE_DURATION_SEC : LETTER_DURATION_SEC),
    getPauseDurationMs(text) / 1000,
  );
}

/** Returns the poses as they are drawn: an excluded head stays in the Stand posture. */
export function getEffectivePoses({ poses, excludesHead }: ActionDraft): Pose[] {
  if (!excludesHead) return poses;
  const { HeadYaw, HeadPitch } = STAND_POSTURE;
  return poses.map((pose) => ({ ...pose, angles: { ...pose.angles, HeadYaw, HeadPitch } }));
}

/** Applies the coupled joint limits and the velocity limits, as playback does. */
function applyJointConstraints(poses: Pose[]): Pose[] {
  let startAngles = STAND_POSTURE;
  return poses.map((pose) => {
    const angles = { ...pose.angles, ...limitJointTargets(pose.angles, startAngles) };
    const minDurationsSec = JOINT_NAMES.map((name) =>
      getMinDurationSec(name, Math.abs(angles[name] - startAngles[name])),
    );
    startAngles = angles;
    return { ...pose, angles, durationSec: Math.max(pose.durationSec, ...minDurationsSec) };
  });
}

export function createActionTimeline(draft: ActionDraft): ActionTimeline {
  const speechDurationSec = estimateSpeechDurationSec(draft.speechText);
  const motion = {
    delaySec: draft.delaySec + (draft.moveWhileSpeaking ? 0 : speechDurationSec),
    poses: applyJointConstraints(getEffectivePoses(draft)),
  };
  return {
    spokenText: getSpokenText(draft.speechText),
    speechDurationSec,
    motion,
    durationSec: Math.max(speechDurationSec, getMotionDurationSec(motion)),
  };
}
