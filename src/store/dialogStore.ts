import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalizedText } from '@/i18n/localizedText';

interface DialogOptions {
  title: LocalizedText;
  message?: LocalizedText;
  /** Cancels the dialog when its question no longer applies. */
  signal?: AbortSignal;
}

interface Dialog<ChoiceId extends string> extends DialogOptions {
  /** Shown after a Cancel button. The last choice is the primary one. Without any, it says Close. */
  choices: { id: ChoiceId; label: LocalizedText }[];
}

interface DialogState {
  dialog: Dialog<string> | undefined;
  /** Resolves with the chosen id, or undefined if cancelled. Cancels a dialog that is open. */
  showDialog: <ChoiceId extends string>(dialog: Dialog<ChoiceId>) => Promise<ChoiceId | undefined>;
  requestConfirmation: (
    dialog: DialogOptions & { confirmLabel: LocalizedText },
  ) => Promise<boolean>;
  closeDialog: (choiceId?: string) => void;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  let resolveChoice: ((choiceId: string | undefined) => void) | undefined;

  return createStore<DialogState>((set, get) => ({
    dialog: undefined,
    showDialog(dialog) {
      resolveChoice?.(undefined);
      set({ dialog });
      const cancelDialog = (): void => get().closeDialog();
      dialog.signal?.addEventListener('abort', cancelDialog);
      return new Promise((resolve) => {
        resolveChoice = (choiceId) => {
          dialog.signal?.removeEventListener('abort', cancelDialog);
          resolve(dialog.choices.find(({ id }) => id === choiceId)?.id);
        };
      });
    },
    async requestConfirmation({ confirmLabel, ...options }) {
      const choices = [{ id: 'confirm', label: confirmLabel }];
      return (await get().showDialog({ ...options, choices })) === 'confirm';
    },
    closeDialog(choiceId) {
      set({ dialog: undefined });
      resolveChoice?.(choiceId);
    },
  }));
}
