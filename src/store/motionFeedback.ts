import type { MotionListeners } from '@/lib/motion/motionListeners';

import type { DialogStore } from './dialogStore';
import type { MessageStore } from './messageStore';

/** Shows the motion controller's failures as messages, and its questions as dialogs. */
export function createMotionFeedback(
  messages: MessageStore,
  dialogs: DialogStore,
): MotionListeners {
  const { dismissTopic, handleError, showErrorMessage, showInfoMessage } = messages.getState();

  return {
    onError: (error, topic) => handleError(error, { topic }),
    onTopicResolved: dismissTopic,
    onNotice(notice) {
      switch (notice.type) {
        case 'tiltSampleGap':
          return showErrorMessage({ key: 'drive.sensorTimeout' }, 'drive');
        case 'powerChangePending':
          return showInfoMessage({ key: `power.pending.${notice.change}` }, 'power');
        case 'powerChangeUncertain':
          return showErrorMessage({ key: 'power.uncertain' }, 'power');
        case 'powerChangeUnconfirmed':
          return showErrorMessage({ key: 'power.unconfirmed' }, 'power');
      }
    },
    confirmPowerChange: (prompt, signal) =>
      dialogs.getState().requestConfirmation({
        title: { key: `power.prompts.${prompt}.title` },
        message: { key: `power.prompts.${prompt}.message` },
        confirmLabel: { key: `power.prompts.${prompt}.confirm` },
        signal,
      }),
  };
}
