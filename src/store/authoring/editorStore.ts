import isEqual from 'fast-deep-equal';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SlotButton, SlotKind } from '@/lib/slots/buttons';
import type { DraftErrors, DraftValidation } from '@/lib/slots/drafts';
import type { SlotChange } from '@/lib/slots/slotChanges';
import type { SlotAddress } from '@/lib/slots/slotStorage';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import { formatSlotName } from './slotNames';
import type { SlotStore } from './slotStore';

interface EditorState<Draft> {
  /** The open page. Only this slot can have unsaved edits. */
  slot: number;
  /** Undefined while the page equals its stored slot. */
  unsavedDraft: Draft | undefined;
  /** Set by Save, Test and Play, and then updated by each edit until the draft is valid. */
  errors: DraftErrors;
  /** What Test or Play last passed to the player. */
  playedButton: SlotButton | undefined;
  getDraft: () => Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  playDraft: () => Promise<void>;
  saveDraft: () => Promise<boolean>;
  clearSlot: () => Promise<void>;
  /** Asks to save or discard unsaved edits. Resolves with true once there are none. */
  confirmLeave: () => Promise<boolean>;
  /** Resolves with false if the author stays on the open page. */
  openSlot: (slot: number) => Promise<boolean>;
}

export type EditorStore<Draft> = StoreApi<EditorState<Draft>>;

export interface EditorDependencies {
  slots: SlotStore;
  dialogs: DialogStore;
  messages: MessageStore;
  i18n: I18n;
}

/** What differs between Speech Setup and Action Setup. */
interface EditorOptions<Draft, Button> {
  kind: SlotKind;
  getStoredDraft: (slot: number) => Draft;
  validateDraft: (slot: number, draft: Draft) => DraftValidation<Button>;
  playButton: (button: Button) => Promise<void>;
}

const UNEDITED_STATE = { unsavedDraft: undefined, errors: {} };

export function createEditorStore<Draft extends object, Button extends SlotButton>(
  { slots, dialogs, messages, i18n }: EditorDependencies,
  { kind, getStoredDraft, validateDraft, playButton }: EditorOptions<Draft, Button>,
): EditorStore<Draft> {
  let pendingWrite: Promise<boolean> | undefined;
  /** The set of `unsavedDraft`. A slow import or switch can make another set current meanwhile. */
  let draftSetId = slots.getState().currentSet.id;

  return createStore<EditorState<Draft>>((set, get) => {
    function getDraft(): Draft {
      return get().unsavedDraft ?? getStoredDraft(get().slot);
    }

    function getOpenAddress(): SlotAddress {
      const { slot, unsavedDraft } = get();
      return { setId: unsavedDraft ? draftSetId : slots.getState().currentSet.id, kind, slot };
    }

    /** False during a write, which is about to change the stored slot. */
    function isStored(draft: Draft): boolean {
      return !pendingWrite && isEqual(draft, getStoredDraft(get().slot));
    }

    function validateOpenDraft(): Button | undefined {
      const { button, errors } = validateDraft(get().slot, getDraft());
      set({ errors });
      return button;
    }

    /** Edits made during the write, on this page or another, remain unsaved. */
    async function writeChange(change: SlotChange): Promise<boolean> {
      const { unsavedDraft } = get();
      const write = slots.getState().saveSlot(change);
      pendingWrite = write;
      const isWritten = await write;
      if (pendingWrite === write) pendingWrite = undefined;
      const isDraftWritten = isWritten && get().unsavedDraft === unsavedDraft;
      if (isDraftWritten || isStored(getDraft())) set(UNEDITED_STATE);
      return isWritten;
    }

    /** Joint Map can also ask to save, and the invalid field is not visible from there. */
    function showDraftError(): void {
      const errorCode = get().errors.name ?? get().errors.text;
      if (errorCode) messages.getState().showErrorMessage({ key: `authoring.errors.${errorCode}` });
    }

    return {
      slot: 1,
      ...UNEDITED_STATE,
      playedButton: undefined,
      getDraft,

      updateDraft(changes) {
        const draft = { ...getDraft(), ...changes };
        if (isStored(draft)) return set(UNEDITED_STATE);
        draftSetId = getOpenAddress().setId;
        set({ unsavedDraft: draft });
        if (get().errors.name || get().errors.text) validateOpenDraft();
      },

      async playDraft() {
        const button = validateOpenDraft();
        if (!button) return;
        set({ playedButton: button });
        await playButton(button);
      },

      async saveDraft() {
        const button = validateOpenDraft();
        return button ? writeChange({ ...getOpenAddress(), button }) : false;
      },

      async clearSlot() {
        const address = getOpenAddress();
        const values = { slotName: formatSlotName(i18n, kind, address.slot) };
        const isConfirmed = await dialogs.getState().requestConfirmation({
          title: { key: 'authoring.setup.clearTitle', values },
          message: { key: 'authoring.setup.clearMessage' },
          confirmLabel: { key: 'authoring.setup.clear' },
        });
        if (isConfirmed) await writeChange({ ...address, button: undefined });
      },

      async confirmLeave() {
        // Edits that are being saved or cleared need no prompt.
        if (get().unsavedDraft) await pendingWrite;
        if (!get().unsavedDraft) return true;
        const values = { slotName: formatSlotName(i18n, kind, get().slot) };
        const choiceId = await dialogs.getState().showDialog({
          title: { key: 'authoring.setup.unsavedTitle' },
          message: { key: 'authoring.setup.unsavedMessage', values },
          choices: [
            { id: 'discard', label: { key: 'authoring.setup.discard' } },
            { id: 'save', label: { key: 'authoring.setup.save' } },
          ],
        });
        if (choiceId === 'save' && !(await get().saveDraft())) showDraftError();
        if (choiceId === 'discard') set(UNEDITED_STATE);
        return !get().unsavedDraft;
      },

      async openSlot(slot) {
        if (slot === get().slot) return true;
        if (get().unsavedDraft && !(await get().confirmLeave())) return false;
        set({ slot, ...UNEDITED_STATE });
        return true;
      },
    };
  });
}
