import type { RobotClient, Utterance } from '@/lib/robot/robotClient';
import { waitForState } from '@/lib/robot/waitForState';
import type { Pose } from '@/lib/slots/buttons';
import { waitForDuration } from '@/lib/timers';

const MAX_SPEECH_DURATION_MS = 60_000;

export interface Sequence {
  utterance?: Utterance;
  /** Starts `delaySec` when the speech starts instead of when it ends. */
  moveWhileSpeaking?: boolean;
  delaySec?: number;
  poses: Pick<Pose, 'angles' | 'durationSec'>[];
}

export interface Playback {
  /** Resolves when the sequence ends or is cancelled. Rejects when one of its commands fails. */
  completion: Promise<unknown>;
  /** Halts the running pose, if any, and skips the remaining ones. Speech continues. */
  cancelPoses: () => Promise<void>;
  /** Ends the speech, if it is still running. */
  cancelSpeech: () => Promise<void>;
}

/** Speaks, waits for the delay, and then moves through the poses in order. */
export function startPlayback(client: RobotClient, sequence: Sequence): Playback {
  const { utterance, moveWhileSpeaking = false, delaySec = 0, poses } = sequence;
  const speechController = new AbortController();
  const poseController = new AbortController();
  let isSpeaking = utterance !== undefined;
  let isMoving = false;

  const speechStart = utterance ? client.startSpeech(utterance) : Promise.resolve();
  const speechEnd = speechStart.then(waitForSpeechEnd);
  const posesEnd = (moveWhileSpeaking ? speechStart : speechEnd).then(playPoses);

  async function waitForSpeechEnd(): Promise<void> {
    if (!isSpeaking) return;
    const { signal } = speechController;
    await waitForState(client, (state) => !state.speaking, MAX_SPEECH_DURATION_MS, signal);
    isSpeaking = false;
  }

  async function playPoses(): Promise<void> {
    if (poses.length === 0) return;
    const { signal } = poseController;
    await waitForDuration(delaySec * 1000, signal);
    for (const pose of poses) {
      if (signal.aborted) return;
      isMoving = true;
      await client.setJoints(pose.angles, pose.durationSec);
      await waitForDuration(pose.durationSec * 1000, signal);
    }
    isMoving = false;
  }

  return {
    completion: Promise.all([speechEnd, posesEnd]),
    async cancelPoses() {
      poseController.abort();
      if (!isMoving) return;
      isMoving = false;
      await client.stopMotion();
    },
    async cancelSpeech() {
      speechController.abort();
      if (!isSpeaking) return;
      isSpeaking = false;
      await client.stopSpeech();
    },
  };
}
