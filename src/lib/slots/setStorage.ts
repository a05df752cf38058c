/**
 * A set exists while its header key does. The header is written after the set's slots and removed
 * before them, so an interrupted write shows no partial set. There is no index to corrupt.
 */
import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services';
import { createRecordSchema, readRecord, readValue, serializeValue } from '@/lib/storedValue';

import {
  FIRST_SET_HEADER,
  FIRST_SET_ID,
  setNameSchema,
  type NamedButtonSet,
  type SetHeader,
} from './buttonSets';
import { getSlotKey, listSlotAddresses, writeAllSlots } from './slotStorage';

const CURRENT_SET_KEY = 'tiltpad.currentSet';
const HEADER_KEY_PATTERN = /^tiltpad\.set\.(\d+)$/;

const headerRecordSchema = createRecordSchema(1, z.object({ name: setNameSchema.optional() }));

function getHeaderKey(setId: number): string {
  return `tiltpad.set.${setId}`;
}

function serializeHeader({ id, name }: SetHeader): [key: string, value: string] {
  return [getHeaderKey(id), serializeValue({ name })];
}

async function readHeaderIds(storage: KeyValueStorage): Promise<number[]> {
  const keys = await storage.getAllKeys();
  return keys
    .flatMap((key) => HEADER_KEY_PATTERN.exec(key)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => first - second);
}

/** Lists the sets in order of creation. The first set needs no header while it is the only one. */
export async function readSetHeaders(storage: KeyValueStorage): Promise<SetHeader[]> {
  const setIds = await readHeaderIds(storage);
  if (setIds.length === 0) return [FIRST_SET_HEADER];
  return Promise.all(
    setIds.map(async (id) => {
      const header = await readRecord(storage, getHeaderKey(id), headerRecordSchema).catch(
        () => undefined,
      );
      return { id, name: header?.name };
    }),
  );
}

export function writeSetHeader(storage: KeyValueStorage, header: SetHeader): Promise<void> {
  return storage.setItem(...serializeHeader(header));
}

/** Resolves with undefined if no set was selected or the selection is unreadable. */
export function readCurrentSetId(storage: KeyValueStorage): Promise<number | undefined> {
  return readValue(storage, CURRENT_SET_KEY, z.int()).catch(() => undefined);
}

export function writeCurrentSetId(storage: KeyValueStorage, setId: number): Promise<void> {
  return storage.setItem(CURRENT_SET_KEY, serializeValue(setId));
}

/** Stores `sets` under new ids, and resolves with the first of them. */
export async function appendSets(
  storage: KeyValueStorage,
  sets: NamedButtonSet[],
): Promise<number> {
  const usedIds = await readHeaderIds(storage);
  if (usedIds.length === 0) await writeSetHeader(storage, FIRST_SET_HEADER);
  const firstNewId = Math.max(FIRST_SET_ID, ...usedIds) + 1;
  for (const [index, set] of sets.entries()) {
    await writeAllSlots(storage, firstNewId + index, set);
  }
  await storage.multiSet(
    sets.map(({ name }, index) => serializeHeader({ id: firstNewId + index, name })),
  );
  return firstNewId;
}

/** `setId` must not be the only set. */
export async function removeSet(storage: KeyValueStorage, setId: number): Promise<void> {
  await storage.removeItem(getHeaderKey(setId));
  await storage.multiRemove(listSlotAddresses(setId).map(getSlotKey));
}
