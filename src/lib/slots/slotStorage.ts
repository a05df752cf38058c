import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services';
import { createRecordSchema, readRecord, serializeValue } from '@/lib/storedValue';

import {
  countSlots,
  getButtons,
  listButtons,
  SLOT_KINDS,
  SLOT_NUMBERS,
  type ButtonsBySlot,
  type ButtonSet,
  type SlotButton,
  type SlotKind,
  type SlotNumbersByKind,
} from './buttons';
import { actionButtonSchema, speechButtonSchema } from './buttonSchemas';
import { FIRST_SET_ID } from './buttonSets';
import { upgradeVersion1Button } from './upgradeButton';

const SLOT_RECORD_VERSION = 2;

export interface SlotAddress {
  setId: number;
  kind: SlotKind;
  slot: number;
}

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

export function findEmptySlot(storedSlots: StoredSlots, kind: SlotKind): number | undefined {
  return SLOT_NUMBERS.find((slot) => getStoredSlotStatus(storedSlots, kind, slot) === 'empty');
}

/** An unreadable slot is not empty. */
export function isEmptySet(storedSlots: StoredSlots): boolean {
  return listButtons(storedSlots).length + countSlots(storedSlots.unreadableSlots) === 0;
}

/** The first set has the keys of version 1.0.0, so an update of the app moves no data. */
export function getSlotKey({ setId, kind, slot }: SlotAddress): string {
  const prefix = setId === FIRST_SET_ID ? 'tiltpad' : `tiltpad.set.${setId}`;
  return `${prefix}.${kind}.${slot}`;
}

export function listSlotAddresses(setId: number): SlotAddress[] {
  return SLOT_KINDS.flatMap((kind) => SLOT_NUMBERS.map((slot) => ({ setId, kind, slot })));
}

function serializeSlot(button: SlotButton | undefined): string {
  return serializeValue(button ?? null, SLOT_RECORD_VERSION);
}

function createSlotRecordSchema<Button extends SlotButton>(
  buttonSchema: z.ZodType<Button>,
): z.ZodType<Button | null> {
  return z.union([
    createRecordSchema(SLOT_RECORD_VERSION, buttonSchema.nullable()),
    createRecordSchema(1, buttonSchema.transform(upgradeVersion1Button<Button>).nullable()),
  ]);
}

const speechRecordSchema = createSlotRecordSchema(speechButtonSchema);
const actionRecordSchema = createSlotRecordSchema(actionButtonSchema);

async function readButtons<Button extends SlotButton>(
  storage: KeyValueStorage,
  setId: number,
  kind: SlotKind,
  recordSchema: z.ZodType<Button | null>,
): Promise<{ buttons: ButtonsBySlot<Button>; unreadableSlots: number[] }> {
  const buttons: ButtonsBySlot<Button> = {};
  const results = await Promise.allSettled(
    SLOT_NUMBERS.map(async (slot) => {
      const button = await readRecord(storage, getSlotKey({ setId, kind, slot }), recordSchema);
      if (button) {
        buttons[slot] = { ...button, slot };
      }
    }),
  );
  const unreadableSlots = SLOT_NUMBERS.filter((_, index) => results[index]?.status === 'rejected');
  return { buttons, unreadableSlots };
}

/** Never rejects and never writes: a failure marks only its own slot as unreadable. */
export async function readAllSlots(storage: KeyValueStorage, setId: number): Promise<StoredSlots> {
  const [speech, action] = await Promise.all([
    readButtons(storage, setId, 'speech', speechRecordSchema),
    readButtons(storage, setId, 'action', actionRecordSchema),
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
  address: SlotAddress,
  button: SlotButton | undefined,
): Promise<void> {
  return storage.setItem(getSlotKey(address), serializeSlot(button));
}

/** Writes the empty slots too, which erases what an interrupted write left under `setId`. */
export function writeAllSlots(
  storage: KeyValueStorage,
  setId: number,
  buttonSet: ButtonSet,
): Promise<void> {
  return storage.multiSet(
    listSlotAddresses(setId).map((address) => [
      getSlotKey(address),
      serializeSlot(getButtons(buttonSet, address.kind)[address.slot]),
    ]),
  );
}
