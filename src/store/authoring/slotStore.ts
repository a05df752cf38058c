import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/lib/services';
import {
  countSlots,
  getButtons,
  type ActionButton,
  type ButtonSet,
  type SlotKind,
  type SpeechButton,
} from '@/lib/slots/buttons';
import { validateSpeechDraft, type SpeechDraft } from '@/lib/slots/drafts';
import { readAllSlots, writeAllSlots, writeSlot, type StoredSlots } from '@/lib/slots/slotStorage';

import type { MessageStore } from '../messageStore';
import { formatSlotName, formatSlotNames } from './slotNames';

/** Each write shows its own message, and resolves with true once it is in storage. */
interface SlotState extends StoredSlots {
  loadSlots: () => Promise<void>;
  /** An undefined `button` empties the slot. */
  saveSlot: (
    kind: SlotKind,
    slot: number,
    button: SpeechButton | ActionButton | undefined,
  ) => Promise<boolean>;
  /** Validates `draft` and applies the blank-name rule. */
  saveSpeechButton: (slot: number, draft: SpeechDraft) => Promise<boolean>;
  replaceAllSlots: (buttonSet: ButtonSet) => Promise<boolean>;
}

export type SlotStore = StoreApi<SlotState>;

interface Dependencies {
  services: Pick<AppServices, 'storage'>;
  messages: MessageStore;
  i18n: I18n;
}

/** Mirrors the 20 stored slots. The state changes only after storage has. */
export function createSlotStore({ services, messages, i18n }: Dependencies): SlotStore {
  const { storage } = services;
  const { showInfoMessage, showErrorMessage } = messages.getState();

  return createStore<SlotState>((set, get) => ({
    speechButtons: {},
    actionButtons: {},
    unreadableSlots: { speech: [], action: [] },

    async loadSlots() {
      const storedSlots = await readAllSlots(storage);
      set(storedSlots);
      if (countSlots(storedSlots.unreadableSlots) > 0) {
        const slotNames = formatSlotNames(i18n, storedSlots.unreadableSlots);
        showErrorMessage({ key: 'authoring.slots.unreadable', values: { slotNames } });
      }
    },

    async saveSlot(kind, slot, button) {
      const values = { slotName: formatSlotName(i18n, kind, slot) };
      try {
        await writeSlot(storage, kind, slot, button);
      } catch {
        showErrorMessage({
          key: `authoring.slots.${button ? 'saveFailed' : 'clearFailed'}`,
          values,
        });
        return false;
      }
      set((state) => ({
        [`${kind}Buttons`]: { ...getButtons(state, kind), [slot]: button },
        unreadableSlots: {
          ...state.unreadableSlots,
          [kind]: state.unreadableSlots[kind].filter((otherSlot) => otherSlot !== slot),
        },
      }));
      showInfoMessage({ key: `authoring.slots.${button ? 'saved' : 'cleared'}`, values });
      return true;
    },

    async saveSpeechButton(slot, draft) {
      const { button, errors } = validateSpeechDraft(slot, draft);
      const errorCode = errors.text ?? errors.name;
      if (errorCode) showErrorMessage({ key: `authoring.errors.${errorCode}` });
      return button ? get().saveSlot('speech', slot, button) : false;
    },

    async replaceAllSlots(buttonSet) {
      try {
        await writeAllSlots(storage, buttonSet);
      } catch {
        // multiSet is not atomic on iOS, so some of the slots may have been written.
        set(await readAllSlots(storage));
        showErrorMessage({ key: 'authoring.backup.writeFailed' });
        return false;
      }
      set({ ...buttonSet, unreadableSlots: { speech: [], action: [] } });
      showInfoMessage({ key: 'authoring.backup.imported' });
      return true;
    },
  }));
}
