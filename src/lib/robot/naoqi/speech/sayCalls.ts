import { hasVoiceSetting, sanitizeSpeechText, VOICE_RESET_TAG } from '@/lib/speech/speechMarkup';

import type { RobotError } from '../../robotError';
import {
  createCallGroup,
  STOP_TIMEOUT_MS,
  type CallGroup,
  type ReportError,
} from '../calls/callGroup';
import { ignoreCallFailure } from '../calls/callResults';
import type { NaoqiCall } from '../naoqiConnection';
import type { NaoqiServices } from '../naoqiServices';

/** Allows 200 characters that are each read as a word, or that are all pauses. */
const SPEECH_TIMEOUT_MS = 200_000;
/** The next line waits at most this long for the previous line's gesture to end. */
const GESTURE_STOP_TIMEOUT_MS = 2000;
const ANIMATION_CONFIG = { bodyLanguageMode: 'contextual' };

export interface SayRequest {
  /** As the operator wrote it. */
  text: string;
  animated: boolean;
  /** NAOqi's name. Undefined for the robot's own language. */
  languageName?: string;
}

/** This client's `say` calls. A robot without ALAnimatedSpeech speaks every line plainly. */
export interface SayCalls extends Pick<CallGroup, 'drainCalls' | 'getPendingCount'> {
  stopCalls: () => Promise<void>;
  sendSay: (request: SayRequest) => Promise<void>;
  /** Whether the call for `request` carries its language as an argument. */
  takesLanguage: (request: SayRequest) => boolean;
  /** True if neither a `say` nor a stop request is pending. */
  isIdle: () => boolean;
}

export function createSayCalls(
  { textToSpeech, animatedSpeech }: NaoqiServices,
  onCallEnd: () => void,
  reportError: ReportError,
): SayCalls {
  const calls = createCallGroup(sendStopRequest, reportError);
  /** A line that was stopped never reached the reset at its end. */
  let mayHaveChangedVoice = false;

  function sendStopRequest(): NaoqiCall {
    const request = textToSpeech.startCall('stopAll', [], STOP_TIMEOUT_MS);
    // Only this undocumented method ends the current gesture. Speech works without it.
    const gestureStop = animatedSpeech?.startCall('_stopAll', [true], GESTURE_STOP_TIMEOUT_MS);
    if (gestureStop) calls.trackStopOperation(ignoreCallFailure(gestureStop, () => true).outcome);
    return request;
  }

  function takesLanguage({ text, animated, languageName }: SayRequest): boolean {
    if (languageName === undefined || (animated && animatedSpeech)) return false;
    return textToSpeech.hasMethod('say', [text, languageName]);
  }

  function startSayCall(request: SayRequest, naoqiText: string): NaoqiCall {
    if (request.animated && animatedSpeech) {
      const takesConfig = animatedSpeech.hasMethod('say', [naoqiText, ANIMATION_CONFIG]);
      const args = takesConfig ? [naoqiText, ANIMATION_CONFIG] : [naoqiText];
      return animatedSpeech.startCall('say', args, SPEECH_TIMEOUT_MS);
    }
    const args = takesLanguage(request) ? [naoqiText, request.languageName] : [naoqiText];
    return textToSpeech.startCall('say', args, SPEECH_TIMEOUT_MS);
  }

  function sendSay(request: SayRequest): Promise<void> {
    const prefix = mayHaveChangedVoice ? `${VOICE_RESET_TAG} ` : '';
    const naoqiText = prefix + sanitizeSpeechText(request.text);
    mayHaveChangedVoice = hasVoiceSetting(request.text);
    const call = ignoreCallFailure(startSayCall(request, naoqiText), isCancellation);
    void calls.trackCall(call).then(onCallEnd);
    return call.acceptance;
  }

  return {
    sendSay,
    takesLanguage,
    isIdle: () => calls.getPendingCount() === 0 && !calls.isStopping(),
    stopCalls: calls.stopCalls,
    drainCalls: calls.drainCalls,
    getPendingCount: calls.getPendingCount,
  };
}

/** An animated `say` fails in this way when another connection stops it. */
function isCancellation({ details }: RobotError): boolean {
  return /future cancell?ed/i.test(details.refusalText ?? '');
}
