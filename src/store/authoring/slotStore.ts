import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalizedText } from '@/i18n/localizedText';
import type { AppServices } from '@/lib/services';
import { countSlots, filterSlots, type SlotButton, type SlotKind } from '@/lib/slots/buttons';
import { EMPTY_BUTTON_SET, FIRST_SET_HEADER, type SetHeader } from '@/lib/slots/buttonSets';
import { validateSpeechDraft, type SpeechDraft } from '@/lib/slots/drafts';
import { createSerialQueue } from '@/lib/slots/serialQueue';
import { readCurrentSetId, readSetHeaders, writeCurrentSetId } from '@/lib/slots/setStorage';
import { applySlotChange, resolveNameChanges, type SlotChange } from '@/lib/slots/slotChanges';
import { readAllSlots, writeSlot, type StoredSlots } from '@/lib/slots/slotStorage';

import type { MessageStore } from '../messageStore';
import { formatSlotName, formatSlotNames } from './slotNames';

/** Each write shows its own failure, and resolves with true once it is in storage. */
interface SlotState extends StoredSlots {
  sets: SetHeader[];
  currentSet: SetHeader;
  loadSlots: () => Promise<void>;
  readSlots: (setId: number) => Promise<StoredSlots>;
  /** An undefined `button` empties the slot. An automatic name is replaced by the final one. */
  saveSlot: (kind: SlotKind, slot: number, button: SlotButton | undefined) => Promise<boolean>;
  /** Validates `draft` and saves it. */
  saveSpeechButton: (slot: number, draft: SpeechDraft) => Promise<boolean>;
  /** Writes `changes` in order, and stops at the first failure. */
  changeSlots: (changes: SlotChange[], failureText: LocalizedText) => Promise<boolean>;
  selectSet: (setId: number) => Promise<boolean>;
  /** `writeSets` resolves with the id of the set to select, or undefined if it wrote nothing. */
  changeSets: (writeSets: () => Promise<number | undefined>) => Promise<boolean>;
}

export type SlotStore = StoreApi<SlotState>;

interface Dependencies {
  services: Pick<AppServices, 'storage'>;
  messages: MessageStore;
  i18n: I18n;
}

/**
 * Mirrors the list of sets and the 20 slots of the current one. Storage operations run one at a
 * time, and the state changes only after storage has.
 */
export function createSlotStore({ services, messages, i18n }: Dependencies): SlotStore {
  const { storage } = services;
  const { showInfoMessage, showErrorMessage, handleError } = messages.getState();
  const enqueue = createSerialQueue();
  let isLoaded = false;

  return createStore<SlotState>((set, get) => {
    async function openSet(sets: SetHeader[], setId: number | undefined): Promise<void> {
      const currentSet = sets.find(({ id }) => id === setId) ?? sets[0] ?? FIRST_SET_HEADER;
      const storedSlots = await readAllSlots(storage, currentSet.id);
      set({ sets, currentSet, ...storedSlots });
      if (countSlots(storedSlots.unreadableSlots) > 0) {
        const slotNames = formatSlotNames(i18n, storedSlots.unreadableSlots);
        showErrorMessage({ key: 'authoring.slots.unreadable', values: { slotNames } });
      }
    }

    async function loadSets(): Promise<void> {
      await openSet(await readSetHeaders(storage), await readCurrentSetId(storage));
      isLoaded = true;
    }

    /** A full disk does not prevent the switch itself. */
    async function switchSet(sets: SetHeader[], setId: number): Promise<boolean> {
      await openSet(sets, setId);
      await writeCurrentSetId(storage, setId).catch((error: unknown) =>
        handleError(error, { text: { key: 'authoring.sets.selectionNotSaved' } }),
      );
      return true;
    }

    function runWrite(write: () => Promise<boolean>, text: LocalizedText): Promise<boolean> {
      return enqueue(async () => {
        try {
          // Until a load succeeds, `currentSet` may be a set that no longer exists.
          if (!isLoaded) await loadSets();
          return await write();
        } catch (error) {
          handleError(error, { text });
          return false;
        }
      });
    }

    async function writeSlotChanges(changes: SlotChange[]): Promise<boolean> {
      for (const change of changes) {
        const { setId } = change;
        if (!get().sets.some(({ id }) => id === setId)) {
          throw new Error(`No stored set has setId=${setId}`);
        }
        const isCurrentSet = setId === get().currentSet.id;
        const storedSlots = isCurrentSet ? get() : await readAllSlots(storage, setId);
        // Names are derived from the outcome, so that a moved button does not collide with itself.
        const finalSlots = changes
          .filter((otherChange) => otherChange.setId === setId)
          .reduce(applySlotChange, storedSlots);
        for (const namedChange of resolveNameChanges(finalSlots, change)) {
          await writeSlot(storage, namedChange, namedChange.button);
          if (isCurrentSet) set(applySlotChange(get(), namedChange));
        }
      }
      return true;
    }

    return {
      sets: [FIRST_SET_HEADER],
      currentSet: FIRST_SET_HEADER,
      ...EMPTY_BUTTON_SET,
      unreadableSlots: { speech: [], action: [] },

      loadSlots: () =>
        enqueue(loadSets).catch((error: unknown) => {
          set({ unreadableSlots: filterSlots(() => true) });
          handleError(error, { text: { key: 'authoring.sets.loadFailed' } });
        }),

      readSlots: (setId) => enqueue(() => readAllSlots(storage, setId)),

      async saveSlot(kind, slot, button) {
        const values = { slotName: formatSlotName(i18n, kind, slot) };
        const change = { setId: get().currentSet.id, kind, slot, button };
        const isSaved = await get().changeSlots([change], {
          key: `authoring.slots.${button ? 'saveFailed' : 'clearFailed'}`,
          values,
        });
        if (isSaved) {
          showInfoMessage({ key: `authoring.slots.${button ? 'saved' : 'cleared'}`, values });
        }
        return isSaved;
      },

      async saveSpeechButton(slot, draft) {
        const { button, errors } = validateSpeechDraft(slot, draft);
        const errorCode = errors.text ?? errors.name;
        if (errorCode) showErrorMessage({ key: `authoring.errors.${errorCode}` });
        return button ? get().saveSlot('speech', slot, button) : false;
      },

      changeSlots: (changes, failureText) => runWrite(() => writeSlotChanges(changes), failureText),

      selectSet: (setId) =>
        runWrite(() => switchSet(get().sets, setId), { key: 'authoring.sets.loadFailed' }),

      changeSets: (writeSets) =>
        runWrite(
          async () => {
            const setId = await writeSets().catch(async (error: unknown) => {
              // A failed write can have added or removed a header.
              await openSet(await readSetHeaders(storage), get().currentSet.id);
              throw error;
            });
            return setId !== undefined && switchSet(await readSetHeaders(storage), setId);
          },
          { key: 'authoring.sets.saveFailed' },
        ),
    };
  });
}
