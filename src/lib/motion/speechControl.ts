import type { RobotClient, Utterance } from '@/lib/robot/robotClient';
import { hasErrorCode } from '@/lib/robot/robotError';
import { getMonotonicTimeMs, waitForDuration } from '@/lib/timers';

const MAX_SPEECH_WAIT_MS = 60_000;
/** Allows 200 characters that are each read as a word, such as digits or kanji. */
const MAX_SPEECH_DURATION_MS = 120_000;

interface StartedSpeech {
  acceptance: Promise<void>;
  /** Resolves when the speech has ended or was cancelled. Rejects when `acceptance` does. */
  completion: Promise<void>;
}

export interface SpeechControl {
  startSpeech: (utterance: Utterance) => StartedSpeech;
  /** Forgets this phone's speech, and returns whether it may be running. Sends nothing. */
  cancelSpeech: () => boolean;
}

/** Starts the speech of one connection, and knows whether it may still be running. */
export function createSpeechControl(client: RobotClient): SpeechControl {
  let currentSpeech: { controller: AbortController; endsByMs: number } | undefined;

  function startSpeech(utterance: Utterance): StartedSpeech {
    const controller = new AbortController();
    const speech = { controller, endsByMs: getMonotonicTimeMs() + MAX_SPEECH_DURATION_MS };
    currentSpeech = speech;
    const acceptance = client.startSpeech(utterance).catch((error: unknown) => {
      // Speech that timed out may still start.
      if (!hasErrorCode(error, 'timeout')) speech.endsByMs = -Infinity;
      throw error;
    });

    async function waitForCompletion(): Promise<void> {
      await acceptance;
      const unsubscribe = client.subscribeToState(({ speaking }) => {
        // A robot that does not report `speaking` is not waited for, but may still be speaking.
        if (speaking === false) speech.endsByMs = -Infinity;
        if (!speaking) controller.abort();
      });
      client.getState().catch(() => {
        // The heartbeat repeats this request and reports its failure.
      });
      await waitForDuration(MAX_SPEECH_WAIT_MS, controller.signal);
      unsubscribe();
    }

    return { acceptance, completion: waitForCompletion() };
  }

  function cancelSpeech(): boolean {
    const speech = currentSpeech;
    currentSpeech = undefined;
    speech?.controller.abort();
    return speech !== undefined && getMonotonicTimeMs() < speech.endsByMs;
  }

  return { startSpeech, cancelSpeech };
}
