import { z } from 'zod';

import { SPEECH_LANGUAGES, type SpeechLanguage } from '@/lib/speech/speechLanguages';
import { getSpokenText } from '@/lib/speech/speechMarkup';

import { findLanguageName } from './languageNames';
import { createLanguageOverride } from './languageOverride';
import type { RobotClient, Utterance } from '../../robotClient';
import { RobotError } from '../../robotError';
import type { ReportError } from '../calls/callGroup';
import { cacheResult, ignoreRobotError, readOptionalResult } from '../calls/callResults';
import type { NaoqiServices } from '../naoqiServices';
import { readMemoryValue } from '../robotMemory';
import { createSayCalls, type SayRequest } from './sayCalls';

export interface SpeechControl extends Required<
  Pick<RobotClient, 'startSpeech' | 'stopSpeech' | 'getSpeechLanguages'>
> {
  /** Restores the robot's own language in the background, if it is overridden and silent. */
  refreshLanguage: () => void;
  restoreLanguageImmediately: () => void;
}

/** NAOqi queues utterances, so a new one is deferred until the interrupted one has settled. */
export function createSpeechControl(
  services: NaoqiServices,
  setSpeaking: (speaking: boolean) => void,
  reportError: ReportError,
): SpeechControl {
  const sayCalls = createSayCalls(services, handleActivityChange, reportError);
  const languageOverride = createLanguageOverride(services);
  const getLanguageNames = cacheResult(() =>
    services.textToSpeech.callMethod('getAvailableLanguages', [], z.array(z.string())),
  );
  /** The request that `startSpeech` is working on. A stop or a newer request discards it. */
  let pendingRequest: SayRequest | undefined;

  languageOverride.loadEarlierOverride().then(refreshLanguage, ignoreRobotError);

  function isSpeaking(): boolean {
    return pendingRequest !== undefined || sayCalls.getPendingCount() > 0;
  }

  /** Includes the speech of other connections and of the robot's applications. */
  async function isRobotSpeaking(): Promise<boolean> {
    const schema = z.union([z.number(), z.boolean()]).transform(Boolean);
    return (await readMemoryValue(services.memory, 'ALTextToSpeech/TextDone', schema)) === false;
  }

  function restoreLanguageIfIdle(): void {
    if (isSpeaking() || !languageOverride.isActive()) return;
    // `refreshLanguage` retries after a failure.
    languageOverride.selectLanguage(undefined).catch(ignoreRobotError);
  }

  function refreshLanguage(): void {
    if (!languageOverride.isActive()) return;
    isRobotSpeaking().then((speaking) => {
      if (!speaking) restoreLanguageIfIdle();
    }, ignoreRobotError);
  }

  function handleActivityChange(): void {
    setSpeaking(isSpeaking());
    restoreLanguageIfIdle();
  }

  async function getLanguageName(language: SpeechLanguage): Promise<string> {
    const languageName = findLanguageName(language, await getLanguageNames());
    if (languageName) return languageName;
    throw new RobotError('languageUnavailable', `No voice for language=${language}`, { language });
  }

  /** Ends this client's speech and selects the language first, where either is needed. */
  async function sendRequest(request: SayRequest): Promise<void> {
    if (!sayCalls.isIdle()) await sayCalls.drainCalls();
    if (pendingRequest !== request) return;
    const overrideName = sayCalls.takesLanguage(request) ? undefined : request.languageName;
    if (overrideName) {
      await languageOverride.selectLanguage(overrideName);
    } else if (languageOverride.isActive()) {
      // A robot that refuses `setLanguage` would otherwise never speak again.
      await readOptionalResult(languageOverride.selectLanguage(undefined));
    }
    if (pendingRequest === request) await sayCalls.sendSay(request);
  }

  /** Asks whether another line is running in the same round trip as `say`, which adds no delay. */
  async function replaceSpeech(request: SayRequest): Promise<void> {
    const [isQueuedBehindOtherLine] = await Promise.all([
      sayCalls.isIdle() && isRobotSpeaking(),
      sendRequest(request),
    ]);
    if (isQueuedBehindOtherLine && pendingRequest === request) await sendRequest(request);
  }

  async function startSpeech({ text, animated, language }: Utterance): Promise<void> {
    if (getSpokenText(text) === '') return stopSpeech();

    const request: SayRequest = { text, animated };
    pendingRequest = request;
    handleActivityChange();
    try {
      if (language) request.languageName = await getLanguageName(language);
      if (pendingRequest === request) await replaceSpeech(request);
    } finally {
      if (pendingRequest === request) pendingRequest = undefined;
      handleActivityChange();
    }
  }

  function stopSpeech(): Promise<void> {
    pendingRequest = undefined;
    const acceptance = sayCalls.stopCalls();
    handleActivityChange();
    return acceptance;
  }

  return {
    startSpeech,
    stopSpeech,
    async getSpeechLanguages() {
      const installedNames = await getLanguageNames();
      return SPEECH_LANGUAGES.filter((language) => findLanguageName(language, installedNames));
    },
    refreshLanguage,
    restoreLanguageImmediately: languageOverride.restoreImmediately,
  };
}
