import type { AnimationId } from '@/lib/robot/animations';
import type { Utterance } from '@/lib/robot/robotClient';
import type { Pose } from '@/lib/slots/buttons';
import { getMonotonicTimeMs, waitForDuration } from '@/lib/timers';

import type { Actuators } from './actuators';
import { type BodyPart, omitBodyParts } from './bodyParts';

/** A later acknowledgement means that the pose itself was delayed, so the next one waits for it. */
const MAX_USUAL_ROUND_TRIP_MS = 500;

export interface Sequence {
  utterance?: Utterance;
  /** Starts `delaySec` when the speech starts instead of when it ends. */
  moveWhileSpeaking?: boolean;
  delaySec?: number;
  excludesHead?: boolean;
  poses: Pick<Pose, 'angles' | 'durationSec'>[];
  /** Plays in place of `poses`. */
  animationId?: AnimationId;
}

export interface Playback {
  /** Resolves when the sequence ends or is cancelled. Rejects when one of its commands fails. */
  completion: Promise<unknown>;
  isMoving: () => boolean;
  /** Leaves `bodyParts` out of the remaining poses, if the poses have begun. */
  releaseBodyParts: (bodyParts: BodyPart[]) => void;
  /** Skips the rest of the motion. Sends nothing, and speech continues. */
  cancelMotion: () => void;
}

export function hasMotion({ poses, animationId }: Sequence): boolean {
  return poses.length > 0 || animationId !== undefined;
}

/** Speaks, waits for the delay, and then plays the animation or the poses in order. */
export function startPlayback({ client, joints, speech }: Actuators, sequence: Sequence): Playback {
  const { utterance, moveWhileSpeaking, delaySec = 0, poses, animationId } = sequence;
  const motionController = new AbortController();
  const { signal } = motionController;
  const omittedParts: BodyPart[] = sequence.excludesHead ? ['head'] : [];
  let isMoving = false;

  async function playMotion(start: Promise<void> | undefined): Promise<void> {
    await start;
    if (!hasMotion(sequence)) return;
    await waitForDuration(delaySec * 1000, signal);
    if (signal.aborted) return;
    await joints.measureAngles();
    if (signal.aborted) return;
    isMoving = true;
    await (animationId ? playAnimation(animationId) : playPoses());
    isMoving = false;
  }

  async function playAnimation(id: AnimationId): Promise<void> {
    // An animation takes every joint, so no stop may resume the move that it replaces.
    joints.cancelMoves('posture');
    await client.playAnimation?.(id);
  }

  async function playPoses(): Promise<void> {
    for (const { angles, durationSec } of poses) {
      const sentAtMs = getMonotonicTimeMs();
      const targets = omitBodyParts(angles, omittedParts);
      const move = joints.startMove({ activity: 'playback', targets, durationSec });
      await move.acceptance;
      const elapsedMs = Math.min(getMonotonicTimeMs() - sentAtMs, MAX_USUAL_ROUND_TRIP_MS);
      await waitForDuration(move.durationSec * 1000 - elapsedMs, signal);
      if (signal.aborted) return;
    }
  }

  const startedSpeech = utterance && speech.startSpeech(utterance);
  const motionStart = moveWhileSpeaking ? startedSpeech?.acceptance : startedSpeech?.completion;

  return {
    completion: Promise.all([startedSpeech?.completion, playMotion(motionStart)]),
    isMoving: () => isMoving && !signal.aborted,
    releaseBodyParts(bodyParts) {
      if (isMoving) omittedParts.push(...bodyParts);
    },
    cancelMotion: () => motionController.abort(),
  };
}
