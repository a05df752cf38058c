import { z } from 'zod';

import type { Utterance } from '@/lib/robot/robotClient';
import { SPEECH_LANGUAGES } from '@/lib/speech/speechLanguages';

import type { SimulatedRobot } from '../../robot/simulatedRobot';
import type { TimerGroup } from '../../timerGroup';
import {
  combineOverloads,
  defineMethod,
  NO_ARGUMENTS,
  type Invocation,
  type ServiceMethods,
} from '../naoqiMethod';
import type { NaoqiOptions } from '../naoqiOptions';
import { createSpeechQueue } from './speechQueue';

const ENGLISH_LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

const textSchema = z.tuple([z.string()]);
const configuredTextSchema = z.tuple([z.string(), z.object({ bodyLanguageMode: z.string() })]);

export function createSpeechServices(
  robot: SimulatedRobot,
  timers: TimerGroup,
  { speechPreparationMs = 0, installedLanguages = ['English', 'French', 'Japanese'] }: NaoqiOptions,
): Record<'ALTextToSpeech' | 'ALAnimatedSpeech', ServiceMethods> {
  const queue = createSpeechQueue(robot, timers, speechPreparationMs);
  const languageNameSchema = z.enum(installedLanguages);
  const defaultLanguageName = robot.getStatus().languageName;

  /** The utterance has no `language` if it uses the default without naming it. */
  function createSayInvocation(
    text: string,
    animated: boolean,
    requestedName?: string,
  ): Invocation {
    const utterance: Utterance = { text, animated };
    const languageName = requestedName ?? robot.getStatus().languageName;
    if (requestedName || languageName !== defaultLanguageName) {
      utterance.language = SPEECH_LANGUAGES.find(
        (code) => ENGLISH_LANGUAGE_NAMES.of(code) === languageName,
      );
    }
    return {
      command: { name: 'say', payload: utterance },
      execute: () => (animated ? queue.sayWithGestures(utterance) : queue.sayPlainly(utterance)),
    };
  }

  return {
    ALTextToSpeech: {
      say: combineOverloads(
        defineMethod('(s)', 'v', textSchema, ([text]) => createSayInvocation(text, false)),
        defineMethod(
          '(ss)',
          'v',
          z.tuple([z.string(), languageNameSchema]),
          ([text, languageName]) => createSayInvocation(text, false, languageName),
        ),
      ),
      stopAll: defineMethod('()', 'v', NO_ARGUMENTS, () => ({
        command: { name: 'say', payload: { text: '', animated: false } },
        execute: queue.stopUtterances,
      })),
      getAvailableLanguages: defineMethod('()', '[s]', NO_ARGUMENTS, () => ({
        execute: () => installedLanguages,
      })),
      getLanguage: defineMethod('()', 's', NO_ARGUMENTS, () => ({
        execute: () => robot.getStatus().languageName,
      })),
      setLanguage: defineMethod('(s)', 'v', z.tuple([languageNameSchema]), ([languageName]) => ({
        execute: () => robot.updateStatus({ languageName }),
      })),
    },
    ALAnimatedSpeech: {
      say: combineOverloads(
        defineMethod('(s)', 'v', textSchema, ([text]) => createSayInvocation(text, true)),
        defineMethod('(sm)', 'v', configuredTextSchema, ([text]) =>
          createSayInvocation(text, true),
        ),
      ),
      _stopAll: defineMethod('(b)', 'v', z.tuple([z.boolean()]), () => ({
        execute: queue.stopGestures,
      })),
    },
  };
}
