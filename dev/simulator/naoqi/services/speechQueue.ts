import type { Utterance } from '@/lib/robot/robotClient';

import type { SimulatedRobot } from '../../robot/simulatedRobot';
import type { EndListener } from '../../robot/timedTask';
import type { TimerGroup } from '../../timerGroup';

/** How long a gesture continues after its words were stopped. */
const GESTURE_REMAINDER_MS = 2500;

/** The queue that ALTextToSpeech and ALAnimatedSpeech share. */
export interface SpeechQueue {
  /** A stopped utterance resolves like a completed one. */
  sayPlainly: (utterance: Utterance) => Promise<void>;
  /** Resolves when the last gesture has ended. No stop has an effect during the preparation. */
  sayWithGestures: (utterance: Utterance) => Promise<void>;
  stopUtterances: () => void;
  /** Rejects the running `sayWithGestures` calls. */
  stopGestures: () => void;
}

export function createSpeechQueue(
  robot: SimulatedRobot,
  timers: TimerGroup,
  preparationMs: number,
): SpeechQueue {
  const queue: { utterance: Utterance; onEnd: EndListener }[] = [];
  const gestureEndCallbacks = new Set<(error?: Error) => void>();

  function startNextUtterance(): void {
    const next = robot.speech.getUtterance() ? undefined : queue.shift();
    if (next) robot.speech.startSpeech(next.utterance, next.onEnd);
  }

  /** Resolves with false if the utterance was stopped. */
  function queueUtterance(utterance: Utterance): Promise<boolean> {
    return new Promise<boolean>((resolve) => {
      queue.push({ utterance, onEnd: resolve });
      startNextUtterance();
    }).finally(startNextUtterance);
  }

  function sayWithGestures(utterance: Utterance): Promise<void> {
    return new Promise((resolve, reject) => {
      function endGesture(error?: Error): void {
        gestureEndCallbacks.delete(endGesture);
        robot.updateStatus({ isGesturing: gestureEndCallbacks.size > 0 });
        if (error) reject(error);
        else resolve();
      }

      timers.runAfter(preparationMs, () => {
        gestureEndCallbacks.add(endGesture);
        robot.updateStatus({ isGesturing: true });
        void queueUtterance(utterance).then((isCompleted) => {
          if (isCompleted) endGesture();
        });
      });
    });
  }

  return {
    async sayPlainly(utterance) {
      await queueUtterance(utterance);
    },
    sayWithGestures,
    stopUtterances() {
      queue.splice(0).forEach(({ onEnd }) => onEnd(false));
      robot.speech.stopSpeech();
      gestureEndCallbacks.forEach((endGesture) =>
        timers.runAfter(GESTURE_REMAINDER_MS, endGesture),
      );
    },
    stopGestures() {
      gestureEndCallbacks.forEach((endGesture) => endGesture(new Error('Future canceled')));
    },
  };
}
