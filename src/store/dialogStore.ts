import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalizedText } from '@/i18n/localizedText';

interface DialogText {
  title: LocalizedText;
  message?: LocalizedText;
}

interface Dialog<ChoiceId extends string> extends DialogText {
  /** Shown after a Cancel button. The last choice is the primary one. */
  choices: { id: ChoiceId; label: LocalizedText }[];
}

interface DialogState {
  dialog: Dialog<string> | undefined;
  /** Resolves with the chosen id, or undefined if cancelled. Cancels a dialog that is open. */
  showDialog: <ChoiceId extends string>(dialog: Dialog<ChoiceId>) => Promise<ChoiceId | undefined>;
  requestConfirmation: (dialog: DialogText & { confirmLabel: LocalizedText }) => Promise<boolean>;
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
      return new Promise((resolve) => {
        resolveChoice = (choiceId) => resolve(dialog.choices.find(({ id }) => id === choiceId)?.id);
      });
    },
    async requestConfirmation({ confirmLabel, ...text }) {
      const choices = [{ id: 'confirm', label: confirmLabel }];
      return (await get().showDialog({ ...text, choices })) === 'confirm';
    },
    closeDialog(choiceId) {
      set({ dialog: undefined });
      resolveChoice?.(choiceId);
    },
  }));
}
