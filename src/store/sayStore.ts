import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Utterance } from '@/lib/robot/robotClient';
import { composeText, type ButtonsBySlot, type SpeechButton } from '@/lib/slots/buttons';
import { type DraftErrorCode, validateSpeechDraft } from '@/lib/slots/drafts';
import { findEmptySlot } from '@/lib/slots/slotStorage';

import type { SlotStore, SlotTransaction } from './authoring/slotStore';
import type { MessageStore } from './messageStore';
import type { PlaybackStore } from './playbackStore';

const MAX_HISTORY_LENGTH = 10;

interface SayState {
  /** The form's content, which remains when the sheet closes. */
  draft: Utterance;
  /** Newest first, with each text once. Memory only. */
  history: Utterance[];
  updateDraft: (changes: Partial<Utterance>) => void;
  /** Speaks the draft and moves it to the history. */
  speakDraft: () => Promise<void>;
  repeatUtterance: (utterance: Utterance) => Promise<void>;
  /** Saves an utterance of `history` to the first empty speech slot, unless a button already holds it. */
  saveUtterance: (utterance: Utterance) => Promise<void>;
}

export type SayStore = StoreApi<SayState>;

interface Dependencies {
  playback: PlaybackStore;
  slots: SlotStore;
  messages: MessageStore;
}

/** Typed speech has the rules of a speech button, so any utterance can be saved as one. */
export function getUtteranceError(utterance: Utterance): DraftErrorCode | undefined {
  return validateSpeechDraft(1, { ...utterance, name: '' }).errors.text;
}

/** Returns the slot of a button that speaks exactly like `utterance`. */
export function findUtteranceSlot(
  speechButtons: ButtonsBySlot<SpeechButton>,
  { text, animated, language }: Utterance,
): number | undefined {
  return Object.values(speechButtons).find(
    (button) =>
      button?.text === composeText(text) &&
      button.animated === animated &&
      button.language === language,
  )?.slot;
}

export function createSayStore({ playback, slots, messages }: Dependencies): SayStore {
  async function writeToEmptySlot(
    { readSlots, saveChange }: SlotTransaction,
    setId: number,
    utterance: Utterance,
  ): Promise<boolean> {
    const storedSlots = await readSlots(setId);
    if (findUtteranceSlot(storedSlots.speechButtons, utterance) !== undefined) return false;
    const slot = findEmptySlot(storedSlots, 'speech');
    if (slot === undefined) {
      messages.getState().showErrorMessage({ key: 'say.noEmptySlot' });
      return false;
    }
    const { button } = validateSpeechDraft(slot, { ...utterance, name: '' });
    return saveChange({ setId, kind: 'speech', slot, button });
  }

  return createStore<SayState>((set, get) => ({
    draft: { text: '', animated: false },
    history: [],
    updateDraft: (changes) => set({ draft: { ...get().draft, ...changes } }),
    async speakDraft() {
      const { draft, history, repeatUtterance } = get();
      if (getUtteranceError(draft)) return;
      const utterance = { ...draft, text: draft.text.trim() };
      const otherUtterances = history.filter(({ text }) => text !== utterance.text);
      set({
        draft: { ...draft, text: '' },
        history: [utterance, ...otherUtterances].slice(0, MAX_HISTORY_LENGTH),
      });
      await repeatUtterance(utterance);
    },
    repeatUtterance: (utterance) => playback.getState().playSpeech(utterance),
    async saveUtterance(utterance) {
      const { currentSet, changeSlots } = slots.getState();
      await changeSlots((transaction) => writeToEmptySlot(transaction, currentSet.id, utterance));
    },
  }));
}
