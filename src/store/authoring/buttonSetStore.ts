import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/lib/services';
import { countSlots, listButtons } from '@/lib/slots/buttons';
import {
  assignUniqueSetNames,
  MAX_SET_COUNT,
  normalizeSetName,
  type NamedButtonSet,
  type SetHeader,
} from '@/lib/slots/buttonSets';
import { appendSets, removeSet, writeSetHeader } from '@/lib/slots/setStorage';
import { isEmptySet, type StoredSlots } from '@/lib/slots/slotStorage';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import { formatSetName } from './setNames';
import { formatSlotNames } from './slotNames';
import type { SlotStore } from './slotStore';

interface ButtonSetState {
  isAdding: boolean;
  /** Returns whether `neededCount` more sets fit, and shows the limit if they do not. */
  checkSetLimit: (neededCount: number) => boolean;
  /**
   * Adds all of `sets` under unused names, or none if they exceed the limit, and selects the first.
   * Does nothing while `isAdding`.
   */
  addSets: (sets: NamedButtonSet[]) => Promise<boolean>;
  /** Like `addSets`, but waits for a pending addition. */
  importSets: (sets: NamedButtonSet[]) => Promise<boolean>;
  renameCurrentSet: (name: string) => Promise<boolean>;
  duplicateCurrentSet: () => Promise<void>;
  /** Asks for confirmation. The only set cannot be deleted. */
  deleteCurrentSet: () => Promise<void>;
}

export type ButtonSetStore = StoreApi<ButtonSetState>;

interface Dependencies {
  services: Pick<AppServices, 'storage'>;
  slots: SlotStore;
  dialogs: DialogStore;
  messages: MessageStore;
  i18n: I18n;
}

type CurrentSlots = StoredSlots & { sets: SetHeader[] };

/** Whether the phone has one empty set, as after a fresh install. */
export function hasNoButtons(currentSlots: CurrentSlots): boolean {
  return currentSlots.sets.length === 1 && isEmptySet(currentSlots);
}

/** A single empty set does not count, so that a fresh install can import an export of 50 sets. */
export function getFreeSetCount(currentSlots: CurrentSlots): number {
  return MAX_SET_COUNT - (hasNoButtons(currentSlots) ? 0 : currentSlots.sets.length);
}

export function createButtonSetStore(dependencies: Dependencies): ButtonSetStore {
  const { services, slots, dialogs, messages, i18n } = dependencies;
  const { storage } = services;
  const { showInfoMessage, showErrorMessage } = messages.getState();
  const { changeSets, readSlots } = slots.getState();

  function checkSetLimit(neededCount: number): boolean {
    const freeCount = getFreeSetCount(slots.getState());
    if (neededCount <= freeCount) return true;
    showErrorMessage({ key: 'authoring.sets.tooManySets', values: { neededCount, freeCount } });
    return false;
  }

  /** The empty set of a fresh install yields to restored sets that need its name or all 50 sets. */
  function isCurrentSetReplaced(newSets: NamedButtonSet[]): boolean {
    const name = formatSetName(i18n.t, slots.getState().currentSet);
    const isNameNeeded = newSets.some((set) => set.name === name && listButtons(set).length > 0);
    return hasNoButtons(slots.getState()) && (isNameNeeded || newSets.length === MAX_SET_COUNT);
  }

  async function writeNewSets(newSets: NamedButtonSet[]): Promise<number | undefined> {
    if (!checkSetLimit(newSets.length)) return undefined;
    const { sets, currentSet } = slots.getState();
    const isReplacing = isCurrentSetReplaced(newSets);
    const usedNames = isReplacing ? [] : sets.map((header) => formatSetName(i18n.t, header));
    const firstNewId = await appendSets(storage, assignUniqueSetNames(newSets, usedNames));
    if (isReplacing) await removeSet(storage, currentSet.id);
    return firstNewId;
  }

  /** Writing the header of a deleted set would create it again. */
  async function writeSetName(setId: number, name: string): Promise<number | undefined> {
    if (!slots.getState().sets.some(({ id }) => id === setId)) return undefined;
    await writeSetHeader(storage, { id: setId, name: normalizeSetName(name) });
    return setId;
  }

  async function removeSetAndGetNeighbor(setId: number): Promise<number | undefined> {
    const { sets } = slots.getState();
    const index = sets.findIndex(({ id }) => id === setId);
    const neighbor = sets[index - 1] ?? sets[index + 1];
    if (neighbor) await removeSet(storage, setId);
    return neighbor?.id;
  }

  return createStore<ButtonSetState>((set, get) => ({
    isAdding: false,
    checkSetLimit,

    async addSets(newSets) {
      if (get().isAdding) return false;
      set({ isAdding: true });
      const isAdded = await get().importSets(newSets);
      set({ isAdding: false });
      return isAdded;
    },

    importSets: (newSets) => changeSets(() => writeNewSets(newSets)),

    renameCurrentSet(name) {
      const { id } = slots.getState().currentSet;
      return changeSets(() => writeSetName(id, name));
    },

    async duplicateCurrentSet() {
      const { currentSet } = slots.getState();
      const { unreadableSlots, ...buttons } = await readSlots(currentSet.id);
      const isAdded = await get().addSets([
        { ...buttons, name: formatSetName(i18n.t, currentSet) },
      ]);
      if (isAdded && countSlots(unreadableSlots) > 0) {
        const slotNames = formatSlotNames(i18n, unreadableSlots);
        showErrorMessage({ key: 'authoring.sets.duplicateIncomplete', values: { slotNames } });
      }
    },

    async deleteCurrentSet() {
      const { currentSet } = slots.getState();
      const values = { name: formatSetName(i18n.t, currentSet) };
      const isConfirmed = await dialogs.getState().requestConfirmation({
        title: { key: 'authoring.sets.deleteTitle', values },
        message: { key: 'authoring.sets.deleteMessage' },
        confirmLabel: { key: 'authoring.sets.delete' },
      });
      if (isConfirmed && (await changeSets(() => removeSetAndGetNeighbor(currentSet.id)))) {
        showInfoMessage({ key: 'authoring.sets.deleted', values });
      }
    },
  }));
}
