import { sanitizeSpeechText } from '@/lib/speech/speechMarkup';

import type { Utterance } from '../robotClient';
import { createCallGroup, STOP_TIMEOUT_MS, type ReportError } from './callGroup';
import type { NaoqiService } from './naoqiConnection';

/** Allows 200 characters that are each read as a word, such as digits or kanji. */
const SPEECH_TIMEOUT_MS = 120_000;

export interface SpeechControl {
  startSpeech: (utterance: Utterance) => Promise<void>;
  stopSpeech: () => Promise<void>;
}

/** NAOqi queues utterances, so a new one is deferred until the interrupted one has settled. */
export function createSpeechControl(
  { textToSpeech, animatedSpeech }: Record<'textToSpeech' | 'animatedSpeech', NaoqiService>,
  setSpeaking: (speaking: boolean) => void,
  reportError: ReportError,
): SpeechControl {
  const sayCalls = createCallGroup(
    () => textToSpeech.startCall('stopAll', [], STOP_TIMEOUT_MS),
    reportError,
  );
  let deferredUtterance: Utterance | undefined;

  function updateSpeaking(): void {
    setSpeaking(deferredUtterance !== undefined || sayCalls.getPendingCount() > 0);
  }

  function sendUtterance({ text, animated }: Utterance): Promise<void> {
    const call = animated
      ? animatedSpeech.startCall(
          'say',
          [text, { bodyLanguageMode: 'contextual' }],
          SPEECH_TIMEOUT_MS,
        )
      : textToSpeech.startCall('say', [text], SPEECH_TIMEOUT_MS);
    void sayCalls.trackCall(call).then(updateSpeaking);
    return call.acceptance;
  }

  function stopSpeech(): Promise<void> {
    deferredUtterance = undefined;
    const acceptance = sayCalls.stopCalls();
    updateSpeaking();
    return acceptance;
  }

  async function startSpeech({ text, animated }: Utterance): Promise<void> {
    const utterance = { text: sanitizeSpeechText(text), animated };
    if (utterance.text.trim() === '') return stopSpeech();

    deferredUtterance = utterance;
    updateSpeaking();
    try {
      while (sayCalls.getPendingCount() > 0 || sayCalls.isStopping()) {
        await sayCalls.drainCalls();
        // A stop or a newer utterance has discarded this one.
        if (deferredUtterance !== utterance) return;
      }
      return sendUtterance(utterance);
    } finally {
      if (deferredUtterance === utterance) deferredUtterance = undefined;
      updateSpeaking();
    }
  }

  return { startSpeech, stopSpeech };
}
