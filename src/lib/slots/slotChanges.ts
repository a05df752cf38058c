import { putButton } from './automaticNames';
import { getButtonKind, getButtons, listButtons, type ButtonSet, type SlotButton } from './buttons';
import type { SlotAddress, StoredSlots } from './slotStorage';

export interface SlotChange extends SlotAddress {
  /** Undefined empties the slot. The address replaces the button's own `slot`. */
  button: SlotButton | undefined;
}

/**
 * Returns `change` with its final name, after the changes of the automatic names that it affects.
 * As the last write, it is stored only if no write fails.
 */
export function resolveNameChanges(buttonSet: ButtonSet, change: SlotChange): SlotChange[] {
  if (!change.button) return [change];
  const namedSet = putButton(buttonSet, { ...change.button, slot: change.slot });
  const renames = listButtons(namedSet)
    .map((button) => ({ ...change, kind: getButtonKind(button), slot: button.slot, button }))
    .filter(({ kind, slot }) => kind !== change.kind || slot !== change.slot)
    .filter(({ kind, slot, button }) => button.name !== getButtons(buttonSet, kind)[slot]?.name);
  return [...renames, { ...change, button: getButtons(namedSet, change.kind)[change.slot] }];
}

export function applySlotChange(
  storedSlots: StoredSlots,
  { kind, slot, button }: SlotChange,
): StoredSlots {
  const listName = kind === 'speech' ? 'speechButtons' : 'actionButtons';
  const { unreadableSlots } = storedSlots;
  return {
    ...storedSlots,
    [listName]: { ...storedSlots[listName], [slot]: button && { ...button, slot } },
    unreadableSlots: {
      ...unreadableSlots,
      [kind]: unreadableSlots[kind].filter((otherSlot) => otherSlot !== slot),
    },
  };
}
