import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalizedText } from '@/i18n/localizedText';
import { createSerialQueue } from '@/lib/serialQueue';
import type { AppServices } from '@/lib/services';
import { countSlots, SLOT_NUMBERS } from '@/lib/slots/buttons';
import { EMPTY_BUTTON_SET, FIRST_SET_HEADER, type SetHeader } from '@/lib/slots/buttonSets';
import { readCurrentSetId, readSetHeaders, writeCurrentSetId } from '@/lib/slots/setStorage';
import { applySlotChange, resolveNameChanges, type SlotChange } from '@/lib/slots/slotChanges';
import { readAllSlots, writeSlot, type StoredSlots } from '@/lib/slots/slotStorage';

import type { MessageStore } from '../messageStore';
import { formatSlotName, formatSlotNames } from './slotNames';

/** No other write comes between the reads and the writes of one transaction. */
export interface SlotTransaction {
  readSlots: (setId: number) => Promise<StoredSlots>;
  /** Writes `changes` in order with their final automatic names, and rejects at the first failure. */
  writeChanges: (changes: SlotChange[]) => Promise<void>;
  /** Writes one change, and tells the author that its slot is saved or cleared. */
  saveChange: (change: SlotChange) => Promise<true>;
}

/** Each write shows its own failure, and resolves with true once it is in storage. */
interface SlotState extends StoredSlots {
  sets: SetHeader[];
  currentSet: SetHeader;
  loadSlots: () => Promise<void>;
  readSlots: (setId: number) => Promise<StoredSlots>;
  saveSlot: (change: SlotChange) => Promise<boolean>;
  /** `writeSlots` resolves with false if it wrote nothing. */
  changeSlots: (writeSlots: (transaction: SlotTransaction) => Promise<boolean>) => Promise<boolean>;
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

type SlotOutcome = 'saved' | 'cleared' | 'saveFailed' | 'clearFailed';

const SAVE_FAILED_TEXT: LocalizedText = { key: 'authoring.sets.saveFailed' };
const LOAD_FAILED_TEXT: LocalizedText = { key: 'authoring.sets.loadFailed' };

/**
 * Mirrors the list of sets and the 20 slots of the current one. Storage operations run one at a
 * time, and the state changes only after storage has.
 */
export function createSlotStore({ services, messages, i18n }: Dependencies): SlotStore {
  const { storage } = services;
  const { showInfoMessage, showErrorMessage, handleError } = messages.getState();
  const enqueue = createSerialQueue();
  /** The state may then show a deleted set or hide a button, so writes stop until a restart. */
  let isSetListUnreadable = false;

  function readSets(): Promise<SetHeader[]> {
    return readSetHeaders(storage).catch((error: unknown) => {
      isSetListUnreadable = true;
      throw error;
    });
  }

  function getSlotText({ kind, slot }: SlotChange, outcome: SlotOutcome): LocalizedText {
    return {
      key: `authoring.slots.${outcome}`,
      values: { slotName: formatSlotName(i18n, kind, slot) },
    };
  }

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
      await openSet(await readSets(), await readCurrentSetId(storage));
    }

    /** A full disk does not prevent the switch itself. */
    async function switchSet(sets: SetHeader[], setId: number): Promise<boolean> {
      await openSet(sets, setId);
      await writeCurrentSetId(storage, setId).catch((error: unknown) =>
        handleError(error, { text: { key: 'authoring.sets.selectionNotSaved' } }),
      );
      return true;
    }

    function runWrite(write: () => Promise<boolean>, text = SAVE_FAILED_TEXT): Promise<boolean> {
      return enqueue(async () => {
        try {
          if (!isSetListUnreadable) return await write();
          showErrorMessage(LOAD_FAILED_TEXT);
        } catch (error) {
          handleError(error, { text: isSetListUnreadable ? LOAD_FAILED_TEXT : text });
        }
        return false;
      });
    }

    async function readSlots(setId: number): Promise<StoredSlots> {
      if (!get().sets.some(({ id }) => id === setId)) {
        throw new Error(`No stored set has setId=${setId}`);
      }
      return setId === get().currentSet.id ? get() : readAllSlots(storage, setId);
    }

    async function writeChanges(changes: SlotChange[]): Promise<void> {
      for (const change of changes) {
        const { setId } = change;
        // Names are derived from the outcome, so that a moved button does not collide with itself.
        const finalSlots = changes
          .filter((otherChange) => otherChange.setId === setId)
          .reduce(applySlotChange, await readSlots(setId));
        for (const namedChange of resolveNameChanges(finalSlots, change)) {
          await writeSlot(storage, namedChange, namedChange.button);
          if (setId === get().currentSet.id) set(applySlotChange(get(), namedChange));
        }
      }
    }

    async function saveChange(change: SlotChange): Promise<true> {
      await writeChanges([change]);
      showInfoMessage(getSlotText(change, change.button ? 'saved' : 'cleared'));
      return true;
    }

    return {
      sets: [FIRST_SET_HEADER],
      currentSet: FIRST_SET_HEADER,
      ...EMPTY_BUTTON_SET,
      unreadableSlots: { speech: [], action: [] },

      loadSlots: () =>
        enqueue(loadSets).catch((error: unknown) => {
          set({ unreadableSlots: { speech: [...SLOT_NUMBERS], action: [...SLOT_NUMBERS] } });
          handleError(error, { text: LOAD_FAILED_TEXT });
        }),

      readSlots: (setId) => enqueue(() => readAllSlots(storage, setId)),

      saveSlot: (change) =>
        runWrite(
          () => saveChange(change),
          getSlotText(change, change.button ? 'saveFailed' : 'clearFailed'),
        ),

      changeSlots: (writeSlots) =>
        runWrite(() => writeSlots({ readSlots, writeChanges, saveChange })),

      selectSet: (setId) => runWrite(() => switchSet(get().sets, setId)),

      changeSets: (writeSets) =>
        runWrite(async () => {
          const setId = await writeSets().catch(async (error: unknown) => {
            // A failed write can have added or removed a header.
            await openSet(await readSets(), get().currentSet.id);
            throw error;
          });
          return setId !== undefined && switchSet(await readSets(), setId);
        }),
    };
  });
}
