import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/i18n/describeError';
import type { LocalizedText } from '@/i18n/localizedText';
import type { MotionTopic } from '@/lib/motion/motionListeners';
import { hasErrorCode, RobotError } from '@/lib/robot/robotError';
import type { Reporter } from '@/lib/services';
import type { HealthWarning } from '@/lib/session/healthMonitor';

const INFO_DURATION_MS = 3000;
const ERROR_DURATION_MS = 10_000;

/** The robot command or condition that a message is about. It ends when that cause ends. */
export type MessageTopic =
  | MotionTopic
  | HealthWarning['type']
  | 'state'
  | 'volume'
  | 'camera'
  | 'jointReading'
  | 'robotQuery';

export interface Message {
  text: LocalizedText;
  isError: boolean;
  topic: MessageTopic | undefined;
}

interface ErrorOptions {
  topic?: MessageTopic;
  /** Replaces the sentence that the error selects. */
  text?: LocalizedText;
}

interface MessageState {
  message: Message | undefined;
  showInfoMessage: (text: LocalizedText, topic?: MessageTopic) => void;
  showErrorMessage: (text: LocalizedText, topic?: MessageTopic) => void;
  /** For every caught error: shows its sentence, and reports it unless it is a `RobotError`. */
  handleError: (error: unknown, options?: ErrorOptions) => void;
  dismissMessage: () => void;
  /** Dismisses the message if it is about `topic`. */
  dismissTopic: (topic: MessageTopic) => void;
  /** Dismisses the message if it has any topic. */
  dismissRobotMessage: () => void;
}

export type MessageStore = StoreApi<MessageState>;

/** Holds the one transient message that the current screen shows. */
export function createMessageStore(reporter: Reporter): MessageStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<MessageState>((set, get) => {
    function setMessage(message: Message): void {
      clearTimeout(timer);
      timer = setTimeout(dismissMessage, message.isError ? ERROR_DURATION_MS : INFO_DURATION_MS);
      set({ message });
    }

    function dismissMessage(): void {
      clearTimeout(timer);
      set({ message: undefined });
    }

    return {
      message: undefined,
      showInfoMessage: (text, topic) => setMessage({ text, topic, isError: false }),
      showErrorMessage: (text, topic) => setMessage({ text, topic, isError: true }),
      handleError(error, { topic, text = describeError(error) } = {}) {
        // The Reconnect banner announces a lost link once, not once for each command that it ended.
        if (hasErrorCode(error, 'disconnected')) return;
        if (!(error instanceof RobotError)) reporter.reportError(error);
        setMessage({ text, topic, isError: true });
      },
      dismissMessage,
      dismissTopic(topic) {
        if (get().message?.topic === topic) dismissMessage();
      },
      dismissRobotMessage() {
        if (get().message?.topic) dismissMessage();
      },
    };
  });
}
