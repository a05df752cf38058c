import {
  filterSlots,
  getButtons,
  type ButtonSet,
  type SlotKind,
  type SlotNumbersByKind,
} from './buttons';
import { hasSameContent } from './drafts';
import type { StoredSlots } from './slotStorage';

export const SLOT_CHANGES = ['replaced', 'emptied', 'added'] as const;

export type SlotChange = (typeof SLOT_CHANGES)[number];

export type ImportPlan = Record<SlotChange, SlotNumbersByKind>;

/** Lists the slots that importing `imported` changes. An unreadable slot counts as occupied. */
export function planImport(stored: StoredSlots, imported: ButtonSet): ImportPlan {
  function getSlotChange(kind: SlotKind, slot: number): SlotChange | undefined {
    const storedButton = getButtons(stored, kind)[slot];
    const importedButton = getButtons(imported, kind)[slot];
    if (!storedButton && !stored.unreadableSlots[kind].includes(slot)) {
      return importedButton ? 'added' : undefined;
    }
    if (!importedButton) {
      return 'emptied';
    }
    return storedButton && hasSameContent(storedButton, importedButton) ? undefined : 'replaced';
  }

  function findSlots(change: SlotChange): SlotNumbersByKind {
    return filterSlots((kind, slot) => getSlotChange(kind, slot) === change);
  }

  return {
    replaced: findSlots('replaced'),
    emptied: findSlots('emptied'),
    added: findSlots('added'),
  };
}
