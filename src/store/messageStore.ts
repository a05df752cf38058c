import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/i18n/describeError';
import type { LocalizedText } from '@/i18n/localizedText';
import { hasErrorCode, RobotError } from '@/lib/robot/robotError';
import type { Reporter } from '@/lib/services';

const INFO_DURATION_MS = 3000;
const FAILURE_DURATION_MS = 10_000;

interface MessageState {
  message: { text: LocalizedText; isFailure: boolean } | undefined;
  showMessage: (text: LocalizedText) => void;
  showFailure: (text: LocalizedText) => void;
  /** Shows the sentence for a `RobotError`. Any other error is also reported. */
  showError: (error: unknown) => void;
  dismissMessage: () => void;
}

export type MessageStore = StoreApi<MessageState>;

/** Holds the one transient message that the current screen shows. */
export function createMessageStore(reporter: Reporter): MessageStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<MessageState>((set) => {
    function setMessage(text: LocalizedText, isFailure: boolean): void {
      clearTimeout(timer);
      timer = setTimeout(dismissMessage, isFailure ? FAILURE_DURATION_MS : INFO_DURATION_MS);
      set({ message: { text, isFailure } });
    }

    function dismissMessage(): void {
      clearTimeout(timer);
      set({ message: undefined });
    }

    return {
      message: undefined,
      showMessage: (text) => setMessage(text, false),
      showFailure: (text) => setMessage(text, true),
      showError(error) {
        // The session announces a lost link once, not once for each command that it ended.
        if (hasErrorCode(error, 'disconnected')) return;
        if (!(error instanceof RobotError)) reporter.reportError(error);
        setMessage(describeError(error), true);
      },
      dismissMessage,
    };
  });
}
