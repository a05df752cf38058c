import type { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services';
import { readValue, serializeValue } from '@/lib/storedValue';

import {
  getButtons,
  SLOT_KINDS,
  SLOT_NUMBERS,
  type ActionButton,
  type ButtonsBySlot,
  type ButtonSet,
  type SlotKind,
  type SlotNumbersByKind,
  type SpeechButton,
} from './buttons';
import { actionButtonSchema, speechButtonSchema } from './buttonSchemas';

export interface StoredSlots extends ButtonSet {
  /** Slots whose stored value could not be read or is invalid. They have no button. */
  unreadableSlots: SlotNumbersByKind;
}

export type StoredSlotStatus = 'empty' | 'saved' | 'unreadable';

export function getStoredSlotStatus(
  storedSlots: StoredSlots,
  kind: SlotKind,
  slot: number,
): StoredSlotStatus {
  if (storedSlots.unreadableSlots[kind].includes(slot)) return 'unreadable';
  return getButtons(storedSlots, kind)[slot] ? 'saved' : 'empty';
}

export function getSlotKey(kind: SlotKind, slot: number): string {
  return `tiltpad.${kind}.${slot}`;
}

function serializeSlot(button: SpeechButton | ActionButton | undefined): string {
  return serializeValue(button ?? null);
}

async function readButtons<Button extends { slot: number }>(
  storage: KeyValueStorage,
  kind: SlotKind,
  buttonSchema: z.ZodType<Button>,
): Promise<{ buttons: ButtonsBySlot<Button>; unreadableSlots: number[] }> {
  const buttons: ButtonsBySlot<Button> = {};
  const results = await Promise.allSettled(
    SLOT_NUMBERS.map(async (slot) => {
      const button = await readValue(storage, getSlotKey(kind, slot), buttonSchema.nullable());
      if (button) {
        buttons[slot] = { ...button, slot };
      }
    }),
  );
  const unreadableSlots = SLOT_NUMBERS.filter((_, index) => results[index]?.status === 'rejected');
  return { buttons, unreadableSlots };
}

/** Never rejects and never writes: a failure marks only its own slot as unreadable. */
export async function readAllSlots(storage: KeyValueStorage): Promise<StoredSlots> {
  const [speech, action] = await Promise.all([
    readButtons(storage, 'speech', speechButtonSchema),
    readButtons(storage, 'action', actionButtonSchema),
  ]);
  return {
    speechButtons: speech.buttons,
    actionButtons: action.buttons,
    unreadableSlots: { speech: speech.unreadableSlots, action: action.unreadableSlots },
  };
}

/** An undefined `button` empties the slot. */
export function writeSlot(
  storage: KeyValueStorage,
  kind: SlotKind,
  slot: number,
  button: SpeechButton | ActionButton | undefined,
): Promise<void> {
  return storage.setItem(getSlotKey(kind, slot), serializeSlot(button));
}

/** Writes all 20 slots, including the empty ones, in one `multiSet`. */
export function writeAllSlots(storage: KeyValueStorage, buttonSet: ButtonSet): Promise<void> {
  const entries = SLOT_KINDS.flatMap((kind) =>
    SLOT_NUMBERS.map((slot): [string, string] => [
      getSlotKey(kind, slot),
      serializeSlot(getButtons(buttonSet, kind)[slot]),
    ]),
  );
  return storage.multiSet(entries);
}
