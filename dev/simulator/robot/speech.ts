import type { Utterance } from '@/lib/robot/robotClient';

import { startTimedTask, type EndListener, type TimedTask } from './timedTask';
import type { RobotTimings } from './timings';

export interface Speech {
  /** Replaces the current utterance. */
  startSpeech: (utterance: Utterance, onEnd?: EndListener) => void;
  stopSpeech: () => void;
  /** Ends the current utterance now, as if its time had elapsed. */
  completeSpeech: () => void;
  getUtterance: () => Utterance | undefined;
}

export function createSpeech(timings: RobotTimings, onChange: () => void): Speech {
  let current: { utterance: Utterance; task: TimedTask } | undefined;

  function startSpeech(utterance: Utterance, onEnd?: EndListener): void {
    const { text } = utterance;
    const durationMs = text === '' ? 0 : text.length * timings.speechMsPerCharacter;
    const task = startTimedTask(durationMs, (isCompleted) => {
      // A replaced utterance does not report a pause before its successor.
      if (current?.task === task) {
        current = undefined;
        onChange();
      }
      onEnd?.(isCompleted);
    });
    const replacedTask = current?.task;
    current = { utterance, task };
    replacedTask?.endTask(false);
    onChange();
  }

  return {
    startSpeech,
    stopSpeech: () => current?.task.endTask(false),
    completeSpeech: () => current?.task.endTask(true),
    getUtterance: () => current?.utterance,
  };
}
