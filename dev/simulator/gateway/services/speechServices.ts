import { z } from 'zod';

import type { Utterance } from '@/lib/robot/robotClient';

import type { Speech } from '../../robot/speech';
import type { TimerGroup } from '../../timerGroup';
import { defineMethod, NO_ARGUMENTS, type Invocation, type ServiceMethods } from '../naoqiMethod';

const animatedSaySchema = z.tuple([z.string(), z.object({ bodyLanguageMode: z.string() })]);

interface QueuedUtterance {
  utterance: Utterance;
  onEnd: () => void;
}

/** Both services share one queue. A stopped `say` replies like a completed one. */
export function createSpeechServices(
  speech: Speech,
  timers: TimerGroup,
  preparationMs: number,
): Record<'ALTextToSpeech' | 'ALAnimatedSpeech', ServiceMethods> {
  const queue: QueuedUtterance[] = [];

  function startNextUtterance(): void {
    const next = speech.getUtterance() ? undefined : queue.shift();
    if (next) speech.startSpeech(next.utterance, () => next.onEnd());
  }

  function queueUtterance(utterance: Utterance): Promise<void> {
    return new Promise<void>((resolve) => {
      timers.runAfter(utterance.animated ? preparationMs : 0, () => {
        queue.push({ utterance, onEnd: resolve });
        startNextUtterance();
      });
    }).then(startNextUtterance);
  }

  function createSayInvocation(utterance: Utterance): Invocation {
    return {
      command: { name: 'say', payload: utterance },
      execute: () => queueUtterance(utterance),
    };
  }

  function stopAllUtterances(): void {
    queue.splice(0).forEach(({ onEnd }) => onEnd());
    speech.stopSpeech();
  }

  return {
    ALTextToSpeech: {
      say: defineMethod('(s)', 'v', z.tuple([z.string()]), ([text]) =>
        createSayInvocation({ text, animated: false }),
      ),
      stopAll: defineMethod('()', 'v', NO_ARGUMENTS, () => ({
        command: { name: 'say', payload: { text: '', animated: false } },
        execute: stopAllUtterances,
      })),
    },
    ALAnimatedSpeech: {
      say: defineMethod('(sm)', 'v', animatedSaySchema, ([text]) =>
        createSayInvocation({ text, animated: true }),
      ),
    },
  };
}
